"""Tries every order-scoped route, socket event and file as each kind of outsider.

A new route with `<order_id>` in its path needs one row in ROUTE_BODIES: its method and path, and a
body that passes validation, or None. A new socket event needs a row in SOCKET_ACKNOWLEDGEMENTS.
"""

import json
import re
from collections import defaultdict
from types import SimpleNamespace
from uuid import uuid4

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.chat import send_photo
from tests.support.client import expect_success, get_error
from tests.support.database import list_rows
from tests.support.disputes import get_only_dispute, open_dispute
from tests.support.jobs import (
    REASON,
    SUBSTITUTE,
    post_substitute_answer,
    propose_substitute,
    release_job,
)
from tests.support.orders import (
    bring_online,
    create_accepted_request,
    hand_over_order,
    mark_all_found,
    post_receipt,
    run_action,
)
from tumako.core.events import socketio
from tumako.media.models import Media

PHOTO = {"photoId": str(uuid4())}

ROUTE_BODIES = {
    "GET /orders/{order_id}": None,
    "GET /orders/{order_id}/review": None,
    "POST /orders/{order_id}/review": {"stars": 5},
    "POST /orders/{order_id}/abandon": REASON,
    "POST /orders/{order_id}/accept": None,
    "POST /orders/{order_id}/accept-delivery": None,
    "POST /orders/{order_id}/accept-request": None,
    "PUT /orders/{order_id}/call-permission": {"isCallAllowed": True},
    "POST /orders/{order_id}/cancel": REASON,
    "POST /orders/{order_id}/cap-raises": {"newCapNgwee": 50_000},
    "DELETE /orders/{order_id}/cap-raises/{cap_raise_id}": None,
    "POST /orders/{order_id}/cap-raises/{cap_raise_id}/decline": None,
    "POST /orders/{order_id}/courier-offer": None,
    "DELETE /orders/{order_id}/courier-offer": None,
    "POST /orders/{order_id}/deliver": {"code": "1234"},
    "POST /orders/{order_id}/delivery-code": None,
    "GET /orders/{order_id}/digital-receipt": None,
    "GET /orders/{order_id}/disputes": None,
    "POST /orders/{order_id}/disputes": {"reason": "other", "description": "It was late"},
    "GET /orders/{order_id}/disputes/{dispute_id}/photo": None,
    "POST /orders/{order_id}/handover": {"courierCode": "123456", **PHOTO},
    "PUT /orders/{order_id}/items/{item_id}": {"status": "found"},
    "PUT /orders/{order_id}/items/{item_id}/substitute": SUBSTITUTE,
    "POST /orders/{order_id}/items/{item_id}/substitute/answer": {
        "isApproved": True,
        "proposedAt": "2026-03-04T08:00:00Z",
    },
    "POST /orders/{order_id}/mark-ready": None,
    "GET /orders/{order_id}/messages": None,
    "POST /orders/{order_id}/messages": {"text": "Hello"},
    "POST /orders/{order_id}/messages/read": {"sequence": 1},
    "GET /orders/{order_id}/messages/{message_id}/photo": None,
    "POST /orders/{order_id}/nothing-available": None,
    "POST /orders/{order_id}/payments": {"provider": "airtel", "phone": "0971234567"},
    "GET /orders/{order_id}/photos/{media_id}": None,
    "POST /orders/{order_id}/receipts": {"amountNgwee": 1_000, **PHOTO},
    "DELETE /orders/{order_id}/receipts/{receipt_id}": None,
    "POST /orders/{order_id}/reject": REASON,
    "POST /orders/{order_id}/release": REASON,
    "POST /orders/{order_id}/release-delivery": REASON,
    "POST /orders/{order_id}/start-delivery": None,
    "POST /orders/{order_id}/start-preparing": None,
    "POST /orders/{order_id}/start-shopping": None,
}
# An outsider may answer an offer, and learns only that it is gone.
OFFER_ROUTES = {"POST /orders/{order_id}/accept-delivery", "POST /orders/{order_id}/accept-request"}

SOCKET_ACKNOWLEDGEMENTS = {
    "order:join": {"ok": False, "code": "order_not_found"},
    "order:leave": {"ok": True},
    "typing": {"ok": False, "code": "order_not_found"},
}

OUTSIDER_NAMES = ["stranger", "former_shopper", "former_courier"]


