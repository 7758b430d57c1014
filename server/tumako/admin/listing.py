"""Paged, searchable tables, driven by the query parameters `tab`, `q` and `page`."""

from collections.abc import Callable, Collection, Mapping
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import request
from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, false

from tumako.accounts.models import User
from tumako.core.database import db
from tumako.core.phone import normalize_phone

PAGE_SIZE = 25
MAX_PAGE_NUMBER = 1_000_000
MAX_SEARCH_LENGTH = 100

Condition = ColumnElement[bool]


@dataclass(frozen=True)
class Listing:
    """The input of the `table` macro."""

    page: Pagination
    search_text: str
    tabs: list[str]
    tab: str | None


def get_tab(tabs: Collection[str]) -> str | None:
    """Return the requested tab, or else the first."""
    tab = request.args.get("tab")
    return tab if tab in tabs else next(iter(tabs), None)


def fetch_listing(
    statement: Select[Any],
    build_search_condition: Callable[[str], Condition],
    conditions_by_tab: Mapping[str, Condition] | None = None,
) -> Listing:
    """`statement` must have a total order."""
    conditions_by_tab = conditions_by_tab or {}
    tab = get_tab(conditions_by_tab)
    if tab:
        statement = statement.where(conditions_by_tab[tab])
    search_text = request.args.get("q", "").replace("\0", "").strip()[:MAX_SEARCH_LENGTH]
    if search_text:
        statement = statement.where(build_search_condition(search_text))
    page_number = min(request.args.get("page", 1, int), MAX_PAGE_NUMBER)
    page = db.paginate(statement, page=page_number, per_page=PAGE_SIZE, error_out=False)
    return Listing(page, search_text, list(conditions_by_tab), tab)


def match_words(column: SQLColumnExpression[Any], text: str) -> Condition:
    return and_(*(column.icontains(word, autoescape=True) for word in text.split()))


def match_id(column: SQLColumnExpression[Any], text: str) -> Condition:
    with suppress(ValueError):
        return column == UUID(text)
    return false()


def match_phone(column: SQLColumnExpression[Any], text: str) -> Condition:
    with suppress(ValueError):
        return column == normalize_phone(text)
    return false()


def match_user(text: str) -> Condition:
    return match_words(User.name, text) | match_phone(User.phone, text) | match_id(User.id, text)
