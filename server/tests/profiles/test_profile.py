import pytest

from tumako.accounts.models import format_public_name


def test_switching_role_adds_it_once(customer):
    customer.patch("/me", {"lastRole": "vendor"})

    user = customer.patch("/me", {"lastRole": "vendor"}).json

    assert (user["roles"], user["lastRole"]) == (["customer", "vendor"], "vendor")


def test_name_is_stored_without_stray_whitespace(customer):
    assert customer.patch("/me", {"name": "  Mutale \n Banda "}).json["name"] == "Mutale Banda"


@pytest.mark.parametrize("name", [" ", "a" * 61, "Mu\0tale", "Mu\ud800tale", None])
def test_unusable_name_is_refused_by_field_name(customer, name):
    assert list(customer.patch("/me", {"name": name}).json["fields"]) == ["name"]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("Chanda Mwansa", "Chanda M."), ("Chanda Grace phiri", "Chanda P."), ("Chanda", "Chanda")],
)
def test_public_name_is_the_first_name_and_an_initial(name, expected_name):
    assert format_public_name(name) == expected_name
