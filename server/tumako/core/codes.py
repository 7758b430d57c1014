"""Random codes that people read out or type."""

import secrets
import string

# Without 0, O, 1, I and L, which are mistaken for each other.
UNAMBIGUOUS_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int, alphabet: str = string.digits) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))
