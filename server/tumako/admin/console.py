"""What every console page shares: sign-in, CSRF protection, headers and error pages."""

from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Blueprint, Flask, Response, render_template
from flask_login import LoginManager, current_user, login_required
from flask_mail import Mail
from flask_wtf import CSRFProtect
from werkzeug.exceptions import HTTPException

from tumako.admin.accounts import find_session
from tumako.admin.formatting import TEMPLATE_FILTERS
from tumako.admin.navigation import SECTIONS
from tumako.core.availability import OUTAGE_ERRORS, report_outage
from tumako.core.errors import ApiError
from tumako.core.settings import Settings

URL_PREFIX = "/admin"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Robots-Tag": "noindex",
}

csrf = CSRFProtect()
login_manager = LoginManager()
login_manager.login_view = "admin_sessions.sign_in"
login_manager.login_message = None
login_manager.user_loader(find_session)

assets_blueprint = Blueprint(
    "admin_assets",
    __name__,
    url_prefix=URL_PREFIX,
    static_folder="static",
    template_folder="templates",
)


def configure_console(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="tumako_admin",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=not settings.public_url.startswith("http://"),
        # The API takes bearer tokens, so only the console's blueprints check CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender or settings.support_email,
    )
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    csrf.init_app(app)
    login_manager.init_app(app, add_context_processor=False)
    Mail(app)


def create_console_blueprint(name: str, import_name: str, *, is_public: bool = False) -> Blueprint:
    """Create the blueprint `admin_NAME`, whose routes need a signed-in admin unless `is_public`."""
    blueprint = APIBlueprint(
        f"admin_{name}", import_name, url_prefix=URL_PREFIX, enable_openapi=False
    )
    if not is_public:
        blueprint.before_request(login_required(lambda: None))
    blueprint.before_request(csrf.protect)
    blueprint.after_request(add_security_headers)
    blueprint.context_processor(lambda: {"sections": SECTIONS, "admin_session": current_user})
    blueprint.register_error_handler(ApiError, lambda error: render_error(error.status_code))
    for error_class in OUTAGE_ERRORS:
        blueprint.register_error_handler(
            error_class, lambda error: render_error(report_outage(error).status_code)
        )
    # The app's handlers for these two status codes would take precedence over HTTPException's.
    for error_key in (HTTPException, 413, 429):
        blueprint.register_error_handler(error_key, lambda error: render_error(error.code))
    return blueprint


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    return response


def render_error(status_code: int) -> tuple[str, int]:
    return render_template("admin/error.html", status=HTTPStatus(status_code)), status_code
