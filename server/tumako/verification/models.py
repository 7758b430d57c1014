from datetime import date, datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tumako.accounts.models import Role, User
from tumako.core.database import Entity, create_enum_type
from tumako.core.encryption import EncryptedText


class ApplicationPurpose(StrEnum):
    SHOPPER = auto()
    COURIER = auto()
    BADGE = auto()


class ApplicationStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()


class ShopperApplication(Entity):
    """An identity check. Couriers and the verified badge use the same one.

    A draft holds only the assessment: identity data stays on the phone until it is submitted.
    """

    __tablename__ = "shopper_applications"
    __table_args__ = (
        Index(
            "uq_shopper_applications_open",
            "user_id",
            "purpose",
            unique=True,
            postgresql_where=text("status IN ('draft', 'submitted')"),
        ),
        Index(None, "status", "submitted_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[ApplicationPurpose]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.DRAFT)
    dob: Mapped[date | None]
    nrc_number: Mapped[str | None] = mapped_column(EncryptedText)
    # A keyed hash, which finds equal numbers without decrypting every row.
    nrc_digest: Mapped[bytes | None] = mapped_column(index=True)
    nrc_front_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    nrc_back_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    selfie_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    # Set only by a passed assessment.
    quiz_score: Mapped[int | None]
    review_note: Mapped[str | None]
    submitted_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()

    @property
    def role(self) -> Role | None:
        """The role that an approval lets the user work in."""
        return None if self.purpose == ApplicationPurpose.BADGE else Role(self.purpose)


class AssessmentTopic(StrEnum):
    RECEIPTS = auto()
    SUBSTITUTES = auto()
    BUDGET_CAP = auto()
    MEDICINE = auto()
    SAFETY = auto()
    DELIVERY_CODE = auto()


class DrawnQuestion(TypedDict):
    topic: str
    text: str
    options: list[str]
    correct_index: int


class AssessmentAttempt(Entity):
    __tablename__ = "assessment_attempts"
    __table_args__ = (
        Index(
            "uq_assessment_attempts_open",
            "application_id",
            unique=True,
            postgresql_where=text("finished_at IS NULL"),
        ),
    )

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("shopper_applications.id", ondelete="CASCADE"), index=True
    )
    # A copy, so that editing the question bank does not affect an open attempt.
    questions: Mapped[list[DrawnQuestion]] = mapped_column(JSONB)
    score: Mapped[int | None]
    is_passed: Mapped[bool] = mapped_column(default=False)
    missed_topics: Mapped[list[AssessmentTopic]] = mapped_column(
        ARRAY(create_enum_type(AssessmentTopic)), default=list
    )
    finished_at: Mapped[datetime | None]

    application: Mapped[ShopperApplication] = relationship()
