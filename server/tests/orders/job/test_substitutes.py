from functools import partial

import pytest

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.jobs import (
    SUBSTITUTE,
    get_first_item,
    has_stored_photo,
    post_substitute_answer,
    propose_substitute,
    put_first_item,
)
from tests.support.notifications import count_notifications


@pytest.fixture
def photo_id(shopper):
    return shopper.upload_image("substitute_photo")


@pytest.fixture
def item(shopper, order_id, photo_id):
    return propose_substitute(shopper, order_id, photoId=photo_id)


def test_proposal_notifies_the_customer(customer, item):
    assert count_notifications(customer, "substitute_proposed") == 1


def test_customer_reads_the_photo_of_a_proposal(customer, item):
    assert customer.get(item["substitutePhotoUrl"]).status_code == 200


@pytest.mark.parametrize(
    ("is_approved", "expected_status", "notification_type"),
    [
        (True, "substituted", "substitute_approved"),
        (False, "substitute_declined", "substitute_declined"),
    ],
)
def test_answer_reaches_the_shopper(
    customer, shopper, order_id, item, is_approved, expected_status, notification_type
):
    post_substitute_answer(customer, order_id, item, is_approved)

    assert get_first_item(shopper, order_id)["status"] == expected_status
    assert count_notifications(shopper, notification_type) == 1


def test_shopper_cannot_decide_before_10_minutes(shopper, order_id, item, clock):
    clock.advance(minutes=9, seconds=59)

    response = post_substitute_answer(shopper, order_id, item)

    assert get_error(response) == (409, "substitute_awaits_customer")


def test_shopper_decides_at_10_minutes(shopper, order_id, item, clock):
    clock.advance(minutes=10)

    response = post_substitute_answer(shopper, order_id, item)

    assert response.json["items"][0]["status"] == "substituted"


def test_decision_by_the_shopper_notifies_the_customer(customer, shopper, order_id, item, clock):
    clock.advance(minutes=10)

    post_substitute_answer(shopper, order_id, item)

    assert count_notifications(customer, "substitute_approved") == 1


def test_customer_can_still_answer_after_10_minutes(customer, order_id, item, clock):
    clock.advance(minutes=11)

    assert post_substitute_answer(customer, order_id, item).status_code == 200


def test_only_one_of_two_concurrent_answers_applies(customer, shopper, order_id, item, clock):
    clock.advance(minutes=10)

    approval, refusal = run_concurrently(
        [
            partial(post_substitute_answer, shopper, order_id, item, True),
            partial(post_substitute_answer, customer, order_id, item, False),
        ]
    )

    outcome = (
        approval.status_code,
        refusal.status_code,
        get_first_item(customer, order_id)["status"],
    )
    assert outcome in [(200, 409, "substituted"), (409, 200, "substitute_declined")]


def test_late_answer_does_not_approve_a_newer_proposal(customer, shopper, order_id, item, clock):
    clock.advance(seconds=1)
    propose_substitute(shopper, order_id, priceNgwee=25_000)

    response = post_substitute_answer(customer, order_id, item)

    assert get_error(response) == (409, "substitute_changed")


def test_new_proposal_restarts_the_10_minutes(shopper, order_id, item, clock):
    clock.advance(minutes=10)
    changed_item = propose_substitute(shopper, order_id, priceNgwee=25_000)

    response = post_substitute_answer(shopper, order_id, changed_item)

    assert get_error(response) == (409, "substitute_awaits_customer")


def test_marking_the_item_deletes_the_substitute_and_its_photo(shopper, order_id, item, photo_id):
    response = put_first_item(shopper, order_id, {"status": "missing"})

    assert response.json["items"][0]["substituteName"] is None
    assert not has_stored_photo(photo_id)


def test_new_photo_deletes_the_previous_one(shopper, order_id, item, photo_id):
    new_photo_id = shopper.upload_image("substitute_photo")

    propose_substitute(shopper, order_id, photoId=new_photo_id, keepPhoto=True)

    assert (has_stored_photo(photo_id), has_stored_photo(new_photo_id)) == (False, True)


def test_proposal_without_a_photo_deletes_the_previous_one(shopper, order_id, item, photo_id):
    assert propose_substitute(shopper, order_id)["substitutePhotoUrl"] is None
    assert not has_stored_photo(photo_id)


def test_corrected_proposal_can_keep_its_photo(customer, shopper, order_id, item):
    changed_item = propose_substitute(shopper, order_id, priceNgwee=16_000, keepPhoto=True)

    assert changed_item["substitutePhotoUrl"] == item["substitutePhotoUrl"]
    assert customer.get(item["substitutePhotoUrl"]).status_code == 200


def test_photo_cannot_be_shared_by_two_items(shopper, order_id, item, photo_id):
    second_item_id = expect_success(shopper.get(f"/orders/{order_id}"))["items"][1]["id"]

    response = shopper.put(
        f"/orders/{order_id}/items/{second_item_id}/substitute", SUBSTITUTE | {"photoId": photo_id}
    )

    assert get_error(response) == (409, "photo_already_used")
