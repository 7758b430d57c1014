import re
from io import BytesIO
from random import Random
from uuid import UUID

from markupsafe import escape
from PIL import Image

from tests.support.catalogue import delete_product, update_product, update_store
from tests.support.client import expect_success
from tests.support.referrals import Browser
from tumako.catalogue.models import StoreStatus

MARKUP = '"><script>alert(1)</script>'


def get_open_graph_tags(response):
    return dict(re.findall(r'<meta property="og:([\w:]+)" content="([^"]*)">', response.text))


def test_page_has_open_graph_tags(browser, code, settings):
    tags = get_open_graph_tags(browser.open_page(code))

    assert tags["title"] == "Tomatoes, 1 kg for K50"
    assert "Kabwata Fresh" in tags["description"]
    assert tags["url"] == f"{settings.public_url}/r/{code}"
    assert tags["image"].startswith(f"{settings.public_url}/media/")


def test_page_offers_the_app_the_store_listing_and_the_code(browser, code):
    html = browser.open_page(code).text

    assert f'href="intent://r/{code}?click=' in html
    assert "play.google.com/store/apps/details?id=com.tumako" in html
    assert f"<code>{code}</code>" in html


def test_page_uses_the_scheme_outside_android(app, code):
    html = Browser(app, "Mozilla/5.0 (iPhone) Safari/604.1").open_page(code).text

    assert f'href="tumako://r/{code}?click=' in html


def test_markup_in_vendor_text_stays_text(browser, vendor, product_id, code):
    update_store(vendor, name=MARKUP)
    update_product(vendor, product_id, name=MARKUP, description=MARKUP)

    response = browser.open_page(code)

    assert "<script>" not in response.text
    assert f"<h1>{escape(MARKUP)}</h1>" in response.text
    assert get_open_graph_tags(response)["title"] == f"{escape(MARKUP)} for K50"


def test_page_and_an_incompressible_picture_are_under_100_kb(
    browser, anonymous, vendor, product_id, code
):
    buffer = BytesIO()
    Image.frombytes("RGB", (320, 320), Random(1).randbytes(320 * 320 * 3)).save(buffer, "PNG")
    photo = expect_success(vendor.post_media("product_photo", buffer.getvalue()))
    update_product(vendor, product_id, photo_ids=[UUID(photo["id"])], description="word " * 200)

    page = browser.open_page(code)
    (image_path,) = re.findall(r'src="([^"]+)"', page.text)
    image = anonymous.get(image_path)

    assert image.status_code == 200
    assert len(page.data) + len(image.data) < 100_000


def test_sold_out_product_is_shown_with_advice(browser, vendor, product_id, code):
    update_product(vendor, product_id, stock_delta=-50)

    html = browser.open_page(code).text

    assert "Tomatoes" in html
    assert "This has sold out for now" in html


def test_paused_store_is_explained(browser, vendor, code):
    update_store(vendor, status=StoreStatus.PAUSED)

    assert "Kabwata Fresh is not taking orders" in browser.open_page(code).text


def test_hidden_product_is_not_named(browser, vendor, product_id, code):
    update_product(vendor, product_id, hidden=True)

    html = browser.open_page(code).text

    assert "Not on sale right now" in html
    assert "Tomatoes" not in html


def test_deleted_product_is_gone(browser, vendor, product_id, code):
    delete_product(vendor, product_id)

    response = browser.open_page(code)

    assert response.status_code == 410
    assert "No longer on sale" in response.text


def test_unknown_code_gets_a_page(browser):
    response = browser.open_page("ZZZZ9999")

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert "send it again" in response.text


def test_asset_links_lists_the_signing_fingerprints(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_cert_fingerprints", "aa:bb, CC:DD")

    (statement,) = expect_success(anonymous.get("/.well-known/assetlinks.json"))

    assert statement["relation"] == ["delegate_permission/common.handle_all_urls"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.tumako",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }
