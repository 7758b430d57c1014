from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from tumako.accounts.models import Role, User
from tumako.accounts.services import ensure_can_trade, lock_user
from tumako.core.codes import generate_code
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError, ForbiddenError
from tumako.core.events import SocketEvent
from tumako.core.geo import Point
from tumako.core.queries import has_row, lock_row
from tumako.presence.models import ShopperPresence
from tumako.presence.schemas import PresenceSchema
from tumako.verification.approvals import ensure_approved

PRESENCE_CHANGED = SocketEvent("presence:changed", PresenceSchema)


def go_online(user_id: UUID, role: Role, point: Point) -> ShopperPresence:
    user = lock_user(user_id)
    ensure_can_trade(user)
    ensure_approved(user_id, role)
    ensure_location_consent(user)
    presence = store_position(user_id, role, point, get_now())
    presence.role = role
    presence.online = True
    if role == Role.COURIER and presence.courier_code is None:
        presence.courier_code = generate_courier_code()
    PRESENCE_CHANGED.emit_to_users([user_id], presence)
    return presence


def go_offline(user_id: UUID) -> ShopperPresence | None:
    presence = lock_row(ShopperPresence, user_id)
    if presence and presence.online:
        presence.online = False
        PRESENCE_CHANGED.emit_to_users([user_id], presence)
    return presence


def ensure_location_consent(user: User) -> None:
    if user.location_consent_at is None:
        raise ForbiddenError(
            "location_consent_required", f"User {user.id} has not consented to location sharing"
        )


def store_position(
    user_id: UUID, role: Role, point: Point, recorded_at: datetime
) -> ShopperPresence:
    """Store a position, unless a newer one arrived first. `role` applies to a new row only."""
    now = get_now()
    # A phone whose clock runs ahead must not block its own later positions.
    recorded_at = min(recorded_at, now)
    presence = lock_row(ShopperPresence, user_id)
    if presence is None:
        presence = ShopperPresence(user_id=user_id, role=role, recorded_at=recorded_at)
        db.session.add(presence)
    presence.updated_at = now
    if recorded_at >= presence.recorded_at:
        presence.lat, presence.lng = point
        presence.recorded_at = recorded_at
    return presence


def get_stale_cutoff() -> datetime:
    return get_now() - get_settings().presence_timeout


def build_online_filter(role: Role) -> ColumnElement[bool]:
    return and_(
        ShopperPresence.online,
        ShopperPresence.role == role,
        ShopperPresence.updated_at > get_stale_cutoff(),
    )


def get_online_presence(user_id: UUID, role: Role) -> ShopperPresence:
    presence = db.session.scalar(
        select(ShopperPresence).filter_by(user_id=user_id).where(build_online_filter(role))
    )
    if presence is None:
        raise ConflictError("not_online", f"User {user_id} is not online as a {role}")
    return presence


def generate_courier_code() -> str:
    code = generate_code(6)
    while has_row(ShopperPresence.courier_code == code):
        code = generate_code(6)
    return code


def rotate_courier_code(presence: ShopperPresence) -> None:
    presence.courier_code = generate_courier_code()
    PRESENCE_CHANGED.emit_to_users([presence.user_id], presence)
