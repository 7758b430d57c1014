"""Has PostgreSQL prepare inserts, and statements with the execution option `prepare=True`.

Preparing saves the parsing and planning, which cost more than running a lookup by key. It is not
the default, because PostgreSQL may then reuse one plan for all parameters: that ignores partial
indexes and makes a text search hundreds of times slower.
"""

from typing import Any

from psycopg import Cursor
from sqlalchemy import Engine, event
from sqlalchemy.engine.default import DefaultExecutionContext


@event.listens_for(Engine, "do_execute")
def execute_statement(
    cursor: Cursor, statement: str, parameters: Any, context: DefaultExecutionContext | None
) -> bool:
    """Returning True tells SQLAlchemy that the statement has been executed."""
    is_prepared = context and (context.isinsert or context.execution_options.get("prepare"))
    cursor.execute(statement, parameters, prepare=bool(is_prepared))
    return True
