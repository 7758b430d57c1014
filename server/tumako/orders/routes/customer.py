"""The customer's actions."""

from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.geo import Point
from tumako.core.schemas import Payload, PinSchema
from tumako.orders import cancellation, cap_raises, checkout, delivery, shopping, shopping_requests
from tumako.orders.models import Order
from tumako.orders.routes.decorators import respond_with_order
from tumako.orders.schemas.inputs import (
    CallPermissionSchema,
    CancellationSchema,
    PaymentRequestSchema,
    RequestQuoteQuerySchema,
    ShoppingRequestSchema,
    SubstituteAnswerSchema,
)
from tumako.orders.schemas.offers import ShopperAvailabilitySchema
from tumako.orders.schemas.orders import RequestQuoteSchema

blueprint = create_protected_blueprint("customer_orders", __name__)


@blueprint.get("/requests/quote")
@blueprint.input(RequestQuoteQuerySchema, location="query")
@blueprint.output(RequestQuoteSchema)
def quote_request(query_data: Payload) -> shopping_requests.RequestQuote:
    return shopping_requests.quote_request(**query_data)


@blueprint.get("/requests/availability")
@blueprint.input(PinSchema, location="query")
@blueprint.output(ShopperAvailabilitySchema)
def get_shopper_availability(query_data: Payload) -> Payload:
    pin = Point(**query_data)
    return {"shopper_count": shopping_requests.count_available_shoppers(get_caller_id(), pin)}


@blueprint.post("/requests")
@blueprint.input(ShoppingRequestSchema)
@respond_with_order(blueprint, moves_money=True)
def create_request(json_data: Payload) -> Order:
    """Create a draft shopping request. It is posted once it is paid."""
    return shopping_requests.create_request(get_caller_id(), **json_data)


@blueprint.post("/orders/<uuid:order_id>/payments")
@blueprint.input(PaymentRequestSchema)
@respond_with_order(blueprint, moves_money=True, is_refusal_final=True)
def pay_order(order_id: UUID, json_data: Payload) -> Order:
    """Pay a draft or a cap raise. The result of a mobile money charge arrives later."""
    return checkout.pay_order(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@blueprint.input(CancellationSchema)
@respond_with_order(blueprint, moves_money=True)
def cancel_order(order_id: UUID, json_data: Payload) -> Order:
    return cancellation.cancel_order(get_caller_id(), order_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/items/<uuid:item_id>/substitute/answer")
@blueprint.input(SubstituteAnswerSchema)
@respond_with_order(blueprint)
def answer_substitute(order_id: UUID, item_id: UUID, json_data: Payload) -> Order:
    return shopping.answer_substitute(get_caller_id(), order_id, item_id, **json_data)


@blueprint.post("/orders/<uuid:order_id>/cap-raises/<uuid:cap_raise_id>/decline")
@respond_with_order(blueprint, moves_money=True)
def decline_cap_raise(order_id: UUID, cap_raise_id: UUID) -> Order:
    return cap_raises.decline_cap_raise(get_caller_id(), order_id, cap_raise_id)


@blueprint.post("/orders/<uuid:order_id>/delivery-code")
@respond_with_order(blueprint)
def reissue_delivery_code(order_id: UUID) -> Order:
    return delivery.reissue_delivery_code(get_caller_id(), order_id)


@blueprint.put("/orders/<uuid:order_id>/call-permission")
@blueprint.input(CallPermissionSchema)
@respond_with_order(blueprint)
def set_call_permission(order_id: UUID, json_data: Payload) -> Order:
    return delivery.set_call_permission(get_caller_id(), order_id, **json_data)
