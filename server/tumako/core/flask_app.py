"""The application class, with its JSON provider and session interface."""

from collections.abc import Callable
from typing import Any

import orjson
from apiflask import APIFlask
from flask import Flask, Request, Response
from flask.json.provider import DefaultJSONProvider
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface

from tumako.core.database import run_in_transaction


class OrjsonResponseProvider(DefaultJSONProvider):
    def response(self, body: object) -> Response:
        return Response(orjson.dumps(body), content_type=self.mimetype)


class ConsoleSessionInterface(SecureCookieSessionInterface):
    """Opens no session outside the cookie's path, which is the console's."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        if not request.path.startswith(self.get_cookie_path(app)):
            return None
        return super().open_session(app, request)


class TransactionalApp(APIFlask):
    """Runs each view, with its serialisation, in one database transaction."""

    json_provider_class = OrjsonResponseProvider
    session_interface = ConsoleSessionInterface()

    def dispatch_request(self) -> Any:
        with run_in_transaction():
            return super().dispatch_request()

    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No view or hook is a coroutine function, so none needs to be inspected."""
        return func
