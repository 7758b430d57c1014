"""The statements behind browsing and search.

They are the most frequent reads, so each is built once, takes bind parameters and selects columns
instead of entities. PostgreSQL plans with the parameters' values, which removes the filter of a
parameter that is null.
"""

from collections.abc import Callable
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Double,
    Executable,
    Integer,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import InstrumentedAttribute

from tumako.accounts.models import User
from tumako.catalogue.models import Product, Store, StoreStatus

# A rank is penalty * PENALTY_WEIGHT + distance in metres, so relevance sorts before distance.
PENALTY_WEIGHT = 10_000_000

QUERY = bindparam("query", type_=Text)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
FEED_STORE_COUNT = bindparam("feed_store_count", type_=Integer)
SEARCH_STORE_COUNT = bindparam("search_store_count", type_=Integer)
CURSOR_ID = bindparam("cursor_id", type_=Uuid)
PIN = (bindparam("lat", type_=Double), bindparam("lng", type_=Double))
DISTANCE_METERS = cast(func.distance_meters(Store.lat, Store.lng, *PIN), Integer)

STORE_COLUMNS = (
    Store.id,
    Store.vendor_id,
    Store.name,
    Store.category,
    Store.status,
    Store.logo_id,
    Store.hours,
    Store.rating_sum,
    Store.rating_count,
    select(User.verified).where(User.id == Store.vendor_id).label("verified"),
)
PRODUCT_COLUMNS = (
    Product.id,
    Product.name,
    Product.price_ngwee,
    Product.stock,
    Product.photo_ids[1].label("photo_id"),
)
PRODUCT_STORE_COLUMNS = (Store.id.label("store_id"), Store.name.label("store_name"), Store.hours)


def build_optional_filter(column: InstrumentedAttribute[Any], name: str) -> ColumnElement[bool]:
    parameter = cast(bindparam(name, type_=column.type), column.type)
    return parameter.is_(None) | (column == parameter)


DELIVERING_STORE_FILTERS = (
    Store.status == StoreStatus.ACTIVE,
    Store.lat.between(bindparam("south"), bindparam("north")),
    Store.lng.between(bindparam("west"), bindparam("east")),
    bindparam("max_distance_meters", type_=Integer) >= DISTANCE_METERS,
    build_optional_filter(Store.category, "category"),
)


class TextMatch(NamedTuple):
    condition: ColumnElement[bool]
    # 0 for the best matches.
    penalty: ColumnElement[int]


Matcher = Callable[[type[Store] | type[Product]], TextMatch]


def match_all(_model: type[Store] | type[Product]) -> TextMatch:
    return TextMatch(true(), literal_column("0", Integer))


def match_prefixes(model: type[Store] | type[Product]) -> TextMatch:
    """Each word of the query starts a word of the row. A match in the name comes first."""
    condition, is_name_match = (
        model.search_vector.bool_op("@@")(func.to_tsquery("simple", bindparam(name, type_=Text)))
        for name in ("prefix_query", "name_prefix_query")
    )
    return TextMatch(condition, case((is_name_match, 0), else_=1))


def match_trigrams(model: type[Store] | type[Product]) -> TextMatch:
    """The query resembles a part of the row's name. The closest resemblance comes first."""
    dissimilarity = QUERY.op("<<->", return_type=Double)(model.search_name)
    return TextMatch(QUERY.bool_op("<%")(model.search_name), cast(dissimilarity * 100, Integer))


def build_rank_filter(
    rank: ColumnElement[int], id_column: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    cursor = tuple_(bindparam("cursor_key", type_=Integer), CURSOR_ID)
    return CURSOR_ID.is_(None) | (tuple_(rank, id_column) > cursor)


def select_nearest_stores(
    store_count: ColumnElement[int] | None, *conditions: ColumnElement[bool]
) -> Subquery:
    distance = DISTANCE_METERS.label("distance_meters")
    return (
        select(*PRODUCT_STORE_COLUMNS, distance)
        .where(*DELIVERING_STORE_FILTERS, *conditions)
        .order_by(distance, Store.created_at.desc())
        .limit(store_count)
        .subquery()
    )


def build_feed_statement(stores: Subquery) -> Executable:
    """Read one page from each store's index, and keep the newest rows among them."""
    cursor = tuple_(bindparam("cursor_key", type_=Product.created_at.type), CURSOR_ID)
    products = (
        select(*PRODUCT_COLUMNS, Product.created_at.label("sort_key"))
        .where(Product.store_id == stores.c.store_id, Product.is_listed)
        .where(CURSOR_ID.is_(None) | (tuple_(Product.created_at, Product.id) < cursor))
        .order_by(Product.created_at.desc(), Product.id.desc())
        .limit(ROW_LIMIT)
        .lateral()
    )
    return (
        select(products, stores)
        .join_from(stores, products, true())
        .order_by(products.c.sort_key.desc(), products.c.id.desc())
        .limit(ROW_LIMIT)
        .execution_options(prepare=True)
    )


def build_product_search_statement(
    matcher: Matcher, store_count: ColumnElement[int] | None
) -> Executable:
    stores = select_nearest_stores(store_count, build_optional_filter(Store.id, "store_id"))
    match = matcher(Product)
    rank = (match.penalty * PENALTY_WEIGHT + stores.c.distance_meters).label("sort_key")
    return (
        select(*PRODUCT_COLUMNS, stores, rank)
        .join_from(Product, stores, Product.store_id == stores.c.store_id)
        .where(Product.is_listed, match.condition, build_rank_filter(rank, Product.id))
        .order_by(rank, Product.id)
        .limit(ROW_LIMIT)
    )


def build_store_list_statement(matcher: Matcher) -> Executable:
    match = matcher(Store)
    rank = (match.penalty * PENALTY_WEIGHT + DISTANCE_METERS).label("sort_key")
    return (
        select(*STORE_COLUMNS, DISTANCE_METERS.label("distance_meters"), rank)
        .where(*DELIVERING_STORE_FILTERS, match.condition, build_rank_filter(rank, Store.id))
        .order_by(rank, Store.id)
        .limit(ROW_LIMIT)
    )


IS_REQUESTED_STORE = Store.id == bindparam("store_id")

NEARBY_STORES = build_store_list_statement(match_all)
STORE_SEARCHES = [build_store_list_statement(each) for each in (match_prefixes, match_trigrams)]
STORE_DETAIL = select(
    *STORE_COLUMNS, Store.lat, Store.lng, DISTANCE_METERS.label("distance_meters")
).where(IS_REQUESTED_STORE)

NEARBY_PRODUCTS = build_feed_statement(select_nearest_stores(FEED_STORE_COUNT))
STORE_PRODUCTS = build_feed_statement(
    select(*PRODUCT_STORE_COLUMNS).where(IS_REQUESTED_STORE).subquery()
)
# Tried in this order until one returns rows. A word that no nearby store uses is rare, which makes
# the search of every store cheap.
PRODUCT_SEARCHES = [
    build_product_search_statement(match_prefixes, SEARCH_STORE_COUNT),
    build_product_search_statement(match_prefixes, store_count=None),
    build_product_search_statement(match_trigrams, FEED_STORE_COUNT),
]
PRODUCT_DETAIL = (
    select(
        *STORE_COLUMNS,
        Product.name.label("product_name"),
        Product.description,
        Product.photo_ids,
        Product.price_ngwee,
        Product.stock,
    )
    .join_from(Product, Store)
    .where(Product.id == bindparam("product_id"), Product.is_listed)
    .execution_options(prepare=True)
)
