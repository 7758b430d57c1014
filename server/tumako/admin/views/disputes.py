"""Disputes. An order's chat and photos are readable only here, while a dispute is open."""

from uuid import UUID

from flask import Response, abort, render_template
from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload
from wtforms import Field, SelectMultipleField, StringField, ValidationError

from tumako.admin.actions import ConsoleForm, create_text_field, get_form, handle_action
from tumako.admin.audit import record_audit
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import fetch_listing
from tumako.admin.models import AuditAction
from tumako.admin.views.orders import match_order, select_order_entries
from tumako.chat.models import Message
from tumako.core.database import db
from tumako.core.money import parse_kwacha
from tumako.core.queries import has_row
from tumako.disputes import resolution
from tumako.disputes.models import IS_OPEN_DISPUTE, Dispute, DisputeStatus
from tumako.media.models import ImageSize, Media
from tumako.media.responses import build_image_response
from tumako.wallet.entries import IS_PENDING_CREDIT
from tumako.wallet.models import WalletTxn

NOTE_HINT = "Everyone on the order reads this in the app."

blueprint = create_console_blueprint("disputes", __name__)


class RefundForm(ConsoleForm):
    amount = create_text_field("Amount in kwacha", field_class=StringField, max_length=20)
    # `refund_dispute` checks the ids while it holds the credits' locks.
    credit_ids = SelectMultipleField(coerce=UUID, validate_choice=False)
    note = create_text_field("Explanation", NOTE_HINT)

    def validate_amount(self, field: Field) -> None:
        try:
            parse_kwacha(field.data)
        except ValueError as error:
            raise ValidationError("Enter an amount such as 45 or 1,250.50.") from error


class DismissalForm(ConsoleForm):
    reason = create_text_field("Why there is no refund", NOTE_HINT)


def get_open_dispute(dispute_id: UUID) -> Dispute:
    dispute = resolution.get_dispute(dispute_id)
    if dispute.status != DisputeStatus.OPEN:
        abort(404)
    return dispute


@blueprint.get("/disputes")
def list_disputes() -> str:
    """Open disputes are listed oldest first, and resolved ones latest decision first."""
    listing = fetch_listing(
        select(Dispute)
        .join(Dispute.order)
        .options(contains_eager(Dispute.order), joinedload(Dispute.reporter))
        .order_by(Dispute.resolved_at.desc(), Dispute.created_at, Dispute.id),
        match_order,
        {"open": IS_OPEN_DISPUTE, "resolved": ~IS_OPEN_DISPUTE},
    )
    return render_template("admin/dispute_list.html", listing=listing)


@blueprint.get("/disputes/<uuid:dispute_id>")
def show_dispute(dispute_id: UUID) -> str:
    dispute = resolution.get_dispute(dispute_id)
    held_credits = (
        select_order_entries(dispute.order_id)
        .where(IS_PENDING_CREDIT)
        .order_by(WalletTxn.amount_ngwee.desc(), WalletTxn.id)
    )
    return render_template(
        "admin/dispute.html",
        dispute=dispute,
        order=dispute.order,
        held_credits=db.session.execute(held_credits).all(),
        refundable_ngwee=resolution.calculate_refundable_amount(dispute.order),
        refund_form=get_form(RefundForm),
        dismissal_form=get_form(DismissalForm),
    )


@blueprint.get("/disputes/<uuid:dispute_id>/chat")
def show_chat(dispute_id: UUID) -> str:
    dispute = get_open_dispute(dispute_id)
    record_audit(AuditAction.VIEWED_CHAT, dispute_id)
    messages = db.session.scalars(
        select(Message)
        .filter_by(order_id=dispute.order_id)
        .options(joinedload(Message.sender))
        .order_by(Message.sequence)
    )
    return render_template(
        "admin/dispute_chat.html", dispute=dispute, order=dispute.order, messages=messages.all()
    )


@blueprint.get("/disputes/<uuid:dispute_id>/photos/<uuid:media_id>")
def get_evidence_photo(dispute_id: UUID, media_id: UUID) -> Response:
    dispute = get_open_dispute(dispute_id)
    order = dispute.order
    receipt_photo_ids = (receipt.photo_id for receipt in order.receipts)
    is_order_photo = media_id in (dispute.photo_id, order.handover_photo_id, *receipt_photo_ids)
    if not (is_order_photo or has_row(Message.order_id == order.id, Message.photo_id == media_id)):
        abort(404)
    record_audit(AuditAction.VIEWED_DISPUTE_PHOTO, dispute_id)
    return build_image_response(db.session.get_one(Media, media_id), ImageSize.FULL)


@blueprint.post("/disputes/<uuid:dispute_id>/refund")
@handle_action(
    AuditAction.REFUNDED_DISPUTE,
    "The refund is in the customer's wallet. Everyone on the order has been notified.",
    page=show_dispute,
    form_class=RefundForm,
)
def refund_dispute(dispute_id: UUID, form: RefundForm) -> None:
    amount_ngwee = parse_kwacha(form.amount.data)
    resolution.refund_dispute(dispute_id, amount_ngwee, form.credit_ids.data or [], form.note.data)


@blueprint.post("/disputes/<uuid:dispute_id>/dismiss")
@handle_action(
    AuditAction.DISMISSED_DISPUTE,
    "Dispute dismissed. Everyone on the order has been notified.",
    page=show_dispute,
    form_class=DismissalForm,
)
def dismiss_dispute(dispute_id: UUID, form: DismissalForm) -> None:
    resolution.dismiss_dispute(dispute_id, form.reason.data)
