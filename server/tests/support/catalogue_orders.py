"""Drives catalogue orders through the API. `quantities` maps product ids to quantities."""

from tests.support.catalogue import create_product
from tests.support.client import expect_success
from tests.support.money import pay_order
from tests.support.orders import (
    ADDRESS,
    PIN,
    deliver_order,
    get_order,
    hand_over_order,
    run_action,
)
from tumako.catalogue.stores import get_own_store

VENDOR_STEPS = {
    "placed": "accept",
    "accepted": "start-preparing",
    "preparing": "mark-ready",
    "ready": "start-delivery",
}


def build_cart(vendor, quantities):
    lines = [{"productId": key, "quantity": quantity} for key, quantity in quantities.items()]
    return {"storeId": str(get_own_store(vendor.user_id).id), "lines": lines, **PIN}


def get_quote(customer, cart):
    return expect_success(customer.post("/cart/quote", cart))


def build_checkout(customer, vendor, quantities):
    """Return the body for POST /orders, with the total that the server quotes now."""
    cart = build_cart(vendor, quantities)
    total_ngwee = get_quote(customer, cart)["totalNgwee"]
    return cart | {"address": ADDRESS, "expectedTotalNgwee": total_ngwee}


def create_catalogue_order(customer, vendor, status="placed", quantities=None, courier=None):
    """The default order is 2 units of a new K50 product: K100 and a K24 fee."""
    checkout = build_checkout(customer, vendor, quantities or {create_product(vendor): 2})
    order_id = expect_success(customer.post("/orders", checkout))["id"]
    advance_catalogue_order(customer, vendor, order_id, status, courier)
    return order_id


def advance_catalogue_order(customer, vendor, order_id, status, courier=None):
    """Without a `courier`, the vendor delivers."""
    order = get_order(customer, order_id)
    while order["status"] != status:
        if order["status"] == "draft":
            order = pay_order(customer, order_id)
            assert order["status"] == "placed"
        elif status == "rejected":
            order = run_action(vendor, order_id, "reject", {"reason": "Out of stock"})
        elif status == "cancelled":
            order = run_action(customer, order_id, "cancel", {})
        elif order["status"] == "ready" and courier:
            order = hand_over_order(vendor, courier, order_id)
        elif order["status"] == "picked_up":
            order = deliver_order(courier or vendor, customer, order_id)
        else:
            order = run_action(vendor, order_id, VENDOR_STEPS[order["status"]])


def get_nearby(client, path, **query):
    return expect_success(client.get(path, query_string=PIN | query))


def list_names(client, path, **query):
    return [item["name"] for item in get_nearby(client, path, **query)["items"]]
