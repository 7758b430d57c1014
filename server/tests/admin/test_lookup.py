import pytest
from markupsafe import escape

from tests.support.catalogue import create_product, create_store
from tests.support.chat import send_text
from tests.support.database import count_queries, get_row
from tests.support.disputes import open_dispute
from tests.support.factories import UserFactory
from tests.support.orders import create_delivered_request, create_posted_request, get_order
from tests.support.verification import submit_application
from tumako.core.database import commit_transaction
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AlertKind
from tumako.payments.models import Payment

MARKUP = '<b title="x">{{ 7 }}</b>'
LIST_PATHS = [
    "/",
    "/alerts",
    "/applications",
    "/orders",
    "/disputes",
    "/deletions",
    "/users",
    "/products",
]


def create_records(client, text):
    """Create one record of each kind that contains `text`, and return their console paths."""
    create_store(client, name=text)
    order_id = create_posted_request(client)
    alert_admin(AlertKind.ORDER_OVERDUE, order_id, text)
    commit_transaction()
    dispute_id = open_dispute(client, order_id, description=text)
    paths = {
        "dispute": f"/disputes/{dispute_id}",
        "user": f"/users/{client.user_id}",
        "product": f"/products/{create_product(client, name=text, description=text)}",
        "order": f"/orders/{order_id}",
        "transfer": f"/transfers/{get_row(Payment, order_id=order_id).id}",
        "application": f"/applications/{submit_application(client)}",
    }
    client.put("/me/deletion")
    return paths


def test_typed_text_stays_text_on_every_page(create_client, console):
    paths = create_records(create_client(name=MARKUP), MARKUP)
    console.post(f"{paths['product']}/hide", reason=MARKUP)
    console.post(f"{paths['order']}/close", resolution="refund", note=MARKUP)
    pages = [console.get_text(path) for path in LIST_PATHS]
    pages.append(console.get_text(paths["dispute"]))
    console.post(f"{paths['dispute']}/dismiss", reason=MARKUP)
    console.post(f"{paths['user']}/suspend", note=MARKUP)
    console.post(f"{paths['application']}/reject", note=MARKUP)
    pages += [console.get_text(path) for path in paths.values()]
    pages += [console.get_text(path, q=MARKUP) for path in ("/transfers", "/audit-log")]

    for page in pages:
        assert str(escape(MARKUP)) in page
        assert "<b " not in page


def test_typed_text_stays_text_in_a_dispute_and_its_chat(customer, shopper, console):
    console.post(f"/users/{shopper.user_id}/correct-name", full_name=MARKUP)
    order_id = create_delivered_request(customer, shopper)
    send_text(shopper, order_id, MARKUP)
    path = f"/disputes/{open_dispute(customer, order_id)}"

    for page in (console.get_text(path), console.get_text(f"{path}/chat")):
        assert page.count(str(escape(MARKUP))) == 2
        assert "<b " not in page


def test_query_counts_do_not_grow_with_the_lists(create_client, console):
    def open_lists():
        for path in [*LIST_PATHS, "/audit-log", "/transfers?tab=payments"]:
            console.get_text(path)

    create_records(create_client(), "First")
    expected_count = count_queries(open_lists)
    for _ in range(3):
        create_records(create_client(), "Another")

    assert count_queries(open_lists) == expected_count


@pytest.mark.parametrize("search_text", ["sakala", " Sakala  kond ", "097 555 0101", "975550101"])
def test_a_user_is_found_by_name_or_typed_phone(customer, console, search_text):
    UserFactory(name="Kondwani Sakala", phone="+260975550101")

    page = console.get_text("/users", q=search_text)

    assert "Kondwani Sakala" in page
    assert "Chanda Mwansa" not in page


@pytest.mark.parametrize("search_text", ["%", "_", "o'brien", "x\0y", "9" * 5000])
def test_unusual_search_text_matches_nothing(customer, console, search_text):
    assert "Nothing here matches" in console.get_text("/users", q=search_text)


def test_a_role_tab_lists_only_its_users(customer, shopper, console):
    page = console.get_text("/users", tab="shoppers")

    assert "Mutale Banda" in page
    assert "Chanda Mwansa" not in page


def test_an_order_is_found_by_its_typed_reference(customer, console):
    order_id, other_order_id = create_posted_request(customer), create_posted_request(customer)
    reference = get_order(customer, order_id)["reference"]

    page = console.get_text("/orders", q=f"order #{reference.lower()}")

    assert order_id in page
    assert other_order_id not in page


def test_pages_cover_a_list_once_and_keep_the_search(console):
    users = UserFactory.create_batch(26)

    first_page, second_page = (console.get_text("/users", q="chanda", page=page) for page in (1, 2))

    assert "q=chanda&amp;page=2" in first_page
    assert all((str(user.id) in first_page) != (str(user.id) in second_page) for user in users)


@pytest.mark.parametrize("page", ["0", "-1", "two", "9" * 30])
def test_an_invalid_page_number_still_shows_the_list(customer, console, page):
    assert "of 1" in console.get_text("/users", page=page, tab="unknown")
