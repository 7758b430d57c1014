"""Runs a withdrawal's payout in the worker and applies its result to the wallet."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tumako.accounts.services import lock_user
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.queries import has_row, lock_row
from tumako.core.tasks import register_periodic_task, register_task
from tumako.gateways.interfaces import FailureReason, TransferOutcome, TransferResult
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AdminAlert, AlertKind, NotificationType
from tumako.notifications.services import notify_user
from tumako.payments.manual_review import (
    ManualSettlement,
    build_final_result,
    flag_contradiction,
    record_manual_settlement,
)
from tumako.payments.models import TransferStatus, Withdrawal
from tumako.payments.transfers import (
    Attempt,
    TransferChange,
    claim_transfer,
    complete_transfer,
    enqueue_due_transfers,
    record_attempt,
    run_attempt,
)
from tumako.wallet.entries import WALLET_UPDATED, get_available_balance
from tumako.wallet.models import ENTRY_STATUS_BY_TRANSFER_STATUS, WalletTxn


@register_periodic_task(timedelta(seconds=3))
def enqueue_due_payouts() -> None:
    enqueue_due_transfers(Withdrawal, process_payout)


@register_task
def process_payout(withdrawal_id: UUID) -> None:
    withdrawal = claim_transfer(Withdrawal, withdrawal_id)
    if withdrawal:
        apply_payout_attempt(withdrawal, run_attempt(withdrawal))


def apply_payout_attempt(withdrawal: Withdrawal, attempt: Attempt) -> None:
    change = record_attempt(withdrawal, attempt)
    if change == TransferChange.COMPLETED:
        apply_withdrawal_status(withdrawal)
        if withdrawal.failure_reason == FailureReason.INSUFFICIENT_FUNDS:
            alert_on_empty_payout_account(withdrawal)
    elif change == TransferChange.CONTRADICTED:
        handle_contradiction(withdrawal, attempt.result)


def alert_on_empty_payout_account(withdrawal: Withdrawal) -> None:
    """Every payout fails until the account is topped up, so keep one alert for each provider."""
    message = f"Withdrawals are failing. Top up the {withdrawal.provider.upper()} payout account."
    if not has_row(AdminAlert.resolved_at.is_(None), AdminAlert.message == message):
        alert_admin(AlertKind.PAYOUT_ACCOUNT_EMPTY, withdrawal.id, message)


def settle_withdrawal(withdrawal: Withdrawal, settlement: ManualSettlement) -> None:
    record_manual_settlement(withdrawal, settlement)
    apply_withdrawal_status(withdrawal)


def handle_contradiction(withdrawal: Withdrawal, result: TransferResult) -> None:
    """Deduct a payout that was made after all, if the balance still covers it.

    A failure restores nothing by itself, because the admin may have paid by another route.
    """
    flag_contradiction(withdrawal)
    if result.outcome == TransferOutcome.SUCCESS:
        withdrawal.external_ref = result.external_ref
        if is_covered_by_balance(withdrawal):
            correct_withdrawal(withdrawal.id)


def correct_withdrawal(withdrawal_id: UUID) -> None:
    """Replace a withdrawal's recorded status with the provider's contrary one."""
    withdrawal = lock_row(Withdrawal, withdrawal_id)
    if withdrawal is None or withdrawal.provider_status in (None, withdrawal.status):
        raise ConflictError(
            "transfer_not_contradicted", f"Withdrawal {withdrawal_id} has no contrary result"
        )
    is_paid = withdrawal.provider_status == TransferStatus.SUCCESS
    if is_paid and not is_covered_by_balance(withdrawal):
        raise ConflictError(
            "correction_exceeds_balance",
            f"The available balance does not cover {withdrawal.amount_ngwee} ngwee",
        )
    complete_transfer(withdrawal, build_final_result(is_paid, withdrawal.external_ref))
    apply_withdrawal_status(withdrawal)


def is_covered_by_balance(withdrawal: Withdrawal) -> bool:
    user = lock_user(withdrawal.user_id)
    return get_available_balance(user.id) >= withdrawal.amount_ngwee


def apply_withdrawal_status(withdrawal: Withdrawal) -> None:
    is_paid = withdrawal.status == TransferStatus.SUCCESS
    entry = db.session.scalars(select(WalletTxn).filter_by(source_id=withdrawal.id)).one()
    entry.status = ENTRY_STATUS_BY_TRANSFER_STATUS[withdrawal.status]
    WALLET_UPDATED.emit_to_users([entry.user_id], entry)
    notify_user(
        entry.user_id,
        NotificationType.WITHDRAWAL_PAID if is_paid else NotificationType.WITHDRAWAL_FAILED,
        transaction_id=str(entry.id),
        amount_ngwee=entry.amount_ngwee,
    )
