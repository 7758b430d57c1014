"""Alerts for the admin."""

from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert

from tumako.core.context import get_now
from tumako.core.database import db
from tumako.notifications.models import AdminAlert, AlertKind

RESOLVE_ALERTS = update(AdminAlert).where(
    AdminAlert.subject_id == bindparam("resolved_subject_id"),
    AdminAlert.kind.in_(bindparam("kinds")),
    AdminAlert.resolved_at.is_(None),
)


def alert_admin(kind: AlertKind, subject_id: UUID, message: str) -> None:
    """Open an alert, unless one of this kind is open for the subject. No personal data."""
    db.session.execute(
        insert(AdminAlert)
        .values(kind=kind, subject_id=subject_id, message=message)
        .on_conflict_do_nothing()
    )


def resolve_alerts(subject_id: UUID, *kinds: AlertKind) -> None:
    parameters = {"resolved_subject_id": subject_id, "kinds": kinds, "resolved_at": get_now()}
    db.session.connection().execute(RESOLVE_ALERTS, parameters)
