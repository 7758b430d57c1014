"""The parameters, columns and filters that the store, feed and search statements share.

These are the most frequent reads, so each statement is built once, takes bind parameters and
selects columns instead of entities.
"""

from collections.abc import Callable
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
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

from tumako.catalogue.models import Product, Store, StoreStatus

# A rank is penalty * PENALTY_WEIGHT + distance in metres, so relevance sorts before distance.
PENALTY_WEIGHT = 10_000_000

QUERY = bindparam("query", type_=Text)
ROW_LIMIT = bindparam("row_limit", type_=Integer)
STORE_COUNT = bindparam("store_count", type_=Integer)
MAX_DISTANCE_METERS = bindparam("max_distance_meters", type_=Integer)
CURSOR_ID = bindparam("cursor_id", type_=Uuid)
PIN = (bindparam("lat", type_=Double), bindparam("lng", type_=Double))
DISTANCE_METERS = cast(func.distance_meters(Store.lat, Store.lng, *PIN), Integer)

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


IS_REQUESTED_STORE = Store.id == bindparam("store_id")
IS_CANDIDATE_STORE = and_(
    Store.status == StoreStatus.ACTIVE, build_optional_filter(Store.category, "category")
)
IS_STORE_IN_RANGE = and_(
    Store.lat.between(bindparam("south"), bindparam("north")),
    Store.lng.between(bindparam("west"), bindparam("east")),
    DISTANCE_METERS <= MAX_DISTANCE_METERS,
)

StoreSelect = Select[*tuple[Any, ...]]


def select_candidate_stores(*conditions: ColumnElement[bool]) -> StoreSelect:
    columns = (*PRODUCT_STORE_COLUMNS, DISTANCE_METERS.label("distance_meters"))
    return select(*columns).where(IS_CANDIDATE_STORE, *conditions)


def select_nearest_stores(*conditions: ColumnElement[bool]) -> StoreSelect:
    """Read the `store_count` nearest stores from `ix_stores_position`, and keep those in range."""
    map_distance = func.mercator_point(Store.lat, Store.lng).op("<->")(func.mercator_point(*PIN))
    candidates = select_candidate_stores(*conditions)
    nearest = candidates.order_by(map_distance).limit(STORE_COUNT).subquery()
    return select(nearest).where(nearest.c.distance_meters <= MAX_DISTANCE_METERS)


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
