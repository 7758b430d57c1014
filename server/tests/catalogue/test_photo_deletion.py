import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.jobs import has_stored_photo
from tests.support.orders import get_order


def upload_photos(vendor, count, purpose="product_photo"):
    return [vendor.upload_image(purpose) for _ in range(count)]


def post_product(vendor, photo_ids):
    body = {"name": "Mangoes", "priceNgwee": 5_000, "stock": 3, "photoIds": photo_ids}
    return expect_success(vendor.post("/vendor/products", body))["id"]


def patch_photos(vendor, product_id, photo_ids, idempotency_key=None, **changes):
    body = {"photoIds": photo_ids, **changes}
    return vendor.patch(f"/vendor/products/{product_id}", body, idempotency_key=idempotency_key)


def set_logo(vendor, logo_id, **changes):
    return expect_success(vendor.patch("/vendor/store", {"logoId": logo_id, **changes}))["store"]


def test_photo_removed_from_a_product_is_deleted(vendor, anonymous):
    kept_id, removed_id = upload_photos(vendor, 2)
    product_id = post_product(vendor, [kept_id, removed_id])

    expect_success(patch_photos(vendor, product_id, [kept_id]))

    assert (has_stored_photo(kept_id), has_stored_photo(removed_id)) == (True, False)
    assert anonymous.get(f"/media/{removed_id}").status_code == 404


def test_deleted_product_keeps_only_the_photo_of_an_order_item(vendor, customer):
    cover_id, second_id = upload_photos(vendor, 2)
    product_id = post_product(vendor, [cover_id, second_id])
    order_id = create_catalogue_order(customer, vendor, quantities={product_id: 1})

    vendor.delete(f"/vendor/products/{product_id}")

    assert get_order(customer, order_id)["items"][0]["photoUrl"] == f"/media/{cover_id}"
    assert (has_stored_photo(cover_id), has_stored_photo(second_id)) == (True, False)


def test_shared_photo_is_deleted_with_its_last_product(vendor):
    (photo_id,) = upload_photos(vendor, 1)
    first_id, second_id = (post_product(vendor, [photo_id]) for _ in range(2))

    vendor.delete(f"/vendor/products/{first_id}")
    assert has_stored_photo(photo_id)

    vendor.delete(f"/vendor/products/{second_id}")
    assert not has_stored_photo(photo_id)


def test_concurrent_product_deletions_delete_their_shared_photo(vendor):
    (photo_id,) = upload_photos(vendor, 1)
    paths = [f"/vendor/products/{post_product(vendor, [photo_id])}" for _ in range(2)]

    responses = run_concurrently([lambda path=path: vendor.delete(path) for path in paths])

    assert [response.status_code for response in responses] == [204, 204]
    assert not has_stored_photo(photo_id)


def test_stale_edit_skips_the_deleted_photo_and_saves_the_rest(vendor):
    kept_id, deleted_id, new_id = upload_photos(vendor, 3)
    product_id = post_product(vendor, [kept_id, deleted_id])
    patch_photos(vendor, product_id, [kept_id])

    product = patch_photos(vendor, product_id, [deleted_id, new_id, kept_id], priceNgwee=900).json

    assert (product["photoIds"], product["priceNgwee"]) == ([new_id, kept_id], 900)


def test_stale_edit_with_only_deleted_photos_keeps_the_current_photos(vendor):
    deleted_id, current_id = upload_photos(vendor, 2)
    product_id = post_product(vendor, [deleted_id])
    patch_photos(vendor, product_id, [current_id])

    product = patch_photos(vendor, product_id, [deleted_id], priceNgwee=900).json

    assert (product["photoIds"], product["priceNgwee"]) == ([current_id], 900)


def test_stale_edit_that_would_remove_a_current_photo_is_refused(vendor):
    kept_id, deleted_id, current_id = upload_photos(vendor, 3)
    product_id = post_product(vendor, [kept_id, deleted_id])
    patch_photos(vendor, product_id, [kept_id, current_id])

    response = patch_photos(vendor, product_id, [deleted_id, kept_id])

    assert get_error(response) == (409, "product_photos_changed")
    assert has_stored_photo(current_id)


def test_replayed_edit_does_not_undo_a_later_edit(vendor):
    kept_id, deleted_id, current_id = upload_photos(vendor, 3)
    product_id = post_product(vendor, [kept_id])
    patch_photos(vendor, product_id, [kept_id, deleted_id], idempotency_key=deleted_id)
    patch_photos(vendor, product_id, [kept_id, current_id])

    response = patch_photos(vendor, product_id, [kept_id, deleted_id], idempotency_key=deleted_id)

    assert expect_success(response)["photoIds"] == [kept_id, current_id]


def test_edit_with_another_users_photo_deletes_nothing(vendor, stranger):
    (photo_id,) = upload_photos(vendor, 1)

    response = patch_photos(vendor, post_product(vendor, [photo_id]), upload_photos(stranger, 1))

    assert response.json["code"] == "invalid_media"
    assert has_stored_photo(photo_id)


@pytest.mark.parametrize("has_replacement", [True, False])
def test_previous_logo_is_deleted(vendor, has_replacement):
    previous_id, new_id = upload_photos(vendor, 2, "store_logo")
    set_logo(vendor, previous_id)

    store = set_logo(vendor, new_id if has_replacement else None)

    assert store["logoUrl"] == (f"/media/{new_id}" if has_replacement else None)
    assert not has_stored_photo(previous_id)


def test_resending_the_current_logo_keeps_it(vendor):
    logo_id = vendor.upload_image("store_logo")
    set_logo(vendor, logo_id)

    set_logo(vendor, logo_id)

    assert has_stored_photo(logo_id)


def test_stale_store_edit_skips_the_deleted_logo_and_saves_the_rest(vendor):
    deleted_id, current_id = upload_photos(vendor, 2, "store_logo")
    set_logo(vendor, deleted_id)
    set_logo(vendor, current_id)

    store = set_logo(vendor, deleted_id, name="Chilenje Fresh")

    assert (store["logoUrl"], store["name"]) == (f"/media/{current_id}", "Chilenje Fresh")
