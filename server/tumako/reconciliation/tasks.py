from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from tumako.core.database import db
from tumako.core.due_rows import process_due_rows
from tumako.core.local_time import get_local_date
from tumako.core.tasks import register_periodic_task
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.orders.ledger import list_mismatches
from tumako.payments.models import Payment, Transfer, Withdrawal
from tumako.payments.transfers import describe_transfer
from tumako.reconciliation.models import LedgerCheck
from tumako.reconciliation.services import TRANSFER_MODELS, build_overdue_condition

OVERDUE_ALERT_KINDS: dict[type[Transfer], AlertKind] = {
    Payment: AlertKind.PAYMENT_OVERDUE,
    Withdrawal: AlertKind.WITHDRAWAL_OVERDUE,
}


@register_periodic_task(timedelta(minutes=1))
def alert_on_overdue_transfers() -> None:
    for model in TRANSFER_MODELS:
        process_due_rows(model, build_overdue_condition(model), alert_on_overdue_transfer)


def alert_on_overdue_transfer(transfer: Transfer) -> None:
    message = f"{describe_transfer(transfer)} has no result from the provider"
    alert_admin(OVERDUE_ALERT_KINDS[type(transfer)], transfer.id, message)


@register_periodic_task(timedelta(minutes=1))
def run_nightly_ledger_check() -> None:
    """Check once a day, at the first run after midnight, however often beat was restarted."""
    # The row commits with the alerts, so an interrupted check is repeated.
    unchecked_day = db.session.scalar(
        insert(LedgerCheck)
        .values(day=get_local_date())
        .on_conflict_do_nothing()
        .returning(LedgerCheck.day)
    )
    if unchecked_day:
        for subject_id, message in list_mismatches():
            alert_admin(AlertKind.LEDGER_MISMATCH, subject_id, message)
