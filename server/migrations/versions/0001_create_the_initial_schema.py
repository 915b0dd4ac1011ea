"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("male", "female", name="gender", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_table(
        "email_code",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_code")),
    )
    op.create_table(
        "outbox_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mail")),
    )
    op.create_index(
        op.f("ix_outbox_mail_next_attempt_at"), "outbox_mail", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outbox_mail_recipient"), "outbox_mail", ["recipient"], unique=False)
    op.create_table(
        "rate_limit_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("counter_key", sa.String(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_event")),
    )
    op.create_index(
        op.f("ix_rate_limit_event_counter_key"), "rate_limit_event", ["counter_key"], unique=False
    )
    op.create_table(
        "team",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("join_code", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team")),
        sa.UniqueConstraint("join_code", name=op.f("uq_team_join_code")),
    )
    op.create_table(
        "used_nonce",
        sa.Column("digest", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_used_nonce")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_auth_session_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_account_id"), "auth_session", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False
    )
    op.create_table(
        "match",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("visibility_revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("watch", "import", name="matchsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("location_granted", sa.Boolean(), nullable=False),
        sa.Column("health_granted", sa.Boolean(), nullable=False),
        sa.Column(
            "sport",
            sa.Enum("football", "futsal", name="sport", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("indoor", sa.Boolean(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("private", "team", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rotate_second_half", sa.Boolean(), nullable=False),
        sa.Column("algorithm_version", sa.Integer(), nullable=False),
        sa.Column(
            "gender",
            sa.Enum("male", "female", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Float(), nullable=False),
        sa.Column("top_speed_kmh", sa.Float(), nullable=False),
        sa.Column("hsr_count", sa.Integer(), nullable=False),
        sa.Column("hsr_distance_m", sa.Float(), nullable=False),
        sa.Column("sprint_count", sa.Integer(), nullable=False),
        sa.Column("accel_count", sa.Integer(), nullable=False),
        sa.Column("decel_count", sa.Integer(), nullable=False),
        sa.Column("direction_changes", sa.Integer(), nullable=False),
        sa.Column("avg_hr", sa.Integer(), nullable=True),
        sa.Column("max_hr", sa.Integer(), nullable=True),
        sa.Column("active_kcal", sa.Float(), nullable=True),
        sa.Column("outdoor_score", sa.Integer(), nullable=True),
        sa.Column("indoor_score", sa.Integer(), nullable=True),
        sa.Column("speed_estimated", sa.Boolean(), nullable=False),
        sa.Column(
            "indoor_reason",
            sa.Enum(
                "noPositions",
                "poorAccuracy",
                "stationary",
                name="indoorreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "energy_score",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN indoor THEN indoor_score ELSE outdoor_score END", persisted=True
            ),
            nullable=True,
        ),
        sa.Column(
            "is_shared",
            sa.Boolean(),
            sa.Computed("visibility = 'team'", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "is_ranked",
            sa.Boolean(),
            sa.Computed(
                "visibility = 'team' AND duration_sec >= 300 AND CASE WHEN indoor THEN indoor_score ELSE outdoor_score END IS NOT NULL AND (indoor OR distance_m * 60 <= 250 * duration_sec)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "pitch_adjustment",
            postgresql.JSON(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("trim", postgresql.JSON(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("minute_stats", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["account.id"], name=op.f("fk_match_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_match")),
    )
    op.create_index(
        op.f("ix_match_owner_id_revision"), "match", ["owner_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_match_owner_id_started_at"),
        "match",
        ["owner_id", "started_at"],
        unique=False,
        postgresql_where=sa.text("is_shared"),
    )
    op.create_table(
        "match_tombstone",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["account.id"],
            name=op.f("fk_match_tombstone_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_match_tombstone")),
    )
    op.create_index(
        op.f("ix_match_tombstone_owner_id_revision"),
        "match_tombstone",
        ["owner_id", "revision"],
        unique=False,
    )
    op.create_table(
        "membership",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "player", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_creator", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_membership_team_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], name=op.f("fk_membership_user_id")),
        sa.PrimaryKeyConstraint("team_id", "user_id", name=op.f("pk_membership")),
    )
    op.create_index(op.f("ix_membership_user_id"), "membership", ["user_id"], unique=False)
    op.create_index(
        "uq_membership_creator",
        "membership",
        ["team_id"],
        unique=True,
        postgresql_where=sa.text("is_creator"),
    )
    op.create_table(
        "player_stats",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("last30Days", "allTime", name="rankingperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("score_sum", sa.Integer(), nullable=False),
        sa.Column("outdoor_match_count", sa.Integer(), nullable=False),
        sa.Column("top_speed_kmh", sa.Float(), nullable=True),
        sa.Column("oldest_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_player_stats_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "period", name=op.f("pk_player_stats")),
    )
    op.create_index(
        op.f("ix_player_stats_period_oldest_started_at"),
        "player_stats",
        ["period", "oldest_started_at"],
        unique=False,
    )
    op.create_table(
        "scoreboard",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_scoreboard_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scoreboard")),
    )
    op.create_index(
        op.f("ix_scoreboard_team_id_started_at_id"),
        "scoreboard",
        ["team_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "social_identity",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_social_identity_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_social_identity")),
    )
    op.create_index(
        op.f("ix_social_identity_account_id"), "social_identity", ["account_id"], unique=False
    )
    op.create_table(
        "team_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("week_index", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("location", sa.String(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("player_limit", sa.Integer(), nullable=True),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_team_session_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_session")),
    )
    op.create_index(op.f("ix_team_session_series_id"), "team_session", ["series_id"], unique=False)
    op.create_index(
        op.f("ix_team_session_team_id_starts_at_id"),
        "team_session",
        ["team_id", "starts_at", "id"],
        unique=False,
    )
    op.create_table(
        "team_stats",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("last30Days", "allTime", name="rankingperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("score", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("player_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_team_stats_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "period", name=op.f("pk_team_stats")),
    )
    op.create_index(
        "ix_team_stats_ranking",
        "team_stats",
        ["period", sa.literal_column("score DESC"), "team_id"],
        unique=False,
        postgresql_where=sa.text("score IS NOT NULL"),
    )
    op.create_table(
        "feed_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.String(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_count", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "(num_nulls(author_id, body), num_nulls(session_id, occurrence_count)) IN ((0, 2), (2, 0))",
            name="ck_feed_entry_kind",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["account.id"], name=op.f("fk_feed_entry_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["team_session.id"],
            name=op.f("fk_feed_entry_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_feed_entry_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_entry")),
    )
    op.create_index(op.f("ix_feed_entry_author_id"), "feed_entry", ["author_id"], unique=False)
    op.create_index(op.f("ix_feed_entry_session_id"), "feed_entry", ["session_id"], unique=False)
    op.create_index(
        op.f("ix_feed_entry_team_id_created_at_id"),
        "feed_entry",
        ["team_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "match_recording",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "match_id"],
            ["match.owner_id", "match.id"],
            name=op.f("fk_match_recording_owner_id_match_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "match_id", name=op.f("pk_match_recording")),
    )
    op.create_table(
        "rsvp",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum("going", "maybe", "no", name="answer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("is_waiting", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["team_session.id"], name=op.f("fk_rsvp_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_rsvp_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "session_id",
            "user_id",
            name=op.f("pk_rsvp"),
            postgresql_include=["answer", "sequence_number", "is_waiting"],
        ),
    )
    op.create_index(op.f("ix_rsvp_user_id"), "rsvp", ["user_id"], unique=False)
    op.create_table(
        "scoreboard_entry",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("scoreboard_id", sa.Uuid(), nullable=False),
        sa.Column("is_displayed", sa.Boolean(), nullable=False),
        sa.Column("energy_score", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id", "match_id"],
            ["match.owner_id", "match.id"],
            name=op.f("fk_scoreboard_entry_owner_id_match_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["scoreboard_id"],
            ["scoreboard.id"],
            name=op.f("fk_scoreboard_entry_scoreboard_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "owner_id"],
            ["membership.team_id", "membership.user_id"],
            name=op.f("fk_scoreboard_entry_team_id_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "owner_id", "match_id", "team_id", name=op.f("pk_scoreboard_entry")
        ),
    )
    op.create_index(
        op.f("ix_scoreboard_entry_scoreboard_id"),
        "scoreboard_entry",
        ["scoreboard_id"],
        unique=False,
        postgresql_include=["owner_id", "is_displayed", "energy_score"],
    )
    op.create_table(
        "pending_notice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "announcementPosted",
                "sessionScheduled",
                "sessionRescheduled",
                "sessionCancelled",
                "waitingListPromoted",
                "waitingListDemoted",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("announcement_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurrence_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["feed_entry.id"],
            name=op.f("fk_pending_notice_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["team_session.id"],
            name=op.f("fk_pending_notice_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "user_id"],
            ["membership.team_id", "membership.user_id"],
            name=op.f("fk_pending_notice_team_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_notice")),
    )
    op.create_index(
        op.f("ix_pending_notice_announcement_id"),
        "pending_notice",
        ["announcement_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pending_notice_session_id"), "pending_notice", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_notice_user_id_team_id"),
        "pending_notice",
        ["user_id", "team_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_pending_notice_user_id_team_id"), table_name="pending_notice")
    op.drop_index(op.f("ix_pending_notice_session_id"), table_name="pending_notice")
    op.drop_index(op.f("ix_pending_notice_announcement_id"), table_name="pending_notice")
    op.drop_table("pending_notice")
    op.drop_index(op.f("ix_scoreboard_entry_scoreboard_id"), table_name="scoreboard_entry")
    op.drop_table("scoreboard_entry")
    op.drop_index(op.f("ix_rsvp_user_id"), table_name="rsvp")
    op.drop_table("rsvp")
    op.drop_table("match_recording")
    op.drop_index(op.f("ix_feed_entry_team_id_created_at_id"), table_name="feed_entry")
    op.drop_index(op.f("ix_feed_entry_session_id"), table_name="feed_entry")
    op.drop_index(op.f("ix_feed_entry_author_id"), table_name="feed_entry")
    op.drop_table("feed_entry")
    op.drop_index(
        "ix_team_stats_ranking",
        table_name="team_stats",
        postgresql_where=sa.text("score IS NOT NULL"),
    )
    op.drop_table("team_stats")
    op.drop_index(op.f("ix_team_session_team_id_starts_at_id"), table_name="team_session")
    op.drop_index(op.f("ix_team_session_series_id"), table_name="team_session")
    op.drop_table("team_session")
    op.drop_index(op.f("ix_social_identity_account_id"), table_name="social_identity")
    op.drop_table("social_identity")
    op.drop_index(op.f("ix_scoreboard_team_id_started_at_id"), table_name="scoreboard")
    op.drop_table("scoreboard")
    op.drop_index(op.f("ix_player_stats_period_oldest_started_at"), table_name="player_stats")
    op.drop_table("player_stats")
    op.drop_index(
        "uq_membership_creator", table_name="membership", postgresql_where=sa.text("is_creator")
    )
    op.drop_index(op.f("ix_membership_user_id"), table_name="membership")
    op.drop_table("membership")
    op.drop_index(op.f("ix_match_tombstone_owner_id_revision"), table_name="match_tombstone")
    op.drop_table("match_tombstone")
    op.drop_index(
        op.f("ix_match_owner_id_started_at"),
        table_name="match",
        postgresql_where=sa.text("is_shared"),
    )
    op.drop_index(op.f("ix_match_owner_id_revision"), table_name="match")
    op.drop_table("match")
    op.drop_index(op.f("ix_auth_session_expires_at"), table_name="auth_session")
    op.drop_index(op.f("ix_auth_session_account_id"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("used_nonce")
    op.drop_table("team")
    op.drop_index(op.f("ix_rate_limit_event_counter_key"), table_name="rate_limit_event")
    op.drop_table("rate_limit_event")
    op.drop_index(op.f("ix_outbox_mail_recipient"), table_name="outbox_mail")
    op.drop_index(op.f("ix_outbox_mail_next_attempt_at"), table_name="outbox_mail")
    op.drop_table("outbox_mail")
    op.drop_table("email_code")
    op.drop_table("account")
