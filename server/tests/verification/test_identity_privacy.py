import pytest
from sqlalchemy import text

from tests.support.console import ConsoleClient
from tests.support.database import list_rows
from tests.support.verification import (
    DOB,
    NRC_NUMBER,
    post_application,
    submit_application,
    take_assessment,
    upload_identity,
)
from tumako.admin.models import AuditEntry
from tumako.core.database import db


@pytest.mark.parametrize("field", ["nrcFrontId", "nrcBackId", "selfieId"])
def test_only_the_owner_reads_a_photo_and_only_until_it_is_submitted(customer, stranger, field):
    identity = upload_identity(customer)
    path = f"/media/{identity[field]}"
    assert (customer.get(path).status_code, stranger.get(path).status_code) == (200, 404)

    post_application(customer, "courier", identity)

    assert (customer.get(path).status_code, stranger.get(path).status_code) == (404, 404)


@pytest.mark.parametrize("path", ["/verification", "/me"])
def test_the_api_never_returns_a_submitted_identity(customer, console, path):
    console.post(f"/applications/{submit_application(customer)}/approve")

    body = customer.get(path).text

    assert NRC_NUMBER not in body
    assert DOB not in body


def test_the_nrc_number_is_encrypted_at_rest(customer):
    submit_application(customer)

    stored_value = db.session.scalar(text("SELECT nrc_number FROM shopper_applications"))

    assert NRC_NUMBER[:6].encode() not in stored_value


def test_an_admin_cannot_open_a_draft(customer, console):
    draft_id = take_assessment(customer)["verification"]["shopper"]["id"]

    assert console.get(f"/applications/{draft_id}").status_code == 404
    assert console.post(f"/applications/{draft_id}/approve").status_code == 404


def test_each_admin_view_of_an_identity_is_logged(customer, console):
    application_id = submit_application(customer)

    assert NRC_NUMBER in console.get_text(f"/applications/{application_id}")
    console.get(f"/applications/{application_id}/photos/selfie")

    entries = list_rows(AuditEntry, subject_id=application_id)
    assert {(entry.action, entry.detail) for entry in entries} == {
        ("viewed_application", None),
        ("viewed_identity_photo", "selfie"),
    }


def test_unlogged_console_pages_show_no_identity(customer, console):
    submit_application(customer)

    pages = console.get_text("/applications") + console.get_text(f"/users/{customer.user_id}")

    assert NRC_NUMBER not in pages
    assert "Apr 1998" not in pages


def test_a_console_photo_is_never_cached(customer, console):
    response = console.get(f"/applications/{submit_application(customer)}/photos/nrc_front")

    assert response.content_type == "image/jpeg"
    assert response.headers["Cache-Control"] == "no-store"


def test_a_console_photo_needs_an_admin_session(app, customer):
    path = f"/applications/{submit_application(customer)}/photos/nrc_front"

    assert ConsoleClient(app).get(path).location.startswith("/admin/sign-in")
