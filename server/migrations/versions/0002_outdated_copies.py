"""Mark the contents whose withdrawal has not reached all their copies."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "lesson_contents",
        sa.Column("has_outdated_copies", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        op.f("ix_lesson_contents_has_outdated_copies"),
        "lesson_contents",
        ["has_outdated_copies"],
        postgresql_where=sa.text("has_outdated_copies"),
    )


def downgrade() -> None:
    op.drop_column("lesson_contents", "has_outdated_copies")
