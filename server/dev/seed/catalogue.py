"""The stores in stores.csv and their products in products.csv."""

import csv
from datetime import timedelta
from decimal import Decimal
from itertools import groupby, zip_longest
from operator import itemgetter
from pathlib import Path

from dev.seed.accounts import VENDOR_PHONE, create_account, get_account
from dev.seed.illustrations import Tint, store_illustration
from dev.seed.support import advance_clock
from tumako.accounts.models import Role
from tumako.catalogue.hours import WEEKDAYS, DayHours
from tumako.catalogue.models import Store, StoreCategory
from tumako.catalogue.products import create_product
from tumako.catalogue.stores import create_store
from tumako.media.models import MediaPurpose

CsvRow = dict[str, str]

# The (tint, rotation in degrees) of the further photos of each store's first product.
EXTRA_PHOTO_STYLES = [(Tint.BLUE, 18), (Tint.GREEN, -18)]


def seed_catalogue() -> None:
    stores = {row["name"]: seed_store(row) for row in read_rows("stores.csv")}
    row_groups = groupby(read_rows("products.csv"), itemgetter("store_name"))
    # Stores take turns, last rows first, so that the newest-first feed mixes their first rows.
    batches = list(zip_longest(*(list(rows) for _, rows in row_groups)))
    for batch in reversed(batches):
        extra_styles = EXTRA_PHOTO_STYLES if batch is batches[0] else []
        for row in filter(None, reversed(batch)):
            advance_clock(timedelta(minutes=10))
            seed_product(stores[row["store_name"]], row, extra_styles)


def read_rows(file_name: str) -> list[CsvRow]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def seed_store(row: CsvRow) -> Store:
    if row["phone"] == VENDOR_PHONE:
        vendor = get_account(VENDOR_PHONE)
    else:
        vendor = create_account(row["phone"], row["vendor_name"], Role.VENDOR)
    day_hours = DayHours(opening_time=row["opening_time"], closing_time=row["closing_time"])
    column_values = {
        "name": row["name"],
        "category": StoreCategory(row["category"]),
        "logo_id": store_illustration(
            vendor.id, MediaPurpose.STORE_LOGO, row["asset_name"], Tint[row["tint"]]
        ),
        "lat": float(row["lat"]),
        "lng": float(row["lng"]),
        "hours": dict.fromkeys(WEEKDAYS, day_hours) if row["opening_time"] else None,
    }
    return create_store(vendor.id, column_values)


def seed_product(store: Store, row: CsvRow, extra_styles: list[tuple[Tint, int]]) -> None:
    photo_ids = [
        store_illustration(store.vendor_id, MediaPurpose.PRODUCT_PHOTO, row["asset_name"], *style)
        for style in [(Tint[row["tint"]], 0), *extra_styles]
    ]
    column_values = {
        "name": row["name"],
        "description": row["description"],
        "photo_ids": photo_ids,
        "price_ngwee": int(row["price_kwacha"]) * 100,
        "stock": int(row["stock"]),
        "commission_pct": Decimal(row["commission_pct"]),
    }
    create_product(store.vendor_id, column_values)
