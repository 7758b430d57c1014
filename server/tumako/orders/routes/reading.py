"""Routes that any party of an order can read."""

from uuid import UUID

from flask import Response

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.paging import Page
from tumako.core.schemas import Payload
from tumako.media.responses import IMAGE_CONTENT_TYPE, build_image_response
from tumako.media.schemas import IMAGE_SCHEMA, ImageQuerySchema
from tumako.orders import listing, visibility
from tumako.orders.schemas.inputs import OrderQuerySchema
from tumako.orders.schemas.orders import OrderPageSchema, OrderSchema

blueprint = create_protected_blueprint("orders", __name__)


@blueprint.get("/orders")
@blueprint.input(OrderQuerySchema, location="query")
@blueprint.output(OrderPageSchema)
def list_orders(query_data: Payload) -> Page[visibility.OrderView]:
    return listing.list_orders(get_caller_id(), **query_data)


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.output(OrderSchema)
def get_order(order_id: UUID) -> visibility.OrderView:
    return visibility.get_order_view(get_caller_id(), order_id)


@blueprint.get("/orders/<uuid:order_id>/photos/<uuid:media_id>")
@blueprint.input(ImageQuerySchema, location="query")
@blueprint.output(IMAGE_SCHEMA, content_type=IMAGE_CONTENT_TYPE)
def get_order_photo(order_id: UUID, media_id: UUID, query_data: Payload) -> Response:
    """Read the photo of a receipt, a substitute or the handover."""
    media = visibility.get_order_photo(get_caller_id(), order_id, media_id)
    return build_image_response(media, **query_data)
