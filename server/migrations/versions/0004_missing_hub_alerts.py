"""Alerts for a Nursery without a Hub, and the time at which cry alerts were turned on"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "nurseries", sa.Column("cry_alerts_since", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_table(
        "reported_missing_hubs",
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("reported_missing_hubs_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("nursery_id", name=op.f("reported_missing_hubs_pkey")),
    )
    # Otherwise the upgrade would alert for every Hub that was unpaired before it.
    op.execute(
        "INSERT INTO reported_missing_hubs SELECT id, created_at FROM nurseries"
        " WHERE cry_alerts_enabled"
        " AND NOT EXISTS (SELECT FROM hubs WHERE nursery_id = nurseries.id)"
    )


def downgrade() -> None:
    op.drop_table("reported_missing_hubs")
    op.drop_column("nurseries", "cry_alerts_since")
