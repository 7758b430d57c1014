"""Drop the IP address digests of referral clicks"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # PostgreSQL also drops the two indexes that use the column.
    op.drop_column("referral_page_clicks", "ip_digest")


def downgrade() -> None:
    op.add_column("referral_page_clicks", sa.Column("ip_digest", sa.LargeBinary()))
    op.create_index("ix_referral_page_clicks_ip_digest", "referral_page_clicks", ["ip_digest"])
    op.create_index(
        "ix_referral_page_clicks_with_digest",
        "referral_page_clicks",
        ["created_at"],
        postgresql_where=sa.text("ip_digest IS NOT NULL"),
    )
