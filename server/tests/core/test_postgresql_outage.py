from contextlib import contextmanager

import socketio
from psycopg.sql import SQL, Identifier

from dev.provisioning import connect_to_server
from tests.support.client import get_error
from tests.support.live_server import wait_until
from tests.support.orders import create_posted_request
from tumako.core.database import db


@contextmanager
def interrupt_database(settings):
    """End every connection to the test database, and refuse new ones until the block ends."""
    name = settings.sqlalchemy_url.database
    statement = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    db.session.rollback()
    with connect_to_server(settings) as connection:
        connection.execute(statement.format(Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
                " WHERE datname = %s AND backend_type = 'client backend'",
                [name],
            )
            yield
        finally:
            connection.execute(statement.format(Identifier(name), True))


def test_first_request_after_a_restart_succeeds(settings, customer):
    with interrupt_database(settings):
        pass

    assert customer.get("/me").status_code == 200


def test_request_during_an_outage_gets_503(settings, customer):
    with interrupt_database(settings):
        response = customer.get("/me")

    assert response.status_code == 503
    assert response.json == {"code": "service_unavailable", "message": "PostgreSQL is unavailable"}


def test_outage_fails_readiness_but_not_health(settings, anonymous):
    with interrupt_database(settings):
        assert anonymous.get("/health").status_code == 200
        assert get_error(anonymous.get("/ready")) == (503, "service_unavailable")

    assert anonymous.get("/ready").json == {"status": "ok"}


def test_console_shows_an_error_page(settings, console):
    with interrupt_database(settings):
        response = console.get("/orders")

    assert (response.status_code, response.mimetype) == (503, "text/html")


def test_socket_event_is_acknowledged_with_the_error(settings, customer, connect_socket):
    order_id = create_posted_request(customer)
    socket = connect_socket(customer)

    with interrupt_database(settings):
        acknowledgement = socket.call("order:join", {"orderId": order_id})

    assert acknowledgement == {"ok": False, "code": "service_unavailable"}


def test_socket_connection_is_refused(settings, customer, live_server):
    errors = []
    socket = socketio.Client(reconnection=False, handle_sigint=False)
    socket.on("connect_error", errors.append)
    headers = {"Authorization": f"Bearer {customer.token}"}

    with interrupt_database(settings):
        socket.connect(live_server.url, headers, transports=["websocket"], wait=False)
        wait_until(lambda: errors)
    socket.disconnect()

    assert errors == [{"message": "service_unavailable"}]
