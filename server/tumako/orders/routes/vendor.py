"""The vendor's lists and actions."""

from uuid import UUID

from sqlalchemy import RowMapping

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.paging import Page
from tumako.core.schemas import Payload
from tumako.orders import cancellation, fulfilment, vendor_listing
from tumako.orders.models import Order
from tumako.orders.routes.decorators import respond_with_order
from tumako.orders.schemas.inputs import ReasonSchema
from tumako.orders.schemas.vendor import (
    VendorOrderCountsSchema,
    VendorOrderPageSchema,
    VendorOrderQuerySchema,
)
from tumako.orders.visibility import OrderView

blueprint = create_protected_blueprint("vendor_orders", __name__)


@blueprint.get("/vendor/orders")
@blueprint.input(VendorOrderQuerySchema, location="query")
@blueprint.output(VendorOrderPageSchema)
def list_vendor_orders(query_data: Payload) -> Page[OrderView]:
    return vendor_listing.list_vendor_orders(get_caller_id(), **query_data)


@blueprint.get("/vendor/order-counts")
@blueprint.output(VendorOrderCountsSchema)
def get_vendor_order_counts() -> RowMapping:
    return vendor_listing.count_open_orders(get_caller_id())


@blueprint.post("/orders/<uuid:order_id>/accept")
@respond_with_order(blueprint)
def accept_order(order_id: UUID) -> Order:
    return fulfilment.accept_order(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/reject")
@blueprint.input(ReasonSchema)
@respond_with_order(blueprint, moves_money=True)
def reject_order(order_id: UUID, json_data: Payload) -> Order:
    return cancellation.reject_order(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/start-preparing")
@respond_with_order(blueprint)
def start_preparing(order_id: UUID) -> Order:
    return fulfilment.start_preparing(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/mark-ready")
@respond_with_order(blueprint)
def mark_ready(order_id: UUID) -> Order:
    return fulfilment.mark_ready(get_caller_id(), order_id)
