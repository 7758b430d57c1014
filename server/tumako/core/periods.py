"""Reporting periods of whole Lusaka days, and totals for each of their days."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

from marshmallow import fields
from marshmallow.validate import OneOf
from sqlalchemy import ColumnElement, Date, SQLColumnExpression, cast, func, select

from tumako.core.database import db
from tumako.core.local_time import LUSAKA, get_day_start, get_local_date
from tumako.core.schemas import RequestSchema, ResponseSchema

TimeColumn = SQLColumnExpression[datetime | None]


class Period(NamedTuple):
    first_day: date
    day_count: int

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def build_filter(self, time_column: TimeColumn) -> ColumnElement[bool]:
        start = get_day_start(self.first_day)
        return (time_column >= start) & (time_column < start + timedelta(days=self.day_count))


@dataclass(frozen=True)
class DailyTotal:
    day: date
    amount_ngwee: int = 0
    order_count: int = 0


@dataclass(frozen=True)
class Trend:
    """A period's days, oldest first, and the total of the equally long period before it."""

    days: list[DailyTotal]
    previous_amount_ngwee: int

    @property
    def amount_ngwee(self) -> int:
        return sum(total.amount_ngwee for total in self.days)

    @property
    def order_count(self) -> int:
        return sum(total.order_count for total in self.days)


def get_recent_period(day_count: int) -> Period:
    """Return the `day_count` days that end with today."""
    return Period(get_local_date() - timedelta(days=day_count - 1), day_count)


def calculate_trend(
    day_count: int,
    time_column: TimeColumn,
    amount_column: SQLColumnExpression[int],
    *conditions: ColumnElement[bool],
) -> Trend:
    """Sum `amount_column` by day, in one query, over rows that each stand for one order."""
    both_periods = get_recent_period(2 * day_count)
    day_column = cast(func.timezone(LUSAKA.key, time_column), Date).label("day")
    statement = (
        select(day_column, func.sum(amount_column), func.count())
        .where(both_periods.build_filter(time_column), *conditions)
        .group_by("day")
    )
    total_by_day = {row.day: DailyTotal(*row) for row in db.session.execute(statement)}
    totals = [total_by_day.get(day, DailyTotal(day)) for day in both_periods.list_days()]
    return Trend(totals[day_count:], sum(total.amount_ngwee for total in totals[:day_count]))


class PeriodQuerySchema(RequestSchema):
    day_count = fields.Integer(required=True, validate=OneOf([7, 30]))


class DailyTotalSchema(ResponseSchema):
    day = fields.Date()
    amount_ngwee = fields.Integer()
    order_count = fields.Integer()


class TrendSchema(ResponseSchema):
    days = fields.List(fields.Nested(DailyTotalSchema))
    amount_ngwee = fields.Integer()
    order_count = fields.Integer()
    previous_amount_ngwee = fields.Integer()
