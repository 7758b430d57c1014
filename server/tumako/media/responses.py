from flask import Response

from tumako.media.models import ImageSize, Media
from tumako.media.storage import read_image

# For the OpenAPI file. A response declares the type of its size.
IMAGE_CONTENT_TYPE = "image/*"
CONTENT_TYPES = {ImageSize.FULL: "image/jpeg", ImageSize.THUMBNAIL: "image/webp"}


def build_image_response(media: Media, size: ImageSize) -> Response:
    """Serve an image whose reader the caller has already checked."""
    response = Response(read_image(media, size), content_type=CONTENT_TYPES[size])
    if media.is_public:
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
