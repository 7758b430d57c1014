from datetime import timedelta
from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.paging import Page
from tumako.core.schemas import Payload
from tumako.referrals import attributions, clicks, links, products
from tumako.referrals.models import ReferralLink
from tumako.referrals.schemas import (
    NewReferralLinkSchema,
    PromotableProductPageSchema,
    PromotableProductQuerySchema,
    ReferralClickSchema,
    ReferralCodeSchema,
    ReferralLinkSchema,
    StoreReferralSchema,
)

blueprint = create_protected_blueprint("referrals", __name__)


def build_link_payload(link: ReferralLink) -> Payload:
    return {
        "code": link.code,
        "url": link.url,
        "product_id": link.product_id,
        "promoter_name": link.promoter.public_name,
        "is_own": link.promoter_id == get_caller_id(),
    }


@blueprint.get("/promoter/products")
@blueprint.input(PromotableProductQuerySchema, location="query")
@blueprint.output(PromotableProductPageSchema)
def list_promotable_products(query_data: Payload) -> Page[Payload]:
    """List the products in stock that pay a commission, by default highest earnings first."""
    return products.list_promotable_products(get_caller_id(), **query_data)


@blueprint.post("/referral-links")
@blueprint.input(NewReferralLinkSchema)
@blueprint.output(ReferralLinkSchema)
def create_referral_link(json_data: Payload) -> Payload:
    """Return the caller's link to a product, creating it on the first call."""
    return build_link_payload(links.get_or_create_link(get_caller_id(), **json_data))


@blueprint.get("/referral-links/<code>")
@blueprint.output(ReferralLinkSchema)
def get_referral_link(code: str) -> Payload:
    return build_link_payload(links.get_link(code))


@blueprint.post("/referral-links/<code>/clicks")
@blueprint.input(ReferralClickSchema)
@blueprint.output({}, status_code=204)
def record_referral_click(code: str, json_data: Payload) -> None:
    """Count the caller once, and apply the link to their next order. Unknown codes are ignored."""
    if link := links.find_link(code):
        age = timedelta(seconds=json_data.get("age_seconds", 0))
        clicks.record_app_click(link, get_caller_id(), json_data.get("page_click_id"), age)
        attributions.attribute_link(get_caller_id(), link, age)


@blueprint.get("/stores/<uuid:store_id>/referral")
@blueprint.output(StoreReferralSchema)
def get_store_referral(store_id: UUID) -> Payload:
    """Return the link that applies to the caller's next order from the store."""
    link = attributions.find_attributed_link(get_caller_id(), store_id)
    return {"link": link and build_link_payload(link)}


@blueprint.put("/stores/<uuid:store_id>/referral")
@blueprint.input(ReferralCodeSchema)
@blueprint.output(StoreReferralSchema)
def apply_referral_code(store_id: UUID, json_data: Payload) -> Payload:
    """Apply a typed code to the caller's next order from the store. It is not a click."""
    link = attributions.attribute_typed_code(get_caller_id(), store_id, **json_data)
    return {"link": build_link_payload(link)}
