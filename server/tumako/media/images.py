"""Validates an upload and re-encodes it upright, without metadata."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from tumako.core.errors import InvalidInputError
from tumako.media.models import ImageSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Largest first: each size is reduced from the one before.
MAX_EDGE_PIXELS = {ImageSize.FULL: 1600, ImageSize.THUMBNAIL: 320}
JPEG_QUALITY = 72


class ImageTooLargeError(InvalidInputError):
    def __init__(self, max_pixels: int) -> None:
        message = f"file exceeds {max_pixels} pixels"
        super().__init__("image_too_large", message, field="file", max_pixels=max_pixels)


def encode_image_sizes(stream: IO[bytes], max_pixels: int) -> dict[ImageSize, bytes]:
    try:
        image = decode_image(stream, max_pixels)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_pixels) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "invalid_image", "file is not a complete JPEG, PNG or WebP image", field="file"
        ) from error
    contents = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
        contents[size] = buffer.getvalue()
    return contents


def decode_image(stream: IO[bytes], max_pixels: int) -> Image.Image:
    source = Image.open(stream, formats=ACCEPTED_FORMATS)
    if source.width * source.height > max_pixels:
        raise ImageTooLargeError(max_pixels)
    max_edge = MAX_EDGE_PIXELS[ImageSize.FULL]
    source.thumbnail((max_edge, max_edge))
    upright = ImageOps.exif_transpose(source).convert("RGBA")
    # Pasting onto a new canvas drops the metadata and turns transparency white.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    return canvas
