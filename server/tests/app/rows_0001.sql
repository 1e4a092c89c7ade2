-- Rows as revision 0001 stored them, for the tables that later revisions change or read.

INSERT INTO users (id, email, display_name, created_at)
VALUES ('00000000-0000-0000-0000-000000000001', 'owner@example.com', 'owner', '2030-01-15 20:00Z');

INSERT INTO entitlements (user_id, tier, credits)
VALUES ('00000000-0000-0000-0000-000000000001', 'lifetime', 20);

INSERT INTO nurseries (
    id, name, owner_id, fade_sec, volume_limit, auto_soothe_enabled, cry_alerts_enabled,
    cry_sensitivity, insights_enabled, created_at
)
SELECT nursery.id::uuid, name, users.id, 60, 1, false, true, 'med', false, created_at
FROM users, (
    VALUES
        ('00000000-0000-0000-0000-000000000002', 'Paired'),
        ('00000000-0000-0000-0000-000000000003', 'Unpaired')
) AS nursery (id, name);

INSERT INTO memberships (nursery_id, user_id, role, joined_at)
SELECT id, owner_id, 'owner', created_at FROM nurseries;

INSERT INTO hubs (
    id, nursery_id, platform, created_at, last_seen_at, is_announced_online, heartbeat,
    reported_revision, published_revision
)
SELECT
    gen_random_uuid(), id, 'phone', created_at, created_at, true,
    '{"batteryPct": 80, "charging": true, "output": "speaker", "isMuted": false}', -1, 0
FROM nurseries WHERE name = 'Paired';

INSERT INTO invites (id, code, nursery_id, created_by, expires_at, used_by)
SELECT gen_random_uuid(), code, id, owner_id, created_at + '48 hours', used_by::uuid
FROM nurseries, (
    VALUES ('KP7MW4XD', NULL), ('KP7MW4XE', '00000000-0000-0000-0000-000000000001')
) AS invite (code, used_by)
WHERE name = 'Paired';

INSERT INTO pairing_claims (id, hub_id, user_id, nursery_id, nursery_name, status, expires_at)
SELECT gen_random_uuid(), hubs.id, owner_id, nursery_id, name, 'linked', hubs.created_at
FROM hubs JOIN nurseries ON nurseries.id = nursery_id;
