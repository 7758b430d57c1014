"""A transfer's result as decided by an admin, and results that the provider contradicts."""

from dataclasses import dataclass

from tumako.accounts.services import lock_user
from tumako.core.context import get_now
from tumako.core.errors import ConflictError
from tumako.core.queries import lock_row
from tumako.gateways.interfaces import FailureReason, TransferOutcome, TransferResult
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.payments.models import Transfer, TransferStatus
from tumako.payments.transfers import complete_transfer, describe_transfer


@dataclass(frozen=True)
class ManualSettlement:
    is_paid: bool
    external_ref: str
    note: str


def build_final_result(is_paid: bool, external_ref: str | None) -> TransferResult:
    if is_paid:
        return TransferResult(TransferOutcome.SUCCESS, external_ref)
    return TransferResult(TransferOutcome.FAILED, external_ref, FailureReason.PROVIDER_ERROR)


def record_manual_settlement(transfer: Transfer, settlement: ManualSettlement) -> None:
    """Lock the pending `transfer` and complete it. It is still polled, but never sent again."""
    lock_row(type(transfer), transfer.id)
    if transfer.status != TransferStatus.PENDING:
        raise ConflictError(
            "transfer_not_pending", f"Transfer {transfer.id} already has status {transfer.status}"
        )
    if transfer.lease_expires_at and transfer.lease_expires_at > get_now():
        raise ConflictError(
            "transfer_in_progress",
            f"A provider call for transfer {transfer.id} is in progress; retry when it has ended",
        )
    transfer.settlement_note = settlement.note
    complete_transfer(transfer, build_final_result(settlement.is_paid, settlement.external_ref))


def flag_contradiction(transfer: Transfer) -> None:
    """Alert the admin and block the user's wallet."""
    transfer.contradicted_at = get_now()
    user = lock_user(transfer.user_id)
    user.withdrawals_blocked_at = user.withdrawals_blocked_at or transfer.contradicted_at
    alert_admin(
        AlertKind.TRANSFER_CONTRADICTED,
        transfer.id,
        f"{describe_transfer(transfer)}: "
        f"the provider reports {transfer.provider_status}, contrary to the recorded result",
    )