@pytest.fixture
def scenario(create_client, customer, shopper, courier, stranger, anonymous):
    """A handed-over request that has had two shoppers, two couriers and every kind of photo."""
    former_shopper = bring_online(create_client())
    former_courier = bring_online(create_client(), "courier")
    order_id = create_accepted_request(customer, former_shopper)
    messages = [send_photo(former_shopper, order_id)]
    release_job(former_shopper, order_id)
    run_action(shopper, order_id, "accept-request")
    run_action(shopper, order_id, "start-shopping")
    mark_all_found(shopper, order_id)
    item = substitute_first_item(customer, shopper, order_id)
    (receipt,) = expect_success(post_receipt(shopper, order_id, 30_000))["receipts"]
    run_action(shopper, order_id, "courier-offer")
    run_action(former_courier, order_id, "accept-delivery")
    messages.append(send_photo(former_courier, order_id))
    run_action(former_courier, order_id, "release-delivery", REASON)
    order = hand_over_order(shopper, courier, order_id)
    open_dispute(customer, order_id, photoId=customer.upload_image("dispute_photo"))
    dispute = get_only_dispute(customer, order_id)
    return SimpleNamespace(
        callers={
            "stranger": stranger,
            "former_shopper": former_shopper,
            "former_courier": former_courier,
            "signed_out": anonymous,
        },
        ids=defaultdict(
            uuid4,
            order_id=order_id,
            item_id=item["id"],
            receipt_id=receipt["id"],
            dispute_id=dispute["id"],
            message_id=messages[0]["id"],
            media_id=receipt["imageUrl"].rpartition("/")[2],
        ),
        photo_urls=[
            *(message["imageUrl"] for message in messages),
            item["substitutePhotoUrl"],
            receipt["imageUrl"],
            order["handoverPhotoUrl"],
            dispute["photoUrl"],
        ],
    )


def substitute_first_item(customer, shopper, order_id):
    item = propose_substitute(shopper, order_id, photoId=shopper.upload_image("substitute_photo"))
    expect_success(post_substitute_answer(customer, order_id, item))
    return item


def call_every_route(caller, ids):
    return {
        route: get_error(caller.send(*route.format_map(ids).split(), body))
        for route, body in ROUTE_BODIES.items()
    }


def get_photo_statuses(caller, urls):
    queries = ["", "?size=thumbnail"]
    return {caller.get(url + query).status_code for url in urls for query in queries}


def test_the_table_lists_every_order_route(app):
    # The admin console has its own sign-in, and its own tests.
    routes = {
        re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", f"{method} {rule}")
        for rule in app.url_map.iter_rules()
        if "order_id" in rule.arguments and not rule.rule.startswith("/admin/")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(ROUTE_BODIES)


def test_no_operation_takes_an_order_id_outside_its_path():
    document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
    schemas = document["components"]["schemas"]
    for operation in (each for path in document["paths"].values() for each in path.values()):
        names = [parameter["name"] for parameter in operation.get("parameters", [])]
        for schema_name in re.findall(r"schemas/(\w+)", str(operation.get("requestBody"))):
            names += schemas[schema_name].get("properties", {})

        assert "orderId" not in names, operation["operationId"]


def test_the_table_lists_every_socket_event():
    event_names = set(socketio.server.handlers["/"]) - {"connect", "disconnect"}

    assert event_names == set(SOCKET_ACKNOWLEDGEMENTS)


@pytest.mark.parametrize("caller_name", OUTSIDER_NAMES)
def test_every_route_hides_the_order_from_an_outsider(scenario, caller_name):
    errors = call_every_route(scenario.callers[caller_name], scenario.ids)

    assert errors == {
        route: (409, "offer_unavailable") if route in OFFER_ROUTES else (404, "order_not_found")
        for route in ROUTE_BODIES
    }


def test_every_route_refuses_a_signed_out_caller(scenario):
    errors = call_every_route(scenario.callers["signed_out"], scenario.ids)

    assert errors == dict.fromkeys(ROUTE_BODIES, (401, "unauthorized"))


def test_only_a_current_party_reads_the_photos(scenario, customer):
    urls = scenario.photo_urls + [media.url for media in list_rows(Media)]

    statuses = {name: get_photo_statuses(caller, urls) for name, caller in scenario.callers.items()}

    assert statuses == {"signed_out": {401}, **{name: {404} for name in OUTSIDER_NAMES}}
    assert get_photo_statuses(customer, scenario.photo_urls) == {200}


@pytest.mark.parametrize("caller_name", OUTSIDER_NAMES)
def test_every_socket_event_refuses_an_outsider(scenario, connect_socket, caller_name):
    socket = connect_socket(scenario.callers[caller_name])
    payload = {"orderId": scenario.ids["order_id"]}

    acknowledgements = {name: socket.call(name, payload) for name in SOCKET_ACKNOWLEDGEMENTS}

    assert acknowledgements == SOCKET_ACKNOWLEDGEMENTS
