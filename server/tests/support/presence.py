from datetime import timedelta

from tests.support.client import expect_success
from tests.support.database import get_row
from tests.support.orders import build_position
from tumako.core.context import get_now
from tumako.presence.models import ShopperPresence


def put_position(client, distance_meters, age_seconds=0):
    """Send the position `distance_meters` north of PIN, measured `age_seconds` ago."""
    with client.app.app_context():
        recorded_at = get_now() - timedelta(seconds=age_seconds)
    body = build_position(distance_meters) | {"recordedAt": recorded_at.isoformat()}
    return client.put("/presence/position", body)


def send_position(client, distance_meters, age_seconds=0):
    """Return whether the server still needs the client's position."""
    return expect_success(put_position(client, distance_meters, age_seconds))["isTrackingNeeded"]


def put_presence(client, role="shopper", **overrides):
    return client.put("/presence", {"role": role, **build_position(3000), **overrides})


def get_stored_position(client):
    point = get_row(ShopperPresence, user_id=client.user_id).point
    return point and point._asdict()


def list_offers(client, role="shopper"):
    return expect_success(client.get(f"/offers?role={role}"))["items"]


def list_offer_ids(client, role="shopper"):
    return [offer["orderId"] for offer in list_offers(client, role)]


def get_work_summary(client):
    return expect_success(client.get("/work-summary"))
