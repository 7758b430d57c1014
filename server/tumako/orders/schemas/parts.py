"""The parts of an order response."""

from marshmallow import fields

from tumako.core.schemas import EnumField, ResponseSchema
from tumako.gateways.interfaces import FailureReason, ProviderName
from tumako.orders.enums import CapRaiseStatus, ItemStatus, OrderAction, OrderStatus
from tumako.payments.models import TransferStatus


class PointSchema(ResponseSchema):
    lat = fields.Float()
    lng = fields.Float()


class DestinationSchema(PointSchema):
    address = fields.String()


class PositionSchema(PointSchema):
    recorded_at = fields.DateTime()


class OrderStoreSchema(PointSchema):
    id = fields.UUID()
    name = fields.String()
    logo_url = fields.String(allow_none=True)


class ItemPreviewSchema(ResponseSchema):
    name = fields.String()
    quantity = fields.Integer()
    photo_url = fields.String(allow_none=True)


class OrderItemSchema(ItemPreviewSchema):
    id = fields.UUID()
    product_id = fields.UUID(allow_none=True)
    price_ngwee = fields.Integer(allow_none=True)
    status = EnumField(ItemStatus)
    substitute_name = fields.String(allow_none=True)
    substitute_photo_url = fields.String(allow_none=True)
    substitute_proposed_at = fields.DateTime(allow_none=True)
    substitute_deadline_at = fields.DateTime(allow_none=True)


class ReceiptSchema(ResponseSchema):
    id = fields.UUID()
    image_url = fields.String(allow_none=True)
    amount_ngwee = fields.Integer()
    is_declared = fields.Boolean()
    created_at = fields.DateTime()


class CapRaiseSchema(ResponseSchema):
    id = fields.UUID()
    status = EnumField(CapRaiseStatus)
    new_cap_ngwee = fields.Integer()
    increase_ngwee = fields.Integer()
    due_ngwee = fields.Integer()
    note = fields.String(allow_none=True)
    created_at = fields.DateTime()


class OrderEventSchema(ResponseSchema):
    action = EnumField(OrderAction)
    status = EnumField(OrderStatus)
    created_at = fields.DateTime()


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    cap_raise_id = fields.UUID(allow_none=True)
    provider = EnumField(ProviderName)
    msisdn = fields.String()
    amount_ngwee = fields.Integer()
    status = EnumField(TransferStatus)
    failure_reason = EnumField(FailureReason, allow_none=True)
    created_at = fields.DateTime()
