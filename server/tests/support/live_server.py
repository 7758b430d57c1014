"""A server process behind the eventlet launcher, and real socket clients for it."""

import os
import subprocess
import sys
import time
from uuid import uuid4

import requests
import socketio

from dev.processes import find_free_port
from dev.settings import SERVER_DIRECTORY
from tumako.core.events import socketio as socket_server

TIMEOUT_SECONDS = 90


def wait_until(predicate):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"Condition not met in {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)
    return result


class LiveServer:
    """Shares the test's database and Redis, so events from the in-process app reach its sockets."""

    def __init__(self, settings, module_name="dev.serve"):
        self.module_name = module_name
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.environment = {"DATABASE_URL": settings.database_url, "API_PORT": str(self.port)}

    def start(self):
        self.process = subprocess.Popen(
            [sys.executable, "-m", self.module_name],
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.environment,
        )
        wait_until(self.is_healthy)

    def stop(self):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def send_request(self, client, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {client.token}", **(headers or {})}
        url = self.url + path
        return requests.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS, **options)

    def is_healthy(self):
        assert self.process.poll() is None, "The server process exited"
        try:
            return requests.get(f"{self.url}/health", timeout=TIMEOUT_SECONDS).ok
        except requests.ConnectionError:
            return False

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()


class SocketClient(socketio.Client):
    """Records every event that it receives."""

    def __init__(self, server, token):
        super().__init__(reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS)
        self.events = []
        self.on("*", lambda name, payload: self.events.append((name, payload)))
        self.connect(
            server.url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_event(self, event_name):
        return wait_until(lambda: self.list_payloads(event_name))[0]

    def wait_for_pending_events(self):
        """Return the recorded events, once everything emitted before this call has arrived."""
        barrier_name = uuid4().hex
        socket_server.emit(barrier_name, {"ok": True}, to=self.get_sid())
        self.events.remove((barrier_name, self.wait_for_event(barrier_name)))
        return list(self.events)
