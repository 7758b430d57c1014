import pytest

from tests.support.console import ADMIN_EMAIL, ADMIN_PASSWORD, ConsoleClient
from tests.support.database import list_rows
from tumako.admin.models import Admin


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["admin", *arguments])


def test_the_create_command_makes_an_account_that_signs_in(app):
    run_command(app, "create", ADMIN_EMAIL, "--name", "Misozi", "--password", ADMIN_PASSWORD)

    assert ConsoleClient(app).sign_in().status_code == 303


@pytest.mark.parametrize(
    ("email", "password", "expected_message"),
    [
        ("new@tumako.example", "short", "at least 12 characters"),
        ("misozi", ADMIN_PASSWORD, "not an email address"),
        (ADMIN_EMAIL.upper(), ADMIN_PASSWORD, "already exists"),
    ],
)
def test_the_create_command_refuses_bad_input(app, console, email, password, expected_message):
    result = run_command(app, "create", email, "--name", "Misozi", "--password", password)

    assert expected_message in result.output
    assert len(list_rows(Admin)) == 1


def test_a_disabled_admin_is_signed_out_and_cannot_sign_in(app, console):
    run_command(app, "disable", ADMIN_EMAIL)

    assert not console.is_signed_in()
    assert console.sign_in().status_code == 401


def test_a_password_reset_ends_sessions_and_replaces_the_password(app, console):
    run_command(app, "reset-password", ADMIN_EMAIL, "--password", "another long password")

    assert not console.is_signed_in()
    assert console.sign_in().status_code == 401
    assert console.sign_in(password="another long password").status_code == 303
