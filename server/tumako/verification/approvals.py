from uuid import UUID

from tumako.accounts.models import Role
from tumako.accounts.services import ACCOUNT_UPDATED, add_role, lock_user
from tumako.core.context import get_now
from tumako.core.errors import ForbiddenError
from tumako.core.queries import has_row
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.verification.models import ApplicationPurpose, ApplicationStatus, ShopperApplication


def approve_application(application: ShopperApplication) -> None:
    application.status = ApplicationStatus.APPROVED
    application.reviewed_at = get_now()
    user = lock_user(application.user_id)
    user.verified = True
    role = None if application.purpose == ApplicationPurpose.BADGE else Role(application.purpose)
    if role:
        add_role(user, role)
    notify_user(user.id, NotificationType.APPLICATION_APPROVED, role)
    ACCOUNT_UPDATED.emit_to_users([user.id], user)


def is_approved(user_id: UUID, role: Role) -> bool:
    """Return whether the user may work in `role`, which is shopper or courier."""
    return has_row(
        ShopperApplication.user_id == user_id,
        ShopperApplication.purpose == ApplicationPurpose(role),
        ShopperApplication.status == ApplicationStatus.APPROVED,
    )


def ensure_approved(user_id: UUID, role: Role) -> None:
    if not is_approved(user_id, role):
        raise ForbiddenError("not_approved", f"User {user_id} is not an approved {role}")
