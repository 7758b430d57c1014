"""Routes that control the stand-ins."""

from datetime import timedelta
from typing import cast

from marshmallow import fields
from marshmallow.validate import Range

from dev.fakes import AdjustableClock, FakeSmsGateway
from tests.fakes.mobile_money import FakeMobileMoneyProvider, ProviderMode
from tumako.core.blueprints import ApiBlueprint
from tumako.core.context import get_gateways, get_now
from tumako.core.rate_limits import limiter
from tumako.core.schemas import EnumField, Payload, PhoneField, RequestSchema
from tumako.core.tasks import run_periodic_tasks
from tumako.gateways.interfaces import ProviderName

MAX_CLOCK_ADVANCE_SECONDS = 366 * 24 * 3600

blueprint = ApiBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class SmsQuerySchema(RequestSchema):
    phone = PhoneField()


class ProviderModeSchema(RequestSchema):
    mode = EnumField(ProviderMode, required=True)


class ClockAdvanceSchema(RequestSchema):
    seconds = fields.Integer(required=True, validate=Range(0, MAX_CLOCK_ADVANCE_SECONDS))


def get_fake_provider() -> FakeMobileMoneyProvider:
    return cast(FakeMobileMoneyProvider, get_gateways().mobile_money[ProviderName.MTN])


def get_adjustable_clock() -> AdjustableClock:
    return cast(AdjustableClock, get_gateways().clock)


@blueprint.get("/sms")
@blueprint.input(SmsQuerySchema, location="query")
def list_sms_messages(query_data: Payload) -> Payload:
    return {"messages": cast(FakeSmsGateway, get_gateways().sms).list_messages(**query_data)}


@blueprint.get("/mobile-money")
def get_provider_mode() -> Payload:
    return {"mode": get_fake_provider().get_mode()}


@blueprint.put("/mobile-money")
@blueprint.input(ProviderModeSchema)
def set_provider_mode(json_data: Payload) -> Payload:
    get_fake_provider().set_mode(json_data["mode"])
    return json_data


@blueprint.post("/clock/advance")
@blueprint.input(ClockAdvanceSchema)
def advance_clock(json_data: Payload) -> Payload:
    clock = get_adjustable_clock()
    clock.set_offset(clock.get_offset() + timedelta(**json_data))
    # Rate limit windows run on real time.
    limiter.reset()
    run_periodic_tasks()
    return {"now": get_now().isoformat()}
