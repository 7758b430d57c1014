from typing import Any
from uuid import UUID

from flask import redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from tumako.admin.console import create_console_blueprint
from tumako.admin.figures import calculate_figures
from tumako.admin.navigation import RECORD_PAGES
from tumako.admin.queues import IS_OPEN_ALERT
from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.local_time import get_local_date
from tumako.core.queries import has_row
from tumako.notifications.models import AdminAlert

RECENT_ALERT_COUNT = 5

blueprint = create_console_blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    alerts = select(AdminAlert).where(IS_OPEN_ALERT).order_by(AdminAlert.created_at.desc())
    return render_template(
        "admin/overview.html",
        today=get_local_date(),
        figures=calculate_figures(),
        alerts=db.session.scalars(alerts.limit(RECENT_ALERT_COUNT)).all(),
    )


@blueprint.get("/records/<uuid:record_id>")
def open_record(record_id: UUID) -> ResponseReturnValue:
    """Redirect to the page of the record that an alert or an audit entry is about."""
    for model, (endpoint, parameter_name) in RECORD_PAGES.items():
        if has_row(model.id == record_id):
            parameters: dict[str, Any] = {parameter_name: record_id}
            return redirect(url_for(endpoint, **parameters))
    raise NotFoundError("record", record_id)
