from tests.support.client import expect_success, get_error
from tests.support.jobs import has_stored_photo


def set_photo(client, photo_id):
    return expect_success(client.patch("/me", {"photoId": photo_id}))["photoUrl"]


def test_only_signed_in_users_read_a_profile_photo(customer, stranger, anonymous):
    url = set_photo(customer, customer.upload_image("profile_photo"))

    assert (stranger.get(url).status_code, anonymous.get(url).status_code) == (200, 401)


def test_a_replaced_photo_is_deleted(customer):
    photo_ids = [customer.upload_image("profile_photo") for _ in range(2)]

    for photo_id in photo_ids:
        set_photo(customer, photo_id)

    assert [has_stored_photo(photo_id) for photo_id in photo_ids] == [False, True]


def test_a_removed_photo_is_deleted(customer):
    photo_id = customer.upload_image("profile_photo")
    set_photo(customer, photo_id)

    assert set_photo(customer, None) is None
    assert not has_stored_photo(photo_id)


def test_an_upload_of_another_user_is_refused(customer, stranger):
    response = customer.patch("/me", {"photoId": stranger.upload_image("profile_photo")})

    assert get_error(response) == (422, "invalid_media")
