"""`flask admin ...`: the only way to create or change a console account."""

import re

import click
from flask import Blueprint

from tumako.admin import accounts
from tumako.admin.models import Admin
from tumako.core.database import run_in_transaction

EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")
MIN_PASSWORD_LENGTH = 12

blueprint = Blueprint("admin", __name__)
blueprint.cli.help = "Manage the accounts of the web console."


def validate_password(_context: click.Context, _parameter: click.Parameter, password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"must have at least {MIN_PASSWORD_LENGTH} characters")
    return password


def get_admin(email: str) -> Admin:
    admin = accounts.find_admin(email)
    if admin is None:
        raise click.ClickException(f"No admin has the email {email}")
    return admin


@blueprint.cli.command("create")
@click.argument("email")
@click.option("--name", prompt=True)
@click.password_option(callback=validate_password)
def create_admin(email: str, name: str, password: str) -> None:
    """Create an account, which also receives the alert emails."""
    if not EMAIL_PATTERN.fullmatch(email.strip()):
        raise click.ClickException(f"{email} is not an email address")
    if accounts.find_admin(email):
        raise click.ClickException(f"An admin with the email {email} already exists")
    with run_in_transaction():
        admin = accounts.create_admin(email, name, password)
    click.echo(f"Created {admin.email}.")


@blueprint.cli.command("reset-password")
@click.argument("email")
@click.password_option(callback=validate_password)
def reset_password(email: str, password: str) -> None:
    """Set a new password, end the account's sessions, and enable it if it was disabled."""
    with run_in_transaction():
        accounts.reset_password(get_admin(email), password)
    click.echo(f"Reset the password of {email}.")


@blueprint.cli.command("disable")
@click.argument("email")
def disable_admin(email: str) -> None:
    """End the account's sessions and refuse its sign-in. Its audit entries stay."""
    with run_in_transaction():
        accounts.disable_admin(get_admin(email))
    click.echo(f"Disabled {email}.")
