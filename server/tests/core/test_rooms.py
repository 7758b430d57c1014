import pytest
from socketio import Server

from tumako.core.rooms import IndexedRoomManager


@pytest.fixture
def manager():
    return Server(client_manager=IndexedRoomManager(), async_mode="threading").manager


def connect_to_rooms(manager, transport_id, *rooms):
    socket_id = manager.connect(transport_id, "/")
    for room in rooms:
        manager.enter_room(socket_id, "/", room)
    return socket_id


def list_transport_ids(manager, address):
    return sorted(transport_id for _, transport_id in manager.get_participants("/", address))


def test_socket_in_two_addressed_rooms_is_listed_once(manager):
    connect_to_rooms(manager, "first", "user:1", "order:1")
    connect_to_rooms(manager, "second", "user:2")

    assert list_transport_ids(manager, ["user:1", "order:1"]) == ["first"]


def test_restricted_room_omits_sockets_outside_the_permitted_rooms(manager):
    connect_to_rooms(manager, "first", "order:1", "session:1")
    connect_to_rooms(manager, "second", "order:1", "session:2")

    address = {"room": "order:1", "permitted_rooms": ["session:2"]}
    assert list_transport_ids(manager, address) == ["second"]


def test_disconnect_leaves_every_room(manager):
    socket_id = connect_to_rooms(manager, "first", "user:1", "order:1")
    connect_to_rooms(manager, "second", "order:1")

    manager.disconnect(socket_id, "/")

    assert list_transport_ids(manager, [socket_id, "user:1", "order:1"]) == ["second"]


def test_leaving_a_room_that_was_never_entered_changes_nothing(manager):
    socket_id = connect_to_rooms(manager, "first")
    connect_to_rooms(manager, "second", "order:1")

    manager.leave_room(socket_id, "/", "order:1")

    assert list_transport_ids(manager, "order:1") == ["second"]
