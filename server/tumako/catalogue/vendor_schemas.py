"""A store and its products as their vendor writes and reads them."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, post_load
from marshmallow.validate import Length, Range

from tumako.catalogue.hours_schemas import OpeningStatusSchema, WeeklyHoursSchema
from tumako.catalogue.inventory import InventoryFilter
from tumako.catalogue.models import StoreCategory, StoreStatus
from tumako.catalogue.products import MAX_STOCK
from tumako.catalogue.schemas import MAX_QUERY_LENGTH
from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import (
    EnumField,
    NgweeField,
    PatchSchema,
    Payload,
    PinSchema,
    RequestSchema,
    ResponseSchema,
    TextField,
)

MAX_PHOTO_COUNT = 6
MAX_COMMISSION_PCT = 30
MAX_PRICE_NGWEE = 10_000_000


def validate_distinct_ids(ids: list[UUID]) -> None:
    if len(set(ids)) < len(ids):
        raise ValidationError("Must not repeat an id.")


def validate_two_decimal_places(value: float) -> None:
    if round(value, 2) != value:
        raise ValidationError("Must have at most 2 decimal places.")


class NewStoreSchema(PinSchema):
    name = TextField(required=True, min_length=2, max_length=60)
    category = EnumField(StoreCategory, required=True)
    logo_id = fields.UUID(allow_none=True)
    hours = fields.Nested(WeeklyHoursSchema, allow_none=True)


class StoreChangesSchema(PatchSchema, NewStoreSchema):
    status = EnumField(StoreStatus)


class VendorStoreSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    category = EnumField(StoreCategory)
    status = EnumField(StoreStatus)
    logo_url = fields.String(allow_none=True)
    lat = fields.Float()
    lng = fields.Float()
    hours = fields.Nested(WeeklyHoursSchema, allow_none=True)
    opening_status = fields.Nested(OpeningStatusSchema)


class OwnStoreSchema(ResponseSchema):
    store = fields.Nested(VendorStoreSchema, allow_none=True)


class ProductFieldsSchema(RequestSchema):
    name = TextField(required=True, min_length=2, max_length=80)
    description = TextField(min_length=0, max_length=1000)
    photo_ids = fields.List(
        fields.UUID(), required=True, validate=[Length(1, MAX_PHOTO_COUNT), validate_distinct_ids]
    )
    price_ngwee = NgweeField(required=True, maximum=MAX_PRICE_NGWEE)
    commission_pct = fields.Float(
        validate=[Range(0, MAX_COMMISSION_PCT), validate_two_decimal_places]
    )
    hidden = fields.Boolean()

    @post_load
    def convert_commission_to_decimal(self, data: Payload, **_kwargs: Any) -> Payload:
        if "commission_pct" in data:
            data["commission_pct"] = Decimal(str(data["commission_pct"]))
        return data


class NewProductSchema(ProductFieldsSchema):
    stock = fields.Integer(required=True, strict=True, validate=Range(0, MAX_STOCK))


class ProductChangesSchema(PatchSchema, ProductFieldsSchema):
    """stockDelta is added to the stock at the time of the request. The result stops at zero.

    editId is the client's id for this edit, which the product then reports as lastEditId.
    """

    stock_delta = fields.Integer(strict=True, validate=Range(-MAX_STOCK, MAX_STOCK))
    edit_id = TextField(attribute="last_edit_id", max_length=100)


class VendorProductSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    description = fields.String()
    photo_ids = fields.List(fields.UUID())
    photo_urls = fields.List(fields.String())
    price_ngwee = fields.Integer()
    stock = fields.Integer()
    commission_pct = fields.Float()
    hidden = fields.Boolean()
    block_reason = fields.String(allow_none=True)
    last_edit_id = fields.String(allow_none=True)


class InventoryQuerySchema(PageQuerySchema):
    inventory_filter = EnumField(InventoryFilter, load_default=InventoryFilter.ALL)
    query = TextField(min_length=0, max_length=MAX_QUERY_LENGTH, load_default="")


class InventoryCountsSchema(ResponseSchema):
    all = fields.Integer()
    low_stock = fields.Integer()
    sold_out = fields.Integer()
    hidden = fields.Integer()


class VendorProductPageSchema(PageSchema):
    items = fields.List(fields.Nested(VendorProductSchema))
    counts = fields.Nested(InventoryCountsSchema)
    low_stock_threshold = fields.Integer()
