import pytest

from tests.support.database import get_row, list_rows
from tumako.accounts.models import User
from tumako.admin.models import AuditAction, AuditEntry


def correct_name(console, client, name):
    return console.post(f"/users/{client.user_id}/correct-name", full_name=name)


def test_correction_renames_a_verified_user_and_keeps_the_badge(create_client, console):
    client = create_client(name="Mutale Bnada", verified=True)

    assert correct_name(console, client, " Mutale  Banda ").status_code == 303

    user = client.get("/me").json
    assert (user["name"], user["verified"]) == ("Mutale Banda", True)


def test_correction_is_audited_without_the_name(customer, console):
    correct_name(console, customer, "Mutale Banda")

    entry = get_row(AuditEntry, action=AuditAction.CORRECTED_NAME)
    assert (entry.subject_id, entry.detail) == (customer.user_id, None)


@pytest.mark.parametrize("name", [" ", "M", "a" * 61])
def test_name_of_invalid_length_is_refused(customer, console, name):
    assert correct_name(console, customer, name).status_code == 422
    assert list_rows(AuditEntry, action=AuditAction.CORRECTED_NAME) == []


def test_deleted_user_cannot_be_renamed(customer, console):
    console.post(f"/users/{customer.user_id}/request-deletion")

    assert correct_name(console, customer, "Mutale Banda").status_code == 409
    assert get_row(User, id=customer.user_id).name is None
