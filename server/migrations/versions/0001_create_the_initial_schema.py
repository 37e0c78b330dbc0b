"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "platform_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("strava", "garmin", "wahoo", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("granted_scope", sa.Text(), nullable=False),
        sa.Column("encrypted_tokens", sa.LargeBinary(), nullable=True),
        sa.Column("revocation_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revocation_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_platform_grants")),
        sa.UniqueConstraint(
            "provider", "account_id", name=op.f("uq_platform_grants_provider_account_id")
        ),
    )
    op.create_index(
        op.f("ix_platform_grants_revocation_due_at"),
        "platform_grants",
        ["revocation_due_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_pauses",
        sa.Column(
            "provider",
            sa.Enum("strava", "garmin", "wahoo", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("resume_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("provider", name=op.f("pk_rate_limit_pauses")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_digest"), "sign_in_codes", ["email_digest"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("female", "male", name="sex", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "units",
            sa.Enum("metric", "imperial", name="units", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("sign_up_date", sa.Date(), nullable=False),
        sa.Column("seed_fitness", sa.Double(), nullable=False),
        sa.Column("disclaimer_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("ftp_w", sa.Double(), nullable=True),
        sa.Column("thr_hr", sa.Integer(), nullable=True),
        sa.Column("max_hr", sa.Integer(), nullable=True),
        sa.Column("recent_weekly_hours", sa.Double(), nullable=False),
        sa.Column("weekday_minutes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column(
            "preferred_target_mode",
            sa.Enum("power", "hr", "rpe", name="targetmode", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("strength_enabled", sa.Boolean(), nullable=False),
        sa.Column("max_hard_days", sa.Integer(), nullable=False),
        sa.Column("external_plan", sa.Boolean(), nullable=False),
        sa.Column("language_model_consent", sa.Boolean(), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_device_connection", sa.Boolean(), nullable=False),
        sa.CheckConstraint("cardinality(weekday_minutes) = 7", name=op.f("ck_users_weekday_count")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "authorization_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("strava", "garmin", "wahoo", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_digest", sa.Text(), nullable=True),
        sa.Column("ticket_digest", sa.Text(), nullable=True),
        sa.Column("encrypted_code", sa.LargeBinary(), nullable=False),
        sa.Column("granted_scope", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_authorization_attempts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_attempts")),
        sa.UniqueConstraint("state_digest", name=op.f("uq_authorization_attempts_state_digest")),
    )
    op.create_index(
        op.f("ix_authorization_attempts_user_id"),
        "authorization_attempts",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "availability_overrides",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("max_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_availability_overrides_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_availability_overrides")),
    )
    op.create_table(
        "calendar_entries",
        sa.Column("grant_id", sa.Uuid(), nullable=False),
        sa.Column("workout_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_date", sa.Date(), nullable=False),
        sa.Column("definition_id", sa.BigInteger(), nullable=True),
        sa.Column("schedule_id", sa.BigInteger(), nullable=True),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["grant_id"],
            ["platform_grants.id"],
            name=op.f("fk_calendar_entries_grant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("grant_id", "workout_id", name=op.f("pk_calendar_entries")),
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_feeds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("user_id", name=op.f("uq_calendar_feeds_user_id")),
    )
    op.create_table(
        "coach_threads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("quota_week", sa.Date(), nullable=True),
        sa.Column("quota_resets_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("used_message_count", sa.Integer(), nullable=False),
        sa.Column("last_insight_date", sa.Date(), nullable=True),
        sa.Column("memory_deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_coach_threads")),
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("strava", "garmin", "wahoo", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("grant_id", sa.Uuid(), nullable=False),
        sa.Column("can_import_rides", sa.Boolean(), nullable=False),
        sa.Column("can_send_workouts", sa.Boolean(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("caught_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("catch_up_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("calendar_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("import_failure_count", sa.Integer(), nullable=False),
        sa.Column("calendar_failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["grant_id"], ["platform_grants.id"], name=op.f("fk_connections_grant_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint("grant_id", name=op.f("uq_connections_grant_id")),
        sa.UniqueConstraint("user_id", "provider", name=op.f("uq_connections_user_id_provider")),
    )
    op.create_index(
        op.f("ix_connections_calendar_due_at"), "connections", ["calendar_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_connections_catch_up_due_at"), "connections", ["catch_up_due_at"], unique=False
    )
    op.create_table(
        "daily_fitness",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("fitness", sa.Double(), nullable=False),
        sa.Column("fatigue", sa.Double(), nullable=False),
        sa.Column("form", sa.Double(), nullable=False),
        sa.Column("load", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_fitness_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_daily_fitness")),
    )
    op.create_table(
        "day_cursors",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("open_date", sa.Date(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_day_cursors_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_day_cursors")),
    )
    op.create_index(op.f("ix_day_cursors_due_at"), "day_cursors", ["due_at"], unique=False)
    op.create_table(
        "device_sync_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_device_sync_requests_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_device_sync_requests")),
    )
    op.create_index(
        op.f("ix_device_sync_requests_requested_at"),
        "device_sync_requests",
        ["requested_at"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("A", "B", "C", name="priority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("race", "event", "club", name="eventkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "discipline",
            sa.Enum(
                "road_race",
                "criterium",
                "time_trial",
                "gran_fondo",
                "gravel",
                "climb",
                name="discipline",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column(
            "effort",
            sa.Enum("easy", "steady", "hard", name="clubeffort", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("repeats_weekly", sa.Boolean(), nullable=False),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_user_id_date"), "events", ["user_id", "date"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("encrypted_body", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_expires_at"),
        "idempotency_records",
        ["expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_idempotency_records_user_id"), "idempotency_records", ["user_id"], unique=False
    )
    op.create_table(
        "plan_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column(
            "origin",
            sa.Enum(
                "repair",
                "coach",
                "auto",
                "event",
                "voice",
                "rider",
                name="changeorigin",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "move",
                "shorten",
                "ease",
                "swap",
                "skip",
                "lighten_week",
                "availability",
                "override",
                "save_period",
                "remove_period",
                "save_event",
                "remove_event",
                "create_plan",
                "archive_plan",
                "extend_plan",
                "profile",
                "repair",
                "auto_ease",
                "progression",
                "race_week",
                name="changekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "applied",
                "declined",
                "undone",
                "superseded",
                name="changestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("cause", sa.Text(), nullable=True),
        sa.Column("edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("patch", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("trigger_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("needs_attention", sa.Boolean(), nullable=False),
        sa.Column("superseded_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_changes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_changes")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_plan_changes_user_id_deduplication_key")
        ),
    )
    op.create_index(
        "ix_plan_changes_unseen",
        "plan_changes",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("needs_attention"),
    )
    op.create_index(
        op.f("ix_plan_changes_user_id_created_at"),
        "plan_changes",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_plan_changes_user_id_sequence_number"),
        "plan_changes",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "ride_archives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "importing", "done", "failed", name="archivestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("file_count", sa.Integer(), nullable=True),
        sa.Column("processed_count", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ride_archives_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_archives")),
    )
    op.create_index(
        op.f("ix_ride_archives_status_updated_at"),
        "ride_archives",
        ["status", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ride_archives_user_id_created_at"),
        "ride_archives",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "active",
                "cancelled",
                "grace",
                "on_hold",
                "expired",
                "refunded",
                name="subscriptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "threshold_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ftp_w", "thr_hr", "weight_kg", name="thresholdkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("value", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_threshold_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threshold_entries")),
    )
    op.create_index(
        op.f("ix_threshold_entries_user_id"), "threshold_entries", ["user_id"], unique=False
    )
    op.create_table(
        "unavailable_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "ill", "injured", "away", name="unavailablereason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "start_date <= end_date", name=op.f("ck_unavailable_periods_date_order")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_unavailable_periods_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unavailable_periods")),
        sa.UniqueConstraint(
            "user_id",
            "end_date",
            "start_date",
            "reason",
            name=op.f("uq_unavailable_periods_user_id_end_date_start_date_reason"),
        ),
    )
    op.create_table(
        "voice_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("month_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("allowance_s", sa.Integer(), nullable=False),
        sa.Column("seconds_used", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("metered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_heartbeat", sa.Boolean(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recap", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "seconds_used BETWEEN 0 AND allowance_s", name=op.f("ck_voice_calls_within_allowance")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_voice_calls_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voice_calls")),
    )
    op.create_index(
        op.f("ix_voice_calls_user_id"),
        "voice_calls",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_voice_calls_user_id_month"), "voice_calls", ["user_id", "month"], unique=False
    )
    op.create_table(
        "event_routes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("elevation_gain_m", sa.Double(), nullable=True),
        sa.Column("compressed_altitudes", sa.LargeBinary(), nullable=False),
        sa.Column("waypoints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_routes_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_routes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_event_routes")),
    )
    op.create_index(op.f("ix_event_routes_user_id"), "event_routes", ["user_id"], unique=False)
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("goal_event_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "archived", name="planstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_next_goal_dismissed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_plans_date_order")),
        sa.ForeignKeyConstraint(
            ["goal_event_id"],
            ["events.id"],
            name=op.f("fk_plans_goal_event_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_goal_event_id"), "plans", ["goal_event_id"], unique=False)
    op.create_index(op.f("ix_plans_user_id_status"), "plans", ["user_id", "status"], unique=False)
    op.create_table(
        "ride_archive_chunks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("archive_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["archive_id"],
            ["ride_archives.id"],
            name=op.f("fk_ride_archive_chunks_archive_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_ride_archive_chunks_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("archive_id", "index", name=op.f("pk_ride_archive_chunks")),
    )
    op.create_index(
        op.f("ix_ride_archive_chunks_user_id"), "ride_archive_chunks", ["user_id"], unique=False
    )
    op.create_table(
        "ride_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("file_url", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_ride_imports_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ride_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_imports")),
        sa.UniqueConstraint(
            "connection_id", "external_id", name=op.f("uq_ride_imports_connection_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_ride_imports_connection_id_due_at"),
        "ride_imports",
        ["connection_id", "due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_ride_imports_user_id"), "ride_imports", ["user_id"], unique=False)
    op.create_table(
        "workouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("structure_key", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("planned_load", sa.Double(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "done",
                "missed",
                "skipped",
                "moved",
                name="workoutstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_key", sa.Boolean(), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("moved_from", sa.Date(), nullable=True),
        sa.Column(
            "device_sync_state",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "off",
                name="devicesyncstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("manual_ride_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_workouts_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workouts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workouts")),
    )
    op.create_index(op.f("ix_workouts_plan_id"), "workouts", ["plan_id"], unique=False)
    op.create_index(op.f("ix_workouts_user_id_date"), "workouts", ["user_id", "date"], unique=False)
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("custom_name", sa.Text(), nullable=True),
        sa.Column("rpe", sa.Integer(), nullable=True),
        sa.Column("is_power_excluded", sa.Boolean(), nullable=False),
        sa.Column("is_ftp_prompt_dismissed", sa.Boolean(), nullable=False),
        sa.Column("workout_id", sa.Uuid(), nullable=True),
        sa.Column("avg_power", sa.Double(), nullable=True),
        sa.Column("max_power", sa.Double(), nullable=True),
        sa.Column("weighted_power", sa.Double(), nullable=True),
        sa.Column("work_kj", sa.Double(), nullable=True),
        sa.Column("avg_hr", sa.Double(), nullable=True),
        sa.Column("max_hr", sa.Double(), nullable=True),
        sa.Column("avg_cadence", sa.Double(), nullable=True),
        sa.Column("avg_temperature_c", sa.Double(), nullable=True),
        sa.Column("power_curve", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("fatigued_power_curve", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("ftp_w", sa.Double(), nullable=True),
        sa.Column("thr_hr", sa.Integer(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("intensity", sa.Double(), nullable=True),
        sa.Column("load", sa.Double(), nullable=False),
        sa.Column(
            "load_source",
            sa.Enum("power", "hr", "rpe", name="targetmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "zone_mode",
            sa.Enum("power", "hr", "rpe", name="targetmode", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("zone_times_s", sa.ARRAY(sa.Integer()), nullable=True),
        sa.Column("needs_rescoring", sa.Boolean(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "manual",
                "strava",
                "wahoo",
                "garmin",
                "player",
                "file",
                name="ridesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("elevation_gain_m", sa.Double(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("is_indoor", sa.Boolean(), nullable=False),
        sa.Column("is_power_estimated", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_rides_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workout_id"], ["workouts.id"], name=op.f("fk_rides_workout_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
    )
    op.create_index(
        op.f("ix_rides_user_id"),
        "rides",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("needs_rescoring"),
    )
    op.create_index(op.f("ix_rides_user_id_date"), "rides", ["user_id", "date"], unique=False)
    op.create_index(
        op.f("ix_rides_user_id_start_at"), "rides", ["user_id", "start_at"], unique=False
    )
    op.create_index(op.f("ix_rides_workout_id"), "rides", ["workout_id"], unique=False)
    op.create_table(
        "coach_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "coach", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "initiated_by",
            sa.Enum("user", "coach", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "question",
                "referral",
                "recap",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_unread", sa.Boolean(), nullable=False),
        sa.Column("is_spoken", sa.Boolean(), nullable=False),
        sa.Column("is_model_written", sa.Boolean(), nullable=False),
        sa.Column(
            "insight_kind",
            sa.Enum(
                "personal_best",
                "notable_ride",
                "missed_weekday",
                "hard_easy_days",
                "rising_rpe",
                name="insightkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sources", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("form_effect", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("answered_request", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("proposed_change_id", sa.Uuid(), nullable=True),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("voice_call_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["proposed_change_id"],
            ["plan_changes.id"],
            name=op.f("fk_coach_messages_proposed_change_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_coach_messages_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_messages_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voice_call_id"],
            ["voice_calls.id"],
            name=op.f("fk_coach_messages_voice_call_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_messages")),
    )
    op.create_index(
        op.f("ix_coach_messages_proposed_change_id"),
        "coach_messages",
        ["proposed_change_id"],
        unique=False,
    )
    op.create_index(op.f("ix_coach_messages_ride_id"), "coach_messages", ["ride_id"], unique=False)
    op.create_index(
        op.f("ix_coach_messages_user_id"),
        "coach_messages",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_unread"),
    )
    op.create_index(
        op.f("ix_coach_messages_user_id_insight_kind"),
        "coach_messages",
        ["user_id", "insight_kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coach_messages_user_id_sequence_number"),
        "coach_messages",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coach_messages_voice_call_id"), "coach_messages", ["voice_call_id"], unique=False
    )
    op.create_table(
        "personal_bests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("watts", sa.Double(), nullable=False),
        sa.Column("previous_watts", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_personal_bests_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_personal_bests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ride_id", "duration_s", name=op.f("pk_personal_bests")),
    )
    op.create_index(
        op.f("ix_personal_bests_user_id_date"), "personal_bests", ["user_id", "date"], unique=False
    )
    op.create_table(
        "ride_archive_files",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "imported",
                "duplicate",
                "skipped",
                "failed",
                name="fileoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("ride_id", sa.Uuid(), nullable=True),
        sa.Column("archive_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["archive_id"],
            ["ride_archives.id"],
            name=op.f("fk_ride_archive_files_archive_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"],
            ["rides.id"],
            name=op.f("fk_ride_archive_files_ride_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_ride_archive_files_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("archive_id", "index", name=op.f("pk_ride_archive_files")),
    )
    op.create_index(
        op.f("ix_ride_archive_files_ride_id"), "ride_archive_files", ["ride_id"], unique=False
    )
    op.create_index(
        op.f("ix_ride_archive_files_user_id"), "ride_archive_files", ["user_id"], unique=False
    )
    op.create_table(
        "ride_recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("has_power", sa.Boolean(), nullable=False),
        sa.Column("has_heart_rate", sa.Boolean(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "manual",
                "strava",
                "wahoo",
                "garmin",
                "player",
                "file",
                name="ridesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("elevation_gain_m", sa.Double(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("is_indoor", sa.Boolean(), nullable=False),
        sa.Column("is_power_estimated", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_ride_recordings_ride_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ride_recordings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_recordings")),
        sa.UniqueConstraint(
            "user_id",
            "source",
            "external_id",
            name=op.f("uq_ride_recordings_user_id_source_external_id"),
        ),
    )
    op.create_index(
        op.f("ix_ride_recordings_ride_id"), "ride_recordings", ["ride_id"], unique=False
    )
    op.create_index(
        op.f("ix_ride_recordings_user_id_start_at"),
        "ride_recordings",
        ["user_id", "start_at"],
        unique=False,
    )
    op.create_table(
        "memory_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "goal",
                "injury",
                "preference",
                "schedule",
                name="memorycategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["coach_messages.id"],
            name=op.f("fk_memory_items_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memory_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memory_items")),
    )
    op.create_index(
        op.f("ix_memory_items_message_id"), "memory_items", ["message_id"], unique=False
    )
    op.create_index(op.f("ix_memory_items_user_id"), "memory_items", ["user_id"], unique=False)
    op.create_table(
        "recording_samples",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recording_id", sa.Uuid(), nullable=False),
        sa.Column("compressed_streams", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["ride_recordings.id"],
            name=op.f("fk_recording_samples_recording_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recording_samples_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recording_id", name=op.f("pk_recording_samples")),
    )
    op.create_index(
        op.f("ix_recording_samples_user_id"), "recording_samples", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_recording_samples_user_id"), table_name="recording_samples")
    op.drop_table("recording_samples")
    op.drop_index(op.f("ix_memory_items_user_id"), table_name="memory_items")
    op.drop_index(op.f("ix_memory_items_message_id"), table_name="memory_items")
    op.drop_table("memory_items")
    op.drop_index(op.f("ix_ride_recordings_user_id_start_at"), table_name="ride_recordings")
    op.drop_index(op.f("ix_ride_recordings_ride_id"), table_name="ride_recordings")
    op.drop_table("ride_recordings")
    op.drop_index(op.f("ix_ride_archive_files_user_id"), table_name="ride_archive_files")
    op.drop_index(op.f("ix_ride_archive_files_ride_id"), table_name="ride_archive_files")
    op.drop_table("ride_archive_files")
    op.drop_index(op.f("ix_personal_bests_user_id_date"), table_name="personal_bests")
    op.drop_table("personal_bests")
    op.drop_index(op.f("ix_coach_messages_voice_call_id"), table_name="coach_messages")
    op.drop_index(op.f("ix_coach_messages_user_id_sequence_number"), table_name="coach_messages")
    op.drop_index(op.f("ix_coach_messages_user_id_insight_kind"), table_name="coach_messages")
    op.drop_index(
        op.f("ix_coach_messages_user_id"),
        table_name="coach_messages",
        postgresql_where=sa.text("is_unread"),
    )
    op.drop_index(op.f("ix_coach_messages_ride_id"), table_name="coach_messages")
    op.drop_index(op.f("ix_coach_messages_proposed_change_id"), table_name="coach_messages")
    op.drop_table("coach_messages")
    op.drop_index(op.f("ix_rides_workout_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_user_id_start_at"), table_name="rides")
    op.drop_index(op.f("ix_rides_user_id_date"), table_name="rides")
    op.drop_index(
        op.f("ix_rides_user_id"), table_name="rides", postgresql_where=sa.text("needs_rescoring")
    )
    op.drop_table("rides")
    op.drop_index(op.f("ix_workouts_user_id_date"), table_name="workouts")
    op.drop_index(op.f("ix_workouts_plan_id"), table_name="workouts")
    op.drop_table("workouts")
    op.drop_index(op.f("ix_ride_imports_user_id"), table_name="ride_imports")
    op.drop_index(
        op.f("ix_ride_imports_connection_id_due_at"),
        table_name="ride_imports",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_table("ride_imports")
    op.drop_index(op.f("ix_ride_archive_chunks_user_id"), table_name="ride_archive_chunks")
    op.drop_table("ride_archive_chunks")
    op.drop_index(op.f("ix_plans_user_id_status"), table_name="plans")
    op.drop_index(op.f("ix_plans_goal_event_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_event_routes_user_id"), table_name="event_routes")
    op.drop_table("event_routes")
    op.drop_index(op.f("ix_voice_calls_user_id_month"), table_name="voice_calls")
    op.drop_index(
        op.f("ix_voice_calls_user_id"),
        table_name="voice_calls",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("voice_calls")
    op.drop_table("unavailable_periods")
    op.drop_index(op.f("ix_threshold_entries_user_id"), table_name="threshold_entries")
    op.drop_table("threshold_entries")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_ride_archives_user_id_created_at"), table_name="ride_archives")
    op.drop_index(op.f("ix_ride_archives_status_updated_at"), table_name="ride_archives")
    op.drop_table("ride_archives")
    op.drop_index(op.f("ix_plan_changes_user_id_sequence_number"), table_name="plan_changes")
    op.drop_index(op.f("ix_plan_changes_user_id_created_at"), table_name="plan_changes")
    op.drop_index(
        "ix_plan_changes_unseen",
        table_name="plan_changes",
        postgresql_where=sa.text("needs_attention"),
    )
    op.drop_table("plan_changes")
    op.drop_index(op.f("ix_idempotency_records_user_id"), table_name="idempotency_records")
    op.drop_index(op.f("ix_idempotency_records_expires_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_events_user_id_date"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_device_sync_requests_requested_at"), table_name="device_sync_requests")
    op.drop_table("device_sync_requests")
    op.drop_index(op.f("ix_day_cursors_due_at"), table_name="day_cursors")
    op.drop_table("day_cursors")
    op.drop_table("daily_fitness")
    op.drop_index(op.f("ix_connections_catch_up_due_at"), table_name="connections")
    op.drop_index(op.f("ix_connections_calendar_due_at"), table_name="connections")
    op.drop_table("connections")
    op.drop_table("coach_threads")
    op.drop_table("calendar_feeds")
    op.drop_table("calendar_entries")
    op.drop_table("availability_overrides")
    op.drop_index(op.f("ix_authorization_attempts_user_id"), table_name="authorization_attempts")
    op.drop_table("authorization_attempts")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email_digest"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_pauses")
    op.drop_index(op.f("ix_platform_grants_revocation_due_at"), table_name="platform_grants")
    op.drop_table("platform_grants")
