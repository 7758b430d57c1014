import os
from uuid import UUID

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import text

from tests.support.chat import list_texts, send_photo, send_text
from tests.support.database import get_row
from tumako.chat.models import Message
from tumako.core.database import Base, commit_transaction, db
from tumako.media.models import ImageSize, Media
from tumako.media.storage import get_image_path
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


def get_photo_path(message, size=ImageSize.FULL):
    photo_id = get_row(Message, id=UUID(message["id"])).photo_id
    return get_image_path(get_row(Media, id=photo_id), size)


def test_no_table_holds_the_text_of_a_message(customer, order_id):
    send_text(customer, order_id, SECRET)

    queries = [f'SELECT each::text FROM "{name}" each' for name in Base.metadata.tables]
    dump = "".join(db.session.scalars(text(" UNION ALL ".join(queries))))

    assert order_id in dump
    assert SECRET not in dump
    assert SECRET.encode().hex() not in dump


@pytest.mark.parametrize("size", ImageSize)
def test_a_photo_is_stored_encrypted(customer, order_id, settings, size):
    message = send_photo(customer, order_id)
    cipher = Fernet(settings.encryption_keys.get_secret_value())

    served_content = customer.get(f"{message['imageUrl']}?size={size}").data

    assert cipher.decrypt(get_photo_path(message, size).read_bytes()) == served_content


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
