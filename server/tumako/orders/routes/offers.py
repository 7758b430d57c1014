"""Finding work."""

from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.models import Role
from tumako.core.schemas import Payload
from tumako.orders import couriers, jobs, offers, positions, work
from tumako.orders.models import Order
from tumako.orders.routes.decorators import respond_with_order
from tumako.orders.schemas.offers import OfferListSchema, OfferQuerySchema, PositionResultSchema
from tumako.orders.schemas.work import WorkSummarySchema
from tumako.presence.schemas import PositionUpdateSchema

POSITION_PATH = "/presence/position"

blueprint = create_protected_blueprint("offers", __name__)


@blueprint.put(POSITION_PATH)
@blueprint.input(PositionUpdateSchema)
@blueprint.output(PositionResultSchema)
def update_position(json_data: Payload) -> Payload:
    return {"is_tracking_needed": positions.update_position(get_caller_id(), **json_data)}


@blueprint.get("/offers")
@blueprint.input(OfferQuerySchema, location="query")
@blueprint.output(OfferListSchema)
def list_offers(query_data: Payload) -> offers.OfferList:
    return offers.list_offers(get_caller_id(), Role(query_data["role"]))


@blueprint.get("/work-summary")
@blueprint.output(WorkSummarySchema)
def get_work_summary() -> work.WorkSummary:
    return work.get_work_summary(get_caller_id())


@blueprint.post("/orders/<uuid:order_id>/accept-request")
@respond_with_order(blueprint)
def accept_request(order_id: UUID) -> Order:
    return jobs.accept_request(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/accept-delivery")
@respond_with_order(blueprint)
def accept_delivery(order_id: UUID) -> Order:
    return couriers.accept_delivery(get_caller_id(), order_id)
