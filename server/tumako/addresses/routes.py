from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.addresses import services
from tumako.addresses.models import Address
from tumako.addresses.schemas import AddressDetailsSchema, AddressListSchema, AddressSchema
from tumako.core.context import get_settings
from tumako.core.schemas import Payload

blueprint = create_protected_blueprint("addresses", __name__)


@blueprint.get("/addresses")
@blueprint.output(AddressListSchema)
def list_addresses() -> Payload:
    return {
        "items": services.list_addresses(get_caller_id()),
        "max_address_count": get_settings().saved_address_max_count,
    }


@blueprint.put("/addresses/<address_id>")
@blueprint.input(AddressDetailsSchema)
@blueprint.output(AddressSchema)
def save_address(address_id: str, json_data: Payload) -> Address:
    return services.save_address(get_caller_id(), address_id, **json_data)


@blueprint.delete("/addresses/<address_id>")
@blueprint.output({}, status_code=204)
def delete_address(address_id: str) -> str:
    services.delete_address(get_caller_id(), address_id)
    return ""
