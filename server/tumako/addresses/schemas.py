from marshmallow import fields

from tumako.core.schemas import PinSchema, ResponseSchema, TextField


class DeliveryAddressSchema(PinSchema):
    address = TextField(required=True, min_length=3, max_length=300)


class AddressDetailsSchema(DeliveryAddressSchema):
    label = TextField(required=True, max_length=30)


class AddressSchema(ResponseSchema):
    id = fields.String()
    label = fields.String()
    address = fields.String()
    neighbourhood = fields.String(allow_none=True)
    lat = fields.Float()
    lng = fields.Float()


class AddressListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AddressSchema))
    max_address_count = fields.Integer()
