"""Public routes that belong to no feature."""

from marshmallow import fields

from tumako.core.availability import ping_services
from tumako.core.blueprints import ApiBlueprint
from tumako.core.context import get_now, get_settings
from tumako.core.neighbourhoods import NEIGHBOURHOODS
from tumako.core.schemas import Payload, ResponseSchema

blueprint = ApiBlueprint("system", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


class NeighbourhoodSchema(ResponseSchema):
    name = fields.String()
    lat = fields.Float()
    lng = fields.Float()


class ServerConfigSchema(ResponseSchema):
    """The settings that the app shows or validates against."""

    server_time = fields.DateTime()
    neighbourhoods = fields.List(fields.Nested(NeighbourhoodSchema))
    support_phone = fields.String()
    support_email = fields.String()
    request_max_item_count = fields.Integer()
    budget_cap_min_ngwee = fields.Integer()
    budget_cap_max_ngwee = fields.Integer()
    delivery_max_distance_meters = fields.Integer()
    offer_radius_meters = fields.Integer()
    withdrawal_min_ngwee = fields.Integer()
    withdrawal_daily_max_ngwee = fields.Integer()


@blueprint.get("/health")
@blueprint.output(HealthSchema)
def get_health() -> Payload:
    return {"status": "ok"}


@blueprint.get("/ready")
@blueprint.output(HealthSchema)
def get_readiness() -> Payload:
    """Respond with 503 unless PostgreSQL and Redis answer."""
    ping_services()
    return {"status": "ok"}


@blueprint.get("/config")
@blueprint.output(ServerConfigSchema)
def get_config() -> Payload:
    neighbourhoods = [{"name": name, **point._asdict()} for name, point in NEIGHBOURHOODS.items()]
    return {**dict(get_settings()), "server_time": get_now(), "neighbourhoods": neighbourhoods}
