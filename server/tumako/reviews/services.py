"""Writing a review: who may rate whom, and the totals that follow."""

from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select

from tumako.accounts.models import Role, User
from tumako.accounts.services import ACCOUNT_UPDATED, lock_user
from tumako.catalogue.stores import get_own_store
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.queries import insert_row
from tumako.notifications.models import NotificationType
from tumako.orders.access import get_party_order, lock_party_order
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order
from tumako.orders.notifications import notify_party
from tumako.reviews.models import Review


class ReviewRefusal(StrEnum):
    REVIEW_BEFORE_DELIVERY = auto()
    REVIEW_WITHOUT_TARGET = auto()
    REVIEW_OF_SELF = auto()
    REVIEW_OF_DELETED_USER = auto()
    REVIEW_EXISTS = auto()


@dataclass(frozen=True)
class ReviewTarget:
    user: User
    role: Role


@dataclass(frozen=True)
class ReviewState:
    """What one party has written, or may write, about an order."""

    order: Order
    rater_id: UUID
    review: Review | None

    @property
    def target(self) -> ReviewTarget | None:
        """The customer rates the vendor or the shopper, who in turn rates the customer."""
        order = self.order
        earner = order.vendor or order.shopper
        if earner and self.rater_id == order.customer_id:
            return ReviewTarget(earner, Role.VENDOR if order.vendor else Role.SHOPPER)
        if earner and self.rater_id == earner.id:
            return ReviewTarget(order.customer, Role.CUSTOMER)
        return None

    @property
    def refusal(self) -> ReviewRefusal | None:
        if self.order.status != OrderStatus.DELIVERED:
            return ReviewRefusal.REVIEW_BEFORE_DELIVERY
        if self.target is None:
            return ReviewRefusal.REVIEW_WITHOUT_TARGET
        if self.target.user.id == self.rater_id:
            return ReviewRefusal.REVIEW_OF_SELF
        if self.review:
            return ReviewRefusal.REVIEW_EXISTS
        return ReviewRefusal.REVIEW_OF_DELETED_USER if self.target.user.is_deleted else None


def get_review_state(rater_id: UUID, order_id: UUID) -> ReviewState:
    order = get_party_order(rater_id, order_id)
    review = db.session.scalar(select(Review).filter_by(order_id=order_id, rater_id=rater_id))
    return ReviewState(order, rater_id, review)


def get_own_review(rater_id: UUID, review_id: UUID) -> Review:
    return db.session.scalars(select(Review).filter_by(id=review_id, rater_id=rater_id)).one()


def create_review(rater_id: UUID, order_id: UUID, stars: int, text: str = "") -> Review:
    order = lock_party_order(rater_id, order_id)
    state = get_review_state(rater_id, order_id)
    if state.refusal:
        message = f"User {rater_id} cannot review order {order_id}: {state.refusal}"
        raise ConflictError(state.refusal, message)
    target = state.target
    assert target
    record_rating(target, stars)
    notify_party(order, target.user.id, NotificationType.REVIEW_RECEIVED, stars=stars)
    review = Review(
        order_id=order_id,
        rater_id=rater_id,
        target_user_id=target.user.id,
        target_role=target.role,
        stars=stars,
        text=text or None,
    )
    return insert_row(review)


def record_rating(target: ReviewTarget, stars: int) -> None:
    # The lock on the vendor also guards the store, which is read only after it is taken.
    user = lock_user(target.user.id)
    user.add_rating(stars)
    if target.role == Role.VENDOR:
        get_own_store(user.id).add_rating(stars)
    ACCOUNT_UPDATED.emit_to_users([user.id], user)
