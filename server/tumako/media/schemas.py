from apiflask import FileSchema
from apiflask.fields import File
from marshmallow import fields

from tumako.core.schemas import EnumField, RequestSchema, ResponseSchema
from tumako.media.models import ImageSize, MediaPurpose

IMAGE_SCHEMA = FileSchema(type="string", format="binary")


class MediaUploadSchema(RequestSchema):
    purpose = EnumField(MediaPurpose, required=True)
    file = File(required=True)


class MediaSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String()


class ImageQuerySchema(RequestSchema):
    size = EnumField(ImageSize, load_default=ImageSize.FULL)
