"""Sends a transfer to its provider and polls it until its result is certain."""

from collections.abc import Callable
from datetime import datetime, timedelta
from enum import Enum, auto
from functools import cache
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from tumako.core.context import get_gateways, get_now, get_settings
from tumako.core.database import commit_transaction, db
from tumako.core.money import format_kwacha
from tumako.core.queries import build_lock_statement, lock_row
from tumako.core.tasks import enqueue_task
from tumako.gateways.interfaces import FailureReason, TransferOutcome, TransferResult
from tumako.notifications.alerts import alert_admin, resolve_alerts
from tumako.notifications.models import AlertKind
from tumako.payments.models import Payment, Transfer, TransferStatus

# How long other workers leave a claimed transfer alone. It expires if its worker dies.
ATTEMPT_LEASE = timedelta(minutes=2)
MIN_POLL_DELAY = timedelta(seconds=3)
MAX_POLL_DELAY = timedelta(minutes=5)
# A result that is not the provider's own success is queried again throughout this period.
VERIFICATION_PERIOD = timedelta(days=7)
MIN_VERIFICATION_DELAY = timedelta(minutes=1)
UNSENT_CHARGE_RESULT = TransferResult(
    TransferOutcome.FAILED, failure_reason=FailureReason.PROMPT_EXPIRED
)

TransferT = TypeVar("TransferT", bound=Transfer)


class PresumedFailure(TransferResult):
    """Ends a charge without a status from the provider, so an earlier send may still succeed."""


class Attempt(NamedTuple):
    # Read before the call, after which reading it from the expired row would cost a query.
    transfer_id: UUID
    number: int
    result: TransferResult


class TransferChange(Enum):
    NONE = auto()
    COMPLETED = auto()
    # The provider's answer is the opposite of the recorded status, which has not been changed.
    CONTRADICTED = auto()


def build_due_condition(model: type[Transfer]) -> ColumnElement[bool]:
    now = bindparam("now", callable_=get_now, type_=model.next_attempt_at.type)
    is_free = model.lease_expires_at.is_(None) | (model.lease_expires_at <= now)
    return (model.next_attempt_at <= now) & is_free


def enqueue_due_transfers(model: type[Transfer], task: Callable[[UUID], None]) -> None:
    statement = select(model.id, model.provider).where(build_due_condition(model))
    for transfer_id, provider in db.session.execute(statement.order_by(model.next_attempt_at)):
        enqueue_task(task, transfer_id, queue=provider)


@cache
def build_claim_statement(model: type[TransferT]) -> Select[TransferT]:
    return build_lock_statement(model).where(build_due_condition(model))


def claim_transfer(model: type[TransferT], transfer_id: UUID) -> TransferT | None:
    """Lease a due transfer for one attempt, and schedule the next attempt."""
    statement: Select[TransferT] = build_claim_statement(model)
    transfer = db.session.scalar(statement, {"primary_key": transfer_id})
    if transfer:
        transfer.attempt_count += 1
        transfer.lease_expires_at = get_now() + ATTEMPT_LEASE
        transfer.next_attempt_at = calculate_next_attempt_time(transfer)
    return transfer


def calculate_next_attempt_time(transfer: Transfer) -> datetime | None:
    """Back off exponentially: each delay is proportional to the time that has already passed."""
    now = get_now()
    if transfer.completed_at is None:
        return now + min(max((now - transfer.created_at) / 5, MIN_POLL_DELAY), MAX_POLL_DELAY)
    elapsed = now - transfer.completed_at
    if transfer.provider_status == TransferStatus.SUCCESS or elapsed >= VERIFICATION_PERIOD:
        return None
    return now + min(max(elapsed, MIN_VERIFICATION_DELAY), VERIFICATION_PERIOD - elapsed)


def run_attempt(transfer: Transfer, may_send: bool = True) -> Attempt:
    """Commit the claim on `transfer`, then call its provider outside any transaction."""
    commit_transaction()
    attempt = Attempt(transfer.id, transfer.attempt_count, call_provider(transfer, may_send))
    # Any row that was read before the call may have changed during it.
    db.session.expire_all()
    return attempt


