from datetime import timedelta

from tumako.core.database import commit_transaction
from tumako.core.queries import lock_row
from tumako.core.tasks import register_periodic_task
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.payments.models import Payment, TransferStatus, Withdrawal
from tumako.reconciliation.services import list_overdue_transfers

OVERDUE_ALERT_KINDS = {Payment: AlertKind.PAYMENT_OVERDUE, Withdrawal: AlertKind.WITHDRAWAL_OVERDUE}


@register_periodic_task(timedelta(minutes=1))
def alert_on_overdue_transfers() -> None:
    for transfer in list_overdue_transfers():
        model = type(transfer)
        # Without the lock, an alert could open after the transfer's result had resolved it.
        lock_row(model, transfer.id)
        if transfer.status == TransferStatus.PENDING:
            message = (
                f"{model.__name__} {transfer.id} of {transfer.amount_ngwee} ngwee "
                f"has no result from {transfer.provider}"
            )
            alert_admin(OVERDUE_ALERT_KINDS[model], transfer.id, message)
        commit_transaction()
