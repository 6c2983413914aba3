"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("limit_name", "subject", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "regions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("min_lat", sa.Double(), nullable=False),
        sa.Column("min_lng", sa.Double(), nullable=False),
        sa.Column("max_lat", sa.Double(), nullable=False),
        sa.Column("max_lng", sa.Double(), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
        sa.UniqueConstraint("name", name=op.f("uq_regions_name")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("destination", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sms_opt_outs",
        sa.Column("phone_e164", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone_e164", name=op.f("pk_sms_opt_outs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("destination", name=op.f("uq_users_destination")),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_user_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_name", sa.Text(), nullable=False),
        sa.Column("logo_id", sa.Text(), nullable=True),
        sa.Column(
            "setup_state",
            sa.Enum(
                "new",
                "profile",
                "location",
                "complete",
                name="setupstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("base_address", postgresql.JSONB(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("booking_enabled", sa.Boolean(), nullable=False),
        sa.Column("availability", postgresql.JSONB(), nullable=False),
        sa.Column("travel_factor", sa.Double(), nullable=False),
        sa.Column("has_new_drives", sa.Boolean(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "plan_status",
            sa.Enum(
                "active", "past_due", "canceled", name="planstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("plan_renews_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_plan_granted", sa.Boolean(), nullable=False),
        sa.Column("next_entitlement_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("service_ids_to_restore", postgresql.JSONB(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_currency_locked", sa.Boolean(), nullable=False),
        sa.Column("tax_rate_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column(
            "tax_mode",
            sa.Enum("added", "included", name="taxmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("receipt_footer", sa.Text(), nullable=False),
        sa.Column("last_receipt_number", sa.Integer(), nullable=False),
        sa.Column("payout_account_id", sa.Text(), nullable=True),
        sa.Column(
            "payouts_status",
            sa.Enum(
                "not_started",
                "in_review",
                "enabled",
                "failed",
                name="payoutsstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"],
            ["users.id"],
            name=op.f("fk_businesses_owner_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_businesses_owner_user_id")),
    )
    op.create_index(
        op.f("ix_businesses_next_entitlement_poll_at"),
        "businesses",
        ["next_entitlement_poll_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_businesses_payout_account_id"), "businesses", ["payout_account_id"], unique=False
    )
    op.create_table(
        "map_tiles",
        sa.Column("zoom", sa.Integer(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("gzip_data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_map_tiles_region_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("zoom", "x", "y", "region_id", name=op.f("pk_map_tiles")),
    )
    op.create_index(op.f("ix_map_tiles_region_id"), "map_tiles", ["region_id"], unique=False)
    op.create_table(
        "region_localities",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_meters", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"],
            ["regions.id"],
            name=op.f("fk_region_localities_region_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("region_id", "position", name=op.f("pk_region_localities")),
    )
    op.create_table(
        "region_streets",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("alternative_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("postcodes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_hyphenated", sa.Boolean(), nullable=False),
        sa.Column("houses", sa.LargeBinary(), nullable=False),
        sa.Column("outline", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"],
            ["regions.id"],
            name=op.f("fk_region_streets_region_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("region_id", "position", name=op.f("pk_region_streets")),
    )
    op.create_table(
        "road_graph_chunks",
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("chunk_index", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_id"],
            ["regions.id"],
            name=op.f("fk_road_graph_chunks_region_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("region_id", "chunk_index", name=op.f("pk_road_graph_chunks")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "booking_slugs",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_booking_slugs_business_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_booking_slugs")),
    )
    op.create_index(
        op.f("ix_booking_slugs_business_id"), "booking_slugs", ["business_id"], unique=False
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_calendar_feeds_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_feeds_token")),
    )
    op.create_table(
        "clients",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", postgresql.JSONB(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_clients_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_clients")),
    )
    op.create_index(
        op.f("ix_clients_business_id_email"), "clients", ["business_id", "email"], unique=False
    )
    op.create_index(
        op.f("ix_clients_business_id_phone_e164"),
        "clients",
        ["business_id", "phone_e164"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clients_business_id_revision"),
        "clients",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_idempotency_records_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "import_progress",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("progress_id", sa.Text(), nullable=False),
        sa.Column("processed_row_count", sa.Integer(), nullable=False),
        sa.Column("total_row_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_import_progress_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_import_progress")),
    )
    op.create_table(
        "logos",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_logos_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logos")),
    )
    op.create_index(op.f("ix_logos_business_id"), "logos", ["business_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", "push", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", name="messagestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_outbox_messages_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_channel_next_attempt_at"),
        "outbox_messages",
        ["channel", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_outbox_messages_created_at"), "outbox_messages", ["created_at"], unique=False
    )
    op.create_table(
        "services",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("add_ons", postgresql.JSONB(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_services_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_services")),
    )
    op.create_index(
        op.f("ix_services_business_id_revision"),
        "services",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_table(
        "time_blocks",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint('"end" > start', name=op.f("ck_time_blocks_end_after_start")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_time_blocks_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_time_blocks")),
    )
    op.create_index(
        op.f("ix_time_blocks_business_id_end"), "time_blocks", ["business_id", "end"], unique=False
    )
    op.create_index(
        op.f("ix_time_blocks_business_id_revision"),
        "time_blocks",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_tombstones_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_business_id_revision"),
        "tombstones",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_table(
        "jobs",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("contact", postgresql.JSONB(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("owner", "booking", name="jobsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("manage_token", sa.Text(), nullable=False),
        sa.Column("service_id", sa.Text(), nullable=False),
        sa.Column("service_name", sa.Text(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("add_ons", postgresql.JSONB(), nullable=False),
        sa.Column("address", postgresql.JSONB(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("access_notes", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Text(), nullable=True),
        sa.Column("repeat_every_weeks", sa.Integer(), nullable=True),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "en_route",
                "in_progress",
                "completed",
                "canceled",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("en_route_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("travel_from_prev_min", sa.Integer(), nullable=True),
        sa.Column("travel_distance_meters", sa.Integer(), nullable=True),
        sa.Column("is_travel_estimated", sa.Boolean(), nullable=False),
        sa.Column("routed_travel_seconds", sa.Integer(), nullable=True),
        sa.Column("leave_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("return_distance_meters", sa.Integer(), nullable=True),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column(
            "tax_mode",
            sa.Enum("added", "included", name="taxmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "payment_state",
            sa.Enum(
                "unpaid",
                "pending",
                "paid",
                "refunded",
                name="paymentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint('"end" > start', name=op.f("ck_jobs_end_after_start")),
        sa.ForeignKeyConstraint(
            ["business_id", "client_id"],
            ["clients.business_id", "clients.id"],
            name=op.f("fk_jobs_business_id_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_jobs_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("manage_token", name=op.f("uq_jobs_manage_token")),
    )
    op.create_index(
        op.f("ix_jobs_business_id_client_id_start"),
        "jobs",
        ["business_id", "client_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_business_id_revision"), "jobs", ["business_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_jobs_business_id_start"), "jobs", ["business_id", "start"], unique=False
    )
    op.create_index(
        op.f("ix_jobs_start"),
        "jobs",
        ["start"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_table(
        "payments",
        sa.Column("business_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("job_id", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("client_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("url_token", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "qr", "link", "cash", "other", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "expired",
                "canceled",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("line_items", postgresql.JSONB(), nullable=False),
        sa.Column("tax_cents", sa.Integer(), nullable=False),
        sa.Column("tax_rate_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column(
            "tax_mode",
            sa.Enum("added", "included", name="taxmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tip_cents", sa.Integer(), nullable=False),
        sa.Column("allows_client_tip", sa.Boolean(), nullable=False),
        sa.Column("refunds", postgresql.JSONB(), nullable=False),
        sa.Column("refunded_cents", sa.Integer(), nullable=False),
        sa.Column("last_refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("overpaid_cents", sa.Integer(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("was_declined", sa.Boolean(), nullable=False),
        sa.Column("is_processing", sa.Boolean(), nullable=False),
        sa.Column("checkout_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=True),
        sa.Column("receipt", postgresql.JSONB(), nullable=True),
        sa.Column("link_delivery", postgresql.JSONB(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "effective_at",
            sa.DateTime(timezone=True),
            sa.Computed("COALESCE(paid_at, created_at)", persisted=True),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "refunded_cents BETWEEN 0 AND amount_cents + tip_cents",
            name=op.f("ck_payments_refund_within_total"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "client_id"],
            ["clients.business_id", "clients.id"],
            name=op.f("fk_payments_business_id_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "job_id"],
            ["jobs.business_id", "jobs.id"],
            name=op.f("fk_payments_business_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_payments_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_payments_provider_ref")),
        sa.UniqueConstraint("url_token", name=op.f("uq_payments_url_token")),
    )
    op.create_index(
        op.f("ix_payments_business_id_client_id_effective_at"),
        "payments",
        ["business_id", "client_id", "effective_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_effective_at_id"),
        "payments",
        ["business_id", "effective_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_job_id"), "payments", ["business_id", "job_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_business_id_last_refunded_at"),
        "payments",
        ["business_id", "last_refunded_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_paid_at"),
        "payments",
        ["business_id", "paid_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_revision"),
        "payments",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_expires_at"),
        "payments",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_payments_next_poll_at"),
        "payments",
        ["next_poll_at"],
        unique=False,
        postgresql_where=sa.text("next_poll_at IS NOT NULL"),
    )
    op.create_index(
        "uq_payments_pending_job",
        "payments",
        ["business_id", "job_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_payments_pending_job",
        table_name="payments",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_payments_next_poll_at"),
        table_name="payments",
        postgresql_where=sa.text("next_poll_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_payments_expires_at"),
        table_name="payments",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_payments_business_id_revision"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_paid_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_last_refunded_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_job_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_effective_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_business_id_client_id_effective_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        op.f("ix_jobs_start"), table_name="jobs", postgresql_where=sa.text("status = 'scheduled'")
    )
    op.drop_index(op.f("ix_jobs_business_id_start"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_business_id_revision"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_business_id_client_id_start"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_tombstones_business_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_time_blocks_business_id_revision"), table_name="time_blocks")
    op.drop_index(op.f("ix_time_blocks_business_id_end"), table_name="time_blocks")
    op.drop_table("time_blocks")
    op.drop_index(op.f("ix_services_business_id_revision"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_outbox_messages_created_at"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_channel_next_attempt_at"),
        table_name="outbox_messages",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_logos_business_id"), table_name="logos")
    op.drop_table("logos")
    op.drop_table("import_progress")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_clients_business_id_revision"), table_name="clients")
    op.drop_index(op.f("ix_clients_business_id_phone_e164"), table_name="clients")
    op.drop_index(op.f("ix_clients_business_id_email"), table_name="clients")
    op.drop_table("clients")
    op.drop_table("calendar_feeds")
    op.drop_index(op.f("ix_booking_slugs_business_id"), table_name="booking_slugs")
    op.drop_table("booking_slugs")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("road_graph_chunks")
    op.drop_table("region_streets")
    op.drop_table("region_localities")
    op.drop_index(op.f("ix_map_tiles_region_id"), table_name="map_tiles")
    op.drop_table("map_tiles")
    op.drop_index(op.f("ix_businesses_payout_account_id"), table_name="businesses")
    op.drop_index(op.f("ix_businesses_next_entitlement_poll_at"), table_name="businesses")
    op.drop_table("businesses")
    op.drop_table("users")
    op.drop_table("sms_opt_outs")
    op.drop_table("sign_in_codes")
    op.drop_table("regions")
    op.drop_table("rate_limit_counters")
