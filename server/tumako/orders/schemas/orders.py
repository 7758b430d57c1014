"""Serialises an `OrderView`. A field read from `order.` is the same for every party."""

from marshmallow import fields

from tumako.accounts.schemas import PublicUserSchema
from tumako.core.paging import PageSchema
from tumako.core.schemas import EnumField, ResponseSchema
from tumako.orders.enums import CloseReason, OrderAction, OrderStatus, OrderType, Party, StoreType
from tumako.orders.schemas.parts import (
    CapRaiseSchema,
    DestinationSchema,
    ItemPreviewSchema,
    OrderEventSchema,
    OrderItemSchema,
    OrderStoreSchema,
    PaymentSchema,
    PointSchema,
    PositionSchema,
    ReceiptSchema,
)
from tumako.wallet.schemas import WalletTxnSchema


class RequestQuoteSchema(ResponseSchema):
    fee_ngwee = fields.Integer()
    total_ngwee = fields.Integer()


class OrderSummarySchema(ResponseSchema):
    id = fields.UUID(attribute="order.id")
    reference = fields.String(attribute="order.reference")
    type = EnumField(OrderType, attribute="order.type")
    status = EnumField(OrderStatus, attribute="order.status")
    store = fields.Nested(OrderStoreSchema, attribute="order.store", allow_none=True)
    store_type = EnumField(StoreType, attribute="order.store_type", allow_none=True)
    customer_name = fields.String(attribute="order.customer.public_name")
    neighbourhood = fields.String(attribute="order.neighbourhood", allow_none=True)
    item_count = fields.Integer(attribute="order.item_count")
    total_ngwee = fields.Integer(attribute="order.total_ngwee")
    refund_ngwee = fields.Integer(attribute="order.refund_ngwee")
    created_at = fields.DateTime(attribute="order.created_at")
    deadline_at = fields.DateTime(attribute="order.deadline_at", allow_none=True)
    abandoned_at = fields.DateTime(attribute="order.abandoned_at", allow_none=True)
    closed_at = fields.DateTime(attribute="order.closed_at", allow_none=True)
    is_settled_as_delivered = fields.Boolean(attribute="order.is_settled_as_delivered")

    earning_ngwee = fields.Integer(allow_none=True)
    preview_items = fields.List(fields.Nested(ItemPreviewSchema))


class OrderPageSchema(PageSchema):
    items = fields.List(fields.Nested(OrderSummarySchema))


class OrderSchema(OrderSummarySchema):
    revision = fields.Integer(attribute="order.revision")
    customer = fields.Nested(PublicUserSchema, attribute="order.customer")
    vendor = fields.Nested(PublicUserSchema, attribute="order.vendor", allow_none=True)
    shopper = fields.Nested(PublicUserSchema, attribute="order.shopper", allow_none=True)
    courier = fields.Nested(PublicUserSchema, attribute="order.courier", allow_none=True)
    preferred_store = fields.String(attribute="order.preferred_store", allow_none=True)
    budget_cap_ngwee = fields.Integer(attribute="order.budget_cap_ngwee", allow_none=True)
    subtotal_ngwee = fields.Integer(attribute="order.subtotal_ngwee")
    fee_ngwee = fields.Integer(attribute="order.fee_ngwee")
    due_ngwee = fields.Integer(attribute="order.due_ngwee")
    events = fields.List(fields.Nested(OrderEventSchema))
    receipts = fields.List(fields.Nested(ReceiptSchema))
    handover_photo_url = fields.String(attribute="order.handover_photo_url", allow_none=True)
    is_delivery_code_locked = fields.Boolean(attribute="order.is_delivery_code_locked")
    is_call_allowed = fields.Boolean(attribute="order.is_call_allowed")
    paid_at = fields.DateTime(attribute="order.paid_at", allow_none=True)
    offered_at = fields.DateTime(attribute="order.offered_at", allow_none=True)
    overdue_at = fields.DateTime(attribute="order.overdue_at", allow_none=True)
    close_reason = EnumField(CloseReason, attribute="order.close_reason", allow_none=True)
    close_note = fields.String(attribute="order.close_note", allow_none=True)

    parties = fields.List(EnumField(Party))
    allowed_actions = fields.List(EnumField(OrderAction))
    items = fields.List(fields.Nested(OrderItemSchema))
    cap_raises = fields.List(fields.Nested(CapRaiseSchema))
    destination = fields.Nested(DestinationSchema, allow_none=True)
    pickup = fields.Nested(PointSchema, allow_none=True)
    position = fields.Nested(PositionSchema, allow_none=True)
    delivery_code = fields.String(allow_none=True)
    customer_phone = fields.String(allow_none=True)
    payment = fields.Nested(PaymentSchema, allow_none=True)
    delivery_earning_ngwee = fields.Integer(allow_none=True)
    commission_ngwee = fields.Integer(allow_none=True)
    wallet_entries = fields.List(fields.Nested(WalletTxnSchema))
