from uuid import UUID

from flask_login import current_user

from tumako.admin.models import AuditAction, AuditEntry
from tumako.core.queries import insert_row


def record_audit(
    action: AuditAction, subject_id: UUID | None = None, detail: str | None = None
) -> None:
    """Log an action of the signed-in admin. `detail` is an identifier, never typed text."""
    insert_row(
        AuditEntry(
            admin_id=current_user.admin_id, action=action, subject_id=subject_id, detail=detail
        )
    )
