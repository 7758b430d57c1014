"""Opening, editing and pausing a store. Every write holds the lock on the vendor's user row."""

from uuid import UUID

from sqlalchemy import select

from tumako.accounts.models import Role
from tumako.accounts.services import add_role, ensure_can_trade, lock_user
from tumako.catalogue.models import Store, StoreStatus
from tumako.core.database import db
from tumako.core.errors import ConflictError
from tumako.core.queries import has_row, insert_row
from tumako.core.schemas import Payload
from tumako.media.models import Media, MediaPurpose
from tumako.media.services import attach_media, delete_photo


def find_own_store(vendor_id: UUID) -> Store | None:
    return db.session.scalar(select(Store).filter_by(vendor_id=vendor_id))


def get_own_store(vendor_id: UUID) -> Store:
    store = find_own_store(vendor_id)
    if store is None:
        raise ConflictError("store_required", f"User {vendor_id} has no store")
    return store


def create_store(vendor_id: UUID, column_values: Payload) -> Store:
    vendor = lock_user(vendor_id)
    ensure_can_trade(vendor)
    if find_own_store(vendor_id):
        raise ConflictError("store_exists", f"User {vendor_id} already has a store")
    add_role(vendor, Role.VENDOR)
    attach_logo(vendor_id, column_values.get("logo_id"))
    return insert_row(Store(vendor_id=vendor_id, **column_values))


def update_store(vendor_id: UUID, column_values: Payload) -> Store:
    vendor = lock_user(vendor_id)
    store = get_own_store(vendor_id)
    if column_values.get("status") == StoreStatus.ACTIVE:
        ensure_can_trade(vendor)
    for column_name, value in column_values.items():
        if column_name == "logo_id":
            replace_logo(store, value)
        else:
            setattr(store, column_name, value)
    return store


def pause_store(vendor_id: UUID) -> None:
    """Pause the user's store, if they have one. Suspension and a deletion request call this."""
    lock_user(vendor_id)
    if store := find_own_store(vendor_id):
        store.status = StoreStatus.PAUSED


def attach_logo(vendor_id: UUID, logo_id: UUID | None) -> None:
    if logo_id:
        attach_media(vendor_id, logo_id, MediaPurpose.STORE_LOGO, "logo_id")


def replace_logo(store: Store, logo_id: UUID | None) -> None:
    """Delete the previous logo. Skip the id of a deleted logo, which a queued edit can contain."""
    previous_id = store.logo_id
    if logo_id == previous_id or (logo_id and not has_row(Media.id == logo_id)):
        return
    attach_logo(store.vendor_id, logo_id)
    store.logo_id = logo_id
    delete_photo(previous_id)
