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
from tumako.media.models import ImageSize, MediaPurpose

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 72
# A thumbnail takes the first of these sizes at which it fits the byte limit of its purpose.
THUMBNAIL_EDGE_PIXELS = (320, 272, 232, 196, 160, 128, 96)
THUMBNAIL_QUALITY = 55
# Customer Home loads 6 logos and the visible product photos within 150 KB.
THUMBNAIL_MAX_BYTES = {MediaPurpose.STORE_LOGO: 3_000, MediaPurpose.PRODUCT_PHOTO: 8_000}
DEFAULT_THUMBNAIL_MAX_BYTES = 20_000
# JPEG's own limit. Resizing a longer, narrow PNG takes gigabytes for its filter coefficients.
MAX_SOURCE_EDGE_PIXELS = 65_535
# The WebP decoder holds several copies of the image, over 1 GB at 64 megapixels.
MAX_WEBP_PIXELS = 16_000_000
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


def encode_image_sizes(
    stream: IO[bytes], purpose: MediaPurpose, max_pixels: int
) -> dict[ImageSize, bytes]:
    try:
        is_small = run_blocking(partial(is_small_image, stream))
        with nullcontext() if is_small else hold_large_image_lock():
            return run_blocking(lambda: encode_sizes(decode_image(stream, max_pixels), purpose))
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


def encode_sizes(image: Image.Image, purpose: MediaPurpose) -> dict[ImageSize, bytes]:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    max_bytes = THUMBNAIL_MAX_BYTES.get(purpose, DEFAULT_THUMBNAIL_MAX_BYTES)
    return {
        ImageSize.FULL: buffer.getvalue(),
        ImageSize.THUMBNAIL: encode_thumbnail(image, max_bytes),
    }


def encode_thumbnail(image: Image.Image, max_bytes: int) -> bytes:
    """Reduce `image` in place until its WebP encoding is at most `max_bytes`."""
    for max_edge in THUMBNAIL_EDGE_PIXELS:
        image.thumbnail((max_edge, max_edge), Image.Resampling.LANCZOS)
        buffer = BytesIO()
        # method=2 takes half the CPU time of the default, for a file about 4% larger.
        image.save(buffer, "WEBP", quality=THUMBNAIL_QUALITY, method=2)
        if buffer.tell() <= max_bytes:
            break
    return buffer.getvalue()


def decode_image(stream: IO[bytes], max_pixels: int) -> Image.Image:
    source = Image.open(stream, formats=ACCEPTED_FORMATS)
    if source.format == "WEBP":
        max_pixels = min(max_pixels, MAX_WEBP_PIXELS)
    if source.width * source.height > max_pixels or max(source.size) > MAX_SOURCE_EDGE_PIXELS:
        raise ImageTooLargeError(max_pixels)
    source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    upright = ImageOps.exif_transpose(source).convert("RGBA")
    # Pasting onto a new canvas drops the metadata and turns transparency white.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    return canvas
