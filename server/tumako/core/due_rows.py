"""Lets a periodic task process rows so that one that fails does not hold up the others."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, Select, inspect, select

from tumako.core.database import Base, db, run_in_transaction

ModelT = TypeVar("ModelT", bound=Base)

logger = structlog.get_logger()


def process_each_id(statement: Select[UUID], process_id: Callable[[UUID], None]) -> None:
    """Give each id its own transaction. A failure is logged, and the task's next run retries it."""
    for row_id in db.session.scalars(statement).all():
        try:
            with run_in_transaction():
                process_id(row_id)
        except Exception:
            logger.exception("row_processing_failed", row_id=str(row_id))


def process_due_rows(
    model: type[ModelT], is_due: ColumnElement[bool], process_row: Callable[[ModelT], None]
) -> None:
    """Lock and process each row that matches `is_due`. A locked row is left for the next run."""
    (primary_key,) = inspect(model).primary_key
    statement = (
        select(model)
        .where(is_due)
        .with_for_update(key_share=True, skip_locked=True, of=model)
        .execution_options(populate_existing=True)
    )

    def process_if_still_due(row_id: UUID) -> None:
        if row := db.session.scalar(statement.where(primary_key == row_id)):
            process_row(row)

    process_each_id(select(primary_key).where(is_due), process_if_still_due)
