"""`python -m dev.database copy|drop` manages the database at DATABASE_URL.

Each Playwright server runs both commands, so this module does not import the app.
"""

import click

from dev.provisioning import create_database, drop_database
from dev.settings import create_dev_settings

cli = click.Group()


@cli.command("copy")
@click.argument("template_name")
def copy_template(template_name: str) -> None:
    """Replace the database with a copy of TEMPLATE_NAME and its media files."""
    settings = create_dev_settings()
    drop_database(settings)
    create_database(settings, template_name)


@cli.command("drop")
def remove_database() -> None:
    """Drop the database, with its media files and Redis keys."""
    drop_database(create_dev_settings())


if __name__ == "__main__":
    cli()
