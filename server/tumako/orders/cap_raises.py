"""The shopper asks for a higher cap, which applies once the customer has paid the difference."""

from uuid import UUID

from tumako.core.errors import ConflictError, InvalidInputError
from tumako.notifications.models import NotificationType
from tumako.orders.enums import CapRaiseStatus, OrderAction
from tumako.orders.events import publish_update
from tumako.orders.models import CapRaise, Order
from tumako.orders.notifications import notify_party
from tumako.orders.settlement import close_unpaid_cap_raise
from tumako.orders.shopping_requests import ensure_cap_in_range
from tumako.orders.transitions import apply_action


def request_cap_raise(
    shopper_id: UUID, order_id: UUID, new_cap_ngwee: int, note: str | None = None
) -> Order:
    with apply_action(order_id, OrderAction.REQUEST_CAP_RAISE, shopper_id) as order:
        ensure_cap_in_range(new_cap_ngwee, "new_cap_ngwee")
        cap_ngwee = order.budget_cap_ngwee or 0
        increase_ngwee = new_cap_ngwee - cap_ngwee
        if increase_ngwee <= 0:
            raise InvalidInputError(
                "cap_not_higher",
                f"newCapNgwee {new_cap_ngwee} is not above the cap of {cap_ngwee}",
                field="new_cap_ngwee",
                cap_ngwee=cap_ngwee,
            )
        order.cap_raises.append(
            CapRaise(new_cap_ngwee=new_cap_ngwee, increase_ngwee=increase_ngwee, note=note or None)
        )
        notify_party(
            order,
            order.customer_id,
            NotificationType.CAP_RAISE_REQUESTED,
            amount_ngwee=increase_ngwee,
        )
    return order


def withdraw_cap_raise(shopper_id: UUID, order_id: UUID, cap_raise_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.WITHDRAW_CAP_RAISE, shopper_id) as order:
        cap_raise = get_open_cap_raise(order, cap_raise_id)
        close_unpaid_cap_raise(order, cap_raise, CapRaiseStatus.WITHDRAWN)
    return order


def decline_cap_raise(customer_id: UUID, order_id: UUID, cap_raise_id: UUID) -> Order:
    with apply_action(order_id, OrderAction.DECLINE_CAP_RAISE, customer_id) as order:
        cap_raise = get_open_cap_raise(order, cap_raise_id)
        close_unpaid_cap_raise(order, cap_raise, CapRaiseStatus.DECLINED)
        notify_party(order, order.shopper_id, NotificationType.CAP_RAISE_DECLINED)
    return order


def get_open_cap_raise(order: Order, cap_raise_id: UUID) -> CapRaise:
    cap_raise = order.open_cap_raise
    if cap_raise is None or cap_raise.id != cap_raise_id:
        raise ConflictError("action_not_allowed", f"Cap raise {cap_raise_id} is not open")
    return cap_raise


def complete_cap_raise(order: Order, cap_raise: CapRaise) -> None:
    increase_ngwee = cap_raise.increase_ngwee
    cap_raise.status = CapRaiseStatus.PAID
    order.budget_cap_ngwee = cap_raise.new_cap_ngwee
    order.total_ngwee += increase_ngwee
    order.paid_ngwee += increase_ngwee
    notify_party(
        order, order.shopper_id, NotificationType.CAP_RAISE_PAID, amount_ngwee=increase_ngwee
    )
    publish_update(order)
