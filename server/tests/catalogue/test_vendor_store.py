import pytest

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import get_row
from tests.support.orders import PIN
from tumako.accounts.models import User
from tumako.catalogue.hours import WEEKDAYS
from tumako.catalogue.models import Store
from tumako.catalogue.stores import pause_store
from tumako.core.database import commit_transaction

NEW_STORE = {"name": "Kabwata Fresh", "category": "fresh_produce", **PIN}


def build_daily_hours(opening_time, closing_time):
    return {day: {"openingTime": opening_time, "closingTime": closing_time} for day in WEEKDAYS}


def get_store(vendor):
    return expect_success(vendor.get("/vendor/store"))["store"]


def test_user_without_a_store_reads_null(customer):
    assert get_store(customer) is None


def test_new_store_is_active_and_open_all_day(customer):
    store = expect_success(customer.post("/vendor/store", NEW_STORE))["store"]

    assert store["status"] == "active"
    assert store["openingStatus"] == {"isOpen": True, "opensAt": None, "closesAt": None}


def test_concurrent_requests_open_one_store(customer):
    responses = run_concurrently([lambda: customer.post("/vendor/store", NEW_STORE)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    "invalid_values",
    [
        {"name": "   "},
        {"category": "weapons"},
        {"lat": 51.5},
        {"hours": dict.fromkeys(WEEKDAYS)},
        {"hours": {"monday": None}},
        {"hours": build_daily_hours("8:00", "24:00")},
    ],
)
def test_invalid_value_is_refused(vendor, invalid_values):
    assert get_error(vendor.patch("/vendor/store", invalid_values)) == (422, "invalid_input")


def test_edit_changes_only_the_fields_sent(vendor):
    original_store = get_store(vendor)

    expect_success(vendor.patch("/vendor/store", {"name": " Ng'ombe Café "}))

    assert get_store(vendor) == original_store | {"name": "Ng'ombe Café"}
    assert get_row(Store).search_name == "ngombe cafe"


def test_hours_decide_the_opening_status(vendor):
    hours = build_daily_hours("18:00", "02:00")

    store = expect_success(vendor.patch("/vendor/store", {"hours": hours}))["store"]

    assert store["hours"] == hours
    assert store["openingStatus"]["opensAt"].endswith("T16:00:00+00:00")


def test_logo_is_public(vendor, anonymous):
    expect_success(vendor.patch("/vendor/store", {"logoId": vendor.upload_image("store_logo")}))

    assert anonymous.get(get_store(vendor)["logoUrl"]).status_code == 200


def test_another_users_upload_is_refused_as_a_logo(vendor, stranger):
    response = vendor.patch("/vendor/store", {"logoId": stranger.upload_image("store_logo")})

    assert get_error(response) == (422, "invalid_media")


def test_user_without_a_store_cannot_pause_any(vendor, stranger):
    response = stranger.patch("/vendor/store", {"status": "paused"})

    assert get_error(response) == (409, "store_required")
    assert get_store(vendor)["status"] == "active"


def test_vendor_reopens_a_paused_store(vendor):
    expect_success(vendor.patch("/vendor/store", {"status": "paused"}))

    expect_success(vendor.patch("/vendor/store", {"status": "active"}))

    assert get_store(vendor)["status"] == "active"


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
def test_restricted_vendor_cannot_reopen_the_store(vendor, clock, column_name):
    setattr(get_row(User, id=vendor.user_id), column_name, clock.get_now())
    pause_store(vendor.user_id)
    commit_transaction()

    response = vendor.patch("/vendor/store", {"status": "active"})

    assert response.status_code == 403
    assert get_row(Store).status == "paused"
