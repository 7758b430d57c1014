"""Authenticates sockets and tracks which user holds each."""

from functools import partial
from typing import cast
from uuid import UUID

from flask import request, session
from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy import delete, select

from tumako.accounts.authentication import authenticate_request
from tumako.accounts.models import SocketConnection, UserSession
from tumako.accounts.sessions import Caller, get_session_room
from tumako.core.context import get_gateways
from tumako.core.database import db, run_after_commit
from tumako.core.errors import UnauthorizedError
from tumako.core.events import get_user_room, register_socket_handler, socketio
from tumako.core.queries import has_row, insert_row, lock_row


def get_socket_id() -> str:
    return cast(str, request.sid)  # type: ignore[attr-defined]  # Set by Flask-SocketIO.


def get_socket_user_id() -> UUID:
    """Return the id of the socket's user, after checking that its session has not ended."""
    caller: Caller = session["caller"]
    if not has_row(UserSession.id == caller.session_id):
        raise UnauthorizedError("unauthorized", "The socket's session has ended")
    return caller.user_id


@register_socket_handler("connect")
def handle_connect(_auth: object = None) -> None:
    if not socketio.server.manager.wait_for_subscription():
        raise ConnectionRefusedError("events_unavailable")
    caller = authenticate_request()
    # The lock makes a concurrent sign-out run wholly before or after this connect.
    if caller is None or lock_row(UserSession, caller.session_id) is None:
        raise ConnectionRefusedError("unauthorized")
    socket_id = get_socket_id()
    insert_row(
        SocketConnection(socket_id=socket_id, session_id=caller.session_id, user_id=caller.user_id)
    )
    session["caller"] = caller
    join_room(get_session_room(caller.session_id))
    join_room(get_user_room(caller.user_id))
    get_gateways().push.register(caller.user_id, socket_id)


@register_socket_handler("disconnect")
def handle_disconnect(_reason: str) -> None:
    db.session.execute(delete(SocketConnection).filter_by(socket_id=get_socket_id()))


def evict_from_room(user_id: UUID, room: str) -> None:
    """Remove the user's sockets from `room` after commit, whichever process holds them."""
    statement = select(SocketConnection.socket_id).filter_by(user_id=user_id)
    for socket_id in db.session.scalars(statement):
        run_after_commit(partial(socketio.server.leave_room, socket_id, room))
