"""Add wallet subtotals"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "wallet_subtotals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount_ngwee", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wallet_subtotals_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallet_subtotals")),
    )
    op.add_column(
        "wallet_txns",
        sa.Column("is_in_subtotal", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_wallet_txns_due_for_subtotal",
        "wallet_txns",
        ["user_id"],
        postgresql_where=sa.text("NOT is_in_subtotal AND status = 'available'"),
    )


def downgrade() -> None:
    op.drop_column("wallet_txns", "is_in_subtotal")
    op.drop_table("wallet_subtotals")
