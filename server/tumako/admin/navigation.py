"""The console's sections, and the page on which each kind of record is shown."""

from collections.abc import Callable
from dataclasses import dataclass

from tumako.accounts.models import User
from tumako.admin import queues
from tumako.catalogue.models import Product
from tumako.core.database import Entity
from tumako.disputes.models import Dispute
from tumako.orders.models import Order
from tumako.payments.models import Payment, Withdrawal
from tumako.verification.models import ShopperApplication


@dataclass(frozen=True)
class Queue:
    """Waiting work, shown as a count in the menu and as a card on the overview."""

    label: str
    count_items: Callable[[], int]
    # The tab of the section's list that holds the items, unless it is the first.
    tab: str | None = None


@dataclass(frozen=True)
class Section:
    label: str
    endpoint: str
    # A symbol id in static/icons.svg.
    icon: str
    queue: Queue | None = None


SECTIONS = [
    Section("Overview", "admin_overview.show_overview", "overview"),
    Section(
        "Alerts",
        "admin_alerts.list_alerts",
        "alert",
        Queue("Open alerts", queues.count_open_alerts),
    ),
    Section(
        "Applications",
        "admin_applications.list_applications",
        "identity",
        Queue("Applications to review", queues.count_waiting_applications),
    ),
    Section(
        "Orders",
        "admin_orders.list_orders",
        "bag",
        Queue("Stuck orders", queues.count_alerted_orders, "stuck"),
    ),
    Section(
        "Disputes",
        "admin_disputes.list_disputes",
        "flag",
        Queue("Open disputes", queues.count_open_disputes),
    ),
    Section(
        "Transfers",
        "admin_transfers.list_transfers",
        "transfer",
        Queue("Stuck transfers", queues.count_unresolved_transfers),
    ),
    Section("Users", "admin_users.list_users", "user"),
    Section(
        "Deletions",
        "admin_deletions.list_deletions",
        "trash",
        Queue("Deletions waiting", queues.count_waiting_deletions),
    ),
    Section("Products", "admin_products.list_products", "tag"),
    Section("Audit log", "admin_audit.list_audit_entries", "log"),
]

# The endpoint of each model's page, and the name of its id parameter.
RECORD_PAGES: dict[type[Entity], tuple[str, str]] = {
    Order: ("admin_orders.show_order", "order_id"),
    Dispute: ("admin_disputes.show_dispute", "dispute_id"),
    Payment: ("admin_transfers.show_transfer", "transfer_id"),
    Withdrawal: ("admin_transfers.show_transfer", "transfer_id"),
    ShopperApplication: ("admin_applications.show_application", "application_id"),
    User: ("admin_users.show_user", "user_id"),
    Product: ("admin_products.show_product", "product_id"),
}
