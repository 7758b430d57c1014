"""Getting a packed order of either type to the customer."""

from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.rate_limits import limiter
from tumako.core.schemas import Payload
from tumako.orders import abandonment, couriers, delivery
from tumako.orders.models import Order
from tumako.orders.routes.decorators import respond_with_order, respond_without_order
from tumako.orders.schemas.inputs import (
    DeliveryConfirmationSchema,
    HandoverSchema,
    ReasonSchema,
)

blueprint = create_protected_blueprint("delivery", __name__)


@blueprint.post("/orders/<uuid:order_id>/start-delivery")
@respond_with_order(blueprint)
def start_delivery(order_id: UUID) -> Order:
    return delivery.start_delivery(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/courier-offer")
@respond_with_order(blueprint)
def offer_to_couriers(order_id: UUID) -> Order:
    return couriers.offer_to_couriers(get_caller_id(), order_id)


@blueprint.delete("/orders/<uuid:order_id>/courier-offer")
@respond_with_order(blueprint)
def withdraw_courier_offer(order_id: UUID) -> Order:
    return couriers.withdraw_courier_offer(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/release-delivery")
@blueprint.input(ReasonSchema)
@respond_without_order(blueprint)
def release_delivery(order_id: UUID, json_data: Payload) -> Order:
    return couriers.release_delivery(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/handover")
@limiter.limit("10 per minute", key_func=lambda: str(get_caller_id()))
@blueprint.input(HandoverSchema)
@respond_with_order(blueprint)
def hand_over_order(order_id: UUID, json_data: Payload) -> Order:
    return couriers.hand_over_order(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/deliver")
@blueprint.input(DeliveryConfirmationSchema)
@respond_with_order(blueprint, moves_money=True)
def deliver_order(order_id: UUID, json_data: Payload) -> Order:
    return delivery.deliver_order(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/abandon")
@blueprint.input(ReasonSchema)
@respond_with_order(blueprint)
def abandon_job(order_id: UUID, json_data: Payload) -> Order:
    return abandonment.abandon_job(get_caller_id(), order_id, **json_data)
