"""Revocable sessions. A token names a session row, and is worthless once the row is gone."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache, partial
from uuid import UUID

import jwt
from blinker import Signal
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from tumako.accounts.models import SocketConnection, UserSession
from tumako.core.context import get_now, get_settings
from tumako.core.database import commit_transaction, db, run_after_commit
from tumako.core.events import socketio
from tumako.core.queries import insert_row

TOKEN_ALGORITHM = "HS256"
# Renewing at most this often keeps a write out of almost every request.
RENEWAL_INTERVAL = timedelta(hours=1)
DECODED_TOKEN_CACHE_SIZE = 20_000

SELECT_SESSION = (
    select(UserSession.user_id, UserSession.last_used_at)
    .where(UserSession.id == bindparam("session_id"))
    .execution_options(prepare=True)
)
SELECT_LIVE_SESSION_IDS = (
    select(UserSession.id)
    .where(
        UserSession.user_id.in_(bindparam("user_ids")),
        UserSession.last_used_at > bindparam("cutoff"),
    )
    .execution_options(prepare=True)
)

# Sent with the user's id, inside the transaction that ends their session.
user_signed_out = Signal()


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def get_signing_key() -> jwt.Key:
    return load_signing_key(get_settings().secret_key.get_secret_value())


def start_session(user_id: UUID) -> str:
    """Create a session and return its token."""
    return encode_token(insert_row(UserSession(user_id=user_id)).id)


def encode_token(session_id: UUID) -> str:
    return jwt.encode({"sid": session_id.hex}, get_signing_key(), TOKEN_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_session_id(token: str, secret_key: str) -> UUID:
    """Only the signature check is cached. Every request still reads the session's row."""
    return UUID(jwt.decode(token, load_signing_key(secret_key), [TOKEN_ALGORITHM])["sid"])


def authenticate_token(token: str) -> Caller | None:
    settings = get_settings()
    try:
        session_id = decode_session_id(token, settings.secret_key.get_secret_value())
    except jwt.InvalidTokenError:
        return None
    session = db.session.connection().execute(SELECT_SESSION, {"session_id": session_id}).first()
    now = get_now()
    if session is None or now - session.last_used_at >= settings.session_lifetime:
        return None
    if now - session.last_used_at >= RENEWAL_INTERVAL:
        db.session.execute(update(UserSession).filter_by(id=session_id).values(last_used_at=now))
        commit_transaction()
    return Caller(session.user_id, session_id)


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def list_session_rooms(user_ids: Collection[UUID]) -> list[str]:
    """Return the socket rooms of the users' sessions that have neither ended nor expired."""
    parameters = {"user_ids": list(user_ids), "cutoff": get_now() - get_settings().session_lifetime}
    session_ids = db.session.connection().scalars(SELECT_LIVE_SESSION_IDS, parameters)
    return [get_session_room(session_id) for session_id in session_ids]


def sign_out(caller: Caller) -> None:
    end_sessions(UserSession.id == caller.session_id)
    user_signed_out.send(caller.user_id)


def end_sessions(condition: ColumnElement[bool]) -> None:
    """Revoke the sessions that match `condition` and close their sockets."""
    # FOR UPDATE waits for a socket that is connecting, and refuses any later one.
    session_ids = db.session.scalars(select(UserSession.id).where(condition).with_for_update())
    disconnect_sockets(SocketConnection.session_id.in_(session_ids.all()))
    db.session.execute(delete(UserSession).where(condition))


def disconnect_sockets(condition: ColumnElement[bool]) -> None:
    """Close the sockets that match `condition`, whichever process holds them."""
    for socket_id in db.session.scalars(select(SocketConnection.socket_id).where(condition)):
        run_after_commit(partial(socketio.server.disconnect, socket_id))
