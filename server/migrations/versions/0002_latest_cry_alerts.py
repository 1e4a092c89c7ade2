"""Store the time of each Nursery's latest cry alert"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "latest_cry_alerts",
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("latest_cry_alerts_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("nursery_id", name=op.f("latest_cry_alerts_pkey")),
    )


def downgrade() -> None:
    op.drop_table("latest_cry_alerts")
