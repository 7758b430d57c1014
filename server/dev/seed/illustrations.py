"""Composes sample pictures from the Fluent 3D illustrations that npm installs."""

from enum import StrEnum
from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image

from tumako.media.models import MediaPurpose
from tumako.media.services import store_image

ASSET_DIRECTORY = Path(__file__).parents[3] / "node_modules/@lobehub/fluent-emoji-3d/assets"
BAGS_ASSET = "1f6cd-fe0f"
CANVAS_PIXELS = 400


class Tint(StrEnum):
    RED = "#FDEEEE"
    AMBER = "#FEF5DF"
    GREEN = "#E3F6EC"
    BLUE = "#EDF4FF"
    VIOLET = "#F4EEFF"


def store_illustration(
    owner_id: UUID, purpose: MediaPurpose, asset_name: str, tint: Tint, rotation_degrees: int = 0
) -> UUID:
    """Upload the illustration `asset_name`, centred on `tint`, and return the media id."""
    illustration = Image.open(ASSET_DIRECTORY / f"{asset_name}.webp").convert("RGBA")
    illustration = illustration.rotate(rotation_degrees, Image.Resampling.BICUBIC, expand=True)
    canvas = Image.new("RGB", (CANVAS_PIXELS, CANVAS_PIXELS), tint)
    margin = (CANVAS_PIXELS - illustration.width) // 2
    canvas.paste(illustration, (margin, margin), illustration)
    buffer = BytesIO()
    canvas.save(buffer, "JPEG", quality=95)
    return store_image(owner_id, purpose, buffer).id
