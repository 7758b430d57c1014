"""The products that a promoter can earn on, from every active store."""

from enum import StrEnum, auto
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    Executable,
    Integer,
    SQLColumnExpression,
    Uuid,
    bindparam,
    cast,
    select,
    tuple_,
)

from tumako.catalogue import statements
from tumako.catalogue.browsing import RankCursor, build_query_parameters, fetch_first_match
from tumako.catalogue.models import Product, Store, StoreCategory, StoreStatus
from tumako.core.geo import Point
from tumako.core.neighbourhoods import find_neighbourhood
from tumako.core.paging import Page
from tumako.core.schemas import Payload
from tumako.media.models import get_media_url
from tumako.referrals.models import ReferralLink, get_link_url


class ProductSort(StrEnum):
    EARNINGS = auto()
    RATE = auto()


class SortKey(NamedTuple):
    column: SQLColumnExpression[Any]
    # A cursor holds an integer. These convert `column` to it, and the cursor back.
    encoded: SQLColumnExpression[int]
    decoded: SQLColumnExpression[Any]


CURSOR_KEY = bindparam("cursor_key", type_=Integer)
SORT_KEYS = {
    ProductSort.EARNINGS: SortKey(
        Product.unit_commission_ngwee, Product.unit_commission_ngwee, CURSOR_KEY
    ),
    ProductSort.RATE: SortKey(
        Product.commission_pct, cast(Product.commission_pct * 100, Integer), CURSOR_KEY / 100
    ),
}
# Tried in this order until one returns rows.
SEARCH_MATCHERS = (statements.match_prefixes, statements.match_trigrams)
LINK_CODE = (
    select(ReferralLink.code)
    .where(ReferralLink.promoter_id == bindparam("promoter_id", type_=Uuid))
    .where(ReferralLink.product_id == Product.id)
    .label("link_code")
)


@cache
def build_statement(sort: ProductSort, matcher: statements.Matcher) -> Executable:
    key = SORT_KEYS[sort]
    is_after_cursor = tuple_(key.column, Product.id) < tuple_(key.decoded, statements.CURSOR_ID)
    return (
        select(
            *statements.PRODUCT_COLUMNS,
            Product.commission_pct,
            Product.unit_commission_ngwee,
            Store.name.label("store_name"),
            Store.lat,
            Store.lng,
            LINK_CODE,
            key.encoded.label("sort_key"),
        )
        .join_from(Product, Store)
        .where(
            Product.is_listed,
            Product.unit_commission_ngwee > 0,
            Product.stock > 0,
            Store.status == StoreStatus.ACTIVE,
            statements.build_optional_filter(Store.category, "category"),
            matcher(Product).condition,
            statements.CURSOR_ID.is_(None) | is_after_cursor,
        )
        .order_by(key.column.desc(), Product.id.desc())
        .limit(statements.ROW_LIMIT)
    )


def list_promotable_products(
    promoter_id: UUID,
    limit: int,
    sort: ProductSort = ProductSort.EARNINGS,
    query: str = "",
    category: StoreCategory | None = None,
    cursor: RankCursor | None = None,
) -> Page[Payload]:
    matchers = SEARCH_MATCHERS if query else (statements.match_all,)
    candidates = [build_statement(sort, matcher) for matcher in matchers]
    parameters = build_query_parameters(query) | {"promoter_id": promoter_id, "category": category}
    page = fetch_first_match(candidates, parameters, limit, cursor, RankCursor)
    for row in page.items:
        row["photo_url"] = get_media_url(row["photo_id"])
        row["neighbourhood"] = find_neighbourhood(Point(row["lat"], row["lng"]))
        row["link_url"] = row["link_code"] and get_link_url(row["link_code"])
    return page
