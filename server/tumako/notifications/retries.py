"""The retry schedule that push and SMS share."""

from datetime import datetime, timedelta

from tumako.core.context import get_now, get_settings

POLL_INTERVAL = timedelta(seconds=15)
FIRST_RETRY_DELAY = timedelta(seconds=30)


def get_retry_time(attempt_count: int) -> datetime | None:
    """Return when the attempt after `attempt_count` is due, or None if that was the last."""
    if attempt_count >= get_settings().notification_max_attempts:
        return None
    return get_now() + FIRST_RETRY_DELAY * (1 << (attempt_count - 1))
