import re
from uuid import UUID

from sqlalchemy import delete, select

from tumako.accounts.services import lock_user
from tumako.addresses.models import Address
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError, InvalidInputError
from tumako.core.geo import Point
from tumako.core.neighbourhoods import find_neighbourhood

ADDRESS_ID_PATTERN = "[A-Za-z0-9_-]{1,40}"


def list_addresses(user_id: UUID) -> list[Address]:
    statement = select(Address).filter_by(user_id=user_id).order_by(Address.created_at, Address.id)
    return list(db.session.scalars(statement))


def save_address(
    user_id: UUID, address_id: str, *, label: str, address: str, lat: float, lng: float
) -> Address:
    """Create or replace the user's address `address_id`."""
    validate_address_id(address_id)
    lock_user(user_id)
    max_count = get_settings().saved_address_max_count
    if sum(saved.id != address_id for saved in list_addresses(user_id)) >= max_count:
        raise ConflictError(
            "too_many_addresses",
            f"User {user_id} already has the maximum of {max_count} addresses",
            max_address_count=max_count,
        )
    return db.session.merge(
        Address(
            user_id=user_id,
            id=address_id,
            label=label,
            address=address,
            neighbourhood=find_neighbourhood(Point(lat, lng)),
            lat=lat,
            lng=lng,
        )
    )


def delete_address(user_id: UUID, address_id: str) -> None:
    validate_address_id(address_id)
    db.session.execute(delete(Address).filter_by(user_id=user_id, id=address_id))


def validate_address_id(address_id: str) -> None:
    if not re.fullmatch(ADDRESS_ID_PATTERN, address_id):
        message = f"addressId must match {ADDRESS_ID_PATTERN}"
        raise InvalidInputError("invalid_input", message, field="address_id")
