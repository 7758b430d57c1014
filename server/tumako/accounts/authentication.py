"""Bearer token authentication for HTTP routes."""

from typing import cast
from uuid import UUID

from apiflask import APIBlueprint, HTTPTokenAuth

from tumako.accounts.sessions import Caller, authenticate_token

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_token)


def create_protected_blueprint(name: str, import_name: str) -> APIBlueprint:
    """Create a blueprint whose every route needs a session token."""
    blueprint = APIBlueprint(name, import_name)
    blueprint.before_request(blueprint.auth_required(token_auth)(lambda: None))
    return blueprint


def get_caller() -> Caller:
    return cast(Caller, token_auth.current_user)


def get_caller_id() -> UUID:
    return get_caller().user_id
