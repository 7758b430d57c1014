from collections.abc import Callable
from typing import Any

from tumako.accounts.idempotency import make_idempotent
from tumako.core.blueprints import ApiBlueprint
from tumako.orders.models import Order
from tumako.orders.schemas.orders import OrderSchema
from tumako.orders.visibility import get_order_view

OrderActionDecorator = Callable[[Callable[..., Order]], Any]


def respond_with_order(
    blueprint: ApiBlueprint, *, moves_money: bool = False, is_refusal_final: bool = False
) -> OrderActionDecorator:
    """Make an action on an order idempotent, and respond with the order as the caller sees it."""
    run_once = make_idempotent(
        blueprint, get_order_view, is_key_required=moves_money, is_refusal_final=is_refusal_final
    )
    return lambda view: blueprint.output(OrderSchema)(run_once(view))


def respond_without_order(blueprint: ApiBlueprint) -> OrderActionDecorator:
    """The same for an action after which the caller is no longer a party."""
    run_once = make_idempotent(blueprint, lambda _caller_id, _order_id: "")
    return lambda view: blueprint.output({}, status_code=204)(run_once(view))
