"""An order as one reader may see it. Every field that differs between parties is here."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from tumako.core.database import db
from tumako.core.errors import NotFoundError
from tumako.core.geo import Point
from tumako.core.schemas import Payload
from tumako.media.models import Media
from tumako.orders.access import get_parties, get_party_order
from tumako.orders.enums import OrderAction, OrderStatus, Party
from tumako.orders.models import CapRaise, Order, OrderEvent, OrderItem, Receipt
from tumako.orders.positions import find_tracked_position
from tumako.orders.pricing import calculate_courier_earning, calculate_party_earning
from tumako.orders.transition_table import list_transitions
from tumako.payments.models import Payment
from tumako.presence.models import ShopperPresence
from tumako.wallet.models import WalletTxn
from tumako.wallet.services import list_order_entries

PREVIEW_ITEM_COUNT = 3


@dataclass(frozen=True)
class Destination:
    address: str
    lat: float
    lng: float


class OrderView:
    def __init__(self, order: Order, reader_id: UUID) -> None:
        self.order = order
        self.reader_id = reader_id
        self.parties = sorted(get_parties(order, reader_id))
        self.is_customer = Party.CUSTOMER in self.parties

    @property
    def allowed_actions(self) -> list[OrderAction]:
        return list(list_transitions(self.order, self.parties))

    @property
    def can_see_items(self) -> bool:
        return Party.COURIER not in self.parties

    @property
    def items(self) -> list[OrderItem]:
        return self.order.items if self.can_see_items else []

    @property
    def preview_items(self) -> Sequence[OrderItem | Payload]:
        return self.items[:PREVIEW_ITEM_COUNT]

    @property
    def events(self) -> list[OrderEvent]:
        """A draft has none, which saves checkout a query."""
        return [] if self.order.status == OrderStatus.DRAFT else self.order.events

    @property
    def cap_raises(self) -> list[CapRaise]:
        return self.order.cap_raises if self.order.shopper_id and self.can_see_items else []

    @property
    def receipts(self) -> list[Receipt]:
        return self.order.receipts if self.order.shopper_id else []

    @property
    def destination(self) -> Destination | None:
        order = self.order
        is_before_shopping = Party.SHOPPER in self.parties and order.status == OrderStatus.ACCEPTED
        if self.is_customer or (order.is_active and not is_before_shopping):
            return Destination(order.address, order.lat, order.lng)
        return None

    @property
    def pickup(self) -> Point | None:
        return self.order.pickup_point if self.order.is_active else None

    @property
    def delivery_code(self) -> str | None:
        return self.order.delivery_code if self.is_customer and self.order.is_active else None

    @property
    def customer_phone(self) -> str | None:
        is_delivering = Party.DELIVERY_AGENT in self.parties and self.order.abandoned_at is None
        return self.order.customer.phone if is_delivering and self.order.is_call_allowed else None

    @property
    def position(self) -> ShopperPresence | None:
        return find_tracked_position(self.order)

    @property
    def payment(self) -> Payment | None:
        """The customer's latest mobile money payment."""
        return self.order.payments[-1] if self.is_customer and self.order.payments else None

    @property
    def earning_ngwee(self) -> int | None:
        return calculate_party_earning(self.order, self.reader_id)

    @property
    def delivery_earning_ngwee(self) -> int | None:
        """What the delivery pays a courier, or a vendor who delivers."""
        return None if self.earning_ngwee is None else calculate_courier_earning(self.order)

    @property
    def commission_ngwee(self) -> int | None:
        return self.order.commission_ngwee if Party.VENDOR in self.parties else None

    @property
    def wallet_entries(self) -> list[WalletTxn]:
        """The reader's own entries, once the order has closed."""
        return list_order_entries(self.reader_id, self.order.id) if self.order.closed_at else []


def get_order_view(reader_id: UUID, order_id: UUID) -> OrderView:
    return OrderView(get_party_order(reader_id, order_id), reader_id)


def get_order_photo(reader_id: UUID, order_id: UUID, media_id: UUID) -> Media:
    view = get_order_view(reader_id, order_id)
    visible_ids = {
        view.order.handover_photo_id,
        *(receipt.photo_id for receipt in view.order.receipts),
        *(item.substitute_photo_id for item in view.items),
    }
    media = db.session.get(Media, media_id) if media_id in visible_ids else None
    if media is None:
        raise NotFoundError("media", media_id)
    return media
