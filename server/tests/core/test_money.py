import pytest

from tumako.core.money import format_kwacha, parse_kwacha


@pytest.mark.parametrize(
    ("amount_ngwee", "expected_text"),
    [(0, "K0"), (5, "K0.05"), (100_000, "K1,000"), (128_450, "K1,284.50")],
)
def test_amounts_are_formatted_as_in_the_app(amount_ngwee, expected_text):
    assert format_kwacha(amount_ngwee) == expected_text


@pytest.mark.parametrize("text", ["1250.5", " K1,250.50 ", "zmw 1 250.50"])
def test_an_amount_is_parsed_as_people_type_it(text):
    assert parse_kwacha(text) == 125_050
