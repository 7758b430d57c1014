"""Detects that PostgreSQL or Redis is unavailable."""

from typing import Any

import psycopg
import structlog
from redis import Redis, RedisError
from sqlalchemy import Pool, event, exc, select

from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import UnavailableError

OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError, RedisError)
# Without these, a Redis host that stops answering would block each request indefinitely.
REDIS_SOCKET_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": 3,
    "socket_timeout": 3,
    "socket_keepalive": True,
}

logger = structlog.get_logger()


def report_outage(error: Exception) -> UnavailableError:
    """Log one of `OUTAGE_ERRORS`, and return the error for the caller, which names no address."""
    service_name = "Redis" if isinstance(error, RedisError) else "PostgreSQL"
    logger.error("service_unavailable", service=service_name, error=str(error).partition("\n")[0])
    return UnavailableError("service_unavailable", f"{service_name} is unavailable")


def ping_services() -> None:
    """Raise one of `OUTAGE_ERRORS` unless both services answer."""
    with Redis.from_url(get_settings().redis_url, **REDIS_SOCKET_OPTIONS) as redis:
        redis.ping()
    db.session.execute(select(1))


@event.listens_for(Pool, "checkout")
def reject_closed_connection(connection: psycopg.Connection, *_pool_state: object) -> None:
    """Reconnect after a PostgreSQL restart, without the round trip that `pool_pre_ping` costs."""
    try:
        # Neither read blocks. The first may take the shutdown notice that precedes end of file.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise exc.InvalidatePoolError from error
