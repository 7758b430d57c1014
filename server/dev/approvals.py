"""Approves the caller as a shopper or courier without an application review."""

from uuid import UUID

from marshmallow import fields
from marshmallow.validate import OneOf

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.queries import insert_row
from tumako.core.schemas import Payload, RequestSchema
from tumako.verification.approvals import approve_application
from tumako.verification.models import ApplicationPurpose, ShopperApplication

blueprint = create_protected_blueprint("dev_approvals", __name__)
blueprint.enable_openapi = False


class ApprovalSchema(RequestSchema):
    role = fields.String(required=True, validate=OneOf(["shopper", "courier"]))


def approve_earner(user_id: UUID, purpose: ApplicationPurpose) -> None:
    approve_application(insert_row(ShopperApplication(user_id=user_id, purpose=purpose)))


@blueprint.post("/dev/approvals")
@blueprint.input(ApprovalSchema)
def approve_caller(json_data: Payload) -> Payload:
    approve_earner(get_caller_id(), ApplicationPurpose(json_data["role"]))
    return json_data
