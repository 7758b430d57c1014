"""Each stated limit, against a server process whose memory is capped."""

import json
import resource
import sys
from functools import partial
from itertools import chain, repeat

import psutil
import pytest

from tests.support.client import encode_image, run_concurrently
from tests.support.live_server import LiveServer, wait_until
from tests.support.orders import create_accepted_request

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 1536 * MEBIBYTE
MAX_IDLE_MEMORY_BYTES = 600 * MEBIBYTE
FAST_WEBP_OPTIONS = {"lossless": True, "method": 0, "quality": 0}
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
)


@pytest.fixture(scope="module")
def server(app, settings):
    with LiveServer(settings) as server:
        resource.prlimit(server.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
        yield server


@pytest.fixture
def send_request(server, customer):
    return partial(server.send_request, customer)


@pytest.fixture
def upload_image(send_request):
    return lambda content: send_request(
        "POST", "/media", data={"purpose": "receipt"}, files={"file": content}
    )


@pytest.fixture
def send_message(send_request, customer, shopper):
    path = f"/orders/{create_accepted_request(customer, shopper)}/messages"
    return lambda text: send_request("POST", path, json={"text": text})


def get_refusal(response):
    return response.status_code, response.json()["message"]


# `requests` sends an iterator with chunked transfer encoding.
with_each_framing = pytest.mark.parametrize("frame", [b"".join, iter], ids=["sized", "chunked"])


@with_each_framing
def test_json_body_within_the_limit_is_accepted(send_request, frame):
    response = send_request("PATCH", "/me", JSON_HEADERS, data=frame([b'{"name":', b'"Mutale"}']))

    assert response.json()["name"] == "Mutale"


@with_each_framing
def test_json_body_over_64_kilobytes_is_refused(send_request, frame):
    # Any prefix of this body is valid JSON, so truncating it would go unnoticed.
    chunks = chain([json.dumps({"name": "Mutale"}).encode()], repeat(b" " * MEBIBYTE, 4))

    response = send_request("PATCH", "/me", JSON_HEADERS, data=frame(chunks))

    assert get_refusal(response) == (413, "Request body exceeds 65536 bytes")


@with_each_framing
def test_image_over_15_megabytes_is_refused(send_request, frame):
    chunks = chain([FILE_PART_HEADER], repeat(bytes(MEBIBYTE), 32))

    response = send_request("POST", "/media", MULTIPART_HEADERS, data=frame(chunks))

    assert get_refusal(response) == (413, "Request body exceeds 15728640 bytes")


@pytest.mark.parametrize("size", [(8_001, 8_000), (20_000_000, 1)], ids=str)
def test_image_with_too_many_pixels_is_refused(upload_image, size):
    response = upload_image(encode_image(size, "PNG", "1"))

    assert get_refusal(response) == (422, "file exceeds 64000000 pixels, or 65535 along one edge")
    assert response.json()["code"] == "image_too_large"


def test_webp_has_a_lower_pixel_limit(upload_image):
    response = upload_image(encode_image((4_001, 4_000), "WEBP", **FAST_WEBP_OPTIONS))

    assert get_refusal(response) == (422, "file exceeds 16000000 pixels, or 65535 along one edge")


@pytest.mark.parametrize(
    ("image_format", "mode", "edge", "options"),
    [
        ("JPEG", "CMYK", 8_000, {"progressive": True}),
        ("PNG", "RGBA", 8_000, {"compress_level": 1}),
        ("WEBP", "RGBA", 4_000, FAST_WEBP_OPTIONS),
    ],
)
def test_concurrent_largest_images_fit_in_memory(
    server, upload_image, image_format, mode, edge, options
):
    content = encode_image((edge, edge), image_format, mode, **options)

    *large_responses, small_response = run_concurrently(
        [partial(upload_image, each) for each in [*repeat(content, 8), encode_image()]]
    )

    assert {response.status_code for response in large_responses} in ({201}, {201, 503})
    assert small_response.status_code == 201
    assert psutil.Process(server.process.pid).memory_info().rss < MAX_IDLE_MEMORY_BYTES


def test_message_over_2000_characters_is_refused(send_message):
    response = send_message("a" * 2_001)

    assert get_refusal(response) == (422, "text: Length must be between 1 and 2000.")


def test_31st_message_in_a_minute_is_refused(send_message):
    *accepted_responses, last_response = [send_message("Hello") for _ in range(31)]

    assert all(response.ok for response in accepted_responses)
    assert get_refusal(last_response) == (429, "Rate limit of 30 per 1 minute exceeded")


def test_page_over_50_rows_is_refused(send_request):
    status_code, message = get_refusal(send_request("GET", "/notifications?limit=51"))

    assert status_code == 422
    assert "less than or equal to 50" in message


def test_socket_frame_over_64_kilobytes_closes_the_socket(server, customer, connect_socket):
    socket = connect_socket(customer, server)

    socket.emit("typing", {"orderId": "a" * MEBIBYTE})

    assert wait_until(lambda: not socket.connected)
