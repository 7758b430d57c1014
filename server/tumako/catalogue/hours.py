"""A store's weekly opening hours, in Lusaka time."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from typing import NamedTuple, TypedDict

from tumako.core.local_time import LUSAKA

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


class DayHours(TypedDict):
    """Both are "HH:MM". A `closing_time` at or before `opening_time` falls on the next day."""

    opening_time: str
    closing_time: str


# Keyed by the names in WEEKDAYS. None means that the store does not open that day.
WeeklyHours = dict[str, DayHours | None]


class OpeningStatus(NamedTuple):
    is_open: bool
    # Set while the store is closed.
    opens_at: datetime | None = None
    # Set while the store is open, unless it never closes.
    closes_at: datetime | None = None


def calculate_opening_status(hours: WeeklyHours | None, now: datetime) -> OpeningStatus:
    """`hours` of None means open all day, every day. Times are in the time zone of `now`."""
    if hours is None:
        return OpeningStatus(is_open=True)
    closes_at = now
    for start, end in iterate_intervals(hours, now.astimezone(LUSAKA).date()):
        if start <= closes_at:
            closes_at = max(closes_at, end)
        elif closes_at == now:
            return OpeningStatus(is_open=False, opens_at=start.astimezone(now.tzinfo))
        else:
            break
    if closes_at - now >= ONE_WEEK:
        return OpeningStatus(is_open=True)
    return OpeningStatus(is_open=True, closes_at=closes_at.astimezone(now.tzinfo))


def iterate_intervals(hours: WeeklyHours, today: date) -> Iterator[tuple[datetime, datetime]]:
    """Yield (start, end) from yesterday, whose hours may cross midnight, to a week ahead."""
    for day_offset in range(-1, ONE_WEEK.days + 1):
        day = today + ONE_DAY * day_offset
        if day_hours := hours[WEEKDAYS[day.weekday()]]:
            start = datetime.combine(day, time.fromisoformat(day_hours["opening_time"]), LUSAKA)
            end = datetime.combine(day, time.fromisoformat(day_hours["closing_time"]), LUSAKA)
            yield start, end if end > start else end + ONE_DAY
