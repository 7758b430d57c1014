from collections import Counter
from unittest.mock import Mock

import pytest

from tests.support.client import expect_success, get_error, run_concurrently
from tests.support.database import get_row
from tests.support.factories import UserFactory
from tumako.accounts.models import SignInChallenge
from tumako.core.rate_limits import limiter
from tumako.gateways.interfaces import SmsDeliveryError

PHONE = "+260971234567"


@pytest.fixture
def request_code(anonymous, gateways):
    def request_and_read_code():
        expect_success(anonymous.post("/auth/request-code", {"phone": PHONE}))
        return gateways.sms.list_messages(PHONE)[0]["text"][:6]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous):
    return lambda code: anonymous.post("/auth/verify", {"phone": PHONE, "code": code})


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("0971234567", "+260971234567"),
        ("971234567", "+260971234567"),
        ("+260 97 123 4567", "+260971234567"),
        ("0961-234-567", "+260961234567"),
        ("260771234567", "+260771234567"),
        ("00260971234567", "+260971234567"),
        ("+260 0761234567", "+260761234567"),
        ("\u202a+260 95 1234567\u202c", "+260951234567"),
        ("0571234567", "+260571234567"),
    ],
)
def test_code_is_sent_to_the_normalized_number(anonymous, gateways, typed_phone, expected_phone):
    anonymous.post("/auth/request-code", {"phone": typed_phone})

    assert [message["phone"] for message in gateways.sms.list_messages()] == [expected_phone]


@pytest.mark.parametrize(
    "phone", ["097123456", "09712345678", "0211234567", "+27821234567", "0971234abc", "", 7]
)
def test_invalid_number_is_refused_by_field_name(anonymous, phone):
    response = anonymous.post("/auth/request-code", {"phone": phone})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["fields"]) == ["phone"]


def test_first_sign_in_creates_a_user_with_no_role(request_code, verify_code):
    user = verify_code(request_code()).json["user"]

    assert (user["phone"], user["name"], user["roles"]) == (PHONE, None, [])


def test_returning_user_keeps_their_account(request_code, verify_code):
    user = UserFactory(phone=PHONE)

    assert verify_code(request_code()).json["user"]["id"] == str(user.id)


def test_code_is_stored_as_a_bcrypt_hash(request_code):
    request_code()

    assert get_row(SignInChallenge).code_hash.startswith(b"$2b$")


def test_code_works_once_under_concurrent_use(request_code, verify_code):
    code = request_code()

    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = request_code()
    clock.advance(minutes=10)

    assert get_error(verify_code(code)) == (422, "code_expired")


def test_five_wrong_codes_lock_out_the_right_one(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    response = verify_code(code)

    assert get_error(response) == (429, "phone_locked")
    assert response.json["details"] == {"retryAfterSeconds": 900}


def test_lockout_holds_under_concurrent_guesses(request_code, verify_code):
    wrong_code = get_wrong_code(request_code())

    responses = run_concurrently([lambda: verify_code(wrong_code)] * 30)

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"wrong_code": 4, "phone_locked": 26}


def test_new_code_does_not_reset_the_attempt_count(request_code, verify_code):
    wrong_code = get_wrong_code(request_code())
    for _ in range(4):
        verify_code(wrong_code)
    limiter.reset()

    assert get_error(verify_code(get_wrong_code(request_code()))) == (429, "phone_locked")


def test_lockout_ends_after_fifteen_minutes(request_code, verify_code, clock):
    wrong_code = get_wrong_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)
    clock.advance(minutes=15)
    limiter.reset()

    assert verify_code(request_code()).status_code == 200


def test_resend_limit_applies_across_spellings_of_a_number(anonymous, request_code):
    request_code()

    response = anonymous.post("/auth/request-code", {"phone": "097 123 4567"})

    assert get_error(response) == (429, "rate_limited")


def test_sms_failure_is_reported(anonymous, gateways, monkeypatch):
    monkeypatch.setattr(gateways.sms, "send", Mock(side_effect=SmsDeliveryError))

    response = anonymous.post("/auth/request-code", {"phone": PHONE})

    assert get_error(response) == (503, "sms_unavailable")


def test_suspended_user_cannot_sign_in(request_code, verify_code, clock):
    UserFactory(phone=PHONE, suspended_at=clock.now)

    assert get_error(verify_code(request_code())) == (403, "account_suspended")
