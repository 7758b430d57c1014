from flask import request

from tumako.core.context import get_settings
from tumako.core.phone import normalize_phone
from tumako.core.rate_limits import limiter


def get_code_limits() -> str:
    settings = get_settings()
    interval_seconds = settings.sign_in_code_interval_seconds
    return f"1 per {interval_seconds} seconds; {settings.sign_in_codes_per_hour} per hour"


def get_requested_phone() -> str:
    """The API sends JSON, and the deletion page a form."""
    return normalize_phone((request.get_json() if request.is_json else request.form)["phone"])


limit_sign_ins_per_ip = limiter.shared_limit(
    lambda: f"{get_settings().sign_in_requests_per_ip_per_minute} per minute", scope="sign_in"
)

# Goes below the route's `input` decorator, which has validated `phone` by then.
limit_codes_per_phone = limiter.shared_limit(
    get_code_limits,
    scope="sign_in_code",
    key_func=get_requested_phone,
)
