from tests.support.client import get_error
from tests.support.money import fund_wallet, pay_order
from tests.support.orders import (
    create_delivered_request,
    create_draft_request,
    create_packed_request,
    create_posted_request,
    hand_over_order,
    run_action,
)
from tumako.gateways.interfaces import TransferOutcome


def get_receipt(client, order_id):
    return client.get(f"/orders/{order_id}/digital-receipt")


def test_delivered_request_nets_the_unspent_cap(customer, shopper):
    receipt = get_receipt(customer, create_delivered_request(customer, shopper)).json

    assert (receipt["state"], len(receipt["order"]["items"])) == ("completed", 2)
    assert [refund["amountNgwee"] for refund in receipt["refunds"]] == [5_450]
    assert receipt["totalNgwee"] == receipt["netPaidNgwee"] == 39_050


def test_receipt_lists_the_wallet_part_and_the_successful_charge(customer, faulty_provider):
    fund_wallet(customer, 10_000)
    order_id = create_draft_request(customer)
    faulty_provider.outcome = TransferOutcome.FAILED
    pay_order(customer, order_id, useWallet=True)
    faulty_provider.outcome = TransferOutcome.SUCCESS
    pay_order(customer, order_id)

    payments = get_receipt(customer, order_id).json["payments"]

    assert [(each["provider"], each["amountNgwee"], each["externalRef"]) for each in payments] == [
        (None, 10_000, None),
        ("airtel", 34_500, "MP240108"),
    ]


def test_cancelled_order_nets_to_zero(customer):
    order_id = create_posted_request(customer)
    run_action(customer, order_id, "cancel")

    receipt = get_receipt(customer, order_id).json

    assert (receipt["state"], receipt["netPaidNgwee"]) == ("refunded", 0)


def test_unpaid_order_has_no_receipt(customer):
    assert get_error(get_receipt(customer, create_draft_request(customer))) == (
        409,
        "order_not_paid",
    )


def test_shopper_does_not_see_how_the_customer_paid(customer, shopper):
    response = get_receipt(shopper, create_delivered_request(customer, shopper))

    assert (response.json["payments"], response.json["refunds"]) == ([], [])
    assert "971234567" not in response.text


def test_courier_and_stranger_cannot_read_the_receipt(customer, shopper, courier, stranger):
    order_id = create_packed_request(customer, shopper)
    hand_over_order(shopper, courier, order_id)

    assert [get_receipt(each, order_id).status_code for each in (courier, stranger)] == [404, 404]
