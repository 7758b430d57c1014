"""Facts that a reviewer should check. None of them blocks an application."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from tumako.core.database import db
from tumako.verification.models import ApplicationStatus, ShopperApplication
from tumako.verification.nrc import is_zambian_nrc, list_nrc_digests


class ApplicationFlag(StrEnum):
    DUPLICATE_NRC = auto()
    FOREIGN_NRC = auto()
    PREVIOUSLY_REJECTED = auto()


def list_related_applications(
    applications: Sequence[ShopperApplication],
) -> list[ShopperApplication]:
    """Return every sent application that shares a user or an NRC number with `applications`."""
    nrc_numbers = {row.nrc_number for row in applications if row.nrc_number}
    nrc_digests = [digest for number in nrc_numbers for digest in list_nrc_digests(number)]
    statement = (
        select(ShopperApplication)
        .options(joinedload(ShopperApplication.user))
        .where(
            ShopperApplication.status != ApplicationStatus.DRAFT,
            or_(
                ShopperApplication.user_id.in_({row.user_id for row in applications}),
                ShopperApplication.nrc_digest.in_(nrc_digests),
            ),
        )
        .order_by(ShopperApplication.created_at.desc())
    )
    return list(db.session.scalars(statement))


def get_flags_by_id(
    applications: Sequence[ShopperApplication],
) -> dict[UUID, list[ApplicationFlag]]:
    """Flags are computed on reading, so the earlier of two equal NRC numbers is flagged too."""
    related_applications = list_related_applications(applications)
    return {row.id: list_flags(row, related_applications) for row in applications}


def list_flags(
    application: ShopperApplication, related_applications: list[ShopperApplication]
) -> list[ApplicationFlag]:
    flags = []
    if application.nrc_number and any(
        other.nrc_number == application.nrc_number and other.user_id != application.user_id
        for other in related_applications
    ):
        flags.append(ApplicationFlag.DUPLICATE_NRC)
    if application.nrc_number and not is_zambian_nrc(application.nrc_number):
        flags.append(ApplicationFlag.FOREIGN_NRC)
    if any(
        other.user_id == application.user_id
        and other.id != application.id
        and other.status == ApplicationStatus.REJECTED
        for other in related_applications
    ):
        flags.append(ApplicationFlag.PREVIOUSLY_REJECTED)
    return flags
