from functools import partial

import pytest

from tests.support.chat import get_message_page, get_unread_counts, list_texts, mark_read, send_text
from tests.support.client import get_error, run_concurrently
from tests.support.database import count_queries
from tests.support.orders import create_delivered_request, create_posted_request, post_action


def post_text(client, order_id, text, **options):
    return post_action(client, order_id, "messages", {"text": text}, **options)


def test_a_message_names_its_sender_by_first_name_and_initial(customer, shopper, order_id):
    send_text(shopper, order_id, "  I am at the market  ")

    (message,) = get_message_page(customer, order_id)["items"]

    assert message["text"] == "I am at the market"
    assert (message["senderName"], message["senderRole"]) == ("Mutale B.", "shopper")


def test_concurrent_messages_get_consecutive_sequences(customer, shopper, order_id):
    senders = [customer, shopper] * 4

    messages = run_concurrently([partial(send_text, sender, order_id) for sender in senders])

    assert sorted(message["sequence"] for message in messages) == list(range(1, 9))
    assert get_unread_counts(customer) == get_unread_counts(shopper) == {order_id: 4}


def test_concurrent_repeats_of_one_request_store_one_message(customer, order_id):
    repeat = partial(post_text, customer, order_id, "Zikomo", idempotency_key="entry-1")

    responses = run_concurrently([repeat] * 4)

    assert len({response.json["id"] for response in responses}) == 1
    assert list_texts(customer, order_id) == ["Zikomo"]


def test_history_pages_backwards_by_cursor(customer, order_id):
    for text in "abcde":
        send_text(customer, order_id, text)

    cursor = get_message_page(customer, order_id, limit=3)["nextCursor"]

    assert list_texts(customer, order_id, limit=3) == ["c", "d", "e"]
    assert list_texts(customer, order_id, limit=3, cursor=cursor) == ["a", "b"]
    assert get_message_page(customer, order_id, limit=3, cursor=cursor)["nextCursor"] is None


def test_the_query_count_of_a_page_does_not_grow_with_the_thread(customer, shopper, order_id):
    read_page = partial(get_message_page, customer, order_id)
    send_text(customer, order_id)
    expected_query_count = count_queries(read_page)

    for sender in [shopper, customer] * 3:
        send_text(sender, order_id)

    assert count_queries(read_page) == expected_query_count


def test_missed_messages_page_forwards_from_a_sequence(customer, order_id):
    for text in "abcde":
        send_text(customer, order_id, text)

    assert list_texts(customer, order_id, after=1, limit=3) == ["b", "c", "d"]
    assert list_texts(customer, order_id, after=4, limit=3) == ["e"]
    assert list_texts(customer, order_id, after=5) == []


def test_a_read_mark_leaves_later_messages_of_others_unread(customer, shopper, order_id):
    for sender in (shopper, shopper, customer, shopper):
        send_text(sender, order_id)

    mark_read(customer, order_id, 1)

    assert get_unread_counts(customer) == {order_id: 2}


def test_a_read_mark_never_moves_back(customer, shopper, order_id):
    send_text(shopper, order_id)
    send_text(shopper, order_id)

    mark_read(customer, order_id, 2)
    mark_read(customer, order_id, 1)

    assert get_unread_counts(customer) == {}


def test_a_read_mark_does_not_cover_future_messages(customer, shopper, order_id):
    send_text(shopper, order_id)
    mark_read(customer, order_id, 99)

    send_text(shopper, order_id)

    read_marks = get_message_page(shopper, order_id)["readMarks"]
    assert {mark["userId"]: mark["readSequence"] for mark in read_marks} == {
        str(customer.user_id): 1,
        str(shopper.user_id): 0,
    }


@pytest.mark.parametrize("body", [{}, {"text": " \n"}, {"text": "a" * 2001}, {"text": "a\0"}])
def test_an_invalid_message_is_refused(customer, order_id, body):
    response = post_action(customer, order_id, "messages", body)

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["text"]


def test_a_message_of_2000_emoji_is_stored_unchanged(customer, order_id):
    send_text(customer, order_id, "🍅" * 2000)

    assert list_texts(customer, order_id) == ["🍅" * 2000]


def test_the_31st_message_of_a_minute_is_refused_for_that_sender_only(customer, shopper, order_id):
    for _ in range(30):
        send_text(customer, order_id)

    assert get_error(post_text(customer, order_id, "One more")) == (429, "rate_limited")
    assert post_text(shopper, order_id, "Still here").status_code == 201


def test_chat_becomes_read_only_24_hours_after_the_order_closes(customer, shopper, clock):
    order_id = create_delivered_request(customer, shopper)
    clock.advance(hours=23, minutes=59)
    send_text(customer, order_id, "Thank you")

    clock.advance(minutes=1)

    assert get_error(post_text(customer, order_id, "Late")) == (409, "chat_read_only")
    assert list_texts(shopper, order_id) == ["Thank you"]


def test_a_message_that_nobody_could_read_is_refused(customer):
    order_id = create_posted_request(customer)

    assert get_error(post_text(customer, order_id, "Hello")) == (409, "chat_has_no_recipient")
