"""The shopper's actions in the shop."""

from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.schemas import Payload
from tumako.orders import cancellation, cap_raises, jobs, receipts, shopping
from tumako.orders.models import Order
from tumako.orders.routes.decorators import respond_with_order, respond_without_order
from tumako.orders.schemas.inputs import (
    ItemMarkSchema,
    NewCapRaiseSchema,
    NewReceiptSchema,
    ReasonSchema,
    SubstituteProposalSchema,
)

blueprint = create_protected_blueprint("shopping", __name__)


@blueprint.post("/orders/<uuid:order_id>/release")
@blueprint.input(ReasonSchema)
@respond_without_order(blueprint)
def release_job(order_id: UUID, json_data: Payload) -> Order:
    return jobs.release_job(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/start-shopping")
@respond_with_order(blueprint)
def start_shopping(order_id: UUID) -> Order:
    return jobs.start_shopping(get_caller_id(), order_id)


@blueprint.put("/orders/<uuid:order_id>/items/<uuid:item_id>")
@blueprint.input(ItemMarkSchema)
@respond_with_order(blueprint)
def mark_item(order_id: UUID, item_id: UUID, json_data: Payload) -> Order:
    return shopping.mark_item(get_caller_id(), order_id, item_id, **json_data)


@blueprint.put("/orders/<uuid:order_id>/items/<uuid:item_id>/substitute")
@blueprint.input(SubstituteProposalSchema)
@respond_with_order(blueprint)
def propose_substitute(order_id: UUID, item_id: UUID, json_data: Payload) -> Order:
    return shopping.propose_substitute(get_caller_id(), order_id, item_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/cap-raises")
@blueprint.input(NewCapRaiseSchema)
@respond_with_order(blueprint)
def request_cap_raise(order_id: UUID, json_data: Payload) -> Order:
    return cap_raises.request_cap_raise(get_caller_id(), order_id, **json_data)


@blueprint.delete("/orders/<uuid:order_id>/cap-raises/<uuid:cap_raise_id>")
@respond_with_order(blueprint, moves_money=True)
def withdraw_cap_raise(order_id: UUID, cap_raise_id: UUID) -> Order:
    return cap_raises.withdraw_cap_raise(get_caller_id(), order_id, cap_raise_id)


@blueprint.post("/orders/<uuid:order_id>/receipts")
@blueprint.input(NewReceiptSchema)
@respond_with_order(blueprint, moves_money=True)
def add_receipt(order_id: UUID, json_data: Payload) -> Order:
    return receipts.add_receipt(get_caller_id(), order_id, **json_data)


@blueprint.delete("/orders/<uuid:order_id>/receipts/<uuid:receipt_id>")
@respond_with_order(blueprint)
def remove_receipt(order_id: UUID, receipt_id: UUID) -> Order:
    return receipts.remove_receipt(get_caller_id(), order_id, receipt_id)


@blueprint.post("/orders/<uuid:order_id>/nothing-available")
@respond_with_order(blueprint, moves_money=True)
def report_nothing_available(order_id: UUID) -> Order:
    return cancellation.report_nothing_available(get_caller_id(), order_id)
