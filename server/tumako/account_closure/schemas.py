from marshmallow import fields

from tumako.accounts.models import Role
from tumako.core.schemas import EnumField, PhoneField, RequestSchema, ResponseSchema
from tumako.gateways.interfaces import ProviderName


class ClosingPayoutSchema(RequestSchema):
    provider = EnumField(ProviderName, required=True)
    phone = PhoneField(required=True)


class BlockingOrderSchema(ResponseSchema):
    id = fields.UUID()
    reference = fields.String()
    role = EnumField(Role)


class DeletionBlockersSchema(ResponseSchema):
    is_empty = fields.Boolean()
    active_orders = fields.List(fields.Nested(BlockingOrderSchema))
    disputed_orders = fields.List(fields.Nested(BlockingOrderSchema))
    has_indirect_order = fields.Boolean()
    available_ngwee = fields.Integer()
    is_balance_below_minimum = fields.Boolean()
    pending_ngwee = fields.Integer()
    has_unresolved_transfer = fields.Boolean()
    is_wallet_blocked = fields.Boolean()


class DeletionStateSchema(ResponseSchema):
    requested_at = fields.DateTime(allow_none=True)
    is_cancellable = fields.Boolean()
    is_closing_payout_due = fields.Boolean()
    has_failed_closing_payout = fields.Boolean()
    blockers = fields.Nested(DeletionBlockersSchema)
