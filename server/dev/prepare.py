"""`python -m dev.prepare` makes the database at DATABASE_URL ready for development."""

import click
import psycopg
import redis
from flask_migrate import upgrade
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.provisioning import create_database, has_database
from dev.seed import seed_database
from dev.settings import create_dev_settings, get_state_directory
from tumako.accounts.models import User
from tumako.core.queries import has_row
from tumako.core.settings import Settings


@click.command
def prepare_database() -> None:
    """Create the database if it is missing, migrate it, and seed it once."""
    settings = create_dev_settings()
    ensure_services_reachable(settings)
    if not has_database(settings):
        create_database(settings)
    get_state_directory(settings.database_url).mkdir(parents=True, exist_ok=True)
    with create_dev_app().app_context():
        upgrade()
        if not has_row(User.id.is_not(None)):
            click.echo("Seeding the development database")
            seed_database()


def ensure_services_reachable(settings: Settings) -> None:
    try:
        has_database(settings)
        redis.Redis.from_url(settings.redis_url).ping()
    except psycopg.OperationalError as error:
        address = make_url(settings.database_url)
        reason = str(error).splitlines()[0]
        raise click.ClickException(f"Cannot reach PostgreSQL at {address}: {reason}") from error
    except redis.ConnectionError as error:
        address = make_url(settings.redis_url)
        raise click.ClickException(f"Cannot reach Redis at {address}") from error


if __name__ == "__main__":
    prepare_database()
