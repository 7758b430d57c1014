"""Turns a cart into a draft order."""

from uuid import UUID

from sqlalchemy.orm.attributes import set_committed_value

from tumako.catalogue.carts import (
    CartLine,
    CartQuote,
    ensure_cart_available,
    quote_cart,
    quote_products,
)
from tumako.catalogue.stock import lock_products
from tumako.core.context import get_settings
from tumako.core.errors import ConflictError, InvalidInputError, NotFoundError
from tumako.core.geo import Point
from tumako.orders.access import lock_order
from tumako.orders.cancellation import cancel_order
from tumako.orders.drafts import save_draft
from tumako.orders.enums import OrderStatus, OrderType
from tumako.orders.models import Order, OrderItem
from tumako.orders.pricing import calculate_commission
from tumako.payments.models import TransferStatus
from tumako.referrals.attributions import find_attributed_link
from tumako.referrals.models import ReferralLink


def create_order(
    customer_id: UUID,
    *,
    store_id: UUID,
    lines: list[CartLine],
    address: str,
    lat: float,
    lng: float,
    expected_total_ngwee: int,
    previous_order_id: UUID | None = None,
) -> Order:
    """`previous_order_id` is the draft from an earlier checkout of the same cart.

    That order is returned if nothing has changed and cancelled otherwise, so that going back from
    the payment screen never leaves two orders to pay.
    """
    quote = quote_cart(store_id, lines, Point(lat, lng))
    ensure_cart_available(quote)
    ensure_total_acceptable(quote.total_ngwee, expected_total_ngwee)
    order = Order(
        type=OrderType.CATALOGUE,
        customer_id=customer_id,
        store_id=store_id,
        store=quote.store,
        vendor_id=quote.store.vendor_id,
        items=build_items(quote),
        subtotal_ngwee=quote.subtotal_ngwee,
        fee_ngwee=quote.fee_ngwee,
        total_ngwee=quote.total_ngwee,
        address=address,
        lat=lat,
        lng=lng,
    )
    if link := find_attributed_link(customer_id, store_id, with_lock=True):
        apply_referral(order, link)
    if previous_order_id:
        previous_order = lock_order(previous_order_id)
        if previous_order.customer_id != customer_id:
            raise NotFoundError("order", previous_order_id)
        if previous_order.closed_at is None and get_terms(previous_order) == get_terms(order):
            return previous_order
        discard_draft(previous_order)
    return save_draft(order)


def ensure_total_acceptable(total_ngwee: int, expected_total_ngwee: int) -> None:
    max_ngwee = get_settings().catalogue_order_max_ngwee
    if total_ngwee > max_ngwee:
        raise InvalidInputError(
            "order_too_large",
            f"The total is {total_ngwee} ngwee; the maximum is {max_ngwee}",
            field="lines",
            max_ngwee=max_ngwee,
        )
    if total_ngwee != expected_total_ngwee:
        raise ConflictError(
            "total_changed",
            f"The total is {total_ngwee} ngwee; expectedTotalNgwee is {expected_total_ngwee}",
            total_ngwee=total_ngwee,
        )


def build_items(quote: CartQuote) -> list[OrderItem]:
    return [
        OrderItem(
            position=index,
            name=product.name,
            quantity=quoted.line.quantity,
            price_ngwee=product.price_ngwee,
            product_id=product.id,
            product_photo_id=product.photo_ids[0],
            commission_pct=product.commission_pct,
        )
        for index, quoted in enumerate(quote.lines)
        if (product := quoted.product)
    ]


def apply_referral(order: Order, link: ReferralLink) -> None:
    """A promoter earns no commission on their own order."""
    order.referral_code = link.code
    if link.promoter_id != order.customer_id:
        order.promoter_id = link.promoter_id
        order.commission_ngwee = calculate_commission(order)


def get_terms(order: Order) -> tuple[object, ...]:
    """Return everything that the customer agrees to at checkout."""
    lines = {(item.product_id, item.quantity, item.price_ngwee) for item in order.items}
    return lines, order.total_ngwee, order.address, order.point, order.referral_code


def discard_draft(order: Order) -> None:
    if order.status != OrderStatus.DRAFT:
        return
    if any(payment.status == TransferStatus.PENDING for payment in order.payments):
        raise ConflictError("previous_payment_pending", f"Order {order.id} has a pending payment")
    cancel_order(order.customer_id, order.id)


def ensure_draft_available(order: Order) -> None:
    """Lock the draft's products, and refuse it if the store cannot supply it now.

    The draft keeps the prices that it was created with.
    """
    assert order.store_id
    quantities = order.product_quantities
    products = lock_products(quantities)
    lines = [CartLine(product.id, quantities[product.id]) for product in products]
    quote = quote_products(order.store_id, lines, products, order.point)
    ensure_cart_available(quote)
    # The response shows the store and its vendor, which the quote has loaded.
    set_committed_value(order, "store", quote.store)
