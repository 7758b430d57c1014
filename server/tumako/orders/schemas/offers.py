from marshmallow import fields

from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema
from tumako.orders.enums import OrderType, StoreType
from tumako.presence.schemas import WorkRoleField


class OfferQuerySchema(RequestSchema):
    role = WorkRoleField()


class OfferSchema(ResponseSchema):
    order_id = fields.UUID()
    role = WorkRoleField()
    order_type = EnumField(OrderType)
    store_type = EnumField(StoreType, allow_none=True)
    neighbourhood = fields.String(allow_none=True)
    distance_meters = fields.Integer()
    trip_distance_meters = fields.Integer(allow_none=True)
    item_count = fields.Integer()
    budget_cap_ngwee = fields.Integer(allow_none=True)
    earning_ngwee = fields.Integer()
    offered_at = fields.DateTime()


class OfferListSchema(ResponseSchema):
    items = fields.List(fields.Nested(OfferSchema))
    # True if farther offers in range were left out.
    has_more = fields.Boolean()
    radius_meters = fields.Integer()


class ShopperAvailabilitySchema(ResponseSchema):
    shopper_count = fields.Integer()


class PositionResultSchema(ResponseSchema):
    # False tells the phone to stop tracking: the user is offline and has no job.
    is_tracking_needed = fields.Boolean()
