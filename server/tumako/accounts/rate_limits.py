from flask_limiter import RouteLimit

from tumako.core.context import get_settings
from tumako.core.rate_limits import limiter

limit_sign_ins_per_ip = limiter.shared_limit(
    lambda: f"{get_settings().sign_in_requests_per_ip_per_minute} per minute", scope="sign_in"
)


def limit_codes_per_phone(phone: str) -> RouteLimit:
    settings = get_settings()
    return limiter.shared_limit(
        f"1 per {settings.sign_in_code_interval_seconds} seconds;"
        f"{settings.sign_in_codes_per_hour} per hour",
        scope="sign_in_code",
        key_func=lambda: phone,
    )
