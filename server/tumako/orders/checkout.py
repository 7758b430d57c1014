"""Paying for a draft order or a cap raise, from the wallet, by mobile money or both."""

from uuid import UUID, uuid4

from sqlalchemy.orm.attributes import set_committed_value

from tumako.accounts.services import ensure_can_trade, ensure_wallet_not_blocked, lock_user
from tumako.core.database import db
from tumako.core.errors import ConflictError, InvalidInputError
from tumako.core.tasks import enqueue_task
from tumako.gateways.interfaces import ProviderName
from tumako.orders.cap_raises import get_open_cap_raise
from tumako.orders.catalogue_orders import ensure_draft_available
from tumako.orders.charges import Payable, complete_payable, process_charge
from tumako.orders.enums import OrderAction, OrderType
from tumako.orders.models import Order
from tumako.orders.settlement import build_entry_source
from tumako.orders.transitions import apply_action
from tumako.payments.models import Payment, TransferStatus
from tumako.wallet.entries import add_entry, get_available_balance
from tumako.wallet.models import EntryReason


def pay_order(
    customer_id: UUID,
    order_id: UUID,
    *,
    use_wallet: bool = False,
    provider: ProviderName | None = None,
    phone: str | None = None,
    cap_raise_id: UUID | None = None,
) -> Order:
    """Debit the wallet now, and queue a mobile money charge for whatever remains."""
    action = OrderAction.PAY_CAP_RAISE if cap_raise_id else OrderAction.PAY
    with apply_action(order_id, action, customer_id) as order:
        payable: Payable = get_open_cap_raise(order, cap_raise_id) if cap_raise_id else order
        if any(payment.status == TransferStatus.PENDING for payment in order.payments):
            raise ConflictError("payment_pending", f"Order {order_id} has a pending payment")
        if order.type == OrderType.CATALOGUE:
            ensure_draft_available(order)
        customer = lock_user(customer_id)
        # The response shows the customer, who need not be loaded again.
        set_committed_value(order, "customer", customer)
        if action == OrderAction.PAY:
            ensure_can_trade(customer)
        # The wallet is debited once, and that part stays paid across retries.
        if use_wallet and payable.paid_ngwee == 0:
            ensure_wallet_not_blocked(customer)
            pay_from_wallet(order, payable)
        if payable.due_ngwee:
            start_charge(order, payable, provider, phone)
    if payable.due_ngwee == 0:
        complete_payable(order, payable)
    return order


def pay_from_wallet(order: Order, payable: Payable) -> None:
    amount_ngwee = min(get_available_balance(order.customer_id), payable.due_ngwee)
    if amount_ngwee > 0:
        source = build_entry_source(order, payable.id)
        add_entry(order.customer_id, EntryReason.ORDER_PAYMENT, amount_ngwee, source)
        payable.paid_ngwee += amount_ngwee


def start_charge(
    order: Order, payable: Payable, provider: ProviderName | None, phone: str | None
) -> None:
    if provider is None or phone is None:
        raise InvalidInputError(
            "mobile_money_required",
            f"provider and phone are required to charge {payable.due_ngwee} ngwee",
            field="phone",
            due_ngwee=payable.due_ngwee,
        )
    payment = Payment(
        id=uuid4(),
        order_id=order.id,
        cap_raise_id=None if payable is order else payable.id,
        user_id=order.customer_id,
        provider=provider,
        msisdn=phone,
        amount_ngwee=payable.due_ngwee,
    )
    # The view-only list serves the response, and does not add to the session.
    order.payments.append(payment)
    db.session.add(payment)
    enqueue_task(process_charge, payment.id, queue=provider)
