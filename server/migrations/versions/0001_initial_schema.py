"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_revocations")),
    )
    op.create_table(
        "email_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "verification",
                "deletion",
                name="challengepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "en", "he", "es", "de", "fr", "pt", name="language", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("token_hash", sa.LargeBinary(), nullable=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_challenges")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_challenges_token_hash")),
    )
    op.create_index(op.f("ix_email_challenges_email"), "email_challenges", ["email"], unique=False)
    op.create_index(
        op.f("ix_email_challenges_next_delivery_at"),
        "email_challenges",
        ["next_delivery_at"],
        unique=False,
    )
    op.create_table(
        "league_weeks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("tier", sa.Integer(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("group_number", sa.Integer(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_league_weeks")),
        sa.UniqueConstraint("group_id", name=op.f("uq_league_weeks_group_id")),
        sa.UniqueConstraint(
            "week_start",
            "tier",
            "group_number",
            name=op.f("uq_league_weeks_week_start_tier_group_number"),
        ),
    )
    op.create_index(
        "ix_league_weeks_open",
        "league_weeks",
        ["week_start"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "leases",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_leases")),
    )
    op.create_table(
        "lesson_contents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("stock", "generated", name="contentsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "topic_key",
            sa.Enum(
                "history",
                "science",
                "arts_culture",
                "psychology",
                "health",
                "nature",
                "space",
                "geography",
                "technology",
                "philosophy",
                "economics",
                "language",
                name="topickey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subtopic_key", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en", "he", "es", "de", "fr", "pt", name="language", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("subtopic", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("audio_url", sa.Text(), nullable=True),
        sa.Column(
            "audio_status",
            sa.Enum(
                "ready",
                "pending",
                "failed",
                "device_voice",
                name="audiostatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("narration_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("narration_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("narrated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_contents")),
        sa.UniqueConstraint(
            "source",
            "language",
            "topic_key",
            "subtopic_key",
            name=op.f("uq_lesson_contents_source_language_topic_key_subtopic_key"),
        ),
    )
    op.create_index(
        op.f("ix_lesson_contents_narration_due_at"),
        "lesson_contents",
        ["narration_due_at"],
        unique=False,
        postgresql_where=sa.text("narration_due_at IS NOT NULL"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "used_nonces",
        sa.Column("nonce_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("pk_used_nonces")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en", "he", "es", "de", "fr", "pt", name="language", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "text_size",
            sa.Enum("normal", "large", "xl", name="textsize", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=False),
        sa.Column("audio_autoplay", sa.Boolean(), nullable=False),
        sa.Column("league_enabled", sa.Boolean(), nullable=False),
        sa.Column("friend_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("friend_code", name=op.f("uq_users_friend_code")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "cheers",
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_seen", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_cheers_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["users.id"], name=op.f("fk_cheers_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("from_id", "to_id", "date", name=op.f("pk_cheers")),
    )
    op.create_index(op.f("ix_cheers_to_id"), "cheers", ["to_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "source",
            sa.Enum("ios", "android", name="entitlementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "renewal_status",
            sa.Enum(
                "renewing",
                "ending",
                "payment_failed",
                name="renewalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="friendshipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "requester_id <> addressee_id", name=op.f("ck_friendships_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["users.id"],
            name=op.f("fk_friendships_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id"), "friendships", ["addressee_id"], unique=False
    )
    op.create_index(
        op.f("ix_friendships_requester_id"), "friendships", ["requester_id"], unique=False
    )
    op.create_index(
        "uq_friendships_user_pair",
        "friendships",
        [
            sa.literal_column("least(requester_id, addressee_id)"),
            sa.literal_column("greatest(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_table(
        "identity_links",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovidername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identity_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identity_links")),
    )
    op.create_index(op.f("ix_identity_links_user_id"), "identity_links", ["user_id"], unique=False)
    op.create_table(
        "league_departures",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["league_weeks.group_id"],
            name=op.f("fk_league_departures_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_league_departures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_league_departures")),
    )
    op.create_table(
        "league_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("weekly_points", sa.Integer(), nullable=False),
        sa.Column("reached_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("final_rank", sa.Integer(), nullable=True),
        sa.Column("final_group_size", sa.Integer(), nullable=True),
        sa.Column("is_result_seen", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["league_weeks.group_id"],
            name=op.f("fk_league_members_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_league_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_league_members")),
    )
    op.create_index(
        op.f("ix_league_members_group_id"), "league_members", ["group_id"], unique=False
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("daily", "extra", name="lessonkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "generating", "ready", "failed", name="lessonstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("status_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "topic_key",
            sa.Enum(
                "history",
                "science",
                "arts_culture",
                "psychology",
                "health",
                "nature",
                "space",
                "geography",
                "technology",
                "philosophy",
                "economics",
                "language",
                name="topickey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "en", "he", "es", "de", "fr", "pt", name="language", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("subtopic_key", sa.Text(), nullable=False),
        sa.Column("subtopic", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), server_default="", nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("is_off_topic", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("correct_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["content_id"],
            ["lesson_contents.id"],
            name=op.f("fk_lessons_content_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lessons_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
    )
    op.create_index(op.f("ix_lessons_content_id"), "lessons", ["content_id"], unique=False)
    op.create_index(
        "ix_lessons_library",
        "lessons",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_include=["topic_key", "search_text"],
        postgresql_where=sa.text(
            "status = 'ready' AND (superseded_at IS NULL OR completed_at IS NOT NULL)"
        ),
    )
    op.create_index(
        op.f("ix_lessons_status_expires_at"),
        "lessons",
        ["status_expires_at"],
        unique=False,
        postgresql_where=sa.text("status_expires_at IS NOT NULL AND superseded_at IS NULL"),
    )
    op.create_index(
        op.f("ix_lessons_user_id_local_date"), "lessons", ["user_id", "local_date"], unique=False
    )
    op.create_index(
        "ix_lessons_withdrawn",
        "lessons",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("withdrawn_at IS NOT NULL"),
    )
    op.create_index(
        "uq_lessons_current_daily",
        "lessons",
        ["user_id", "local_date"],
        unique=True,
        postgresql_where=sa.text("kind = 'daily' AND superseded_at IS NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "user",
                "lesson",
                "question",
                "reply",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column("content_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "offensive_name",
                "unwanted_contact",
                "impersonation",
                "incorrect",
                "inappropriate",
                "unclear",
                "something_else",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reported_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_overruled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["content_id"],
            ["lesson_contents.id"],
            name=op.f("fk_reports_content_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["users.id"],
            name=op.f("fk_reports_reported_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_type",
            "target_id",
            name=op.f("uq_reports_reporter_id_target_type_target_id"),
        ),
    )
    op.create_index(op.f("ix_reports_content_id"), "reports", ["content_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email_proven_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "store_purchases",
        sa.Column(
            "source",
            sa.Enum("ios", "android", name="entitlementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("period_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewal_observed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_purchase_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_purchases_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("source", "purchase_id", name=op.f("pk_store_purchases")),
    )
    op.create_index(
        op.f("ix_store_purchases_replaced_purchase_id"),
        "store_purchases",
        ["replaced_purchase_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_store_purchases_user_id"), "store_purchases", ["user_id"], unique=False
    )
    op.create_table(
        "streaks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("current", sa.Integer(), nullable=False),
        sa.Column("best", sa.Integer(), nullable=False),
        sa.Column("last_completed_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_streaks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_streaks")),
    )
    op.create_table(
        "topic_choices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic_key",
            sa.Enum(
                "history",
                "science",
                "arts_culture",
                "psychology",
                "health",
                "nature",
                "space",
                "geography",
                "technology",
                "philosophy",
                "economics",
                "language",
                name="topickey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_topic_choices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "topic_key", name=op.f("pk_topic_choices")),
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("is_retake", sa.Boolean(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("points_week_start", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_attempts_lesson_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
    )
    op.create_index(op.f("ix_attempts_lesson_id"), "attempts", ["lesson_id"], unique=False)
    op.create_index(
        op.f("ix_attempts_user_id_local_date"), "attempts", ["user_id", "local_date"], unique=False
    )
    op.create_index(
        op.f("ix_attempts_user_id_points_week_start"),
        "attempts",
        ["user_id", "points_week_start"],
        unique=False,
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "companion", name="chatrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"],
            ["lessons.id"],
            name=op.f("fk_chat_messages_lesson_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("lesson_id", "order", name=op.f("uq_chat_messages_lesson_id_order")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "apns_environment",
            sa.Enum("production", "sandbox", name="apnsenvironment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_device_tokens_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_device_tokens_token")),
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "quiz_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"],
            ["lessons.id"],
            name=op.f("fk_quiz_questions_lesson_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quiz_questions")),
        sa.UniqueConstraint("lesson_id", "order", name=op.f("uq_quiz_questions_lesson_id_order")),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_token_id", sa.Uuid(), nullable=False),
        sa.Column("friendship_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_token_id"],
            ["device_tokens.id"],
            name=op.f("fk_push_deliveries_device_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["friendship_id"],
            ["friendships.id"],
            name=op.f("fk_push_deliveries_friendship_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_device_token_id"),
        "push_deliveries",
        ["device_token_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_push_deliveries_friendship_id"), "push_deliveries", ["friendship_id"], unique=False
    )
    op.create_index(
        op.f("ix_push_deliveries_next_attempt_at"),
        "push_deliveries",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "review_items",
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_missed", sa.Boolean(), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("answered_date", sa.Date(), nullable=True),
        sa.Column("answer", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["quiz_questions.id"],
            name=op.f("fk_review_items_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("question_id", name=op.f("pk_review_items")),
    )
    op.create_index(
        op.f("ix_review_items_user_id_answered_date"),
        "review_items",
        ["user_id", "answered_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_review_items_user_id_is_missed_correct_count_due_date"),
        "review_items",
        ["user_id", "is_missed", "correct_count", "due_date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_review_items_user_id_is_missed_correct_count_due_date"), table_name="review_items"
    )
    op.drop_index(op.f("ix_review_items_user_id_answered_date"), table_name="review_items")
    op.drop_table("review_items")
    op.drop_index(op.f("ix_push_deliveries_next_attempt_at"), table_name="push_deliveries")
    op.drop_index(op.f("ix_push_deliveries_friendship_id"), table_name="push_deliveries")
    op.drop_index(op.f("ix_push_deliveries_device_token_id"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_table("quiz_questions")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_attempts_user_id_points_week_start"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_user_id_local_date"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_lesson_id"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_table("topic_choices")
    op.drop_table("streaks")
    op.drop_index(op.f("ix_store_purchases_user_id"), table_name="store_purchases")
    op.drop_index(op.f("ix_store_purchases_replaced_purchase_id"), table_name="store_purchases")
    op.drop_table("store_purchases")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_content_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        "uq_lessons_current_daily",
        table_name="lessons",
        postgresql_where=sa.text("kind = 'daily' AND superseded_at IS NULL"),
    )
    op.drop_index(
        "ix_lessons_withdrawn",
        table_name="lessons",
        postgresql_where=sa.text("withdrawn_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_lessons_user_id_local_date"), table_name="lessons")
    op.drop_index(
        op.f("ix_lessons_status_expires_at"),
        table_name="lessons",
        postgresql_where=sa.text("status_expires_at IS NOT NULL AND superseded_at IS NULL"),
    )
    op.drop_index(
        "ix_lessons_library",
        table_name="lessons",
        postgresql_include=["topic_key", "search_text"],
        postgresql_where=sa.text(
            "status = 'ready' AND (superseded_at IS NULL OR completed_at IS NOT NULL)"
        ),
    )
    op.drop_index(op.f("ix_lessons_content_id"), table_name="lessons")
    op.drop_table("lessons")
    op.drop_index(op.f("ix_league_members_group_id"), table_name="league_members")
    op.drop_table("league_members")
    op.drop_table("league_departures")
    op.drop_index(op.f("ix_identity_links_user_id"), table_name="identity_links")
    op.drop_table("identity_links")
    op.drop_index("uq_friendships_user_pair", table_name="friendships")
    op.drop_index(op.f("ix_friendships_requester_id"), table_name="friendships")
    op.drop_index(op.f("ix_friendships_addressee_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_cheers_to_id"), table_name="cheers")
    op.drop_table("cheers")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("used_nonces")
    op.drop_table("rate_limit_counters")
    op.drop_index(
        op.f("ix_lesson_contents_narration_due_at"),
        table_name="lesson_contents",
        postgresql_where=sa.text("narration_due_at IS NOT NULL"),
    )
    op.drop_table("lesson_contents")
    op.drop_table("leases")
    op.drop_index(
        "ix_league_weeks_open",
        table_name="league_weeks",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_table("league_weeks")
    op.drop_index(op.f("ix_email_challenges_next_delivery_at"), table_name="email_challenges")
    op.drop_index(op.f("ix_email_challenges_email"), table_name="email_challenges")
    op.drop_table("email_challenges")
    op.drop_table("apple_revocations")
