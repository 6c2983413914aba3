"""Add the public phone of a business"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.add_column("businesses", sa.Column("public_phone_e164", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("businesses", "public_phone_e164")
