"""A user's phone on a bad network: it loses responses, and retries with one Idempotency-Key."""

import asyncio
import random
from dataclasses import dataclass
from http import HTTPStatus
from io import BytesIO
from typing import Any
from uuid import uuid4

import aiohttp
from PIL import Image

from simulation.journal import Journal
from tumako.core.schemas import Payload

DROP_PROBABILITY = 0.03
# The phone gives up at once, so that its retry races with the first attempt.
ABORT_PROBABILITY = 0.02
ABORT_TIMEOUT_SECONDS = 0.01
RESPONSE_TIMEOUT_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 3


class RefusalError(Exception):
    def __init__(self, request_line: str, body: Payload) -> None:
        super().__init__(f"{request_line}: {body}")
        self.code: str = body["code"]


def build_upload_form(purpose: str) -> aiohttp.FormData:
    image = BytesIO()
    Image.new("RGB", (64, 48)).save(image, "JPEG")
    form = aiohttp.FormData({"purpose": purpose})
    form.add_field("file", image.getvalue(), filename="photo.jpg")
    return form


@dataclass(eq=False)
class Client:
    session: aiohttp.ClientSession
    journal: Journal
    phone: str
    token: str = ""

    @property
    def authorization_header(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    async def get(self, path: str) -> Payload:
        return await self.send_request("GET", path)

    async def post(self, path: str, body: Payload | None = None) -> Payload:
        return await self.send_request("POST", path, json=body)

    async def upload_image(self, purpose: str) -> str:
        media = await self.send_request("POST", "/media", upload_purpose=purpose)
        return str(media["id"])

    async def send_request(
        self, method: str, path: str, json: Payload | None = None, upload_purpose: str | None = None
    ) -> Payload:
        """Retry until the server accepts the request, or raise `RefusalError`."""
        headers = self.authorization_header | {"Idempotency-Key": uuid4().hex}
        while True:
            form = build_upload_form(upload_purpose) if upload_purpose else None
            response = await self._attempt_request(
                method, path, headers=headers, json=json, data=form
            )
            if response is None:
                self.journal.event_counts["responses lost"] += 1
                continue
            status, body = response
            if status < HTTPStatus.BAD_REQUEST:
                return body
            if status < HTTPStatus.TOO_MANY_REQUESTS:
                raise RefusalError(f"{method} {path}", body)
            if status not in (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE):
                self.journal.failures.append(f"{method} {path} returned {status}")
            await asyncio.sleep(random.uniform(1, MAX_RETRY_DELAY_SECONDS))

    async def _attempt_request(
        self, method: str, path: str, **options: Any
    ) -> tuple[int, Payload] | None:
        is_aborted = random.random() < ABORT_PROBABILITY
        try:
            async with (
                asyncio.timeout(ABORT_TIMEOUT_SECONDS if is_aborted else RESPONSE_TIMEOUT_SECONDS),
                self.session.request(method, path, **options) as response,
            ):
                body = await response.json() if response.content_type == "application/json" else {}
        except aiohttp.ClientError:
            return None
        except TimeoutError:
            if not is_aborted:
                self.journal.failures.append(f"{method} {path} timed out")
            return None
        self.journal.event_counts[f"responses with status {response.status}"] += 1
        return None if random.random() < DROP_PROBABILITY else (response.status, body)
