"""Base schemas and the fields that several features share."""

import unicodedata
from enum import StrEnum
from typing import Any

import apiflask
from marshmallow import ValidationError, fields
from marshmallow.validate import Length, Range
from pydantic.alias_generators import to_camel

from tumako.core.phone import normalize_phone

# A request body or query string after its schema has validated it.
Payload = dict[str, Any]

MAX_AMOUNT_NGWEE = 100_000_000


class RequestSchema(apiflask.Schema):
    """Fields are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel(field_name)


class ResponseSchema(RequestSchema):
    """Every field is always present. One that can be null declares `allow_none=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class PatchSchema(RequestSchema):
    """Every field is optional, including those inherited from the schema that creates the row."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False


class TextField(fields.String):
    """Text that a user typed: trimmed, in NFC, and storable in PostgreSQL."""

    def __init__(self, *, max_length: int, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(validate=Length(min_length, max_length), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
            raise ValidationError("Must not contain NUL or unpaired surrogate characters.")
        return unicodedata.normalize("NFC", text).strip()


class PhoneField(fields.String):
    """A Zambian mobile number in any usual spelling, loaded as E.164."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            return normalize_phone(super()._deserialize(value, attr, data, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class DigitCodeField(fields.String):
    """A code of exactly `digit_count` digits. Spaces are ignored."""

    def __init__(self, digit_count: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.digit_count = digit_count

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        code = "".join(super()._deserialize(value, attr, data, **kwargs).split())
        if not (code.isascii() and code.isdigit() and len(code) == self.digit_count):
            raise ValidationError(f"Must be {self.digit_count} digits.")
        return code


class NgweeField(fields.Integer):
    """An amount in a request. Strict, because a lax integer field turns 5.7 into 5."""

    def __init__(self, *, minimum: int = 1, maximum: int = MAX_AMOUNT_NGWEE, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=Range(minimum, maximum), **kwargs)


class EnumField(fields.Enum[Any]):
    def __init__(self, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **kwargs)


class CoordinatesSchema(RequestSchema):
    lat = fields.Float(required=True, validate=Range(-90, 90))
    lng = fields.Float(required=True, validate=Range(-180, 180))


class PinSchema(RequestSchema):
    """A delivery or store position, inside Zambia's bounding box."""

    lat = fields.Float(required=True, validate=Range(-18.1, -8.2))
    lng = fields.Float(required=True, validate=Range(21.9, 33.8))
