"""Sends a transfer to its provider and polls it until the provider gives a final answer."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from tumako.core.context import get_gateways, get_now
from tumako.core.database import db
from tumako.core.queries import lock_row
from tumako.gateways.interfaces import FailureReason, TransferOutcome, TransferResult
from tumako.payments.models import Payment, Transfer, TransferStatus

# Longer than one attempt's provider calls, so that two workers never hold the same transfer.
ATTEMPT_LEASE = timedelta(minutes=2)
POLL_DELAYS_SECONDS = (3, 5, 5, 5, 10, 10, 15, 15, 30, 30, 60, 60, 120, 300)

TransferT = TypeVar("TransferT", bound=Transfer)


def list_due_transfer_ids(model: type[Transfer]) -> list[UUID]:
    return list(db.session.scalars(select(model.id).where(model.next_attempt_at <= get_now())))


def claim_transfer(model: type[TransferT], transfer_id: UUID) -> TransferT | None:
    """Lease a due transfer for one attempt. Commit before calling the provider."""
    transfer = lock_row(model, transfer_id)
    now = get_now()
    if transfer is None or transfer.next_attempt_at is None or transfer.next_attempt_at > now:
        return None
    transfer.attempt_count += 1
    transfer.next_attempt_at = now + ATTEMPT_LEASE
    return transfer


def attempt_charge(payment: Payment, is_payable: bool) -> TransferResult:
    """Query a charge that may have been sent, and send one that the provider does not know."""
    provider = get_gateways().mobile_money[payment.provider]
    if payment.attempt_count > 1:
        result = provider.get_charge_status(payment.id)
        if result.outcome != TransferOutcome.NOT_FOUND:
            return result
    if not is_payable:
        return TransferResult(TransferOutcome.FAILED, failure_reason=FailureReason.PROMPT_EXPIRED)
    return provider.charge(payment.to_request())


def record_result(transfer: Transfer, result: TransferResult) -> bool:
    """Store `result` on the locked `transfer`, and return whether that changed its status."""
    if transfer.status != TransferStatus.PENDING:
        return False
    if result.outcome == TransferOutcome.PENDING:
        delay_index = min(transfer.attempt_count, len(POLL_DELAYS_SECONDS)) - 1
        transfer.next_attempt_at = get_now() + timedelta(seconds=POLL_DELAYS_SECONDS[delay_index])
        return False
    transfer.status = TransferStatus(result.outcome)
    transfer.external_ref = result.external_ref
    transfer.failure_reason = result.failure_reason
    transfer.next_attempt_at = None
    return True
