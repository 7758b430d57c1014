from tests.support.client import get_error
from tests.support.database import get_row
from tests.support.jobs import create_assigned_request
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import create_accepted_request, create_shopping_request, get_order
from tests.support.sms import extract_code, record_sms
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


def test_a_suspended_user_cannot_sign_in(customer, console, anonymous, gateways, monkeypatch):
    sms_texts = record_sms(gateways, monkeypatch)
    suspend_user(console, customer)

    anonymous.post("/auth/request-code", {"phone": customer.phone})
    credentials = {"phone": customer.phone, "code": extract_code(sms_texts[0])}

    assert get_error(anonymous.post("/auth/verify", credentials)) == (403, "account_suspended")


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


def test_an_admin_lifts_a_suspension(customer, console):
    suspend_user(console, customer)

    console.post(f"/users/{customer.user_id}/reinstate")

    assert get_row(User).suspended_at is None
