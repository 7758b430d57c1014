"""Calendar arithmetic in Lusaka's time zone, which defines a day for every rule."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from tumako.core.context import get_now

LUSAKA = ZoneInfo("Africa/Lusaka")


def get_local_date() -> date:
    return get_now().astimezone(LUSAKA).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, LUSAKA)
