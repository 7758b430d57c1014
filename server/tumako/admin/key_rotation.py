"""`flask encryption rotate`: re-encrypts every stored secret with the first of ENCRYPTION_KEYS."""

from collections.abc import Callable, Iterator, Sequence
from functools import partial
from typing import Any
from uuid import UUID

import click
from cryptography.fernet import InvalidToken
from flask import Blueprint
from sqlalchemy import Column, select, tuple_, update

from tumako.core.database import Base, db, run_in_transaction
from tumako.core.encryption import EncryptedText
from tumako.core.queries import lock_row
from tumako.media.models import PUBLIC_PURPOSES, ImageSize, Media
from tumako.media.storage import reencrypt_image
from tumako.verification.models import ShopperApplication
from tumako.verification.nrc import calculate_nrc_digest

# The name of one value or file, and the function that re-encrypts it.
Rotation = tuple[str, Callable[[], None]]

blueprint = Blueprint("encryption", __name__)


@blueprint.cli.command("rotate")
def rotate_encryption_key() -> None:
    """Re-encrypt all columns and private images. Safe to interrupt, repeat and run live."""
    rotated_count = failed_count = 0
    for name, reencrypt in iterate_rotations():
        try:
            with run_in_transaction():
                reencrypt()
            rotated_count += 1
        except (InvalidToken, OSError) as error:
            click.echo(f"{name}: {type(error).__name__}", err=True)
            failed_count += 1
    click.echo(f"Re-encrypted {rotated_count} values and files.")
    if failed_count:
        raise click.ClickException(f"{failed_count} failed. Keep every key in ENCRYPTION_KEYS.")


def list_encrypted_columns() -> list[Column[Any]]:
    columns = (column for table in Base.metadata.tables.values() for column in table.columns)
    return [column for column in columns if isinstance(column.type, EncryptedText)]


def iterate_rotations() -> Iterator[Rotation]:
    for column in list_encrypted_columns():
        statement = select(*column.table.primary_key).where(column.is_not(None))
        for primary_key in db.session.execute(statement).all():
            yield f"{column} {primary_key}", partial(reencrypt_value, column, primary_key)
    application_ids = select(ShopperApplication.id).where(
        ShopperApplication.nrc_digest.is_not(None)
    )
    for application_id in db.session.scalars(application_ids).all():
        yield f"NRC digest {application_id}", partial(recalculate_nrc_digest, application_id)
    private_ids = select(Media.id).where(Media.purpose.not_in(PUBLIC_PURPOSES))
    for media_id in db.session.scalars(private_ids).all():
        for size in ImageSize:
            yield f"media {media_id} {size}", partial(reencrypt_file, media_id, size)


def reencrypt_value(column: Column[Any], primary_key: Sequence[Any]) -> None:
    is_row = tuple_(*column.table.primary_key) == tuple(primary_key)
    text = db.session.scalar(select(column).where(is_row).with_for_update(key_share=True))
    db.session.execute(update(column.table).where(is_row).values({column: text}))


def recalculate_nrc_digest(application_id: UUID) -> None:
    application = lock_row(ShopperApplication, application_id)
    if application and application.nrc_number:
        application.nrc_digest = calculate_nrc_digest(application.nrc_number)


def reencrypt_file(media_id: UUID, size: ImageSize) -> None:
    # The lock keeps the rewrite from restoring a file that is being deleted.
    if media := lock_row(Media, media_id):
        reencrypt_image(media, size)
