"""The database cursor that every connection uses."""

from typing import Any

from psycopg import Cursor
from psycopg.pq import ExecStatus

# display_size, internal_size, precision, scale and null_ok.
OPTIONAL_ATTRIBUTES = (None,) * 5


class CompactCursor(Cursor):
    @property
    def description(self) -> list[Any] | None:
        """Return the DB-API's plain tuples, of which SQLAlchemy reads only the name and the type.

        psycopg's own `Column` objects cost more to build than a row of a wide table does to load.
        """
        result = self.pgresult
        if result is None or result.status != ExecStatus.TUPLES_OK:
            return None
        return [
            (str(result.fname(index) or b"", "utf-8"), result.ftype(index), *OPTIONAL_ATTRIBUTES)
            for index in range(result.nfields)
        ]
