from functools import partial

import pytest

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.orders import ADDRESS, PIN

HOME = {"label": "Home", "address": ADDRESS, **PIN}


def list_addresses(client):
    return expect_success(client.get("/addresses"))["items"]


def save_addresses(client, address_count):
    for index in range(address_count):
        expect_success(client.put(f"/addresses/address-{index}", HOME))


def test_saved_address_is_trimmed_and_named_after_its_neighbourhood(customer):
    customer.put("/addresses/home", HOME | {"label": " Home "})

    assert list_addresses(customer) == [{"id": "home", "neighbourhood": "Kabwata", **HOME}]


def test_saving_the_same_id_replaces_the_address_at_its_index(customer, clock):
    save_addresses(customer, 2)
    clock.advance(minutes=1)

    customer.put("/addresses/address-0", HOME | {"lat": -12.7975, "lng": 28.2091})

    assert [saved["neighbourhood"] for saved in list_addresses(customer)] == ["Kitwe", "Kabwata"]


def test_concurrent_replays_create_one_address(customer):
    responses = run_concurrently([partial(customer.put, "/addresses/home", HOME)] * 4)

    assert {response.status_code for response in responses} == {200}
    assert len(list_addresses(customer)) == 1


def test_repeated_deletion_succeeds(customer):
    customer.put("/addresses/home", HOME)

    assert [customer.delete("/addresses/home").status_code for _ in range(2)] == [204, 204]
    assert list_addresses(customer) == []


def test_ids_are_scoped_to_their_user(customer, stranger):
    customer.put("/addresses/home", HOME)

    stranger.put("/addresses/home", HOME | {"label": "Work"})
    stranger.delete("/addresses/home")

    assert [saved["label"] for saved in list_addresses(customer)] == ["Home"]
    assert list_addresses(stranger) == []


def test_address_past_the_limit_is_refused(customer):
    save_addresses(customer, 20)

    assert get_error(customer.put("/addresses/extra", HOME)) == (409, "too_many_addresses")


def test_address_can_be_edited_at_the_limit(customer):
    save_addresses(customer, 20)

    assert customer.put("/addresses/address-0", HOME | {"label": "Work"}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("label", " "), ("label", "x" * 31), ("address", "ab"), ("lat", 51.5), ("lng", None)],
)
def test_invalid_field_is_named(customer, field, value):
    response = customer.put("/addresses/home", HOME | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("address_id", ["a%00b", "x" * 41])
def test_invalid_id_is_named(customer, address_id):
    response = customer.put(f"/addresses/{address_id}", HOME)

    assert (response.status_code, list(response.json["fields"])) == (422, ["addressId"])


def test_addresses_need_a_session(anonymous):
    assert anonymous.get("/addresses").status_code == 401
