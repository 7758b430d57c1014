import pytest

from tests.support.client import run_concurrently
from tests.support.console import ConsoleClient
from tests.support.database import get_row, list_rows
from tests.support.verification import get_verification, submit_application
from tumako.accounts.models import Role
from tumako.admin.models import AuditEntry
from tumako.notifications.models import Notification
from tumako.verification.approvals import is_approved

DUPLICATE_FLAG = "NRC on another account"


@pytest.mark.parametrize(
    ("purpose", "expected_roles"),
    [("shopper", ["shopper"]), ("courier", ["courier"]), ("badge", [])],
)
def test_approval_verifies_the_user_for_its_own_role(customer, console, purpose, expected_roles):
    console.post(f"/applications/{submit_application(customer, purpose)}/approve")

    user = customer.get("/me").json
    assert (user["verified"], user["roles"]) == (True, ["customer", *expected_roles])
    earner_roles = (Role.SHOPPER, Role.COURIER)
    assert [role for role in earner_roles if is_approved(customer.user_id, role)] == expected_roles


def test_approval_is_audited(customer, console):
    application_id = submit_application(customer)

    console.post(f"/applications/{application_id}/approve")

    assert get_row(AuditEntry, subject_id=application_id).action == "approved_application"


def test_rejection_gives_the_applicant_the_note(customer, console):
    console.post(
        f"/applications/{submit_application(customer)}/reject", note=" Too dark.\r\nRetry. "
    )

    application = get_verification(customer)["courier"]
    assert (application["status"], application["reviewNote"]) == ("rejected", "Too dark.\nRetry.")


@pytest.mark.parametrize(
    ("action", "expected_type"),
    [("approve", "application_approved"), ("reject", "application_rejected")],
)
def test_a_decision_notifies_the_applicant(customer, console, action, expected_type):
    console.post(f"/applications/{submit_application(customer)}/{action}", note="Too dark.")

    assert get_row(Notification, user_id=customer.user_id).type == expected_type


@pytest.mark.parametrize(
    ("note", "expected_error"),
    [("  ", "Fill this in."), ("x" * 501, "Use at most 500 characters.")],
)
def test_an_invalid_note_is_shown_again_with_its_error(customer, console, note, expected_error):
    response = console.post(f"/applications/{submit_application(customer)}/reject", note=note)

    assert response.status_code == 422
    assert expected_error in response.text
    assert f"{note.strip()}</textarea>" in response.text
    assert get_verification(customer)["courier"]["status"] == "submitted"


def test_only_one_of_two_concurrent_decisions_applies(app, customer, console):
    path = f"/applications/{submit_application(customer)}"
    second_console = ConsoleClient(app)
    second_console.sign_in()

    responses = run_concurrently(
        [
            lambda: console.post(f"{path}/approve"),
            lambda: second_console.post(f"{path}/reject", note="Blurred."),
        ]
    )

    assert sorted(response.status_code for response in responses) == [303, 409]
    assert len(list_rows(Notification)) == 1


def test_the_queue_lists_the_longest_wait_first(customer, stranger, console, clock):
    submit_application(stranger)
    clock.advance(minutes=1)
    submit_application(customer)

    page = console.get_text("/applications")

    assert page.index("Kondwani Sakala") < page.index("Chanda Mwansa")


def test_a_shared_nrc_number_flags_both_applications(customer, stranger, console):
    first_id = submit_application(customer, nrcNumber="123456/11/1")
    submit_application(stranger, nrcNumber="123456-11-1")

    assert console.get_text("/applications").count(DUPLICATE_FLAG) == 2
    assert "Kondwani Sakala" in console.get_text(f"/applications/{first_id}")


def test_a_users_own_second_application_is_not_flagged(customer, console):
    submit_application(customer, "badge")
    submit_application(customer, "courier")

    assert console.get_text("/applications").count("No flags") == 2


def test_a_last_digit_other_than_1_is_flagged(customer, console):
    application_id = submit_application(customer, nrcNumber="123456/11/2")

    assert "NRC does not end in 1" in console.get_text(f"/applications/{application_id}")


def test_an_earlier_rejection_is_flagged(customer, console):
    console.post(f"/applications/{submit_application(customer, 'badge')}/reject", note="Blurred.")

    application_id = submit_application(customer, "courier")

    assert "Previously rejected" in console.get_text(f"/applications/{application_id}")
