"""Verifies that no money was lost or created. Each check is one query, so it reads one snapshot."""

from typing import Any, NamedTuple
from uuid import UUID

import click
from flask import Blueprint
from sqlalchemy import ColumnElement, Select, Subquery, case, func, select, union_all

from tumako.core.database import db
from tumako.orders.enums import CapRaiseStatus, OrderType
from tumako.orders.models import IS_SETTLED_AS_DELIVERED, CapRaise, Order
from tumako.payments.models import Payment, TransferStatus, Withdrawal
from tumako.wallet.entries import AVAILABLE_AMOUNT
from tumako.wallet.models import (
    ENTRY_STATUS_BY_TRANSFER_STATUS,
    EntryKind,
    WalletSubtotal,
    WalletTxn,
)

blueprint = Blueprint("ledger", __name__)

IS_HANDOVER = (Order.type == OrderType.REQUEST) & Order.courier_id.is_not(None)
# From the fee rule, never as the remainder of the other amounts.
PLATFORM_REVENUE = case(
    (IS_SETTLED_AS_DELIVERED & ~IS_HANDOVER, Order.fee_ngwee - Order.earning_ngwee), else_=0
)
IS_OPEN_CAP_RAISE = (CapRaise.order_id == Order.id) & (CapRaise.status == CapRaiseStatus.OPEN)
# What the platform holds for an order until it closes.
HELD_AMOUNT = case(
    (Order.closed_at.is_not(None), 0),
    (Order.paid_at.is_(None), Order.paid_ngwee),
    else_=Order.total_ngwee + func.coalesce(CapRaise.paid_ngwee, 0),
)


class Mismatch(NamedTuple):
    subject_id: UUID
    message: str


def list_mismatches() -> list[Mismatch]:
    return [
        *list_unbalanced_orders(),
        *list_unmatched_withdrawals(),
        *list_unfunded_entries(),
        *list_negative_balances(),
        *list_wrong_subtotals(),
    ]


def fetch_mismatches(statement: Select[*tuple[Any, ...]], template: str) -> list[Mismatch]:
    """The first column is the subject's id, and all of the columns fill `template`."""
    return [Mismatch(row[0], template.format(*row)) for row in db.session.execute(statement)]


def sum_entries(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return func.sum(WalletTxn.amount_ngwee).filter(*conditions)


def sum_entries_by_order() -> Subquery:
    is_refund = WalletTxn.kind == EntryKind.REFUND
    return (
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


def list_unbalanced_orders() -> list[Mismatch]:
    charges = (
        select(Payment.order_id, func.sum(Payment.amount_ngwee).label("charged"))
        .where(Payment.status == TransferStatus.SUCCESS)
        .group_by(Payment.order_id)
        .subquery()
    )
    entries = sum_entries_by_order()
    paid = func.coalesce(charges.c.charged, 0) + func.coalesce(entries.c.debited, 0)
    refunded = func.coalesce(entries.c.refunded, 0)
    inflow = paid + Order.platform_expense_ngwee
    outflow = func.coalesce(entries.c.distributed, 0) + PLATFORM_REVENUE + HELD_AMOUNT
    return fetch_mismatches(
        select(Order.id, inflow, outflow, paid, refunded)
        .select_from(Order)
        .outerjoin(charges, charges.c.order_id == Order.id)
        .outerjoin(entries, entries.c.order_id == Order.id)
        .outerjoin(CapRaise, IS_OPEN_CAP_RAISE)
        .where((inflow != outflow) | (refunded > paid)),
        "Order {}: {} ngwee in, {} out or held; the customer paid {} and was refunded {}",
    )


def list_unmatched_withdrawals() -> list[Mismatch]:
    is_matched = (
        (WalletTxn.user_id == Withdrawal.user_id)
        & (WalletTxn.kind == EntryKind.WITHDRAWAL)
        & (WalletTxn.amount_ngwee == Withdrawal.amount_ngwee)
        & (WalletTxn.status == case(ENTRY_STATUS_BY_TRANSFER_STATUS, value=Withdrawal.status))
    )
    return fetch_mismatches(
        select(
            Withdrawal.id,
            Withdrawal.amount_ngwee,
            Withdrawal.status,
            WalletTxn.amount_ngwee,
            WalletTxn.status,
        )
        .outerjoin_from(Withdrawal, WalletTxn)
        .where(is_matched.is_not(True)),
        "Withdrawal {} of {} ngwee is {}, but its wallet entry has amount {} and status {}",
    )


def list_unfunded_entries() -> list[Mismatch]:
    return fetch_mismatches(
        select(WalletTxn.user_id, WalletTxn.id, WalletTxn.amount_ngwee).where(
            WalletTxn.order_id.is_(None),
            WalletTxn.withdrawal_id.is_distinct_from(WalletTxn.source_id),
        ),
        "User {} has wallet entry {} of {} ngwee, which belongs to no order or withdrawal",
    )


def list_negative_balances() -> list[Mismatch]:
    balance = func.sum(AVAILABLE_AMOUNT)
    return fetch_mismatches(
        select(WalletTxn.user_id, balance).group_by(WalletTxn.user_id).having(balance < 0),
        "User {} has an available balance of {} ngwee",
    )


def list_wrong_subtotals() -> list[Mismatch]:
    amounts = union_all(
        select(WalletSubtotal.user_id, WalletSubtotal.amount_ngwee),
        select(WalletTxn.user_id, -AVAILABLE_AMOUNT).where(WalletTxn.is_in_subtotal),
    ).subquery()
    difference = func.sum(amounts.c.amount_ngwee)
    return fetch_mismatches(
        select(amounts.c.user_id, difference).group_by(amounts.c.user_id).having(difference != 0),
        "User {} has a wallet subtotal that differs from its entries by {} ngwee",
    )


@blueprint.cli.command("check")
def check_ledger() -> None:
    """Print every mismatch, and exit with status 1 if there is one."""
    mismatches = list_mismatches()
    if mismatches:
        raise click.ClickException("\n".join(mismatch.message for mismatch in mismatches))
    click.echo("The ledger balances.")
