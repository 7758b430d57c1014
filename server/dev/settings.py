"""Development defaults. The environment, then the repository's `.env`, override them."""

import os
from pathlib import Path
from typing import Any

from dotenv import load_dotenv
from sqlalchemy import make_url

from tumako.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent

load_dotenv(SERVER_DIRECTORY.parent / ".env")

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///tumako_dev")
API_PORT = int(os.environ.get("API_PORT", "8000"))
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+$"


def get_state_directory(database_url: str) -> Path:
    """Return the directory for the files that belong with one database."""
    return SERVER_DIRECTORY / "var" / str(make_url(database_url).database)


def create_dev_settings(database_url: str = DATABASE_URL) -> Settings:
    defaults = {
        "redis_url": "redis://localhost:6379/0",
        "secret_key": "development-only-secret-key-0123456789",
        "encryption_keys": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
        "public_url": f"http://localhost:{API_PORT}",
        "media_directory": get_state_directory(database_url) / "media",
        "support_phone": "+260970000000",
        "support_email": "support@tumako.example",
        "extra_origin_pattern": LOOPBACK_ORIGIN_PATTERN,
        "bcrypt_rounds": 4,
    }
    unset_values: dict[str, Any] = {
        name: value for name, value in defaults.items() if not os.environ.get(name.upper())
    }
    return Settings(database_url=database_url, **unset_values)
