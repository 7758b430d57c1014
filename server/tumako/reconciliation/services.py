"""What an admin does about payments and withdrawals whose result is overdue or contradicted."""

from operator import attrgetter
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tumako.accounts.models import User
from tumako.accounts.services import lock_user
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import InvalidInputError, NotFoundError
from tumako.core.tasks import enqueue_task
from tumako.notifications.alerts import resolve_alerts
from tumako.notifications.models import AlertKind
from tumako.orders.charges import process_charge, settle_payment
from tumako.payments.manual_review import ManualSettlement
from tumako.payments.models import Payment, TransferStatus, Withdrawal
from tumako.payments.transfers import schedule_poll
from tumako.wallet.payouts import process_payout, settle_withdrawal

AnyTransfer = Payment | Withdrawal

TRANSFER_MODELS: tuple[type[AnyTransfer], ...] = (Payment, Withdrawal)


def find_transfer(transfer_id: UUID) -> AnyTransfer | None:
    return db.session.get(Payment, transfer_id) or db.session.get(Withdrawal, transfer_id)


def get_transfer(transfer_id: UUID) -> AnyTransfer:
    transfer = find_transfer(transfer_id)
    if transfer is None:
        raise NotFoundError("transfer", transfer_id)
    return transfer


def build_overdue_condition(model: type[AnyTransfer]) -> ColumnElement[bool]:
    cutoff = get_now() - get_settings().transfer_overdue_timeout
    return (model.status == TransferStatus.PENDING) & (model.created_at <= cutoff)


def list_overdue_transfers() -> list[AnyTransfer]:
    """Return the transfers pending for `transfer_overdue_timeout` or longer, oldest first."""
    transfers: list[AnyTransfer] = []
    for model in TRANSFER_MODELS:
        transfers += db.session.scalars(select(model).where(build_overdue_condition(model)))
    return sorted(transfers, key=attrgetter("created_at"))


def list_contradicted_transfers() -> list[AnyTransfer]:
    """Return the transfers for which a user's withdrawals are blocked now, oldest first."""
    transfers: list[AnyTransfer] = []
    for model in TRANSFER_MODELS:
        transfers += db.session.scalars(
            select(model).join(User).where(model.contradicted_at >= User.withdrawals_blocked_at)
        )
    return sorted(transfers, key=attrgetter("contradicted_at"))


def requery_transfer(transfer_id: UUID) -> None:
    """Have the worker query the provider now."""
    transfer = get_transfer(transfer_id)
    schedule_poll(transfer)
    task = process_charge if isinstance(transfer, Payment) else process_payout
    enqueue_task(task, transfer_id, queue=transfer.provider)


def settle_transfer(transfer_id: UUID, *, is_paid: bool, external_ref: str, note: str) -> None:
    """Complete a pending transfer from the provider's statement. Polling continues afterwards."""
    for field, value in {"external_ref": external_ref, "note": note}.items():
        if not value.strip():
            raise InvalidInputError("invalid_input", f"{field} must not be blank", field=field)
    transfer = get_transfer(transfer_id)
    settlement = ManualSettlement(is_paid, external_ref.strip(), note.strip())
    if isinstance(transfer, Payment):
        settle_payment(transfer, settlement)
    else:
        settle_withdrawal(transfer, settlement)


def unblock_withdrawals(user_id: UUID) -> None:
    """Let the user withdraw again, and resolve the alerts that blocked them."""
    user = lock_user(user_id)
    for transfer in list_contradicted_transfers():
        if transfer.user_id == user_id:
            resolve_alerts(transfer.id, AlertKind.TRANSFER_CONTRADICTED)
    user.withdrawals_blocked_at = None
