"""The one way to change an order."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import UUID

from tumako.core.database import db
from tumako.core.errors import ConflictError, NotFoundError
from tumako.orders.access import get_parties, list_party_ids, lock_order
from tumako.orders.effects import refresh_deadline, run_status_effects
from tumako.orders.enums import OrderAction, Party
from tumako.orders.events import publish_party_removal, publish_status, publish_update
from tumako.orders.models import Order, OrderEvent
from tumako.orders.notifications import notify_status_change
from tumako.orders.transition_table import Transition, list_transitions

# A user's id, or CANDIDATE, ADMIN or SYSTEM.
Actor = UUID | Party

# A customer can repeat these at will, so they must not postpone the overdue alert or resume
# position sharing.
NON_PROGRESS_ACTIONS = (
    OrderAction.SET_CALL_PERMISSION,
    OrderAction.REISSUE_DELIVERY_CODE,
    OrderAction.PAY_CAP_RAISE,
)


def apply_action(
    order_id: UUID, action: OrderAction, actor: Actor, note: str | None = None
) -> AbstractContextManager[Order]:
    return apply_action_to_locked_order(lock_order(order_id), action, actor, note)


@contextmanager
def apply_action_to_locked_order(
    order: Order, action: OrderAction, actor: Actor, note: str | None = None
) -> Iterator[Order]:
    """Check the transition table, and yield the order for the action's changes.

    When the block ends, set the new status, write the timeline event, run the status's effects
    and tell the parties.
    """
    transition = find_transition(order, action, actor)
    previous_party_ids = list_party_ids(order)
    yield order
    if transition.target:
        order.status = transition.target
        run_status_effects(order)
        notify_status_change(order, action, actor)
        publish_status(order)
    if transition.target or note:
        event = OrderEvent(order_id=order.id, action=action, status=order.status, note=note)
        event.author_id = actor if note and isinstance(actor, UUID) else None
        db.session.add(event)
    if action not in NON_PROGRESS_ACTIONS:
        refresh_deadline(order, has_new_status=transition.target is not None)
    for user_id in previous_party_ids - list_party_ids(order):
        publish_party_removal(order, user_id)
    publish_update(order)
    db.session.flush()


def find_transition(order: Order, action: OrderAction, actor: Actor) -> Transition:
    parties = {actor} if isinstance(actor, Party) else get_parties(order, actor)
    if not parties:
        raise NotFoundError("order", order.id)
    transition = list_transitions(order, parties).get(action)
    if transition:
        return transition
    if actor == Party.CANDIDATE:
        raise ConflictError("offer_unavailable", f"Order {order.id} is not on offer")
    raise ConflictError(
        "action_not_allowed",
        f"Action {action} is not open to the caller while the order is {order.status}",
        status=order.status,
    )
