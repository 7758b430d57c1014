"""A link's public web page, and the file that lets Android open links in the app."""

import re
from http import HTTPStatus
from urllib.parse import urljoin
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify, make_response, render_template, request
from werkzeug.utils import redirect
from werkzeug.wrappers import Response as BaseResponse

from tumako.core.context import get_settings
from tumako.core.money import format_kwacha
from tumako.core.rate_limits import limiter
from tumako.referrals.availability import Availability, get_availability
from tumako.referrals.clicks import record_page_click
from tumako.referrals.erasure import PAGE_CLICK_RETENTION
from tumako.referrals.links import find_link
from tumako.referrals.models import ReferralLink

ANDROID_PACKAGE = "com.tumako"
STORE_LISTING_URL = f"https://play.google.com/store/apps/details?id={ANDROID_PACKAGE}"
CLICK_COOKIE_NAME = "click"
BROWSER_PREFIXES = ("Mozilla/", "Opera/", "UCWEB/")
# Preview fetchers that present themselves as browsers. Cubot is a phone brand.
CRAWLER_PATTERN = re.compile(
    r"(?<!cu)bot|crawler|spider|preview|externalhit|pagerenderer", re.IGNORECASE
)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; "
        "form-action 'none'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

blueprint = APIBlueprint(
    "referral_pages", __name__, template_folder="templates", enable_openapi=False
)


@blueprint.get("/r/<code>", strict_slashes=False)
@limiter.limit(lambda: f"{get_settings().referral_pages_per_ip_per_minute} per minute")
def show_referral_page(code: str) -> BaseResponse:
    link = find_link(code)
    if link is None:
        return render_page("unavailable", HTTPStatus.NOT_FOUND, availability="unknown")
    path = f"/r/{link.code}"
    if request.path != path:
        # The cookie is scoped to one path, so that it cannot follow a person between links.
        return redirect(path)
    click_id = request.cookies.get(CLICK_COOKIE_NAME, type=UUID)
    if click_id or not is_browser_navigation():
        return render_link_page(link, click_id)
    click_id = record_page_click(link)
    response = render_link_page(link, click_id)
    response.set_cookie(
        CLICK_COOKIE_NAME,
        str(click_id),
        max_age=PAGE_CLICK_RETENTION,
        path=path,
        secure=request.is_secure,
        httponly=True,
        samesite="Lax",
    )
    return response


@blueprint.get("/.well-known/assetlinks.json")
def get_asset_links() -> Response:
    fingerprints = get_settings().android_cert_fingerprints.upper().replace(",", " ").split()
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_PACKAGE,
        "sha256_cert_fingerprints": fingerprints,
    }
    statement = {"relation": ["delegate_permission/common.handle_all_urls"], "target": target}
    return jsonify([statement] if fingerprints else [])


def is_browser_navigation() -> bool:
    """Return False for link previews, crawlers and prefetches."""
    user_agent = request.user_agent.string
    return (
        request.method == "GET"
        and "Sec-Purpose" not in request.headers
        and user_agent.startswith(BROWSER_PREFIXES)
        and not CRAWLER_PATTERN.search(user_agent)
    )


def build_app_url(path: str) -> str:
    """On Android, an intent URL opens the store listing if the app is not installed."""
    if "Android" in request.user_agent.string:
        return f"intent://{path}#Intent;scheme=tumako;package={ANDROID_PACKAGE};end"
    return f"tumako://{path}"


def render_link_page(link: ReferralLink, click_id: UUID | None) -> Response:
    product = link.product
    availability = get_availability(product)
    return render_page(
        "product" if product.is_listed else "unavailable",
        HTTPStatus.GONE if availability == Availability.DELETED else HTTPStatus.OK,
        app_path=f"r/{link.code}?click={click_id}" if click_id else f"r/{link.code}",
        availability=availability,
        link=link,
        price=format_kwacha(product.price_ngwee),
        image_url=urljoin(link.url, product.photo_url),
    )


def render_page(
    template_name: str, status: HTTPStatus, app_path: str = "home", **context: object
) -> Response:
    html = render_template(
        f"referrals/{template_name}.html",
        app_url=build_app_url(app_path),
        store_listing_url=STORE_LISTING_URL,
        **context,
    )
    return make_response(html, status, PAGE_HEADERS)
