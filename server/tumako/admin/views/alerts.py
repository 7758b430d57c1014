from uuid import UUID

from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import func, select

from tumako.admin.audit import record_audit
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import fetch_listing, match_words
from tumako.admin.models import AuditAction
from tumako.admin.queues import IS_OPEN_ALERT
from tumako.core.database import db
from tumako.notifications.alerts import resolve_alerts
from tumako.notifications.models import AdminAlert

blueprint = create_console_blueprint("alerts", __name__)


@blueprint.get("/alerts")
def list_alerts() -> str:
    listing = fetch_listing(
        select(AdminAlert).order_by(AdminAlert.created_at.desc(), AdminAlert.id),
        lambda text: match_words(func.concat_ws(" ", AdminAlert.kind, AdminAlert.message), text),
        {"open": IS_OPEN_ALERT, "resolved": ~IS_OPEN_ALERT},
    )
    return render_template("admin/alert_list.html", listing=listing)


@blueprint.post("/alerts/<uuid:alert_id>/resolve")
def resolve_alert(alert_id: UUID) -> ResponseReturnValue:
    alert = db.get_or_404(AdminAlert, alert_id)
    if alert.resolved_at is None:
        resolve_alerts(alert.subject_id, alert.kind)
        record_audit(AuditAction.RESOLVED_ALERT, alert.subject_id, alert.kind)
    flash("Alert resolved.", "success")
    return redirect(url_for(".list_alerts"), 303)
