"""Encryption at rest, with rotatable keys."""

from functools import cache

from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from tumako.core.context import get_settings


@cache
def create_cipher(encryption_keys: str) -> MultiFernet:
    return MultiFernet([Fernet(key.strip()) for key in encryption_keys.split(",")])


def get_cipher() -> MultiFernet:
    return create_cipher(get_settings().encryption_keys.get_secret_value())


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_cipher().encrypt(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else get_cipher().decrypt(value).decode()
