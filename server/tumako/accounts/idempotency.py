"""Makes a request safe to repeat after its response was lost."""

import hashlib
import hmac
import json
from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from apiflask import Schema
from flask import g, request
from marshmallow import fields
from marshmallow.validate import Regexp
from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert

from tumako.accounts.authentication import get_caller_id
from tumako.accounts.models import IdempotencyRecord
from tumako.core.blueprints import ApiBlueprint
from tumako.core.context import get_settings
from tumako.core.database import Entity, commit_transaction, db, roll_back_transaction
from tumako.core.errors import ApiError, ConflictError, RecordedConflictError

Action = Callable[..., Entity]
# Takes the caller's id and the resource's id, checks permission, and returns the response.
ResourceLoader = Callable[[UUID, UUID], object]

INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)
UPDATE_RECORD = (
    update(IdempotencyRecord)
    .filter_by(user_id=bindparam("caller_id"), key=bindparam("record_key"))
    .execution_options(prepare=True)
)


class ReplayedError(ApiError):
    def __init__(self, status_code: int = ConflictError.status_code, **arguments: Any) -> None:
        super().__init__(**arguments)
        self.status_code = status_code


def make_idempotent(
    blueprint: ApiBlueprint,
    load_resource: ResourceLoader,
    *,
    is_key_required: bool = False,
    is_refusal_final: bool = False,
) -> Callable[[Action], Callable[..., Any]]:
    """Run the decorated view at most once per `Idempotency-Key` header.

    The view returns the entity that it created or changed. The response, first time or
    repeated, is what `load_resource` returns for that entity's id.

    A refused request can normally be retried with its key. A view that spends the caller's money
    sets `is_refusal_final`, so that a delayed copy cannot succeed after the caller saw a refusal.
    """
    key_field = fields.String(
        data_key="Idempotency-Key", required=is_key_required, validate=Regexp(r"^[!-~]{1,100}$")
    )
    header_schema = Schema.from_dict({"key": key_field})

    def decorator(view: Action) -> Any:
        @blueprint.input(header_schema, location="headers", arg_name="headers")
        @wraps(view)
        def wrapper(headers: dict[str, str], **arguments: Any) -> object:
            def run_view() -> UUID:
                # The session holds entities weakly. This keeps `load_resource` from reloading it.
                entity = g.changed_entity = view(**arguments)
                return entity.id

            key = headers.get("key")
            resource_id = run_once(key, run_view, is_refusal_final) if key else run_view()
            return load_resource(get_caller_id(), resource_id)

        return wrapper

    return decorator


def run_once(key: str, action: Callable[[], UUID], is_refusal_final: bool) -> UUID:
    request_digest = calculate_request_digest()
    if not claim_key(key, request_digest):
        return replay_result(key, request_digest)
    try:
        resource_id = action()
    except RecordedConflictError as error:
        store_refusal(key, error)
        raise
    except ApiError as error:
        if not is_refusal_final:
            raise
        # The rollback also releases the key, which a concurrent copy of the request may then claim.
        roll_back_transaction()
        if not claim_key(key, request_digest):
            return replay_result(key, request_digest)
        store_refusal(key, error)
        commit_transaction()
        raise
    store_result(key, resource_id=resource_id)
    return resource_id


def claim_key(key: str, request_digest: bytes) -> bool:
    """A concurrent request with the same key waits here until the first one's transaction ends."""
    record = {"user_id": get_caller_id(), "key": key, "request_digest": request_digest}
    return db.session.connection().scalar(INSERT_RECORD, record) is not None


def store_refusal(key: str, error: ApiError) -> None:
    arguments = {"code": error.code, "message": error.message, "field": error.field}
    store_result(key, error={"status_code": error.status_code, **arguments, **error.details})


def store_result(key: str, **column_values: object) -> None:
    parameters = {"caller_id": get_caller_id(), "record_key": key, **column_values}
    db.session.connection().execute(UPDATE_RECORD, parameters)


def replay_result(key: str, request_digest: bytes) -> UUID:
    record = db.session.get_one(IdempotencyRecord, (get_caller_id(), key))
    if record.request_digest != request_digest:
        raise ConflictError(
            "idempotency_key_reused", f"Idempotency-Key {key} was used for a different request"
        )
    if record.error:
        raise ReplayedError(**record.error)
    assert record.resource_id
    return record.resource_id


def calculate_request_digest() -> bytes:
    """The digest is keyed, because a plain hash of a short message or code can be reversed."""
    parts = [request.method, request.path, request.form.to_dict(), request.get_json(silent=True)]
    for file in request.files.values():
        parts.append(hashlib.sha256(file.read()).hexdigest())
        file.seek(0)
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, json.dumps(parts, sort_keys=True).encode(), "sha256")
