import re
from uuid import uuid4

import pytest
from flask import Flask

from tests.support.console import ADMIN_EMAIL, ADMIN_PASSWORD, ConsoleClient
from tumako.admin.console import configure_console
from tumako.admin.views import overview

PUBLIC_BLUEPRINTS = ("admin_sessions.", "admin_assets.")


def list_protected_routes(app):
    return [
        (method, re.sub("<.+?>", str(uuid4()), rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin/") and not rule.endpoint.startswith(PUBLIC_BLUEPRINTS)
        for method in rule.methods & {"GET", "POST"}
    ]


def test_an_app_token_opens_no_console_route(app, customer):
    responses = [customer.send(method, path) for method, path in list_protected_routes(app)]

    assert {response.location.split("?")[0] for response in responses} == {"/admin/sign-in"}


def test_sign_in_page_ignores_a_bearer_token(customer):
    assert customer.get("/admin/sign-in").status_code == 200


def test_every_action_needs_the_csrf_token(app, console):
    paths = [path for method, path in list_protected_routes(app) if method == "POST"]
    paths += ["/admin/sign-in", "/admin/sign-out"]

    responses = [console.post(path.removeprefix("/admin"), csrf_token="") for path in paths]

    assert {(response.status_code, response.mimetype) for response in responses} == {
        (400, "text/html")
    }


def test_sign_in_ignores_the_case_and_padding_of_the_email(console):
    assert console.sign_in(f" {ADMIN_EMAIL.upper()} ").status_code == 303


@pytest.mark.parametrize(
    ("email", "password"), [(ADMIN_EMAIL, "incorrect"), ("nobody@tumako.example", ADMIN_PASSWORD)]
)
def test_incorrect_credentials_start_no_session(app, console, email, password):
    browser = ConsoleClient(app)

    response = browser.sign_in(email, password)

    assert "The email or password is not right." in response.text
    assert not browser.is_signed_in()


def test_five_failures_pause_sign_in_for_that_email(console):
    statuses = [console.sign_in(password="incorrect").status_code for _ in range(5)]

    response = console.sign_in(ADMIN_EMAIL.upper())

    assert statuses == [401] * 5
    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_failures_across_emails_pause_sign_in_for_that_address(app, settings, monkeypatch):
    monkeypatch.setattr(settings, "admin_sign_in_limit_per_ip", "2 per hour")
    browser = ConsoleClient(app)

    statuses = [browser.sign_in(f"{index}@tumako.example").status_code for index in range(3)]

    assert statuses == [401, 401, 429]


@pytest.mark.parametrize(
    ("next_url", "expected_location"),
    [
        ("/admin/orders", "/admin/orders"),
        ("https://elsewhere.example/admin/", "/admin/"),
        ("//elsewhere.example", "/admin/"),
    ],
)
def test_sign_in_returns_only_to_a_console_page(console, next_url, expected_location):
    assert console.sign_in(path=f"/sign-in?next={next_url}").location == expected_location


def test_a_copied_cookie_stops_working_at_sign_out(app, console):
    cookie = console.http.get_cookie("tumako_admin", path="/admin")
    second_browser = ConsoleClient(app)
    second_browser.http.set_cookie(cookie.key, cookie.value, path=cookie.path)
    assert second_browser.is_signed_in()

    console.post("/sign-out")

    assert not second_browser.is_signed_in()


def test_a_session_lasts_twelve_hours(console, clock):
    clock.advance(hours=11, minutes=59)
    assert console.is_signed_in()

    clock.advance(minutes=1)
    assert not console.is_signed_in()


def test_the_cookie_is_hidden_from_scripts_and_other_sites(console):
    cookie = console.http.get_cookie("tumako_admin", path="/admin")

    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_the_cookie_is_secure_on_an_https_deployment(settings):
    app = Flask(__name__)

    configure_console(app, settings.model_copy(update={"public_url": "https://tumako.example"}))

    assert app.session_interface.get_cookie_secure(app)


@pytest.mark.parametrize("path", ["/", "/sign-in", "/unknown"])
def test_pages_allow_no_script_and_no_framing(console, path):
    policy = console.get(path).content_security_policy

    assert (policy.default_src, policy.script_src) == ("'none'", None)
    assert policy.frame_ancestors == "'none'"


@pytest.mark.parametrize("section", ["unknown", "applications", "orders", "records", "users"])
def test_an_unknown_record_gets_an_html_page(console, section):
    response = console.get(f"/{section}/{uuid4()}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_an_oversized_form_gets_an_html_page(console):
    response = console.post(f"/products/{uuid4()}/hide", reason="x" * 70_000)

    assert (response.status_code, response.mimetype) == (413, "text/html")


def test_a_crash_gets_an_html_page(app, console, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(overview, "calculate_figures", lambda: 1 / 0)

    response = console.get("/")

    assert (response.status_code, response.mimetype) == (500, "text/html")
