from flask import render_template
from sqlalchemy import func, select, true
from sqlalchemy.orm import contains_eager

from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import Condition, fetch_listing, match_id, match_words
from tumako.admin.models import Admin, AuditAction, AuditEntry

IS_IDENTITY_VIEW = AuditEntry.action.in_(
    [AuditAction.VIEWED_APPLICATION, AuditAction.VIEWED_IDENTITY_PHOTO]
)

blueprint = create_console_blueprint("audit", __name__)


def match_entry(text: str) -> Condition:
    words = func.concat_ws(" ", Admin.name, Admin.email, AuditEntry.action, AuditEntry.detail)
    return match_words(words, text) | match_id(AuditEntry.subject_id, text)


@blueprint.get("/audit-log")
def list_audit_entries() -> str:
    listing = fetch_listing(
        select(AuditEntry)
        .join(AuditEntry.admin)
        .options(contains_eager(AuditEntry.admin))
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id),
        match_entry,
        {"all": true(), "actions": ~IS_IDENTITY_VIEW, "identity_views": IS_IDENTITY_VIEW},
    )
    return render_template("admin/audit_log.html", listing=listing)
