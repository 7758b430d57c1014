"""Searches whole responses and socket events, so that a new field cannot leak unnoticed."""

import json
import re

import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import expect_success, get_error
from tests.support.database import get_row
from tests.support.live_server import wait_until
from tests.support.orders import (
    bring_online,
    create_accepted_request,
    create_delivered_request,
    create_delivering_request,
    create_packed_request,
    create_posted_request,
    create_shopping_request,
    deliver_order,
    get_order,
    hand_over_order,
    mark_all_found,
    post_action,
    post_receipt,
    run_action,
)
from tumako.orders.models import Order

LIST_PATHS = [
    "/orders?role=shopper",
    "/orders?role=courier",
    "/offers?role=shopper",
    "/offers?role=courier",
    "/notifications",
    "/wallet/transactions",
]


def find_private_data(payload):
    """Return the kinds of private data of the only stored order that `payload` contains."""
    order = get_row(Order)
    patterns = {
        "address": re.escape(order.address),
        "pin": re.escape(str(order.lat)) + r"\b",
        "items": re.escape(order.items[0].name),
        "phone": order.customer.phone.removeprefix("+260"),
        "surname": order.customer.name.split()[-1],
        "code": rf'(?<=[" ]){order.delivery_code}(?=[" ])',
    }
    text = json.dumps(payload)
    return {kind for kind, pattern in patterns.items() if re.search(pattern, text)}


def list_visible_data(client):
    order_path = f"/orders/{get_row(Order).id}"
    paths = [order_path, f"{order_path}/messages", f"{order_path}/digital-receipt", *LIST_PATHS]
    responses = [client.get(path) for path in paths]
    assert "not_found" not in [response.json.get("code") for response in responses], paths
    return find_private_data([response.json for response in responses])


def set_call_permission(customer, order_id, is_allowed=True):
    body = {"isCallAllowed": is_allowed}
    expect_success(customer.put(f"/orders/{order_id}/call-permission", body))


def test_customer_sees_their_own_data(customer):
    create_posted_request(customer)

    assert list_visible_data(customer) >= {"address", "pin", "items", "code"}


def test_offer_reveals_nothing_private(customer, shopper):
    create_posted_request(customer)

    assert len(shopper.get("/offers?role=shopper").json["items"]) == 1
    assert list_visible_data(shopper) == set()


@pytest.mark.parametrize(
    ("create_order", "expected_data"),
    [
        (create_accepted_request, {"items"}),
        (create_shopping_request, {"items", "address", "pin"}),
        (create_delivering_request, {"items", "address", "pin"}),
        (create_delivered_request, {"items"}),
    ],
)
def test_shopper_sees_the_address_only_from_shopping_until_closing(
    customer, shopper, create_order, expected_data
):
    create_order(customer, shopper)

    assert list_visible_data(shopper) == expected_data


def test_shopper_who_released_the_job_sees_nothing(customer, shopper):
    run_action(shopper, create_accepted_request(customer, shopper), "release", {"reason": "Rain"})

    assert list_visible_data(shopper) == set()


def test_replayed_acceptance_reveals_nothing_after_a_release(customer, shopper):
    order_id = create_posted_request(customer)
    expect_success(post_action(shopper, order_id, "accept-request", idempotency_key="accept"))
    run_action(shopper, order_id, "release", {"reason": "Rain"})

    response = post_action(shopper, order_id, "accept-request", idempotency_key="accept")

    assert get_error(response) == (404, "order_not_found")


def test_courier_sees_only_the_address_and_only_during_their_job(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "courier-offer")
    offered_data = list_visible_data(courier)
    run_action(courier, order_id, "accept-delivery")
    accepted_data = list_visible_data(courier)
    hand_over_order(shopper, courier, order_id)
    deliver_order(courier, customer, order_id)

    assert (offered_data, accepted_data) == (set(), {"address", "pin"})
    assert list_visible_data(courier) == set()


def test_vendor_sees_nothing_of_a_draft(customer, vendor):
    create_catalogue_order(customer, vendor, "draft")

    assert list_visible_data(vendor) == set()


def test_vendor_sees_the_address_only_while_the_order_is_active(customer, vendor):
    order_id = create_catalogue_order(customer, vendor)
    active_data = list_visible_data(vendor)
    run_action(customer, order_id, "cancel")

    assert (active_data, list_visible_data(vendor)) == ({"items", "address", "pin"}, {"items"})


def test_other_user_sees_nothing(customer, shopper, stranger):
    order_id = create_delivering_request(customer, shopper)

    assert get_error(stranger.get(f"/orders/{order_id}")) == (404, "order_not_found")
    assert list_visible_data(stranger) == set()


