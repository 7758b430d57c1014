"""Product search, by relevance and then distance."""

from sqlalchemy import ColumnElement, Executable, FromClause, any_, func, select

from tumako.catalogue.models import Product
from tumako.catalogue.statements import (
    IS_REQUESTED_STORE,
    IS_STORE_IN_RANGE,
    PENALTY_WEIGHT,
    PRODUCT_COLUMNS,
    ROW_LIMIT,
    Matcher,
    build_rank_filter,
    match_prefixes,
    match_trigrams,
    select_candidate_stores,
    select_nearest_stores,
)


def build_search_statement(
    matcher: Matcher,
    stores: FromClause,
    *conditions: ColumnElement[bool],
    is_prepared: bool = False,
) -> Executable:
    match = matcher(Product)
    matches = (
        select(*PRODUCT_COLUMNS, Product.store_id, match.penalty.label("penalty"))
        .where(Product.is_listed, match.condition, *conditions)
        .cte()
    )
    if is_prepared:
        # Otherwise a plan for any query could search the text index again for each store.
        matches = matches.prefix_with("MATERIALIZED")
    rank = (matches.c.penalty * PENALTY_WEIGHT + stores.c.distance_meters).label("sort_key")
    return (
        select(matches, stores.c.store_name, stores.c.hours, rank)
        .join_from(matches, stores, matches.c.store_id == stores.c.store_id)
        .where(build_rank_filter(rank, matches.c.id))
        .order_by(rank, matches.c.id)
        .limit(ROW_LIMIT)
        .execution_options(prepare=is_prepared)
    )


NEAREST_STORES = select_nearest_stores().cte()
IS_NEARBY = Product.store_id == any_(
    func.array(select(NEAREST_STORES.c.store_id).scalar_subquery())
)
REQUESTED_STORE = select_candidate_stores(IS_REQUESTED_STORE, IS_STORE_IN_RANGE).subquery()

# Each list is tried in order until a statement returns rows.
FALLBACK_SEARCHES = [
    # A word that none of the nearest stores uses is rare, so reading all of its matches is cheap.
    build_search_statement(match_prefixes, select_candidate_stores(IS_STORE_IN_RANGE).subquery()),
    build_search_statement(match_trigrams, NEAREST_STORES, IS_NEARBY),
]
NEARBY_SEARCHES = [
    build_search_statement(match_prefixes, NEAREST_STORES, IS_NEARBY, is_prepared=True),
    *FALLBACK_SEARCHES,
]
# A short word matches most of the text index, which a prepared plan would read regardless.
SHORT_WORD_SEARCHES = [
    build_search_statement(match_prefixes, NEAREST_STORES, IS_NEARBY),
    *FALLBACK_SEARCHES,
]
SINGLE_STORE_SEARCHES = [
    build_search_statement(matcher, REQUESTED_STORE) for matcher in (match_prefixes, match_trigrams)
]
