from flask import Response

from tumako.media.models import ImageSize, Media
from tumako.media.storage import read_image

IMAGE_CONTENT_TYPE = "image/jpeg"


def build_image_response(media: Media, size: ImageSize) -> Response:
    """Serve an image whose reader the caller has already checked."""
    response = Response(read_image(media, size), content_type=IMAGE_CONTENT_TYPE)
    if media.is_public:
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
