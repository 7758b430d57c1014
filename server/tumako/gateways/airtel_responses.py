"""Reads Airtel's responses.

Airtel refuses with HTTP 200, can set `success` to false on a successful enquiry, and uses the
codes that end in 005 for refusals, unknown references and server errors alike.
"""

from http import HTTPStatus
from uuid import UUID

import structlog

from tumako.gateways.interfaces import FailureReason, TransferOutcome, TransferResult
from tumako.gateways.provider_client import ProviderResponse

# Collection codes start with DP008, and disbursement codes with DP009.
REFUSAL_REASONS = {
    "DP00800001002": FailureReason.DECLINED,
    "DP00800001003": FailureReason.LIMIT_EXCEEDED,
    "DP00800001004": FailureReason.PROVIDER_ERROR,
    "DP00800001005": FailureReason.PROMPT_EXPIRED,
    "DP00800001007": FailureReason.INSUFFICIENT_FUNDS,
    "DP00800001008": FailureReason.DECLINED,
    "DP00800001010": FailureReason.NUMBER_NOT_REGISTERED,
    "DP00800001013": FailureReason.DECLINED,
    "DP008001013": FailureReason.DECLINED,
    "DP008001016": FailureReason.NUMBER_NOT_REGISTERED,
    "DP008001021": FailureReason.INSUFFICIENT_FUNDS,
    "DP00900001003": FailureReason.LIMIT_EXCEEDED,
    "DP00900001004": FailureReason.LIMIT_EXCEEDED,
    "DP00900001005": FailureReason.DECLINED,
    "DP00900001007": FailureReason.INSUFFICIENT_FUNDS,
    "DP00900001009": FailureReason.NUMBER_NOT_REGISTERED,
    "DP00900001012": FailureReason.NUMBER_NOT_REGISTERED,
    "DP00900001013": FailureReason.DECLINED,
    # The merchant's own account, signature or PIN was rejected.
    "DP00900001010": FailureReason.PROVIDER_ERROR,
    "DP00900001018": FailureReason.PROVIDER_ERROR,
    "DP00900001019": FailureReason.PROVIDER_ERROR,
    "ROUTER115": FailureReason.PROVIDER_ERROR,
    "ROUTER116": FailureReason.PROVIDER_ERROR,
}
# "Transaction timed out" explains a failed status, but does not prove a failure by itself.
FAILURE_REASONS = {**REFUSAL_REASONS, "DP00800001024": FailureReason.PROMPT_EXPIRED}
NOT_FOUND_CODES = {"DP00800001025", "DP00900001015", "ESB000045"}
DUPLICATE_CODES = {"DP00900001011", "DP00900001017", "ESB000041"}
AMBIGUOUS_CODES = {
    "DP00800001000",
    "DP008001023",
    "DP00900001000",
    "ESB000001",
    "ESB000004",
    "ESB000008",
    "ESB000014",
    "ROUTER117",
}

logger = structlog.get_logger()


def parse_send_response(reference: UUID, response: ProviderResponse) -> TransferResult:
    is_refused = get_response_code(response) in REFUSAL_REASONS and not is_inconclusive(response)
    if is_refused and not get_transaction_status(response):
        return build_failure(reference, response)
    return parse_transaction(reference, response)


def parse_status_response(reference: UUID, response: ProviderResponse) -> TransferResult:
    if get_codes(response) & NOT_FOUND_CODES or get_message(response) == "transactionnotfound":
        return TransferResult(TransferOutcome.NOT_FOUND)
    return parse_transaction(reference, response)


def parse_transaction(reference: UUID, response: ProviderResponse) -> TransferResult:
    status = get_transaction_status(response)
    if status == "TS":
        external_ref = response.get_text("data", "transaction", "airtel_money_id") or None
        return TransferResult(TransferOutcome.SUCCESS, external_ref)
    if status in ("TF", "TE") and not is_inconclusive(response):
        return build_failure(reference, response)
    # This includes the "SUCCESS" with which a charge is answered before the customer approves it.
    return TransferResult(TransferOutcome.PENDING)


def is_inconclusive(response: ProviderResponse) -> bool:
    has_server_error = (
        response.status_code is None
        or response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        or response.get_text("status", "code").startswith("5")
    )
    return has_server_error or bool(get_codes(response) & (AMBIGUOUS_CODES | DUPLICATE_CODES))


def build_failure(reference: UUID, response: ProviderResponse) -> TransferResult:
    code = get_response_code(response)
    logger.info("transfer_refused", provider="airtel", reference=str(reference), code=code)
    if get_transaction_status(response) == "TE":
        reason = FailureReason.PROMPT_EXPIRED
    elif get_message(response) == "msisdnnotfound":
        reason = FailureReason.NUMBER_NOT_REGISTERED
    else:
        reason = FAILURE_REASONS.get(code, FailureReason.PROVIDER_ERROR)
    return TransferResult(TransferOutcome.FAILED, failure_reason=reason)


def get_transaction_status(response: ProviderResponse) -> str:
    return response.get_text("data", "transaction", "status")


def get_response_code(response: ProviderResponse) -> str:
    return response.get_text("status", "response_code")


def get_codes(response: ProviderResponse) -> set[str]:
    return {get_response_code(response), response.get_text("status", "result_code")}


def get_message(response: ProviderResponse) -> str:
    """Return the message in lower case and without spaces, which Airtel places inconsistently."""
    return response.get_text("status", "message").replace(" ", "").lower()
