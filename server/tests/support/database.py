from sqlalchemy import event, select, text

from tumako.core.database import Base, db


def list_rows(model, **column_values):
    """Return the rows as they are stored now, whatever the test's own session has cached."""
    statement = select(model).filter_by(**column_values).execution_options(populate_existing=True)
    return db.session.scalars(statement).unique().all()


def get_row(model, **column_values):
    (row,) = list_rows(model, **column_values)
    return row


def count_queries(function):
    """Return the number of SQL statements that calling `function` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def is_blocking_a_query():
    """Return whether another connection is waiting for a lock that the test's session holds."""
    query = "SELECT bool_or(pg_backend_pid() = ANY(pg_blocking_pids(pid))) FROM pg_locks"
    return db.session.scalar(text(query))


def delete_all_rows():
    # One statement, so that foreign keys are checked only after every table is empty.
    deletions = [f'deleted_{name} AS (DELETE FROM "{name}")' for name in Base.metadata.tables]
    db.session.rollback()
    db.session.execute(text(f"WITH {', '.join(deletions)} SELECT").execution_options(prepare=True))
    db.session.commit()
    db.session.expunge_all()
