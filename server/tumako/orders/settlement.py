"""The wallet entries written when an order closes."""

from collections import Counter
from typing import NamedTuple
from uuid import UUID

from tumako.accounts.models import Role
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.notifications.sms import cancel_sms
from tumako.orders.enums import CapRaiseStatus, FailureResolution, OrderType
from tumako.orders.models import CapRaise, Order
from tumako.orders.notifications import notify_party
from tumako.orders.pricing import calculate_courier_earning, calculate_sale_earning
from tumako.wallet.entries import EntrySource, add_entry
from tumako.wallet.models import KIND_BY_REASON, EntryKind, EntryReason


class Share(NamedTuple):
    # None when the order has no such party.
    user_id: UUID | None
    reason: EntryReason
    amount_ngwee: int


def build_entry_source(order: Order, source_id: UUID) -> EntrySource:
    return EntrySource(source_id, order.id, order.reference, order.is_disputed)


def settle_order(order: Order) -> None:
    if order.is_settled_as_delivered:
        order.refund_ngwee = order.paid_ngwee - order.subtotal_ngwee - order.fee_ngwee
        refund = Share(order.customer_id, EntryReason.UNSPENT_CAP, order.refund_ngwee)
        pay_shares(order, [*list_earner_shares(order), refund])
        return
    order.refund_ngwee = order.paid_ngwee
    pay_shares(order, [Share(order.customer_id, EntryReason.ORDER_REFUND, order.refund_ngwee)])
    if order.failure_resolution == FailureResolution.REFUND_AND_REIMBURSE:
        order.platform_expense_ngwee += order.subtotal_ngwee
        pay_shares(order, list_reimbursements(order))


def list_earner_shares(order: Order) -> list[Share]:
    # A vendor who found no courier delivered the order. A shopper's delivery is part of their job.
    delivery = Share(
        order.courier_id or order.vendor_id,
        EntryReason.DELIVERY_EARNING,
        calculate_courier_earning(order),
    )
    if order.type == OrderType.REQUEST:
        shopping = Share(order.shopper_id, EntryReason.SHOPPING_EARNING, order.earning_ngwee)
        return [*list_reimbursements(order), shopping, delivery]
    return [
        Share(order.vendor_id, EntryReason.SALE, calculate_sale_earning(order)),
        Share(order.promoter_id, EntryReason.COMMISSION, order.commission_ngwee),
        delivery,
    ]


def list_reimbursements(order: Order) -> list[Share]:
    """Return what the goods cost the vendor or the shopper."""
    if order.type == OrderType.CATALOGUE:
        return [Share(order.vendor_id, EntryReason.LOST_GOODS_COMPENSATION, order.subtotal_ngwee)]
    declared_ngwee = sum(receipt.amount_ngwee for receipt in order.receipts if receipt.is_declared)
    till_ngwee = order.subtotal_ngwee - declared_ngwee
    return [
        Share(order.shopper_id, EntryReason.RECEIPT_REIMBURSEMENT, till_ngwee),
        Share(order.shopper_id, EntryReason.DECLARED_REIMBURSEMENT, declared_ngwee),
    ]


def pay_shares(order: Order, shares: list[Share]) -> None:
    earned_ngwee: Counter[UUID] = Counter()
    for user_id, reason, amount_ngwee in shares:
        if user_id is None or amount_ngwee == 0:
            continue
        entry = add_entry(user_id, reason, amount_ngwee, build_entry_source(order, order.id))
        if reason == EntryReason.COMMISSION:
            # A promoter is not a party, so their notification opens the wallet entry.
            notify_user(
                user_id,
                NotificationType.COMMISSION_CREDITED,
                Role.PROMOTER,
                transaction_id=str(entry.id),
                amount_ngwee=amount_ngwee,
            )
        elif KIND_BY_REASON[reason] == EntryKind.CREDIT:
            earned_ngwee[user_id] += amount_ngwee
    for user_id, amount_ngwee in earned_ngwee.items():
        notify_party(order, user_id, NotificationType.EARNING_CREDITED, amount_ngwee=amount_ngwee)


def close_unpaid_cap_raise(order: Order, cap_raise: CapRaise, status: CapRaiseStatus) -> None:
    """End an open cap raise, and refund the part that the wallet already paid."""
    cap_raise.status = status
    cancel_sms(order.id, NotificationType.CAP_RAISE_REQUESTED)
    if cap_raise.paid_ngwee:
        source = build_entry_source(order, cap_raise.id)
        add_entry(order.customer_id, EntryReason.CAP_RAISE_REFUND, cap_raise.paid_ngwee, source)
