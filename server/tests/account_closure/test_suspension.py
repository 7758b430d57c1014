from tests.support.client import expect_success
from tests.support.clock import advance_time
from tests.support.database import get_row
from tests.support.jobs import create_assigned_request
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import create_accepted_request, create_shopping_request, get_order
from tests.support.suspension import suspend_during_deletion_request
from tumako.accounts.models import User
from tumako.catalogue.models import Store
from tumako.presence.models import ShopperPresence


def suspend_user(console, client):
    assert console.post(f"/users/{client.user_id}/suspend", note="Fraud").status_code == 303


def test_suspension_ends_the_session_and_the_presence(shopper, console):
    suspend_user(console, shopper)

    assert shopper.get("/me").status_code == 401
    presence = get_row(ShopperPresence)
    assert (presence.online, presence.point) == (False, None)


def test_suspension_pauses_the_store(vendor, console):
    suspend_user(console, vendor)

    assert get_row(Store).status == "paused"


def test_an_unstarted_request_is_posted_again(customer, shopper, console):
    order_id = create_accepted_request(customer, shopper)

    suspend_user(console, shopper)

    assert get_order(customer, order_id)["status"] == "posted"
    assert list_open_alert_kinds() == []


def test_an_uncollected_delivery_is_released(customer, shopper, courier, console):
    order_id = create_assigned_request(customer, shopper, courier)

    suspend_user(console, courier)

    assert get_order(customer, order_id)["courier"] is None


def test_a_started_job_raises_an_alert_until_it_closes(customer, shopper, console):
    order_id = create_shopping_request(customer, shopper)

    suspend_user(console, shopper)
    assert list_open_alert_kinds() == ["party_suspended"]

    console.post(f"/orders/{order_id}/close", resolution="refund", note="Shopper suspended")
    assert list_open_alert_kinds() == []


def test_an_earlier_deletion_request_does_not_end_a_suspension(customer, shopper, console):
    order_id = create_shopping_request(customer, shopper)
    expect_success(shopper.put("/me/deletion"))

    suspend_user(console, shopper)
    console.post(f"/orders/{order_id}/close", resolution="refund", note="Shopper suspended")
    advance_time(minutes=1)

    assert not get_row(User, id=shopper.user_id).is_deleted


def test_a_deletion_request_in_flight_does_not_end_a_suspension(customer, console, monkeypatch):
    suspend_during_deletion_request(console, monkeypatch)

    response = customer.put("/me/deletion")

    assert get_row(User).deletion_requested_at is None
    assert response.json["code"] == "account_suspended"


def test_an_admin_lifts_a_suspension(customer, console):
    suspend_user(console, customer)

    console.post(f"/users/{customer.user_id}/reinstate")

    assert get_row(User).suspended_at is None
