"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "outgoing_emails",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("recipient", sa.String(length=254), nullable=False),
        sa.Column("recipient_cpf", sa.String(length=11), nullable=True),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("message", mysql.MEDIUMBLOB(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("is_bulk", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_error", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_outgoing_emails_recipient_cpf"), "outgoing_emails", ["recipient_cpf"], unique=False)
    op.create_index(
        op.f("ix_outgoing_emails_status_is_bulk_next_attempt_at"),
        "outgoing_emails",
        ["status", "is_bulk", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "quota_groups",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("code", sa.String(length=12), nullable=False),
        sa.Column("credit_value_cents", sa.BigInteger(), nullable=False),
        sa.Column("term_months", sa.SmallInteger(), nullable=False),
        sa.Column("admin_fee_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("reserve_fund_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code", name=op.f("uq_quota_groups_code")),
    )
    op.create_table(
        "remittances",
        sa.Column("number", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("beneficiary", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("registration_count", sa.BigInteger(), nullable=False),
        sa.Column("write_off_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("number"),
    )
    op.create_table(
        "slip_numbers",
        sa.Column("value", sa.BigInteger(), autoincrement=True, nullable=False),
        sa.PrimaryKeyConstraint("value"),
    )
    op.create_table(
        "users",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("cpf", sa.String(length=11), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("phone", sa.String(length=11), nullable=True),
        sa.Column("marital_status", sa.String(length=32), nullable=True),
        sa.Column("is_member", sa.Boolean(), nullable=False),
        sa.Column("seller_code", sa.String(length=20), nullable=True),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column("biometric_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("erased_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("cpf", name=op.f("uq_users_cpf")),
        sa.UniqueConstraint("seller_code", name=op.f("uq_users_seller_code")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(op.f("ix_users_erased_at"), "users", ["erased_at"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("user_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("cep", sa.String(length=8), nullable=False),
        sa.Column("street", sa.String(length=120), nullable=False),
        sa.Column("number", sa.String(length=10), nullable=False),
        sa.Column("complement", sa.String(length=60), nullable=False),
        sa.Column("district", sa.String(length=60), nullable=False),
        sa.Column("city", sa.String(length=60), nullable=False),
        sa.Column("uf", sa.String(length=2), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "assemblies",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("group_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("date", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("bid_cutoff", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("location", sa.String(length=255), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("awards", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["quota_groups.id"], name=op.f("fk_assemblies_group_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("group_id", "date", name=op.f("uq_assemblies_group_id_date")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("user_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("device_name", sa.String(length=80), nullable=False),
        sa.Column("is_started_by_code", sa.Boolean(), nullable=False),
        sa.Column("highest_presented_generation", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("refreshed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("user_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "open_marker", sa.Boolean(), sa.Computed("if(status = 'received', 1, null)", persisted=True), nullable=True
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "open_marker", name=op.f("uq_deletion_requests_user_id_open_marker")),
    )
    op.create_index(op.f("ix_deletion_requests_status"), "deletion_requests", ["status"], unique=False)
    op.create_table(
        "one_time_codes",
        sa.Column("identifier_hash", sa.String(length=64), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.SmallInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("email_id", mysql.BINARY(length=16), nullable=True),
        sa.ForeignKeyConstraint(["email_id"], ["outgoing_emails.id"], name=op.f("fk_one_time_codes_email_id")),
        sa.PrimaryKeyConstraint("identifier_hash"),
    )
    op.create_index(op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False)
    op.create_table(
        "profile_changes",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("user_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("payload", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "pending_marker",
            sa.Boolean(),
            sa.Computed("if(status = 'pending', 1, null)", persisted=True),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_profile_changes_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "pending_marker", name=op.f("uq_profile_changes_user_id_pending_marker")),
    )
    op.create_index(op.f("ix_profile_changes_status"), "profile_changes", ["status"], unique=False)
    op.create_table(
        "reservations",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("seller_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("group_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["quota_groups.id"], name=op.f("fk_reservations_group_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_reservations_seller_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_reservations_status_expires_at"), "reservations", ["status", "expires_at"], unique=False)
    op.create_table(
        "quotas",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("group_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("reservation_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("contemplated_at", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["group_id"], ["quota_groups.id"], name=op.f("fk_quotas_group_id")),
        sa.ForeignKeyConstraint(["reservation_id"], ["reservations.id"], name=op.f("fk_quotas_reservation_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("group_id", "number", name=op.f("uq_quotas_group_id_number")),
    )
    op.create_index(op.f("ix_quotas_group_id_status_number"), "quotas", ["group_id", "status", "number"], unique=False)
    op.create_table(
        "sales",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("seller_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("reservation_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("client", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("email_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("accepted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["email_id"], ["outgoing_emails.id"], name=op.f("fk_sales_email_id")),
        sa.ForeignKeyConstraint(["reservation_id"], ["reservations.id"], name=op.f("fk_sales_reservation_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_sales_seller_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_sales_seller_id_created_at"), "sales", ["seller_id", "created_at"], unique=False)
    op.create_index(op.f("ix_sales_status"), "sales", ["status"], unique=False)
    op.create_table(
        "contracts",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("quota_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("member_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("seller_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("sale_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("oldest_unpaid_due_date", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("voided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "current_marker", sa.Boolean(), sa.Computed("if(voided_at is null, 1, null)", persisted=True), nullable=True
        ),
        sa.ForeignKeyConstraint(["member_id"], ["users.id"], name=op.f("fk_contracts_member_id")),
        sa.ForeignKeyConstraint(["quota_id"], ["quotas.id"], name=op.f("fk_contracts_quota_id")),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_contracts_sale_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_contracts_seller_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("quota_id", "current_marker", name=op.f("uq_contracts_quota_id_current_marker")),
    )
    op.create_index(
        "ix_contracts_portfolio",
        "contracts",
        ["seller_id", "member_id", "voided_at", "quota_id", "oldest_unpaid_due_date", "created_at"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("seller_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("sale_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("filename", sa.String(length=100), nullable=False),
        sa.Column("mime", sa.String(length=32), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("storage_key", sa.String(length=64), nullable=False),
        sa.Column("uploaded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_documents_sale_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_documents_seller_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_documents_sale_id_uploaded_at"), "documents", ["sale_id", "uploaded_at"], unique=False)
    op.create_table(
        "reservation_items",
        sa.Column("reservation_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("quota_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("is_sold", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["quota_id"], ["quotas.id"], name=op.f("fk_reservation_items_quota_id")),
        sa.ForeignKeyConstraint(
            ["reservation_id"], ["reservations.id"], name=op.f("fk_reservation_items_reservation_id")
        ),
        sa.PrimaryKeyConstraint("reservation_id", "quota_id"),
    )
    op.create_table(
        "debit_cancellations",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("bank_account", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_debit_cancellations_contract_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "installments",
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("seq", sa.SmallInteger(), autoincrement=False, nullable=False),
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.Column("is_anticipated", sa.Boolean(), server_default="0", nullable=False),
        sa.Column("bid_credit_cents", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("bid_credited_at", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_installments_contract_id")),
        sa.PrimaryKeyConstraint("contract_id", "seq"),
    )
    op.create_table(
        "payment_preferences",
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("digital_slip", sa.Boolean(), nullable=False),
        sa.Column("slip_email", sa.String(length=254), nullable=True),
        sa.Column("debit_status", sa.String(length=32), nullable=False),
        sa.Column("debit_request_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("bank_account", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("debit_refusal_reason", sa.String(length=255), nullable=True),
        sa.Column("debit_changed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_payment_preferences_contract_id")),
        sa.PrimaryKeyConstraint("contract_id"),
        sa.UniqueConstraint("debit_request_id", name=op.f("uq_payment_preferences_debit_request_id")),
    )
    op.create_index(op.f("ix_payment_preferences_debit_status"), "payment_preferences", ["debit_status"], unique=False)
    op.create_table(
        "sent_reminders",
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("fire_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_sent_reminders_contract_id")),
        sa.PrimaryKeyConstraint("contract_id", "kind", "fire_at"),
    )
    op.create_table(
        "slips",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("provider_ref", sa.String(length=20), nullable=False),
        sa.Column("barcode", sa.String(length=44), nullable=False),
        sa.Column("items", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("payer", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("beneficiary", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("idempotency_key", mysql.BINARY(length=16), nullable=True),
        sa.Column("issued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.Column("cancel_reason", sa.String(length=32), nullable=True),
        sa.Column("bank_rejection", sa.String(length=500), nullable=True),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_slips_contract_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("contract_id", "idempotency_key", name=op.f("uq_slips_contract_id_idempotency_key")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_slips_provider_ref")),
    )
    op.create_index(op.f("ix_slips_due_date"), "slips", ["due_date"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("provider_ref", sa.String(length=40), nullable=False),
        sa.Column("paid_at", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("ordinal", sa.Integer(), nullable=False),
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("slip_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_payments_contract_id")),
        sa.ForeignKeyConstraint(["slip_id"], ["slips.id"], name=op.f("fk_payments_slip_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "provider_ref",
            "paid_at",
            "amount_cents",
            "ordinal",
            name=op.f("uq_payments_provider_ref_paid_at_amount_cents_ordinal"),
        ),
    )
    op.create_table(
        "slip_registrations",
        sa.Column("slip_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("remittance_number", sa.BigInteger(), nullable=True),
        sa.Column("write_off_remittance_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["remittance_number"], ["remittances.number"], name=op.f("fk_slip_registrations_remittance_number")
        ),
        sa.ForeignKeyConstraint(["slip_id"], ["slips.id"], name=op.f("fk_slip_registrations_slip_id")),
        sa.ForeignKeyConstraint(
            ["write_off_remittance_number"],
            ["remittances.number"],
            name=op.f("fk_slip_registrations_write_off_remittance_number"),
        ),
        sa.PrimaryKeyConstraint("slip_id"),
    )
    op.create_index(
        op.f("ix_slip_registrations_status_write_off_remittance_number"),
        "slip_registrations",
        ["status", "write_off_remittance_number"],
        unique=False,
    )
    op.create_table(
        "bids",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("contract_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("assembly_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("protocol_number", sa.String(length=32), nullable=False),
        sa.Column("percent", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("value_cents", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", mysql.BINARY(length=16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("cancelled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("payment_id", mysql.BINARY(length=16), nullable=True),
        sa.Column(
            "submitted_marker",
            sa.Boolean(),
            sa.Computed("if(status = 'submitted', 1, null)", persisted=True),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["assembly_id"], ["assemblies.id"], name=op.f("fk_bids_assembly_id")),
        sa.ForeignKeyConstraint(["contract_id"], ["contracts.id"], name=op.f("fk_bids_contract_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_bids_payment_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "contract_id",
            "assembly_id",
            "submitted_marker",
            name=op.f("uq_bids_contract_id_assembly_id_submitted_marker"),
        ),
        sa.UniqueConstraint("contract_id", "idempotency_key", name=op.f("uq_bids_contract_id_idempotency_key")),
        sa.UniqueConstraint("protocol_number", name=op.f("uq_bids_protocol_number")),
    )
    op.create_index(op.f("ix_bids_status"), "bids", ["status"], unique=False)
    op.create_table(
        "payment_exceptions",
        sa.Column("id", mysql.BINARY(length=16), nullable=False),
        sa.Column("payment_id", mysql.BINARY(length=16), nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("unapplied_cents", sa.BigInteger(), nullable=False),
        sa.Column("resolution", sa.String(length=32), nullable=True),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("applied_to", sa.Text(), nullable=True),
        sa.Column("applied_contract_id", mysql.BINARY(length=16), nullable=True),
        sa.Column("applied_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["applied_contract_id"], ["contracts.id"], name=op.f("fk_payment_exceptions_applied_contract_id")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_payment_exceptions_payment_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_payment_exceptions_resolution"), "payment_exceptions", ["resolution"], unique=False)
