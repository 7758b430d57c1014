"""Order look-up. The address, item list, chat, photos and delivery code are never shown here."""

from uuid import UUID

from flask import render_template
from sqlalchemy import Select, or_, select, true
from sqlalchemy.orm import joinedload
from wtforms import RadioField, SelectChoice
from wtforms.validators import InputRequired

from tumako.accounts.models import User
from tumako.admin.actions import ConsoleForm, create_text_field, get_form, handle_action
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import Condition, fetch_listing, match_id, match_user
from tumako.admin.models import AuditAction
from tumako.admin.queues import HAS_OPEN_ALERT, IS_OPEN_ALERT
from tumako.core.database import db
from tumako.disputes.models import Dispute
from tumako.notifications.models import AdminAlert
from tumako.orders import delivery
from tumako.orders.cancellation import fail_order
from tumako.orders.enums import ACTIVE_STATUSES, FailureResolution, Party
from tumako.orders.ledger import PLATFORM_REVENUE
from tumako.orders.models import PARTY_ID_COLUMNS, Order
from tumako.orders.transition_table import list_transitions
from tumako.wallet.models import WalletTxn

RESOLUTION_LABELS = {
    FailureResolution.REFUND: "Refund the customer in full. Nobody else is paid.",
    FailureResolution.REFUND_AND_REIMBURSE: (
        "Goods were lost: refund the customer, and Tumako pays the shopper or vendor for them. "
        "A store order must be on its way."
    ),
    FailureResolution.SETTLE_AS_DELIVERED: (
        "Customer was absent: pay everyone as if delivered. Only for an order on its way."
    ),
}

blueprint = create_console_blueprint("orders", __name__)


class OrderClosureForm(ConsoleForm):
    resolution = RadioField(
        "What happens to the money?",
        [InputRequired("Choose one.")],
        choices=[SelectChoice(value, label) for value, label in RESOLUTION_LABELS.items()],
    )
    note = create_text_field("Reason", "Kept on the timeline. Only admins read it.")


def match_order(text: str) -> Condition:
    user_ids = select(User.id).where(match_user(text))
    return or_(
        Order.reference == text.upper().removeprefix("ORDER").strip(" #"),
        match_id(Order.id, text),
        *(column.in_(user_ids) for column in PARTY_ID_COLUMNS),
    )


def select_order_entries(order_id: UUID) -> Select[WalletTxn, User]:
    return select(WalletTxn, User).join_from(WalletTxn, User).where(WalletTxn.order_id == order_id)


@blueprint.get("/orders")
def list_orders() -> str:
    listing = fetch_listing(
        select(Order)
        .options(joinedload(Order.customer))
        .order_by(Order.created_at.desc(), Order.id),
        match_order,
        {"all": true(), "active": Order.status.in_(ACTIVE_STATUSES), "stuck": HAS_OPEN_ALERT},
    )
    return render_template("admin/order_list.html", listing=listing)


@blueprint.get("/orders/<uuid:order_id>")
def show_order(order_id: UUID) -> str:
    order = db.get_or_404(Order, order_id)
    entries = select_order_entries(order_id).order_by(WalletTxn.created_at)
    alerts = select(AdminAlert).where(IS_OPEN_ALERT, AdminAlert.subject_id == order_id)
    disputes = select(Dispute).filter_by(order_id=order_id).order_by(Dispute.created_at)
    return render_template(
        "admin/order.html",
        order=order,
        entries=db.session.execute(entries).all(),
        alerts=db.session.scalars(alerts).all(),
        disputes=db.session.scalars(disputes).all(),
        revenue_ngwee=db.session.scalar(select(PLATFORM_REVENUE).where(Order.id == order_id)),
        allowed_actions=list_transitions(order, {Party.ADMIN}),
        closure_form=get_form(OrderClosureForm),
    )


@blueprint.post("/orders/<uuid:order_id>/close")
@handle_action(
    AuditAction.CLOSED_ORDER,
    "Order closed, and its money settled.",
    page=show_order,
    form_class=OrderClosureForm,
)
def close_order(order_id: UUID, form: OrderClosureForm) -> str:
    resolution = FailureResolution(form.resolution.data)
    fail_order(order_id, resolution, form.note.data)
    return resolution


@blueprint.post("/orders/<uuid:order_id>/delivery-code")
@handle_action(
    AuditAction.REISSUED_DELIVERY_CODE,
    "A new delivery code is in the customer's app.",
    page=show_order,
)
def reissue_delivery_code(order_id: UUID) -> None:
    delivery.reissue_delivery_code(Party.ADMIN, order_id)
