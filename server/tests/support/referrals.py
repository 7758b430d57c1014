"""Creates and opens referral links through the API and the web page."""

import re

from tests.support.client import expect_success

BROWSER_USER_AGENT = (
    "Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/131.0.0.0 Mobile Safari/537.36"
)


class Browser:
    """Keeps its cookies between requests."""

    def __init__(self, app, user_agent=BROWSER_USER_AGENT):
        self.app = app
        self.client = app.test_client()
        self.client.environ_base["HTTP_USER_AGENT"] = user_agent

    def open_page(self, code, **options):
        with self.app.app_context():
            return self.client.open(f"/r/{code}", follow_redirects=True, **options)

    def get_page_click_id(self, code):
        """Open the page, and return the click id that "Open in Tumako" passes to the app."""
        return re.search(r"\?click=([0-9a-f-]+)", self.open_page(code).text)[1]


def create_link(promoter, product_id):
    """Return the link's code."""
    return expect_success(promoter.post("/referral-links", {"productId": product_id}))["code"]


def open_link(client, code, **body):
    expect_success(client.post(f"/referral-links/{code}/clicks", body))


def get_stats(promoter, day_count=7):
    return expect_success(promoter.get("/promoter/stats", query_string={"dayCount": day_count}))


def get_totals(promoter):
    return get_stats(promoter)["totals"]
