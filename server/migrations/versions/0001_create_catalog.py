"""Create the catalog tables and their search indexes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision: str = "0001"
down_revision: str | None = None


def create_trigram_index(index_name: str, table_name: str, column_name: str) -> None:
    op.create_index(
        index_name,
        table_name,
        [column_name],
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "kits",
        sa.Column("catalog_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("derived_id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("grade", sa.Text, nullable=False),
        sa.Column("scale", sa.Text),
        sa.Column("section_count", sa.SmallInteger, nullable=False),
        sa.Column("name_length", sa.SmallInteger, nullable=False),
        sa.Column("sort_name", sa.Text(collation="C"), nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.CheckConstraint(
            "grade IN ('HG', 'RG', 'MG', 'PG', 'SD', 'Other')", name="kits_grade_check"
        ),
    )
    op.create_index("kits_derived_id_index", "kits", ["derived_id"])
    op.create_index("kits_browse_index", "kits", ["sort_name", "catalog_id"])
    op.create_index("kits_grade_browse_index", "kits", ["grade", "sort_name", "catalog_id"])
    op.create_index(
        "kits_rank_index",
        "kits",
        ["name_length", "catalog_id"],
        postgresql_include=["search_text", "grade", "name", "scale", "section_count"],
    )
    create_trigram_index("kits_search_index", "kits", "search_text")
    # The planner chooses between the last two indexes by estimating LIKE from this sample.
    op.execute("ALTER TABLE kits ALTER search_text SET STATISTICS 400")

    op.create_table(
        "kit_documents",
        sa.Column(
            "catalog_id",
            sa.Text(collation="C"),
            sa.ForeignKey("kits.catalog_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("compressed_json", sa.LargeBinary, nullable=False),
        sa.Column("json_digest", sa.Text, nullable=False),
        sa.Column("source_digest", sa.Text, nullable=False),
        sa.Column("alternative_names", ARRAY(sa.Text), nullable=False),
        sa.Column("image_uris", ARRAY(sa.Text), nullable=False),
    )

    op.create_table("search_words", sa.Column("word", sa.Text, primary_key=True))
    create_trigram_index("search_words_trigram_index", "search_words", "word")


def downgrade() -> None:
    op.drop_table("search_words")
    op.drop_table("kit_documents")
    op.drop_table("kits")
