"""The actions of a shopper or courier on a job, through the API."""

from uuid import UUID

from tests.support.client import expect_success
from tests.support.database import list_rows
from tests.support.orders import create_packed_request, get_order, post_action, run_action
from tumako.media.models import ImageSize, Media
from tumako.media.storage import get_image_path

REASON = {"reason": "My bicycle broke"}
SUBSTITUTE = {"name": "500 g chisense", "priceNgwee": 17_000}


def get_first_item(client, order_id):
    return get_order(client, order_id)["items"][0]


def put_first_item(shopper, order_id, body, subpath="", **options):
    item_id = get_first_item(shopper, order_id)["id"]
    return shopper.put(f"/orders/{order_id}/items/{item_id}{subpath}", body, **options)


def propose_substitute(shopper, order_id, **overrides):
    """Propose a substitute for the first item, and return that item."""
    response = put_first_item(shopper, order_id, SUBSTITUTE | overrides, "/substitute")
    return expect_success(response)["items"][0]


def post_substitute_answer(client, order_id, item, is_approved=True):
    answer = {"isApproved": is_approved, "proposedAt": item["substituteProposedAt"]}
    return post_action(client, order_id, f"items/{item['id']}/substitute/answer", answer)


def request_cap_raise(shopper, order_id, new_cap_ngwee=50_000):
    order = run_action(shopper, order_id, "cap-raises", {"newCapNgwee": new_cap_ngwee})
    return next(each["id"] for each in order["capRaises"] if each["status"] == "open")


def release_job(shopper, order_id):
    assert post_action(shopper, order_id, "release", REASON).status_code == 204


def create_assigned_request(customer, shopper, courier):
    """Return a packed request that `courier` has accepted and not yet collected."""
    order_id = create_packed_request(customer, shopper)
    run_action(shopper, order_id, "courier-offer")
    run_action(courier, order_id, "accept-delivery")
    return order_id


def has_stored_photo(photo_id):
    """Return whether the photo's row or any of its files exists."""
    media = Media(id=UUID(photo_id))
    has_file = any(get_image_path(media, size).exists() for size in ImageSize)
    return has_file or bool(list_rows(Media, id=media.id))
