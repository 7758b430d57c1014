"""Row operations that every feature needs."""

from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, inspect, select

from tumako.core.database import Base, db

ModelT = TypeVar("ModelT", bound=Base)


def insert_row(row: ModelT) -> ModelT:
    """Insert `row` now, which fills in its id and other defaults."""
    db.session.add(row)
    db.session.flush()
    return row


def lock_row(model: type[ModelT], primary_key: UUID | str) -> ModelT | None:
    """Reload a row with FOR NO KEY UPDATE; FOR UPDATE would deadlock against foreign keys.

    Lock in this order: an order, its payments and disputes, products by id, users by id, then
    their wallet entries and presence.
    """
    db.session.flush()
    statement: Select[ModelT] = build_lock_statement(model)
    return db.session.scalar(statement, {"primary_key": primary_key})


@cache
def build_lock_statement(model: type[ModelT]) -> Select[ModelT]:
    (key_column,) = inspect(model).primary_key
    return (
        select(model)
        .where(key_column == bindparam("primary_key"))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True, prepare=True)
    )


def has_row(*conditions: ColumnElement[bool]) -> bool:
    return db.session.execute(select(exists().where(*conditions))).scalar_one()
