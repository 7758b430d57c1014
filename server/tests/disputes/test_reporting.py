import pytest
from sqlalchemy import text

from tests.support.client import get_error
from tests.support.clock import advance_time
from tests.support.disputes import REPORT, get_only_dispute, open_dispute, post_dispute
from tests.support.notifications import count_notifications, list_open_alert_kinds
from tests.support.orders import (
    create_delivered_request,
    create_delivering_request,
    deliver_order,
    get_balances,
    post_action,
)
from tumako.core.database import db


@pytest.fixture
def order_id(customer, shopper):
    return create_delivered_request(customer, shopper)


def test_a_report_alerts_the_admin_and_notifies_the_other_party(customer, shopper, order_id):
    open_dispute(shopper, order_id)

    assert list_open_alert_kinds() == ["dispute_opened"]
    assert count_notifications(customer, "dispute_opened") == 1
    assert count_notifications(shopper, "dispute_opened") == 0


def test_only_the_reporter_reads_the_description_and_photo(customer, shopper, order_id):
    open_dispute(customer, order_id, photoId=customer.upload_image("dispute_photo"))

    own_view, other_view = (get_only_dispute(client, order_id) for client in (customer, shopper))

    assert own_view["description"] == REPORT["description"]
    assert (other_view["description"], other_view["photoUrl"]) == (None, None)
    assert customer.get(own_view["photoUrl"]).status_code == 200
    assert shopper.get(own_view["photoUrl"]).status_code == 404


def test_the_description_is_encrypted_at_rest(customer, order_id):
    open_dispute(customer, order_id)

    assert "kapenta" not in str(db.session.scalar(text("SELECT description FROM disputes")))


def test_a_party_has_one_open_dispute_per_order(customer, order_id):
    open_dispute(customer, order_id)

    assert get_error(post_dispute(customer, order_id)) == (409, "dispute_already_open")


def test_a_retry_with_the_same_key_succeeds(customer, order_id):
    first, second = (
        post_action(customer, order_id, "disputes", REPORT, idempotency_key="key") for _ in range(2)
    )

    assert (second.status_code, second.json) == (201, first.json)


def test_reporting_ends_24_hours_after_the_order_closes(customer, shopper, order_id, clock):
    clock.advance(hours=23, minutes=59)
    assert post_dispute(customer, order_id).status_code == 201

    clock.advance(minutes=1)
    assert get_error(post_dispute(shopper, order_id)) == (409, "dispute_period_ended")


@pytest.mark.parametrize("description", ["  ", "x" * 1001])
def test_an_empty_or_oversized_description_is_refused(customer, order_id, description):
    response = post_dispute(customer, order_id, description=description)

    assert list(response.json["fields"]) == ["description"]


def test_an_open_dispute_holds_existing_credits(customer, shopper, order_id):
    open_dispute(customer, order_id)

    advance_time(hours=25)

    assert get_balances(shopper) == (34_550, 3_600)


def test_an_open_dispute_holds_credits_created_after_it(customer, shopper):
    order_id = create_delivering_request(customer, shopper)
    open_dispute(customer, order_id)
    deliver_order(shopper, customer, order_id)

    advance_time(hours=25)

    assert get_balances(shopper) == (34_550, 3_600)
