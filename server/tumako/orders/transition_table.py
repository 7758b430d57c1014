"""The order state machine: who may do what in which status, and the status that follows."""

from collections.abc import Callable, Collection
from dataclasses import dataclass

from tumako.orders.enums import (
    ACTIVE_STATUSES,
    DISPATCH_STATUSES,
    IN_TRANSIT_STATUSES,
    SHOPPING_STATUSES,
    ItemStatus,
    OrderType,
    Party,
)
from tumako.orders.enums import OrderAction as Action
from tumako.orders.enums import OrderStatus as Status
from tumako.orders.models import Order


@dataclass(frozen=True)
class Transition:
    action: Action
    party: Party
    sources: Collection[Status]
    # None leaves the status as it is.
    target: Status | None = None
    condition: Callable[[Order], bool] = lambda _order: True


def has_proposed_substitute(order: Order) -> bool:
    return any(item.status == ItemStatus.SUBSTITUTE_PROPOSED for item in order.items)


def has_open_cap_raise(order: Order) -> bool:
    return order.open_cap_raise is not None


def has_no_open_cap_raise(order: Order) -> bool:
    return order.open_cap_raise is None


def has_several_receipts(order: Order) -> bool:
    return len(order.receipts) > 1


def is_packed(order: Order) -> bool:
    """A request leaves the shop only once every line of its list has an outcome."""
    open_statuses = (ItemStatus.PENDING, ItemStatus.SUBSTITUTE_PROPOSED)
    return order.type == OrderType.CATALOGUE or all(
        item.status not in open_statuses for item in order.items
    )


def is_offered(order: Order) -> bool:
    return order.offered_at is not None


def is_awaiting_courier(order: Order) -> bool:
    return is_offered(order) or order.courier_id is not None


def can_dispatch(order: Order) -> bool:
    return is_packed(order) and not is_awaiting_courier(order)


def is_not_abandoned(order: Order) -> bool:
    return order.abandoned_at is None


def can_offer_request(order: Order) -> bool:
    """An abandoned order occupies nobody, so its courier could accept a second job."""
    return can_dispatch(order) and is_not_abandoned(order)


# One row a line reads better than wrapped calls.
# ruff: noqa: E501
# fmt: off
COMMON_TRANSITIONS = [
    Transition(Action.PAY, Party.CUSTOMER, [Status.DRAFT]),
    Transition(Action.EXPIRE, Party.SYSTEM, [Status.DRAFT], Status.EXPIRED),
    Transition(Action.CANCEL, Party.CUSTOMER, [Status.DRAFT, Status.POSTED, Status.PLACED, Status.ACCEPTED], Status.CANCELLED),
    Transition(Action.CANCEL, Party.SYSTEM, [Status.DRAFT, Status.POSTED, Status.PLACED], Status.CANCELLED),
    Transition(Action.ACCEPT_DELIVERY, Party.CANDIDATE, DISPATCH_STATUSES, condition=is_offered),
    Transition(Action.RELEASE_DELIVERY, Party.COURIER, DISPATCH_STATUSES),
    Transition(Action.DELIVER, Party.DELIVERY_AGENT, IN_TRANSIT_STATUSES, Status.DELIVERED),
    Transition(Action.ABANDON_JOB, Party.DELIVERY_AGENT, IN_TRANSIT_STATUSES, condition=is_not_abandoned),
    Transition(Action.REISSUE_DELIVERY_CODE, Party.CUSTOMER, ACTIVE_STATUSES),
    Transition(Action.REISSUE_DELIVERY_CODE, Party.ADMIN, ACTIVE_STATUSES),
    Transition(Action.SET_CALL_PERMISSION, Party.CUSTOMER, ACTIVE_STATUSES),
    Transition(Action.FAIL, Party.ADMIN, ACTIVE_STATUSES, Status.FAILED),
]

