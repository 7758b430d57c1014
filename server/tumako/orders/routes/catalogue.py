from marshmallow import fields

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.addresses.schemas import DeliveryAddressSchema
from tumako.catalogue.cart_schemas import CartSchema
from tumako.core.schemas import Payload
from tumako.orders import catalogue_orders
from tumako.orders.models import Order
from tumako.orders.routes.decorators import respond_with_order

blueprint = create_protected_blueprint("catalogue_orders", __name__)


class NewOrderSchema(CartSchema, DeliveryAddressSchema):
    """previousOrderId is the draft from an earlier checkout of this cart, which it replaces."""

    expected_total_ngwee = fields.Integer(required=True, strict=True)
    previous_order_id = fields.UUID(allow_none=True)


@blueprint.post("/orders")
@blueprint.input(NewOrderSchema)
@respond_with_order(blueprint, moves_money=True)
def create_order(json_data: Payload) -> Order:
    """Create a draft catalogue order. It is placed, and takes its stock, once it is paid."""
    return catalogue_orders.create_order(get_caller_id(), **json_data)
