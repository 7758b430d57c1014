import pytest

from tests.support.database import get_row
from tests.support.live_server import wait_until
from tests.support.orders import MOBILE_MONEY, create_accepted_request, create_draft_request
from tumako.payments.models import Payment

# Far more than the timeouts of one request add up to.
MAX_RESPONSE_SECONDS = 20


@pytest.fixture(autouse=True, params=["is_open", "is_relaying"], ids=["closed", "unresponsive"])
def interrupt_redis(request, second_server, redis_proxy, monkeypatch):
    monkeypatch.setattr(redis_proxy, request.param, False)


def test_readiness_fails_until_redis_is_back(second_server, customer, monkeypatch):
    response = second_server.send_request(customer, "GET", "/ready")
    assert (response.status_code, response.json()["message"]) == (503, "Redis is unavailable")

    monkeypatch.undo()

    assert wait_until(lambda: second_server.send_request(customer, "GET", "/ready").ok)


def test_message_is_accepted(second_server, customer, shopper):
    path = f"/orders/{create_accepted_request(customer, shopper)}/messages"

    response = second_server.send_request(customer, "POST", path, json={"text": "Hello"})

    assert response.status_code == 201
    assert response.elapsed.total_seconds() < MAX_RESPONSE_SECONDS


def test_payment_is_stored_for_the_periodic_task(second_server, customer):
    path = f"/orders/{create_draft_request(customer)}/payments"

    response = second_server.send_request(
        customer, "POST", path, {"Idempotency-Key": "payment"}, json=MOBILE_MONEY
    )

    assert response.ok
    assert response.elapsed.total_seconds() < MAX_RESPONSE_SECONDS
    assert get_row(Payment).next_attempt_at is not None
