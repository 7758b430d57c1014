"""Decides which link applies to a customer's next order from a store."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import InvalidInputError
from tumako.referrals.links import find_link
from tumako.referrals.models import Attribution, ReferralLink

SELECT_ATTRIBUTED_LINK = (
    select(ReferralLink)
    .join(Attribution)
    .where(
        Attribution.customer_id == bindparam("customer_id"),
        Attribution.store_id == bindparam("store_id"),
        Attribution.opened_at > bindparam("cutoff"),
    )
    .execution_options(prepare=True)
)
# FOR KEY SHARE conflicts with `lock_promoter_links`, but not with other checkouts or with clicks.
LOCK_ATTRIBUTED_LINK = SELECT_ATTRIBUTED_LINK.with_for_update(
    read=True, key_share=True, of=ReferralLink
)


def is_promoter_active(link: ReferralLink) -> bool:
    promoter = link.promoter
    return not (promoter.is_deleted or promoter.suspended_at or promoter.deletion_requested_at)


def attribute_link(customer_id: UUID, link: ReferralLink, age: timedelta = timedelta()) -> None:
    """Record that the customer opened `link` `age` ago, unless they have opened another since."""
    opened_at = get_now() - age
    values = {"link_id": link.id, "opened_at": opened_at}
    db.session.execute(
        insert(Attribution)
        .values(customer_id=customer_id, store_id=link.product.store_id, **values)
        .on_conflict_do_update(
            index_elements=[Attribution.customer_id, Attribution.store_id],
            set_=values,
            where=Attribution.opened_at <= opened_at,
        )
    )


def attribute_typed_code(customer_id: UUID, store_id: UUID, code: str) -> ReferralLink:
    link = find_link(code)
    if link is None or not is_promoter_active(link):
        raise InvalidInputError("unknown_referral_code", "code matches no link", field="code")
    if link.product.store_id != store_id:
        raise InvalidInputError(
            "referral_store_mismatch",
            f"code belongs to store {link.product.store_id}, not to store {store_id}",
            field="code",
            store_name=link.product.store.name,
        )
    attribute_link(customer_id, link)
    return link


def find_attributed_link(
    customer_id: UUID, store_id: UUID, *, with_lock: bool = False
) -> ReferralLink | None:
    """`with_lock` delays the promoter's deletion until the caller's transaction has ended."""
    cutoff = get_now() - get_settings().referral_attribution_window
    parameters = {"customer_id": customer_id, "store_id": store_id, "cutoff": cutoff}
    statement = LOCK_ATTRIBUTED_LINK if with_lock else SELECT_ATTRIBUTED_LINK
    link = db.session.scalar(statement, parameters)
    return link if link and is_promoter_active(link) else None


def consume_attribution(customer_id: UUID, code: str) -> None:
    """Delete the attribution of a paid order. A link opened since checkout is kept."""
    link_id = select(ReferralLink.id).filter_by(code=code).scalar_subquery()
    db.session.execute(delete(Attribution).filter_by(customer_id=customer_id, link_id=link_id))
