"""Create schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "metric_total",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("observation_count", sa.BigInteger(), nullable=False),
        sa.Column("value_sum", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("name", "label", name=op.f("pk_metric_total")),
    )
    op.create_table(
        "outbox_job",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("queue", sa.Text(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("ordering_key", sa.Text(), nullable=True),
        sa.Column("schedule_key", sa.Text(), nullable=True),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("publish_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_job")),
        sa.UniqueConstraint("schedule_key", name=op.f("uq_outbox_job_schedule_key")),
    )
    op.create_index(
        op.f("ix_outbox_job_ordering_key_id"),
        "outbox_job",
        ["ordering_key", "id"],
        unique=False,
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_outbox_job_publish_at"),
        "outbox_job",
        ["publish_at"],
        unique=False,
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counter")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_table(
        "workspace",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assistant_enabled", sa.Boolean(), nullable=False),
        sa.Column("assistant_knowledge", sa.Text(), nullable=False),
        sa.Column("handoff_notice", sa.Text(), nullable=False),
        sa.Column("whatsapp_phone_number_id", sa.Text(), nullable=True),
        sa.Column("whatsapp_business_account_id", sa.Text(), nullable=True),
        sa.Column("whatsapp_encrypted_access_token", sa.Text(), nullable=True),
        sa.Column("whatsapp_display_phone_number", sa.Text(), nullable=True),
        sa.Column("whatsapp_verified_name", sa.Text(), nullable=True),
        sa.Column(
            "whatsapp_failure",
            sa.Enum(
                "channel_disconnected",
                "number_not_registered",
                "account_restricted",
                "billing_problem",
                name="channelfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("whatsapp_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspace")),
        sa.UniqueConstraint(
            "whatsapp_phone_number_id", name=op.f("uq_workspace_whatsapp_phone_number_id")
        ),
    )
    op.create_index(
        op.f("ix_workspace_whatsapp_business_account_id"),
        "workspace",
        ["whatsapp_business_account_id"],
        unique=False,
    )
    op.create_table(
        "allowed_origin",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_allowed_origin_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_allowed_origin")),
        sa.UniqueConstraint(
            "workspace_id", "origin", name=op.f("uq_allowed_origin_workspace_id_origin")
        ),
    )
    op.create_table(
        "automation_settings",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("away_message_enabled", sa.Boolean(), nullable=False),
        sa.Column("away_message", sa.Text(), nullable=False),
        sa.Column("business_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("assignment_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_minutes", sa.Integer(), nullable=False),
        sa.Column("window_warning_enabled", sa.Boolean(), nullable=False),
        sa.Column("idle_close_enabled", sa.Boolean(), nullable=False),
        sa.Column("idle_close_hours", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_automation_settings_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_automation_settings")),
    )
    op.create_table(
        "contact",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_name_edited", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("whatsapp_id", sa.Text(), nullable=True),
        sa.Column("whatsapp_user_id", sa.Text(), nullable=True),
        sa.Column("whatsapp_username", sa.Text(), nullable=True),
        sa.Column("web_visitor_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_contact_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact")),
        sa.UniqueConstraint(
            "workspace_id", "web_visitor_id", name=op.f("uq_contact_workspace_id_web_visitor_id")
        ),
        sa.UniqueConstraint(
            "workspace_id",
            "whatsapp_user_id",
            name=op.f("uq_contact_workspace_id_whatsapp_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_contact_workspace_id_phone"),
        "contact",
        ["workspace_id", "phone"],
        unique=True,
        postgresql_where=sa.text("web_visitor_id IS NULL"),
    )
    op.create_index(
        op.f("ix_contact_workspace_id_search_text"),
        "contact",
        ["workspace_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "ready", "failed", name="mediastate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("provider_media_id", sa.Text(), nullable=True),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_media_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "agent", name="memberrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("callback_phone", sa.Text(), nullable=True),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_assignments", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_member_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_member_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint("push_token", name=op.f("uq_member_push_token")),
    )
    op.create_index(
        op.f("ix_member_user_id"),
        "member",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(op.f("ix_member_workspace_id"), "member", ["workspace_id"], unique=False)
    op.create_table(
        "password_reset",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_password_reset_user_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_reset")),
    )
    op.create_index(op.f("ix_password_reset_user_id"), "password_reset", ["user_id"], unique=False)
    op.create_table(
        "saved_reply",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("shortcut", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_saved_reply_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_reply")),
        sa.UniqueConstraint(
            "workspace_id", "shortcut", name=op.f("uq_saved_reply_workspace_id_shortcut")
        ),
    )
    op.create_table(
        "template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("variable_count", sa.Integer(), nullable=False),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("components", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_template_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_template")),
        sa.UniqueConstraint(
            "workspace_id", "external_id", name=op.f("uq_template_workspace_id_external_id")
        ),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["member.id"], name=op.f("fk_auth_session_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(op.f("ix_auth_session_member_id"), "auth_session", ["member_id"], unique=False)
    op.create_table(
        "contact_alias",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contact.id"],
            name=op.f("fk_contact_alias_contact_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_contact_alias_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "identifier", name=op.f("pk_contact_alias")),
    )
    op.create_index(
        op.f("ix_contact_alias_contact_id"), "contact_alias", ["contact_id"], unique=False
    )
    op.create_table(
        "conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("whatsapp", "web", name="conversationsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "closed",
                name="conversationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "mode",
            sa.Enum("bot", "human", name="conversationmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("assignee_member_id", sa.Uuid(), nullable=True),
        sa.Column("awaiting_reply_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_failed_delivery", sa.Boolean(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "last_message_sender",
            sa.Enum(
                "customer",
                "bot",
                "agent",
                "system",
                name="messagesender",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("last_message_member_id", sa.Uuid(), nullable=True),
        sa.Column("last_preview", sa.Text(), nullable=False),
        sa.Column("last_customer_message_id", sa.Uuid(), nullable=True),
        sa.Column("last_customer_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_customer_message_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_member_id"], ["member.id"], name=op.f("fk_conversation_assignee_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contact.id"], name=op.f("fk_conversation_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_conversation_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation")),
        sa.UniqueConstraint("contact_id", "source", name=op.f("uq_conversation_contact_id_source")),
    )
    op.create_index(
        "ix_conversation_assignee",
        "conversation",
        ["workspace_id", "assignee_member_id", "last_message_at", "id", "status", "source", "mode"],
        unique=False,
    )
    op.create_index(
        "ix_conversation_awaiting_reply",
        "conversation",
        [
            "workspace_id",
            "awaiting_reply_since",
            "id",
            "assignee_member_id",
            "status",
            "source",
            "mode",
        ],
        unique=False,
        postgresql_where=sa.text("awaiting_reply_since IS NOT NULL"),
    )
    op.create_index(
        "ix_conversation_inbox",
        "conversation",
        ["workspace_id", "last_message_at", "id", "source", "mode"],
        unique=False,
    )
    op.create_index(
        "ix_conversation_open_assignment",
        "conversation",
        ["workspace_id", "assignee_member_id"],
        unique=False,
        postgresql_where=sa.text("status <> 'closed' AND assignee_member_id IS NOT NULL"),
    )
    op.create_index(
        "ix_conversation_status",
        "conversation",
        ["workspace_id", "status", "last_message_at", "id", "source", "mode"],
        unique=False,
    )
    op.create_table(
        "invitation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_member_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "agent", name="memberrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("has_failed_delivery", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_member_id"], ["member.id"], name=op.f("fk_invitation_inviter_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_invitation_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invitation_token_hash")),
        sa.UniqueConstraint("workspace_id", "email", name=op.f("uq_invitation_workspace_id_email")),
    )
    op.create_table(
        "message_revision",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("target_external_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reaction", "edit", "deletion", name="revisionkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_echo", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("provider_sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contact.id"],
            name=op.f("fk_message_revision_contact_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_message_revision_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "external_id", name=op.f("pk_message_revision")),
    )
    op.create_index(
        op.f("ix_message_revision_contact_id_target_external_id"),
        "message_revision",
        ["contact_id", "target_external_id"],
        unique=False,
    )
    op.create_table(
        "automation_run",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "away_message",
                "assignee_reminder",
                "admin_reminder",
                "window_warning",
                "idle_close",
                name="automationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("trigger_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("executed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_automation_run_conversation_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "kind", name=op.f("pk_automation_run")),
    )
    op.create_table(
        "call",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("provider_call_id", sa.Text(), nullable=False),
        sa.Column("agent_phone", sa.Text(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "dialing_agent",
                "agent_answered",
                "dialing_customer",
                "connected",
                "completed",
                "failed",
                name="callstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "agent_no_answer",
                "agent_busy",
                "agent_unreachable",
                "customer_no_answer",
                "customer_busy",
                "customer_unreachable",
                "cancelled",
                "provider_error",
                name="callfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("state_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("agent_dialed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("customer_dialed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_call_conversation_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("fk_call_member_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_call_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call")),
        sa.UniqueConstraint("provider_call_id", name=op.f("uq_call_provider_call_id")),
    )
    op.create_index(op.f("ix_call_conversation_id"), "call", ["conversation_id"], unique=False)
    op.create_index(
        op.f("ix_call_member_id"),
        "call",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "conversation_period",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "is_opened_by_business", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("first_assistant_reply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_agent_needed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_agent_reply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_agent_reply_member_id", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_member_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["closed_by_member_id"],
            ["member.id"],
            name=op.f("fk_conversation_period_closed_by_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_conversation_period_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["first_agent_reply_member_id"],
            ["member.id"],
            name=op.f("fk_conversation_period_first_agent_reply_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_conversation_period_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_period")),
    )
    op.create_index(
        op.f("ix_conversation_period_conversation_id_opened_at"),
        "conversation_period",
        ["conversation_id", "opened_at"],
        unique=False,
    )
    op.create_index(
        "ix_conversation_period_current",
        "conversation_period",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_conversation_period_workspace_id_closed_at"),
        "conversation_period",
        ["workspace_id", "closed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_period_workspace_id_first_agent_reply_at"),
        "conversation_period",
        ["workspace_id", "first_agent_reply_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_period_workspace_id_opened_at"),
        "conversation_period",
        ["workspace_id", "opened_at"],
        unique=False,
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum(
                "customer",
                "bot",
                "agent",
                "system",
                name="messagesender",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("provider_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "text",
                "image",
                "video",
                "document",
                "audio",
                "sticker",
                "location",
                "contacts",
                "order",
                "unsupported",
                "template",
                "event",
                "note",
                name="messagetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "event_kind",
            sa.Enum(
                "take_over",
                "assignment",
                "mode_change",
                "status_change",
                "handoff",
                "contact_change",
                "call",
                "snooze",
                "automation",
                name="systemeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("quoted_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_quote_unavailable", sa.Boolean(), nullable=False),
        sa.Column("reaction", sa.Text(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_awaiting_assistant", sa.Boolean(), nullable=False),
        sa.Column(
            "delivery",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "delivered",
                "read",
                name="deliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "delivery_failure",
            sa.Enum(
                "not_confirmed",
                "rate_limited",
                "provider_unavailable",
                "channel_disconnected",
                "number_not_registered",
                "account_restricted",
                "country_not_allowed",
                "number_limited",
                "billing_problem",
                "window_closed",
                "recipient_unreachable",
                "recipient_not_allowed",
                "marketing_limited",
                "marketing_opted_out",
                "phone_required",
                "media_rejected",
                "template_parameters_invalid",
                "template_too_long",
                "template_unavailable",
                "unknown",
                name="deliveryfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("previous_external_ids", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("provider_error_code", sa.Integer(), nullable=True),
        sa.Column("dispatch_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dispatch_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_message_conversation_id")
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_message_media_id")),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("fk_message_member_id")),
        sa.ForeignKeyConstraint(
            ["quoted_message_id"], ["message.id"], name=op.f("fk_message_quoted_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["template.id"], name=op.f("fk_message_template_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_message_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
    )
    op.create_index(
        "ix_message_awaiting_assistant",
        "message",
        ["conversation_id"],
        unique=False,
        postgresql_where=sa.text("is_awaiting_assistant"),
    )
    op.create_index(
        "ix_message_history", "message", ["conversation_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_message_media_id"),
        "message",
        ["media_id"],
        unique=False,
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_message_quoted_message_id"),
        "message",
        ["quoted_message_id"],
        unique=False,
        postgresql_where=sa.text("quoted_message_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_unread",
        "message",
        ["conversation_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("sender = 'customer'"),
    )
    op.create_index(
        op.f("ix_message_workspace_id_external_id"),
        "message",
        ["workspace_id", "external_id"],
        unique=True,
        postgresql_where=sa.text("external_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_message_workspace_id_search_text"),
        "message",
        ["workspace_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message",
                "handoff",
                "assignment",
                "delivery_failure",
                "mention",
                "reminder",
                "channel_failure",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_notification_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_notification_workspace_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_table(
        "read_mark",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_read_mark_conversation_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], name=op.f("fk_read_mark_member_id")),
        sa.PrimaryKeyConstraint("member_id", "conversation_id", name=op.f("pk_read_mark")),
    )
    op.create_table(
        "unanswered_question",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["message.id"],
            name=op.f("fk_unanswered_question_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_unanswered_question_workspace_id")
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_unanswered_question")),
    )
    op.create_index(
        op.f("ix_unanswered_question_group_id"), "unanswered_question", ["group_id"], unique=False
    )
    op.create_index(
        op.f("ix_unanswered_question_workspace_id_created_at"),
        "unanswered_question",
        ["workspace_id", "created_at"],
        unique=False,
    )
