"""The application factory."""

import sys
from pathlib import Path

import orjson
from apiflask import APIFlask
from flask import Blueprint, Response, request
from flask_migrate import Migrate
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.utils import find_modules, import_string

from tumako.admin.console import configure_console
from tumako.core.availability import REDIS_SOCKET_OPTIONS
from tumako.core.context import Concurrency, get_now
from tumako.core.cursor import CompactCursor
from tumako.core.database import db
from tumako.core.encryption import create_cipher
from tumako.core.error_handlers import register_error_handlers
from tumako.core.event_bus import RedisEventBus
from tumako.core.events import socketio
from tumako.core.flask_app import TransactionalApp
from tumako.core.logs import configure_logging
from tumako.core.openapi import configure_openapi
from tumako.core.rate_limits import limiter
from tumako.core.settings import Settings
from tumako.core.tasks import create_celery
from tumako.gateways.interfaces import Gateways

PACKAGE_DIRECTORY = Path(__file__).parent
THREAD_CONCURRENCY = Concurrency()
# JIT compilation costs more than these queries do. At the default similarity threshold of 0.6,
# search would miss two swapped letters.
POSTGRESQL_OPTIONS = "-c jit=off -c timezone=UTC -c pg_trgm.word_similarity_threshold=0.35"
# A database host that stops answering fails a request in seconds. The last is in milliseconds.
POSTGRESQL_TIMEOUTS = {
    "connect_timeout": 10,
    "keepalives_idle": 10,
    "keepalives_interval": 2,
    "tcp_user_timeout": 15_000,
}
POOL_TIMEOUT_SECONDS = 15


def create_app(
    settings: Settings, gateways: Gateways, concurrency: Concurrency = THREAD_CONCURRENCY
) -> APIFlask:
    # Refuse to start with a malformed key.
    create_cipher(settings.encryption_keys.get_secret_value())

    # Above the default of 4,300 digits, the JSON parser raises a ValueError that webargs misses.
    sys.set_int_max_str_digits(settings.json_body_max_bytes)
    app = TransactionalApp("tumako", title="Tumako", version="1.0.0", docs_path=None)
    app.extensions.update(settings=settings, gateways=gateways, concurrency=concurrency)
    app.config.update(build_flask_config(settings))
    configure_logging(app, settings.log_level)
    configure_openapi(app)
    register_error_handlers(app)
    configure_console(app, settings)
    register_features(app)
    app.before_request(refuse_oversized_chunked_body)
    app.after_request(add_standard_headers)

    db.init_app(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"))
    limiter.init_app(app)
    app.extensions["celery"] = create_celery(app, settings)
    socketio.init_app(
        app,
        async_mode=concurrency.async_mode,
        client_manager=RedisEventBus(settings.redis_url, f"{settings.redis_namespace}:events"),
        cors_allowed_origins=settings.is_allowed_origin,
        max_http_buffer_size=settings.json_body_max_bytes,
    )
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": settings.json_body_max_bytes,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_namespace}:limits",
            **REDIS_SOCKET_OPTIONS,
        },
        "SQLALCHEMY_DATABASE_URI": settings.sqlalchemy_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            # An overflow connection is closed after each burst, and costs several requests to open.
            "max_overflow": 0,
            # The connection that was used last has the most statements prepared.
            "pool_use_lifo": True,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            # Keeps personal data out of logged database errors.
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
            "connect_args": {
                "options": POSTGRESQL_OPTIONS,
                "cursor_factory": CompactCursor,
                **POSTGRESQL_TIMEOUTS,
            },
        },
    }


def register_features(app: APIFlask) -> None:
    """Import every feature's modules and register their blueprints.

    The import also declares the feature's models, tasks, socket handlers and commands.
    """
    for package_file in sorted(PACKAGE_DIRECTORY.glob("*/__init__.py")):
        for module_name in find_modules(f"tumako.{package_file.parent.name}", recursive=True):
            for value in vars(import_string(module_name)).values():
                if issubclass(type(value), Blueprint) and value.import_name == module_name:
                    app.register_blueprint(value)


def refuse_oversized_chunked_body() -> None:
    """Werkzeug truncates a chunked body at the limit without an error, unless it is multipart."""
    if (
        "HTTP_TRANSFER_ENCODING" in request.environ
        and request.mimetype != "multipart/form-data"
        and len(request.get_data()) == request.max_content_length
    ):
        raise RequestEntityTooLarge


def add_standard_headers(response: Response) -> Response:
    # The app measures ages and deadlines against this, because phone clocks are often wrong.
    response.headers["X-Server-Time"] = get_now().isoformat(timespec="milliseconds")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
