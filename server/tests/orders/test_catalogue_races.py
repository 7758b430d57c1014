from collections import Counter
from functools import partial

from tests.fakes.mobile_money import ProviderMode
from tests.support.catalogue import create_product, get_stock
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.client import get_error, run_concurrently
from tests.support.clock import advance_time
from tests.support.database import list_rows
from tests.support.money import pay_order
from tests.support.orders import MOBILE_MONEY, get_balances, get_order, post_action
from tumako.core.database import run_in_transaction
from tumako.orders.charges import process_charge
from tumako.orders.ledger import list_mismatches
from tumako.orders.models import Order
from tumako.payments.models import Payment

TOTAL_NGWEE = 7_400


def create_drafts(create_client, vendor, carts):
    """Return a (customer, order id) for each of `carts`."""
    customers = [create_client() for _ in carts]
    return [
        (customer, create_catalogue_order(customer, vendor, "draft", quantities))
        for customer, quantities in zip(customers, carts, strict=True)
    ]


def list_actions(drafts, path, body):
    return [partial(post_action, customer, order_id, path, body) for customer, order_id in drafts]


def test_30_customers_paying_for_the_last_3_units_make_3_orders(create_client, vendor, provider):
    product_id = create_product(vendor, stock=3)
    drafts = create_drafts(create_client, vendor, [{product_id: 1}] * 30)

    responses = run_concurrently(list_actions(drafts, "payments", MOBILE_MONEY))

    outcomes = Counter(
        (get_error(response)[1], get_order(customer, order_id)["status"], get_balances(customer)[0])
        for response, (customer, order_id) in zip(responses, drafts, strict=True)
    )
    refund_count = outcomes[None, "cancelled", TOTAL_NGWEE]
    assert outcomes[None, "placed", 0] == 3
    assert outcomes["product_sold_out", "draft", 0] + refund_count == 27
    assert len(provider.list_amounts("charge")) == 3 + refund_count
    assert (get_stock(product_id), list_mismatches()) == (0, [])


def test_30_charges_succeeding_at_once_for_3_units_refund_27(
    app, create_client, vendor, provider, clock
):
    product_id = create_product(vendor, stock=3)
    drafts = create_drafts(create_client, vendor, [{product_id: 1}] * 30)
    provider.set_mode(ProviderMode.SLOW)
    run_concurrently(list_actions(drafts, "payments", MOBILE_MONEY))
    provider.set_mode(ProviderMode.SUCCEED)
    clock.advance(minutes=5)

    def poll_charge(payment_id):
        with app.app_context(), run_in_transaction():
            process_charge(payment_id)

    run_concurrently([partial(poll_charge, payment.id) for payment in list_rows(Payment)])

    close_reasons = Counter((order.status, order.close_reason) for order in list_rows(Order))
    assert close_reasons == {("placed", None): 3, ("cancelled", "out_of_stock"): 27}
    assert sum(get_balances(customer)[0] for customer, _ in drafts) == 27 * TOTAL_NGWEE
    assert (get_stock(product_id), list_mismatches()) == (0, [])


def test_order_with_one_sold_out_line_takes_no_stock(customer, stranger, vendor, provider):
    scarce_id, plentiful_id = create_product(vendor, stock=1), create_product(vendor, stock=5)
    provider.set_mode(ProviderMode.SLOW)
    order_id = create_catalogue_order(customer, vendor, "draft", {scarce_id: 1, plentiful_id: 2})
    pay_order(customer, order_id)
    provider.set_mode(ProviderMode.SUCCEED)
    create_catalogue_order(stranger, vendor, "placed", {scarce_id: 1})

    advance_time(minutes=5)

    assert get_order(customer, order_id)["closeReason"] == "out_of_stock"
    assert (get_stock(scarce_id), get_stock(plentiful_id)) == (0, 5)


def test_carts_in_opposite_order_do_not_deadlock(create_client, vendor):
    product_ids = [create_product(vendor, stock=20) for _ in range(4)]
    carts = [dict.fromkeys(product_ids, 1), dict.fromkeys(reversed(product_ids), 1)] * 4
    first_drafts = create_drafts(create_client, vendor, carts)
    second_drafts = create_drafts(create_client, vendor, carts)

    responses = run_concurrently(list_actions(first_drafts, "payments", MOBILE_MONEY))
    responses += run_concurrently(
        list_actions(first_drafts, "cancel", {})
        + list_actions(second_drafts, "payments", MOBILE_MONEY)
    )

    assert {response.status_code for response in responses} == {200}
    assert Counter(order.status for order in list_rows(Order)) == {"cancelled": 8, "placed": 8}
    assert [get_stock(product_id) for product_id in product_ids] == [12] * 4
