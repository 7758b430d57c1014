from http import HTTPStatus

import requests
import structlog

from tumako.gateways.interfaces import SmsDeliveryError
from tumako.gateways.settings import KannelSettings

TIMEOUT_SECONDS = 10
# A sign-in code that arrives after it has expired only confuses its reader.
VALIDITY_MINUTES = 10

logger = structlog.get_logger()


class KannelSmsGateway:
    """Sends through the `sendsms` HTTP interface of Kannel's smsbox."""

    def __init__(self, settings: KannelSettings) -> None:
        self._url = f"{str(settings.base_url).rstrip('/')}/cgi-bin/sendsms"
        self._parameters = {
            "username": settings.username,
            "password": settings.password.get_secret_value(),
            "from": settings.sender,
            "charset": "UTF-8",
            "validity": str(VALIDITY_MINUTES),
        }

    def send(self, phone: str, text: str) -> None:
        parameters = {**self._parameters, "to": phone, "text": text}
        try:
            response = requests.get(
                self._url, parameters, timeout=TIMEOUT_SECONDS, allow_redirects=False
            )
        except requests.RequestException as error:
            logger.error("sms_gateway_unreachable", error=type(error).__name__)
            # The original error quotes the URL, which holds the password and the text.
            raise SmsDeliveryError(f"Kannel request failed: {type(error).__name__}") from None
        if response.status_code != HTTPStatus.ACCEPTED:
            logger.error("sms_refused", status=response.status_code)
            raise SmsDeliveryError(f"Kannel responded with HTTP {response.status_code}")
