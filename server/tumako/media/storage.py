"""Image files in the media directory. Private ones are encrypted."""

import os
from pathlib import Path

from tumako.core.context import get_settings, run_blocking
from tumako.core.encryption import get_cipher
from tumako.media.models import ImageSize, Media


def get_image_path(media: Media, size: ImageSize) -> Path:
    return get_settings().media_directory / media.id.hex[:2] / f"{media.id.hex}-{size}"


def get_temporary_path(media: Media, size: ImageSize) -> Path:
    return get_image_path(media, size).with_suffix(".tmp")


def write_durably(path: Path, content: bytes) -> None:
    """Flush to disk, so that a power failure cannot leave a committed row with an empty file."""
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        run_blocking(lambda: os.fsync(file.fileno()))


def write_image(media: Media, size: ImageSize, content: bytes) -> None:
    path = get_image_path(media, size)
    path.parent.mkdir(parents=True, exist_ok=True)
    write_durably(path, content if media.is_public else get_cipher().encrypt(content))


def read_image(media: Media, size: ImageSize) -> bytes:
    content = get_image_path(media, size).read_bytes()
    return content if media.is_public else get_cipher().decrypt(content)


def reencrypt_image(media: Media, size: ImageSize) -> None:
    """Replace the file atomically, so that neither a reader nor a crash sees half of it."""
    path, temporary_path = get_image_path(media, size), get_temporary_path(media, size)
    write_durably(temporary_path, get_cipher().rotate(path.read_bytes()))
    temporary_path.replace(path)


def delete_images(media: Media) -> None:
    for size in ImageSize:
        get_image_path(media, size).unlink(missing_ok=True)
        get_temporary_path(media, size).unlink(missing_ok=True)
