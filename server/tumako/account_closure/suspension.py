from uuid import UUID

from sqlalchemy import select

from tumako.account_closure.blockers import build_party_filter
from tumako.accounts.models import UserSession
from tumako.accounts.services import ensure_not_deleted, lock_user
from tumako.accounts.sessions import end_sessions
from tumako.catalogue.stores import pause_store
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.orders.access import get_parties, get_primary_role
from tumako.orders.couriers import release_delivery
from tumako.orders.enums import ACTIVE_STATUSES, OrderAction
from tumako.orders.jobs import release_job
from tumako.orders.models import Order
from tumako.orders.transition_table import list_transitions
from tumako.presence.services import stop_sharing_location

RELEASE_NOTE = "Released because the account was suspended."


def lock_active_orders(user_id: UUID) -> list[Order]:
    statement = select(Order).where(build_party_filter(user_id), Order.status.in_(ACTIVE_STATUSES))
    return list(db.session.scalars(statement.order_by(Order.id).with_for_update(key_share=True)))


def suspend_user(user_id: UUID, note: str) -> None:
    # Orders are locked before users. The second call finds a job that was accepted in between.
    lock_active_orders(user_id)
    user = lock_user(user_id)
    ensure_not_deleted(user)
    user.suspended_at = user.suspended_at or get_now()
    user.suspension_note = note
    # A completed deletion would erase the identity and free the number to register again.
    user.deletion_requested_at = user.closing_payout_at = None
    end_sessions(UserSession.user_id == user_id)
    pause_store(user_id)
    stop_sharing_location(user_id)
    for order in lock_active_orders(user_id):
        release_or_flag_order(order, user_id)


def release_or_flag_order(order: Order, user_id: UUID) -> None:
    actions = list_transitions(order, get_parties(order, user_id))
    if OrderAction.RELEASE_JOB in actions:
        release_job(user_id, order.id, RELEASE_NOTE)
    elif OrderAction.RELEASE_DELIVERY in actions:
        release_delivery(user_id, order.id, RELEASE_NOTE)
    else:
        role = get_primary_role(order, user_id)
        message = f"The {role} of order {order.reference} was suspended."
        alert_admin(AlertKind.PARTY_SUSPENDED, order.id, message)


def reinstate_user(user_id: UUID) -> None:
    """The store stays paused until its vendor reopens it."""
    user = lock_user(user_id)
    user.suspended_at = user.suspension_note = None
