"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "email_verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_up",
                "sign_in",
                "password_reset",
                "google_link",
                name="verificationpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_verifications")),
    )
    op.create_index(op.f("ix_email_verifications_email"), "email_verifications", ["email"], unique=False)
    op.create_table(
        "sign_in_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sign_in_nonces")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("sex", sa.Enum("F", "M", "X", name="sex", native_enum=False, length=32), nullable=True),
        sa.Column("units", sa.Enum("km", "mi", name="units", native_enum=False, length=32), nullable=False),
        sa.Column("consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consent_withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("target_km", sa.Double(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_challenges_owner_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint("join_code", name=op.f("uq_challenges_join_code")),
    )
    op.create_index(op.f("ix_challenges_owner_id"), "challenges", ["owner_id"], unique=False)
    op.create_table(
        "platform_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_platform_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_platform_identities")),
    )
    op.create_index(op.f("ix_platform_identities_user_id"), "platform_identities", ["user_id"], unique=False)
    op.create_table(
        "races",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("folded_name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mode", sa.Enum("live", "virtual", name="racemode", native_enum=False, length=32), nullable=False),
        sa.Column("course_distance_m", sa.Double(), nullable=True),
        sa.Column("course_version", sa.Integer(), nullable=False),
        sa.Column("athlete_limit", sa.Integer(), nullable=False),
        sa.Column("paid", sa.Boolean(), nullable=False),
        sa.Column("next_bib", sa.Integer(), nullable=False),
        sa.Column("public_slug", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("has_one_prize_per_athlete", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_races_organizer_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_races")),
        sa.UniqueConstraint("join_code", name=op.f("uq_races_join_code")),
        sa.UniqueConstraint("public_slug", name=op.f("uq_races_public_slug")),
    )
    op.create_index(op.f("ix_races_organizer_id"), "races", ["organizer_id"], unique=False)
    op.create_index(op.f("ix_races_window_end"), "races", ["window_end"], unique=False)
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("race_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sex", sa.Enum("F", "M", "any", name="categorysex", native_enum=False, length=32), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=False),
        sa.Column("max_age", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["race_id"], ["races.id"], name=op.f("fk_categories_race_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(op.f("ix_categories_race_id"), "categories", ["race_id"], unique=False)
    op.create_table(
        "challenge_entries",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_challenge_entries_challenge_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_challenge_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("challenge_id", "user_id", name=op.f("pk_challenge_entries")),
    )
    op.create_index(op.f("ix_challenge_entries_user_id"), "challenge_entries", ["user_id"], unique=False)
    op.create_table(
        "checkpoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("race_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("distance_from_start_m", sa.Double(), nullable=False),
        sa.Column("lap_index", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("radius_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["race_id"], ["races.id"], name=op.f("fk_checkpoints_race_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkpoints")),
        sa.UniqueConstraint(
            "race_id", "order", deferrable=True, initially="DEFERRED", name=op.f("uq_checkpoints_race_id_order")
        ),
    )
    op.create_table(
        "courses",
        sa.Column("race_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("lap_count", sa.Integer(), nullable=False),
        sa.Column("points", postgresql.ARRAY(sa.Double(), dimensions=2), nullable=False),
        sa.Column("outline", postgresql.ARRAY(sa.Double(), dimensions=2), nullable=False),
        sa.ForeignKeyConstraint(["race_id"], ["races.id"], name=op.f("fk_courses_race_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("race_id", name=op.f("pk_courses")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("race_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("is_expired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["race_id"], ["races.id"], name=op.f("fk_payments_race_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_payments_provider_ref")),
        sa.UniqueConstraint("race_id", name=op.f("uq_payments_race_id")),
    )
    op.create_table(
        "runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("free", "race", "challenge", name="runkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("race_id", sa.Uuid(), nullable=True),
        sa.Column("challenge_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.Enum("phone", "import", name="runsource", native_enum=False, length=32), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "recording",
                "paused",
                "finished",
                "submitted",
                "discarded",
                name="runstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("moving_time_s", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("track_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_upload_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("pauses", sa.JSON(), nullable=False),
        sa.Column("km_times_s", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("mile_times_s", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("timing_state", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("route", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("thumbnail", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("timed_course_version", sa.Integer(), nullable=True),
        sa.Column("progress_m", sa.Double(), nullable=False),
        sa.Column("passage_times_s", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("race_time_s", sa.Integer(), nullable=True),
        sa.Column("review_flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_runs_challenge_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["race_id"], ["races.id"], name=op.f("fk_runs_race_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_runs_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
        postgresql_with={"fillfactor": 70, "toast_tuple_target": 4000},
    )
    op.create_index(op.f("ix_runs_challenge_id"), "runs", ["challenge_id"], unique=False)
    op.create_index(op.f("ix_runs_race_id"), "runs", ["race_id"], unique=False)
    op.create_index(
        op.f("ix_runs_user_id_started_at_id_ended_at"),
        "runs",
        ["user_id", "started_at", "id", "ended_at"],
        unique=False,
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("race_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("bib", sa.Integer(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("sex", sa.Enum("F", "M", "X", name="sex", native_enum=False, length=32), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("accepted_run_id", sa.Uuid(), nullable=True),
        sa.Column("dq_reason", sa.Text(), nullable=True),
        sa.Column("manual_time_s", sa.Integer(), nullable=True),
        sa.Column("manual_time_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name=op.f("ck_registrations_user_or_guest")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_registrations_category_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["race_id"], ["races.id"], name=op.f("fk_registrations_race_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["run_id"], ["runs.id"], name=op.f("fk_registrations_run_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
        sa.UniqueConstraint("race_id", "bib", name=op.f("uq_registrations_race_id_bib")),
        sa.UniqueConstraint("run_id", name=op.f("uq_registrations_run_id")),
        sa.UniqueConstraint("user_id", "race_id", name=op.f("uq_registrations_user_id_race_id")),
    )
    op.create_index(op.f("ix_registrations_category_id"), "registrations", ["category_id"], unique=False)
    op.create_table(
        "track_batches",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("first_point_index", sa.Integer(), nullable=False),
        sa.Column("times_ms", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("lats_e7", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("lons_e7", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column("accuracies_m", postgresql.ARRAY(sa.REAL(), dimensions=1), nullable=False),
        sa.Column("mocked_indexes", postgresql.ARRAY(sa.SmallInteger(), dimensions=1), nullable=False),
        sa.ForeignKeyConstraint(["run_id"], ["runs.id"], name=op.f("fk_track_batches_run_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("run_id", "first_point_index", name=op.f("pk_track_batches")),
    )


def downgrade() -> None:
    op.drop_table("track_batches")
    op.drop_index(op.f("ix_registrations_category_id"), table_name="registrations")
    op.drop_table("registrations")
    op.drop_index(op.f("ix_runs_user_id_started_at_id_ended_at"), table_name="runs")
    op.drop_index(op.f("ix_runs_race_id"), table_name="runs")
    op.drop_index(op.f("ix_runs_challenge_id"), table_name="runs")
    op.drop_table("runs")
    op.drop_table("payments")
    op.drop_table("courses")
    op.drop_table("checkpoints")
    op.drop_index(op.f("ix_challenge_entries_user_id"), table_name="challenge_entries")
    op.drop_table("challenge_entries")
    op.drop_index(op.f("ix_categories_race_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_index(op.f("ix_races_window_end"), table_name="races")
    op.drop_index(op.f("ix_races_organizer_id"), table_name="races")
    op.drop_table("races")
    op.drop_index(op.f("ix_platform_identities_user_id"), table_name="platform_identities")
    op.drop_table("platform_identities")
    op.drop_index(op.f("ix_challenges_owner_id"), table_name="challenges")
    op.drop_table("challenges")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_nonces")
    op.drop_index(op.f("ix_email_verifications_email"), table_name="email_verifications")
    op.drop_table("email_verifications")
    op.drop_table("attempt_counters")
