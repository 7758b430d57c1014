from tumako.accounts import services, sessions, sign_in
from tumako.accounts.authentication import create_protected_blueprint, get_caller, get_caller_id
from tumako.accounts.models import User
from tumako.accounts.rate_limits import limit_codes_per_phone, limit_sign_ins_per_ip
from tumako.accounts.schemas import (
    CodeRequestSchema,
    CodeSentSchema,
    CodeVerificationSchema,
    SessionSchema,
    UserSchema,
)
from tumako.core.blueprints import ApiBlueprint
from tumako.core.context import get_settings
from tumako.core.schemas import Payload

public_blueprint = ApiBlueprint("sign_in", __name__)
blueprint = create_protected_blueprint("accounts", __name__)


@public_blueprint.post("/auth/request-code")
@limit_sign_ins_per_ip
@public_blueprint.input(CodeRequestSchema)
@public_blueprint.output(CodeSentSchema)
@limit_codes_per_phone
def request_code(json_data: Payload) -> Payload:
    sign_in.send_sign_in_code(json_data["phone"])
    return {**json_data, "resend_after_seconds": get_settings().sign_in_code_interval_seconds}


@public_blueprint.post("/auth/verify")
@limit_sign_ins_per_ip
@public_blueprint.input(CodeVerificationSchema)
@public_blueprint.output(SessionSchema)
def verify_code(json_data: Payload) -> Payload:
    user = sign_in.verify_sign_in_code(**json_data)
    return {"token": sessions.start_session(user.id), "user": user}


@blueprint.post("/auth/sign-out")
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    sessions.sign_out(get_caller())
    return ""


@blueprint.get("/me")
@blueprint.output(UserSchema)
def get_me() -> User:
    return services.get_user(get_caller_id())


@blueprint.put("/me/location-consent")
@blueprint.output(UserSchema)
def give_location_consent() -> User:
    return services.record_location_consent(get_caller_id())
