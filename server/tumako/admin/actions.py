"""Forms that run a service function."""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast
from uuid import UUID

from flask import flash, g, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from wtforms import Field, TextAreaField
from wtforms.validators import DataRequired, Length

from tumako.admin.audit import record_audit
from tumako.admin.models import AuditAction
from tumako.core.database import roll_back_transaction
from tumako.core.errors import ApiError

MAX_NOTE_LENGTH = 500
# Any other code shows the error's own message.
ERROR_MESSAGES = {
    "account_deleted": "This account has already been deleted.",
    "action_not_allowed": "This order has already closed.",
    "application_already_reviewed": "This application has already been reviewed.",
    "correction_exceeds_balance": "The user's available balance does not cover this withdrawal.",
    "credit_not_pending": "One of those earnings is no longer pending. Choose again.",
    "customer_deleted": "The customer has deleted their account.",
    "deletion_not_cancellable": "The user has confirmed a closing payout, so the request stands.",
    "dispute_already_resolved": "This dispute has already been decided.",
    "order_not_closed": "A refund is possible once the order has closed.",
    "refund_out_of_range": "A refund must be above zero, and within what is left of the payment.",
    "resolution_not_applicable": "That outcome does not apply to the order in its current status.",
    "transfer_in_progress": "The provider is being asked right now. Try again in a moment.",
    "transfer_not_contradicted": "Our record already agrees with the provider.",
    "transfer_not_pending": "This transfer has already been settled.",
}


class ConsoleForm(FlaskForm):  # type: ignore[misc]  # Flask-WTF has no types.
    class Meta:
        # Every console blueprint checks the token before its view runs.
        csrf = False


Action = Callable[..., str | None]
FormT = TypeVar("FormT", bound=ConsoleForm)


def clean_text(text: str | None) -> str:
    return (text or "").replace("\0", "").replace("\r\n", "\n").strip()


def create_text_field(
    label: str,
    description: str = "",
    field_class: type[Field] = TextAreaField,
    max_length: int = MAX_NOTE_LENGTH,
    min_length: int = 1,
) -> Any:
    """Create a required field whose data is trimmed text."""
    validators = [
        DataRequired("Fill this in."),
        Length(min=min_length, message=f"Use at least {min_length} characters."),
        Length(max=max_length, message=f"Use at most {max_length} characters."),
    ]
    return field_class(label, validators, filters=[clean_text], description=description)


def get_form(form_class: type[FormT]) -> FormT:
    """Return this request's instance, so that a page shows a refused form's input and errors."""
    forms = g.setdefault("console_forms", {})
    if form_class not in forms:
        forms[form_class] = form_class()
    return cast(FormT, forms[form_class])


def handle_action(
    audit_action: AuditAction,
    success_message: str,
    *,
    page: Callable[[UUID], str],
    form_class: type[ConsoleForm] | None = None,
    success_endpoint: str | None = None,
) -> Callable[[Action], Callable[..., ResponseReturnValue]]:
    """Make a POST view of an action on the record whose id is the route's only parameter.

    The action takes that id, then the valid form if there is a `form_class`, and may return the
    detail of its audit entry. Success redirects to `success_endpoint`, or else to the view `page`.
    An invalid form or an `ApiError` changes nothing, and renders `page` with the reason.
    """

    def decorator(action: Action) -> Callable[..., ResponseReturnValue]:
        @wraps(action)
        def view(**parameters: Any) -> ResponseReturnValue:
            (record_id,) = parameters.values()
            form = get_form(form_class) if form_class else None
            if form and not form.validate():
                return page(record_id), 422
            try:
                detail = action(record_id, form) if form else action(record_id)
            except ApiError as error:
                roll_back_transaction()
                g.action_error = ERROR_MESSAGES.get(error.code, error.message)
                return page(record_id), error.status_code
            record_audit(audit_action, record_id, detail)
            flash(success_message, "success")
            page_url = url_for(f".{page.__name__}", **parameters)
            return redirect(url_for(success_endpoint) if success_endpoint else page_url, 303)

        return view

    return decorator
