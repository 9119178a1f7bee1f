"""Set the collation that tables inherit. It ignores case and accents, and exists in MySQL and MariaDB."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci")
