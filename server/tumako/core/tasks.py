"""Celery tasks, each run in an app context and one transaction."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task, shared_task
from flask import Flask, current_app

from tumako.core.availability import REDIS_SOCKET_OPTIONS
from tumako.core.database import run_after_commit, run_in_transaction
from tumako.core.settings import Settings
from tumako.gateways.interfaces import ProviderName

DEFAULT_QUEUE = "default"
SMS_QUEUE = "sms"
# Each gateway has its own queue, so that one that times out occupies only its own workers.
QUEUE_NAMES = [DEFAULT_QUEUE, SMS_QUEUE, *(provider.value for provider in ProviderName)]
# Bounds the length of a queue whose workers are busy. A periodic task finds the work again.
TASK_EXPIRY_SECONDS = 60

PERIODIC_TASK_INTERVALS: dict[str, timedelta] = {}
PERIODIC_TASK_ROUTES: dict[str, dict[str, str]] = {}


def get_task_name(function: Callable[..., None]) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(function: Callable[[UUID], None]) -> Callable[[UUID], None]:
    """Allow `function`, which takes the id of one row, to be passed to `enqueue_task`."""
    shared_task(name=get_task_name(function))(function)
    return function


def register_periodic_task(
    interval: timedelta, queue: str = DEFAULT_QUEUE
) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Run the decorated function every `interval`. It must be safe to run twice at once."""

    def decorator(function: Callable[[], None]) -> Callable[[], None]:
        shared_task(name=get_task_name(function))(function)
        PERIODIC_TASK_INTERVALS[get_task_name(function)] = interval
        PERIODIC_TASK_ROUTES[get_task_name(function)] = {"queue": queue}
        return function

    return decorator


def enqueue_task(
    function: Callable[[UUID], None], row_id: UUID, queue: str = DEFAULT_QUEUE
) -> None:
    """Queue a task after commit. Redis can lose it, so a periodic task must also find the row."""
    task = current_app.extensions["celery"].tasks[get_task_name(function)]
    run_after_commit(lambda: task.apply_async([row_id], queue=queue, expires=TASK_EXPIRY_SECONDS))


def run_periodic_tasks() -> None:
    """Run every periodic task once, in this process."""
    for name in PERIODIC_TASK_INTERVALS:
        current_app.extensions["celery"].tasks[name]()


def create_celery(app: Flask, settings: Settings) -> Celery:
    class TransactionalTask(Task):  # type: ignore[type-arg]  # Generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context(), run_in_transaction():
                self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            # Applies to publishing, for which a request waits. A worker reconnects without limit.
            "max_retries": 0,
            # A periodic task finds the work of a lost message, so Redis need not track deliveries.
            "ack_emulation": False,
            **REDIS_SOCKET_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        # A worker without `--queues` consumes all of these.
        task_queues={name: {} for name in QUEUE_NAMES},
        task_routes=PERIODIC_TASK_ROUTES,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_hijack_root_logger=False,
        # The redirect would wrap each JSON log line in a second one, at level WARNING.
        worker_redirect_stdouts=False,
        beat_schedule={
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": max(interval.total_seconds(), TASK_EXPIRY_SECONDS)},
            }
            for name, interval in PERIODIC_TASK_INTERVALS.items()
        },
    )
    return celery
