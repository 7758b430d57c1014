"""Runs last, because it releases and withdraws what the other steps' orders earned."""

from datetime import timedelta

from dev.seed.accounts import LOW_BALANCE_PHONE, SHOPPER_PHONE, get_account
from dev.seed.payments import pay_by_mobile_money, withdraw_funds
from dev.seed.support import rewind_clock
from tumako.core.context import get_now
from tumako.core.neighbourhoods import NEIGHBOURHOODS
from tumako.gateways.interfaces import FailureReason
from tumako.notifications.services import mark_all_notifications_read
from tumako.orders.cancellation import cancel_order
from tumako.orders.enums import StoreType
from tumako.orders.shopping_requests import create_request
from tumako.wallet.entries import get_available_balance
from tumako.wallet.tasks import release_due_credits

LOW_BALANCE_NGWEE = 1_500


def seed_wallets() -> None:
    seed_low_balance()
    seed_shopper_withdrawals()
    rewind_clock(timedelta())
    release_due_credits()


def seed_low_balance() -> None:
    user = get_account(LOW_BALANCE_PHONE)
    rewind_clock(timedelta(days=4))
    order = create_request(
        user.id,
        store_type=StoreType.PHARMACY,
        items=["Paracetamol", "Rehydration salts"],
        budget_cap_ngwee=7_000,
        address="House 52, Commonwealth Road, next to the borehole",
        **NEIGHBOURHOODS["Matero"]._asdict(),
    )
    pay_by_mobile_money(order)
    cancel_order(user.id, order.id)
    rewind_clock(timedelta(days=3))
    withdraw_funds(user, get_available_balance(user.id) - LOW_BALANCE_NGWEE)
    mark_all_notifications_read(user.id, get_now())


def seed_shopper_withdrawals() -> None:
    shopper = get_account(SHOPPER_PHONE)
    rewind_clock(timedelta(days=1, minutes=10))
    release_due_credits()
    # A fifth of the balance, in whole hundreds of kwacha.
    amount_ngwee = round(get_available_balance(shopper.id) // 5, -4)
    withdraw_funds(shopper, amount_ngwee, FailureReason.PROVIDER_ERROR)
    for day_count in (22, 15, 8, 1):
        rewind_clock(timedelta(days=day_count))
        withdraw_funds(shopper, amount_ngwee)
    mark_all_notifications_read(shopper.id, get_now())
