"""The clock stands still in these tests, so a join and a message have the same timestamp."""

import pytest

from tests.support.chat import get_unread_counts, list_texts, mark_read, send_photo, send_text
from tests.support.client import expect_success, get_error
from tests.support.jobs import release_job
from tests.support.orders import (
    bring_online,
    create_packed_request,
    hand_over_order,
    post_action,
    run_action,
)


@pytest.fixture
def replace_shopper(create_client, shopper, order_id):
    def assign_next_shopper():
        release_job(shopper, order_id)
        next_shopper = bring_online(create_client(name="Luyando Moonga"))
        run_action(next_shopper, order_id, "accept-request")
        return next_shopper

    return assign_next_shopper


@pytest.mark.parametrize(
    ("query", "expected_texts"), [({}, ["After"]), ({"after": 0}, ["After"]), ({"cursor": 2}, [])]
)
def test_a_new_shopper_reads_from_when_they_joined(
    customer, order_id, replace_shopper, query, expected_texts
):
    send_text(customer, order_id, "Before")
    next_shopper = replace_shopper()
    assert list_texts(next_shopper, order_id, **query) == []

    send_text(customer, order_id, "After")

    assert list_texts(next_shopper, order_id, **query) == expected_texts


def test_a_new_shopper_cannot_read_an_earlier_photo(customer, order_id, replace_shopper):
    earlier_url = send_photo(customer, order_id)["imageUrl"]
    next_shopper = replace_shopper()
    later_url = send_photo(customer, order_id)["imageUrl"]

    assert next_shopper.get(earlier_url).status_code == 404
    assert next_shopper.get(later_url).content_type == "image/jpeg"


def test_earlier_messages_never_count_as_unread(customer, order_id, replace_shopper):
    send_text(customer, order_id)
    send_text(customer, order_id)
    next_shopper = replace_shopper()
    send_text(customer, order_id)

    mark_read(next_shopper, order_id, 1)

    assert get_unread_counts(next_shopper) == {order_id: 1}


def test_a_courier_reads_from_the_handover(customer, shopper, courier):
    order_id = create_packed_request(customer, shopper)
    send_text(customer, order_id, "Before")
    hand_over_order(shopper, courier, order_id)

    send_text(courier, order_id, "After")

    assert list_texts(courier, order_id) == ["After"]
    assert list_texts(shopper, order_id) == ["Before", "After"]


def test_a_former_shopper_has_no_unread_count(customer, shopper, order_id):
    send_text(customer, order_id)

    release_job(shopper, order_id)

    assert get_unread_counts(shopper) == {}


def test_a_former_shopper_cannot_replay_a_send(shopper, order_id):
    request = (shopper, order_id, "messages", {"text": "Hello"})
    expect_success(post_action(*request, idempotency_key="entry-1"))

    release_job(shopper, order_id)

    assert post_action(*request, idempotency_key="entry-1").status_code == 404


def test_another_users_upload_cannot_be_sent(customer, shopper, order_id):
    body = {"photoId": shopper.upload_image("chat_photo")}

    assert get_error(post_action(customer, order_id, "messages", body)) == (422, "invalid_media")
