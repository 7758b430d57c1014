"""Creates referral links and finds them by code."""

import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tumako.accounts.services import ensure_can_trade, lock_user
from tumako.catalogue.models import Product
from tumako.core.codes import UNAMBIGUOUS_ALPHABET, generate_code
from tumako.core.database import db
from tumako.core.errors import ConflictError, NotFoundError
from tumako.core.queries import has_row, insert_row
from tumako.referrals.models import ReferralLink

CODE_LENGTH = 8
LINK_PATH_PATTERN = re.compile(r"/[Rr]/([0-9A-Za-z]+)")
NON_CODE_PATTERN = re.compile(r"[^0-9A-Za-z]")


def normalize_code(text: str) -> str:
    """Return the code in `text`: a pasted link, or a code in any letter case with separators."""
    match = LINK_PATH_PATTERN.search(text)
    return NON_CODE_PATTERN.sub("", match[1] if match else text).upper()


def find_link(code: str) -> ReferralLink | None:
    statement = select(ReferralLink).filter_by(code=normalize_code(code))
    return db.session.scalar(statement.options(joinedload(ReferralLink.product)))


def get_link(code: str) -> ReferralLink:
    link = find_link(code)
    if link is None:
        raise NotFoundError("referral_link", normalize_code(code))
    return link


def get_or_create_link(promoter_id: UUID, product_id: UUID) -> ReferralLink:
    ensure_can_trade(lock_user(promoter_id))
    product = db.session.get(Product, product_id)
    if product is None or not product.is_listed:
        raise NotFoundError("product", product_id)
    if product.commission_pct == 0:
        raise ConflictError("no_commission", f"Product {product_id} has a commission_pct of 0")
    key = {"promoter_id": promoter_id, "product_id": product_id}
    link = db.session.scalar(select(ReferralLink).filter_by(**key))
    return link or insert_row(ReferralLink(code=generate_unused_code(), **key))


def lock_promoter_links(promoter_id: UUID) -> None:
    """Wait for each checkout that has applied one of the links. Call it before locking a user."""
    db.session.execute(select(ReferralLink.id).filter_by(promoter_id=promoter_id).with_for_update())


def generate_unused_code() -> str:
    while True:
        code = generate_code(CODE_LENGTH, UNAMBIGUOUS_ALPHABET)
        if not has_row(ReferralLink.code == code):
            return code
