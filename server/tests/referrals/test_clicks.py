import pytest

from tests.support.catalogue import create_product
from tests.support.client import run_concurrently
from tests.support.clock import advance_time
from tests.support.database import get_row, list_rows
from tests.support.referrals import Browser, create_link, get_totals, open_link
from tumako.accounts.services import get_user
from tumako.core.database import commit_transaction
from tumako.referrals.erasure import erase_referral_data
from tumako.referrals.models import AccountClick, Attribution, PageClick, ReferralLink


def get_click_count(promoter):
    return get_totals(promoter)["clickCount"]


def test_each_person_is_one_click(app, promoter, customer, stranger, code):
    open_link(customer, code)
    open_link(stranger, code)
    Browser(app).open_page(code)
    Browser(app).open_page(code)

    assert get_click_count(promoter) == 4


def test_reopening_the_page_is_one_click(browser, promoter, code):
    for typed_code in (code, code, code.lower(), f"{code}/"):
        assert browser.open_page(typed_code).status_code == 200

    assert get_click_count(promoter) == 1


def test_concurrent_app_clicks_are_one_click(promoter, customer, code):
    run_concurrently([lambda: open_link(customer, code)] * 3)

    assert get_click_count(promoter) == 1


def test_page_then_app_is_one_click(browser, promoter, customer, code):
    for _ in range(2):
        open_link(customer, code, pageClickId=browser.get_page_click_id(code))

    assert get_click_count(promoter) == 1


def test_app_then_page_then_app_is_one_click(browser, promoter, customer, code):
    open_link(customer, code)

    open_link(customer, code, pageClickId=browser.get_page_click_id(code))

    assert get_click_count(promoter) == 1


def test_two_people_behind_one_ip_address_are_two_clicks(browser, promoter, customer, code):
    browser.open_page(code)
    open_link(customer, code)

    assert get_click_count(promoter) == 2


@pytest.mark.parametrize(("delay_hours", "expected_count"), [(23, 1), (24, 2)])
def test_page_then_sign_up_is_one_click_within_a_day(
    browser, promoter, create_client, code, clock, delay_hours, expected_count
):
    browser.open_page(code)
    clock.advance(hours=delay_hours)

    open_link(create_client(), code)

    assert get_click_count(promoter) == expected_count


def test_link_opened_days_before_sign_up_replaces_its_page_click(
    browser, promoter, create_client, code, clock
):
    browser.open_page(code)
    clock.advance(days=2, minutes=5)

    open_link(create_client(), code, ageSeconds=2 * 24 * 60 * 60)

    assert get_click_count(promoter) == 1


def test_page_then_reinstall_is_one_click(browser, promoter, customer, create_client, code, clock):
    clock.advance(minutes=5)
    browser.open_page(code)
    clock.advance(minutes=5)

    open_link(create_client(get_user(customer.user_id)), code)

    assert get_click_count(promoter) == 1


def test_page_then_app_is_one_click_after_a_new_account_claimed_that_page_click(
    app, browser, promoter, customer, create_client, code, clock
):
    Browser(app).open_page(code)
    clock.advance(minutes=5)
    page_click_id = browser.get_page_click_id(code)
    clock.advance(minutes=1)
    open_link(create_client(), code)

    open_link(customer, code, pageClickId=page_click_id)

    assert get_click_count(promoter) == 2


def test_own_page_click_is_not_subtracted_after_claiming_another(
    app, browser, promoter, create_client, code, clock
):
    page_click_id = browser.get_page_click_id(code)
    clock.advance(minutes=1)
    Browser(app).open_page(code)
    clock.advance(minutes=5)
    new_user = create_client()
    open_link(new_user, code)

    open_link(new_user, code, pageClickId=page_click_id)

    assert get_click_count(promoter) == 2


def test_own_page_click_from_days_before_sign_up_is_subtracted(
    browser, promoter, create_client, code, clock
):
    page_click_id = browser.get_page_click_id(code)
    clock.advance(days=2)
    new_user = create_client()
    open_link(new_user, code)

    open_link(new_user, code, pageClickId=page_click_id)

    assert get_click_count(promoter) == 1


def test_new_account_claims_only_one_page_click(app, promoter, vendor, create_client, code, clock):
    codes = [code, code, create_link(promoter, create_product(vendor, commission_pct=10))]
    for each_code in codes:
        Browser(app).open_page(each_code)
    clock.advance(minutes=5)
    new_user = create_client()

    for each_code in codes:
        open_link(new_user, each_code)

    assert get_click_count(promoter) == 4


def test_promoters_own_taps_are_not_clicks(browser, promoter, code):
    open_link(promoter, code)
    open_link(promoter, code, pageClickId=browser.get_page_click_id(code))
    browser.open_page(code)

    assert get_click_count(promoter) == 0


@pytest.mark.parametrize(
    ("user_agent", "expected_count"),
    [
        ("WhatsApp/2.24.20.89 A", 0),
        ("facebookexternalhit/1.1", 0),
        ("TelegramBot (like TwitterBot)", 0),
        ("Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Twitterbot/1.0", 0),
        ("Mozilla/5.0 (compatible; Googlebot/2.1)", 0),
        ("", 0),
        ("Mozilla/5.0 (Linux; Android 11; CUBOT NOTE 8) Chrome/96.0 Mobile", 1),
        ("Opera/9.80 (Android; Opera Mini/36.2) Presto/2.12", 1),
    ],
)
def test_link_previews_are_not_clicks(app, promoter, code, user_agent, expected_count):
    assert Browser(app, user_agent).open_page(code).status_code == 200
    assert get_click_count(promoter) == expected_count


@pytest.mark.parametrize("options", [{"method": "HEAD"}, {"headers": {"Sec-Purpose": "prefetch"}}])
def test_prefetch_is_not_a_click(browser, promoter, code, options):
    browser.open_page(code, **options)

    assert get_click_count(promoter) == 0


def test_expired_page_click_is_deleted_and_stays_counted(browser, code):
    browser.open_page(code)

    advance_time(days=91)

    assert list_rows(PageClick) == []
    assert get_row(ReferralLink).click_count == 1


def test_erasing_a_customer_keeps_the_click_count(promoter, customer, code):
    open_link(customer, code)

    erase_referral_data(customer.user_id)
    commit_transaction()

    assert list_rows(AccountClick) == list_rows(Attribution) == []
    assert get_click_count(promoter) == 1
