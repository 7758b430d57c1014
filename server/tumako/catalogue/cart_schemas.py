from typing import Any

from marshmallow import fields, post_load
from marshmallow.validate import Length, Range

from tumako.catalogue.carts import CartLine, LineProblem, StoreProblem
from tumako.catalogue.schemas import StoreSummarySchema
from tumako.catalogue.vendor_schemas import validate_distinct_ids
from tumako.core.schemas import (
    EnumField,
    NgweeField,
    Payload,
    PinSchema,
    RequestSchema,
    ResponseSchema,
)

MAX_LINE_COUNT = 50
MAX_LINE_QUANTITY = 99


def validate_distinct_products(lines: list[CartLine]) -> None:
    validate_distinct_ids([line.product_id for line in lines])


class CartLineSchema(RequestSchema):
    product_id = fields.UUID(required=True)
    quantity = fields.Integer(required=True, strict=True, validate=Range(1, MAX_LINE_QUANTITY))
    seen_price_ngwee = NgweeField()

    @post_load
    def build_line(self, data: Payload, **_kwargs: Any) -> CartLine:
        return CartLine(**data)


class CartSchema(PinSchema):
    store_id = fields.UUID(required=True)
    lines = fields.List(
        fields.Nested(CartLineSchema),
        required=True,
        validate=[Length(1, MAX_LINE_COUNT), validate_distinct_products],
    )


class QuotedLineSchema(ResponseSchema):
    """priceNgwee is null for a removed product."""

    product_id = fields.UUID(attribute="line.product_id")
    price_ngwee = fields.Integer(allow_none=True)
    has_price_changed = fields.Boolean()
    stock = fields.Integer()
    is_low_stock = fields.Boolean()
    total_ngwee = fields.Integer()
    problem = EnumField(LineProblem, allow_none=True)


class CartQuoteSchema(ResponseSchema):
    """feeNgwee is null beyond the delivery range."""

    store = fields.Nested(StoreSummarySchema)
    store_problem = EnumField(StoreProblem, allow_none=True)
    lines = fields.List(fields.Nested(QuotedLineSchema))
    distance_meters = fields.Integer()
    subtotal_ngwee = fields.Integer()
    fee_ngwee = fields.Integer(allow_none=True)
    total_ngwee = fields.Integer()
    is_available = fields.Boolean()
