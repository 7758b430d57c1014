from marshmallow import fields

from tumako.core.periods import TrendSchema
from tumako.core.schemas import ResponseSchema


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