def test_customer_sees_neither_the_phone_nor_the_surname_of_the_shopper(customer, shopper):
    response = customer.get(f"/orders/{create_delivering_request(customer, shopper)}")

    assert response.json["shopper"]["name"] == "Mutale B."
    assert shopper.phone not in response.text
    assert "Banda" not in response.text


def test_shopper_does_not_see_the_paying_number(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    msisdn = get_order(customer, order_id)["payment"]["msisdn"]

    assert msisdn not in shopper.get(f"/orders/{order_id}").text


def test_call_permission_reveals_the_phone_only_during_the_delivery(customer, shopper):
    order_id = create_packed_request(customer, shopper)
    set_call_permission(customer, order_id)

    orders = [
        get_order(shopper, order_id),
        run_action(shopper, order_id, "start-delivery"),
        deliver_order(shopper, customer, order_id),
    ]

    assert [order["customerPhone"] for order in orders] == [None, customer.phone, None]


def test_call_permission_applies_to_the_courier_after_a_handover(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    set_call_permission(customer, order_id)

    hand_over_order(shopper, courier, order_id)

    assert "phone" in list_visible_data(courier)
    assert "phone" not in list_visible_data(shopper)


def test_call_permission_can_be_withdrawn(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    set_call_permission(customer, order_id)

    set_call_permission(customer, order_id, is_allowed=False)

    assert "phone" not in list_visible_data(shopper)


def test_agent_who_abandons_the_delivery_loses_the_phone(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    set_call_permission(customer, order_id)

    run_action(shopper, order_id, "abandon", {"reason": "Puncture"})

    assert "phone" not in list_visible_data(shopper)


def test_position_follows_the_goods_until_the_order_closes(customer, shopper, stranger):
    courier = bring_online(stranger, "courier", distance_meters=1_000)
    order_id = create_packed_request(customer, shopper)
    shopper_position = get_order(customer, order_id)["position"]
    hand_over_order(shopper, courier, order_id)
    courier_position = get_order(customer, order_id)["position"]

    deliver_order(courier, customer, order_id)

    assert courier_position["lat"] < shopper_position["lat"]
    assert get_order(customer, order_id)["position"] is None


def test_receipt_photo_is_readable_only_by_parties(customer, shopper, stranger, anonymous):
    (receipt,) = get_order(customer, create_packed_request(customer, shopper))["receipts"]

    readers = [customer, shopper, stranger, anonymous]
    status_codes = [reader.get(receipt["imageUrl"]).status_code for reader in readers]

    assert status_codes == [200, 200, 404, 401]


def test_photo_route_serves_no_upload_from_outside_the_order(customer, stranger):
    path = f"/orders/{create_posted_request(customer)}/photos/{stranger.upload_image('receipt')}"

    assert get_error(customer.get(path)) == (404, "media_not_found")


def test_events_of_a_whole_job_carry_nothing_private(customer, shopper, connect_socket):
    socket = connect_socket(shopper)
    order_id = create_accepted_request(customer, shopper)
    assert socket.call("order:join", {"orderId": order_id}) == {"ok": True}

    set_call_permission(customer, order_id)
    run_action(shopper, order_id, "start-shopping")
    mark_all_found(shopper, order_id)
    expect_success(post_receipt(shopper, order_id, 30_000))
    run_action(shopper, order_id, "start-delivery")
    run_action(customer, order_id, "delivery-code")
    deliver_order(shopper, customer, order_id)

    wait_until(lambda: len(socket.list_payloads("status:changed")) == 4)
    assert find_private_data(socket.wait_for_pending_events()) == set()


def test_other_user_cannot_join_the_room(customer, shopper, stranger, connect_socket):
    order_id = create_accepted_request(customer, shopper)
    socket = connect_socket(stranger)

    acknowledgement = socket.call("order:join", {"orderId": order_id})
    run_action(shopper, order_id, "start-shopping")

    assert acknowledgement == {"ok": False, "code": "order_not_found"}
    assert socket.wait_for_pending_events() == []


def test_released_shopper_leaves_the_room(customer, shopper, connect_socket):
    order_id = create_accepted_request(customer, shopper)
    socket = connect_socket(shopper)
    socket.call("order:join", {"orderId": order_id})

    run_action(shopper, order_id, "release", {"reason": "Rain"})
    run_action(customer, order_id, "cancel")

    assert socket.wait_for_event("order:removed") == {"orderId": order_id}
    cancellation = ("status:changed", {"orderId": order_id, "status": "cancelled"})
    assert cancellation not in socket.wait_for_pending_events()
