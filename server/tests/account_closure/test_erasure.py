"""One user holds every role and types a marker into every field, and is then deleted."""

from datetime import date
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from tests.support import orders
from tests.support.catalogue import create_product, create_store
from tests.support.catalogue_orders import create_catalogue_order
from tests.support.chat import list_texts, send_photo, send_text
from tests.support.client import expect_success
from tests.support.clock import advance_time
from tests.support.database import get_row, list_rows
from tests.support.disputes import open_dispute, post_dismissal
from tests.support.jobs import has_stored_photo, post_substitute_answer, propose_substitute
from tests.support.money import create_withdrawal, pay_order
from tests.support.sms import extract_code, record_sms
from tests.support.verification import DOB, NRC_NUMBER, submit_application
from tumako.accounts.services import update_user
from tumako.core.database import Base, db, run_in_transaction
from tumako.media.models import Media
from tumako.orders.ledger import list_mismatches
from tumako.payments.models import Withdrawal
from tumako.verification.models import ShopperApplication

PHONE = "+260975550142"
MARKER = "Mwanakatwe"
HOME = {"address": "House 77, Mosi-oa-Tunya Road", "lat": -15.43517, "lng": 28.30893}
PERSONAL_VALUES = [PHONE[4:], "Namukolo", MARKER, NRC_NUMBER, DOB, *map(str, HOME.values())]


def search_tables(value):
    """Return the columns that contain `value`. Reading through their types decrypts them."""
    return {
        f"{table.name}.{column_name}"
        for table in Base.metadata.tables.values()
        for row in db.session.execute(select(table)).mappings()
        for column_name, cell in row.items()
        if value.lower() in str(cell).lower()
    }


def list_media_files(settings):
    return {path for path in settings.media_directory.rglob("*") if path.is_file()}


def write_order_content(user, other_party, order_id, console):
    send_text(user, order_id, f"This is {MARKER}")
    send_photo(user, order_id)
    send_text(other_party, order_id, "Thank you")
    for client in (user, other_party):
        orders.run_action(client, order_id, "review", {"stars": 5, "text": MARKER})
    photo_id = user.upload_image("dispute_photo")
    dispute_id = open_dispute(user, order_id, description=MARKER, photoId=photo_id)
    post_dismissal(console, dispute_id, MARKER)


def act_as_customer(user, shopper, console):
    expect_success(user.put("/addresses/home", HOME | {"label": MARKER}))
    order_id = orders.create_draft_request(user, items=[MARKER], preferredStore=MARKER, **HOME)
    pay_order(user, order_id, phone=PHONE)
    orders.run_action(shopper, order_id, "accept-request")
    orders.run_action(shopper, order_id, "start-shopping")
    post_substitute_answer(user, order_id, propose_substitute(shopper, order_id, name=MARKER))
    expect_success(orders.post_receipt(shopper, order_id, 30_000))
    orders.run_action(shopper, order_id, "start-delivery")
    orders.deliver_order(shopper, user, order_id)
    write_order_content(user, shopper, order_id, console)
    send_text(shopper, order_id, f"Namukolo, I am at {HOME['address']}")
    orders.run_action(user, orders.create_posted_request(user), "cancel", {"reason": MARKER})
    return order_id


def act_as_vendor(user, customer, courier, console):
    logo_id = user.upload_image("store_logo")
    create_store(user, name=MARKER, lat=HOME["lat"], lng=HOME["lng"], logo_id=logo_id)
    photo_ids = [get_row(Media, id=user.upload_image("product_photo")).id]
    quantities = {create_product(user, description=MARKER, photo_ids=photo_ids): 1}
    order_id = create_catalogue_order(customer, user, "delivered", quantities, courier)
    write_order_content(user, customer, order_id, console)
    return order_id


def act_as_shopper(user, customer):
    orders.bring_online(user)
    order_id = orders.create_accepted_request(customer, user)
    send_text(user, order_id, MARKER)
    orders.run_action(user, order_id, "release", {"reason": MARKER})


@pytest.fixture
def scenario(create_client, customer, shopper, courier, console, settings):
    earlier_files = list_media_files(settings)
    user = create_client(name=f"Namukolo {MARKER}", phone=PHONE)
    expect_success(user.patch("/me", {"photoId": user.upload_image("profile_photo")}))
    console.post(f"/applications/{submit_application(user)}/approve")
    other_parties = {
        act_as_customer(user, shopper, console): shopper,
        act_as_vendor(user, customer, courier, console): customer,
    }
    act_as_shopper(user, customer)
    advance_time(hours=25)
    create_withdrawal(user, orders.get_balances(user)[0], phone=PHONE)
    expect_success(user.post("/auth/request-code", {"phone": PHONE}))
    return SimpleNamespace(user=user, other_parties=other_parties, earlier_files=earlier_files)


