"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "admin_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "delivery_code_locked",
                "order_overdue",
                "job_abandoned",
                "payment_overdue",
                "withdrawal_overdue",
                "transfer_contradicted",
                "transfer_unconfirmed",
                "payout_account_empty",
                "ledger_mismatch",
                "party_suspended",
                "payment_after_deletion",
                "dispute_opened",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_alerts")),
    )
    op.create_index(
        "uq_admin_alerts_open",
        "admin_alerts",
        ["subject_id", "kind"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "admins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admins")),
        sa.UniqueConstraint("email", name=op.f("uq_admins_email")),
    )
    op.create_table(
        "ledger_checks",
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("day", name=op.f("pk_ledger_checks")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_challenges")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_expires_at"), "sign_in_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum(
                    "customer",
                    "vendor",
                    "promoter",
                    "shopper",
                    "courier",
                    name="role",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "last_role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("completed_job_count", sa.Integer(), nullable=False),
        sa.Column("location_consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_note", sa.Text(), nullable=True),
        sa.Column("withdrawals_blocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closing_payout_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND phone IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_erasure_due_at"),
        "users",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_table(
        "addresses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("neighbourhood", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_addresses")),
    )
    op.create_table(
        "admin_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admins.id"], name=op.f("fk_admin_sessions_admin_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_sessions")),
    )
    op.create_index(
        op.f("ix_admin_sessions_admin_id"), "admin_sessions", ["admin_id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "signed_out",
                "viewed_application",
                "viewed_identity_photo",
                "approved_application",
                "rejected_application",
                "resolved_alert",
                "closed_order",
                "reissued_delivery_code",
                "requeried_transfer",
                "settled_transfer",
                "corrected_withdrawal",
                "unblocked_withdrawals",
                "hid_product",
                "restored_product",
                "viewed_chat",
                "viewed_dispute_photo",
                "refunded_dispute",
                "dismissed_dispute",
                "corrected_name",
                "suspended_user",
                "reinstated_user",
                "requested_deletion",
                "cancelled_deletion",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admins.id"], name=op.f("fk_audit_entries_admin_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column(
            "error", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "store_logo",
                "product_photo",
                "profile_photo",
                "nrc_photo",
                "selfie",
                "receipt",
                "substitute_photo",
                "handover_photo",
                "chat_photo",
                "dispute_photo",
                name="mediapurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        "ix_media_unattached",
        "media",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("attached_at IS NULL"),
    )
    op.create_table(
        "muted_notification_types",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "payment_succeeded",
                "payment_failed",
                "late_payment_refunded",
                "order_received",
                "order_accepted",
                "order_rejected",
                "order_preparing",
                "order_ready",
                "order_on_the_way",
                "order_delivered",
                "order_cancelled",
                "order_expired",
                "order_failed",
                "order_reposted",
                "job_removed",
                "job_abandoned",
                "shopping_started",
                "receipt_added",
                "substitute_proposed",
                "substitute_approved",
                "substitute_declined",
                "cap_raise_requested",
                "cap_raise_paid",
                "cap_raise_declined",
                "courier_assigned",
                "courier_released",
                "delivery_code_locked",
                "delivery_code_reissued",
                "earning_credited",
                "commission_credited",
                "credit_available",
                "withdrawal_paid",
                "withdrawal_failed",
                "presence_expired",
                "application_approved",
                "application_rejected",
                "message_received",
                "review_received",
                "product_blocked",
                "dispute_opened",
                "dispute_resolved",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_notification_types_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_muted_notification_types")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "payment_succeeded",
                "payment_failed",
                "late_payment_refunded",
                "order_received",
                "order_accepted",
                "order_rejected",
                "order_preparing",
                "order_ready",
                "order_on_the_way",
                "order_delivered",
                "order_cancelled",
                "order_expired",
                "order_failed",
                "order_reposted",
                "job_removed",
                "job_abandoned",
                "shopping_started",
                "receipt_added",
                "substitute_proposed",
                "substitute_approved",
                "substitute_declined",
                "cap_raise_requested",
                "cap_raise_paid",
                "cap_raise_declined",
                "courier_assigned",
                "courier_released",
                "delivery_code_locked",
                "delivery_code_reissued",
                "earning_credited",
                "commission_credited",
                "credit_available",
                "withdrawal_paid",
                "withdrawal_failed",
                "presence_expired",
                "application_approved",
                "application_rejected",
                "message_received",
                "review_received",
                "product_blocked",
                "dispute_opened",
                "dispute_resolved",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("sms_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sms_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "thread_id", name=op.f("uq_notifications_user_id_thread_id")
        ),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_sms_due_at"),
        "notifications",
        ["sms_due_at"],
        unique=False,
        postgresql_where=sa.text("sms_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "shopper_presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("courier_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopper_presences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_shopper_presences")),
        sa.UniqueConstraint("courier_code", name=op.f("uq_shopper_presences_courier_code")),
    )
    op.create_index(
        "ix_shopper_presences_offline_position",
        "shopper_presences",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT online AND lat IS NOT NULL"),
    )
    op.create_index(
        "ix_shopper_presences_online",
        "shopper_presences",
        ["lat", "lng"],
        unique=False,
        postgresql_where=sa.text("online"),
    )
    op.create_index(
        op.f("ix_shopper_presences_updated_at"),
        "shopper_presences",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("online"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_last_used_at"), "user_sessions", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("mtn", "airtel", name="providername", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("msisdn", sa.Text(), nullable=False),
        sa.Column("amount_ngwee", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "success", "failed", name="transferstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "insufficient_funds",
                "declined",
                "prompt_expired",
                "number_not_registered",
                "limit_exceeded",
                "provider_error",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "provider_status",
            sa.Enum(
                "pending", "success", "failed", name="transferstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("contradicted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settlement_note", sa.Text(), nullable=True),
        sa.CheckConstraint("amount_ngwee > 0", name=op.f("ck_withdrawals_amount_positive")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawals_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
    )
    op.create_index(
        op.f("ix_withdrawals_next_attempt_at"), "withdrawals", ["next_attempt_at"], unique=False
    )
    op.create_index(
        "ix_withdrawals_pending",
        "withdrawals",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_withdrawals_user_id"), "withdrawals", ["user_id"], unique=False)
    op.create_table(
        "shopper_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "shopper",
                "courier",
                "badge",
                name="applicationpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                name="applicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("nrc_number", sa.LargeBinary(), nullable=True),
        sa.Column("nrc_digest", sa.LargeBinary(), nullable=True),
        sa.Column("nrc_front_id", sa.Uuid(), nullable=True),
        sa.Column("nrc_back_id", sa.Uuid(), nullable=True),
        sa.Column("selfie_id", sa.Uuid(), nullable=True),
        sa.Column("quiz_score", sa.Integer(), nullable=True),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["nrc_back_id"],
            ["media.id"],
            name=op.f("fk_shopper_applications_nrc_back_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["nrc_front_id"],
            ["media.id"],
            name=op.f("fk_shopper_applications_nrc_front_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["selfie_id"],
            ["media.id"],
            name=op.f("fk_shopper_applications_selfie_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopper_applications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shopper_applications")),
    )
    op.create_index(
        op.f("ix_shopper_applications_nrc_digest"),
        "shopper_applications",
        ["nrc_digest"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shopper_applications_status_submitted_at"),
        "shopper_applications",
        ["status", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shopper_applications_user_id"), "shopper_applications", ["user_id"], unique=False
    )
    op.create_index(
        "uq_shopper_applications_open",
        "shopper_applications",
        ["user_id", "purpose"],
        unique=True,
        postgresql_where=sa.text("status IN ('draft', 'submitted')"),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_socket_connections_user_id")
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_connected_at"),
        "socket_connections",
        ["connected_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "groceries",
                "fresh_produce",
                "butchery",
                "bakery",
                "pharmacy",
                "household",
                "beauty",
                "fashion",
                "electronics",
                "other",
                name="storecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "hours", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "status",
            sa.Enum("active", "paused", name="storestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_tsvector('simple', search_name)", persisted=True),
            nullable=False,
        ),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["logo_id"], ["media.id"], name=op.f("fk_stores_logo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["vendor_id"], ["users.id"], name=op.f("fk_stores_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("vendor_id", name=op.f("uq_stores_vendor_id")),
    )
    op.create_index(
        "ix_stores_active_pin",
        "stores",
        ["lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_stores_logo_id"), "stores", ["logo_id"], unique=False)
    op.create_index(
        "ix_stores_search_name",
        "stores",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_stores_search_vector", "stores", ["search_vector"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "assessment_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("is_passed", sa.Boolean(), nullable=False),
        sa.Column(
            "missed_topics",
            postgresql.ARRAY(
                sa.Enum(
                    "receipts",
                    "substitutes",
                    "budget_cap",
                    "medicine",
                    "safety",
                    "delivery_code",
                    name="assessmenttopic",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["shopper_applications.id"],
            name=op.f("fk_assessment_attempts_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessment_attempts")),
    )
    op.create_index(
        op.f("ix_assessment_attempts_application_id"),
        "assessment_attempts",
        ["application_id"],
        unique=False,
    )
    op.create_index(
        "uq_assessment_attempts_open",
        "assessment_attempts",
        ["application_id"],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("catalogue", "request", name="ordertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "posted",
                "placed",
                "accepted",
                "shopping",
                "receipt_uploaded",
                "preparing",
                "ready",
                "delivering",
                "handed_over",
                "picked_up",
                "delivered",
                "rejected",
                "cancelled",
                "expired",
                "failed",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column(
            "store_type",
            sa.Enum(
                "supermarket", "pharmacy", "market", name="storetype", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("preferred_store", sa.Text(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("shopper_id", sa.Uuid(), nullable=True),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column("budget_cap_ngwee", sa.Integer(), nullable=True),
        sa.Column("subtotal_ngwee", sa.Integer(), nullable=False),
        sa.Column("fee_ngwee", sa.Integer(), nullable=False),
        sa.Column("total_ngwee", sa.Integer(), nullable=False),
        sa.Column("paid_ngwee", sa.Integer(), nullable=False),
        sa.Column("refund_ngwee", sa.Integer(), nullable=False),
        sa.Column("earning_ngwee", sa.Integer(), nullable=False),
        sa.Column("platform_expense_ngwee", sa.Integer(), nullable=False),
        sa.Column("is_disputed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("referral_code", sa.Text(), nullable=True),
        sa.Column("promoter_id", sa.Uuid(), nullable=True),
        sa.Column("commission_ngwee", sa.Integer(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("neighbourhood", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=True),
        sa.Column("pickup_lng", sa.Double(), nullable=True),
        sa.Column("offered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "released_by_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("handover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("delivery_code", sa.Text(), nullable=False),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("is_call_allowed", sa.Boolean(), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overdue_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("abandoned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum(
                "not_paid",
                "not_accepted",
                "out_of_stock",
                "customer_cancelled",
                "vendor_cancelled",
                "vendor_rejected",
                "nothing_available",
                "closed_by_admin",
                name="closereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("close_note", sa.Text(), nullable=True),
        sa.Column(
            "failure_resolution",
            sa.Enum(
                "refund",
                "refund_and_reimburse",
                "settle_as_delivered",
                name="failureresolution",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_orders_courier_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(["promoter_id"], ["users.id"], name=op.f("fk_orders_promoter_id")),
        sa.ForeignKeyConstraint(["shopper_id"], ["users.id"], name=op.f("fk_orders_shopper_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_orders_store_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["users.id"], name=op.f("fk_orders_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_courier_id_created_at_id"),
        "orders",
        ["courier_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_created_at_id"),
        "orders",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_deadline_at"), "orders", ["deadline_at"], unique=False)
    op.create_index(
        "ix_orders_offered_pickup",
        "orders",
        ["pickup_lat", "pickup_lng"],
        unique=False,
        postgresql_where=sa.text("offered_at IS NOT NULL"),
    )
    op.create_index(
        "ix_orders_offered_pin",
        "orders",
        ["lat", "lng"],
        unique=False,
        postgresql_where=sa.text("offered_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_promoter_id_referral_code"),
        "orders",
        ["promoter_id", "referral_code"],
        unique=False,
        postgresql_include=["status", "failure_resolution", "commission_ngwee"],
        postgresql_where=sa.text("promoter_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_reference"), "orders", ["reference"], unique=False)
    op.create_index(
        op.f("ix_orders_shopper_id_created_at_id"),
        "orders",
        ["shopper_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_vendor_id_closed_at"), "orders", ["vendor_id", "closed_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_vendor_id_created_at_id"),
        "orders",
        ["vendor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_orders_busy_courier",
        "orders",
        ["courier_id"],
        unique=True,
        postgresql_where=sa.text("abandoned_at IS NULL AND closed_at IS NULL"),
    )
    op.create_index(
        "uq_orders_busy_shopper",
        "orders",
        ["shopper_id"],
        unique=True,
        postgresql_where=sa.text(
            "abandoned_at IS NULL AND status IN ('accepted', 'shopping', 'receipt_uploaded', 'delivering')"
        ),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("price_ngwee", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("commission_pct", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column(
            "unit_commission_ngwee",
            sa.Integer(),
            sa.Computed("floor(price_ngwee * commission_pct / 100)", persisted=True),
            nullable=False,
        ),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("block_reason", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_edit_id", sa.Text(), nullable=True),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("search_description", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', search_name), 'A') || to_tsvector('simple', search_description)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_products_stock_not_negative")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_products_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_commission_pct_id"),
        "products",
        ["commission_pct", "id"],
        unique=False,
        postgresql_where=sa.text("unit_commission_ngwee > 0"),
    )
    op.create_index(
        "ix_products_search_name",
        "products",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_products_search_vector",
        "products",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_products_store_feed",
        "products",
        ["store_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_unit_commission_ngwee_id"),
        "products",
        ["unit_commission_ngwee", "id"],
        unique=False,
        postgresql_where=sa.text("unit_commission_ngwee > 0"),
    )
    op.create_table(
        "cap_raises",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "paid",
                "declined",
                "withdrawn",
                name="capraisestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("new_cap_ngwee", sa.Integer(), nullable=False),
        sa.Column("increase_ngwee", sa.Integer(), nullable=False),
        sa.Column("paid_ngwee", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_cap_raises_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cap_raises")),
    )
    op.create_index(op.f("ix_cap_raises_order_id"), "cap_raises", ["order_id"], unique=False)
    op.create_index(
        "uq_cap_raises_open",
        "cap_raises",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "chat_members",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("first_sequence", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_chat_members_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_members_user_id")),
        sa.PrimaryKeyConstraint("order_id", "user_id", name=op.f("pk_chat_members")),
    )
    op.create_index(
        "ix_chat_members_unread",
        "chat_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reporter_role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "missing_items",
                "damaged_items",
                "not_delivered",
                "wrong_amount",
                "unreachable_person",
                "behaviour",
                "other",
                name="disputereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.LargeBinary(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "dismissed", "refunded", name="disputestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("refund_ngwee", sa.Integer(), nullable=False),
        sa.Column("platform_expense_ngwee", sa.Integer(), nullable=False),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_disputes_order_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_disputes_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_disputes_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
    )
    op.create_index(op.f("ix_disputes_order_id"), "disputes", ["order_id"], unique=False)
    op.create_index(op.f("ix_disputes_photo_id"), "disputes", ["photo_id"], unique=False)
    op.create_index(op.f("ix_disputes_reporter_id"), "disputes", ["reporter_id"], unique=False)
    op.create_index(
        "uq_disputes_open",
        "disputes",
        ["order_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("text", sa.LargeBinary(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_messages_order_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_messages_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("order_id", "sequence", name=op.f("uq_messages_order_id_sequence")),
    )
    op.create_index(op.f("ix_messages_photo_id"), "messages", ["photo_id"], unique=False)
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "order_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "pay",
                "confirm_payment",
                "expire",
                "cancel",
                "accept_request",
                "release_job",
                "start_shopping",
                "mark_item",
                "answer_substitute",
                "request_cap_raise",
                "withdraw_cap_raise",
                "pay_cap_raise",
                "decline_cap_raise",
                "add_receipt",
                "remove_receipt",
                "report_nothing_available",
                "accept_order",
                "reject_order",
                "start_preparing",
                "mark_ready",
                "offer_to_couriers",
                "withdraw_courier_offer",
                "accept_delivery",
                "release_delivery",
                "hand_over",
                "start_delivery",
                "deliver",
                "reissue_delivery_code",
                "set_call_permission",
                "abandon_job",
                "fail",
                name="orderaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "posted",
                "placed",
                "accepted",
                "shopping",
                "receipt_uploaded",
                "preparing",
                "ready",
                "delivering",
                "handed_over",
                "picked_up",
                "delivered",
                "rejected",
                "cancelled",
                "expired",
                "failed",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_order_events_author_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(
        op.f("ix_order_events_author_id"),
        "order_events",
        ["author_id"],
        unique=False,
        postgresql_where=sa.text("author_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("price_ngwee", sa.Integer(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("product_photo_id", sa.Uuid(), nullable=True),
        sa.Column("commission_pct", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "found",
                "missing",
                "substitute_proposed",
                "substituted",
                "substitute_declined",
                name="itemstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("substitute_name", sa.Text(), nullable=True),
        sa.Column("substitute_photo_id", sa.Uuid(), nullable=True),
        sa.Column("substitute_proposed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("substitute_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_items_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
    )
    op.create_index(op.f("ix_order_items_order_id"), "order_items", ["order_id"], unique=False)
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("amount_ngwee", sa.Integer(), nullable=False),
        sa.Column("is_declared", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_receipts_order_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media.id"], name=op.f("fk_receipts_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_receipts_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("photo_id", name=op.f("uq_receipts_photo_id")),
    )
    op.create_index(op.f("ix_receipts_order_id"), "receipts", ["order_id"], unique=False)
    op.create_table(
        "referral_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promoter_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("click_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_referral_links_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["promoter_id"], ["users.id"], name=op.f("fk_referral_links_promoter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referral_links")),
        sa.UniqueConstraint("code", name=op.f("uq_referral_links_code")),
        sa.UniqueConstraint(
            "promoter_id", "product_id", name=op.f("uq_referral_links_promoter_id_product_id")
        ),
    )
    op.create_index(
        op.f("ix_referral_links_promoter_id_created_at_id"),
        "referral_links",
        ["promoter_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("rater_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_role",
            sa.Enum(
                "customer",
                "vendor",
                "promoter",
                "shopper",
                "courier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "rater_id <> target_user_id", name=op.f("ck_reviews_rater_is_not_target")
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_in_range")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reviews_order_id")),
        sa.ForeignKeyConstraint(["rater_id"], ["users.id"], name=op.f("fk_reviews_rater_id")),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_reviews_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_id", "rater_id", name=op.f("uq_reviews_order_id_rater_id")),
    )
    op.create_index(op.f("ix_reviews_rater_id"), "reviews", ["rater_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_target_user_id_created_at_id"),
        "reviews",
        ["target_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "wallet_txns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "credit",
                "refund",
                "payment",
                "withdrawal",
                name="entrykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "shopping_earning",
                "delivery_earning",
                "sale",
                "commission",
                "declared_reimbursement",
                "lost_goods_compensation",
                "receipt_reimbursement",
                "unspent_cap",
                "order_refund",
                "cap_raise_refund",
                "late_payment",
                "dispute_refund",
                "order_payment",
                "withdrawal",
                name="entryreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_ngwee", sa.Integer(), nullable=False),
        sa.Column("deducted_ngwee", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "available",
                "paid",
                "failed",
                name="entrystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("order_reference", sa.Text(), nullable=True),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("withdrawal_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("amount_ngwee >= 0", name=op.f("ck_wallet_txns_amount_not_negative")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_wallet_txns_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallet_txns_user_id")),
        sa.ForeignKeyConstraint(
            ["withdrawal_id"], ["withdrawals.id"], name=op.f("fk_wallet_txns_withdrawal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_txns")),
        sa.UniqueConstraint(
            "source_id", "user_id", "reason", name=op.f("uq_wallet_txns_source_id_user_id_reason")
        ),
    )
    op.create_index(
        "ix_wallet_txns_due",
        "wallet_txns",
        ["available_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_wallet_txns_order_id"), "wallet_txns", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_wallet_txns_user_id_created_at_id"),
        "wallet_txns",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wallet_txns_user_id_kind_created_at_id"),
        "wallet_txns",
        ["user_id", "kind", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wallet_txns_user_id_status_kind"),
        "wallet_txns",
        ["user_id", "status", "kind"],
        unique=False,
        postgresql_include=["amount_ngwee", "reason"],
    )
    op.create_table(
        "dispute_deductions",
        sa.Column("dispute_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount_ngwee", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dispute_id"], ["disputes.id"], name=op.f("fk_dispute_deductions_dispute_id")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["wallet_txns.id"], name=op.f("fk_dispute_deductions_entry_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_dispute_deductions_user_id")
        ),
        sa.PrimaryKeyConstraint("dispute_id", "entry_id", name=op.f("pk_dispute_deductions")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("cap_raise_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("mtn", "airtel", name="providername", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("msisdn", sa.Text(), nullable=False),
        sa.Column("amount_ngwee", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "success", "failed", name="transferstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "insufficient_funds",
                "declined",
                "prompt_expired",
                "number_not_registered",
                "limit_exceeded",
                "provider_error",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "provider_status",
            sa.Enum(
                "pending", "success", "failed", name="transferstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("contradicted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settlement_note", sa.Text(), nullable=True),
        sa.CheckConstraint("amount_ngwee > 0", name=op.f("ck_payments_amount_positive")),
        sa.ForeignKeyConstraint(
            ["cap_raise_id"], ["cap_raises.id"], name=op.f("fk_payments_cap_raise_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_next_attempt_at"), "payments", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_index(op.f("ix_payments_user_id"), "payments", ["user_id"], unique=False)
    op.create_index(
        "uq_payments_pending",
        "payments",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "referral_account_clicks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"], ["referral_links.id"], name=op.f("fk_referral_account_clicks_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_referral_account_clicks_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "link_id", name=op.f("pk_referral_account_clicks")),
    )
    op.create_table(
        "referral_attributions",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_referral_attributions_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["link_id"], ["referral_links.id"], name=op.f("fk_referral_attributions_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_referral_attributions_store_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", "store_id", name=op.f("pk_referral_attributions")),
    )
    op.create_index(
        op.f("ix_referral_attributions_opened_at"),
        "referral_attributions",
        ["opened_at"],
        unique=False,
    )
    op.create_table(
        "referral_page_clicks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("ip_digest", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["link_id"], ["referral_links.id"], name=op.f("fk_referral_page_clicks_link_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referral_page_clicks")),
    )
    op.create_index(
        op.f("ix_referral_page_clicks_created_at"),
        "referral_page_clicks",
        ["created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_referral_page_clicks_ip_digest"),
        "referral_page_clicks",
        ["ip_digest"],
        unique=False,
    )
    op.create_index(
        "ix_referral_page_clicks_with_digest",
        "referral_page_clicks",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("ip_digest IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_referral_page_clicks_with_digest",
        table_name="referral_page_clicks",
        postgresql_where=sa.text("ip_digest IS NOT NULL"),
    )
    op.drop_index(op.f("ix_referral_page_clicks_ip_digest"), table_name="referral_page_clicks")
    op.drop_index(op.f("ix_referral_page_clicks_created_at"), table_name="referral_page_clicks")
    op.drop_table("referral_page_clicks")
    op.drop_index(op.f("ix_referral_attributions_opened_at"), table_name="referral_attributions")
    op.drop_table("referral_attributions")
    op.drop_table("referral_account_clicks")
    op.drop_index(
        "uq_payments_pending", table_name="payments", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_payments_user_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_order_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_next_attempt_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_table("dispute_deductions")
    op.drop_index(
        op.f("ix_wallet_txns_user_id_status_kind"),
        table_name="wallet_txns",
        postgresql_include=["amount_ngwee", "reason"],
    )
    op.drop_index(op.f("ix_wallet_txns_user_id_kind_created_at_id"), table_name="wallet_txns")
    op.drop_index(op.f("ix_wallet_txns_user_id_created_at_id"), table_name="wallet_txns")
    op.drop_index(op.f("ix_wallet_txns_order_id"), table_name="wallet_txns")
    op.drop_index(
        "ix_wallet_txns_due",
        table_name="wallet_txns",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("wallet_txns")
    op.drop_index(op.f("ix_reviews_target_user_id_created_at_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_rater_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_referral_links_promoter_id_created_at_id"), table_name="referral_links")
    op.drop_table("referral_links")
    op.drop_index(op.f("ix_receipts_order_id"), table_name="receipts")
    op.drop_table("receipts")
    op.drop_index(op.f("ix_order_items_order_id"), table_name="order_items")
    op.drop_table("order_items")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_index(
        op.f("ix_order_events_author_id"),
        table_name="order_events",
        postgresql_where=sa.text("author_id IS NOT NULL"),
    )
    op.drop_table("order_events")
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_photo_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        "uq_disputes_open", table_name="disputes", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_disputes_reporter_id"), table_name="disputes")
    op.drop_index(op.f("ix_disputes_photo_id"), table_name="disputes")
    op.drop_index(op.f("ix_disputes_order_id"), table_name="disputes")
    op.drop_table("disputes")
    op.drop_index(
        "ix_chat_members_unread",
        table_name="chat_members",
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.drop_table("chat_members")
    op.drop_index(
        "uq_cap_raises_open", table_name="cap_raises", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_cap_raises_order_id"), table_name="cap_raises")
    op.drop_table("cap_raises")
    op.drop_index(
        op.f("ix_products_unit_commission_ngwee_id"),
        table_name="products",
        postgresql_where=sa.text("unit_commission_ngwee > 0"),
    )
    op.drop_index(
        "ix_products_store_feed",
        table_name="products",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index("ix_products_search_vector", table_name="products", postgresql_using="gin")
    op.drop_index(
        "ix_products_search_name",
        table_name="products",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_products_commission_pct_id"),
        table_name="products",
        postgresql_where=sa.text("unit_commission_ngwee > 0"),
    )
    op.drop_table("products")
    op.drop_index(
        "uq_orders_busy_shopper",
        table_name="orders",
        postgresql_where=sa.text(
            "abandoned_at IS NULL AND status IN ('accepted', 'shopping', 'receipt_uploaded', 'delivering')"
        ),
    )
    op.drop_index(
        "uq_orders_busy_courier",
        table_name="orders",
        postgresql_where=sa.text("abandoned_at IS NULL AND closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_orders_vendor_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_vendor_id_closed_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_shopper_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_reference"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_promoter_id_referral_code"),
        table_name="orders",
        postgresql_include=["status", "failure_resolution", "commission_ngwee"],
        postgresql_where=sa.text("promoter_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_offered_pin",
        table_name="orders",
        postgresql_where=sa.text("offered_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_offered_pickup",
        table_name="orders",
        postgresql_where=sa.text("offered_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_deadline_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_customer_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_courier_id_created_at_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        "uq_assessment_attempts_open",
        table_name="assessment_attempts",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_index(op.f("ix_assessment_attempts_application_id"), table_name="assessment_attempts")
    op.drop_table("assessment_attempts")
    op.drop_index("ix_stores_search_vector", table_name="stores", postgresql_using="gin")
    op.drop_index(
        "ix_stores_search_name",
        table_name="stores",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_stores_logo_id"), table_name="stores")
    op.drop_index(
        "ix_stores_active_pin", table_name="stores", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_table("stores")
    op.drop_index(op.f("ix_socket_connections_user_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_connected_at"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        "uq_shopper_applications_open",
        table_name="shopper_applications",
        postgresql_where=sa.text("status IN ('draft', 'submitted')"),
    )
    op.drop_index(op.f("ix_shopper_applications_user_id"), table_name="shopper_applications")
    op.drop_index(
        op.f("ix_shopper_applications_status_submitted_at"), table_name="shopper_applications"
    )
    op.drop_index(op.f("ix_shopper_applications_nrc_digest"), table_name="shopper_applications")
    op.drop_table("shopper_applications")
    op.drop_index(op.f("ix_withdrawals_user_id"), table_name="withdrawals")
    op.drop_index(
        "ix_withdrawals_pending",
        table_name="withdrawals",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_withdrawals_next_attempt_at"), table_name="withdrawals")
    op.drop_table("withdrawals")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_last_used_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        op.f("ix_shopper_presences_updated_at"),
        table_name="shopper_presences",
        postgresql_where=sa.text("online"),
    )
    op.drop_index(
        "ix_shopper_presences_online",
        table_name="shopper_presences",
        postgresql_where=sa.text("online"),
    )
    op.drop_index(
        "ix_shopper_presences_offline_position",
        table_name="shopper_presences",
        postgresql_where=sa.text("NOT online AND lat IS NOT NULL"),
    )
    op.drop_table("shopper_presences")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read")
    )
    op.drop_index(
        op.f("ix_notifications_sms_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("sms_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("muted_notification_types")
    op.drop_index(
        "ix_media_unattached", table_name="media", postgresql_where=sa.text("attached_at IS NULL")
    )
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_admin_sessions_admin_id"), table_name="admin_sessions")
    op.drop_table("admin_sessions")
    op.drop_table("addresses")
    op.drop_index(
        op.f("ix_users_erasure_due_at"),
        table_name="users",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_users_deletion_requested_at"),
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND phone IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_challenges_expires_at"), table_name="sign_in_challenges")
    op.drop_table("sign_in_challenges")
    op.drop_table("ledger_checks")
    op.drop_table("admins")
    op.drop_index(
        "uq_admin_alerts_open",
        table_name="admin_alerts",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_table("admin_alerts")
