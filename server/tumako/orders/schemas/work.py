from marshmallow import fields

from tumako.core.schemas import ResponseSchema
from tumako.orders.schemas.orders import OrderSummarySchema
from tumako.presence.schemas import WorkRoleField


class DailyTotalsSchema(ResponseSchema):
    earned_ngwee = fields.Integer()
    job_count = fields.Integer()


class ActiveJobSchema(ResponseSchema):
    role = WorkRoleField()
    order = fields.Nested(OrderSummarySchema)


class WorkSummarySchema(ResponseSchema):
    """`shopper` and `courier` hold today's totals, or null unless that role is approved."""

    shopper = fields.Nested(DailyTotalsSchema, allow_none=True)
    courier = fields.Nested(DailyTotalsSchema, allow_none=True)
    active_job = fields.Nested(ActiveJobSchema, allow_none=True)
    # True while an order needs the caller's position, whether or not they are online.
    has_tracked_order = fields.Boolean()
