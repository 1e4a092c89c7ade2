"""Baseline"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("email_codes_pkey")),
    )
    op.create_table(
        "platform_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("platform_nonces_pkey")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("rate_limit_counters_pkey")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "apple_grants",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("apple_grants_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("subject", name=op.f("apple_grants_pkey")),
    )
    op.create_index(op.f("apple_grants_user_id_idx"), "apple_grants", ["user_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "monthly", "lifetime", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.CheckConstraint("credits >= 0", name=op.f("entitlements_credits_check")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("entitlements_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("entitlements_pkey")),
    )
    op.create_table(
        "nurseries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fade_sec", sa.Integer(), nullable=False),
        sa.Column("volume_limit", sa.Double(), nullable=False),
        sa.Column("auto_soothe_enabled", sa.Boolean(), nullable=False),
        sa.Column("go_to_sound_id", sa.Text(), nullable=True),
        sa.Column("cry_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "cry_sensitivity",
            sa.Enum("low", "med", "high", name="crysensitivity", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("insights_enabled", sa.Boolean(), nullable=False),
        sa.Column("insights_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("nurseries_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("nurseries_pkey")),
    )
    op.create_index(
        op.f("nurseries_go_to_sound_id_idx"), "nurseries", ["go_to_sound_id"], unique=False
    )
    op.create_index(op.f("nurseries_owner_id_idx"), "nurseries", ["owner_id"], unique=False)
    op.create_table(
        "platform_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("platform_identities_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("platform_identities_pkey")),
    )
    op.create_index(
        op.f("platform_identities_user_id_idx"), "platform_identities", ["user_id"], unique=False
    )
    op.create_table(
        "sounds",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("subtitle", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "noise",
                "comfort",
                "nature",
                "home",
                "travel",
                "lullaby",
                name="soundcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("sounds_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sounds_pkey")),
    )
    op.create_index(op.f("sounds_owner_id_idx"), "sounds", ["owner_id"], unique=False)
    op.create_table(
        "store_transactions",
        sa.Column(
            "store",
            sa.Enum("appStore", "googlePlay", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "plus_monthly",
                "plus_lifetime",
                "credits_5",
                "credits_20",
                "credits_50",
                name="productid",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("granted_credits", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("store_transactions_user_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("store_transactions_pkey")),
    )
    op.create_index(
        op.f("store_transactions_next_poll_at_idx"),
        "store_transactions",
        ["next_poll_at"],
        unique=False,
    )
    op.create_index(
        op.f("store_transactions_purchase_id_idx"),
        "store_transactions",
        ["purchase_id"],
        unique=False,
    )
    op.create_index(
        op.f("store_transactions_user_id_idx"), "store_transactions", ["user_id"], unique=False
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("sent", "acked", "failed", name="commandstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalidRequest",
                "unauthenticated",
                "forbidden",
                "notFound",
                "methodNotAllowed",
                "payloadTooLarge",
                "rateLimited",
                "internalError",
                "serviceUnavailable",
                "emailCodeInvalid",
                "emailCodeExpired",
                "emailCodeAttemptsExceeded",
                "emailDeliveryFailed",
                "idTokenInvalid",
                "platformEmailUnverified",
                "platformNotConfigured",
                "receiptInvalid",
                "purchasePending",
                "purchaseOwnedByAnotherAccount",
                "storeUnavailable",
                "storeNotConfigured",
                "nurseryNotFound",
                "ownerRequired",
                "nurseryLimitReached",
                "nurseryHasHub",
                "inviteInvalid",
                "inviteCodeTaken",
                "inviteAlreadyUsed",
                "inviteLimitReached",
                "alreadyMember",
                "memberLimitReached",
                "joinLimitReached",
                "ownerCannotLeave",
                "pairingCodeInvalid",
                "pairingCodeExpired",
                "pairingCodeTaken",
                "pairingClaimPending",
                "pairingClaimClosed",
                "hubAlreadyPaired",
                "hubNotPaired",
                "hubUnreachable",
                "timerLocked",
                "commandIdConflict",
                "commandExpired",
                "nothingPlaying",
                "addTimeInAllNight",
                "timerLimitReached",
                "soundNotFound",
                "playbackFailed",
                "routineNotFound",
                "routineLimitReached",
                "musicLocked",
                "musicNeedsPhone",
                "musicNotAuthorized",
                "musicUnavailable",
                "noCredits",
                "soundLimitReached",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("commands_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("commands_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("commands_pkey")),
    )
    op.create_index(op.f("commands_nursery_id_idx"), "commands", ["nursery_id"], unique=False)
    op.create_index(op.f("commands_user_id_idx"), "commands", ["user_id"], unique=False)
    op.create_table(
        "generation_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mood", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "done", "failed", name="generationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("sound_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sound_id"],
            ["sounds.id"],
            name=op.f("generation_jobs_sound_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("generation_jobs_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("generation_jobs_pkey")),
    )
    op.create_index(
        op.f("generation_jobs_sound_id_idx"), "generation_jobs", ["sound_id"], unique=False
    )
    op.create_index(op.f("generation_jobs_status_idx"), "generation_jobs", ["status"], unique=False)
    op.create_index(
        op.f("generation_jobs_user_id_idx"), "generation_jobs", ["user_id"], unique=False
    )
    op.create_table(
        "hubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nursery_id", sa.Uuid(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("phone", "tablet", name="hubplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_announced_online", sa.Boolean(), nullable=False),
        sa.Column(
            "heartbeat", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "playback", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("reported_revision", sa.BigInteger(), nullable=False),
        sa.Column("published_revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["nursery_id"], ["nurseries.id"], name=op.f("hubs_nursery_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("hubs_pkey")),
        sa.UniqueConstraint("nursery_id", name=op.f("hubs_nursery_id_key")),
    )
    op.create_table(
        "insight_events",
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "playStart",
                "playStop",
                "cryAlert",
                name="insighteventtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "detail", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("insight_events_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("nursery_id", "id", name=op.f("insight_events_pkey")),
    )
    op.create_index(op.f("insight_events_at_idx"), "insight_events", ["at"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("invites_created_by_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("invites_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("invites_used_by_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("invites_pkey")),
        sa.UniqueConstraint("code", name=op.f("invites_code_key")),
    )
    op.create_index(op.f("invites_created_by_idx"), "invites", ["created_by"], unique=False)
    op.create_index(op.f("invites_nursery_id_idx"), "invites", ["nursery_id"], unique=False)
    op.create_index(op.f("invites_used_by_idx"), "invites", ["used_by"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "caregiver", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("memberships_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("memberships_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("nursery_id", "user_id", name=op.f("memberships_pkey")),
    )
    op.create_index(op.f("memberships_user_id_idx"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "routines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nursery_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sound_id", sa.Text(), nullable=False),
        sa.Column("volume", sa.Double(), nullable=False),
        sa.Column("timer_min", sa.Integer(), nullable=True),
        sa.Column("all_night", sa.Boolean(), nullable=False),
        sa.Column("fade_sec", sa.Integer(), nullable=False),
        sa.Column("is_quick", sa.Boolean(), nullable=False),
        sa.Column("light_brightness", sa.Double(), nullable=True),
        sa.Column(
            "schedule", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("routines_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("routines_pkey")),
    )
    op.create_index(
        "routines_is_quick_key",
        "routines",
        ["nursery_id"],
        unique=True,
        postgresql_where=sa.text("is_quick"),
    )
    op.create_index(op.f("routines_nursery_id_idx"), "routines", ["nursery_id"], unique=False)
    op.create_index(op.f("routines_sound_id_idx"), "routines", ["sound_id"], unique=False)
    op.create_table(
        "battery_peaks",
        sa.Column("hub_id", sa.Uuid(), nullable=False),
        sa.Column("battery_pct", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["hub_id"], ["hubs.id"], name=op.f("battery_peaks_hub_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("hub_id", name=op.f("battery_peaks_pkey")),
    )
    op.create_table(
        "pairing_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("nursery_id", sa.Uuid(), nullable=True),
        sa.Column("nursery_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "linked",
                "awaitingConfirmation",
                "declined",
                "expired",
                name="claimstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hub_id"], ["hubs.id"], name=op.f("pairing_claims_hub_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["nursery_id"],
            ["nurseries.id"],
            name=op.f("pairing_claims_nursery_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("pairing_claims_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pairing_claims_pkey")),
    )
    op.create_index(op.f("pairing_claims_hub_id_idx"), "pairing_claims", ["hub_id"], unique=False)
    op.create_index(
        op.f("pairing_claims_nursery_id_idx"), "pairing_claims", ["nursery_id"], unique=False
    )
    op.create_index(op.f("pairing_claims_user_id_idx"), "pairing_claims", ["user_id"], unique=False)
    op.create_table(
        "pairing_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("hub_id", sa.Uuid(), nullable=False),
        sa.Column("network_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hub_id"], ["hubs.id"], name=op.f("pairing_codes_hub_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pairing_codes_pkey")),
        sa.UniqueConstraint("hub_id", name=op.f("pairing_codes_hub_id_key")),
    )
    op.create_table(
        "reported_faults",
        sa.Column("hub_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "cry",
                "hubOffline",
                "batteryLow",
                "microphoneLost",
                "test",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hub_id"], ["hubs.id"], name=op.f("reported_faults_hub_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("hub_id", "kind", name=op.f("reported_faults_pkey")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("user", "hub", "extension", name="sessionkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("hub_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, hub_id) = 1", name=op.f("sessions_subject_check")
        ),
        sa.ForeignKeyConstraint(
            ["hub_id"], ["hubs.id"], name=op.f("sessions_hub_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["sessions.id"], name=op.f("sessions_parent_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sessions_pkey")),
        sa.UniqueConstraint("parent_id", name=op.f("sessions_parent_id_key")),
    )
    op.create_index(op.f("sessions_hub_id_idx"), "sessions", ["hub_id"], unique=False)
    op.create_index(op.f("sessions_user_id_idx"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "device_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("device_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("device_tokens_pkey")),
    )
    op.create_index(op.f("device_tokens_token_idx"), "device_tokens", ["token"], unique=False)
    op.create_table(
        "open_sockets",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("open_sockets_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("open_sockets_pkey")),
    )
    op.create_index(
        op.f("open_sockets_session_id_idx"), "open_sockets", ["session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("open_sockets_session_id_idx"), table_name="open_sockets")
    op.drop_table("open_sockets")
    op.drop_index(op.f("device_tokens_token_idx"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("sessions_user_id_idx"), table_name="sessions")
    op.drop_index(op.f("sessions_hub_id_idx"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("reported_faults")
    op.drop_table("pairing_codes")
    op.drop_index(op.f("pairing_claims_user_id_idx"), table_name="pairing_claims")
    op.drop_index(op.f("pairing_claims_nursery_id_idx"), table_name="pairing_claims")
    op.drop_index(op.f("pairing_claims_hub_id_idx"), table_name="pairing_claims")
    op.drop_table("pairing_claims")
    op.drop_table("battery_peaks")
    op.drop_index(op.f("routines_sound_id_idx"), table_name="routines")
    op.drop_index(op.f("routines_nursery_id_idx"), table_name="routines")
    op.drop_index(
        "routines_is_quick_key", table_name="routines", postgresql_where=sa.text("is_quick")
    )
    op.drop_table("routines")
    op.drop_index(op.f("memberships_user_id_idx"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("invites_used_by_idx"), table_name="invites")
    op.drop_index(op.f("invites_nursery_id_idx"), table_name="invites")
    op.drop_index(op.f("invites_created_by_idx"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("insight_events_at_idx"), table_name="insight_events")
    op.drop_table("insight_events")
    op.drop_table("hubs")
    op.drop_index(op.f("generation_jobs_user_id_idx"), table_name="generation_jobs")
    op.drop_index(op.f("generation_jobs_status_idx"), table_name="generation_jobs")
    op.drop_index(op.f("generation_jobs_sound_id_idx"), table_name="generation_jobs")
    op.drop_table("generation_jobs")
    op.drop_index(op.f("commands_user_id_idx"), table_name="commands")
    op.drop_index(op.f("commands_nursery_id_idx"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(op.f("store_transactions_user_id_idx"), table_name="store_transactions")
    op.drop_index(op.f("store_transactions_purchase_id_idx"), table_name="store_transactions")
    op.drop_index(op.f("store_transactions_next_poll_at_idx"), table_name="store_transactions")
    op.drop_table("store_transactions")
    op.drop_index(op.f("sounds_owner_id_idx"), table_name="sounds")
    op.drop_table("sounds")
    op.drop_index(op.f("platform_identities_user_id_idx"), table_name="platform_identities")
    op.drop_table("platform_identities")
    op.drop_index(op.f("nurseries_owner_id_idx"), table_name="nurseries")
    op.drop_index(op.f("nurseries_go_to_sound_id_idx"), table_name="nurseries")
    op.drop_table("nurseries")
    op.drop_table("entitlements")
    op.drop_index(op.f("apple_grants_user_id_idx"), table_name="apple_grants")
    op.drop_table("apple_grants")
    op.drop_table("users")
    op.drop_table("rate_limit_counters")
    op.drop_table("platform_nonces")
    op.drop_table("email_codes")
