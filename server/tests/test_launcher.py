from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from tests.support.database import is_blocking_a_query
from tests.support.live_server import TIMEOUT_SECONDS, LiveServer, wait_until
from tests.support.orders import build_position
from tumako.accounts.services import lock_user
from tumako.core.context import get_now
from tumako.core.database import db
from tumako.orders.routes.offers import POSITION_PATH
from tumako.presence.services import lock_presence


@contextmanager
def hold_request_in_database(server, client):
    """Yield the future of a request that waits on a row lock until the block ends."""
    lock_user(client.user_id)
    with ThreadPoolExecutor() as executor:
        future = executor.submit(
            server.send_request, client, "PATCH", "/me", json={"name": "Mwila"}
        )
        try:
            wait_until(is_blocking_a_query)
            yield future
        finally:
            db.session.rollback()


def test_waiting_query_does_not_block_other_requests(live_server, customer):
    with hold_request_in_database(live_server, customer):
        assert live_server.is_healthy()


def test_waiting_position_updates_leave_the_pool_to_other_requests(
    live_server, settings, shopper, customer
):
    body = build_position(100) | {"recordedAt": get_now().isoformat()}
    request_count = 2 * settings.database_pool_size
    lock_presence(shopper.user_id)
    with ThreadPoolExecutor(request_count) as executor:
        for _ in range(request_count):
            executor.submit(live_server.send_request, shopper, "PUT", POSITION_PATH, json=body)
        try:
            wait_until(is_blocking_a_query)
            response = live_server.send_request(customer, "GET", "/me")
        finally:
            db.session.rollback()

    assert response.status_code == 200


def test_shutdown_finishes_the_request_in_flight(settings, customer, connect_socket):
    with LiveServer(settings) as server:
        socket = connect_socket(customer, server)

        with hold_request_in_database(server, customer) as future:
            server.process.terminate()
            wait_until(lambda: not socket.connected)

        assert future.result().status_code == 200
        assert server.process.wait(TIMEOUT_SECONDS) == 0


def test_shutdown_refuses_new_connections_while_a_request_is_in_flight(settings, customer):
    with LiveServer(settings) as server, hold_request_in_database(server, customer):
        server.process.terminate()

        wait_until(lambda: not server.is_healthy())

        assert server.process.poll() is None
