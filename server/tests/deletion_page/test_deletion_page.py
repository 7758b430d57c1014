import pytest

from tests.support.database import get_row, list_rows
from tests.support.money import fund_wallet
from tests.support.sms import extract_code, record_sms
from tests.support.suspension import suspend_during_deletion_request
from tumako.accounts.models import User
from tumako.core.context import get_now

PATH = "/delete-account"


@pytest.fixture
def sms_texts(gateways, monkeypatch):
    return record_sms(gateways, monkeypatch)


@pytest.fixture
def submit_request(anonymous, sms_texts):
    def submit_both_forms(phone):
        assert anonymous.post(PATH, data={"phone": phone}).status_code == 200
        code = extract_code(sms_texts[-1])
        return anonymous.post(f"{PATH}/confirm", data={"phone": phone, "code": code}).text

    return submit_both_forms


def test_a_code_deletes_the_account_and_an_sms_confirms_it(
    create_client, submit_request, sms_texts
):
    create_client(phone="+260975550101")

    assert "being erased" in submit_request("097 555-0101")
    assert get_row(User).is_deleted
    assert "have been deleted" in sms_texts[-1]


def test_the_result_lists_the_blockers(customer, submit_request):
    fund_wallet(customer, 6_500)

    assert "K65" in submit_request(customer.phone)
    assert customer.get("/me").json["deletionRequestedAt"] is not None


def test_an_unknown_number_creates_no_account(submit_request):
    assert "no Tumako account" in submit_request("0975550101")
    assert list_rows(User) == []


def test_a_suspended_account_is_referred_to_support(create_client, submit_request):
    client = create_client(suspended_at=get_now())

    assert "suspended" in submit_request(client.phone)
    assert get_row(User).deletion_requested_at is None


def test_a_suspension_during_the_request_refuses_it(customer, console, submit_request, monkeypatch):
    suspend_during_deletion_request(console, monkeypatch)

    page_text = submit_request(customer.phone)

    assert get_row(User).deletion_requested_at is None
    assert "suspended" in page_text


def test_a_wrong_code_requests_nothing(customer, anonymous, sms_texts):
    anonymous.post(PATH, data={"phone": customer.phone})
    wrong_code = f"{(int(extract_code(sms_texts[0])) + 1) % 1_000_000:06}"

    response = anonymous.post(f"{PATH}/confirm", data={"phone": customer.phone, "code": wrong_code})

    assert "That code is not right" in response.text
    assert get_row(User).deletion_requested_at is None


def test_the_page_shares_the_code_limit_of_the_api(customer, anonymous, sms_texts):
    anonymous.post("/auth/request-code", {"phone": customer.phone})

    response = anonymous.post(PATH, data={"phone": customer.phone})

    assert "Too many tries" in response.text
    assert len(sms_texts) == 1


@pytest.mark.parametrize("path", [PATH, f"{PATH}/confirm"])
@pytest.mark.parametrize("form", [{}, {"phone": '"><b>1', "code": "123456"}])
def test_an_invalid_number_is_explained_and_stays_text(anonymous, path, form):
    anonymous.post(PATH, data={"phone": "0975550101"})

    response = anonymous.post(path, data=form)

    assert "Enter a Zambian mobile number" in response.text
    assert "<b>" not in response.text
