from marshmallow import fields

from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import EnumField, NgweeField, PhoneField, RequestSchema, ResponseSchema
from tumako.gateways.interfaces import FailureReason, ProviderName
from tumako.wallet.models import EntryKind, EntryReason, EntryStatus


class NewWithdrawalSchema(RequestSchema):
    provider = EnumField(ProviderName, required=True)
    phone = PhoneField(required=True)
    amount_ngwee = NgweeField(required=True)


class WithdrawalSchema(ResponseSchema):
    id = fields.UUID()
    provider = EnumField(ProviderName)
    msisdn = fields.String()
    external_ref = fields.String(allow_none=True)
    failure_reason = EnumField(FailureReason, allow_none=True)
    completed_at = fields.DateTime(allow_none=True)


class WalletTxnSchema(ResponseSchema):
    id = fields.UUID()
    kind = EnumField(EntryKind)
    reason = EnumField(EntryReason)
    amount_ngwee = fields.Integer()
    deducted_ngwee = fields.Integer()
    status = EnumField(EntryStatus)
    order_id = fields.UUID(allow_none=True)
    order_reference = fields.String(allow_none=True)
    available_at = fields.DateTime(allow_none=True)
    is_held = fields.Boolean()
    withdrawal = fields.Nested(WithdrawalSchema, allow_none=True)
    created_at = fields.DateTime()


class WalletTxnQuerySchema(PageQuerySchema):
    kind = EnumField(EntryKind)


class WalletTxnPageSchema(PageSchema):
    items = fields.List(fields.Nested(WalletTxnSchema))


class WithdrawalLimitsSchema(ResponseSchema):
    min_ngwee = fields.Integer()
    daily_max_ngwee = fields.Integer()
    remaining_today_ngwee = fields.Integer()
    is_blocked = fields.Boolean()


class WalletSchema(ResponseSchema):
    available_ngwee = fields.Integer()
    pending_ngwee = fields.Integer()
    next_credit = fields.Nested(WalletTxnSchema, allow_none=True)
    withdrawal_limits = fields.Nested(WithdrawalLimitsSchema)
