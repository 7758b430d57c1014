from marshmallow import fields
from marshmallow.validate import Range

from tumako.accounts.models import Role
from tumako.accounts.schemas import PublicUserSchema
from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema, TextField
from tumako.reviews.models import MAX_STARS
from tumako.reviews.services import ReviewRefusal


class NewReviewSchema(RequestSchema):
    stars = fields.Integer(required=True, strict=True, validate=Range(1, MAX_STARS))
    text = TextField(min_length=0, max_length=500)


class ReviewQuerySchema(PageQuerySchema):
    role = EnumField(Role)


class ReviewSchema(ResponseSchema):
    id = fields.UUID()
    rater_name = fields.String(attribute="rater.public_name")
    stars = fields.Integer()
    text = fields.String(allow_none=True)
    created_at = fields.DateTime()


class ReviewPageSchema(PageSchema):
    """starCounts holds the number of reviews with 1 star, 2 stars and so on."""

    items = fields.List(fields.Nested(ReviewSchema))
    rating_avg = fields.Float(allow_none=True)
    rating_count = fields.Integer()
    star_counts = fields.List(fields.Integer())


class ReviewTargetSchema(ResponseSchema):
    user = fields.Nested(PublicUserSchema)
    role = EnumField(Role)


class ReviewStateSchema(ResponseSchema):
    """refusal is null while the caller may write a review."""

    target = fields.Nested(ReviewTargetSchema, allow_none=True)
    review = fields.Nested(ReviewSchema, allow_none=True)
    refusal = EnumField(ReviewRefusal, allow_none=True)
