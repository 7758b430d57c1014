"""Who may apply, and what they must provide."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.local_time import LUSAKA, get_day_start, get_local_date
from tumako.core.queries import insert_row
from tumako.verification.models import ApplicationPurpose, ApplicationStatus, ShopperApplication


def calculate_age(dob: date) -> int:
    """Return whole years today in Lusaka. In a common year, 29 February counts as 1 March."""
    today = get_local_date()
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - is_before_birthday


def is_under_age(dob: date | None) -> bool:
    return dob is not None and calculate_age(dob) < get_settings().earner_min_age


def get_reapply_time(application: ShopperApplication) -> datetime | None:
    """Return the start of the Lusaka day on which a rejected applicant may apply again."""
    if application.status != ApplicationStatus.REJECTED or application.reviewed_at is None:
        return None
    rejection_date = application.reviewed_at.astimezone(LUSAKA).date()
    reapply_date = rejection_date + timedelta(days=get_settings().reapply_delay_days)
    return get_day_start(reapply_date).astimezone(UTC)


@dataclass(frozen=True)
class ApplicationHistory:
    user_id: UUID
    # Newest first.
    applications: list[ShopperApplication]

    def find_latest(self, purpose: ApplicationPurpose) -> ShopperApplication | None:
        return next((row for row in self.applications if row.purpose == purpose), None)

    def find_identity_source(self) -> ShopperApplication | None:
        """Return the application whose identity data a new one reuses: approved, else in review."""
        by_status = {row.status: row for row in self.applications}
        return by_status.get(ApplicationStatus.APPROVED) or by_status.get(
            ApplicationStatus.SUBMITTED
        )

    def find_refusal(self, purpose: ApplicationPurpose) -> ConflictError | None:
        """Return the error that prevents applying for `purpose` now, if there is one."""
        latest = self.find_latest(purpose)
        if latest is None or latest.status == ApplicationStatus.DRAFT:
            return None
        reapply_at = get_reapply_time(latest)
        if reapply_at is None:
            return ConflictError(
                "already_applied", f"The {purpose} application {latest.id} is {latest.status}"
            )
        if get_now() < reapply_at:
            return ConflictError(
                "reapply_too_early",
                f"A new {purpose} application is allowed from {reapply_at.isoformat()}",
                reapply_at=reapply_at.isoformat(),
            )
        return None


def load_history(user_id: UUID) -> ApplicationHistory:
    statement = (
        select(ShopperApplication)
        .filter_by(user_id=user_id)
        .order_by(ShopperApplication.created_at.desc())
    )
    return ApplicationHistory(user_id, list(db.session.scalars(statement)))


def get_or_create_draft(
    history: ApplicationHistory, purpose: ApplicationPurpose
) -> ShopperApplication:
    """The caller must have locked the user before loading `history`."""
    if refusal := history.find_refusal(purpose):
        raise refusal
    latest = history.find_latest(purpose)
    if latest and latest.status == ApplicationStatus.DRAFT:
        return latest
    return insert_row(ShopperApplication(user_id=history.user_id, purpose=purpose))
