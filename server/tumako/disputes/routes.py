from uuid import UUID

from flask import Response

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.core.schemas import Payload
from tumako.disputes import reporting
from tumako.disputes.schemas import DisputeStateSchema, NewDisputeSchema
from tumako.media.responses import IMAGE_CONTENT_TYPE, build_image_response
from tumako.media.schemas import IMAGE_SCHEMA, ImageQuerySchema
from tumako.orders.models import Order

blueprint = create_protected_blueprint("disputes", __name__)


@blueprint.get("/orders/<uuid:order_id>/disputes")
@blueprint.output(DisputeStateSchema)
def get_dispute_state(order_id: UUID) -> reporting.DisputeState:
    return reporting.get_dispute_state(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/disputes")
@blueprint.input(NewDisputeSchema)
@blueprint.output(DisputeStateSchema, status_code=201)
@make_idempotent(blueprint, reporting.get_dispute_state)
def open_dispute(order_id: UUID, json_data: Payload) -> Order:
    """Report a problem. The order's pending credits are held until an admin decides."""
    return reporting.open_dispute(get_caller_id(), order_id, **json_data).order


@blueprint.get("/orders/<uuid:order_id>/disputes/<uuid:dispute_id>/photo")
@blueprint.input(ImageQuerySchema, location="query")
@blueprint.output(IMAGE_SCHEMA, content_type=IMAGE_CONTENT_TYPE)
def get_dispute_photo(order_id: UUID, dispute_id: UUID, query_data: Payload) -> Response:
    media = reporting.get_own_photo(get_caller_id(), order_id, dispute_id)
    return build_image_response(media, query_data["size"])
