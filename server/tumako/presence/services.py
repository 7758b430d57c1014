from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from tumako.accounts.models import Role, User
from tumako.accounts.services import ACCOUNT_UPDATED, ensure_can_trade, lock_user
from tumako.accounts.sessions import user_signed_out
from tumako.core.codes import generate_code
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError, ForbiddenError, RateLimitError
from tumako.core.events import SocketEvent
from tumako.core.geo import Point
from tumako.core.queries import has_row, insert_row
from tumako.presence.models import ShopperPresence
from tumako.presence.schemas import PresenceSchema
from tumako.verification.approvals import ensure_approved

PRESENCE_CHANGED = SocketEvent("presence:changed", PresenceSchema)


def get_stale_cutoff() -> datetime:
    return get_now() - get_settings().presence_timeout


# Built once, because every position update or feed request runs one of them.
LOCK_PRESENCE = (
    select(ShopperPresence)
    .filter_by(user_id=bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
IS_ONLINE = ShopperPresence.online & (
    ShopperPresence.updated_at > bindparam("stale_cutoff", callable_=get_stale_cutoff)
)
SELECT_ONLINE_POINT = (
    select(ShopperPresence.lat, ShopperPresence.lng)
    .filter_by(user_id=bindparam("user_id"), role=bindparam("role"))
    .where(IS_ONLINE)
    .execution_options(prepare=True)
)


def go_online(user_id: UUID, role: Role, point: Point) -> ShopperPresence:
    user = lock_user(user_id)
    ensure_can_trade(user)
    ensure_approved(user_id, role)
    ensure_location_consent(user)
    presence = lock_or_create_presence(user, role)
    store_position(presence, point, get_now())
    presence.role = role
    presence.online = True
    presence.expired_at = None
    if role == Role.COURIER and presence.courier_code is None:
        presence.courier_code = generate_courier_code()
    PRESENCE_CHANGED.emit_to_users([user_id], presence)
    return presence


def go_offline(user_id: UUID, expired_at: datetime | None = None) -> ShopperPresence | None:
    presence = lock_presence(user_id)
    if presence and presence.online:
        presence.online = False
        presence.expired_at = expired_at
        PRESENCE_CHANGED.emit_to_users([user_id], presence)
    return presence


@user_signed_out.connect
def stop_sharing_location(user_id: UUID) -> None:
    """Set the user offline and erase their position, also during a job."""
    presence = go_offline(user_id)
    if presence:
        presence.lat = presence.lng = presence.recorded_at = None


def withdraw_location_consent(user_id: UUID) -> User:
    user = lock_user(user_id)
    user.location_consent_at = None
    stop_sharing_location(user_id)
    ACCOUNT_UPDATED.emit_to_users([user_id], user)
    return user


def ensure_location_consent(user: User) -> None:
    if user.location_consent_at is None:
        raise ForbiddenError(
            "location_consent_required", f"User {user.id} has not consented to location sharing"
        )


def lock_presence(user_id: UUID) -> ShopperPresence | None:
    return db.session.scalar(LOCK_PRESENCE, {"user_id": user_id})


def lock_or_create_presence(locked_user: User, initial_role: Role) -> ShopperPresence:
    return lock_presence(locked_user.id) or insert_row(
        ShopperPresence(user_id=locked_user.id, role=initial_role, updated_at=get_now())
    )


def store_position(presence: ShopperPresence, point: Point, recorded_at: datetime) -> bool:
    """Store `point` on a locked `presence`. Return False if it is stale or superseded."""
    if recorded_at <= get_stale_cutoff():
        return False
    record_update(presence, has_moved=point != presence.point)
    # A phone whose clock runs ahead must not block its own later positions.
    recorded_at = min(recorded_at, presence.updated_at)
    if presence.recorded_at and recorded_at < presence.recorded_at:
        return False
    presence.lat, presence.lng = point
    presence.recorded_at = recorded_at
    return True


def record_update(presence: ShopperPresence, has_moved: bool) -> None:
    """Limit position changes, because each one tests a point against every offer's radius."""
    now, limit = get_now(), get_settings().position_changes_per_minute
    if now.timestamp() // 60 != presence.updated_at.timestamp() // 60:
        presence.change_count = 0
    presence.updated_at = now
    if not has_moved:
        return
    if presence.change_count >= limit:
        raise RateLimitError(
            "rate_limited",
            f"A position may change {limit} times per minute",
            retry_after_seconds=60 - now.second,
        )
    presence.change_count += 1


def get_online_point(user_id: UUID, role: Role) -> Point:
    """Return the last position of a user who is online in `role`."""
    parameters = {"user_id": user_id, "role": role}
    coordinates = db.session.connection().execute(SELECT_ONLINE_POINT, parameters).first()
    if coordinates is None:
        raise ConflictError("not_online", f"User {user_id} is not online as a {role}")
    return Point._make(coordinates)


def generate_courier_code() -> str:
    code = generate_code(6)
    while has_row(ShopperPresence.courier_code == code):
        code = generate_code(6)
    return code


def rotate_courier_code(presence: ShopperPresence) -> None:
    presence.courier_code = generate_courier_code()
    PRESENCE_CHANGED.emit_to_users([presence.user_id], presence)
