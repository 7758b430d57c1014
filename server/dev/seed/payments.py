"""Completes transfers inside the seed's transaction, which a provider call would commit."""

from dev.seed.support import advance_clock
from tumako.accounts.models import User
from tumako.gateways.interfaces import FailureReason, ProviderName, TransferOutcome, TransferResult
from tumako.orders.charges import apply_charge_attempt
from tumako.orders.checkout import pay_order
from tumako.orders.models import Order
from tumako.payments.models import Transfer
from tumako.payments.transfers import MIN_POLL_DELAY, Attempt
from tumako.wallet.payouts import apply_payout_attempt
from tumako.wallet.withdrawals import request_withdrawal


def get_provider(user: User) -> ProviderName:
    return ProviderName.MTN if str(user.phone).startswith("+26096") else ProviderName.AIRTEL


def build_attempt(transfer: Transfer, failure_reason: FailureReason | None = None) -> Attempt:
    if failure_reason:
        result = TransferResult(TransferOutcome.FAILED, failure_reason=failure_reason)
    else:
        result = TransferResult(TransferOutcome.SUCCESS, f"MP{transfer.id.hex[:10].upper()}")
    return Attempt(transfer.id, transfer.attempt_count, result)


def pay_by_mobile_money(order: Order) -> None:
    """Pay the draft `order`, or its open cap raise, from the customer's own number."""
    pay_order(
        order.customer_id,
        order.id,
        provider=get_provider(order.customer),
        phone=order.customer.phone,
        cap_raise_id=order.open_cap_raise.id if order.open_cap_raise else None,
    )
    payment = order.payments[-1]
    apply_charge_attempt(payment.order_id, payment, build_attempt(payment))


def withdraw_funds(
    user: User, amount_ngwee: int, failure_reason: FailureReason | None = None
) -> None:
    withdrawal = request_withdrawal(
        user.id, get_provider(user), str(user.phone), amount_ngwee
    ).withdrawal
    assert withdrawal
    advance_clock(MIN_POLL_DELAY)
    apply_payout_attempt(withdrawal, build_attempt(withdrawal, failure_reason))
