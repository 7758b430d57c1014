import os

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.support.chat import get_photo_path, list_texts, send_photo, send_text
from tests.support.database import get_row, list_rows
from tests.support.orders import create_accepted_request
from tests.support.verification import submit_application
from tumako.core.database import commit_transaction
from tumako.verification.flags import get_flags_by_id
from tumako.verification.models import ShopperApplication

SECRET = "The gate code is 4471"
NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def set_keys(settings, monkeypatch):
    return lambda *keys: monkeypatch.setattr(settings, "encryption_keys", SecretStr(",".join(keys)))


@pytest.fixture
def rotate_key(app, settings, set_keys):
    def run_command():
        set_keys(NEW_KEY, settings.encryption_keys.get_secret_value())
        return app.test_cli_runner().invoke(args=["encryption", "rotate"], catch_exceptions=False)

    return run_command


@pytest.fixture
def order_id(customer, shopper):
    return create_accepted_request(customer, shopper)


def list_application_flags():
    applications = list_rows(ShopperApplication)
    return [get_flags_by_id([application])[application.id] for application in applications]


def test_rotation_makes_the_old_key_unnecessary(customer, shopper, order_id, rotate_key, set_keys):
    send_text(customer, order_id, SECRET)
    photo_url = send_photo(customer, order_id)["imageUrl"]
    urls = [
        photo_url,
        f"{photo_url}?size=thumbnail",
        f"/media/{customer.upload_image('store_logo')}",
    ]
    expected_images = [customer.get(url).data for url in urls]
    get_row(ShopperApplication, user_id=shopper.user_id).nrc_number = "123456/11/1"
    commit_transaction()

    assert rotate_key().exit_code == 0
    set_keys(NEW_KEY)

    assert list_texts(shopper, order_id) == [SECRET, None]
    assert [customer.get(url).data for url in urls] == expected_images
    assert get_row(ShopperApplication, user_id=shopper.user_id).nrc_number == "123456/11/1"


def test_rotation_reports_an_unreadable_file_and_continues(
    customer, order_id, rotate_key, set_keys
):
    get_photo_path(send_photo(customer, order_id)).write_bytes(b"corrupt")
    intact_url = send_photo(customer, order_id)["imageUrl"]

    result = rotate_key()
    set_keys(NEW_KEY)

    assert (result.exit_code, "1 failed" in result.output) == (1, True)
    assert customer.get(intact_url).status_code == 200


def test_a_failed_write_leaves_the_original_file(customer, order_id, rotate_key, monkeypatch):
    path = get_photo_path(send_photo(customer, order_id))
    original_content = path.read_bytes()

    def raise_disk_full(_descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    assert rotate_key().exit_code == 1
    assert path.read_bytes() == original_content


def test_a_shared_nrc_number_is_flagged_after_rotation(customer, stranger, rotate_key, set_keys):
    submit_application(customer)

    rotate_key()
    set_keys(NEW_KEY)
    submit_application(stranger)

    assert list_application_flags() == [["duplicate_nrc"]] * 2


def test_a_shared_nrc_number_is_flagged_during_rotation(customer, stranger, settings, set_keys):
    submit_application(customer)

    set_keys(NEW_KEY, settings.encryption_keys.get_secret_value())
    submit_application(stranger)

    assert list_application_flags() == [["duplicate_nrc"]] * 2


def test_a_shared_nrc_number_is_flagged_after_secret_key_changes(
    create_client, settings, monkeypatch
):
    submit_application(create_client())

    monkeypatch.setattr(settings, "secret_key", SecretStr(NEW_KEY))
    submit_application(create_client())

    assert list_application_flags() == [["duplicate_nrc"]] * 2
