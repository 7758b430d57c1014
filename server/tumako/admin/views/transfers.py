"""Mobile money payments and withdrawals."""

from functools import partial
from uuid import UUID

from flask import render_template
from sqlalchemy import or_, select, true
from wtforms import RadioField, SelectChoice, StringField
from wtforms.validators import InputRequired

from tumako.accounts.models import User
from tumako.accounts.services import get_user
from tumako.admin.actions import ConsoleForm, create_text_field, get_form, handle_action
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import (
    Condition,
    fetch_listing,
    get_tab,
    match_id,
    match_phone,
    match_user,
    match_words,
)
from tumako.admin.models import AuditAction
from tumako.admin.queues import list_unresolved_transfers
from tumako.payments.models import Payment, Transfer, TransferStatus, Withdrawal
from tumako.reconciliation import services
from tumako.wallet import payouts

MODELS_BY_TAB: dict[str, type[Transfer]] = {"withdrawals": Withdrawal, "payments": Payment}

blueprint = create_console_blueprint("transfers", __name__)


class SettlementForm(ConsoleForm):
    status = RadioField(
        "What does the provider's statement show?",
        [InputRequired("Choose one.")],
        choices=[
            SelectChoice(TransferStatus.SUCCESS, "The money was paid"),
            SelectChoice(TransferStatus.FAILED, "The money was not paid"),
        ],
    )
    external_ref = create_text_field(
        "Provider reference",
        "The transaction id on the statement, or the provider's ticket number.",
        StringField,
        max_length=100,
    )
    note = create_text_field("Note", "How you confirmed the result. Only admins read it.")


def match_transfer(model: type[Transfer], text: str) -> Condition:
    return or_(
        match_id(model.id, text),
        match_phone(model.msisdn, text),
        match_words(model.external_ref, text),
        model.user_id.in_(select(User.id).where(match_user(text))),
    )


@blueprint.get("/transfers")
def list_transfers() -> str:
    model = MODELS_BY_TAB[str(get_tab(MODELS_BY_TAB))]
    listing = fetch_listing(
        select(model).order_by(model.created_at.desc(), model.id),
        partial(match_transfer, model),
        dict.fromkeys(MODELS_BY_TAB, true()),
    )
    return render_template(
        "admin/transfer_list.html",
        listing=listing,
        unresolved_transfers=list_unresolved_transfers(),
    )


@blueprint.get("/transfers/<uuid:transfer_id>")
def show_transfer(transfer_id: UUID) -> str:
    transfer = services.get_transfer(transfer_id)
    return render_template(
        "admin/transfer.html",
        transfer=transfer,
        is_withdrawal=isinstance(transfer, Withdrawal),
        user=get_user(transfer.user_id),
        settlement_form=get_form(SettlementForm),
    )


@blueprint.post("/transfers/<uuid:transfer_id>/requery")
@handle_action(
    AuditAction.REQUERIED_TRANSFER,
    "We are asking the provider. Reload this page to see its answer.",
    page=show_transfer,
)
def requery_transfer(transfer_id: UUID) -> None:
    services.requery_transfer(transfer_id)


@blueprint.post("/transfers/<uuid:transfer_id>/settle")
@handle_action(
    AuditAction.SETTLED_TRANSFER, "Transfer settled.", page=show_transfer, form_class=SettlementForm
)
def settle_transfer(transfer_id: UUID, form: SettlementForm) -> str:
    status = TransferStatus(form.status.data)
    services.settle_transfer(
        transfer_id,
        is_paid=status == TransferStatus.SUCCESS,
        external_ref=form.external_ref.data,
        note=form.note.data,
    )
    return status


@blueprint.post("/transfers/<uuid:transfer_id>/correct")
@handle_action(
    AuditAction.CORRECTED_WITHDRAWAL,
    "The withdrawal now has the provider's result.",
    page=show_transfer,
)
def correct_withdrawal(transfer_id: UUID) -> None:
    payouts.correct_withdrawal(transfer_id)
