"""The statements behind browsing and search.

They are the most frequent reads, so each is built once, takes bind parameters and selects columns
instead of entities. PostgreSQL plans with the parameters' values, which removes the filter of a
parameter that is null.
"""

from collections.abc import Callable
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Executable,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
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
from sqlalchemy.sql.selectable import LateralFromClause

from tumako.accounts.models import User
from tumako.catalogue.models import Product, Store, StoreStatus

# A rank is penalty * PENALTY_WEIGHT + distance in metres, so relevance sorts before distance.
PENALTY_WEIGHT = 10_000_000

QUERY = bindparam("query", type_=Text)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
FEED_STORE_COUNT = bindparam("feed_store_count", type_=Integer)
SEARCH_STORE_COUNT = bindparam("search_store_count", type_=Integer)
MAX_DISTANCE_METERS = bindparam("max_distance_meters", type_=Integer)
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


# The exact range is checked afterwards, so that each store's distance is calculated once.
CANDIDATE_STORE_FILTERS = (
    Store.status == StoreStatus.ACTIVE,
    Store.lat.between(bindparam("south"), bindparam("north")),
    Store.lng.between(bindparam("west"), bindparam("east")),
    build_optional_filter(Store.category, "category"),
)

StoreSelect = Select[*tuple[Any, ...]]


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


def select_candidate_stores(*conditions: ColumnElement[bool]) -> StoreSelect:
    columns = (*PRODUCT_STORE_COLUMNS, DISTANCE_METERS.label("distance_meters"))
    return select(*columns).where(*CANDIDATE_STORE_FILTERS, *conditions)


def limit_to_nearest(stores: StoreSelect, store_count: ColumnElement[int]) -> CTE:
    return stores.order_by("distance_meters", Store.created_at.desc()).limit(store_count).cte()


def select_newest_products(
    stores: CTE, row_limit: ColumnElement[int] | int, *conditions: ColumnElement[bool]
) -> LateralFromClause:
    """Read up to `row_limit` rows after the cursor from each store's index."""
    cursor = tuple_(bindparam("cursor_key", type_=Product.created_at.type), CURSOR_ID)
    return (
        select(*PRODUCT_COLUMNS, Product.created_at.label("sort_key"))
        .where(Product.store_id == stores.c.store_id, Product.is_listed, *conditions)
        .where(CURSOR_ID.is_(None) | (tuple_(Product.created_at, Product.id) < cursor))
        .order_by(Product.created_at.desc(), Product.id.desc())
        .limit(row_limit)
        .lateral()
    )


def build_feed_cutoff(stores: CTE, *conditions: ColumnElement[bool]) -> ColumnElement[datetime]:
    """If one product from each store fills the page, no older product can be on it."""
    newest = select_newest_products(stores, 1, *conditions)
    times = select(newest.c.sort_key).join_from(stores, newest, true()).correlate(None)
    cutoff = times.order_by(newest.c.sort_key.desc()).offset(ROW_LIMIT - 1).limit(1)
    return func.coalesce(cutoff.scalar_subquery(), literal_column("'-infinity'"))


def build_feed_statement(stores: CTE, *conditions: ColumnElement[bool]) -> Executable:
    is_recent = Product.created_at >= build_feed_cutoff(stores, *conditions)
    products = select_newest_products(stores, ROW_LIMIT, is_recent, *conditions)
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
    candidates = select_candidate_stores(build_optional_filter(Store.id, "store_id"))
    stores = candidates.cte() if store_count is None else limit_to_nearest(candidates, store_count)
    # The join implies this filter. It keeps a common word from reading other stores' products.
    store_ids = func.array(select(stores.c.store_id).correlate(None).scalar_subquery())
    is_near = true() if store_count is None else Product.store_id == any_(store_ids)
    match = matcher(Product)
    rank = (match.penalty * PENALTY_WEIGHT + stores.c.distance_meters).label("sort_key")
    return (
        select(*PRODUCT_COLUMNS, stores, rank)
        .join_from(Product, stores, Product.store_id == stores.c.store_id)
        .where(stores.c.distance_meters <= MAX_DISTANCE_METERS)
        .where(Product.is_listed, is_near, match.condition, build_rank_filter(rank, Product.id))
        .order_by(rank, Product.id)
        .limit(ROW_LIMIT)
    )


def build_store_list_statement(matcher: Matcher) -> Executable:
    match = matcher(Store)
    rank = (match.penalty * PENALTY_WEIGHT + DISTANCE_METERS).label("sort_key")
    return (
        select(*STORE_COLUMNS, DISTANCE_METERS.label("distance_meters"), rank)
        .where(*CANDIDATE_STORE_FILTERS, DISTANCE_METERS <= MAX_DISTANCE_METERS)
        .where(match.condition, build_rank_filter(rank, Store.id))
        .order_by(rank, Store.id)
        .limit(ROW_LIMIT)
    )


IS_REQUESTED_STORE = Store.id == bindparam("store_id")

NEARBY_STORES = build_store_list_statement(match_all)
STORE_SEARCHES = [build_store_list_statement(each) for each in (match_prefixes, match_trigrams)]
STORE_DETAIL = select(
    *STORE_COLUMNS, Store.lat, Store.lng, DISTANCE_METERS.label("distance_meters")
).where(IS_REQUESTED_STORE)

# A vendor's own store is in their feed whenever it delivers to their pin.
OWN_STORE_FIRST = (Store.vendor_id == bindparam("viewer_id")).desc()
FEED_STORES = limit_to_nearest(
    select_candidate_stores().order_by(OWN_STORE_FIRST), FEED_STORE_COUNT
)
NEARBY_PRODUCTS = build_feed_statement(
    FEED_STORES, FEED_STORES.c.distance_meters <= MAX_DISTANCE_METERS
)
STORE_PRODUCTS = build_feed_statement(
    select(*PRODUCT_STORE_COLUMNS).where(IS_REQUESTED_STORE).cte()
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
