"""Drives orders through the API to the state that a test needs."""

from dev import approvals
from tests.support.client import expect_success
from tumako.core.database import commit_transaction
from tumako.core.geo import METERS_PER_DEGREE
from tumako.verification.models import ApplicationPurpose

PIN = {"lat": -15.4350, "lng": 28.3087}
ADDRESS = "Plot 1234, Chilimbulu Road, opposite the clinic"
MOBILE_MONEY = {"provider": "airtel", "phone": "0971234567"}
NOT_ALLOWED = (409, "action_not_allowed")
# K400 cap + K45 fee; the shopper earns K36.
REQUEST = {
    "storeType": "market",
    "items": ["2 heaps of tomatoes", "500 g kapenta"],
    "budgetCapNgwee": 40_000,
    "address": ADDRESS,
    **PIN,
}


def build_position(distance_meters):
    """Return the position that is `distance_meters` north of PIN."""
    return {"lat": PIN["lat"] + distance_meters / METERS_PER_DEGREE, "lng": PIN["lng"]}


def approve_earner(client, role):
    approvals.approve_earner(client.user_id, ApplicationPurpose(role))
    commit_transaction()
    return client


def bring_online(client, role="shopper", distance_meters=3000):
    approve_earner(client, role)
    expect_success(client.put("/me/location-consent"))
    expect_success(client.put("/presence", {"role": role, **build_position(distance_meters)}))
    return client


def get_order(client, order_id):
    return expect_success(client.get(f"/orders/{order_id}"))


def post_action(client, order_id, path, body=None, **options):
    return client.post(f"/orders/{order_id}/{path}", body, **options)


def run_action(client, order_id, path, body=None):
    return expect_success(post_action(client, order_id, path, body))


def get_balances(client):
    """Return (available, pending) in ngwee."""
    wallet = expect_success(client.get("/wallet"))
    return wallet["availableNgwee"], wallet["pendingNgwee"]


def create_draft_request(customer, **overrides):
    return expect_success(customer.post("/requests", REQUEST | overrides))["id"]


def create_posted_request(customer, **overrides):
    order_id = create_draft_request(customer, **overrides)
    run_action(customer, order_id, "payments", MOBILE_MONEY)
    return order_id


def create_accepted_request(customer, shopper, **overrides):
    order_id = create_posted_request(customer, **overrides)
    run_action(shopper, order_id, "accept-request")
    return order_id


def create_shopping_request(customer, shopper, **overrides):
    order_id = create_accepted_request(customer, shopper, **overrides)
    run_action(shopper, order_id, "start-shopping")
    return order_id


def mark_all_found(shopper, order_id):
    for item in get_order(shopper, order_id)["items"]:
        expect_success(shopper.put(f"/orders/{order_id}/items/{item['id']}", {"status": "found"}))


def post_receipt(shopper, order_id, amount_ngwee, **overrides):
    receipt = {"photoId": shopper.upload_image("receipt"), "amountNgwee": amount_ngwee}
    return post_action(shopper, order_id, "receipts", receipt | overrides)


def create_packed_request(customer, shopper, receipt_ngwee=34_550):
    order_id = create_shopping_request(customer, shopper)
    mark_all_found(shopper, order_id)
    expect_success(post_receipt(shopper, order_id, receipt_ngwee))
    return order_id


def create_delivering_request(customer, shopper):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "start-delivery")
    return order_id


def post_handover(sender, order_id, courier_code):
    handover = {"courierCode": courier_code, "photoId": sender.upload_image("handover_photo")}
    return post_action(sender, order_id, "handover", handover)


def get_courier_code(courier):
    return expect_success(courier.get("/presence"))["courierCode"]


def hand_over_order(sender, courier, order_id):
    return expect_success(post_handover(sender, order_id, get_courier_code(courier)))


def deliver_order(agent, customer, order_id):
    code = get_order(customer, order_id)["deliveryCode"]
    return run_action(agent, order_id, "deliver", {"code": code})


def create_delivered_request(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    deliver_order(shopper, customer, order_id)
    return order_id
