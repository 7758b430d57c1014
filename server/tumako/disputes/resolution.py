"""The admin's decision on a dispute."""

from collections.abc import Collection
from uuid import UUID

from tumako.accounts.services import lock_user
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.errors import ConflictError, InvalidInputError, NotFoundError
from tumako.disputes.events import publish_dispute_update
from tumako.disputes.holds import lock_pending_credits, update_hold
from tumako.disputes.models import Dispute, DisputeDeduction, DisputeStatus
from tumako.notifications.alerts import resolve_alerts
from tumako.notifications.models import AlertKind, NotificationType
from tumako.orders.access import list_party_ids, lock_order
from tumako.orders.models import Order
from tumako.orders.notifications import notify_party
from tumako.orders.settlement import build_entry_source
from tumako.wallet.entries import add_entry
from tumako.wallet.models import EntryReason


def get_dispute(dispute_id: UUID) -> Dispute:
    dispute = db.session.get(Dispute, dispute_id)
    if dispute is None:
        raise NotFoundError("dispute", dispute_id)
    return dispute


def lock_open_dispute(dispute_id: UUID) -> Dispute:
    """The order's lock guards all of its disputes."""
    dispute = get_dispute(dispute_id)
    lock_order(dispute.order_id)
    db.session.refresh(dispute)
    if dispute.status != DisputeStatus.OPEN:
        raise ConflictError("dispute_already_resolved", f"Dispute {dispute_id} is {dispute.status}")
    return dispute


def calculate_refundable_amount(order: Order) -> int:
    return order.paid_ngwee - order.refund_ngwee


def dismiss_dispute(dispute_id: UUID, note: str) -> None:
    close_dispute(lock_open_dispute(dispute_id), DisputeStatus.DISMISSED, note)


def refund_dispute(
    dispute_id: UUID, amount_ngwee: int, credit_ids: Collection[UUID], note: str
) -> None:
    """Refund the customer from the pending credits in `credit_ids`, and then from the platform."""
    dispute = lock_open_dispute(dispute_id)
    order = dispute.order
    ensure_refundable(order, amount_ngwee)

    dispute.refund_ngwee = amount_ngwee
    dispute.platform_expense_ngwee = amount_ngwee - deduct_from_credits(dispute, credit_ids)
    order.refund_ngwee += amount_ngwee
    order.platform_expense_ngwee += dispute.platform_expense_ngwee
    source = build_entry_source(order, dispute.id)
    add_entry(order.customer_id, EntryReason.DISPUTE_REFUND, amount_ngwee, source)
    close_dispute(dispute, DisputeStatus.REFUNDED, note)


def ensure_refundable(order: Order, amount_ngwee: int) -> None:
    if order.closed_at is None:
        raise ConflictError("order_not_closed", f"Order {order.id} is still {order.status}")
    refundable_ngwee = calculate_refundable_amount(order)
    if not 0 < amount_ngwee <= refundable_ngwee:
        raise InvalidInputError(
            "refund_out_of_range",
            f"amount_ngwee {amount_ngwee} is not from 1 to {refundable_ngwee}",
        )
    if lock_user(order.customer_id).is_deleted:
        raise ConflictError("customer_deleted", f"User {order.customer_id} has been deleted")


def deduct_from_credits(dispute: Dispute, credit_ids: Collection[UUID]) -> int:
    """Reduce the credits in proportion to their amounts, and return the total deducted."""
    entries = [each for each in lock_pending_credits(dispute.order) if each.id in credit_ids]
    if len(entries) != len(set(credit_ids)):
        raise ConflictError(
            "credit_not_pending", f"credit_ids must be pending credits of order {dispute.order_id}"
        )

    remaining_credit_ngwee = sum(entry.amount_ngwee for entry in entries)
    total_ngwee = unallocated_ngwee = min(dispute.refund_ngwee, remaining_credit_ngwee)
    # Each share is rounded down, so the largest credit comes last and takes the remainder.
    for entry in sorted(entries, key=lambda each: (each.amount_ngwee, each.reason)):
        if unallocated_ngwee == 0:
            break
        share_ngwee = unallocated_ngwee * entry.amount_ngwee // remaining_credit_ngwee
        unallocated_ngwee -= share_ngwee
        remaining_credit_ngwee -= entry.amount_ngwee
        if share_ngwee:
            entry.amount_ngwee -= share_ngwee
            entry.deducted_ngwee += share_ngwee
            dispute.deductions.append(
                DisputeDeduction(entry_id=entry.id, user_id=entry.user_id, amount_ngwee=share_ngwee)
            )
    return total_ngwee


def close_dispute(dispute: Dispute, status: DisputeStatus, note: str) -> None:
    dispute.status = status
    dispute.resolution_note = note
    dispute.resolved_at = get_now()
    update_hold(dispute.order)
    resolve_alerts(dispute.id, AlertKind.DISPUTE_OPENED)
    for party_id in list_party_ids(dispute.order):
        notify_party(dispute.order, party_id, NotificationType.DISPUTE_RESOLVED)
    publish_dispute_update(dispute.order)
