from marshmallow import fields

from tumako.core.paging import PageQuerySchema, PageSchema
from tumako.core.schemas import EnumField, ResponseSchema
from tumako.wallet.models import EntryKind, EntryReason, EntryStatus


class WalletTxnSchema(ResponseSchema):
    id = fields.UUID()
    kind = EnumField(EntryKind)
    reason = EnumField(EntryReason)
    amount_ngwee = fields.Integer()
    status = EnumField(EntryStatus)
    order_id = fields.UUID(allow_none=True)
    order_reference = fields.String(allow_none=True)
    available_at = fields.DateTime(allow_none=True)
    is_held = fields.Boolean()
    created_at = fields.DateTime()


class WalletTxnQuerySchema(PageQuerySchema):
    kind = EnumField(EntryKind)


class WalletTxnPageSchema(PageSchema):
    items = fields.List(fields.Nested(WalletTxnSchema))


class WalletSchema(ResponseSchema):
    available_ngwee = fields.Integer()
    pending_ngwee = fields.Integer()
    next_credit = fields.Nested(WalletTxnSchema, allow_none=True)
