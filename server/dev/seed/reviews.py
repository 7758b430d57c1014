"""Reviews of most delivered orders. Those of the last day are left for the test users to write."""

from datetime import timedelta
from itertools import cycle

from sqlalchemy import select

from dev.seed.support import advance_clock, rewind_clock
from tumako.catalogue.models import StoreCategory
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.notifications.services import mark_all_notifications_read
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order
from tumako.reviews.services import create_review

# Each is (stars, text). None leaves the order without a review.
PRODUCE_REVIEWS = [
    (5, "The tomatoes were firm and fresh, and everything came within the hour."),
    (5, ""),
    (4, "Good prices. Two of the mangoes were a bit soft."),
    (5, "Always well packed. I no longer go to Soweto market on Saturdays."),
    None,
    (5, "Zikomo! The chibwabwa was picked the same morning."),
    (5, "She sent a message to ask how ripe I wanted the bananas. Very thoughtful."),
    (3, "Fresh, but it took longer than I expected."),
    (5, ""),
    (5, "Full measure every time."),
    (4, "Big onions and a friendly delivery."),
    (5, "My mother in Kabwata gets her vegetables from here every week."),
]
STORE_REVIEWS = [
    (5, "Exactly as in the photos, and delivered to my gate."),
    (4, "Good quality for the price."),
    (5, "Quick and polite. I will order again."),
]
SHOPPER_REVIEWS = [
    (5, "Found everything on my list and sent a clear receipt."),
    (5, ""),
    None,
    (4, "Asked before changing anything. A little late because of the rain."),
    (5, "Bargained well, and my change was back in the wallet at once."),
    (5, "Careful with the eggs!"),
]


def seed_reviews() -> None:
    rewind_clock(timedelta(days=1))
    delivered_orders = (
        select(Order)
        .where(Order.status == OrderStatus.DELIVERED, Order.closed_at < get_now())
        .order_by(Order.closed_at)
    )
    produce_reviews, store_reviews = cycle(PRODUCE_REVIEWS), cycle(STORE_REVIEWS)
    shopper_reviews = cycle(SHOPPER_REVIEWS)
    for order in db.session.scalars(delivered_orders).all():
        if order.store is None:
            review = next(shopper_reviews)
        elif order.store.category == StoreCategory.FRESH_PRODUCE:
            review = next(produce_reviews)
        else:
            review = next(store_reviews)
        if review:
            write_review(order, *review)


def write_review(order: Order, stars: int, text: str) -> None:
    assert order.closed_at
    advance_clock(order.closed_at + timedelta(minutes=20) - get_now())
    review = create_review(order.customer_id, order.id, stars, text)
    mark_all_notifications_read(review.target_user_id, get_now())
