"""Index store positions for nearest-neighbour search"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # Mercator has the same scale in every direction, so nearby points sort as on the ground.
    op.execute("""
        CREATE FUNCTION mercator_point(lat float8, lng float8)
        RETURNS point LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN point(radians(lng), asinh(tan(radians(lat))))
    """)
    op.execute("CREATE INDEX ix_stores_position ON stores USING gist (mercator_point(lat, lng))")


def downgrade() -> None:
    op.execute("DROP INDEX ix_stores_position")
    op.execute("DROP FUNCTION mercator_point")
