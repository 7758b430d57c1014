"""Provider callbacks.

MTN signs none and Airtel's signature is optional, so no callback is trusted: it only causes a
status query for the reference that it names. The response does not reveal whether that exists.
"""

from uuid import UUID

from flask import request

from tumako.core.blueprints import ApiBlueprint
from tumako.core.rate_limits import limiter
from tumako.gateways.provider_client import get_json_text
from tumako.reconciliation.services import find_transfer, requery_transfer

MTN_CALLBACK_PATH = "/callbacks/mtn"
AIRTEL_CALLBACK_PATH = "/callbacks/airtel"

blueprint = ApiBlueprint("callbacks", __name__, enable_openapi=False)


def parse_reference() -> UUID | None:
    body = request.get_json(force=True, silent=True)
    try:
        return UUID(get_json_text(body, "externalId") or get_json_text(body, "transaction", "id"))
    except ValueError:
        return None


@blueprint.route(MTN_CALLBACK_PATH, methods=["POST", "PUT"])
@blueprint.post(AIRTEL_CALLBACK_PATH)
@limiter.limit("10 per minute", key_func=lambda: str(parse_reference()))
def receive_callback() -> dict[str, str]:
    reference = parse_reference()
    if reference and find_transfer(reference):
        requery_transfer(reference)
    return {}
