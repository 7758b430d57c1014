"""The customer paid K445 and has K54.50 back. The shopper has K345.50, and K36 pending."""

from functools import partial
from uuid import UUID

import pytest

from tests.support.catalogue_orders import create_catalogue_order
from tests.support.chat import send_photo, send_text
from tests.support.client import run_concurrently
from tests.support.clock import advance_time
from tests.support.console import ConsoleClient
from tests.support.database import get_row, list_rows
from tests.support.disputes import (
    get_only_dispute,
    list_credit_ids,
    open_dispute,
    post_dismissal,
    post_refund,
)
from tests.support.notifications import list_open_alert_kinds
from tests.support.orders import create_delivered_request, create_posted_request, get_balances
from tumako.admin.figures import calculate_figures
from tumako.admin.models import AuditEntry
from tumako.disputes.models import Dispute
from tumako.media.models import Media
from tumako.orders.ledger import list_mismatches


@pytest.fixture(autouse=True)
def check_ledger(isolate_test):
    yield
    assert list_mismatches() == []


@pytest.fixture
def order_id(customer, shopper):
    return create_delivered_request(customer, shopper)


@pytest.fixture
def dispute_id(customer, order_id):
    return open_dispute(customer, order_id)


def test_a_refund_comes_from_the_selected_credit(customer, shopper, console, order_id, dispute_id):
    post_refund(console, dispute_id, "20", list_credit_ids(order_id))

    assert get_balances(customer) == (7_450, 0)
    assert get_balances(shopper) == (34_550, 1_600)


def test_each_party_sees_only_their_own_deduction(customer, shopper, console, order_id, dispute_id):
    post_refund(console, dispute_id, "20", list_credit_ids(order_id))

    assert get_only_dispute(shopper, order_id)["deductionNgwee"] == 2_000
    assert get_only_dispute(customer, order_id)["deductionNgwee"] == 0


def test_a_decision_resolves_the_alert(customer, console):
    post_dismissal(console, open_dispute(customer, create_posted_request(customer)))

    assert list_open_alert_kinds() == []


def test_the_platform_pays_what_the_credits_do_not_cover(shopper, console, order_id, dispute_id):
    post_refund(console, dispute_id, "170", list_credit_ids(order_id))

    assert get_balances(shopper) == (34_550, 0)
    assert calculate_figures()["expense_ngwee"] == 13_400


def test_an_unselected_credit_is_untouched(shopper, console, dispute_id):
    post_refund(console, dispute_id, "20")

    assert get_balances(shopper) == (34_550, 3_600)
    assert get_row(Dispute).platform_expense_ngwee == 2_000


def test_selected_credits_pay_in_proportion(customer, vendor, courier, console):
    order_id = create_catalogue_order(customer, vendor, "delivered", courier=courier)

    post_refund(console, open_dispute(customer, order_id), "50.01", list_credit_ids(order_id))

    assert get_balances(vendor) == (0, 10_000 - 4_196)
    assert get_balances(courier) == (0, 1_920 - 805)


def test_refunds_never_exceed_what_the_customer_paid(customer, console, order_id, dispute_id):
    post_refund(console, dispute_id, "300")
    second_dispute_id = open_dispute(customer, order_id)

    assert post_refund(console, second_dispute_id, "90.51").status_code == 422
    assert post_refund(console, second_dispute_id, "90.50").status_code == 303
    assert get_balances(customer) == (44_500, 0)


def test_concurrent_refunds_pay_once(app, customer, console, dispute_id):
    other_console = ConsoleClient(app)
    other_console.sign_in()

    responses = run_concurrently(
        [partial(post_refund, client, dispute_id, "20") for client in (console, other_console)]
    )

    assert sorted(response.status_code for response in responses) == [303, 409]
    assert get_balances(customer) == (7_450, 0)


def test_a_credit_of_another_order_cannot_be_selected(customer, shopper, console, dispute_id):
    other_order_id = create_delivered_request(customer, shopper)

    response = post_refund(console, dispute_id, "20", list_credit_ids(other_order_id))

    assert response.status_code == 409
    assert get_row(Dispute).status == "open"


def test_an_active_order_cannot_be_refunded(customer, console):
    dispute_id = open_dispute(customer, create_posted_request(customer))

    assert post_refund(console, dispute_id, "20").status_code == 409


def test_a_malformed_amount_keeps_the_input(console, order_id, dispute_id):
    response = post_refund(console, dispute_id, "12,50", list_credit_ids(order_id), "My note")

    assert response.status_code == 422
    assert all(text in response.text for text in ("Enter an amount", "My note", "checked"))


def test_credits_stay_held_until_the_last_dispute_closes(shopper, console, order_id, dispute_id):
    second_dispute_id = open_dispute(shopper, order_id)
    post_dismissal(console, dispute_id)
    advance_time(hours=25)
    assert get_balances(shopper) == (34_550, 3_600)

    console.sign_in()
    post_dismissal(console, second_dispute_id)
    advance_time(minutes=1)

    assert get_balances(shopper) == (38_150, 0)


def test_reading_the_chat_is_logged(customer, console, order_id, dispute_id):
    send_text(customer, order_id, "Where is the kapenta?")
    assert "Where is" not in console.get_text(f"/disputes/{dispute_id}")

    assert "Where is the kapenta?" in console.get_text(f"/disputes/{dispute_id}/chat")
    assert get_row(AuditEntry, action="viewed_chat").subject_id == UUID(dispute_id)


def test_a_dispute_opens_only_the_photos_of_its_order(customer, console, order_id, dispute_id):
    send_photo(customer, order_id)
    customer.upload_image("selfie")

    status_codes = {
        media.purpose: console.get(f"/disputes/{dispute_id}/photos/{media.id}").status_code
        for media in list_rows(Media)
    }

    assert status_codes == {"receipt": 200, "chat_photo": 200, "selfie": 404}
    assert len(list_rows(AuditEntry, action="viewed_dispute_photo")) == 2


def test_a_resolved_dispute_no_longer_opens_the_chat(console, dispute_id):
    post_dismissal(console, dispute_id)

    assert console.get(f"/disputes/{dispute_id}/chat").status_code == 404
