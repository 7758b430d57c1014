import re

from flask import abort, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_user, logout_user
from werkzeug import Response
from wtforms import EmailField, PasswordField
from wtforms.validators import InputRequired

from tumako.admin import accounts
from tumako.admin.actions import ConsoleForm, create_text_field
from tumako.admin.audit import record_audit
from tumako.admin.console import create_console_blueprint
from tumako.admin.models import AdminSession, AuditAction
from tumako.core.context import get_settings
from tumako.core.rate_limits import limiter

CONSOLE_PATH_PATTERN = re.compile(r"/admin/[\w/?=&%+-]*", re.ASCII)

blueprint = create_console_blueprint("sessions", __name__, is_public=True)


class SignInForm(ConsoleForm):
    email = create_text_field("Email", field_class=EmailField, max_length=254)
    password = PasswordField("Password", [InputRequired("Fill this in.")])


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limiter.limit(
    lambda: get_settings().admin_sign_in_limit_per_ip,
    methods=["POST"],
    deduct_when=is_failed_sign_in,
)
@limiter.limit(
    lambda: get_settings().admin_sign_in_limit_per_email,
    key_func=lambda: f"email:{accounts.normalize_email(SignInForm().email.data)}",
    methods=["POST"],
    deduct_when=is_failed_sign_in,
)
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if not form.validate_on_submit():
        return render_template("admin/sign_in.html", form=form), 422 if form.errors else 200
    admin_session = accounts.start_session(**form.data)
    if admin_session is None:
        flash("The email or password is not right.", "danger")
        return render_template("admin/sign_in.html", form=form), 401
    session.clear()
    login_user(admin_session)
    record_audit(AuditAction.SIGNED_IN)
    return redirect(get_next_url(), 303)


def get_next_url() -> str:
    """Return the page that asked for sign-in, provided that it is a console page."""
    next_url = request.args.get("next", "")
    is_console_path = CONSOLE_PATH_PATTERN.fullmatch(next_url)
    return next_url if is_console_path else url_for("admin_overview.show_overview")


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if current_user.is_authenticated:
        record_audit(AuditAction.SIGNED_OUT)
        accounts.end_sessions(AdminSession.id == current_user.id)
        logout_user()
    return redirect(url_for(".sign_in"), 303)


@blueprint.route("/<path:_path>", methods=["GET", "POST"])
def show_not_found(_path: str) -> ResponseReturnValue:
    """An unmatched URL belongs to no blueprint, and would get the API's JSON error."""
    abort(404)
