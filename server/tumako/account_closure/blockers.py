"""What keeps a deletion request from completing."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from tumako.accounts.models import Role, User
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.queries import has_row
from tumako.disputes.models import IS_OPEN_DISPUTE, Dispute
from tumako.orders.access import get_parties, get_primary_role
from tumako.orders.models import PARTY_ID_COLUMNS, Order
from tumako.payments.models import Payment, Transfer, Withdrawal
from tumako.wallet.services import SELECT_BALANCES


@dataclass(frozen=True)
class BlockingOrder:
    id: UUID
    reference: str
    role: Role


@dataclass(frozen=True)
class DeletionBlockers:
    """Any truthy field blocks the deletion."""

    active_orders: list[BlockingOrder]
    disputed_orders: list[BlockingOrder]
    # An unfinished order that the user cannot open: one that they referred, a draft at their
    # store, or one that they disputed and then left.
    has_indirect_order: bool
    available_ngwee: int
    pending_ngwee: int
    has_unresolved_transfer: bool
    is_wallet_blocked: bool

    @property
    def is_empty(self) -> bool:
        return not any(vars(self).values())

    @property
    def is_balance_below_minimum(self) -> bool:
        return self.available_ngwee < get_settings().withdrawal_min_ngwee


def build_party_filter(user_id: UUID) -> ColumnElement[bool]:
    return or_(*(column == user_id for column in PARTY_ID_COLUMNS))


def list_unfinished_orders(user_id: UUID) -> list[Order]:
    statement = select(Order).where(
        build_party_filter(user_id) | (Order.promoter_id == user_id),
        Order.closed_at.is_(None) | Order.is_disputed,
    )
    reported = select(Order).join(Dispute).where(Dispute.reporter_id == user_id, IS_OPEN_DISPUTE)
    orders = {*db.session.scalars(statement), *db.session.scalars(reported)}
    return sorted(orders, key=lambda order: (order.created_at, order.id))


def has_unresolved_transfer(model: type[Transfer], user_id: UUID) -> bool:
    """Covers pending transfers, and those that an admin settled and that are still polled."""
    is_unconfirmed = model.provider_status.is_distinct_from(model.status)
    return has_row(model.user_id == user_id, is_unconfirmed, model.next_attempt_at.is_not(None))


def find_blockers(user: User) -> DeletionBlockers:
    # Money moves from transfers to orders to the wallet. Reading in that sequence cannot miss an
    # amount that a concurrent transaction is moving.
    has_transfer = any(has_unresolved_transfer(model, user.id) for model in (Payment, Withdrawal))
    orders = list_unfinished_orders(user.id)
    available_ngwee, pending_ngwee = db.session.execute(SELECT_BALANCES, {"user_id": user.id}).one()

    summaries = {
        order: BlockingOrder(order.id, order.reference, get_primary_role(order, user.id))
        for order in orders
        if get_parties(order, user.id)
    }
    return DeletionBlockers(
        active_orders=[summary for order, summary in summaries.items() if not order.closed_at],
        disputed_orders=[summary for order, summary in summaries.items() if order.is_disputed],
        has_indirect_order=len(summaries) < len(orders),
        available_ngwee=available_ngwee,
        pending_ngwee=pending_ngwee,
        has_unresolved_transfer=has_transfer,
        is_wallet_blocked=user.withdrawals_blocked_at is not None,
    )
