"""What both mobile money adapters must do, checked over HTTP."""

import pytest

from tests.fakes.faulty_provider import Fault
from tests.fakes.provider_servers import FakeAirtelServer, FakeMtnServer
from tests.support.clock import advance_time
from tests.support.money import create_withdrawal, fund_wallet, get_withdrawal_entry
from tests.support.orders import get_balances
from tumako.gateways import provider_client
from tumako.gateways.interfaces import ProviderName, TransferOutcome, TransferResult

PENDING = TransferResult(TransferOutcome.PENDING)


@pytest.fixture(params=[FakeMtnServer, FakeAirtelServer])
def server(request):
    with request.param() as server:
        yield server


@pytest.fixture(params=["charge", "payout"])
def direction(request):
    return request.param


@pytest.fixture
def send_transfer(adapter, direction, transfer):
    return lambda: getattr(adapter, direction)(transfer)


@pytest.fixture
def get_status(adapter, direction, transfer):
    return lambda: getattr(adapter, f"get_{direction}_status")(transfer.reference)


def test_transfer_is_pending_until_it_is_approved(server, transfer, send_transfer, get_status):
    assert (send_transfer(), get_status()) == (PENDING, PENDING)

    server.approve_transfer(transfer.reference)

    assert get_status() == TransferResult(TransferOutcome.SUCCESS, "23503452")


def test_unknown_reference_is_not_found(get_status):
    assert get_status().outcome == TransferOutcome.NOT_FOUND


def test_duplicate_reference_is_pending(server, send_transfer):
    send_transfer()

    assert send_transfer() == PENDING
    assert len(server.transfers) == 1


def test_unrecognised_response_is_pending(server, send_transfer, get_status):
    responses = [
        ("<html>Bad Gateway</html>", 502),
        ("", 503),
        ({"statusCode": 404}, 404),
        ({"statusCode": 429}, 429),
        ([], 200),
        ({"status": None, "data": "unavailable"}, 200),
    ]

    for response in responses:
        server.forced_response = response
        assert (send_transfer(), get_status()) == (PENDING, PENDING), response


def test_token_is_reused_while_it_is_valid(server, clock, send_transfer, get_status):
    send_transfer()
    clock.advance(minutes=2)

    get_status()

    assert server.token_count == 1


def test_token_is_replaced_before_it_expires(server, clock, get_status):
    get_status()
    clock.advance(seconds=3590)

    get_status()

    assert server.token_count == 2


def test_revoked_token_is_replaced_within_the_call(server, get_status):
    get_status()
    server.valid_tokens.clear()

    assert get_status().outcome == TransferOutcome.NOT_FOUND


@pytest.mark.parametrize("fault", [Fault.TIMEOUT_BEFORE_RECORDING, Fault.TIMEOUT_AFTER_RECORDING])
def test_payout_that_times_out_is_paid_once(
    server, adapter, gateways, customer, monkeypatch, fault
):
    fund_wallet(customer, 10_000)
    monkeypatch.setitem(gateways.mobile_money, ProviderName.AIRTEL, adapter)
    with monkeypatch.context() as patch:
        patch.setattr(provider_client, "TIMEOUT_SECONDS", 1)
        patch.setattr(server, "fault", fault)
        reference = create_withdrawal(customer, 4_000)
    assert get_withdrawal_entry(customer)["status"] == "pending"

    advance_time(seconds=3)
    server.approve_transfer(reference)
    advance_time(seconds=3)

    assert list(server.transfers) == [reference]
    assert get_withdrawal_entry(customer)["status"] == "paid"
    assert get_balances(customer) == (6_000, 0)
