from marshmallow import fields

from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import EnumField, ResponseSchema
from tumako.orders.enums import OrderAction
from tumako.orders.schemas.orders import OrderSummarySchema
from tumako.orders.schemas.parts import DestinationSchema
from tumako.orders.vendor_listing import OrderStage


class VendorOrderQuerySchema(PageQuerySchema):
    stage = EnumField(OrderStage, required=True)


class VendorOrderSchema(OrderSummarySchema):
    allowed_actions = fields.List(EnumField(OrderAction))
    destination = fields.Nested(DestinationSchema, allow_none=True)
    offered_at = fields.DateTime(attribute="order.offered_at", allow_none=True)


class VendorOrderPageSchema(PageSchema):
    items = fields.List(fields.Nested(VendorOrderSchema))


class VendorOrderCountsSchema(ResponseSchema):
    new = fields.Integer()
    preparing = fields.Integer()
    ready = fields.Integer()
