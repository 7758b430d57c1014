"""Fees and shares. A share is rounded down, and the remainder stays with whoever funds it."""

from uuid import UUID

from tumako.core.context import get_settings
from tumako.orders.enums import OrderType
from tumako.orders.models import Order, OrderOrRow


def calculate_request_fee(item_count: int) -> int:
    settings = get_settings()
    extra_count = max(0, item_count - settings.request_included_item_count)
    return settings.request_base_fee_ngwee + extra_count * settings.request_extra_item_fee_ngwee


def calculate_fee_share(fee_ngwee: int) -> int:
    return fee_ngwee * get_settings().earner_fee_share_percent // 100


def calculate_courier_earning(order: OrderOrRow) -> int:
    """After a shopper's handover the courier receives the rest of the fee."""
    if order.type == OrderType.REQUEST:
        return order.fee_ngwee - order.earning_ngwee
    return order.earning_ngwee


def calculate_commission(order: Order) -> int:
    """Apply each line's rate to its subtotal, and round only the sum."""
    weighted_total = sum(
        (item.price_ngwee or 0) * item.quantity * item.commission_pct for item in order.items
    )
    return int(weighted_total // 100)


def calculate_sale_earning(order: Order) -> int:
    return order.subtotal_ngwee - order.commission_ngwee


def calculate_party_earning(order: Order, user_id: UUID) -> int | None:
    """Return what the order pays a party, before reimbursements and a vendor's own delivery."""
    if user_id == order.shopper_id:
        return order.earning_ngwee
    if user_id == order.courier_id:
        return calculate_courier_earning(order)
    if user_id == order.vendor_id:
        return calculate_sale_earning(order)
    return None
