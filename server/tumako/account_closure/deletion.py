"""A deletion request, from its creation to its completion."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select

from tumako.account_closure.blockers import DeletionBlockers, find_blockers
from tumako.account_closure.erasure import erase_user
from tumako.accounts.models import IS_AWAITING_DELETION, User
from tumako.accounts.services import (
    ACCOUNT_UPDATED,
    ensure_not_deleted,
    ensure_not_suspended,
    get_user,
    lock_user,
)
from tumako.catalogue.stores import pause_store
from tumako.core.context import get_gateways, get_now
from tumako.core.database import db, run_after_commit
from tumako.core.due_rows import process_due_rows
from tumako.core.errors import ConflictError
from tumako.core.queries import has_row
from tumako.core.tasks import enqueue_task, register_periodic_task, register_task
from tumako.gateways.interfaces import ProviderName
from tumako.orders.cancellation import cancel_order
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order
from tumako.payments.models import TransferStatus, Withdrawal
from tumako.presence.services import go_offline
from tumako.referrals.links import lock_promoter_links
from tumako.wallet.withdrawals import start_withdrawal

COMPLETION_SMS = "Your Tumako account and personal data have been deleted, as you asked."
# Longer than any request can run.
ERASURE_REPEAT_DELAY = timedelta(minutes=10)


@dataclass(frozen=True)
class DeletionState:
    requested_at: datetime | None
    closing_payout_at: datetime | None
    has_failed_closing_payout: bool
    blockers: DeletionBlockers

    @property
    def is_cancellable(self) -> bool:
        """Cancelling after a closing payout would bypass the withdrawal minimum."""
        return self.requested_at is not None and (
            self.closing_payout_at is None or self.has_failed_closing_payout
        )

    @property
    def is_closing_payout_due(self) -> bool:
        """Whether only a balance below the withdrawal minimum blocks the request."""
        blocker_names = [name for name, value in vars(self.blockers).items() if value]
        return (
            self.requested_at is not None
            and blocker_names == ["available_ngwee"]
            and self.blockers.is_balance_below_minimum
        )


def get_deletion_state(user_id: UUID) -> DeletionState:
    user = get_user(user_id)
    return DeletionState(
        user.deletion_requested_at,
        user.closing_payout_at,
        has_failed_closing_payout(user),
        find_blockers(user),
    )


def has_failed_closing_payout(user: User) -> bool:
    return user.closing_payout_at is not None and has_row(
        Withdrawal.user_id == user.id,
        Withdrawal.created_at == user.closing_payout_at,
        Withdrawal.status == TransferStatus.FAILED,
    )


def request_deletion(user_id: UUID) -> User:
    drafts = select(Order.id).filter_by(customer_id=user_id, status=OrderStatus.DRAFT)
    for order_id in db.session.scalars(drafts.with_for_update(key_share=True)).all():
        cancel_order(user_id, order_id)

    user = lock_user(user_id)
    ensure_not_deleted(user)
    user.deletion_requested_at = user.deletion_requested_at or get_now()
    pause_store(user_id)
    go_offline(user_id)
    ACCOUNT_UPDATED.emit_to_users([user_id], user)
    enqueue_task(complete_deletion, user_id)
    return user


def request_own_deletion(user_id: UUID) -> User:
    """Deletion frees the number, so only an admin may request it for a suspended user."""
    locked_user = request_deletion(user_id)
    ensure_not_suspended(locked_user)
    return locked_user


def cancel_deletion(user_id: UUID) -> User:
    """The store stays paused until its vendor reopens it."""
    user = lock_user(user_id)
    ensure_not_deleted(user)
    if user.closing_payout_at and not get_deletion_state(user_id).is_cancellable:
        raise ConflictError(
            "deletion_not_cancellable", f"User {user_id} has confirmed a closing payout"
        )
    user.deletion_requested_at = user.closing_payout_at = None
    ACCOUNT_UPDATED.emit_to_users([user_id], user)
    return user


def confirm_closing_payout(user_id: UUID, provider: ProviderName, phone: str) -> User:
    user = lock_user(user_id)
    state = get_deletion_state(user_id)
    if not state.is_closing_payout_due:
        raise ConflictError(
            "closing_payout_not_allowed",
            f"User {user_id} has no deletion request that only a balance below the minimum blocks",
        )
    entry = start_withdrawal(user, provider, phone, state.blockers.available_ngwee)
    assert entry.withdrawal
    user.closing_payout_at = entry.withdrawal.created_at
    return user


@register_periodic_task(timedelta(minutes=1))
def enqueue_requested_deletions() -> None:
    for user_id in db.session.scalars(select(User.id).where(IS_AWAITING_DELETION)):
        enqueue_task(complete_deletion, user_id)


@register_task
def complete_deletion(user_id: UUID) -> None:
    """Erase the user if their request still stands and nothing blocks it."""
    lock_promoter_links(user_id)
    user = lock_user(user_id)
    if user.phone and user.deletion_requested_at and find_blockers(user).is_empty:
        send_confirmation = partial(get_gateways().sms.send, user.phone, COMPLETION_SMS)
        erase_user(user)
        user.erasure_due_at = get_now() + ERASURE_REPEAT_DELAY
        run_after_commit(send_confirmation)


@register_periodic_task(timedelta(minutes=1))
def repeat_due_erasures() -> None:
    process_due_rows(User, User.erasure_due_at <= get_now(), repeat_erasure)


def repeat_erasure(locked_user: User) -> None:
    """Erase the writes of requests that were authenticated before the sessions ended."""
    erase_user(locked_user)
    locked_user.erasure_due_at = None
