"""An admin's decision on an application, and what it permits."""

from uuid import UUID

from tumako.accounts.models import Role
from tumako.accounts.services import ACCOUNT_UPDATED, add_role, lock_user
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.core.errors import ConflictError, ForbiddenError, NotFoundError
from tumako.core.queries import has_row
from tumako.notifications.models import NotificationType
from tumako.notifications.services import notify_user
from tumako.verification.models import ApplicationPurpose, ApplicationStatus, ShopperApplication


def get_reviewable_application(application_id: UUID) -> ShopperApplication:
    """Return an application that an admin may read, which excludes drafts."""
    application = db.session.get(ShopperApplication, application_id)
    if application is None or application.status == ApplicationStatus.DRAFT:
        raise NotFoundError("application", application_id)
    return application


def lock_submitted_application(application_id: UUID) -> ShopperApplication:
    """Lock an application for a decision. Its user's row guards all of that user's applications."""
    application = get_reviewable_application(application_id)
    lock_user(application.user_id)
    db.session.refresh(application)
    if application.status != ApplicationStatus.SUBMITTED:
        raise ConflictError(
            "application_already_reviewed",
            f"Application {application_id} is already {application.status}",
        )
    return application


def approve_application(application: ShopperApplication) -> None:
    user = lock_user(application.user_id)
    application.status = ApplicationStatus.APPROVED
    application.reviewed_at = get_now()
    user.verified = True
    user.dob = application.dob
    if application.role:
        add_role(user, application.role)
    notify_user(user.id, NotificationType.APPLICATION_APPROVED, application.role)
    ACCOUNT_UPDATED.emit_to_users([user.id], user)


def reject_application(application: ShopperApplication, review_note: str) -> None:
    application.status = ApplicationStatus.REJECTED
    application.reviewed_at = get_now()
    application.review_note = review_note
    notify_user(application.user_id, NotificationType.APPLICATION_REJECTED, application.role)
    ACCOUNT_UPDATED.emit_to_users([application.user_id], application.user)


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
