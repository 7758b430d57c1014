"""Which of this process's sockets are in which room."""

from collections import defaultdict
from typing import TypedDict

from socketio import Manager


class RestrictedRoom(TypedDict):
    """Addresses the sockets in `room` that are also in one of `permitted_rooms`."""

    room: str
    permitted_rooms: list[str]


class IndexedRoomManager(Manager):  # type: ignore[misc]  # python-socketio has no types.
    """Indexes rooms by socket, because `Manager` searches every room on each disconnect.

    `Manager` keeps only the room None, which holds every socket. There is one namespace.
    """

    def __init__(self) -> None:
        super().__init__()
        self._socket_ids_by_room: defaultdict[str, set[str]] = defaultdict(set)
        self._rooms_by_socket_id: dict[str, set[str]] = {}

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        if room is None:
            super().basic_enter_room(sid, namespace, room, eio_sid)
            self._rooms_by_socket_id[sid] = set()
        else:
            self._rooms_by_socket_id[sid].add(room)
            self._socket_ids_by_room[room].add(sid)

    def basic_leave_room(self, sid: str, namespace: str, room: str | None) -> None:
        if room is None:
            for named_room in list(self._rooms_by_socket_id.get(sid, ())):
                self.basic_leave_room(sid, namespace, named_room)
            self._rooms_by_socket_id.pop(sid, None)
            super().basic_leave_room(sid, namespace, room)
        elif room in self._rooms_by_socket_id.get(sid, ()):
            self._rooms_by_socket_id[sid].remove(room)
            self._socket_ids_by_room[room].remove(sid)
            if not self._socket_ids_by_room[room]:
                del self._socket_ids_by_room[room]

    def get_participants(
        self, namespace: str, room: RestrictedRoom | list[str] | str | None
    ) -> set[tuple[str, str]]:
        """Return the socket id and transport id of each socket that `room` addresses."""
        if room is None:
            return set(super().get_participants(namespace, room))
        if isinstance(room, dict):
            permitted_sockets = self.get_participants(namespace, room["permitted_rooms"])
            return self.get_participants(namespace, room["room"]) & permitted_sockets
        rooms = [room] if isinstance(room, str) else room
        return {
            (sid, self.eio_sid_from_sid(sid, namespace))
            for each in rooms
            for sid in self._socket_ids_by_room.get(each, ())
        }
