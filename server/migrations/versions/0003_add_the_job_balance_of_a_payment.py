"""Add the balance that a payment's job had at its creation"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.add_column("payments", sa.Column("job_balance_cents", sa.BigInteger(), nullable=True))


def downgrade() -> None:
    op.drop_column("payments", "job_balance_cents")
