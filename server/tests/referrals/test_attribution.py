from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.catalogue import create_store
from tests.support.catalogue_orders import build_checkout, create_catalogue_order
from tests.support.client import expect_success, get_error
from tests.support.database import get_row
from tests.support.referrals import create_link, get_totals, open_link
from tumako.accounts.models import User
from tumako.catalogue.stores import get_own_store
from tumako.core.context import get_now
from tumako.core.database import commit_transaction
from tumako.orders.models import Order


def get_next_promoter_id(customer, vendor, status="placed"):
    """Create an order, and return the id of the promoter who earns on it."""
    return get_row(Order, id=UUID(create_catalogue_order(customer, vendor, status))).promoter_id


def get_referral_path(vendor):
    return f"/stores/{get_own_store(vendor.user_id).id}/referral"


def test_link_applies_only_to_the_next_paid_order(customer, vendor, promoter, code):
    open_link(customer, code)

    assert get_next_promoter_id(customer, vendor, "draft") == promoter.user_id
    assert get_next_promoter_id(customer, vendor) == promoter.user_id
    assert get_next_promoter_id(customer, vendor) is None


def test_link_does_not_apply_to_another_store(customer, stranger, code):
    create_store(stranger)
    open_link(customer, code)

    assert get_next_promoter_id(customer, stranger) is None


def test_last_opened_link_applies(customer, vendor, stranger, product_id, code):
    open_link(customer, code)
    open_link(customer, create_link(stranger, product_id))

    assert get_next_promoter_id(customer, vendor) == stranger.user_id


def test_delayed_click_does_not_replace_a_newer_one(customer, vendor, stranger, product_id, code):
    open_link(customer, create_link(stranger, product_id))
    open_link(customer, code, ageSeconds=600)

    assert get_next_promoter_id(customer, vendor) == stranger.user_id


def test_link_expires_seven_days_after_it_was_opened(customer, vendor, promoter, code, clock):
    open_link(customer, code, ageSeconds=int(timedelta(days=6, hours=23).total_seconds()))
    assert get_next_promoter_id(customer, vendor, "draft") == promoter.user_id

    clock.advance(hours=1)

    assert get_next_promoter_id(customer, vendor, "draft") is None


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
def test_inactive_promoters_link_does_not_apply(customer, vendor, promoter, code, column_name):
    open_link(customer, code)
    setattr(get_row(User, id=promoter.user_id), column_name, get_now())
    commit_transaction()

    assert get_next_promoter_id(customer, vendor) is None


@pytest.mark.parametrize(
    "format_code",
    [
        str.lower,
        str.capitalize,
        lambda code: f" {code[:4]}-{code[4:]} ",
        lambda code: f"Tomatoes for K50:\nhttps://tumako.example/r/{code}?source=chat",
        lambda code: f"HTTPS://TUMAKO.EXAMPLE/R/{code}",
    ],
)
def test_typed_code_applies_without_a_click(customer, vendor, promoter, code, format_code):
    response = customer.put(get_referral_path(vendor), {"code": format_code(code)})

    assert expect_success(response)["link"]["code"] == code
    assert get_next_promoter_id(customer, vendor) == promoter.user_id
    assert get_totals(promoter)["clickCount"] == 0


def test_unknown_typed_code_is_refused_and_keeps_the_opened_link(customer, vendor, promoter, code):
    open_link(customer, code)

    response = customer.put(get_referral_path(vendor), {"code": "ZZZZ9999"})

    assert get_error(response) == (422, "unknown_referral_code")
    assert get_next_promoter_id(customer, vendor) == promoter.user_id


def test_typed_code_of_another_store_names_that_store(customer, stranger, code):
    create_store(stranger, name="Sunrise Bakery")

    response = customer.put(get_referral_path(stranger), {"code": code})

    assert get_error(response) == (422, "referral_store_mismatch")
    assert response.json["details"] == {"storeName": "Kabwata Fresh"}


def test_checkout_is_told_whose_link_applies(customer, stranger, vendor, promoter, code):
    open_link(customer, code)
    open_link(promoter, code)
    path = get_referral_path(vendor)

    assert customer.get(path).json["link"]["isOwn"] is False
    assert promoter.get(path).json["link"]["isOwn"] is True
    assert stranger.get(path).json["link"] is None


def test_code_typed_after_a_first_checkout_replaces_the_draft(customer, vendor, product_id, code):
    checkout = build_checkout(customer, vendor, {product_id: 1})
    draft_id = expect_success(customer.post("/orders", checkout))["id"]
    expect_success(customer.put(get_referral_path(vendor), {"code": code}))

    order = expect_success(customer.post("/orders", checkout | {"previousOrderId": draft_id}))

    assert get_row(Order, id=UUID(order["id"])).commission_ngwee == 500
