"""Stores and products as customers read them."""

import re
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, post_load

from tumako.catalogue.browsing import RankCursor, Scope
from tumako.catalogue.hours_schemas import OpeningStatusSchema, WeeklyHoursSchema
from tumako.catalogue.models import StoreCategory, StoreStatus
from tumako.core.geo import Point
from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import EnumField, Payload, PinSchema, ResponseSchema, TextField

MAX_QUERY_LENGTH = 80
RANK_CURSOR_PATTERN = re.compile(r"([0-9]{1,9})_([0-9a-f]{32})")


class RankCursorField(fields.Field[RankCursor]):
    def __init__(self) -> None:
        super().__init__(metadata={"type": "string"})

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> RankCursor:
        match = RANK_CURSOR_PATTERN.fullmatch(value)
        if match is None:
            raise ValidationError("Must be the nextCursor of an earlier page.")
        return RankCursor(int(match[1]), UUID(match[2]))


class FeedQuerySchema(PinSchema, PageQuerySchema):
    category = EnumField(StoreCategory)

    @post_load
    def build_scope(self, data: Payload, **_kwargs: Any) -> Payload:
        scope = Scope(Point(data.pop("lat"), data.pop("lng")), data.pop("category", None))
        return {**data, "scope": scope}


class StoreQuerySchema(FeedQuerySchema):
    cursor = RankCursorField()  # type: ignore[assignment]
    query = TextField(min_length=0, max_length=MAX_QUERY_LENGTH)


class ProductSearchQuerySchema(StoreQuerySchema):
    query = TextField(required=True, max_length=MAX_QUERY_LENGTH)
    store_id = fields.UUID()


class StoreSummarySchema(ResponseSchema):
    id = fields.UUID()
    vendor_id = fields.UUID()
    name = fields.String()
    category = EnumField(StoreCategory)
    status = EnumField(StoreStatus)
    logo_url = fields.String(allow_none=True)
    verified = fields.Boolean()
    rating_avg = fields.Float(allow_none=True)
    rating_count = fields.Integer()
    opening_status = fields.Nested(OpeningStatusSchema)


class NearbyStoreSchema(StoreSummarySchema):
    """feeNgwee is null beyond the delivery range."""

    distance_meters = fields.Integer()
    fee_ngwee = fields.Integer(allow_none=True)


class NearbyStorePageSchema(PageSchema):
    items = fields.List(fields.Nested(NearbyStoreSchema))


class StoreDetailSchema(NearbyStoreSchema):
    neighbourhood = fields.String(allow_none=True)
    hours = fields.Nested(WeeklyHoursSchema, allow_none=True)


class ProductBaseSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    price_ngwee = fields.Integer()
    stock = fields.Integer()
    is_low_stock = fields.Boolean()


class ProductSummarySchema(ProductBaseSchema):
    """storeOpensAt is set while the store is closed."""

    photo_url = fields.String()
    store_id = fields.UUID()
    store_name = fields.String()
    store_opens_at = fields.DateTime(allow_none=True)


class ProductPageSchema(PageSchema):
    items = fields.Nested(ProductSummarySchema, many=True)


class ProductDetailSchema(ProductBaseSchema):
    description = fields.String()
    photo_urls = fields.List(fields.String())
    store = fields.Nested(StoreSummarySchema)
