from functools import partial

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.jobs import create_assigned_request, has_stored_photo
from tests.support.notifications import count_notifications
from tests.support.orders import (
    NOT_ALLOWED,
    create_delivering_request,
    create_shopping_request,
    deliver_order,
    get_balances,
    get_order,
    mark_all_found,
    post_action,
    post_receipt,
    run_action,
)
from tumako.orders.ledger import list_mismatches


def build_receipt(shopper, amount_ngwee):
    return {"photoId": shopper.upload_image("receipt"), "amountNgwee": amount_ngwee}


def delete_first_receipt(shopper, order_id):
    receipt_id = get_order(shopper, order_id)["receipts"][0]["id"]
    return shopper.delete(f"/orders/{order_id}/receipts/{receipt_id}")


def test_receipt_equal_to_the_cap_is_accepted(shopper, order_id):
    order = expect_success(post_receipt(shopper, order_id, 40_000))

    assert (order["status"], order["subtotalNgwee"]) == ("receipt_uploaded", 40_000)


def test_receipt_one_ngwee_above_the_cap_is_refused(shopper, order_id):
    response = post_receipt(shopper, order_id, 40_001)

    assert get_error(response) == (422, "receipt_exceeds_cap")
    assert response.json["details"] == {"capNgwee": 40_000, "excessNgwee": 1}
    assert get_order(shopper, order_id)["status"] == "shopping"


def test_sum_of_receipts_must_fit_the_cap(shopper, order_id):
    expect_success(post_receipt(shopper, order_id, 25_000))

    assert get_error(post_receipt(shopper, order_id, 15_001)) == (422, "receipt_exceeds_cap")


def test_concurrent_receipts_cannot_exceed_the_cap_together(shopper, order_id):
    receipts = [build_receipt(shopper, 15_000) for _ in range(5)]

    responses = run_concurrently(
        [partial(post_action, shopper, order_id, "receipts", receipt) for receipt in receipts]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 422, 422, 422]
    assert get_order(shopper, order_id)["subtotalNgwee"] == 30_000


def test_replayed_receipt_is_added_once(shopper, order_id):
    receipt = build_receipt(shopper, 15_000)
    send_receipt = partial(
        post_action, shopper, order_id, "receipts", receipt, idempotency_key="key"
    )

    responses = run_concurrently([send_receipt, send_receipt])

    assert [response.json["subtotalNgwee"] for response in responses] == [15_000, 15_000]


def test_photo_cannot_be_shared_by_two_receipts(shopper, order_id):
    receipt = build_receipt(shopper, 15_000)
    run_action(shopper, order_id, "receipts", receipt)

    response = post_action(shopper, order_id, "receipts", receipt)

    assert get_error(response) == (409, "photo_already_used")


def test_photo_of_a_refused_receipt_can_be_sent_again(shopper, order_id):
    receipt = build_receipt(shopper, 40_001)
    post_action(shopper, order_id, "receipts", receipt)

    response = post_action(shopper, order_id, "receipts", receipt | {"amountNgwee": 40_000})

    assert response.status_code == 200


def test_photo_of_another_user_is_refused(shopper, stranger, order_id):
    response = post_action(shopper, order_id, "receipts", build_receipt(stranger, 15_000))

    assert get_error(response) == (422, "invalid_media")


def test_receipt_of_zero_names_the_amount(shopper, order_id):
    assert list(post_receipt(shopper, order_id, 0).json["fields"]) == ["amountNgwee"]


def test_declaration_is_refused_outside_a_market(customer, shopper):
    order_id = create_shopping_request(customer, shopper, storeType="supermarket")

    response = post_receipt(shopper, order_id, 15_000, isDeclared=True)

    assert get_error(response) == (422, "declaration_not_allowed")


def test_till_receipt_is_available_and_declaration_is_pending(customer, shopper, order_id):
    mark_all_found(shopper, order_id)
    expect_success(post_receipt(shopper, order_id, 25_000))
    expect_success(post_receipt(shopper, order_id, 15_000, isDeclared=True))
    run_action(shopper, order_id, "start-delivery")

    deliver_order(shopper, customer, order_id)

    assert (get_balances(shopper), get_balances(customer)) == ((25_000, 15_000 + 3_600), (0, 0))
    assert list_mismatches() == []


def test_removing_one_of_two_receipts_frees_its_amount(shopper, order_id, clock):
    expect_success(post_receipt(shopper, order_id, 25_000))
    clock.advance(minutes=1)
    expect_success(post_receipt(shopper, order_id, 15_000))

    order = delete_first_receipt(shopper, order_id).json

    assert (order["status"], order["subtotalNgwee"]) == ("receipt_uploaded", 15_000)


def test_removing_the_last_receipt_returns_to_shopping(shopper, order_id):
    expect_success(post_receipt(shopper, order_id, 25_000))

    order = delete_first_receipt(shopper, order_id).json

    assert (order["status"], order["subtotalNgwee"], order["receipts"]) == ("shopping", 0, [])


def test_removing_a_receipt_deletes_its_photo(shopper, order_id):
    receipt = build_receipt(shopper, 15_000)
    run_action(shopper, order_id, "receipts", receipt)

    delete_first_receipt(shopper, order_id)

    assert not has_stored_photo(receipt["photoId"])


def test_removing_the_last_receipt_releases_the_courier(customer, shopper, courier):
    order_id = create_assigned_request(customer, shopper, courier)

    order = delete_first_receipt(shopper, order_id).json

    assert (order["courier"], order["offeredAt"]) == (None, None)
    assert count_notifications(courier, "job_removed") == 1


def test_receipts_are_final_once_delivery_starts(customer, shopper):
    order_id = create_delivering_request(customer, shopper)

    responses = [delete_first_receipt(shopper, order_id), post_receipt(shopper, order_id, 100)]

    assert [get_error(response) for response in responses] == [NOT_ALLOWED] * 2
