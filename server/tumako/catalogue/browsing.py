"""Stores and products as customers find them."""

from collections.abc import Callable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable

from tumako.accounts.models import calculate_rating_avg
from tumako.catalogue import feed_statements, search_statements, store_statements
from tumako.catalogue.delivery_fees import calculate_delivery_fee
from tumako.catalogue.hours import calculate_opening_status
from tumako.catalogue.models import StoreCategory
from tumako.catalogue.search_text import fold_text
from tumako.catalogue.stock import is_low_stock
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.geo import Point, calculate_bounding_box
from tumako.core.neighbourhoods import find_neighbourhood
from tumako.core.paging import Cursor, Page
from tumako.core.schemas import Payload
from tumako.media.models import get_media_url

SHORT_WORD_MAX_LENGTH = 2


class RankCursor(NamedTuple):
    """The sort key of the last row of a page that is ordered by relevance and distance."""

    rank: int
    id: UUID

    def __str__(self) -> str:
        return f"{self.rank}_{self.id.hex}"


class Scope(NamedTuple):
    """The active stores that deliver to `pin`, optionally of one category."""

    pin: Point
    category: StoreCategory | None = None

    def build_parameters(self) -> Payload:
        settings = get_settings()
        return {
            **self.pin._asdict(),
            **calculate_bounding_box(self.pin, settings.delivery_max_distance_meters)._asdict(),
            "max_distance_meters": settings.delivery_max_distance_meters,
            "category": self.category,
        }


def list_stores(
    scope: Scope, limit: int, query: str = "", cursor: RankCursor | None = None
) -> Page[Payload]:
    """Return the nearest stores first, or with a `query` the best matches first."""
    candidates = store_statements.STORE_SEARCHES if query else [store_statements.NEARBY_STORES]
    parameters = scope.build_parameters() | build_query_parameters(query)
    page = fetch_first_match(candidates, parameters, limit, cursor, RankCursor)
    return Page([build_nearby_store(row) for row in page.items], page.next_cursor)


def get_store(store_id: UUID, pin: Point) -> Payload:
    rows = fetch_rows(store_statements.STORE_DETAIL, {"store_id": store_id, **pin._asdict()})
    if not rows:
        raise NotFoundError("store", store_id)
    store = build_nearby_store(rows[0])
    return store | {"neighbourhood": find_neighbourhood(Point(store["lat"], store["lng"]))}


def list_products(
    viewer_id: UUID, scope: Scope, limit: int, cursor: Cursor | None = None
) -> Page[Payload]:
    """Return the newest products of the `feed_store_count` nearest stores."""
    store_count = get_settings().feed_store_count
    parameters = scope.build_parameters() | {"viewer_id": viewer_id, "store_count": store_count}
    page = fetch_first_match([feed_statements.NEARBY_PRODUCTS], parameters, limit, cursor, Cursor)
    return build_product_page(page)


def list_store_products(store_id: UUID, limit: int, cursor: Cursor | None = None) -> Page[Payload]:
    parameters = {"store_id": store_id}
    page = fetch_first_match([feed_statements.STORE_PRODUCTS], parameters, limit, cursor, Cursor)
    return build_product_page(page)


def search_products(
    scope: Scope,
    query: str,
    limit: int,
    store_id: UUID | None = None,
    cursor: RankCursor | None = None,
) -> Page[Payload]:
    parameters = scope.build_parameters() | build_query_parameters(query)
    if store_id:
        candidates = search_statements.SINGLE_STORE_SEARCHES
        parameters["store_id"] = store_id
    elif any(len(word) <= SHORT_WORD_MAX_LENGTH for word in parameters["query"].split()):
        candidates = search_statements.SHORT_WORD_SEARCHES
        parameters["store_count"] = get_settings().feed_store_count
    else:
        candidates = search_statements.NEARBY_SEARCHES
        parameters["store_count"] = get_settings().search_store_count
    return build_product_page(fetch_first_match(candidates, parameters, limit, cursor, RankCursor))


def get_product(product_id: UUID) -> Payload:
    rows = fetch_rows(store_statements.PRODUCT_DETAIL, {"product_id": product_id})
    if not rows:
        raise NotFoundError("product", product_id)
    row = rows[0]
    return row | {
        "id": product_id,
        "name": row["product_name"],
        "photo_urls": [get_media_url(photo_id) for photo_id in row["photo_ids"]],
        "is_low_stock": is_low_stock(row["stock"]),
        "store": build_store_summary(row),
    }


def build_query_parameters(query: str) -> Payload:
    # Folding leaves only letters and digits, so no word can be read as a tsquery operator.
    words = fold_text(query).split()
    return {
        "query": " ".join(words),
        "prefix_query": " & ".join(f"{word}:*" for word in words),
        "name_prefix_query": " & ".join(f"{word}:*A" for word in words),
    }


def fetch_rows(statement: Executable, parameters: Payload) -> list[Payload]:
    result = db.session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def fetch_first_match(
    candidates: Sequence[Executable],
    parameters: Payload,
    limit: int,
    cursor: Cursor | RankCursor | None,
    create_cursor: Callable[..., Cursor | RankCursor],
) -> Page[Payload]:
    """Return a page from the first statement in `candidates` that has rows."""
    cursor_key, cursor_id = cursor or (None, None)
    paging = {"cursor_key": cursor_key, "cursor_id": cursor_id, "row_limit": limit + 1}
    for statement in candidates:
        rows = fetch_rows(statement, parameters | paging)
        if len(rows) > limit:
            last_row = rows[limit - 1]
            return Page(rows[:limit], str(create_cursor(last_row["sort_key"], last_row["id"])))
        if rows:
            return Page(rows, None)
    return Page([], None)


def build_store_summary(row: Payload) -> Payload:
    return row | {
        "logo_url": row["logo_id"] and get_media_url(row["logo_id"]),
        "rating_avg": calculate_rating_avg(row["rating_sum"], row["rating_count"]),
        "opening_status": calculate_opening_status(row["hours"], get_now()),
    }


def build_nearby_store(row: Payload) -> Payload:
    return build_store_summary(row) | {"fee_ngwee": calculate_delivery_fee(row["distance_meters"])}


def build_product_page(page: Page[Payload]) -> Page[Payload]:
    now = get_now()
    hours_by_store = {row["store_id"]: row["hours"] for row in page.items}
    opens_at_by_store = {
        store_id: calculate_opening_status(hours, now).opens_at
        for store_id, hours in hours_by_store.items()
    }
    for row in page.items:
        row["photo_url"] = get_media_url(row["photo_id"])
        row["is_low_stock"] = is_low_stock(row["stock"])
        row["store_opens_at"] = opens_at_by_store[row["store_id"]]
    return page
