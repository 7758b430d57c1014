"""JSON logs. They hold route patterns and ids, never bodies, query strings or headers."""

import logging
import time

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def configure_logging(app: Flask, level: str) -> None:
    shared_processors: list[structlog.typing.Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=shared_processors)
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING)
    app.before_request(start_request_timer)
    app.after_request(log_request)


def start_request_timer() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        route=str(request.url_rule),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    return response
