"""Give contracts every column that a portfolio filters or sorts by, and index the groups in their listed order."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("contracts", sa.Column("member_name", sa.String(length=120), nullable=True))
    op.add_column("contracts", sa.Column("member_cpf", sa.String(length=11), nullable=True))
    op.add_column("contracts", sa.Column("contemplated_at", sa.Date(), nullable=True))
    op.execute(
        """
        UPDATE contracts
        JOIN users ON users.id = contracts.member_id
        JOIN quotas ON quotas.id = contracts.quota_id
        SET member_name = users.name, member_cpf = users.cpf, contracts.contemplated_at = quotas.contemplated_at,
            oldest_unpaid_due_date = IF(quotas.status = 'cancelled', NULL, oldest_unpaid_due_date)
        """
    )
    op.drop_column("quotas", "contemplated_at")

    op.create_unique_constraint(op.f("uq_users_id_name_cpf"), "users", ["id", "name", "cpf"])
    op.drop_constraint(op.f("fk_contracts_member_id"), "contracts", type_="foreignkey")
    op.drop_index(op.f("fk_contracts_member_id"), "contracts")
    op.create_foreign_key(
        op.f("fk_contracts_member_id"),
        "contracts",
        "users",
        ["member_id", "member_name", "member_cpf"],
        ["id", "name", "cpf"],
        onupdate="CASCADE",
    )
    # One statement, because the foreign key on seller_id needs this index at all times.
    op.execute(
        """
        ALTER TABLE contracts
        DROP INDEX ix_contracts_portfolio,
        ADD INDEX ix_contracts_portfolio (seller_id, member_name, member_id, member_cpf, voided_at, quota_id,
                                          oldest_unpaid_due_date, contemplated_at, created_at)
        """
    )
    op.create_index(
        op.f("ix_quota_groups_credit_value_cents_term_months_code"),
        "quota_groups",
        ["credit_value_cents", "term_months", "code"],
    )
