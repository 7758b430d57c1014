"""Has PostgreSQL prepare inserts, lookups by id, and statements with the option `prepare=True`.

Preparing saves the parsing and planning, which cost more than running a lookup by key. It is not
the default, because PostgreSQL may then reuse one plan for all parameters: that ignores partial
indexes and can make a text search hundreds of times slower.
"""

from functools import lru_cache
from typing import Any

from psycopg import Cursor
from sqlalchemy import BindParameter, Compiled, Engine, Uuid, event
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.sql import visitors


@lru_cache(maxsize=1000)
def is_lookup_by_id(compiled: Compiled) -> bool:
    """Return whether the WHERE clause has parameters, and each of them is an id."""
    elements = visitors.iterate(getattr(compiled.statement, "whereclause", None))
    types = [element.type for element in elements if isinstance(element, BindParameter)]
    return bool(types) and all(isinstance(each, Uuid) for each in types)


def should_prepare(context: DefaultExecutionContext | None) -> bool:
    if context is None or context.compiled is None:
        return False
    is_requested = context.execution_options.get("prepare", False)
    return is_requested or context.isinsert or is_lookup_by_id(context.compiled)


@event.listens_for(Engine, "do_execute")
def execute_statement(
    cursor: Cursor, statement: str, parameters: Any, context: DefaultExecutionContext | None
) -> bool:
    """Returning True tells SQLAlchemy that the statement has been executed."""
    cursor.execute(statement, parameters, prepare=should_prepare(context))
    return True
