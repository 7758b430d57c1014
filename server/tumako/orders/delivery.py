"""The last leg, confirmed by the customer's delivery code."""

import hmac
from typing import NoReturn
from uuid import UUID

from tumako.accounts.services import lock_user
from tumako.core.codes import generate_code
from tumako.core.context import get_settings
from tumako.core.errors import RecordedConflictError
from tumako.notifications.alerts import alert_admin, resolve_alerts
from tumako.notifications.models import AlertKind, NotificationType
from tumako.orders.access import list_party_ids
from tumako.orders.enums import OrderAction
from tumako.orders.events import publish_update
from tumako.orders.models import Order
from tumako.orders.notifications import notify_party
from tumako.orders.transitions import Actor, apply_action


class DeliveryCodeLockedError(RecordedConflictError):
    def __init__(self) -> None:
        super().__init__("delivery_code_locked", "Code entry is locked until a new code is issued")


def start_delivery(user_id: UUID, order_id: UUID) -> Order:
    """The shopper or the vendor sets off with the goods."""
    with apply_action(order_id, OrderAction.START_DELIVERY, user_id) as order:
        return order


def deliver_order(agent_id: UUID, order_id: UUID, code: str) -> Order:
    with apply_action(order_id, OrderAction.DELIVER, agent_id) as order:
        if order.is_delivery_code_locked:
            raise DeliveryCodeLockedError
        if not hmac.compare_digest(code, order.delivery_code):
            refuse_wrong_code(order)
        for earner_id in sorted(list_party_ids(order) - {order.customer_id}):
            lock_user(earner_id).completed_job_count += 1
    return order


def refuse_wrong_code(order: Order) -> NoReturn:
    order.wrong_code_count += 1
    if not order.is_delivery_code_locked:
        max_attempts = get_settings().delivery_code_max_attempts
        raise RecordedConflictError(
            "wrong_delivery_code",
            "code does not match the order's delivery code",
            remaining_attempt_count=max_attempts - order.wrong_code_count,
        )
    message = f"Order {order.reference} had {order.wrong_code_count} wrong delivery codes"
    alert_admin(AlertKind.DELIVERY_CODE_LOCKED, order.id, message)
    notify_party(order, order.customer_id, NotificationType.DELIVERY_CODE_LOCKED)
    publish_update(order)
    raise DeliveryCodeLockedError


def reissue_delivery_code(actor: Actor, order_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.REISSUE_DELIVERY_CODE, actor) as order:
        previous_code = order.delivery_code
        while order.delivery_code == previous_code:
            order.delivery_code = generate_code(len(previous_code))
        order.wrong_code_count = 0
        resolve_alerts(order.id, AlertKind.DELIVERY_CODE_LOCKED)
        for user_id in {order.customer_id, order.delivery_agent_id}:
            if user_id != actor:
                notify_party(order, user_id, NotificationType.DELIVERY_CODE_REISSUED)
    return order


def set_call_permission(customer_id: UUID, order_id: UUID, is_call_allowed: bool) -> Order:
    with apply_action(order_id, OrderAction.SET_CALL_PERMISSION, customer_id) as order:
        order.is_call_allowed = is_call_allowed
    return order
