"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.Column("locale", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("locale", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False)
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("billing_platform", sa.String(), nullable=True),
        sa.Column("purchase_id", sa.String(), nullable=True),
        sa.Column("is_purchase_active", sa.Boolean(), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_entitlements_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint(
            "billing_platform", "purchase_id", name=op.f("uq_entitlements_billing_platform_purchase_id")
        ),
    )
    op.create_index(op.f("ix_entitlements_account_id"), "entitlements", ["account_id"], unique=False)
    op.create_index(
        "uq_entitlements_trial", "entitlements", ["account_id"], unique=True, postgresql_where=sa.text("plan = 'trial'")
    )
    op.create_table(
        "online_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("therapist_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("join_code", sa.String(), nullable=False),
        sa.Column("username", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("credentials_version", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("controller_id", sa.Uuid(), nullable=True),
        sa.Column("therapist_socket_id", sa.String(), nullable=True),
        sa.Column("therapist_heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("client_device_id", sa.Uuid(), nullable=True),
        sa.Column("client_lease_id", sa.Uuid(), nullable=True),
        sa.Column("client_socket_id", sa.String(), nullable=True),
        sa.Column("client_heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["therapist_id"], ["accounts.id"], name=op.f("fk_online_sessions_therapist_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_online_sessions")),
        sa.UniqueConstraint("join_code", name=op.f("uq_online_sessions_join_code")),
        sa.UniqueConstraint("username", name=op.f("uq_online_sessions_username")),
    )
    op.create_index(op.f("ix_online_sessions_expires_at"), "online_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_online_sessions_therapist_id"), "online_sessions", ["therapist_id"], unique=False)
    op.create_index(
        "uq_online_sessions_open",
        "online_sessions",
        ["therapist_id"],
        unique=True,
        postgresql_where=sa.text("status != 'ended'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_online_sessions_open", table_name="online_sessions", postgresql_where=sa.text("status != 'ended'")
    )
    op.drop_index(op.f("ix_online_sessions_therapist_id"), table_name="online_sessions")
    op.drop_index(op.f("ix_online_sessions_expires_at"), table_name="online_sessions")
    op.drop_table("online_sessions")
    op.drop_index("uq_entitlements_trial", table_name="entitlements", postgresql_where=sa.text("plan = 'trial'"))
    op.drop_index(op.f("ix_entitlements_account_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("accounts")
