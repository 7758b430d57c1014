"""Real users, orders and ids, with which a generated request gets past the permission checks."""

from contextlib import contextmanager
from typing import NamedTuple

from sqlalchemy import text

from tests.support import jobs, orders
from tests.support.catalogue import create_product
from tests.support.catalogue_orders import build_checkout, create_catalogue_order
from tests.support.chat import send_photo
from tests.support.client import ApiClient, expect_success
from tests.support.database import delete_all_rows
from tests.support.referrals import create_link
from tests.support.verification import start_assessment, upload_identity
from tumako.core.database import Base, db

PHOTO_PURPOSES = ("chat_photo", "handover_photo", "receipt", "substitute_photo")
# A part of a path, a name whose meaning depends on the path, and the key of its value.
ALIASES = [
    ("/handover", "photoId", "handover_photo"),
    ("/messages", "photoId", "chat_photo"),
    ("/photos", "media_id", "receipt_media_id"),
    ("/receipts", "photoId", "receipt"),
    ("/referral", "code", "referral_code"),
    ("/substitute", "photoId", "substitute_photo"),
]


class Caller(NamedTuple):
    client: ApiClient
    # By the name of a path parameter, a query parameter or a body field.
    values: dict

    def get_values(self, path):
        return self.values | {
            name: self.values[key]
            for path_part, name, key in ALIASES
            if path_part in path and key in self.values
        }


def create_callers(create_client, customer, shopper, courier, vendor):
    """Return one caller for each pair of a party and an order status that allows an action."""
    delivered_id = orders.create_delivered_request(customer, shopper)
    product_id = create_product(vendor, stock=1_000, commission_pct=10)
    shared_values = build_checkout(customer, vendor, {product_id: 1})
    shared_values |= {
        **orders.REQUEST,
        **orders.MOBILE_MONEY,
        "amountNgwee": 2_000,
        "itemCount": 1,
        "referral_code": create_link(create_client(), product_id),
        "courierCode": orders.get_courier_code(courier),
        "media_id": vendor.upload_image("product_photo"),
        "product_id": product_id,
        "store_id": shared_values["storeId"],
        "transaction_id": expect_success(customer.get("/wallet/transactions"))["items"][0]["id"],
        "user_id": str(shopper.user_id),
    }
    shared_values |= {"photoIds": [shared_values["media_id"]], "productId": product_id}
    applicant = create_client()
    applicant_values = {"attempt_id": start_assessment(applicant)["id"], "optionIndexes": [0] * 10}
    callers = [
        *create_job_callers(customer, shopper),
        Caller(customer, {"order_id": delivered_id}),
        Caller(customer, {"order_id": orders.create_draft_request(customer)}),
        *create_vendor_callers(customer, vendor, courier),
        *create_shopper_callers(create_client, customer),
        Caller(applicant, applicant_values | {"identity": upload_identity(applicant)}),
    ]
    return [Caller(client, shared_values | values) for client, values in callers]


def create_job_callers(customer, shopper):
    order_id = orders.create_packed_request(customer, shopper)
    item = jobs.propose_substitute(shopper, order_id)
    (receipt,) = orders.get_order(shopper, order_id)["receipts"]
    values = {
        "cap_raise_id": jobs.request_cap_raise(shopper, order_id),
        "item_id": item["id"],
        "message_id": send_photo(customer, order_id)["id"],
        "order_id": order_id,
        "proposedAt": item["substituteProposedAt"],
        "receipt_id": receipt["id"],
        "receipt_media_id": receipt["imageUrl"].rpartition("/")[2],
    }
    photo_ids = {purpose: shopper.upload_image(purpose) for purpose in PHOTO_PURPOSES}
    return [
        Caller(shopper, values | photo_ids),
        Caller(customer, values | {"capRaiseId": values["cap_raise_id"]}),
    ]


def create_vendor_callers(customer, vendor, courier):
    photo_id = vendor.upload_image("handover_photo")
    for status in ("placed", "accepted", "preparing", "ready", "picked_up"):
        order_id = create_catalogue_order(customer, vendor, status)
        code = orders.get_order(customer, order_id)["deliveryCode"]
        yield Caller(vendor, {"order_id": order_id, "code": code, "handover_photo": photo_id})
    offered_id = create_catalogue_order(customer, vendor, "ready")
    orders.run_action(vendor, offered_id, "courier-offer")
    yield Caller(vendor, {"order_id": offered_id})
    yield Caller(courier, {"order_id": offered_id})


def create_shopper_callers(create_client, customer):
    posted_id = orders.create_posted_request(customer)
    yield Caller(orders.bring_online(create_client()), {"order_id": posted_id})
    for create_order in (orders.create_accepted_request, orders.create_shopping_request):
        shopper = orders.bring_online(create_client())
        yield Caller(shopper, {"order_id": create_order(customer, shopper), "newCapNgwee": 50_000})


@contextmanager
def snapshot_database():
    """Yield a function that returns every table to its present contents."""
    insertions = []
    db.session.execute(text("CREATE SCHEMA snapshot"))
    for name, table in Base.metadata.tables.items():
        columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
        db.session.execute(text(f'CREATE TABLE snapshot.{name} AS SELECT {columns} FROM "{name}"'))
        insertions.append(
            f'copied_{name} AS (INSERT INTO "{name}" ({columns}) TABLE snapshot.{name})'
        )
    db.session.commit()

    def restore_snapshot():
        delete_all_rows()
        db.session.execute(text(f"WITH {', '.join(insertions)} SELECT"))
        db.session.commit()

    try:
        yield restore_snapshot
    finally:
        db.session.rollback()
        db.session.execute(text("DROP SCHEMA snapshot CASCADE"))
        db.session.commit()
