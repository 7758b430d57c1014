"""Erases a user's personal data. Money records stay, attached to a user row without an identity."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from tumako.account_closure.blockers import build_party_filter
from tumako.accounts.models import IdempotencyRecord, SignInChallenge, User, UserSession
from tumako.accounts.sessions import end_sessions
from tumako.addresses.models import Address
from tumako.catalogue.models import Product
from tumako.catalogue.stores import find_own_store
from tumako.chat.models import Message
from tumako.core.context import get_now
from tumako.core.database import Base, db
from tumako.disputes.models import Dispute
from tumako.media.models import Media
from tumako.media.storage import delete_images
from tumako.notifications.models import MutedNotificationType, Notification
from tumako.orders.models import CapRaise, Order, OrderEvent, OrderItem
from tumako.payments.models import Payment, Withdrawal
from tumako.presence.models import ShopperPresence
from tumako.referrals.erasure import erase_referral_data
from tumako.reviews.models import Review
from tumako.verification.models import ShopperApplication

# Other users see these instead of a required text.
ERASED_TEXT = "Removed"
ERASED_STORE_NAME = "Closed store"

# Their rows are deleted by `user_id`.
PRIVATE_MODELS = (
    Address,
    IdempotencyRecord,
    MutedNotificationType,
    Notification,
    ShopperApplication,
    ShopperPresence,
)


def update_rows(model: type[Base], *conditions: ColumnElement[bool], **values: object) -> None:
    db.session.execute(update(model).where(*conditions).values(**values))


def erase_user(locked_user: User) -> None:
    user_id = locked_user.id
    end_sessions(UserSession.user_id == user_id)
    for model in PRIVATE_MODELS:
        db.session.execute(delete(model).filter_by(user_id=user_id))
    erase_own_messages(user_id)
    erase_referral_data(user_id)
    erase_purchase_details(user_id)
    erase_purchase_chats(user_id)
    erase_order_notes(user_id)
    erase_transfer_details(user_id)
    erase_store(user_id)
    erase_identity(locked_user)
    erase_photos(user_id)


def erase_own_messages(user_id: UUID) -> None:
    """The rows stay, so that no thread has a gap in its sequence."""
    update_rows(Message, Message.sender_id == user_id, text=None, photo_id=None)


def erase_purchase_details(user_id: UUID) -> None:
    is_purchase = Order.customer_id == user_id
    update_rows(
        Order, is_purchase, address="", neighbourhood=None, lat=0, lng=0, preferred_store=None
    )
    purchase_ids = select(Order.id).where(is_purchase)
    is_list_item = OrderItem.order_id.in_(purchase_ids) & OrderItem.product_id.is_(None)
    update_rows(OrderItem, is_list_item, name=ERASED_TEXT)
    has_substitute = OrderItem.substitute_name.is_not(None)
    update_rows(OrderItem, is_list_item, has_substitute, substitute_name=ERASED_TEXT)


def erase_purchase_chats(user_id: UUID) -> None:
    """Other parties' messages repeat a customer's name, address and list, or show their home."""
    is_purchase_message = Message.order_id.in_(select(Order.id).filter_by(customer_id=user_id))
    update_rows(Message, is_purchase_message, text=None)
    delete_photos(Media.id.in_(select(Message.photo_id).where(is_purchase_message)))


def erase_order_notes(user_id: UUID) -> None:
    """Notes, reviews and disputes describe the parties, so they are erased whoever wrote them."""
    is_party = build_party_filter(user_id)
    order_ids = select(Order.id).where(is_party)
    update_rows(Order, is_party, close_note=None, pickup_lat=None, pickup_lng=None)
    update_rows(CapRaise, CapRaise.order_id.in_(order_ids), note=None)
    update_rows(OrderEvent, OrderEvent.order_id.in_(order_ids), note=None)
    update_rows(OrderEvent, OrderEvent.author_id == user_id, note=None, author_id=None)
    update_rows(
        Review, (Review.rater_id == user_id) | (Review.target_user_id == user_id), text=None
    )
    is_related_dispute = Dispute.order_id.in_(order_ids) | (Dispute.reporter_id == user_id)
    update_rows(Dispute, is_related_dispute, description=None, resolution_note=None)
    delete_photos(Media.id.in_(select(Dispute.photo_id).where(is_related_dispute)))


def erase_transfer_details(user_id: UUID) -> None:
    for model in (Payment, Withdrawal):
        is_own = model.user_id == user_id
        update_rows(model, is_own, msisdn="")
        update_rows(model, is_own, model.settlement_note.is_not(None), settlement_note=ERASED_TEXT)


def erase_store(user_id: UUID) -> None:
    """Assigns through the models, whose validators also replace the search columns."""
    store = find_own_store(user_id)
    if store is None:
        return
    store.name = ERASED_STORE_NAME
    store.lat = store.lng = 0
    store.hours = None
    for product in db.session.scalars(select(Product).filter_by(store_id=store.id)):
        product.name = ERASED_TEXT
        product.description = ""
        product.block_reason = None
        product.deleted_at = product.deleted_at or get_now()


def erase_identity(user: User) -> None:
    db.session.execute(delete(SignInChallenge).filter_by(phone=user.phone))
    user.phone = user.name = user.photo_url = user.suspension_note = None
    user.dob = user.location_consent_at = user.last_role = None
    user.roles = []
    user.verified = False
    user.rating_count = user.rating_sum = user.completed_job_count = 0


def erase_photos(user_id: UUID) -> None:
    media_ids = select(Media.id).filter_by(owner_id=user_id)
    is_party = build_party_filter(user_id)
    update_rows(Order, is_party, Order.handover_photo_id.in_(media_ids), handover_photo_id=None)
    is_party_item = OrderItem.order_id.in_(select(Order.id).where(is_party))
    for column in (OrderItem.product_photo_id, OrderItem.substitute_photo_id):
        update_rows(OrderItem, is_party_item, column.in_(media_ids), **{column.key: None})
    delete_photos(Media.owner_id == user_id)


def delete_photos(condition: ColumnElement[bool]) -> None:
    # The files go before the commit: after a crash, their rows remain for the retry to find.
    for media in db.session.scalars(delete(Media).where(condition).returning(Media)):
        delete_images(media)
