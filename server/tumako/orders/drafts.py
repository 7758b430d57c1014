from tumako.accounts.services import ensure_can_trade, lock_user
from tumako.core.context import get_now, get_settings
from tumako.core.neighbourhoods import find_neighbourhood
from tumako.core.queries import insert_row
from tumako.orders.models import Order
from tumako.orders.pricing import calculate_fee_share


def save_draft(order: Order) -> Order:
    """Store a new, priced order of either type, to be paid before its deadline."""
    order.customer = lock_user(order.customer_id)
    ensure_can_trade(order.customer)
    # Set, so that the response does not query it.
    order.payments = []
    order.item_count = sum(item.quantity for item in order.items)
    order.earning_ngwee = calculate_fee_share(order.fee_ngwee)
    order.neighbourhood = find_neighbourhood(order.point)
    order.deadline_at = get_now() + get_settings().draft_timeout
    return insert_row(order)
