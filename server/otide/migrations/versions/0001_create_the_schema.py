"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "parents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parents")),
        sa.UniqueConstraint("phone", name=op.f("uq_parents_phone")),
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(
        op.f("ix_rate_limit_hits_key_expires_at"),
        "rate_limit_hits",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("has_store", sa.Boolean(), nullable=False),
        sa.Column("has_pickup_cards", sa.Boolean(), nullable=False),
        sa.Column("api_key_hash", sa.Text(), nullable=False),
        sa.Column("arrival_deadline", sa.Time(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_schools_api_key_hash")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("consumed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_phone"), "sign_in_codes", ["phone"], unique=False)
    op.create_table(
        "alert_prefs",
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("arrival", sa.Boolean(), nullable=False),
        sa.Column("departure", sa.Boolean(), nullable=False),
        sa.Column("dropoff", sa.Boolean(), nullable=False),
        sa.Column("pickup", sa.Boolean(), nullable=False),
        sa.Column("no_arrival", sa.Boolean(), nullable=False),
        sa.Column("reply", sa.Boolean(), nullable=False),
        sa.Column("wallet", sa.Boolean(), nullable=False),
        sa.Column("announcement", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["parents.id"], name=op.f("fk_alert_prefs_parent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("parent_id", name=op.f("pk_alert_prefs")),
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("class_name", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_announcements_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
        sa.UniqueConstraint(
            "school_id", "external_id", name=op.f("uq_announcements_school_id_external_id")
        ),
    )
    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("student_number", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("class_name", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("blood_group", sa.Text(), nullable=True),
        sa.Column("allergies", sa.Text(), nullable=True),
        sa.Column(
            "fee_status",
            sa.Enum("paid", "partial", "owing", "unknown", name="feestatus"),
            nullable=False,
        ),
        sa.Column("extra_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_children_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
        sa.UniqueConstraint(
            "school_id", "student_number", name=op.f("uq_children_school_id_student_number")
        ),
    )
    op.create_table(
        "school_days",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_school_days_school_id")
        ),
        sa.PrimaryKeyConstraint("school_id", "day", name=op.f("pk_school_days")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("sign_in_email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["parents.id"], name=op.f("fk_sessions_parent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_sessions_push_token")),
    )
    op.create_index(op.f("ix_sessions_parent_id"), "sessions", ["parent_id"], unique=False)
    op.create_table(
        "guardians",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("relation", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "removed", name="guardianstatus"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_from_roster", sa.Boolean(), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("photo_version", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'removed') = (removed_at IS NOT NULL)",
            name=op.f("ck_guardians_removal_time"),
        ),
        sa.CheckConstraint(
            "status != 'approved' OR approved_at IS NOT NULL",
            name=op.f("ck_guardians_approval_time"),
        ),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_guardians_child_id")),
        sa.ForeignKeyConstraint(
            ["submitted_by"],
            ["parents.id"],
            name=op.f("fk_guardians_submitted_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardians")),
        sa.UniqueConstraint(
            "submitted_by",
            "idempotency_key",
            name=op.f("uq_guardians_submitted_by_idempotency_key"),
        ),
    )
    op.create_index(op.f("ix_guardians_child_id"), "guardians", ["child_id"], unique=False)
    op.create_table(
        "inbox_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum("announcement", "reply", "wallet", "security", name="inboxcategory"),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("deep_link", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_inbox_items_child_id")
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["parents.id"], name=op.f("fk_inbox_items_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_inbox_items_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbox_items")),
    )
    op.create_index(
        op.f("ix_inbox_items_parent_id_at_id"),
        "inbox_items",
        ["parent_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_inbox_items_unread",
        "inbox_items",
        ["parent_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("purchase", "decline", "top_up", "refund", name="ledgerentrykind"),
            nullable=False,
        ),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "card_unknown",
                "card_blocked",
                "insufficient_balance",
                "daily_limit_exceeded",
                name="declinereason",
            ),
            nullable=True,
        ),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'decline') = (decline_reason IS NOT NULL)",
            name=op.f("ck_ledger_entries_decline_reason"),
        ),
        sa.CheckConstraint(
            "(kind = 'refund') = (purchase_id IS NOT NULL)",
            name=op.f("ck_ledger_entries_refund_purchase"),
        ),
        sa.CheckConstraint("amount_kobo > 0", name=op.f("ck_ledger_entries_amount_range")),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_ledger_entries_child_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["ledger_entries.id"], name=op.f("fk_ledger_entries_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_ledger_entries_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_ledger_entries_purchase_id")),
        sa.UniqueConstraint(
            "school_id", "external_id", name=op.f("uq_ledger_entries_school_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_ledger_entries_child_id_at"), "ledger_entries", ["child_id", "at"], unique=False
    )
    op.create_table(
        "missed_arrivals",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_missed_arrivals_child_id")
        ),
        sa.PrimaryKeyConstraint("child_id", "day", name=op.f("pk_missed_arrivals")),
    )
    op.create_table(
        "parent_child_links",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("parent_index", sa.Integer(), nullable=False),
        sa.Column("relation", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("can_collect", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "phone ~ '^[+]234[789][0-9]{9}$'", name=op.f("ck_parent_child_links_phone_format")
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_parent_child_links_child_id")
        ),
        sa.PrimaryKeyConstraint("child_id", "phone", name=op.f("pk_parent_child_links")),
    )
    op.create_index(
        op.f("ix_parent_child_links_phone"), "parent_child_links", ["phone"], unique=False
    )
    op.create_table(
        "push_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "arrival",
                "departure",
                "dropoff",
                "pickup",
                "no_arrival",
                "reply",
                "wallet",
                "announcement",
                "security",
                name="alertkind",
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("deep_link", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_push_outbox_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_outbox")),
    )
    op.create_index(
        op.f("ix_push_outbox_next_attempt_at_id"),
        "push_outbox",
        ["next_attempt_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_push_outbox_session_id"), "push_outbox", ["session_id"], unique=False)
    op.create_table(
        "wallets",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("balance_kobo", sa.BigInteger(), nullable=False),
        sa.Column("daily_limit_kobo", sa.BigInteger(), nullable=True),
        sa.Column("low_balance_kobo", sa.BigInteger(), nullable=True),
        sa.Column("decline_alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("balance_kobo >= 0", name=op.f("ck_wallets_balance_range")),
        sa.CheckConstraint(
            "daily_limit_kobo BETWEEN 0 AND 5000000", name=op.f("ck_wallets_daily_limit_range")
        ),
        sa.CheckConstraint("low_balance_kobo >= 0", name=op.f("ck_wallets_low_balance_range")),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_wallets_child_id")),
        sa.PrimaryKeyConstraint("child_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "attendance_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("dropoff", "arrival", "departure", "pickup", name="eventtype"),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("adult_name", sa.Text(), nullable=True),
        sa.Column("adult_relation", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_attendance_events_child_id")
        ),
        sa.ForeignKeyConstraint(
            ["guardian_id"], ["guardians.id"], name=op.f("fk_attendance_events_guardian_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_attendance_events_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_events")),
        sa.UniqueConstraint(
            "school_id", "external_id", name=op.f("uq_attendance_events_school_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_attendance_events_child_id_at"),
        "attendance_events",
        ["child_id", "at"],
        unique=False,
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("student", "pickup", name="cardkind"), nullable=False),
        sa.Column("serial_number", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("active", "blocked", "replaced", name="cardstatus"), nullable=False
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "blocked_reason",
            sa.Enum("lost", "stolen", "damaged", name="blockedreason"),
            nullable=True,
        ),
        sa.Column("blocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("misuse_alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'pickup') = (guardian_id IS NOT NULL)", name=op.f("ck_cards_pickup_guardian")
        ),
        sa.CheckConstraint(
            "(status = 'replaced') = (replaced_at IS NOT NULL)",
            name=op.f("ck_cards_replacement_time"),
        ),
        sa.CheckConstraint(
            "status = 'replaced' OR (status = 'blocked') = (blocked_at IS NOT NULL)",
            name=op.f("ck_cards_block_time"),
        ),
        sa.CheckConstraint(
            "(blocked_at IS NULL) = (blocked_reason IS NULL)", name=op.f("ck_cards_block_reason")
        ),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_cards_child_id")),
        sa.ForeignKeyConstraint(
            ["guardian_id"], ["guardians.id"], name=op.f("fk_cards_guardian_id")
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_cards_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint(
            "school_id", "serial_number", name=op.f("uq_cards_school_id_serial_number")
        ),
    )
    op.create_index(op.f("ix_cards_child_id"), "cards", ["child_id"], unique=False)
    op.create_table(
        "guardian_photos",
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.Column("full_jpeg", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail_jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["guardian_id"], ["guardians.id"], name=op.f("fk_guardian_photos_guardian_id")
        ),
        sa.PrimaryKeyConstraint("guardian_id", name=op.f("pk_guardian_photos")),
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("absence", "late_arrival", "early_pickup", name="requesttype"),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("time", sa.Time(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "declined", "cancelled", name="requeststatus"),
            nullable=False,
        ),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(type = 'absence') = (time IS NULL)", name=op.f("ck_requests_time_by_type")
        ),
        sa.CheckConstraint(
            "(type = 'early_pickup') = (guardian_id IS NOT NULL)",
            name=op.f("ck_requests_guardian_by_type"),
        ),
        sa.CheckConstraint(
            "end_date IS NULL OR (type = 'absence' AND end_date > date)",
            name=op.f("ck_requests_date_range"),
        ),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_requests_child_id")),
        sa.ForeignKeyConstraint(
            ["guardian_id"], ["guardians.id"], name=op.f("fk_requests_guardian_id")
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["parents.id"], name=op.f("fk_requests_parent_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_requests_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
        sa.UniqueConstraint(
            "parent_id", "idempotency_key", name=op.f("uq_requests_parent_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_requests_child_id_created_at_id"),
        "requests",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_school_id_status_created_at"),
        "requests",
        ["school_id", "status", "created_at"],
        unique=False,
    )
