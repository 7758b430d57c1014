"""Serves the API and its sockets. Every eventlet call is in this module.

Importing it patches the standard library, so an entry point imports it before anything else.
"""

# ruff: noqa: E402

import os

# psycopg's default wait function is written in C and would block every green thread.
os.environ["PSYCOPG_WAIT_FUNC"] = "wait_select"
# glibc keeps freed blocks of up to 32 MB in each thread's arena, and Pillow's default is 16 MB.
os.environ["PILLOW_BLOCK_SIZE"] = "64m"

import eventlet

eventlet.monkey_patch()

import gc
import signal
from collections.abc import Callable, Iterable
from contextlib import nullcontext
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import eventlet.wsgi
from eventlet import tpool
from flask import Flask

from tumako.core.context import Concurrency
from tumako.core.events import socketio
from tumako.orders.routes.offers import POSITION_PATH

MAX_CONNECTION_COUNT = 10_000
MAX_CONCURRENT_POSITION_COUNT = 6
IDLE_TIMEOUT_SECONDS = 60
SIGNAL_POLL_INTERVAL_SECONDS = 0.2
# Bounds the memory that concurrent image decoding and password hashing take.
BLOCKING_THREAD_COUNT = 4
# At the default of 700 allocations, one request runs the garbage collector several times.
# The middle generation is collected often, so that it is small and its pause short.
GC_THRESHOLDS = (20_000, 1, 40)


def serve_app(create_app: Callable[[Concurrency], Flask], host: str, port: int) -> None:
    """Serve until SIGTERM or SIGINT, then finish the requests in flight."""
    tpool.set_num_threads(BLOCKING_THREAD_COUNT)
    app = create_app(Concurrency("eventlet", tpool.execute))
    # No later collection needs to visit the objects that start-up created.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    listener = eventlet.listen((host, port), backlog=2048, reuse_port=False)
    server_thread = eventlet.spawn(
        eventlet.wsgi.server,
        listener,
        limit_position_concurrency(app),
        # eventlet decodes chunked bodies. Without this flag Werkzeug reads them as empty.
        environ={"wsgi.input_terminated": True},
        max_size=MAX_CONNECTION_COUNT,
        socket_timeout=IDLE_TIMEOUT_SECONDS,
        log_output=False,
        debug=False,
    )
    wait_for_stop_signal()
    # SystemExit ends the accept loop; the server then waits for its open connections.
    server_thread.kill(SystemExit)
    # A proxy retries a refused connection elsewhere, but one left in the backlog would fail.
    listener.close()
    for socket_id in list(socketio.server.eio.sockets):
        # Each disconnect waits for its client, so none may hold up the others.
        eventlet.spawn_n(socketio.server.eio.disconnect, socket_id)
    server_thread.wait()


def limit_position_concurrency(app: WSGIApplication) -> WSGIApplication:
    """Queue position updates, so that a burst of them leaves the database pool to other work."""
    semaphore = eventlet.Semaphore(MAX_CONCURRENT_POSITION_COUNT)

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        with semaphore if environ["PATH_INFO"] == POSITION_PATH else nullcontext():
            return app(environ, start_response)

    return handle_request


def wait_for_stop_signal() -> None:
    # A signal handler may run inside the hub, where switching green threads is an error.
    received_signals: list[int] = []
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda number, _frame: received_signals.append(number))
    while not received_signals:
        eventlet.sleep(SIGNAL_POLL_INTERVAL_SECONDS)
