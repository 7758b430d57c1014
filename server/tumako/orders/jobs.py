"""Accepting, releasing and starting a job."""

from uuid import UUID

from sqlalchemy import select

from tumako.accounts.models import Role, User
from tumako.accounts.services import ensure_can_trade, lock_user
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.geo import calculate_distance_meters
from tumako.notifications.models import NotificationType
from tumako.orders.access import get_parties
from tumako.orders.enums import OrderAction, Party
from tumako.orders.models import HAS_BUSY_COURIER, HAS_BUSY_SHOPPER, Order
from tumako.orders.notifications import notify_party
from tumako.orders.offer_events import close_offer, open_offer
from tumako.orders.offers import get_offer_point
from tumako.orders.transitions import Actor, apply_action
from tumako.presence.services import get_online_point
from tumako.verification.approvals import ensure_approved


def find_active_job(user_id: UUID) -> Order | None:
    is_shopping = (Order.shopper_id == user_id) & HAS_BUSY_SHOPPER
    is_carrying = (Order.courier_id == user_id) & HAS_BUSY_COURIER
    return db.session.scalar(select(Order).where(is_shopping | is_carrying))


def lock_eligible_earner(order: Order, user_id: UUID, role: Role) -> User:
    """Return the user if they may take the job. The lock keeps them from taking two at once."""
    user = lock_user(user_id)
    ensure_can_trade(user)
    ensure_approved(user_id, role)
    if get_parties(order, user_id):
        raise ConflictError("own_order", f"User {user_id} is already a party of order {order.id}")
    if find_active_job(user_id):
        raise ConflictError("job_in_progress", f"User {user_id} already has an active job")
    distance_meters = calculate_distance_meters(
        get_online_point(user_id, role), get_offer_point(order)
    )
    radius_meters = get_settings().offer_radius_meters
    if distance_meters > radius_meters:
        raise ConflictError("out_of_range", f"Order {order.id} is over {radius_meters} m away")
    return user


def accept_request(shopper_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.ACCEPT_REQUEST, Party.CANDIDATE) as order:
        order.set_shopper(lock_eligible_earner(order, shopper_id, Role.SHOPPER))
        close_offer(order)
    return order


def release_job(actor: Actor, order_id: UUID, reason: str) -> Order:
    """Post an accepted request again, for another shopper."""
    with apply_action(order_id, OrderAction.RELEASE_JOB, actor, reason) as order:
        if isinstance(actor, UUID):
            order.released_by_ids = [*order.released_by_ids, actor]
        else:
            notify_party(order, order.shopper_id, NotificationType.JOB_REMOVED)
        # Offered before the shopper is removed, so that it does not alert them again.
        open_offer(order)
        order.set_shopper(None)
    return order


def start_shopping(shopper_id: UUID, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.START_SHOPPING, shopper_id) as order:
        return order
