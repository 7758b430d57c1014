"""A month of the test promoter's links, with commission at every stage."""

from datetime import timedelta
from itertools import cycle
from random import Random

from sqlalchemy import select

from dev.seed.accounts import PROMOTER_PHONE, get_account
from dev.seed.catalogue_orders import (
    EXTRA_CUSTOMERS,
    Buyer,
    buy_cart,
    complete_order,
    rewind_to_daytime,
    run_vendor_steps,
)
from dev.seed.support import rewind_clock
from tumako.catalogue.carts import CartLine
from tumako.catalogue.models import Product
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.neighbourhoods import NEIGHBOURHOODS
from tumako.notifications.services import mark_all_notifications_read
from tumako.orders.models import Order
from tumako.referrals.attributions import attribute_link
from tumako.referrals.clicks import adjust_click_count, record_app_click
from tumako.referrals.links import get_or_create_link
from tumako.referrals.models import ReferralLink

# Oldest link first: the product, the clicks that brought no order, and each sale's age in days.
LINKS = [
    ("Canvas trainers", 12, []),
    ("Matte lipstick", 21, [26, 17, 6]),
    ("Solar radio", 9, []),
    ("Leather sandals", 17, [20, 3]),
    ("Headphones", 26, [10, 4]),
    ("Forest honey", 33, [23, 12, 5]),
    ("Chitenge dress", 44, [15, 8, 2]),
]


def seed_referrals() -> None:
    random = Random(260)
    promoter_id = get_account(PROMOTER_PHONE).id
    buyers = cycle(
        Buyer(get_account(phone).id, address, NEIGHBOURHOODS[area])
        for phone, _name, address, area in EXTRA_CUSTOMERS
    )
    links = {}
    for index, (name, click_count, sale_day_counts) in enumerate(LINKS):
        rewind_clock(timedelta(days=35 - index))
        product_id = db.session.execute(select(Product.id).filter_by(name=name)).scalar_one()
        links[name] = get_or_create_link(promoter_id, product_id)
        adjust_click_count(links[name], click_count)
        for day_count in sale_day_counts:
            rewind_to_daytime(day_count, random)
            complete_order(buy_through_link(links[name], next(buyers)), random)
    rewind_clock(timedelta(minutes=50))
    mark_all_notifications_read(promoter_id, get_now())
    complete_order(buy_through_link(links["Forest honey"], next(buyers)), random)
    rewind_clock(timedelta(minutes=10))
    run_vendor_steps(buy_through_link(links["Headphones"], next(buyers)), step_count=2)


def buy_through_link(link: ReferralLink, buyer: Buyer) -> Order:
    record_app_click(link, buyer.user_id)
    attribute_link(buyer.user_id, link)
    return buy_cart(link.product.store, buyer, [CartLine(link.product_id, quantity=1)])
