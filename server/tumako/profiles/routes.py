from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.models import User
from tumako.accounts.schemas import UserSchema, UserUpdateSchema
from tumako.accounts.services import update_user
from tumako.core.schemas import Payload
from tumako.profiles.services import replace_profile_photo

blueprint = create_protected_blueprint("profiles", __name__)


@blueprint.patch("/me")
@blueprint.input(UserUpdateSchema)
@blueprint.output(UserSchema)
def update_me(json_data: Payload) -> User:
    """Set the caller's name, photo or current role. Setting `lastRole` also adds that role."""
    if "photo_id" in json_data:
        replace_profile_photo(get_caller_id(), json_data.pop("photo_id"))
    return update_user(get_caller_id(), **json_data)
