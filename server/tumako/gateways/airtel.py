"""Airtel Money Zambia: USSD push collections (v1) and disbursements (v3)."""

from base64 import b64encode
from uuid import UUID

from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15

from tumako.gateways.airtel_responses import parse_send_response, parse_status_response
from tumako.gateways.interfaces import Clock, TransferRequest, TransferResult
from tumako.gateways.provider_client import ProviderClient, TokenRequest, convert_to_kwacha
from tumako.gateways.settings import AirtelSettings

COUNTRY = "ZM"
CURRENCY = "ZMW"
TRANSFER_DESCRIPTION = "Tumako"


class AirtelMoneyProvider:
    def __init__(self, settings: AirtelSettings, clock: Clock) -> None:
        credentials = {
            "client_id": settings.client_id,
            "client_secret": settings.client_secret.get_secret_value(),
            "grant_type": "client_credentials",
        }
        self._client = ProviderClient(
            str(settings.base_url),
            {"X-Country": COUNTRY, "X-Currency": CURRENCY},
            TokenRequest("/auth/oauth2/token", json=credentials),
            clock,
        )
        self._encrypted_pin = encrypt_pin(settings)

    def charge(self, request: TransferRequest) -> TransferResult:
        body = {
            "reference": TRANSFER_DESCRIPTION,
            "subscriber": {"country": COUNTRY, "currency": CURRENCY, "msisdn": get_msisdn(request)},
            "transaction": build_transaction(request),
        }
        response = self._client.send_request("POST", "/merchant/v1/payments/", body)
        return parse_send_response(request.reference, response)

    def payout(self, request: TransferRequest) -> TransferResult:
        body = {
            "reference": TRANSFER_DESCRIPTION,
            "payee": {"msisdn": get_msisdn(request), "wallet_type": "NORMAL"},
            "pin": self._encrypted_pin,
            "transaction": {**build_transaction(request), "type": "B2C"},
        }
        response = self._client.send_request("POST", "/standard/v3/disbursements", body)
        return parse_send_response(request.reference, response)

    def get_charge_status(self, reference: UUID) -> TransferResult:
        response = self._client.send_request("GET", f"/standard/v1/payments/{reference.hex}")
        return parse_status_response(reference, response)

    def get_payout_status(self, reference: UUID) -> TransferResult:
        response = self._client.send_request("GET", f"/standard/v3/disbursements/{reference.hex}")
        return parse_status_response(reference, response)


def get_msisdn(request: TransferRequest) -> str:
    return request.phone.removeprefix("+260")


def build_transaction(request: TransferRequest) -> dict[str, object]:
    kwacha = convert_to_kwacha(request.amount_ngwee)
    # Airtel takes a JSON number. A float prints an amount with two decimals exactly.
    amount = int(kwacha) if kwacha == int(kwacha) else float(kwacha)
    return {"id": request.reference.hex, "amount": amount}


def encrypt_pin(settings: AirtelSettings) -> str:
    pin = settings.disbursement_pin.get_secret_value().encode()
    return b64encode(settings.pin_public_key.encrypt(pin, PKCS1v15())).decode()
