"""Validates an upload and re-encodes it upright, without metadata."""

from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from functools import partial
from io import BytesIO
from threading import Lock
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from tumako.core.context import run_blocking
from tumako.core.errors import InvalidInputError, UnavailableError
from tumako.media.models import ImageSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Largest first: each size is reduced from the one before.
MAX_EDGE_PIXELS = {ImageSize.FULL: 1600, ImageSize.THUMBNAIL: 320}
JPEG_QUALITY = 72
# JPEG's own limit. Resizing a longer, narrow PNG takes gigabytes for its filter coefficients.
MAX_SOURCE_EDGE_PIXELS = 65_535
# Decoding takes up to 16 bytes a pixel, so a process decodes one image above this size at a time.
# The app reduces its photos to less.
LARGE_IMAGE_PIXELS = 3_000_000
# Short, because a waiting request holds a database connection.
LARGE_IMAGE_WAIT_SECONDS = 3

large_image_lock = Lock()


class ImageTooLargeError(InvalidInputError):
    def __init__(self, max_pixels: int) -> None:
        message = f"file exceeds {max_pixels} pixels, or {MAX_SOURCE_EDGE_PIXELS} along one edge"
        super().__init__("image_too_large", message, field="file", max_pixels=max_pixels)


def encode_image_sizes(stream: IO[bytes], max_pixels: int) -> dict[ImageSize, bytes]:
    try:
        is_small = run_blocking(partial(is_small_image, stream))
        with nullcontext() if is_small else hold_large_image_lock():
            return run_blocking(lambda: encode_jpegs(decode_image(stream, max_pixels)))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_pixels) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "invalid_image", "file is not a complete JPEG, PNG or WebP image", field="file"
        ) from error


@contextmanager
def hold_large_image_lock() -> Iterator[None]:
    if not large_image_lock.acquire(timeout=LARGE_IMAGE_WAIT_SECONDS):
        message = f"Another image of over {LARGE_IMAGE_PIXELS} pixels is being decoded"
        raise UnavailableError("service_unavailable", message)
    try:
        yield
    finally:
        large_image_lock.release()


def is_small_image(stream: IO[bytes]) -> bool:
    """Any WebP counts as large, because merely opening one allocates its canvas."""
    try:
        header = Image.open(stream, formats=("JPEG", "PNG"))
    except UnidentifiedImageError:
        return False
    return header.width * header.height <= LARGE_IMAGE_PIXELS


def encode_jpegs(image: Image.Image) -> dict[ImageSize, bytes]:
    contents = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
        contents[size] = buffer.getvalue()
    return contents


def decode_image(stream: IO[bytes], max_pixels: int) -> Image.Image:
    source = Image.open(stream, formats=ACCEPTED_FORMATS)
    if source.width * source.height > max_pixels or max(source.size) > MAX_SOURCE_EDGE_PIXELS:
        raise ImageTooLargeError(max_pixels)
    max_edge = MAX_EDGE_PIXELS[ImageSize.FULL]
    source.thumbnail((max_edge, max_edge))
    upright = ImageOps.exif_transpose(source).convert("RGBA")
    # Pasting onto a new canvas drops the metadata and turns transparency white.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    return canvas
