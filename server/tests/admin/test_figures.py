from tests.support.money import create_withdrawal
from tests.support.orders import (
    bring_online,
    create_delivered_request,
)
from tumako.admin.figures import calculate_figures


def test_the_overview_totals_only_the_current_lusaka_day(customer, shopper, clock):
    clock.advance(hours=13, minutes=59)
    bring_online(shopper)
    create_delivered_request(customer, shopper)
    clock.advance(minutes=1)
    create_delivered_request(customer, shopper)
    create_withdrawal(shopper, 10_000)

    assert calculate_figures() == {
        "collected_ngwee": 44_500,
        "paid_out_ngwee": 10_000,
        "credited_ngwee": 3_600,
        "refunded_ngwee": 40_000,
        "dispute_refund_ngwee": 0,
        "revenue_ngwee": 900,
        "expense_ngwee": 0,
        "available_ngwee": 70_000,
        "pending_ngwee": 7_200,
        "delivered_count": 1,
        "active_count": 0,
    }
