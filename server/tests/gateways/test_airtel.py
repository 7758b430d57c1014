from dataclasses import replace

import pytest

from tests.fakes.provider_servers import FakeAirtelServer, build_airtel_body
from tumako.gateways.interfaces import TransferResult


@pytest.fixture
def server():
    with FakeAirtelServer() as server:
        yield server


@pytest.mark.parametrize(
    ("direction", "party_field"), [("charge", "subscriber"), ("payout", "payee")]
)
def test_party_is_the_number_without_its_country_code(
    server, adapter, transfer, direction, party_field
):
    getattr(adapter, direction)(transfer)

    body = server.transfers[transfer.reference]
    assert body[party_field]["msisdn"] == "971234567"
    assert body["transaction"]["id"] == transfer.reference.hex


@pytest.mark.parametrize(
    ("amount_ngwee", "expected"), [(1, "0.01"), (2_029, "20.29"), (500_000, "5000")]
)
def test_amount_is_a_number_in_kwacha(server, adapter, transfer, amount_ngwee, expected):
    adapter.payout(replace(transfer, amount_ngwee=amount_ngwee))

    assert repr(server.transfers[transfer.reference]["transaction"]["amount"]) == expected


def test_payout_can_succeed_in_its_own_response(server, adapter, transfer):
    server.forced_response = build_airtel_body("DP00900001001", "TS", success=True)

    assert adapter.payout(transfer) == TransferResult("success", "23503452")


def test_wrong_merchant_pin_is_a_refusal(server, clock, transfer):
    adapter = server.create_adapter(clock, disbursement_pin="9999")

    assert adapter.payout(transfer) == TransferResult("failed", None, "provider_error")


def test_signature_error_is_a_refusal(server, adapter, transfer):
    server.forced_response = build_airtel_body("DP00900001018", code="403"), 403

    assert adapter.payout(transfer) == TransferResult("failed", None, "provider_error")


@pytest.mark.parametrize(
    ("response_code", "status", "expected"),
    [
        ("DP00800001007", "TF", "insufficient_funds"),
        ("DP008001021", "TF", "insufficient_funds"),
        ("DP00800001002", "TF", "declined"),
        ("DP00800001005", "TF", "prompt_expired"),
        ("DP00800001006", "TE", "prompt_expired"),
        ("DP00800001010", "TF", "number_not_registered"),
        ("DP00800001003", "TF", "limit_exceeded"),
        ("DP00800001099", "TF", "provider_error"),
    ],
)
def test_failed_status_gives_its_reason(server, adapter, transfer, response_code, status, expected):
    server.forced_response = build_airtel_body(response_code, status)

    assert adapter.get_charge_status(transfer.reference) == TransferResult("failed", None, expected)


@pytest.mark.parametrize("status", ["TIP", "TA", "TI"])
def test_intermediate_or_unlisted_status_is_pending(server, adapter, transfer, status):
    server.forced_response = build_airtel_body("DP00900001005", status)

    assert adapter.payout(transfer).outcome == "pending"


@pytest.mark.parametrize(
    "response",
    [
        (build_airtel_body("DP00900001012"), 200),
        (build_airtel_body("DP00900001005", code="400", message="Msisdn Not Found"), 400),
    ],
)
def test_refusal_without_a_transaction_is_a_failure(server, adapter, transfer, response):
    server.forced_response = response

    assert adapter.payout(transfer) == TransferResult("failed", None, "number_not_registered")


@pytest.mark.parametrize(
    "response",
    [
        (build_airtel_body("DP00900001005", code="500", message="Something Went Wrong"), 500),
        (build_airtel_body("DP00900001005", code="500", message="Something Went Wrong"), 200),
        (build_airtel_body("DP00900001005", result_code="ESB000001"), 200),
        (build_airtel_body("DP00900001017", "TF"), 200),
        (build_airtel_body("ROUTER117"), 408),
    ],
)
def test_server_error_or_duplicate_is_not_a_refusal(server, adapter, transfer, response):
    server.forced_response = response

    assert adapter.payout(transfer).outcome == "pending"


def test_refused_enquiry_is_not_a_failed_payout(server, adapter, transfer):
    server.forced_response = build_airtel_body("DP00900001005")

    assert adapter.get_payout_status(transfer.reference).outcome == "pending"
