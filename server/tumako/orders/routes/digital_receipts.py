from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.orders import digital_receipts
from tumako.orders.schemas.digital_receipts import DigitalReceiptSchema

blueprint = create_protected_blueprint("digital_receipts", __name__)


@blueprint.get("/orders/<uuid:order_id>/digital-receipt")
@blueprint.output(DigitalReceiptSchema)
def get_digital_receipt(order_id: UUID) -> digital_receipts.DigitalReceipt:
    return digital_receipts.get_digital_receipt(get_caller_id(), order_id)
