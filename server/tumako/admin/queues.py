"""The work that waits for an admin."""

from sqlalchemy import ColumnElement, func, select

from tumako.accounts.models import IS_AWAITING_DELETION
from tumako.core.database import db
from tumako.disputes.models import IS_OPEN_DISPUTE
from tumako.notifications.models import AdminAlert
from tumako.orders.models import Order
from tumako.reconciliation.services import (
    AnyTransfer,
    list_contradicted_transfers,
    list_overdue_transfers,
)
from tumako.verification.models import ApplicationStatus, ShopperApplication

IS_OPEN_ALERT = AdminAlert.resolved_at.is_(None)
IS_WAITING_APPLICATION = ShopperApplication.status == ApplicationStatus.SUBMITTED
HAS_OPEN_ALERT = Order.id.in_(select(AdminAlert.subject_id).where(IS_OPEN_ALERT))


def count_rows(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(*conditions)).scalar_one()


def count_open_alerts() -> int:
    return count_rows(IS_OPEN_ALERT)


def count_waiting_applications() -> int:
    return count_rows(IS_WAITING_APPLICATION)


def count_alerted_orders() -> int:
    return count_rows(HAS_OPEN_ALERT)


def count_open_disputes() -> int:
    return count_rows(IS_OPEN_DISPUTE)


def count_waiting_deletions() -> int:
    return count_rows(IS_AWAITING_DELETION)


def list_unresolved_transfers() -> list[AnyTransfer]:
    return [*list_contradicted_transfers(), *list_overdue_transfers()]


def count_unresolved_transfers() -> int:
    return len(list_unresolved_transfers())
