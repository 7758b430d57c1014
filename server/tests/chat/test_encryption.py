import pytest
from cryptography.fernet import Fernet
from sqlalchemy import text

from tests.support.chat import get_photo_path, send_photo, send_text
from tumako.core.database import Base, db
from tumako.media.models import ImageSize

SECRET = "The gate code is 4471"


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
