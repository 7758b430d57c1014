from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.core.schemas import Payload
from tumako.reviews import listing, services
from tumako.reviews.models import Review
from tumako.reviews.schemas import (
    NewReviewSchema,
    ReviewPageSchema,
    ReviewQuerySchema,
    ReviewSchema,
    ReviewStateSchema,
)

blueprint = create_protected_blueprint("reviews", __name__)


@blueprint.get("/orders/<uuid:order_id>/review")
@blueprint.output(ReviewStateSchema)
def get_review_state(order_id: UUID) -> services.ReviewState:
    return services.get_review_state(get_caller_id(), order_id)


@blueprint.post("/orders/<uuid:order_id>/review")
@blueprint.input(NewReviewSchema)
@blueprint.output(ReviewSchema, status_code=201)
@make_idempotent(blueprint, services.get_own_review)
def create_review(order_id: UUID, json_data: Payload) -> Review:
    return services.create_review(get_caller_id(), order_id, **json_data)


@blueprint.get("/users/<uuid:user_id>/reviews")
@blueprint.input(ReviewQuerySchema, location="query")
@blueprint.output(ReviewPageSchema)
def list_reviews(user_id: UUID, query_data: Payload) -> Payload:
    """List the reviews that a user has received. A store's are its vendor's with role=vendor."""
    return listing.list_reviews(user_id, **query_data)
