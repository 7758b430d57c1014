"""The declarative base, and the transaction that wraps each operation."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

import structlog
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from tumako.core.context import get_now
from tumako.core.errors import RecordedConflictError

logger = structlog.get_logger()


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store members by value in a VARCHAR, so that adding one needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=list_enum_values)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB(none_as_null=True),
            StrEnum: create_enum_type(StrEnum),
        },
    )


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def enable_autocommit() -> None:
    """Save the round trips of BEGIN and COMMIT in an operation that only reads.

    Its results are the same, because under READ COMMITTED each statement takes its own snapshot.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a socket event or a task until the transaction commits; drop it on rollback."""
    db.session.info.setdefault("after_commit", []).append(callback)


def discard_after_commit_callbacks() -> None:
    db.session.info.pop("after_commit", None)


def roll_back_transaction() -> None:
    db.session.rollback()
    discard_after_commit_callbacks()


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks.

    Services call this only to end the transaction before slow work, such as a provider call.
    """
    # Taken first, so that a failed commit does not leave them to the next transaction.
    callbacks = db.session.info.pop("after_commit", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The operation is stored. Clients and periodic tasks catch up from PostgreSQL.
            logger.exception("after_commit_callback_failed")


@contextmanager
def run_in_transaction() -> Iterator[None]:
    """Wrap one operation: a request, a socket event, a task or a command."""
    try:
        yield
        commit_transaction()
    except RecordedConflictError:
        commit_transaction()
        raise
    except BaseException:
        roll_back_transaction()
        raise
