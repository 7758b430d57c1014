from marshmallow import fields
from marshmallow.validate import OneOf

from tumako.accounts.models import Role
from tumako.core.schemas import CoordinatesSchema, EnumField, ResponseSchema


class WorkRoleField(fields.String):
    """A role that goes online."""

    def __init__(self) -> None:
        super().__init__(required=True, validate=OneOf(["shopper", "courier"]))


class GoOnlineSchema(CoordinatesSchema):
    role = WorkRoleField()


class PositionUpdateSchema(CoordinatesSchema):
    recorded_at = fields.AwareDateTime(required=True)


class PresenceSchema(ResponseSchema):
    online = fields.Boolean(dump_default=False)
    role = EnumField(Role, allow_none=True, dump_default=None)
    updated_at = fields.DateTime(allow_none=True, dump_default=None)
    expired_at = fields.DateTime(allow_none=True, dump_default=None)
    courier_code = fields.String(allow_none=True, dump_default=None)
