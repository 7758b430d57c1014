import unicodedata
from uuid import UUID

from tumako.accounts.models import Role, User
from tumako.accounts.schemas import UserSchema
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.errors import ConflictError, ForbiddenError, NotFoundError
from tumako.core.events import SocketEvent
from tumako.core.queries import lock_row

# Sent when someone other than the user changes their account, as an approval does.
ACCOUNT_UPDATED = SocketEvent("account:updated", UserSchema)


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def lock_user(user_id: UUID) -> User:
    user = lock_row(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def update_user(user_id: UUID, name: str | None = None, last_role: Role | None = None) -> User:
    user = lock_user(user_id)
    if name and (new_name := normalize_name(name)) != user.name:
        if user.verified:
            raise ConflictError(
                "name_locked", f"User {user_id} is verified, so name is read-only", field="name"
            )
        user.name = new_name
    if last_role:
        add_role(user, last_role)
        user.last_role = last_role
    return user


def correct_name(user_id: UUID, name: str) -> None:
    """Set `name` on an admin's behalf. A verified user stays verified."""
    user = lock_user(user_id)
    ensure_not_deleted(user)
    user.name = normalize_name(name)
    ACCOUNT_UPDATED.emit_to_users([user_id], user)


def normalize_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFC", name).split())


def add_role(user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]


def record_location_consent(user_id: UUID) -> User:
    user = lock_user(user_id)
    user.location_consent_at = user.location_consent_at or get_now()
    return user


def ensure_not_deleted(user: User) -> None:
    if user.is_deleted:
        raise ConflictError("account_deleted", f"User {user.id} has been deleted")


def ensure_not_suspended(user: User) -> None:
    if user.suspended_at:
        raise ForbiddenError("account_suspended", f"User {user.id} is suspended")


def ensure_wallet_not_blocked(user: User) -> None:
    """Refuse to debit a balance that a contradicted transfer may have inflated."""
    if user.withdrawals_blocked_at:
        raise ForbiddenError("withdrawals_blocked", f"The wallet of user {user.id} is blocked")


def ensure_can_trade(user: User) -> None:
    """Refuse a new order or job for a user who is suspended or has asked for deletion."""
    ensure_not_suspended(user)
    if user.deletion_requested_at:
        raise ForbiddenError("deletion_requested", f"User {user.id} has requested deletion")
