"""MTN MoMo: the Collection product charges, and the Disbursement product pays out."""

from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

import structlog
from pydantic import SecretStr

from tumako.gateways.interfaces import (
    Clock,
    FailureReason,
    TransferOutcome,
    TransferRequest,
    TransferResult,
)
from tumako.gateways.provider_client import ProviderClient, TokenRequest, convert_to_kwacha
from tumako.gateways.settings import MtnSettings

# MTN refuses an empty message, and one with punctuation.
TRANSFER_MESSAGE = "Tumako"

# Codes that mean that no money moved, whichever HTTP status carries them.
REFUSAL_REASONS = {
    "NOT_ENOUGH_FUNDS": FailureReason.INSUFFICIENT_FUNDS,
    "APPROVAL_REJECTED": FailureReason.DECLINED,
    "PAYMENT_NOT_APPROVED": FailureReason.DECLINED,
    "TRANSACTION_CANCELED": FailureReason.DECLINED,
    "PAYEE_NOT_ALLOWED_TO_RECEIVE": FailureReason.DECLINED,
    "EXPIRED": FailureReason.PROMPT_EXPIRED,
    "PAYER_NOT_FOUND": FailureReason.NUMBER_NOT_REGISTERED,
    "PAYEE_NOT_FOUND": FailureReason.NUMBER_NOT_REGISTERED,
    "PAYER_LIMIT_REACHED": FailureReason.LIMIT_EXCEEDED,
    "NOT_ALLOWED": FailureReason.PROVIDER_ERROR,
    "NOT_ALLOWED_TARGET_ENVIRONMENT": FailureReason.PROVIDER_ERROR,
    "INVALID_CALLBACK_URL_HOST": FailureReason.PROVIDER_ERROR,
    "INVALID_CURRENCY": FailureReason.PROVIDER_ERROR,
}
# As the reason of a FAILED status this code usually means insufficient funds. In the response to
# a request it says nothing about the transfer.
FAILURE_REASONS = {**REFUSAL_REASONS, "INTERNAL_PROCESSING_ERROR": FailureReason.INSUFFICIENT_FUNDS}

logger = structlog.get_logger()


class Product(NamedTuple):
    client: ProviderClient
    path: str
    party_field: str


class MtnMomoProvider:
    def __init__(self, settings: MtnSettings, callback_url: str, clock: Clock) -> None:
        def create_client(
            product_name: str, api_user: str, api_key: SecretStr, subscription_key: SecretStr
        ) -> ProviderClient:
            headers = {
                "Ocp-Apim-Subscription-Key": subscription_key.get_secret_value(),
                "X-Target-Environment": settings.target_environment,
            }
            credentials = (api_user, api_key.get_secret_value())
            token_request = TokenRequest(f"/{product_name}/token/", auth=credentials)
            return ProviderClient(str(settings.base_url), headers, token_request, clock)

        collection_client = create_client(
            "collection",
            settings.collection_api_user,
            settings.collection_api_key,
            settings.collection_subscription_key,
        )
        disbursement_client = create_client(
            "disbursement",
            settings.disbursement_api_user,
            settings.disbursement_api_key,
            settings.disbursement_subscription_key,
        )
        self._collection = Product(collection_client, "/collection/v1_0/requesttopay", "payer")
        self._disbursement = Product(disbursement_client, "/disbursement/v1_0/transfer", "payee")
        self._currency = settings.currency
        self._callback_url = callback_url

    def charge(self, request: TransferRequest) -> TransferResult:
        return self._send_transfer(self._collection, request)

    def payout(self, request: TransferRequest) -> TransferResult:
        return self._send_transfer(self._disbursement, request)

    def get_charge_status(self, reference: UUID) -> TransferResult:
        return self._get_status(self._collection, reference)

    def get_payout_status(self, reference: UUID) -> TransferResult:
        return self._get_status(self._disbursement, reference)

    def _send_transfer(self, product: Product, request: TransferRequest) -> TransferResult:
        body = {
            "amount": str(convert_to_kwacha(request.amount_ngwee)),
            "currency": self._currency,
            # A callback carries this field, and not the X-Reference-Id header.
            "externalId": str(request.reference),
            product.party_field: {"partyIdType": "MSISDN", "partyId": request.phone.lstrip("+")},
            "payerMessage": TRANSFER_MESSAGE,
            "payeeNote": TRANSFER_MESSAGE,
        }
        headers = {"X-Reference-Id": str(request.reference), "X-Callback-Url": self._callback_url}
        response = product.client.send_request("POST", product.path, body, headers)
        code = response.get_text("code")
        is_invalid = response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN)
        is_duplicate = response.status_code == HTTPStatus.CONFLICT
        if is_invalid or (code in REFUSAL_REASONS and not is_duplicate):
            return build_failure(request.reference, code)
        return TransferResult(TransferOutcome.PENDING)

    def _get_status(self, product: Product, reference: UUID) -> TransferResult:
        response = product.client.send_request("GET", f"{product.path}/{reference}")
        if response.get_text("code") == "RESOURCE_NOT_FOUND":
            return TransferResult(TransferOutcome.NOT_FOUND)
        status = response.get_text("status") if response.status_code == HTTPStatus.OK else None
        if status == "SUCCESSFUL":
            external_ref = response.get_text("financialTransactionId") or None
            return TransferResult(TransferOutcome.SUCCESS, external_ref)
        if status == "FAILED":
            code = response.get_text("reason", "code") or response.get_text("reason")
            return build_failure(reference, code)
        return TransferResult(TransferOutcome.PENDING)


def build_failure(reference: UUID, code: str) -> TransferResult:
    logger.info("transfer_refused", provider="mtn", reference=str(reference), code=code)
    reason = FAILURE_REASONS.get(code, FailureReason.PROVIDER_ERROR)
    return TransferResult(TransferOutcome.FAILED, failure_reason=reason)
