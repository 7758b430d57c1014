"""Calls the API over HTTP with a real session token."""

from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from io import BytesIO
from threading import Barrier
from uuid import uuid4

from PIL import Image


class ApiClient:
    def __init__(self, app, user=None, token=None):
        self.app = app
        self.user_id = user and user.id
        self.phone = user and user.phone
        self.token = token

    def send(self, method, path, json=None, *, idempotency_key=None, **options):
        headers = {"Idempotency-Key": idempotency_key or uuid4().hex, **options.pop("headers", {})}
        if self.token:
            headers["Authorization"] = f"Bearer {self.token}"
        # A context of its own gives the request its own database session, as in production.
        with self.app.app_context():
            return self.app.test_client().open(
                path, method=method, json=json, headers=headers, **options
            )

    get = partialmethod(send, "GET")
    post = partialmethod(send, "POST")
    put = partialmethod(send, "PUT")
    patch = partialmethod(send, "PATCH")
    delete = partialmethod(send, "DELETE")

    def post_media(self, purpose, content, **options):
        data = {"purpose": purpose, "file": (BytesIO(content), "photo.jpg")}
        return self.post("/media", data=data, **options)

    def upload_image(self, purpose):
        """Upload a small picture and return its id."""
        return expect_success(self.post_media(purpose, encode_image()))["id"]


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


def expect_success(response):
    """Return the body of a request that a test makes only to arrange its state."""
    assert response.status_code < 300, response.text
    return response.json if response.data else None


def get_error(response):
    return response.status_code, response.json.get("code")


def run_concurrently(functions):
    """Call every function at the same moment, each on its own thread, and return the results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
