from dataclasses import replace

import pytest

from tests.fakes.provider_servers import FakeMtnServer
from tumako.gateways.interfaces import TransferResult


@pytest.fixture
def server():
    with FakeMtnServer() as server:
        yield server


@pytest.mark.parametrize(("direction", "party_field"), [("charge", "payer"), ("payout", "payee")])
def test_party_is_the_number_without_its_plus_sign(
    server, adapter, transfer, direction, party_field
):
    getattr(adapter, direction)(transfer)

    body = server.transfers[transfer.reference]
    assert body[party_field] == {"partyIdType": "MSISDN", "partyId": "260971234567"}
    assert body["externalId"] == str(transfer.reference)


@pytest.mark.parametrize(
    ("amount_ngwee", "expected"), [(1, "0.01"), (44_550, "445.50"), (500_000, "5000.00")]
)
def test_amount_is_a_string_in_kwacha(server, adapter, transfer, amount_ngwee, expected):
    adapter.charge(replace(transfer, amount_ngwee=amount_ngwee))

    assert server.transfers[transfer.reference]["amount"] == expected


def test_each_product_has_its_own_token(server, adapter, transfer):
    adapter.get_charge_status(transfer.reference)
    adapter.get_payout_status(transfer.reference)
    adapter.get_charge_status(transfer.reference)

    assert server.token_count == 2


@pytest.mark.parametrize(
    ("reason", "expected"),
    [
        ("NOT_ENOUGH_FUNDS", "insufficient_funds"),
        ("INTERNAL_PROCESSING_ERROR", "insufficient_funds"),
        ("APPROVAL_REJECTED", "declined"),
        ("EXPIRED", "prompt_expired"),
        ("PAYER_LIMIT_REACHED", "limit_exceeded"),
        ({"code": "PAYER_NOT_FOUND", "message": "Not found"}, "number_not_registered"),
        ("AN_UNLISTED_CODE", "provider_error"),
        (None, "provider_error"),
    ],
)
def test_failed_status_gives_its_reason(server, adapter, transfer, reason, expected):
    adapter.charge(transfer)
    server.results[transfer.reference] = {"status": "FAILED", "reason": reason}

    assert adapter.get_charge_status(transfer.reference) == TransferResult("failed", None, expected)


def test_created_status_is_pending(server, adapter, transfer):
    adapter.charge(transfer)
    server.results[transfer.reference] = {"status": "CREATED"}

    assert adapter.get_charge_status(transfer.reference).outcome == "pending"


@pytest.mark.parametrize("overrides", [{"currency": "EUR"}, {"target_environment": "sandbox"}])
def test_configuration_error_with_http_500_is_a_refusal(server, clock, transfer, overrides):
    adapter = server.create_adapter(clock, **overrides)

    assert adapter.payout(transfer) == TransferResult("failed", None, "provider_error")


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        (("", 400), "failed"),
        (("", 403), "failed"),
        (({"code": "INTERNAL_PROCESSING_ERROR"}, 500), "pending"),
        (({"code": "SERVICE_UNAVAILABLE"}, 503), "pending"),
    ],
)
def test_error_response_to_a_payout(server, adapter, transfer, response, expected):
    server.forced_response = response

    assert adapter.payout(transfer).outcome == expected


def test_refused_status_query_is_not_a_failed_payout(server, adapter, transfer):
    server.forced_response = {"code": "NOT_ALLOWED"}, 500

    assert adapter.get_payout_status(transfer.reference).outcome == "pending"


def test_nothing_is_sent_without_a_token(server, clock, transfer):
    adapter = server.create_adapter(clock, collection_api_key="wrong")

    assert adapter.charge(transfer).outcome == "pending"
    assert server.transfers == {}
