"""National Registration Card numbers: serial, issuing district and nationality digit."""

import hmac
import re
import unicodedata

from tumako.core.context import get_settings

NRC_NUMBER_PATTERN = re.compile(r"([0-9]{6})[\s/\\.-]*([0-9]{2})[\s/\\.-]*([0-9])")
ZERO_SERIAL = "000000"
ZAMBIAN_NATIONALITY_DIGIT = "1"


def normalize_nrc_number(text: str) -> str:
    """Return `text` as 123456/11/1, or raise ValueError."""
    visible_text = "".join(
        character for character in text if unicodedata.category(character) != "Cf"
    )
    match = NRC_NUMBER_PATTERN.fullmatch(visible_text.strip())
    if match is None:
        raise ValueError("Must be 6 digits, 2 digits and 1 digit, as in 123456/11/1.")
    if match[1] == ZERO_SERIAL:
        raise ValueError(f"The serial must not be {ZERO_SERIAL}.")
    return "/".join(match.groups())


def is_zambian_nrc(nrc_number: str) -> bool:
    return nrc_number.endswith(ZAMBIAN_NATIONALITY_DIGIT)


def list_nrc_digests(nrc_number: str) -> list[bytes]:
    """Return a digest for each of ENCRYPTION_KEYS. A plain hash of nine digits can be reversed."""
    keys = get_settings().encryption_keys.get_secret_value().encode().split(b",")
    return [hmac.digest(key.strip(), f"nrc:{nrc_number}".encode(), "sha256") for key in keys]


def calculate_nrc_digest(nrc_number: str) -> bytes:
    """Return the digest to store, which uses the key that encrypts."""
    return list_nrc_digests(nrc_number)[0]
