from marshmallow import fields
from marshmallow.validate import Length, OneOf, Range

from tumako.addresses.schemas import DeliveryAddressSchema
from tumako.core.paging import PageQuerySchema
from tumako.core.schemas import (
    DigitCodeField,
    EnumField,
    NgweeField,
    PhoneField,
    RequestSchema,
    TextField,
)
from tumako.gateways.interfaces import ProviderName
from tumako.orders.enums import StoreType


class OrderQuerySchema(PageQuerySchema):
    role = fields.String(
        load_default="customer", validate=OneOf(["customer", "shopper", "courier"])
    )
    is_open = fields.Boolean()


class RequestQuoteQuerySchema(RequestSchema):
    item_count = fields.Integer(required=True, validate=Range(min=1))
    budget_cap_ngwee = fields.Integer(required=True)


class ShoppingRequestSchema(DeliveryAddressSchema):
    store_type = EnumField(StoreType, required=True)
    items = fields.List(TextField(max_length=120), required=True, validate=Length(min=1))
    budget_cap_ngwee = NgweeField(required=True)
    preferred_store = TextField(min_length=0, max_length=80)


class PaymentRequestSchema(RequestSchema):
    """`provider` and `phone` are needed unless the wallet covers the whole amount."""

    use_wallet = fields.Boolean()
    provider = EnumField(ProviderName)
    phone = PhoneField()
    cap_raise_id = fields.UUID()


class CancellationSchema(RequestSchema):
    reason = TextField(min_length=0, max_length=300)


class ReasonSchema(RequestSchema):
    reason = TextField(required=True, max_length=300)


class ItemMarkSchema(RequestSchema):
    status = fields.String(required=True, validate=OneOf(["found", "missing", "pending"]))
    price_ngwee = NgweeField(minimum=0)


class SubstituteProposalSchema(RequestSchema):
    name = TextField(required=True, max_length=120)
    price_ngwee = NgweeField(required=True)
    photo_id = fields.UUID()
    keep_photo = fields.Boolean()


class SubstituteAnswerSchema(RequestSchema):
    is_approved = fields.Boolean(required=True)
    proposed_at = fields.AwareDateTime(required=True)


class NewReceiptSchema(RequestSchema):
    photo_id = fields.UUID(required=True)
    amount_ngwee = NgweeField(required=True)
    is_declared = fields.Boolean()


class NewCapRaiseSchema(RequestSchema):
    new_cap_ngwee = NgweeField(required=True)
    note = TextField(min_length=0, max_length=300)


class HandoverSchema(RequestSchema):
    courier_code = DigitCodeField(6, required=True)
    photo_id = fields.UUID(required=True)


class DeliveryConfirmationSchema(RequestSchema):
    code = DigitCodeField(4, required=True)


class CallPermissionSchema(RequestSchema):
    is_call_allowed = fields.Boolean(required=True)
