from typing import Literal

from alembic import context

from tumako.core.database import Base, db
from tumako.core.encryption import EncryptedText


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write an encrypted column as its storage type, so that migrations import no app code."""
    return "sa.LargeBinary()" if isinstance(item, EncryptedText) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
