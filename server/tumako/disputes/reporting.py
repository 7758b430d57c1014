"""Opening a dispute, and what each party may read of it."""

from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError, NotFoundError
from tumako.core.queries import has_row, insert_row
from tumako.disputes.events import publish_dispute_update
from tumako.disputes.holds import update_hold
from tumako.disputes.models import IS_OPEN_DISPUTE, Dispute, DisputeReason
from tumako.media.models import Media, MediaPurpose
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind, NotificationType
from tumako.orders.access import get_party_order, get_primary_role, list_party_ids, lock_party_order
from tumako.orders.models import Order
from tumako.orders.notifications import notify_party
from tumako.orders.photos import attach_unused_photo


class DisputeRefusal(StrEnum):
    """Why a party cannot open a dispute. Each value is also an error code."""

    DISPUTE_ALREADY_OPEN = auto()
    DISPUTE_PERIOD_ENDED = auto()


@dataclass(frozen=True)
class DisputeView:
    """Among the parties, only the reporter reads the description and the photo."""

    dispute: Dispute
    viewer_id: UUID

    @property
    def is_own(self) -> bool:
        return self.dispute.reporter_id == self.viewer_id

    @property
    def description(self) -> str | None:
        return self.dispute.description if self.is_own else None

    @property
    def photo_url(self) -> str | None:
        url = f"/orders/{self.dispute.order_id}/disputes/{self.dispute.id}/photo"
        return url if self.is_own and self.dispute.photo_id else None

    @property
    def deduction_ngwee(self) -> int:
        deductions = self.dispute.deductions
        return sum(each.amount_ngwee for each in deductions if each.user_id == self.viewer_id)


@dataclass(frozen=True)
class DisputeState:
    disputes: list[DisputeView]
    refusal: DisputeRefusal | None


def find_refusal(order: Order, user_id: UUID) -> DisputeRefusal | None:
    is_own = (Dispute.order_id == order.id) & (Dispute.reporter_id == user_id)
    if order.is_disputed and has_row(is_own, IS_OPEN_DISPUTE):
        return DisputeRefusal.DISPUTE_ALREADY_OPEN
    if order.closed_at and get_now() >= order.closed_at + get_settings().closed_order_grace_period:
        return DisputeRefusal.DISPUTE_PERIOD_ENDED
    return None


def get_dispute_state(user_id: UUID, order_id: UUID) -> DisputeState:
    order = get_party_order(user_id, order_id)
    disputes = db.session.scalars(
        select(Dispute)
        .filter_by(order_id=order_id)
        .options(selectinload(Dispute.deductions))
        .order_by(Dispute.created_at.desc(), Dispute.id)
    )
    views = [DisputeView(dispute, user_id) for dispute in disputes]
    return DisputeState(views, find_refusal(order, user_id))


def open_dispute(
    user_id: UUID,
    order_id: UUID,
    reason: DisputeReason,
    description: str,
    photo_id: UUID | None = None,
) -> Dispute:
    order = lock_party_order(user_id, order_id)
    if refusal := find_refusal(order, user_id):
        raise ConflictError(refusal, f"User {user_id} cannot dispute order {order_id}: {refusal}")
    if photo_id:
        attach_unused_photo(user_id, photo_id, MediaPurpose.DISPUTE_PHOTO)

    dispute = insert_row(
        Dispute(
            order=order,
            reporter_id=user_id,
            reporter_role=get_primary_role(order, user_id),
            reason=reason,
            description=description,
            photo_id=photo_id,
        )
    )
    update_hold(order)
    alert_admin(
        AlertKind.DISPUTE_OPENED,
        dispute.id,
        f"The {dispute.reporter_role} reported a problem with order {order.reference}.",
    )
    for party_id in list_party_ids(order) - {user_id}:
        notify_party(order, party_id, NotificationType.DISPUTE_OPENED)
    publish_dispute_update(order)
    return dispute


def get_own_photo(user_id: UUID, order_id: UUID, dispute_id: UUID) -> Media:
    order = get_party_order(user_id, order_id)
    media = db.session.scalar(
        select(Media)
        .join(Dispute, Dispute.photo_id == Media.id)
        .where(Dispute.id == dispute_id, Dispute.order == order, Dispute.reporter_id == user_id)
    )
    if media is None:
        raise NotFoundError("dispute_photo", dispute_id)
    return media