def call_provider(transfer: Transfer, may_send: bool) -> TransferResult:
    """Query a transfer that may have been sent, and send one that the provider does not know."""
    provider = get_gateways().mobile_money[transfer.provider]
    is_charge = isinstance(transfer, Payment)
    get_status = provider.get_charge_status if is_charge else provider.get_payout_status
    if transfer.status != TransferStatus.PENDING:
        return get_status(transfer.id)

    is_resend = transfer.attempt_count > 1
    if is_resend and (result := get_status(transfer.id)).outcome != TransferOutcome.NOT_FOUND:
        return result
    send_transfer = provider.charge if is_charge else provider.payout
    result = send_transfer(transfer.to_request()) if may_send else UNSENT_CHARGE_RESULT
    if not is_resend or result.outcome != TransferOutcome.FAILED:
        return result

    # This failure says nothing about an earlier send, so only a status can restore a balance.
    if is_charge:
        return PresumedFailure(result.outcome, failure_reason=result.failure_reason)
    return get_status(transfer.id)


def record_attempt(transfer: Transfer, attempt: Attempt) -> TransferChange:
    """Lock `transfer`, release its lease and store the attempt's result."""
    lock_row(type(transfer), attempt.transfer_id)
    if attempt.number != transfer.attempt_count:
        # The lease expired, and a later attempt has superseded this one.
        return TransferChange.NONE
    transfer.lease_expires_at = None
    if attempt.result.outcome in (TransferOutcome.PENDING, TransferOutcome.NOT_FOUND):
        alert_if_unconfirmed(transfer, attempt.result.outcome)
        return TransferChange.NONE

    is_presumed = isinstance(attempt.result, PresumedFailure)
    provider_status = None if is_presumed else TransferStatus(attempt.result.outcome)
    if transfer.status == TransferStatus.PENDING:
        transfer.provider_status = provider_status
        complete_transfer(transfer, attempt.result)
        return TransferChange.COMPLETED
    if is_presumed or provider_status == transfer.provider_status:
        return TransferChange.NONE
    transfer.provider_status = provider_status
    transfer.next_attempt_at = calculate_next_attempt_time(transfer)
    if provider_status == transfer.status:
        return TransferChange.NONE
    return TransferChange.CONTRADICTED


def alert_if_unconfirmed(transfer: Transfer, outcome: TransferOutcome) -> None:
    """Alert the admin if the last poll has left the recorded status unsupported by the provider."""
    is_consistent = (transfer.status, outcome) == (TransferStatus.FAILED, TransferOutcome.NOT_FOUND)
    if transfer.next_attempt_at is None and transfer.provider_status is None and not is_consistent:
        alert_admin(
            AlertKind.TRANSFER_UNCONFIRMED,
            transfer.id,
            f"{describe_transfer(transfer)}: the provider never confirmed the recorded result",
        )


def describe_transfer(transfer: Transfer) -> str:
    return f"{type(transfer).__name__} of {format_kwacha(transfer.amount_ngwee)}"


def complete_transfer(transfer: Transfer, result: TransferResult) -> None:
    transfer.status = TransferStatus(result.outcome)
    transfer.external_ref = result.external_ref
    transfer.failure_reason = result.failure_reason
    transfer.completed_at = get_now()
    transfer.next_attempt_at = calculate_next_attempt_time(transfer)
    # A transfer that completes in time has no alert, which saves most payments a statement.
    if transfer.completed_at - transfer.created_at >= get_settings().transfer_overdue_timeout:
        resolve_alerts(transfer.id, AlertKind.PAYMENT_OVERDUE, AlertKind.WITHDRAWAL_OVERDUE)


def schedule_poll(transfer: Transfer) -> None:
    """Make `transfer` due now, unless the provider has already confirmed its success."""
    lock_row(type(transfer), transfer.id)
    if transfer.provider_status != TransferStatus.SUCCESS:
        transfer.next_attempt_at = get_now()
