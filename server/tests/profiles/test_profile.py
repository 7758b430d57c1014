import pytest

from tests.support.client import expect_success, get_error
from tumako.accounts.models import format_public_name


def test_switching_role_adds_it_once(customer):
    customer.patch("/me", {"lastRole": "vendor"})

    user = customer.patch("/me", {"lastRole": "vendor"}).json

    assert (user["roles"], user["lastRole"]) == (["customer", "vendor"], "vendor")


def test_name_is_stored_without_stray_whitespace(customer):
    assert customer.patch("/me", {"name": "  Mutale \n Banda "}).json["name"] == "Mutale Banda"


def test_verified_user_cannot_change_their_name(create_client):
    client = create_client(name="Mutale Banda", verified=True)

    response = client.patch("/me", {"name": "Grace Phiri"})

    assert get_error(response) == (409, "name_locked")
    assert client.get("/me").json["name"] == "Mutale Banda"


def test_verified_user_can_send_the_unchanged_name_with_a_photo_and_a_role(create_client):
    client = create_client(name="Mutale Banda", verified=True)
    photo_id = client.upload_image("profile_photo")
    body = {"name": " Mutale  Banda ", "photoId": photo_id, "lastRole": "vendor"}

    user = expect_success(client.patch("/me", body))

    assert (user["photoUrl"], user["lastRole"]) == (f"/media/{photo_id}", "vendor")


@pytest.mark.parametrize("name", [" ", "a" * 61, "Mu\0tale", "Mu\ud800tale", None])
def test_unusable_name_is_refused_by_field_name(customer, name):
    assert list(customer.patch("/me", {"name": name}).json["fields"]) == ["name"]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("Chanda Mwansa", "Chanda M."), ("Chanda Grace phiri", "Chanda P."), ("Chanda", "Chanda")],
)
def test_public_name_is_the_first_name_and_an_initial(name, expected_name):
    assert format_public_name(name) == expected_name
