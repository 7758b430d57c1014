from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tumako.core.database import Base, db


def test_migrations_produce_the_schema_that_the_models_declare():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