def delete_account(user):
    assert expect_success(user.put("/me/deletion"))["blockers"]["isEmpty"]


def test_no_table_keeps_a_personal_value(scenario):
    nrc_digest = get_row(ShopperApplication, dob=date.fromisoformat(DOB)).nrc_digest
    values = [*PERSONAL_VALUES, str(nrc_digest)]
    assert [value for value in values if not search_tables(value)] == []

    delete_account(scenario.user)

    assert {column for value in values for column in search_tables(value)} == set()


def test_the_media_directory_keeps_only_the_photos_of_other_users(scenario, settings):
    def list_stored_ids():
        paths = list_media_files(settings) - scenario.earlier_files
        return {path.name.partition("-")[0] for path in paths}

    own_ids = {media.id.hex for media in list_rows(Media, owner_id=scenario.user.user_id)}
    all_ids = list_stored_ids()
    assert set() < own_ids < all_ids

    delete_account(scenario.user)

    assert list_stored_ids() == all_ids - own_ids


def test_the_other_parties_keep_their_order_history(scenario, shopper, customer):
    delete_account(scenario.user)

    for client, role in ((shopper, "shopper"), (customer, "customer")):
        assert expect_success(client.get("/orders", query_string={"role": role}))["items"]
    for order_id, client in scenario.other_parties.items():
        for path in ("", "/digital-receipt", "/review", "/disputes"):
            assert client.get(f"/orders/{order_id}{path}").status_code == 200


def test_only_the_chat_of_a_purchase_loses_the_messages_of_other_parties(scenario):
    delete_account(scenario.user)

    purchase_texts, sale_texts = (
        list_texts(client, order_id) for order_id, client in scenario.other_parties.items()
    )
    assert purchase_texts == [None] * 4
    assert sale_texts == [None, None, "Thank you"]


def test_a_photo_that_was_sent_to_the_customer_is_deleted(customer, shopper):
    order_id = orders.create_accepted_request(customer, shopper)
    send_photo(shopper, order_id)
    orders.run_action(customer, order_id, "cancel")
    create_withdrawal(customer, 44_500)

    delete_account(customer)

    assert list_rows(Media) == []


@pytest.fixture
def closed_order_id(customer, shopper):
    """A delivered request whose customer has an empty wallet."""
    order_id = orders.create_delivered_request(customer, shopper)
    create_withdrawal(customer, 5_450)
    return order_id


def test_the_dispute_photo_of_another_party_is_deleted(customer, shopper, console, closed_order_id):
    photo_id = shopper.upload_image("dispute_photo")
    post_dismissal(console, open_dispute(shopper, closed_order_id, photoId=photo_id))

    delete_account(customer)

    assert not has_stored_photo(photo_id)


@pytest.mark.parametrize(
    ("path", "body"), [("messages", {"text": MARKER}), ("review", {"stars": 1, "text": MARKER})]
)
def test_later_text_about_the_customer_is_not_stored(
    customer, shopper, closed_order_id, path, body
):
    delete_account(customer)

    response = orders.post_action(shopper, closed_order_id, path, body)

    assert response.status_code == 409
    assert search_tables(MARKER) == set()


def test_the_money_records_stay_and_open_in_the_console(scenario, console):
    delete_account(scenario.user)
    console.sign_in()

    assert list_mismatches() == []
    for path in (
        f"/users/{scenario.user.user_id}",
        f"/transfers/{get_row(Withdrawal).id}",
        "/deletions?tab=completed",
        *(f"/orders/{order_id}" for order_id in scenario.other_parties),
    ):
        assert "Deleted user" in console.get_text(path)


def test_a_write_that_raced_the_deletion_is_erased(customer):
    delete_account(customer)
    with run_in_transaction():
        update_user(customer.user_id, name=MARKER)
    assert search_tables(MARKER) == {"users.name"}

    advance_time(minutes=10)

    assert search_tables(MARKER) == set()


def test_the_number_registers_afresh(customer, anonymous, gateways, monkeypatch):
    sms_texts = record_sms(gateways, monkeypatch)
    delete_account(customer)

    anonymous.post("/auth/request-code", {"phone": customer.phone})
    credentials = {"phone": customer.phone, "code": extract_code(sms_texts[-1])}
    user = expect_success(anonymous.post("/auth/verify", credentials))["user"]

    assert user["id"] != str(customer.user_id)
    assert (user["name"], user["roles"], user["deletionRequestedAt"]) == (None, [], None)
