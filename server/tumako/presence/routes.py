from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.models import Role, User
from tumako.accounts.schemas import UserSchema
from tumako.core.database import db
from tumako.core.geo import Point
from tumako.core.schemas import Payload
from tumako.presence import services
from tumako.presence.models import ShopperPresence
from tumako.presence.schemas import GoOnlineSchema, PresenceSchema

blueprint = create_protected_blueprint("presence", __name__)


@blueprint.get("/presence")
@blueprint.output(PresenceSchema)
def get_presence() -> ShopperPresence | None:
    return db.session.get(ShopperPresence, get_caller_id())


@blueprint.put("/presence")
@blueprint.input(GoOnlineSchema)
@blueprint.output(PresenceSchema)
def go_online(json_data: Payload) -> ShopperPresence:
    point = Point(json_data["lat"], json_data["lng"])
    return services.go_online(get_caller_id(), Role(json_data["role"]), point)


@blueprint.delete("/presence")
@blueprint.output(PresenceSchema)
def go_offline() -> ShopperPresence | None:
    return services.go_offline(get_caller_id())


@blueprint.delete("/me/location-consent")
@blueprint.output(UserSchema)
def withdraw_location_consent() -> User:
    """Withdraw consent, which also sets the caller offline and erases their position."""
    return services.withdraw_location_consent(get_caller_id())
