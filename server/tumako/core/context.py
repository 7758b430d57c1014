"""Access to what the entry point passed to `create_app`."""

import operator
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Literal, TypeVar, cast

from flask import current_app

from tumako.core.settings import Settings
from tumako.gateways.interfaces import Gateways

T = TypeVar("T")


@dataclass(frozen=True)
class Concurrency:
    """How the process serves requests. The defaults suit workers, commands and tests."""

    async_mode: Literal["threading", "eventlet"] = "threading"
    execute_blocking: Callable[[Callable[[], Any]], Any] = operator.call


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])


def get_now() -> datetime:
    return get_gateways().clock.get_now()


def run_blocking(function: Callable[[], T]) -> T:
    """Run the CPU-bound `function` without stalling other requests. It gets no app context."""
    return cast(T, current_app.extensions["concurrency"].execute_blocking(function))
