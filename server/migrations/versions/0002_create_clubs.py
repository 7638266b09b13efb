"""Create clubs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "entities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "club", "league", "federation", name="entitykind", native_enum=False, length=16
            ),
            nullable=False,
        ),
        sa.Column("partner", sa.Boolean(), nullable=False),
        sa.Column("required_session_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entities")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("staff_email", sa.String(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.String(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "member",
                "licence",
                "firearm",
                "practice",
                name="recordtype",
                native_enum=False,
                length=16,
            ),
            nullable=False,
        ),
        sa.Column(
            "action",
            sa.Enum("created", "updated", "deleted", name="action", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("serial", sa.String(), nullable=True),
        sa.Column("changed_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("imported", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"],
            ["entities.id"],
            name=op.f("fk_audit_entries_entity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_entity_id_id"), "audit_entries", ["entity_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_member_id"), "audit_entries", ["member_id"], unique=False
    )
    op.create_table(
        "competitions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("place", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"],
            ["entities.id"],
            name=op.f("fk_competitions_entity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competitions")),
    )
    op.create_index(
        op.f("ix_competitions_entity_id_date"), "competitions", ["entity_id", "date"], unique=False
    )
    op.create_table(
        "feed_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("news", "notice", name="feeditemkind", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("members_only", sa.Boolean(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entities.id"], name=op.f("fk_feed_items_entity_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_items")),
    )
    op.create_index(
        op.f("ix_feed_items_entity_id_published_at"),
        "feed_items",
        ["entity_id", "published_at"],
        unique=False,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("name_key", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("since", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"], ["entities.id"], name=op.f("fk_members_entity_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("entity_id", "email", name=op.f("uq_members_entity_id_email")),
    )
    op.create_index(op.f("ix_members_email"), "members", ["email"], unique=False)
    op.create_index(
        op.f("ix_members_entity_id_name_key"), "members", ["entity_id", "name_key"], unique=False
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entity_id"],
            ["entities.id"],
            name=op.f("fk_staff_members_entity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("entity_id", "email", name=op.f("uq_staff_members_entity_id_email")),
    )
    op.create_index(op.f("ix_staff_members_email"), "staff_members", ["email"], unique=False)
    op.create_table(
        "member_firearms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("pistol", "revolver", "long", name="firearmtype", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("make", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("calibre", sa.String(), nullable=False),
        sa.Column("serial", sa.String(), nullable=False),
        sa.Column("serial_key", sa.String(), nullable=False),
        sa.Column("registration_no", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_firearms_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_firearms")),
        sa.UniqueConstraint(
            "member_id", "serial_key", name=op.f("uq_member_firearms_member_id_serial_key")
        ),
    )
    op.create_table(
        "member_licences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_licences_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_licences")),
        sa.UniqueConstraint("member_id", name=op.f("uq_member_licences_member_id")),
    )
    op.create_table(
        "practice_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("firearm_id", sa.Uuid(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["firearm_id"],
            ["member_firearms.id"],
            name=op.f("fk_practice_sessions_firearm_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_practice_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_sessions")),
        sa.UniqueConstraint("member_id", "date", name=op.f("uq_practice_sessions_member_id_date")),
    )
    op.create_index(
        op.f("ix_practice_sessions_firearm_id"), "practice_sessions", ["firearm_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_practice_sessions_firearm_id"), table_name="practice_sessions")
    op.drop_table("practice_sessions")
    op.drop_table("member_licences")
    op.drop_table("member_firearms")
    op.drop_index(op.f("ix_staff_members_email"), table_name="staff_members")
    op.drop_table("staff_members")
    op.drop_index(op.f("ix_members_entity_id_name_key"), table_name="members")
    op.drop_index(op.f("ix_members_email"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_feed_items_entity_id_published_at"), table_name="feed_items")
    op.drop_table("feed_items")
    op.drop_index(op.f("ix_competitions_entity_id_date"), table_name="competitions")
    op.drop_table("competitions")
    op.drop_index(op.f("ix_audit_entries_member_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_entity_id_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("entities")
