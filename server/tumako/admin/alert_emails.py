"""Emails new alerts to every enabled admin."""

import smtplib
import ssl
from datetime import timedelta

import structlog
from flask import current_app, render_template
from flask_mail import Connection, Message
from sqlalchemy import select, update

from tumako.admin.formatting import format_label
from tumako.admin.models import Admin
from tumako.core.context import get_now, get_settings
from tumako.core.database import commit_transaction, db
from tumako.core.tasks import register_periodic_task
from tumako.notifications.models import AdminAlert

RETRY_DELAY = timedelta(minutes=5)
SMTP_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


@register_periodic_task(timedelta(seconds=30))
def email_new_alerts() -> None:
    """Send the due alerts in one message. A failed send is retried while they stay open."""
    if not current_app.config["MAIL_SERVER"]:
        return
    recipients = list(db.session.scalars(select(Admin.email).filter_by(disabled_at=None)))
    alerts = claim_due_alerts() if recipients else []
    if not alerts:
        return
    commit_transaction()
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(build_message(alerts, recipients))
    except OSError as error:
        logger.warning("alert_email_failed", error_type=type(error).__name__)
        return
    for alert in alerts:
        alert.email_due_at = None


def claim_due_alerts() -> list[AdminAlert]:
    """Schedule the retry before sending, which also keeps a second worker off these alerts."""
    statement = (
        update(AdminAlert)
        .where(AdminAlert.resolved_at.is_(None), AdminAlert.email_due_at <= get_now())
        .values(email_due_at=get_now() + RETRY_DELAY)
        .returning(AdminAlert)
    )
    return list(db.session.scalars(statement))


def build_message(alerts: list[AdminAlert], recipients: list[str]) -> Message:
    summary = format_label(alerts[0].kind) if len(alerts) == 1 else f"{len(alerts)} new alerts"
    body = render_template(
        "admin/alert_email.txt", alerts=alerts, public_url=get_settings().public_url.rstrip("/")
    )
    return Message(subject=f"Tumako: {summary}", recipients=list(recipients), body=body)
