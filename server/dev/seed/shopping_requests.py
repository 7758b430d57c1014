"""Thirty days of delivered shopping requests, and three that wait for a shopper."""

from datetime import timedelta
from itertools import cycle
from uuid import UUID

from dev.seed.accounts import (
    CUSTOMER_PHONE,
    SECOND_CUSTOMER_PHONE,
    SECOND_SHOPPER_PHONE,
    SHOPPER_PHONE,
    create_account,
    get_account,
)
from dev.seed.deliveries import deliver_packed_order
from dev.seed.payments import pay_by_mobile_money
from dev.seed.shopping_lists import SHOPPING_LISTS, ShoppingList, store_receipt_photo
from dev.seed.support import advance_clock, rewind_clock
from tumako.accounts.models import Role
from tumako.core.context import get_now
from tumako.core.local_time import get_day_start, get_local_date
from tumako.core.neighbourhoods import NEIGHBOURHOODS
from tumako.orders.enums import ItemStatus
from tumako.orders.jobs import accept_request, start_shopping
from tumako.orders.models import Order
from tumako.orders.receipts import add_receipt
from tumako.orders.shopping import mark_item
from tumako.orders.shopping_requests import create_request
from tumako.presence.services import go_online

CHILENJE_CUSTOMER_PHONE = "+260971000701"
KAMWALA_CUSTOMER_PHONE = "+260961000702"
# The total by which `buy_items` and `deliver_packed_order` advance the clock.
JOB_DURATION = timedelta(minutes=40)

EXTRA_CUSTOMERS = {CHILENJE_CUSTOMER_PHONE: "Mwila Kunda", KAMWALA_CUSTOMER_PHONE: "Inonge Sitali"}
# The address and the neighbourhood of each customer.
DESTINATIONS = {
    CUSTOMER_PHONE: ("Plot 1234, Chilimbulu Road, opposite the clinic", "Kabwata"),
    SECOND_CUSTOMER_PHONE: ("Flat 6, Kabwata Estates, Burma Road", "Kabwata"),
    CHILENJE_CUSTOMER_PHONE: ("House 18, Muramba Road, green gate", "Chilenje"),
    KAMWALA_CUSTOMER_PHONE: ("Plot 77, Luanshya Road, behind the school", "Kamwala"),
}


def seed_shopping_requests() -> None:
    for phone, name in EXTRA_CUSTOMERS.items():
        create_account(phone, name, Role.CUSTOMER)
    schedule = zip(
        list_request_ages(),
        cycle(DESTINATIONS),
        cycle(SHOPPING_LISTS),
        cycle([SHOPPER_PHONE] * 4 + [SECOND_SHOPPER_PHONE]),
        cycle([False, True, False]),
    )
    for age, customer_phone, shopping_list, shopper_phone, is_handed_over in schedule:
        rewind_clock(age)
        order = post_request(customer_phone, shopping_list)
        shopper_id = get_account(shopper_phone).id
        buy_items(shopper_id, order, shopping_list)
        deliver_packed_order(shopper_id, order, is_handed_over)
    for index, phone in enumerate([SECOND_CUSTOMER_PHONE, *EXTRA_CUSTOMERS]):
        rewind_clock(timedelta())
        post_request(phone, SHOPPING_LISTS[index])


def list_request_ages() -> list[timedelta]:
    """Return one age in the working hours of each past day, then three that end today."""
    rewind_clock(timedelta())
    time_of_day = get_now() - get_day_start(get_local_date())
    past_ages = [
        time_of_day + timedelta(days=day_count, hours=-8, minutes=-(day_count * 137 % 540))
        for day_count in range(30, 0, -1)
    ]
    interval = min(JOB_DURATION, time_of_day / 4)
    return [*past_ages, *(JOB_DURATION + interval * count for count in (3, 2, 1))]


def post_request(customer_phone: str, shopping_list: ShoppingList) -> Order:
    address, neighbourhood = DESTINATIONS[customer_phone]
    lat, lng = NEIGHBOURHOODS[neighbourhood]
    order = create_request(
        get_account(customer_phone).id,
        store_type=shopping_list.store_type,
        items=list(shopping_list.kwacha_by_item),
        budget_cap_ngwee=shopping_list.cap_kwacha * 100,
        address=address,
        lat=lat,
        lng=lng,
        preferred_store=shopping_list.store_name,
    )
    pay_by_mobile_money(order)
    return order


def buy_items(shopper_id: UUID, order: Order, shopping_list: ShoppingList) -> None:
    advance_clock(timedelta(minutes=2))
    go_online(shopper_id, Role.SHOPPER, order.point)
    accept_request(shopper_id, order.id)
    advance_clock(timedelta(minutes=7))
    start_shopping(shopper_id, order.id)
    for item, kwacha in zip(order.items, shopping_list.kwacha_by_item.values(), strict=True):
        mark_item(shopper_id, order.id, item.id, ItemStatus.FOUND, kwacha * 100)
    advance_clock(timedelta(minutes=16))
    photo_id = store_receipt_photo(shopper_id, shopping_list)
    total_ngwee = shopping_list.total_kwacha * 100
    add_receipt(shopper_id, order.id, photo_id, total_ngwee, shopping_list.is_declared)
