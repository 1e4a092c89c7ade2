"""Repeatable redemptions and claims, and the refund polls"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("invites", sa.Column("redemption_id", sa.Uuid(), nullable=True))
    op.add_column("pairing_claims", sa.Column("code", sa.Text(), nullable=True))
    op.create_table(
        "refund_polls",
        sa.Column(
            "store",
            sa.Enum("appStore", "googlePlay", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("polled_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("store", name=op.f("refund_polls_pkey")),
    )


def downgrade() -> None:
    op.drop_table("refund_polls")
    op.drop_column("pairing_claims", "code")
    op.drop_column("invites", "redemption_id")
