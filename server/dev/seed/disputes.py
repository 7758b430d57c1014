"""An open dispute for the console, on a request whose earnings it holds."""

from datetime import timedelta

from dev.seed.accounts import SECOND_SHOPPER_PHONE, get_account
from dev.seed.deliveries import deliver_packed_order
from dev.seed.shopping_lists import SHOPPING_LISTS
from dev.seed.shopping_requests import KAMWALA_CUSTOMER_PHONE, buy_items, post_request
from dev.seed.support import advance_clock, rewind_clock
from tumako.disputes.models import DisputeReason
from tumako.disputes.reporting import open_dispute

DESCRIPTION = "Eight of the eggs were broken when I opened the bag. The tray cost K95."


def seed_disputes() -> None:
    shopper_id = get_account(SECOND_SHOPPER_PHONE).id
    shopping_list = SHOPPING_LISTS[0]
    rewind_clock(timedelta(hours=5))
    order = post_request(KAMWALA_CUSTOMER_PHONE, shopping_list)
    buy_items(shopper_id, order, shopping_list)
    deliver_packed_order(shopper_id, order, is_handed_over=False)
    advance_clock(timedelta(minutes=25))
    open_dispute(order.customer_id, order.id, DisputeReason.DAMAGED_ITEMS, DESCRIPTION)
