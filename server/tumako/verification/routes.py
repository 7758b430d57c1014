from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.core.schemas import Payload
from tumako.verification import applications, assessment
from tumako.verification.models import AssessmentAttempt, ShopperApplication
from tumako.verification.schemas import (
    ApplicationInputSchema,
    AssessmentAnswersSchema,
    AssessmentAttemptSchema,
    AssessmentResultSchema,
    VerificationSchema,
)

blueprint = create_protected_blueprint("verification", __name__)


@blueprint.get("/verification")
@blueprint.output(VerificationSchema)
def get_verification() -> Payload:
    return applications.get_verification(get_caller_id())


@blueprint.post("/verification/applications")
@blueprint.input(ApplicationInputSchema)
@blueprint.output(VerificationSchema, status_code=201)
@make_idempotent(blueprint, lambda user_id, _application_id: applications.get_verification(user_id))
def submit_application(json_data: Payload) -> ShopperApplication:
    """Apply as a shopper, as a courier or for the badge. Send `identity` if it is required."""
    return applications.submit_application(get_caller_id(), **json_data)


@blueprint.post("/verification/assessments")
@blueprint.output(AssessmentAttemptSchema)
def start_assessment() -> AssessmentAttempt:
    """Start an attempt at the shopper assessment, or resume the open one."""
    return assessment.start_attempt(get_caller_id())


@blueprint.put("/verification/assessments/<uuid:attempt_id>/answers")
@blueprint.input(AssessmentAnswersSchema)
@blueprint.output(AssessmentResultSchema)
def submit_assessment(attempt_id: UUID, json_data: Payload) -> Payload:
    """Mark an attempt. A repeat returns the first result."""
    attempt = assessment.mark_attempt(get_caller_id(), attempt_id, **json_data)
    return {
        "score": attempt.score,
        "is_passed": attempt.is_passed,
        "missed_topics": attempt.missed_topics,
        "verification": applications.get_verification(get_caller_id()),
    }
