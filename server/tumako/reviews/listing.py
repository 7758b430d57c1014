"""The reviews that a user has received."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from tumako.accounts.models import Role, User, calculate_rating_avg
from tumako.core.database import db
from tumako.core.paging import Cursor, fetch_page
from tumako.core.schemas import Payload
from tumako.reviews.models import MAX_STARS, Review

STAR_VALUES = range(1, MAX_STARS + 1)


def list_reviews(
    user_id: UUID, limit: int, role: Role | None = None, cursor: Cursor | None = None
) -> Payload:
    """Return a page of reviews, newest first, with the totals of all pages."""
    reviews = select(Review).filter_by(target_user_id=user_id)
    if role:
        reviews = reviews.filter_by(target_role=role)
    rater_name = joinedload(Review.rater, innerjoin=True).load_only(User.name)
    page = fetch_page(reviews.options(rater_name), Review, limit, cursor)
    count_columns = (func.count().filter(Review.stars == stars) for stars in STAR_VALUES)
    star_counts = list(db.session.execute(reviews.with_only_columns(*count_columns)).one())
    rating_sum = sum(stars * count for stars, count in zip(STAR_VALUES, star_counts, strict=True))
    return {
        "items": page.items,
        "next_cursor": page.next_cursor,
        "rating_avg": calculate_rating_avg(rating_sum, sum(star_counts)),
        "rating_count": sum(star_counts),
        "star_counts": star_counts,
    }
