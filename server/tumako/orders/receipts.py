"""The receipts of a request. Their sum is its subtotal, and must fit the cap."""

from uuid import UUID

from tumako.core.errors import InvalidInputError, NotFoundError
from tumako.media.models import MediaPurpose
from tumako.media.services import delete_photo
from tumako.notifications.models import NotificationType
from tumako.orders.couriers import remove_courier_offer
from tumako.orders.enums import OrderAction, StoreType
from tumako.orders.models import Order, Receipt
from tumako.orders.notifications import notify_party
from tumako.orders.photos import attach_unused_photo
from tumako.orders.transitions import apply_action


def add_receipt(
    shopper_id: UUID, order_id: UUID, photo_id: UUID, amount_ngwee: int, is_declared: bool = False
) -> Order:
    with apply_action(order_id, OrderAction.ADD_RECEIPT, shopper_id) as order:
        if is_declared and order.store_type != StoreType.MARKET:
            raise InvalidInputError(
                "declaration_not_allowed",
                f"isDeclared requires storeType market, but it is {order.store_type}",
                field="is_declared",
            )
        ensure_within_cap(order, order.subtotal_ngwee + amount_ngwee)
        attach_unused_photo(shopper_id, photo_id, MediaPurpose.RECEIPT)
        order.receipts.append(
            Receipt(
                uploaded_by=shopper_id,
                photo_id=photo_id,
                amount_ngwee=amount_ngwee,
                is_declared=is_declared,
            )
        )
        order.subtotal_ngwee += amount_ngwee
        notify_party(
            order, order.customer_id, NotificationType.RECEIPT_ADDED, amount_ngwee=amount_ngwee
        )
    return order


def ensure_within_cap(order: Order, total_ngwee: int) -> None:
    cap_ngwee = order.budget_cap_ngwee or 0
    if total_ngwee > cap_ngwee:
        raise InvalidInputError(
            "receipt_exceeds_cap",
            f"Receipts would total {total_ngwee} ngwee, above the cap of {cap_ngwee}",
            field="amount_ngwee",
            cap_ngwee=cap_ngwee,
            excess_ngwee=total_ngwee - cap_ngwee,
        )


def remove_receipt(shopper_id: UUID, order_id: UUID, receipt_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.REMOVE_RECEIPT, shopper_id) as order:
        receipt = next((receipt for receipt in order.receipts if receipt.id == receipt_id), None)
        if receipt is None:
            raise NotFoundError("receipt", receipt_id)
        order.receipts.remove(receipt)
        order.subtotal_ngwee -= receipt.amount_ngwee
        delete_photo(receipt.photo_id)
        if not order.receipts:
            remove_courier_offer(order)
    return order
