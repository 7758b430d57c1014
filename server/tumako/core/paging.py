"""Keyset paging, newest first."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields
from marshmallow.validate import Range
from sqlalchemy import Select, tuple_

from tumako.core.database import Entity, db
from tumako.core.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

T = TypeVar("T")
EntityT = TypeVar("EntityT", bound=Entity)


class Cursor(NamedTuple):
    """The sort key of the last row of the previous page."""

    created_at: datetime
    id: UUID

    def __str__(self) -> str:
        return f"{self.created_at.astimezone(UTC):%Y%m%dT%H%M%S.%fZ}_{self.id.hex}"


class CursorField(fields.Field[Cursor]):
    def __init__(self) -> None:
        super().__init__(metadata={"type": "string"})

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Cursor:
        try:
            timestamp, row_id = value.split("_")
            return Cursor(datetime.fromisoformat(timestamp).replace(tzinfo=UTC), UUID(row_id))
        except ValueError as error:
            raise ValidationError("Must be the nextCursor of an earlier page.") from error


class PageQuerySchema(RequestSchema):
    cursor = CursorField()
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=Range(1, MAX_PAGE_SIZE))


class PageSchema(ResponseSchema):
    """Subclasses add `items`."""

    next_cursor = fields.String(allow_none=True)


@dataclass(frozen=True)
class Page(Generic[T]):
    items: list[T]
    next_cursor: str | None


def fetch_page(
    statement: Select[EntityT], model: type[EntityT], limit: int, cursor: Cursor | None = None
) -> Page[EntityT]:
    if cursor:
        statement = statement.where(tuple_(model.created_at, model.id) < cursor)
    statement = statement.order_by(model.created_at.desc(), model.id.desc()).limit(limit + 1)
    rows = list(db.session.scalars(statement))
    if len(rows) <= limit:
        return Page(rows, None)
    last_row = rows[limit - 1]
    return Page(rows[:limit], str(Cursor(last_row.created_at, last_row.id)))
