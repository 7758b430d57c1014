"""Add search and distance functions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # A trusted extension: the database's owner can create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # The haversine formula. The earthdistance extension would need a superuser.
    op.execute("""
        CREATE FUNCTION distance_meters(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
        RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN 2 * 6371000 * asin(sqrt(least(1,
            sin(radians(lat2 - lat1) / 2) ^ 2
            + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
        )))
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION distance_meters")
    op.execute("DROP EXTENSION pg_trgm")
