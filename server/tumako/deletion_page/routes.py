"""The public deletion page. It has no session, and so no CSRF token: the code is the credential."""

from apiflask import APIBlueprint
from flask import render_template
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from marshmallow import ValidationError
from sqlalchemy import select
from wtforms import Field, StringField, TelField

from tumako.account_closure.blockers import find_blockers
from tumako.account_closure.deletion import request_own_deletion
from tumako.accounts import sign_in
from tumako.accounts.models import User
from tumako.accounts.rate_limits import limit_codes_per_phone, limit_sign_ins_per_ip
from tumako.accounts.schemas import CodeRequestSchema, CodeVerificationSchema
from tumako.admin.actions import ConsoleForm
from tumako.admin.console import add_security_headers
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import ApiError, ForbiddenError

ERROR_MESSAGES = {
    "code_expired": "That code has expired. Ask for a new one.",
    "invalid_code": "Enter the 6 digits from the SMS.",
    "invalid_phone": "Enter a Zambian mobile number, such as 097 123 4567.",
    "phone_locked": "Too many wrong codes. This number is locked for a while.",
    "rate_limited": "Too many tries. Wait a little, then try again.",
    "sms_unavailable": "We could not send the SMS. Try again in a moment.",
    "wrong_code": "That code is not right. Check the SMS and try again.",
}

blueprint = APIBlueprint(
    "deletion_page",
    __name__,
    url_prefix="/delete-account",
    template_folder="templates",
    enable_openapi=False,
)
blueprint.after_request(add_security_headers)


class DeletionForm(ConsoleForm):
    phone = TelField("Mobile number", description="The number you use to sign in to Tumako.")
    code = StringField("6-digit code")


def render_step(step: str, **context: object) -> str:
    settings = get_settings()
    return render_template(
        f"deletion_page/{step}.html",
        support_phone=settings.support_phone,
        support_email=settings.support_email,
        **context,
    )


def render_field_error(
    form: DeletionForm, field: Field, error_code: str, status_code: int
) -> tuple[str, int]:
    field.errors = [ERROR_MESSAGES[error_code]]
    return render_step(field.name, form=form), status_code


@blueprint.errorhandler(429)
def handle_rate_limit(_error: RateLimitExceeded) -> tuple[str, int]:
    form = DeletionForm()
    return render_field_error(form, form.phone, "rate_limited", 429)


@blueprint.errorhandler(ForbiddenError)
def handle_suspended_account(_error: ForbiddenError) -> str:
    return render_step("refusal", is_suspended=True)


@limit_codes_per_phone
def send_limited_code(phone: str) -> None:
    sign_in.send_sign_in_code(phone)


@blueprint.get("")
def show_phone_form() -> str:
    return render_step("phone", form=DeletionForm())


@blueprint.post("")
@limit_sign_ins_per_ip
def send_code() -> ResponseReturnValue:
    form = DeletionForm()
    try:
        form.phone.data = CodeRequestSchema().load({"phone": form.phone.data})["phone"]
        send_limited_code(form.phone.data)
    except ValidationError:
        return render_field_error(form, form.phone, "invalid_phone", 422)
    except ApiError as error:
        return render_field_error(form, form.phone, error.code, error.status_code)
    return render_step("code", form=form)


@blueprint.post("/confirm")
@limit_sign_ins_per_ip
def confirm_deletion() -> ResponseReturnValue:
    form = DeletionForm()
    try:
        credentials = CodeVerificationSchema().load(form.data)
        sign_in.consume_sign_in_code(**credentials)
    except ValidationError as error:
        field = form.phone if "phone" in error.messages else form.code
        return render_field_error(form, field, f"invalid_{field.name}", 422)
    except ApiError as error:
        return render_field_error(form, form.code, error.code, error.status_code)

    user = db.session.scalar(select(User).filter_by(phone=credentials["phone"]))
    if user is None:
        return render_step("refusal", is_suspended=False)
    return render_step("result", blockers=find_blockers(request_own_deletion(user.id)))
