"""What the mobile money adapters share: authenticated HTTP calls that never raise."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from http import HTTPStatus
from typing import Any, NamedTuple

import requests
import structlog

from tumako.gateways.interfaces import Clock

# To connect, and then to read.
TIMEOUT_SECONDS = (5, 15)
TOKEN_EXPIRY_MARGIN = timedelta(seconds=30)

logger = structlog.get_logger()


class TokenRequest(NamedTuple):
    path: str
    auth: tuple[str, str] | None = None
    json: Mapping[str, str] | None = None


class ProviderResponse(NamedTuple):
    # None if there was no response. The provider may still have acted on the request.
    status_code: int | None
    body: object = None

    def get_text(self, *keys: str) -> str:
        return get_json_text(self.body, *keys)


def get_json_text(value: object, *keys: str) -> str:
    """Return the string or integer at the path `keys` of the JSON `value`, or "" if none is."""
    for key in keys:
        value = value.get(key) if isinstance(value, dict) else None
    return str(value) if isinstance(value, str | int) else ""


def convert_to_kwacha(amount_ngwee: int) -> Decimal:
    return Decimal(amount_ngwee).scaleb(-2)


class ProviderClient:
    """Caches one bearer token, and replaces it when it expires or is refused."""

    def __init__(
        self, base_url: str, headers: Mapping[str, str], token_request: TokenRequest, clock: Clock
    ) -> None:
        self._base_url = base_url.rstrip("/")
        self._headers = headers
        self._token_request = token_request
        self._clock = clock
        self._discard_token()

    def send_request(
        self, method: str, path: str, json: object = None, headers: Mapping[str, str] | None = None
    ) -> ProviderResponse:
        response = self._send_with_token(method, path, json, headers or {})
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._discard_token()
            return self._send_with_token(method, path, json, headers or {})
        return response

    def _send_with_token(
        self, method: str, path: str, json: object, headers: Mapping[str, str]
    ) -> ProviderResponse:
        if self._token_expires_at <= self._clock.get_now():
            self._fetch_token()
        if not self._token:
            return ProviderResponse(None)
        authorization = {"Authorization": f"Bearer {self._token}"}
        return self._send(method, path, {**headers, **authorization}, json=json)

    def _discard_token(self) -> None:
        self._token = ""
        self._token_expires_at = datetime.min.replace(tzinfo=UTC)

    def _fetch_token(self) -> None:
        path, auth, json = self._token_request
        response = self._send("POST", path, {}, auth=auth, json=json)
        self._token = response.get_text("access_token")
        if (lifetime_seconds := response.get_text("expires_in")).isdecimal():
            lifetime = timedelta(seconds=int(lifetime_seconds))
            self._token_expires_at = self._clock.get_now() + lifetime - TOKEN_EXPIRY_MARGIN

    def _send(
        self, method: str, path: str, headers: Mapping[str, str], **options: Any
    ) -> ProviderResponse:
        url = self._base_url + path
        try:
            response = requests.request(
                method,
                url,
                headers={**self._headers, **headers},
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
                **options,
            )
        except requests.RequestException as error:
            logger.warning("provider_unreachable", url=url, error=type(error).__name__)
            return ProviderResponse(None)
        logger.info("provider_request", method=method, url=url, status=response.status_code)
        try:
            return ProviderResponse(response.status_code, response.json())
        except requests.JSONDecodeError:
            return ProviderResponse(response.status_code)
