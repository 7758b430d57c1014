from marshmallow import fields

from tumako.core.paging import PageSchema
from tumako.core.periods import TrendSchema
from tumako.core.schemas import EnumField, ResponseSchema
from tumako.referrals.availability import Availability
from tumako.referrals.schemas import SharedProductSchema


class TopProductSchema(ResponseSchema):
    """lowStockCount is the stock of a listed product that is running out, and otherwise null."""

    id = fields.UUID(attribute="Product.id")
    name = fields.String(attribute="Product.name")
    photo_url = fields.String(attribute="Product.photo_url")
    revenue_ngwee = fields.Integer()
    sold_count = fields.Integer()
    is_deleted = fields.Boolean()
    low_stock_count = fields.Integer(allow_none=True)


class SalesReportSchema(ResponseSchema):
    """hasSales is false until the first sale, in any period."""

    has_sales = fields.Boolean()
    revenue = fields.Nested(TrendSchema)
    top_products = fields.List(fields.Nested(TopProductSchema))
    rating_avg = fields.Float(allow_none=True)
    rating_count = fields.Integer()


class ReferralResultsSchema(ResponseSchema):
    """orderCount counts paid orders that are active or delivered.

    conversionPct is null without clicks. availableNgwee includes what has since been withdrawn.
    """

    click_count = fields.Integer()
    order_count = fields.Integer()
    conversion_pct = fields.Float(allow_none=True)
    awaiting_delivery_ngwee = fields.Integer()
    pending_ngwee = fields.Integer()
    available_ngwee = fields.Integer()


class PromoterStatsSchema(ResponseSchema):
    """totals covers all time; earnings covers the requested period, by day of delivery."""

    totals = fields.Nested(ReferralResultsSchema)
    earnings = fields.Nested(TrendSchema)


class LinkStatsSchema(ResponseSchema):
    code = fields.String()
    url = fields.String()
    product = fields.Nested(SharedProductSchema)
    store_name = fields.String()
    availability = EnumField(Availability)
    results = fields.Nested(ReferralResultsSchema)


class LinkStatsPageSchema(PageSchema):
    items = fields.Nested(LinkStatsSchema, many=True)
