"""Each gateway's settings, read from the environment variables that start with its prefix."""

from base64 import b64decode
from typing import Annotated

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.serialization import load_der_public_key
from pydantic import BeforeValidator, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def decode_public_key(text: str) -> object:
    return load_der_public_key(b64decode(text))


class GatewaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    base_url: HttpUrl


class MtnSettings(GatewaySettings):
    model_config = SettingsConfigDict(env_prefix="MTN_")

    collection_api_user: str
    collection_api_key: SecretStr
    collection_subscription_key: SecretStr
    disbursement_api_user: str
    disbursement_api_key: SecretStr
    disbursement_subscription_key: SecretStr
    # MTN's sandbox needs "sandbox" and "EUR".
    target_environment: str = "mtnzambia"
    currency: str = "ZMW"


class AirtelSettings(GatewaySettings):
    model_config = SettingsConfigDict(env_prefix="AIRTEL_")

    client_id: str
    client_secret: SecretStr
    disbursement_pin: SecretStr
    # The RSA key from Airtel's portal that encrypts the PIN: Base64 of its DER encoding.
    pin_public_key: Annotated[RSAPublicKey, BeforeValidator(decode_public_key)]


class KannelSettings(GatewaySettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    username: str
    password: SecretStr
    sender: str
