"""Console accounts and their sessions."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from tumako.admin.models import Admin, AdminSession
from tumako.core.context import get_now, get_settings, run_blocking
from tumako.core.database import db
from tumako.core.queries import insert_row
from tumako.core.tasks import register_periodic_task


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_admin(email: str) -> Admin | None:
    return db.session.scalar(select(Admin).filter_by(email=normalize_email(email)))


def create_admin(email: str, name: str, password: str) -> Admin:
    password_hash = generate_password_hash(password)
    return insert_row(Admin(email=normalize_email(email), name=name, password_hash=password_hash))


def reset_password(admin: Admin, password: str) -> None:
    """Also enables a disabled account."""
    admin.password_hash = generate_password_hash(password)
    admin.disabled_at = None
    end_sessions(AdminSession.admin_id == admin.id)


def disable_admin(admin: Admin) -> None:
    admin.disabled_at = get_now()
    end_sessions(AdminSession.admin_id == admin.id)


def start_session(email: str, password: str) -> AdminSession | None:
    """Return a new session, or None unless the credentials are those of an enabled account."""
    admin = find_admin(email)
    if admin is None or admin.disabled_at:
        # Costs as much as a check, so that the response time does not reveal which emails exist.
        run_blocking(partial(generate_password_hash, password))
        return None
    if not run_blocking(partial(check_password_hash, admin.password_hash, password)):
        return None
    return insert_row(AdminSession(admin=admin))


def build_expiry_condition() -> ColumnElement[bool]:
    return AdminSession.created_at <= get_now() - get_settings().admin_session_lifetime


def find_session(session_id: str) -> AdminSession | None:
    return db.session.scalar(
        select(AdminSession).where(AdminSession.id == UUID(session_id), ~build_expiry_condition())
    )


def end_sessions(condition: ColumnElement[bool]) -> None:
    db.session.execute(delete(AdminSession).where(condition))


@register_periodic_task(timedelta(hours=1))
def delete_expired_sessions() -> None:
    end_sessions(build_expiry_condition())
