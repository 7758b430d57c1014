"""Store lists, one store, and one product with its store."""

from sqlalchemy import Executable, bindparam, select

from tumako.accounts.models import User
from tumako.catalogue.models import Product, Store
from tumako.catalogue.statements import (
    DISTANCE_METERS,
    IS_CANDIDATE_STORE,
    IS_REQUESTED_STORE,
    IS_STORE_IN_RANGE,
    PENALTY_WEIGHT,
    ROW_LIMIT,
    Matcher,
    build_rank_filter,
    match_all,
    match_prefixes,
    match_trigrams,
)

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


def build_store_list_statement(matcher: Matcher) -> Executable:
    match = matcher(Store)
    rank = (match.penalty * PENALTY_WEIGHT + DISTANCE_METERS).label("sort_key")
    return (
        select(*STORE_COLUMNS, DISTANCE_METERS.label("distance_meters"), rank)
        .where(IS_CANDIDATE_STORE, IS_STORE_IN_RANGE)
        .where(match.condition, build_rank_filter(rank, Store.id))
        .order_by(rank, Store.id)
        .limit(ROW_LIMIT)
    )


NEARBY_STORES = build_store_list_statement(match_all)
STORE_SEARCHES = [build_store_list_statement(each) for each in (match_prefixes, match_trigrams)]
STORE_DETAIL = select(
    *STORE_COLUMNS, Store.lat, Store.lng, DISTANCE_METERS.label("distance_meters")
).where(IS_REQUESTED_STORE)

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