REQUEST_TRANSITIONS = [
    Transition(Action.CONFIRM_PAYMENT, Party.SYSTEM, [Status.DRAFT], Status.POSTED),
    Transition(Action.ACCEPT_REQUEST, Party.CANDIDATE, [Status.POSTED], Status.ACCEPTED),
    Transition(Action.RELEASE_JOB, Party.SHOPPER, [Status.ACCEPTED], Status.POSTED),
    Transition(Action.RELEASE_JOB, Party.SYSTEM, [Status.ACCEPTED], Status.POSTED),
    Transition(Action.START_SHOPPING, Party.SHOPPER, [Status.ACCEPTED], Status.SHOPPING),
    Transition(Action.MARK_ITEM, Party.SHOPPER, SHOPPING_STATUSES),
    Transition(Action.ANSWER_SUBSTITUTE, Party.CUSTOMER, SHOPPING_STATUSES, condition=has_proposed_substitute),
    Transition(Action.ANSWER_SUBSTITUTE, Party.SHOPPER, SHOPPING_STATUSES, condition=has_proposed_substitute),
    Transition(Action.REQUEST_CAP_RAISE, Party.SHOPPER, SHOPPING_STATUSES, condition=has_no_open_cap_raise),
    Transition(Action.WITHDRAW_CAP_RAISE, Party.SHOPPER, SHOPPING_STATUSES, condition=has_open_cap_raise),
    Transition(Action.PAY_CAP_RAISE, Party.CUSTOMER, SHOPPING_STATUSES, condition=has_open_cap_raise),
    Transition(Action.DECLINE_CAP_RAISE, Party.CUSTOMER, SHOPPING_STATUSES, condition=has_open_cap_raise),
    Transition(Action.ADD_RECEIPT, Party.SHOPPER, [Status.SHOPPING], Status.RECEIPT_UPLOADED),
    Transition(Action.ADD_RECEIPT, Party.SHOPPER, [Status.RECEIPT_UPLOADED]),
    Transition(Action.REMOVE_RECEIPT, Party.SHOPPER, [Status.RECEIPT_UPLOADED], condition=has_several_receipts),
    Transition(Action.REMOVE_RECEIPT, Party.SHOPPER, [Status.RECEIPT_UPLOADED], Status.SHOPPING),
    Transition(Action.REPORT_NOTHING_AVAILABLE, Party.SHOPPER, [Status.SHOPPING], Status.FAILED),
    Transition(Action.ABANDON_JOB, Party.SHOPPER, SHOPPING_STATUSES, condition=is_not_abandoned),
    Transition(Action.START_DELIVERY, Party.SHOPPER, [Status.RECEIPT_UPLOADED], Status.DELIVERING, can_dispatch),
    Transition(Action.OFFER_TO_COURIERS, Party.SHOPPER, [Status.RECEIPT_UPLOADED], condition=can_offer_request),
    Transition(Action.WITHDRAW_COURIER_OFFER, Party.SHOPPER, [Status.RECEIPT_UPLOADED], condition=is_awaiting_courier),
    Transition(Action.HAND_OVER, Party.SHOPPER, [Status.RECEIPT_UPLOADED], Status.HANDED_OVER, is_packed),
]

CATALOGUE_TRANSITIONS = [
    Transition(Action.CONFIRM_PAYMENT, Party.SYSTEM, [Status.DRAFT], Status.PLACED),
    Transition(Action.ACCEPT_ORDER, Party.VENDOR, [Status.PLACED], Status.ACCEPTED),
    Transition(Action.REJECT_ORDER, Party.VENDOR, [Status.PLACED], Status.REJECTED),
    Transition(Action.START_PREPARING, Party.VENDOR, [Status.ACCEPTED], Status.PREPARING),
    Transition(Action.MARK_READY, Party.VENDOR, [Status.PREPARING], Status.READY),
    Transition(Action.CANCEL, Party.VENDOR, [Status.ACCEPTED, Status.PREPARING, Status.READY], Status.CANCELLED),
    Transition(Action.START_DELIVERY, Party.VENDOR, [Status.READY], Status.PICKED_UP, can_dispatch),
    Transition(Action.OFFER_TO_COURIERS, Party.VENDOR, [Status.READY], condition=can_dispatch),
    Transition(Action.WITHDRAW_COURIER_OFFER, Party.VENDOR, [Status.READY], condition=is_awaiting_courier),
    Transition(Action.HAND_OVER, Party.VENDOR, [Status.READY], Status.PICKED_UP),
]
# fmt: on

TRANSITIONS = {
    OrderType.REQUEST: COMMON_TRANSITIONS + REQUEST_TRANSITIONS,
    OrderType.CATALOGUE: COMMON_TRANSITIONS + CATALOGUE_TRANSITIONS,
}


def list_transitions(order: Order, parties: Collection[Party]) -> dict[Action, Transition]:
    """Return the transition of each action open to `parties`. The first matching row wins."""
    transitions: dict[Action, Transition] = {}
    for row in TRANSITIONS[order.type]:
        if row.party in parties and order.status in row.sources and row.condition(order):
            transitions.setdefault(row.action, row)
    return transitions
