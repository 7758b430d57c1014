"""Sixty days of sales at Kabwata Fresh, a few at the other stores, and four open orders."""

from datetime import timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from dev.approvals import approve_earner
from dev.seed.accounts import (
    CUSTOMER_PHONE,
    SECOND_CUSTOMER_PHONE,
    VENDOR_PHONE,
    create_account,
    get_account,
)
from dev.seed.addresses import ADDRESSES
from dev.seed.deliveries import deliver_packed_order
from dev.seed.payments import pay_by_mobile_money
from dev.seed.support import advance_clock, rewind_clock
from tumako.accounts.models import Role
from tumako.catalogue.carts import CartLine, quote_cart
from tumako.catalogue.models import Product, Store
from tumako.catalogue.stores import get_own_store
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.geo import Point
from tumako.core.local_time import get_day_start, get_local_date
from tumako.core.neighbourhoods import NEIGHBOURHOODS
from tumako.orders.catalogue_orders import create_order
from tumako.orders.fulfilment import accept_order, mark_ready, start_preparing
from tumako.orders.models import Order
from tumako.verification.models import ApplicationPurpose

EXTRA_CUSTOMERS = [
    ("+260971000601", "Mapalo Chanda", "House 42, Yotam Muleya Road, blue gate", "Kabwata"),
    ("+260961000602", "Namakau Lubinda", "Plot 9, Mosi-oa-Tunya Road, by the church", "Chilenje"),
    ("+260971000603", "Dalitso Ngoma", "Shop 14, Bombay Road", "Kamwala"),
    ("+260961000604", "Chipo Hamoonga", "House 7, Alick Nkhata Road, white wall", "Kalingalinga"),
    ("+260971000605", "Kunda Musonda", "Flat 3, Chilimbulu Road, ground floor", "Kabwata"),
]
VERIFIED_STORE_NAMES = {"Kabwata Fresh", "Sunrise Bakery", "Kalingalinga Chemist"}
VENDOR_STEPS = [accept_order, start_preparing, mark_ready]
# Ages in days. Trade grows: every other day at first, then daily, and at last often twice a day.
SALE_DAY_COUNTS = sorted([*range(59, 30, -2), *range(29, 0, -1), 12, 9, 6, 4, 2, 1], reverse=True)
# Products with less stock keep it, as examples of low and sold-out stock.
MIN_STOCK_TO_SELL = 12


class Buyer(NamedTuple):
    user_id: UUID
    address: str
    pin: Point


def seed_catalogue_orders() -> None:
    random = Random(260)
    buyers = create_buyers()
    main_store = get_own_store(get_account(VENDOR_PHONE).id)
    for store in db.session.scalars(select(Store).order_by(Store.name)).all():
        if store.name in VERIFIED_STORE_NAMES:
            approve_earner(store.vendor_id, ApplicationPurpose.BADGE)
        if store is not main_store and store.hours is None:
            for buyer in random.sample(buyers, 2):
                rewind_to_daytime(random.randint(2, 25), random)
                complete_order(place_order(store, buyer, random, max_quantity=1), random)
    for day_count in SALE_DAY_COUNTS:
        rewind_to_daytime(day_count, random)
        complete_order(place_order(main_store, random.choice(buyers), random), random)
    rewind_clock(timedelta(minutes=40))
    complete_order(place_order(main_store, buyers[0], random), random)
    for buyer, step_count in zip(buyers, [2, 3, 0, 0], strict=False):
        rewind_clock(timedelta(minutes=5 * step_count))
        run_vendor_steps(place_order(main_store, buyer, random, max_quantity=3), step_count)


def create_buyers() -> list[Buyer]:
    """The first is the main test customer."""
    test_buyers = [
        Buyer(get_account(phone).id, address, Point(lat, lng))
        for phone, label, address, lat, lng in ADDRESSES
        if label == "Home" and phone in (CUSTOMER_PHONE, SECOND_CUSTOMER_PHONE)
    ]
    extra_buyers = [
        Buyer(create_account(phone, name, Role.CUSTOMER).id, address, NEIGHBOURHOODS[area])
        for phone, name, address, area in EXTRA_CUSTOMERS
    ]
    return test_buyers + extra_buyers


def rewind_to_daytime(day_count: int, random: Random) -> None:
    rewind_clock(timedelta(days=day_count))
    time_of_day = timedelta(hours=random.uniform(8, 17))
    advance_clock(get_day_start(get_local_date()) + time_of_day - get_now())


def place_order(store: Store, buyer: Buyer, random: Random, max_quantity: int = 5) -> Order:
    product_ids = db.session.scalars(
        select(Product.id)
        .where(Product.store_id == store.id, Product.stock >= MIN_STOCK_TO_SELL)
        .order_by(Product.name)
    ).all()
    lines = [
        CartLine(product_id, random.randint(1, max_quantity))
        for product_id in random.sample(product_ids, random.randint(2, 3))
    ]
    return buy_cart(store, buyer, lines)


def buy_cart(store: Store, buyer: Buyer, lines: list[CartLine]) -> Order:
    order = create_order(
        buyer.user_id,
        store_id=store.id,
        lines=lines,
        address=buyer.address,
        lat=buyer.pin.lat,
        lng=buyer.pin.lng,
        expected_total_ngwee=quote_cart(store.id, lines, buyer.pin).total_ngwee,
    )
    pay_by_mobile_money(order)
    return order


def run_vendor_steps(order: Order, step_count: int) -> None:
    assert order.vendor_id
    for run_step in VENDOR_STEPS[:step_count]:
        advance_clock(timedelta(minutes=4))
        run_step(order.vendor_id, order.id)


def complete_order(order: Order, random: Random) -> None:
    assert order.vendor_id
    run_vendor_steps(order, len(VENDOR_STEPS))
    deliver_packed_order(order.vendor_id, order, is_handed_over=random.random() < 0.1)
