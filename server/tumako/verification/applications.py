"""Submitting an application, and the applicant's view of their applications."""

from dataclasses import dataclass, fields
from datetime import date
from uuid import UUID

from tumako.accounts.services import ensure_can_trade, lock_user
from tumako.core.context import get_now, get_settings
from tumako.core.errors import ConflictError, InvalidInputError
from tumako.core.schemas import Payload
from tumako.media.models import MediaPurpose
from tumako.media.services import attach_media
from tumako.verification.assessment import count_remaining_attempts
from tumako.verification.eligibility import (
    ApplicationHistory,
    get_or_create_draft,
    get_reapply_time,
    is_under_age,
    load_history,
)
from tumako.verification.models import ApplicationPurpose, ApplicationStatus, ShopperApplication
from tumako.verification.nrc import calculate_nrc_digest


@dataclass(frozen=True)
class Identity:
    dob: date
    nrc_number: str
    nrc_front_id: UUID
    nrc_back_id: UUID
    selfie_id: UUID


def submit_application(
    user_id: UUID,
    purpose: ApplicationPurpose,
    identity: Identity | None = None,
    has_android_phone: bool = False,
) -> ShopperApplication:
    """`identity` is ignored if the user has one that is approved or in review."""
    ensure_can_trade(lock_user(user_id))
    history = load_history(user_id)
    application = get_or_create_draft(history, purpose)
    copy_identity(history.find_identity_source() or attach_identity(user_id, identity), application)
    if application.role and is_under_age(application.dob):
        minimum_age = get_settings().earner_min_age
        raise InvalidInputError(
            "under_age",
            f"A {purpose} must be at least {minimum_age} years old",
            field="dob",
            minimum_age=minimum_age,
        )
    if purpose == ApplicationPurpose.SHOPPER:
        ensure_shopper_requirements(application, has_android_phone)
    application.status = ApplicationStatus.SUBMITTED
    application.submitted_at = get_now()
    return application


def attach_identity(user_id: UUID, identity: Identity | None) -> Identity:
    """Claim the identity's photos, after which their owner can no longer read them."""
    if identity is None:
        raise InvalidInputError(
            "identity_required", "identity is required for an unverified user", field="identity"
        )
    attach_media(user_id, identity.nrc_front_id, MediaPurpose.NRC_PHOTO, "nrc_front_id")
    attach_media(user_id, identity.nrc_back_id, MediaPurpose.NRC_PHOTO, "nrc_back_id")
    attach_media(user_id, identity.selfie_id, MediaPurpose.SELFIE, "selfie_id")
    return identity


def copy_identity(source: Identity | ShopperApplication, target: ShopperApplication) -> None:
    for field in fields(Identity):
        setattr(target, field.name, getattr(source, field.name))
    if source.nrc_number:
        target.nrc_digest = calculate_nrc_digest(source.nrc_number)


def ensure_shopper_requirements(application: ShopperApplication, has_android_phone: bool) -> None:
    if not has_android_phone:
        raise InvalidInputError(
            "android_phone_required",
            "hasAndroidPhone must be true in a shopper application",
            field="has_android_phone",
        )
    if application.quiz_score is None:
        raise ConflictError(
            "assessment_not_passed", "A shopper application requires a passed assessment"
        )


def get_verification(user_id: UUID) -> Payload:
    """Return the user's applications and what a new one requires, without any identity data."""
    settings = get_settings()
    history = load_history(user_id)
    identity_source = history.find_identity_source()
    shopper_application = history.find_latest(ApplicationPurpose.SHOPPER)
    passed_score = None
    if shopper_application and shopper_application.status != ApplicationStatus.REJECTED:
        passed_score = shopper_application.quiz_score
    return {
        **{purpose.value: summarize_purpose(history, purpose) for purpose in ApplicationPurpose},
        "is_identity_required": identity_source is None,
        "is_under_age": identity_source is not None and is_under_age(identity_source.dob),
        "minimum_age": settings.earner_min_age,
        "assessment": {
            "question_count": settings.assessment_question_count,
            "pass_score": settings.assessment_pass_score,
            "remaining_attempt_count": count_remaining_attempts(user_id),
            "passed_score": passed_score,
        },
    }


def summarize_purpose(history: ApplicationHistory, purpose: ApplicationPurpose) -> Payload | None:
    application = history.find_latest(purpose)
    if application is None:
        return None
    return {
        "id": application.id,
        "status": application.status,
        "review_note": application.review_note,
        "submitted_at": application.submitted_at,
        "reviewed_at": application.reviewed_at,
        "reapply_at": get_reapply_time(application),
        "can_apply": history.find_refusal(purpose) is None,
    }
