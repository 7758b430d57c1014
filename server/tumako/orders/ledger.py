"""Verifies that no money was lost or created."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import click
from flask import Blueprint
from sqlalchemy import ColumnElement, case, func, select

from tumako.core.database import db
from tumako.core.tasks import register_periodic_task
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.orders.enums import FailureResolution, OrderStatus, OrderType
from tumako.orders.models import Order
from tumako.payments.models import Payment, TransferStatus
from tumako.wallet.entries import AVAILABLE_AMOUNT
from tumako.wallet.models import EntryKind, WalletTxn

blueprint = Blueprint("ledger", __name__)

IS_SETTLED = (Order.status == OrderStatus.DELIVERED) | (
    Order.failure_resolution == FailureResolution.SETTLE_AS_DELIVERED
)
IS_HANDOVER = (Order.type == OrderType.REQUEST) & Order.courier_id.is_not(None)
# From the fee rule, never as the remainder of the other amounts.
PLATFORM_REVENUE = case((IS_SETTLED & ~IS_HANDOVER, Order.fee_ngwee - Order.earning_ngwee), else_=0)


class Mismatch(NamedTuple):
    subject_id: UUID
    message: str


def list_mismatches() -> list[Mismatch]:
    return [*list_unbalanced_orders(), *list_negative_balances()]


def sum_entries(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return func.sum(WalletTxn.amount_ngwee).filter(*conditions)


def list_unbalanced_orders() -> list[Mismatch]:
    charges = (
        select(Payment.order_id, func.sum(Payment.amount_ngwee).label("charged"))
        .where(Payment.status == TransferStatus.SUCCESS)
        .group_by(Payment.order_id)
        .subquery()
    )
    is_refund = WalletTxn.kind == EntryKind.REFUND
    entries = (
        select(
            WalletTxn.order_id,
            sum_entries(WalletTxn.kind == EntryKind.PAYMENT).label("debited"),
            sum_entries(is_refund | (WalletTxn.kind == EntryKind.CREDIT)).label("distributed"),
            sum_entries(is_refund, WalletTxn.user_id == Order.customer_id).label("refunded"),
        )
        .join(Order, Order.id == WalletTxn.order_id)
        .group_by(WalletTxn.order_id)
        .subquery()
    )
    paid = func.coalesce(charges.c.charged, 0) + func.coalesce(entries.c.debited, 0)
    refunded = func.coalesce(entries.c.refunded, 0)
    inflow = paid + Order.platform_expense_ngwee
    outflow = func.coalesce(entries.c.distributed, 0) + PLATFORM_REVENUE
    statement = (
        select(Order.id, inflow, outflow, paid, refunded)
        .outerjoin(charges, charges.c.order_id == Order.id)
        .outerjoin(entries, entries.c.order_id == Order.id)
        .where((Order.closed_at.is_not(None) & (inflow != outflow)) | (refunded > paid))
    )
    template = "Order {}: {} ngwee in, {} out; the customer paid {} and was refunded {}"
    return [Mismatch(row.id, template.format(*row)) for row in db.session.execute(statement)]


def list_negative_balances() -> list[Mismatch]:
    balance = func.sum(AVAILABLE_AMOUNT)
    statement = select(WalletTxn.user_id, balance).group_by(WalletTxn.user_id).having(balance < 0)
    return [
        Mismatch(user_id, f"User {user_id} has an available balance of {balance_ngwee} ngwee")
        for user_id, balance_ngwee in db.session.execute(statement)
    ]


@blueprint.cli.command("check")
def check_ledger() -> None:
    """Print every mismatch, and exit with status 1 if there is one."""
    mismatches = list_mismatches()
    if mismatches:
        raise click.ClickException("\n".join(mismatch.message for mismatch in mismatches))
    click.echo("The ledger balances.")


@register_periodic_task(timedelta(days=1))
def alert_on_ledger_mismatches() -> None:
    for subject_id, message in list_mismatches():
        alert_admin(AlertKind.LEDGER_MISMATCH, subject_id, message)
