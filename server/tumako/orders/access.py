"""Who is a party of an order. To anyone else the order does not exist."""

from uuid import UUID

from tumako.accounts.models import Role
from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.queries import lock_row
from tumako.orders.enums import Party
from tumako.orders.models import Order


def get_parties(order: Order, user_id: UUID) -> set[Party]:
    user_id_by_party = {
        Party.CUSTOMER: order.customer_id,
        # A vendor never sees an order that was not paid.
        Party.VENDOR: order.vendor_id if order.paid_at else None,
        Party.SHOPPER: order.shopper_id,
        Party.COURIER: order.courier_id,
        Party.DELIVERY_AGENT: order.delivery_agent_id,
    }
    return {party for party, party_id in user_id_by_party.items() if party_id == user_id}


def get_primary_role(order: Order, user_id: UUID) -> Role:
    """Return a party's role. A vendor who orders from their own store is the customer."""
    role_by_user_id = {
        order.courier_id: Role.COURIER,
        order.shopper_id: Role.SHOPPER,
        order.vendor_id: Role.VENDOR,
        order.customer_id: Role.CUSTOMER,
    }
    return role_by_user_id[user_id]


def list_party_ids(order: Order) -> set[UUID]:
    user_ids = (order.customer_id, order.vendor_id, order.shopper_id, order.courier_id)
    return {user_id for user_id in user_ids if user_id and get_parties(order, user_id)}


def get_party_order(user_id: UUID, order_id: UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None or not get_parties(order, user_id):
        raise NotFoundError("order", order_id)
    return order


def lock_order(order_id: UUID) -> Order:
    order = lock_row(Order, order_id)
    if order is None:
        raise NotFoundError("order", order_id)
    return order


def lock_party_order(user_id: UUID, order_id: UUID) -> Order:
    order = lock_order(order_id)
    return get_party_order(user_id, order.id)
