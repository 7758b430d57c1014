"""Renders every failure as `{code, message, fields?, details?}`."""

import math
import time
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import request
from flask_limiter import RateLimitExceeded
from werkzeug.exceptions import RequestEntityTooLarge

from tumako.core.availability import OUTAGE_ERRORS, report_outage
from tumako.core.errors import ApiError, PayloadTooLargeError, RateLimitError
from tumako.core.rate_limits import limiter

ErrorResponse = tuple[dict[str, object], int]


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(RateLimitExceeded, render_rate_limit_error)
    app.register_error_handler(RequestEntityTooLarge, render_body_size_error)
    app.register_error_handler(RecursionError, render_nesting_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, render_outage_error)
    app.error_processor(render_http_error)


def render_api_error(error: ApiError) -> ErrorResponse:
    return error.to_json(), error.status_code


def render_outage_error(error: Exception) -> ErrorResponse:
    return render_api_error(report_outage(error))


def render_rate_limit_error(error: RateLimitExceeded) -> ErrorResponse:
    assert limiter.current_limit
    return render_api_error(
        RateLimitError(
            "rate_limited",
            f"Rate limit of {error.description} exceeded",
            retry_after_seconds=math.ceil(limiter.current_limit.reset_at - time.time()),
        )
    )


def render_body_size_error(_error: RequestEntityTooLarge) -> ErrorResponse:
    max_bytes = request.max_content_length
    return render_api_error(
        PayloadTooLargeError(
            "body_too_large", f"Request body exceeds {max_bytes} bytes", max_bytes=max_bytes
        )
    )


def render_nesting_error(_error: RecursionError) -> ErrorResponse:
    """The JSON parser recurses once for each level of nesting in the request body."""
    return render_api_error(ApiError("bad_request", "JSON body is nested too deeply"))


def render_http_error(error: HTTPError) -> ErrorResponse:
    """Render the framework's own errors: schema validation, unknown routes and crashes."""
    if not error.detail:
        code = HTTPStatus(error.status_code).name.lower()
        return {"code": code, "message": error.message}, error.status_code
    (messages,) = error.detail.values()
    fields = dict(flatten_messages(messages))
    message = "; ".join(f"{name}: {' '.join(texts)}" for name, texts in fields.items())
    return {"code": "invalid_input", "message": message, "fields": fields}, error.status_code


def flatten_messages(
    messages: dict[Any, Any] | list[str], path: tuple[str, ...] = ()
) -> Iterator[tuple[str, list[str]]]:
    """Yield marshmallow's nested messages under dotted field names, such as `items.0`."""
    if isinstance(messages, list):
        yield ".".join(path), messages
        return
    for name, nested_messages in messages.items():
        # An unknown field's name can hold an unpaired surrogate, which UTF-8 cannot encode.
        escaped_name = str(name).encode(errors="backslashreplace").decode()
        yield from flatten_messages(nested_messages, (*path, escaped_name))
