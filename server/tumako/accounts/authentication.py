"""Bearer token authentication for HTTP routes."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import request

from tumako.accounts.sessions import Caller, authenticate_token
from tumako.core.blueprints import ApiBlueprint
from tumako.core.database import enable_autocommit

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_token)


def create_protected_blueprint(name: str, import_name: str) -> ApiBlueprint:
    """Create a blueprint whose every route needs a session token. Its GET routes only read."""
    blueprint = ApiBlueprint(name, import_name)
    blueprint.before_request(skip_transaction_for_get)
    blueprint.before_request(blueprint.auth_required(token_auth)(lambda: None))
    return blueprint


def skip_transaction_for_get() -> None:
    if request.method == "GET":
        enable_autocommit()


def get_caller() -> Caller:
    return cast(Caller, token_auth.current_user)


def find_caller_id() -> UUID | None:
    """Return the caller's id on a public route, or None unless a valid token was sent."""
    caller = authenticate_request()
    return caller.user_id if caller else None


def authenticate_request() -> Caller | None:
    token = request.authorization.token if request.authorization else None
    return authenticate_token(token) if token else None


def get_caller_id() -> UUID:
    return get_caller().user_id
