from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Regexp

from tumako.core.schemas import Payload, RequestSchema, ResponseSchema

TIME_VALIDATOR = Regexp(r"^([01][0-9]|2[0-3]):[0-5][0-9](?!\n)$", error="Must be HH:MM.")


class DayHoursSchema(RequestSchema):
    """Lusaka time. A closingTime at or before openingTime falls on the next day."""

    opening_time = fields.String(required=True, validate=TIME_VALIDATOR)
    closing_time = fields.String(required=True, validate=TIME_VALIDATOR)


def create_day_field() -> fields.Nested:
    return fields.Nested(DayHoursSchema, required=True, allow_none=True)


class WeeklyHoursSchema(RequestSchema):
    """A null day is one on which the store does not open."""

    monday = create_day_field()
    tuesday = create_day_field()
    wednesday = create_day_field()
    thursday = create_day_field()
    friday = create_day_field()
    saturday = create_day_field()
    sunday = create_day_field()

    @validates_schema
    def validate_open_day(self, data: Payload, **_kwargs: Any) -> None:
        if not any(data.values()):
            raise ValidationError("At least one day must have hours.")


class OpeningStatusSchema(ResponseSchema):
    is_open = fields.Boolean()
    opens_at = fields.DateTime(allow_none=True)
    closes_at = fields.DateTime(allow_none=True)
