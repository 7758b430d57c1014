from uuid import UUID

from flask import Response, abort, render_template
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from tumako.admin.actions import ConsoleForm, create_text_field, get_form, handle_action
from tumako.admin.audit import record_audit
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import fetch_listing, match_user
from tumako.admin.models import AuditAction
from tumako.admin.queues import IS_WAITING_APPLICATION
from tumako.core.context import get_settings
from tumako.core.database import db
from tumako.media.models import ImageSize, Media
from tumako.media.responses import build_image_response
from tumako.verification import approvals
from tumako.verification.eligibility import calculate_age
from tumako.verification.flags import get_flags_by_id, list_flags, list_related_applications
from tumako.verification.models import ApplicationStatus, ShopperApplication

blueprint = create_console_blueprint("applications", __name__)


class RejectionForm(ConsoleForm):
    note = create_text_field(
        "Note to the applicant", "They read this in the app. Say what was wrong and how to fix it."
    )


def get_photo_ids(application: ShopperApplication) -> dict[str, UUID | None]:
    return {
        "nrc_front": application.nrc_front_id,
        "selfie": application.selfie_id,
        "nrc_back": application.nrc_back_id,
    }


@blueprint.get("/applications")
def list_applications() -> str:
    """Waiting applications are listed oldest first, and reviewed ones latest decision first."""
    listing = fetch_listing(
        select(ShopperApplication)
        .join(ShopperApplication.user)
        .options(contains_eager(ShopperApplication.user))
        .order_by(
            ShopperApplication.reviewed_at.desc(),
            ShopperApplication.submitted_at,
            ShopperApplication.id,
        ),
        match_user,
        {
            "waiting": IS_WAITING_APPLICATION,
            "approved": ShopperApplication.status == ApplicationStatus.APPROVED,
            "rejected": ShopperApplication.status == ApplicationStatus.REJECTED,
        },
    )
    return render_template(
        "admin/application_list.html",
        listing=listing,
        flags_by_id=get_flags_by_id(listing.page.items),
    )


@blueprint.get("/applications/<uuid:application_id>")
def show_application(application_id: UUID) -> str:
    application = approvals.get_reviewable_application(application_id)
    record_audit(AuditAction.VIEWED_APPLICATION, application_id)
    related_applications = list_related_applications([application])
    return render_template(
        "admin/application.html",
        application=application,
        age=application.dob and calculate_age(application.dob),
        photo_ids=get_photo_ids(application),
        flags=list_flags(application, related_applications),
        related_applications=[row for row in related_applications if row is not application],
        rejection_form=get_form(RejectionForm),
        question_count=get_settings().assessment_question_count,
        reapply_delay_days=get_settings().reapply_delay_days,
    )


@blueprint.get("/applications/<uuid:application_id>/photos/<photo_name>")
def get_identity_photo(application_id: UUID, photo_name: str) -> Response:
    media_id = get_photo_ids(approvals.get_reviewable_application(application_id)).get(photo_name)
    if media_id is None:
        abort(404)
    record_audit(AuditAction.VIEWED_IDENTITY_PHOTO, application_id, photo_name)
    return build_image_response(db.session.get_one(Media, media_id), ImageSize.FULL)


@blueprint.post("/applications/<uuid:application_id>/approve")
@handle_action(
    AuditAction.APPROVED_APPLICATION,
    "Application approved. The applicant has been notified.",
    page=show_application,
    success_endpoint=".list_applications",
)
def approve_application(application_id: UUID) -> None:
    approvals.approve_application(approvals.lock_submitted_application(application_id))


@blueprint.post("/applications/<uuid:application_id>/reject")
@handle_action(
    AuditAction.REJECTED_APPLICATION,
    "Application rejected. The applicant has been notified.",
    page=show_application,
    form_class=RejectionForm,
    success_endpoint=".list_applications",
)
def reject_application(application_id: UUID, form: RejectionForm) -> None:
    application = approvals.lock_submitted_application(application_id)
    approvals.reject_application(application, form.note.data)
