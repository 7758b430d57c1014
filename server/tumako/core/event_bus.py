"""Carries socket events, evictions and disconnects between server processes."""

import json
import time
from collections.abc import Iterator
from threading import Event

import structlog
from redis import Redis, RedisError
from redis import TimeoutError as RedisTimeoutError
from socketio import PubSubManager

from tumako.core.availability import REDIS_SOCKET_OPTIONS
from tumako.core.rooms import IndexedRoomManager

SUBSCRIPTION_TIMEOUT_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 1
# After a timeout, so that a request with several events does not wait once for each.
PUBLISH_SUSPENSION_SECONDS = 5

logger = structlog.get_logger()


class RedisEventBus(PubSubManager, IndexedRoomManager):  # type: ignore[misc]
    """A Socket.IO client manager that holds sockets only while it is subscribed.

    Redis keeps nothing for an absent subscriber, so a process that loses its subscription may miss
    events. It closes its sockets; each app then authenticates, joins and catches up again.
    `_publish` and `_listen` are the methods that `PubSubManager` requires of a subclass.
    """

    def __init__(self, redis_url: str, channel: str) -> None:
        PubSubManager.__init__(self, channel=channel)
        self._redis = Redis.from_url(redis_url, **REDIS_SOCKET_OPTIONS)
        self._publish_resume_time = 0.0
        self._subscribed = Event()

    def wait_for_subscription(self) -> bool:
        return self._subscribed.wait(SUBSCRIPTION_TIMEOUT_SECONDS)

    def _publish(self, data: object) -> None:
        """Raise `RedisError` on failure, unlike the library's manager, so a caller can retry."""
        if time.monotonic() < self._publish_resume_time:
            raise RedisTimeoutError("Publishing is suspended after a timeout")
        try:
            self._redis.publish(self.channel, json.dumps(data))
        except RedisTimeoutError:
            self._publish_resume_time = time.monotonic() + PUBLISH_SUSPENSION_SECONDS
            raise

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                yield from self._read_subscription()
            except RedisError:
                logger.warning("event_subscription_lost")
            self._subscribed.clear()
            self._close_sockets()
            self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _read_subscription(self) -> Iterator[bytes]:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            for message in subscription.listen():  # type: ignore[no-untyped-call]
                if message["type"] == "message":
                    yield message["data"]
                elif self._subscribed.is_set():
                    # A second confirmation: redis-py has reconnected by itself, after a gap.
                    self._close_sockets()
                else:
                    self._subscribed.set()

    def _close_sockets(self) -> None:
        for socket_id, _transport_id in self.get_participants("/", None):
            self.server.start_background_task(self.server.disconnect, socket_id, ignore_queue=True)
