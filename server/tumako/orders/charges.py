"""Runs a mobile money charge in the worker and applies its result to the order."""

from datetime import timedelta
from uuid import UUID

from tumako.accounts.services import lock_user
from tumako.catalogue.stock import reserve_stock
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.tasks import register_periodic_task, register_task
from tumako.gateways.interfaces import TransferOutcome, TransferResult
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind, NotificationType
from tumako.orders.access import lock_order
from tumako.orders.cancellation import cancel_order_automatically
from tumako.orders.cap_raises import complete_cap_raise
from tumako.orders.enums import CloseReason, OrderAction, OrderStatus, Party
from tumako.orders.events import publish_update
from tumako.orders.models import CapRaise, Order
from tumako.orders.notifications import notify_party
from tumako.orders.settlement import build_entry_source
from tumako.orders.transitions import apply_action_to_locked_order
from tumako.payments.manual_review import (
    ManualSettlement,
    flag_contradiction,
    record_manual_settlement,
)
from tumako.payments.models import Payment, TransferStatus
from tumako.payments.transfers import (
    Attempt,
    TransferChange,
    claim_transfer,
    complete_transfer,
    enqueue_due_transfers,
    record_attempt,
    run_attempt,
)
from tumako.wallet.entries import add_entry
from tumako.wallet.models import EntryReason

Payable = Order | CapRaise


def find_payable(order: Order, cap_raise_id: UUID | None) -> Payable | None:
    """Return the draft or cap raise that a payment is for, if it can still be paid."""
    if cap_raise_id is None:
        return order if order.status == OrderStatus.DRAFT else None
    cap_raise = order.open_cap_raise
    return cap_raise if cap_raise and cap_raise.id == cap_raise_id else None


@register_periodic_task(timedelta(seconds=3))
def enqueue_due_charges() -> None:
    enqueue_due_transfers(Payment, process_charge)


@register_task
def process_charge(payment_id: UUID) -> None:
    payment = claim_transfer(Payment, payment_id)
    if payment is None:
        return
    order = db.session.get_one(Order, payment.order_id)
    is_payable = find_payable(order, payment.cap_raise_id) is not None
    apply_charge_attempt(order.id, payment, run_attempt(payment, may_send=is_payable))


def apply_charge_attempt(order_id: UUID, payment: Payment, attempt: Attempt) -> None:
    order = lock_order(order_id)
    change = record_attempt(payment, attempt)
    if change == TransferChange.COMPLETED:
        apply_payment_status(order, payment)
    elif change == TransferChange.CONTRADICTED:
        handle_contradiction(order, payment, attempt.result)


def settle_payment(payment: Payment, settlement: ManualSettlement) -> None:
    order = lock_order(payment.order_id)
    record_manual_settlement(payment, settlement)
    apply_payment_status(order, payment)


def handle_contradiction(order: Order, payment: Payment, result: TransferResult) -> None:
    # Money that did arrive belongs to the customer, whatever was recorded before.
    if result.outcome == TransferOutcome.SUCCESS:
        complete_transfer(payment, result)
        apply_successful_charge(order, payment)
    if payment.settlement_note is not None:
        flag_contradiction(payment)


def apply_payment_status(order: Order, payment: Payment) -> None:
    if payment.status == TransferStatus.SUCCESS:
        apply_successful_charge(order, payment)
    else:
        apply_failed_charge(order, payment)


def apply_successful_charge(order: Order, payment: Payment) -> None:
    amount_ngwee = payment.amount_ngwee
    payable = find_payable(order, payment.cap_raise_id)
    if payable and payable.due_ngwee == amount_ngwee:
        payable.paid_ngwee += amount_ngwee
        complete_payable(order, payable)
        return
    source = build_entry_source(order, payment.id)
    add_entry(order.customer_id, EntryReason.LATE_PAYMENT, amount_ngwee, source)
    if lock_user(order.customer_id).is_deleted:
        message = "A deleted user's failed payment went through. Reverse it with the provider."
        alert_admin(AlertKind.PAYMENT_AFTER_DELETION, payment.id, message)
    notify_party(
        order, order.customer_id, NotificationType.LATE_PAYMENT_REFUNDED, amount_ngwee=amount_ngwee
    )
    publish_update(order)


def apply_failed_charge(order: Order, payment: Payment) -> None:
    if order.status == OrderStatus.DRAFT and payment is order.payments[0]:
        order.deadline_at = get_now() + get_settings().draft_timeout
    if find_payable(order, payment.cap_raise_id):
        notify_party(
            order,
            order.customer_id,
            NotificationType.PAYMENT_FAILED,
            amount_ngwee=payment.amount_ngwee,
        )
    publish_update(order)


def reserve_order_stock(order: Order) -> bool:
    """A shopping request has no stock to reserve."""
    # Loading the items must not flush, so that the order's changes are written in one statement.
    with db.session.no_autoflush:
        return order.vendor_id is None or reserve_stock(order.vendor_id, order.product_quantities)


def complete_payable(order: Order, payable: Payable) -> None:
    """The caller holds the lock on `order`."""
    if isinstance(payable, CapRaise):
        complete_cap_raise(order, payable)
    elif not reserve_order_stock(order):
        cancel_order_automatically(order.id, CloseReason.OUT_OF_STOCK)
    else:
        with apply_action_to_locked_order(order, OrderAction.CONFIRM_PAYMENT, Party.SYSTEM):
            order.paid_at = get_now()
