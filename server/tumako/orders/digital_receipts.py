"""A paid order's statement of items, fee, payments and refunds."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from operator import attrgetter
from uuid import UUID

from tumako.core.errors import ConflictError, NotFoundError
from tumako.gateways.interfaces import ProviderName
from tumako.orders.access import get_party_order
from tumako.orders.models import Order
from tumako.payments.models import TransferStatus
from tumako.wallet.models import EntryKind, WalletTxn
from tumako.wallet.services import list_order_entries


class ReceiptState(StrEnum):
    OPEN = auto()
    COMPLETED = auto()
    REFUNDED = auto()


@dataclass(frozen=True)
class ReceiptPayment:
    """A payment from the wallet has no provider."""

    id: UUID
    amount_ngwee: int
    paid_at: datetime
    provider: ProviderName | None = None
    msisdn: str | None = None
    external_ref: str | None = None


@dataclass(frozen=True)
class DigitalReceipt:
    order: Order
    state: ReceiptState
    paid_at: datetime
    total_ngwee: int
    net_paid_ngwee: int
    payments: list[ReceiptPayment]
    refunds: list[WalletTxn]


def get_digital_receipt(reader_id: UUID, order_id: UUID) -> DigitalReceipt:
    """Only the customer sees how the order was paid. A courier may not see its items."""
    order = get_party_order(reader_id, order_id)
    if reader_id == order.courier_id:
        raise NotFoundError("receipt", order_id)
    entries = list_order_entries(order.customer_id, order.id)
    payments = list_payments(order, entries)
    if not payments or not (order.paid_at or order.closed_at):
        raise ConflictError("order_not_paid", f"Order {order_id} has not been paid")

    refunds = [entry for entry in entries if entry.kind == EntryKind.REFUND]
    paid_ngwee = sum(payment.amount_ngwee for payment in payments)
    state = get_receipt_state(order)
    is_completed = state == ReceiptState.COMPLETED
    is_customer = reader_id == order.customer_id
    return DigitalReceipt(
        order=order,
        state=state,
        paid_at=order.paid_at or payments[0].paid_at,
        total_ngwee=order.subtotal_ngwee + order.fee_ngwee if is_completed else order.total_ngwee,
        net_paid_ngwee=paid_ngwee - sum(refund.amount_ngwee for refund in refunds),
        payments=payments if is_customer else [],
        refunds=refunds if is_customer else [],
    )


def get_receipt_state(order: Order) -> ReceiptState:
    if order.closed_at is None:
        return ReceiptState.OPEN
    return ReceiptState.COMPLETED if order.is_settled_as_delivered else ReceiptState.REFUNDED


def list_payments(order: Order, customer_entries: list[WalletTxn]) -> list[ReceiptPayment]:
    wallet_payments = [
        ReceiptPayment(entry.id, entry.amount_ngwee, entry.created_at)
        for entry in customer_entries
        if entry.kind == EntryKind.PAYMENT
    ]
    charges = [
        ReceiptPayment(
            payment.id,
            payment.amount_ngwee,
            payment.completed_at or payment.created_at,
            payment.provider,
            payment.msisdn,
            payment.external_ref,
        )
        for payment in order.payments
        if payment.status == TransferStatus.SUCCESS
    ]
    return sorted([*wallet_payments, *charges], key=attrgetter("paid_at"))
