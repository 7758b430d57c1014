from datetime import datetime

import pytest

from tests.support.catalogue import build_hours
from tumako.catalogue.hours import WEEKDAYS, calculate_opening_status
from tumako.core.local_time import LUSAKA

SHOP_HOURS = build_hours("08:00", "18:00", WEEKDAYS[:6])
FRIDAY_NIGHT_HOURS = build_hours("18:00", "02:00", ["friday"])


def build_time(day_of_month, hour):
    """1 March 2027 is a Monday."""
    return datetime(2027, 3, day_of_month, hour, tzinfo=LUSAKA)


@pytest.mark.parametrize(
    ("hours", "now", "expected_closing_time"),
    [
        (None, build_time(1, 3), None),
        (build_hours("00:00", "00:00"), build_time(1, 3), None),
        (SHOP_HOURS, build_time(1, 8), build_time(1, 18)),
        (FRIDAY_NIGHT_HOURS, build_time(5, 23), build_time(6, 2)),
        (FRIDAY_NIGHT_HOURS, build_time(6, 1), build_time(6, 2)),
        (build_hours("00:00", "00:00", WEEKDAYS[:3]), build_time(1, 9), build_time(4, 0)),
    ],
)
def test_open_store_reports_its_closing_time(hours, now, expected_closing_time):
    assert calculate_opening_status(hours, now) == (True, None, expected_closing_time)


@pytest.mark.parametrize(
    ("hours", "now", "expected_opening_time"),
    [
        (SHOP_HOURS, build_time(1, 7), build_time(1, 8)),
        (SHOP_HOURS, build_time(1, 18), build_time(2, 8)),
        (SHOP_HOURS, build_time(6, 19), build_time(8, 8)),
        (FRIDAY_NIGHT_HOURS, build_time(6, 2), build_time(12, 18)),
        (build_hours("08:00", "12:00", ["monday"]), build_time(1, 13), build_time(8, 8)),
    ],
)
def test_closed_store_reports_its_opening_time(hours, now, expected_opening_time):
    assert calculate_opening_status(hours, now) == (False, expected_opening_time, None)
