"""Creates and drops a development, test or benchmark database with its files and Redis keys."""

import shutil

import psycopg
from psycopg.sql import SQL, Identifier
from redis import Redis

from dev.settings import get_state_directory
from tumako.core.settings import Settings


def connect_to_server(settings: Settings) -> psycopg.Connection:
    url = settings.sqlalchemy_url.set(drivername="postgresql", database="postgres")
    conninfo = url.render_as_string(hide_password=False)
    return psycopg.connect(conninfo, autocommit=True, connect_timeout=10)


def has_database(settings: Settings) -> bool:
    with connect_to_server(settings) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        return connection.execute(query, [settings.sqlalchemy_url.database]).rowcount > 0


def create_database(
    settings: Settings, template_name: str | None = None, strategy: str = "wal_log"
) -> None:
    """Create an empty database, or a copy of `template_name` and its files.

    The `strategy` "file_copy" is faster for a large template, but forces two checkpoints.
    """
    delete_local_state(settings)
    name = str(settings.sqlalchemy_url.database)
    with connect_to_server(settings) as connection:
        statement = SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8' STRATEGY {}")
        connection.execute(
            statement.format(Identifier(name), Identifier(template_name or "template0"), strategy)
        )
    state_directory = get_state_directory(settings.database_url)
    if template_name:
        shutil.copytree(state_directory.with_name(template_name), state_directory)
    else:
        state_directory.mkdir(parents=True)


def drop_database(settings: Settings) -> None:
    name = str(settings.sqlalchemy_url.database)
    with connect_to_server(settings) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(Identifier(name)))
    delete_local_state(settings)


def delete_local_state(settings: Settings) -> None:
    shutil.rmtree(get_state_directory(settings.database_url), ignore_errors=True)
    delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            redis.delete(key)
