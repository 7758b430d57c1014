from collections.abc import Mapping
from uuid import UUID

from flask_socketio import SocketIO
from redis import RedisError

from tumako.gateways.interfaces import PushDeliveryError

PUSH_EVENT_NAME = "notification:new"


class SocketPushGateway:
    """Pushes over the app's own socket. A device's token is its socket id."""

    def __init__(self, socketio: SocketIO) -> None:
        self._socketio = socketio

    def register(self, user_id: UUID, token: str) -> None:
        self._socketio.server.enter_room(token, f"push:{user_id}")

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        try:
            self._socketio.emit(PUSH_EVENT_NAME, payload, to=f"push:{user_id}")
        except RedisError as error:
            raise PushDeliveryError(f"Redis did not accept the push for user {user_id}") from error
