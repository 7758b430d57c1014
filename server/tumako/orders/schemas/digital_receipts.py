from marshmallow import fields

from tumako.core.schemas import EnumField, ResponseSchema
from tumako.gateways.interfaces import ProviderName
from tumako.orders.digital_receipts import ReceiptState
from tumako.orders.enums import OrderType, StoreType
from tumako.orders.schemas.parts import OrderItemSchema, OrderStoreSchema
from tumako.wallet.schemas import WalletTxnSchema


class ReceiptPaymentSchema(ResponseSchema):
    id = fields.UUID()
    amount_ngwee = fields.Integer()
    paid_at = fields.DateTime()
    provider = EnumField(ProviderName, allow_none=True)
    msisdn = fields.String(allow_none=True)
    external_ref = fields.String(allow_none=True)


class ReceiptOrderSchema(ResponseSchema):
    reference = fields.String()
    type = EnumField(OrderType)
    store = fields.Nested(OrderStoreSchema, allow_none=True)
    store_type = EnumField(StoreType, allow_none=True)
    items = fields.List(fields.Nested(OrderItemSchema))
    budget_cap_ngwee = fields.Integer(allow_none=True)
    subtotal_ngwee = fields.Integer()
    fee_ngwee = fields.Integer()


class DigitalReceiptSchema(ResponseSchema):
    order = fields.Nested(ReceiptOrderSchema)
    state = EnumField(ReceiptState)
    paid_at = fields.DateTime()
    total_ngwee = fields.Integer()
    net_paid_ngwee = fields.Integer()
    payments = fields.List(fields.Nested(ReceiptPaymentSchema))
    refunds = fields.List(fields.Nested(WalletTxnSchema))
