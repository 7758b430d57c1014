"""Checks a withdrawal against its limits and reserves its amount."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from tumako.accounts.models import User
from tumako.accounts.services import ensure_not_suspended, ensure_wallet_not_blocked, lock_user
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import InvalidInputError
from tumako.core.local_time import get_day_start, get_local_date
from tumako.core.queries import insert_row
from tumako.core.tasks import enqueue_task
from tumako.gateways.interfaces import ProviderName
from tumako.payments.models import TransferStatus, Withdrawal
from tumako.wallet.entries import EntrySource, add_entry, get_available_balance
from tumako.wallet.models import EntryReason, WalletTxn
from tumako.wallet.payouts import process_payout

WITHDRAWN_TODAY = select(func.coalesce(func.sum(Withdrawal.amount_ngwee), 0)).where(
    Withdrawal.user_id == User.id,
    Withdrawal.status != TransferStatus.FAILED,
    Withdrawal.created_at >= bindparam("day_start"),
)
SELECT_LIMIT_STATE = (
    select(User.withdrawals_blocked_at, WITHDRAWN_TODAY.scalar_subquery())
    .where(User.id == bindparam("user_id"))
    .execution_options(prepare=True)
)


@dataclass(frozen=True)
class WithdrawalLimits:
    min_ngwee: int
    daily_max_ngwee: int
    remaining_today_ngwee: int
    is_blocked: bool


def get_withdrawal_limits(user_id: UUID) -> WithdrawalLimits:
    parameters = {"user_id": user_id, "day_start": get_day_start(get_local_date())}
    limit_state = db.session.connection().execute(SELECT_LIMIT_STATE, parameters)
    blocked_at, withdrawn_ngwee = limit_state.one()
    settings = get_settings()
    return WithdrawalLimits(
        min_ngwee=settings.withdrawal_min_ngwee,
        daily_max_ngwee=settings.withdrawal_daily_max_ngwee,
        remaining_today_ngwee=max(0, settings.withdrawal_daily_max_ngwee - withdrawn_ngwee),
        is_blocked=blocked_at is not None,
    )


def request_withdrawal(
    user_id: UUID, provider: ProviderName, phone: str, amount_ngwee: int
) -> WalletTxn:
    min_ngwee = get_settings().withdrawal_min_ngwee
    if amount_ngwee < min_ngwee:
        raise InvalidInputError(
            "withdrawal_below_minimum",
            f"amountNgwee {amount_ngwee} is below the minimum of {min_ngwee}",
            field="amount_ngwee",
            min_ngwee=min_ngwee,
        )
    return start_withdrawal(lock_user(user_id), provider, phone, amount_ngwee)


def start_withdrawal(
    locked_user: User, provider: ProviderName, phone: str, amount_ngwee: int
) -> WalletTxn:
    ensure_can_withdraw(locked_user, amount_ngwee)
    user_id = locked_user.id
    withdrawal = insert_row(
        Withdrawal(user_id=user_id, provider=provider, msisdn=phone, amount_ngwee=amount_ngwee)
    )
    entry = add_entry(user_id, EntryReason.WITHDRAWAL, amount_ngwee, EntrySource(withdrawal.id))
    enqueue_task(process_payout, withdrawal.id, queue=provider)
    return entry


def ensure_can_withdraw(user: User, amount_ngwee: int) -> None:
    ensure_not_suspended(user)
    ensure_wallet_not_blocked(user)
    limits = get_withdrawal_limits(user.id)
    available_ngwee = get_available_balance(user.id)
    if amount_ngwee > available_ngwee:
        raise InvalidInputError(
            "withdrawal_exceeds_balance",
            f"amountNgwee {amount_ngwee} exceeds the available balance of {available_ngwee}",
            field="amount_ngwee",
            available_ngwee=available_ngwee,
        )
    if amount_ngwee > limits.remaining_today_ngwee:
        raise InvalidInputError(
            "withdrawal_exceeds_daily_limit",
            f"amountNgwee {amount_ngwee} exceeds today's remaining {limits.remaining_today_ngwee}",
            field="amount_ngwee",
            remaining_today_ngwee=limits.remaining_today_ngwee,
        )
