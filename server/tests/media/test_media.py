from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.client import encode_image, get_error
from tests.support.clock import advance_time
from tests.support.database import get_row, list_rows
from tumako.media.models import ImageSize, Media
from tumako.media.storage import get_image_path


def upload_and_download(client, content, query=""):
    url = client.post_media("product_photo", content).json["url"]
    return Image.open(BytesIO(client.get(url + query).data))


def encode_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Tecno"
    return encode_image((80, 40), exif=exif)


def test_large_image_is_reduced(customer):
    assert upload_and_download(customer, encode_image((3200, 1600))).size == (1600, 800)


def test_thumbnail_is_small(customer):
    image = upload_and_download(customer, encode_image((1280, 640)), "?size=thumbnail")

    assert image.size == (320, 160)


@pytest.mark.parametrize(("purpose", "max_bytes"), [("product_photo", 8000), ("store_logo", 3000)])
def test_thumbnail_of_a_detailed_photo_fits_its_byte_limit(customer, purpose, max_bytes):
    buffer = BytesIO()
    Image.effect_noise((640, 480), 60).save(buffer, "JPEG")
    url = customer.post_media(purpose, buffer.getvalue()).json["url"]

    response = customer.get(f"{url}?size=thumbnail")

    assert response.content_type == "image/webp"
    assert len(response.data) <= max_bytes


def test_image_is_turned_upright(customer):
    assert upload_and_download(customer, encode_rotated_photo()).size == (40, 80)


def test_metadata_is_removed(customer):
    assert not upload_and_download(customer, encode_rotated_photo()).getexif()


def test_transparency_becomes_white(customer):
    image = upload_and_download(customer, encode_image(image_format="PNG", mode="RGBA"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("content", [b"", b"<svg/>", encode_image((400, 400))[:900]], ids=len)
def test_file_that_is_not_a_complete_image_is_refused(customer, content):
    assert get_error(customer.post_media("receipt", content)) == (422, "invalid_image")


def test_file_over_the_size_limit_is_refused(customer, settings):
    response = customer.post_media("receipt", bytes(settings.image_max_bytes + 1))

    assert get_error(response) == (413, "body_too_large")


def test_product_photo_is_public(customer, anonymous):
    assert anonymous.get(f"/media/{customer.upload_image('product_photo')}").status_code == 200


def test_private_upload_is_readable_only_by_its_owner(customer, stranger, anonymous):
    url = f"/media/{customer.upload_image('nrc_photo')}"

    status_codes = [client.get(url).status_code for client in (customer, stranger, anonymous)]

    assert status_codes == [200, 404, 401]


def test_private_image_is_encrypted_on_disk(customer):
    customer.upload_image("nrc_photo")

    assert b"JFIF" not in get_image_path(get_row(Media), ImageSize.FULL).read_bytes()


def test_upload_that_is_never_attached_is_deleted(customer):
    customer.upload_image("receipt")
    path = get_image_path(get_row(Media), ImageSize.FULL)
    advance_time(days=31)

    assert list_rows(Media) == []
    assert not path.exists()
