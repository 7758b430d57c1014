from marshmallow import fields
from marshmallow.validate import Range

from tumako.catalogue.models import StoreCategory
from tumako.catalogue.schemas import MAX_QUERY_LENGTH, RankCursorField
from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema, TextField
from tumako.referrals.products import ProductSort

# Long enough for a whole pasted message that contains the link.
MAX_CODE_INPUT_LENGTH = 500
MAX_AGE_SECONDS = 2**31 - 1


class PromotableProductQuerySchema(PageQuerySchema):
    cursor = RankCursorField()  # type: ignore[assignment]
    query = TextField(min_length=0, max_length=MAX_QUERY_LENGTH)
    category = EnumField(StoreCategory)
    sort = EnumField(ProductSort)


class SharedProductSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    photo_url = fields.String()
    price_ngwee = fields.Integer()
    commission_pct = fields.Float()


class PromotableProductSchema(SharedProductSchema):
    """linkUrl is null until the caller has created a link to the product."""

    stock = fields.Integer()
    unit_commission_ngwee = fields.Integer()
    store_name = fields.String()
    neighbourhood = fields.String(allow_none=True)
    link_url = fields.String(allow_none=True)


class PromotableProductPageSchema(PageSchema):
    items = fields.Nested(PromotableProductSchema, many=True)


class NewReferralLinkSchema(RequestSchema):
    product_id = fields.UUID(required=True)


class ReferralLinkSchema(ResponseSchema):
    """isOwn is true if the caller is the link's promoter, who earns nothing on their own order."""

    code = fields.String()
    url = fields.String()
    product_id = fields.UUID()
    promoter_name = fields.String()
    is_own = fields.Boolean()


class ReferralClickSchema(RequestSchema):
    """ageSeconds is the time since the link was opened; pageClickId comes from its web page."""

    age_seconds = fields.Integer(strict=True, validate=Range(0, MAX_AGE_SECONDS))
    page_click_id = fields.UUID()


class ReferralCodeSchema(RequestSchema):
    code = TextField(required=True, max_length=MAX_CODE_INPUT_LENGTH)


class StoreReferralSchema(ResponseSchema):
    link = fields.Nested(ReferralLinkSchema, allow_none=True)
