"""Stand-ins whose state the API process and the worker share."""

import json
from collections import deque
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import cast
from uuid import UUID, uuid4

import structlog
from redis import Redis

from tumako.gateways.interfaces import PushGateway

MAX_RECORD_COUNT = 500

logger = structlog.get_logger()


class AdjustableClock:
    """Real time plus an offset, which is kept in a file so that it survives a restart."""

    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.get_offset()

    def get_offset(self) -> timedelta:
        if not self._offset_path.exists():
            return timedelta()
        return timedelta(seconds=float(self._offset_path.read_text()))

    def set_offset(self, offset: timedelta) -> None:
        self._offset_path.parent.mkdir(parents=True, exist_ok=True)
        # Renamed into place, so that another process never reads a half-written file.
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.write_text(str(offset.total_seconds()))
        temporary_path.replace(self._offset_path)


class FakeSmsGateway:
    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._key = f"{namespace}:fake:sms"

    def send(self, phone: str, text: str) -> None:
        logger.warning("fake_sms", phone=phone, text=text)
        self._redis.lpush(self._key, json.dumps({"id": uuid4().hex, "phone": phone, "text": text}))
        self._redis.ltrim(self._key, 0, MAX_RECORD_COUNT - 1)

    def list_messages(self, phone: str | None = None) -> list[dict[str, str]]:
        """Return the messages sent to `phone`, or to any number, newest first."""
        records = cast(list[bytes], self._redis.lrange(self._key, 0, -1))
        messages = [json.loads(record) for record in records]
        return [message for message in messages if phone in (None, message["phone"])]


class FakePushGateway:
    """Records each send, then passes it on so that a connected app still shows it."""

    def __init__(self, delegate: PushGateway) -> None:
        self._delegate = delegate
        self.sends: deque[tuple[UUID, Mapping[str, object]]] = deque(maxlen=MAX_RECORD_COUNT)

    def register(self, user_id: UUID, token: str) -> None:
        self._delegate.register(user_id, token)

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        self.sends.append((user_id, payload))
        self._delegate.send(user_id, payload)
