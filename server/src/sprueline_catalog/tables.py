from sqlalchemy import (
    CheckConstraint,
    Column,
    ForeignKey,
    Index,
    LargeBinary,
    MetaData,
    SmallInteger,
    Table,
    Text,
)
from sqlalchemy.dialects.postgresql import ARRAY

metadata = MetaData()

# What searching and browsing read. Documents have a table of their own to keep these rows narrow.
kits = Table(
    "kits",
    metadata,
    Column("catalog_id", Text(collation="C"), primary_key=True),
    Column("derived_id", Text(collation="C"), nullable=False),
    Column("name", Text, nullable=False),
    Column("grade", Text, nullable=False),
    Column("scale", Text),
    Column("section_count", SmallInteger, nullable=False),
    Column("name_length", SmallInteger, nullable=False),
    Column("sort_name", Text(collation="C"), nullable=False),
    Column("search_text", Text, nullable=False),
    CheckConstraint("grade IN ('HG', 'RG', 'MG', 'PG', 'SD', 'Other')", name="kits_grade_check"),
    Index("kits_derived_id_index", "derived_id"),
    Index("kits_browse_index", "sort_name", "catalog_id"),
    Index("kits_grade_browse_index", "grade", "sort_name", "catalog_id"),
    # It covers every column that search reads, so scanning it needs no table access.
    Index(
        "kits_rank_index",
        "name_length",
        "catalog_id",
        postgresql_include=["search_text", "grade", "name", "scale", "section_count"],
    ),
    Index(
        "kits_search_index",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    ),
)

SUMMARY_COLUMNS = kits.c["catalog_id", "name", "grade", "scale", "section_count"]

# Each kit's response body, validated and compressed once, at import.
kit_documents = Table(
    "kit_documents",
    metadata,
    Column(
        "catalog_id",
        Text(collation="C"),
        ForeignKey("kits.catalog_id", ondelete="CASCADE"),
        primary_key=True,
    ),
    Column("compressed_json", LargeBinary, nullable=False),
    Column("json_digest", Text, nullable=False),
    Column("source_digest", Text, nullable=False),
    Column("alternative_names", ARRAY(Text), nullable=False),
    Column("image_uris", ARRAY(Text), nullable=False),
)

# The dictionary that misspelled search words are corrected against.
search_words = Table(
    "search_words",
    metadata,
    Column("word", Text, primary_key=True),
    Index(
        "search_words_trigram_index",
        "word",
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    ),
)
