from collections.abc import Callable
from typing import Any

import apiflask

ViewDecorator = Callable[[Any], Any]


class ApiBlueprint(apiflask.APIBlueprint):
    """Retypes the decorators that change a view's signature, so that views can return models."""

    input: Callable[..., ViewDecorator]
    output: Callable[..., ViewDecorator]
