import pytest

from tests.support.client import get_error


def test_unknown_route_uses_the_error_format(anonymous):
    assert anonymous.get("/unknown").json == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("body", [b"{", b"[]", b"\xff\xfe\xfa", b"[" * 20_000], ids=len)
def test_malformed_json_is_a_client_error(anonymous, body):
    response = anonymous.post("/auth/verify", data=body, content_type="application/json")

    assert response.status_code in (400, 422)


def test_json_body_over_the_limit_is_refused_with_the_limit(customer):
    response = customer.patch("/me", {"name": "a" * 70_000})

    assert get_error(response) == (413, "body_too_large")
    assert response.json["details"] == {"maxBytes": 65_536}


def test_unknown_field_with_an_unpaired_surrogate_is_named(customer):
    response = customer.patch("/me", {"name\ud83d": "Mutale"})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["fields"]) == ["name\\ud83d"]


def test_amount_with_thousands_of_digits_is_named(customer):
    body = '{"budgetCapNgwee": ' + "9" * 5_000 + "}"

    response = customer.post("/requests", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_input")
    assert "less than or equal" in response.json["fields"]["budgetCapNgwee"][0]
