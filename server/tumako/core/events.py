"""Typed socket events, sent after the transaction commits."""

from collections.abc import Callable, Iterable
from uuid import UUID

from flask_socketio import ConnectionRefusedError, SocketIO
from marshmallow import ValidationError

from tumako.core.availability import OUTAGE_ERRORS, report_outage
from tumako.core.database import run_after_commit, run_in_transaction
from tumako.core.errors import ApiError
from tumako.core.rooms import RestrictedRoom
from tumako.core.schemas import ResponseSchema

SocketHandler = Callable[..., object]

socketio = SocketIO()

# Published in the OpenAPI file as the schema `SocketEvents`.
EVENT_SCHEMAS: dict[str, type[ResponseSchema]] = {}


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def register_socket_handler(event_name: str) -> Callable[[SocketHandler], SocketHandler]:
    """Handle a client's event in one database transaction. A refusal is its acknowledgement."""

    def decorator(handler: SocketHandler) -> SocketHandler:
        def wrapper(payload: object = None, *_extra_arguments: object) -> object:
            try:
                with run_in_transaction():
                    return handler(payload)
            except ValidationError:
                return {"ok": False, "code": "invalid_input"}
            except ApiError as error:
                return {"ok": False, "code": error.code}
            except OUTAGE_ERRORS as error:
                code = report_outage(error).code
                if event_name == "connect":
                    raise ConnectionRefusedError(code) from error
                return {"ok": False, "code": code}

        socketio.on_event(event_name, wrapper)
        return handler

    return decorator


class SocketEvent:
    def __init__(self, name: str, schema_class: type[ResponseSchema]) -> None:
        self.name = name
        self.schema = schema_class()
        EVENT_SCHEMAS[name] = schema_class

    def emit_to_users(self, user_ids: Iterable[UUID], payload: object) -> None:
        self.emit_to_rooms([get_user_room(user_id) for user_id in user_ids], payload)

    def emit_to_rooms(self, rooms: list[str], payload: object) -> None:
        # Socket.IO treats an empty list of rooms as every connected client.
        if rooms:
            self._emit_after_commit(rooms, payload)

    def emit_to_restricted_room(self, room: RestrictedRoom, payload: object) -> None:
        if room["permitted_rooms"]:
            self._emit_after_commit(room, payload)

    def _emit_after_commit(self, address: RestrictedRoom | list[str], payload: object) -> None:
        body = self.schema.dump(payload)
        run_after_commit(lambda: socketio.server.emit(self.name, body, to=address))
