from uuid import UUID

from flask import Response, request

from tumako.accounts.authentication import create_protected_blueprint, find_caller_id, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.core.blueprints import ApiBlueprint
from tumako.core.context import get_settings
from tumako.core.rate_limits import limiter
from tumako.core.schemas import Payload
from tumako.media import services
from tumako.media.models import Media
from tumako.media.responses import IMAGE_CONTENT_TYPE, build_image_response
from tumako.media.schemas import IMAGE_SCHEMA, ImageQuerySchema, MediaSchema, MediaUploadSchema

upload_blueprint = create_protected_blueprint("media_upload", __name__)
public_blueprint = ApiBlueprint("media", __name__)


@upload_blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = get_settings().image_max_bytes


@upload_blueprint.post("/media")
@limiter.limit(
    lambda: f"{get_settings().uploads_per_hour} per hour", key_func=lambda: str(get_caller_id())
)
@upload_blueprint.input(MediaUploadSchema, location="files")
@upload_blueprint.output(MediaSchema, status_code=201)
@make_idempotent(upload_blueprint, services.get_own_media)
def upload_media(files_data: Payload) -> Media:
    return services.store_image(get_caller_id(), files_data["purpose"], files_data["file"].stream)


@public_blueprint.get("/media/<uuid:media_id>")
@public_blueprint.input(ImageQuerySchema, location="query")
@public_blueprint.output(IMAGE_SCHEMA, content_type=IMAGE_CONTENT_TYPE)
def get_media(media_id: UUID, query_data: Payload) -> Response:
    media = services.get_readable_media(find_caller_id(), media_id)
    return build_image_response(media, **query_data)
