"""Catalog search.

A kit matches when its names contain every search word. Whole-word matches rank above prefix
matches, and those above substring matches; within each tier the shortest name is the closest.
That order is an index, so PostgreSQL stops early on common words and uses the trigram index on
rare ones. Spelling is corrected only when nothing matches.
"""

from sqlalchemy import ColumnElement, or_, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.schemas import Grade, KitSummary
from sprueline_catalog.search.spelling import find_corrections
from sprueline_catalog.search.words import split_words
from sprueline_catalog.tables import kits

MINIMUM_SUBSTRING_LENGTH = 3

SELECT_SUMMARIES = select(
    kits.c.catalog_id, kits.c.name, kits.c.grade, kits.c.scale, kits.c.section_count
)


async def search_kits(
    connection: AsyncConnection, text: str, grade: Grade | None, limit: int, offset: int
) -> list[KitSummary]:
    """Return a page of the kits that match `text`, or of all kits by name when it is blank."""
    grade_filter = true() if grade is None else kits.c.grade == grade.value
    statement = SELECT_SUMMARIES.where(grade_filter)
    if not text.strip():
        statement = statement.order_by(kits.c.sort_name, kits.c.catalog_id)
        page = await connection.execute(statement.limit(limit).offset(offset))
        return [KitSummary.model_validate(row) for row in page.mappings()]

    words = sorted(set(split_words(text)))
    if not words:
        return []
    statement = statement.order_by(kits.c.name_length, kits.c.catalog_id).limit(offset + limit)
    rows = {}
    for match in (match_whole_word, match_prefix, match_substring):
        result = await connection.execute(statement.where(*map(match, words)))
        rows.update({row["catalog_id"]: row for row in result.mappings()})
        if len(rows) >= offset + limit:
            break
    if not rows:
        conditions = [
            or_(
                match_substring(word),
                *map(match_whole_word, await find_corrections(connection, word)),
            )
            for word in words
        ]
        result = await connection.execute(statement.where(*conditions))
        rows.update({row["catalog_id"]: row for row in result.mappings()})
    return [KitSummary.model_validate(row) for row in list(rows.values())[offset : offset + limit]]


def match_whole_word(word: str) -> ColumnElement[bool]:
    return kits.c.search_text.like(f"% {word} %")


def match_prefix(word: str) -> ColumnElement[bool]:
    return kits.c.search_text.like(f"% {word}%")


def match_substring(word: str) -> ColumnElement[bool]:
    # One or two ASCII characters occur inside too many unrelated words to count as a match.
    if word.isascii() and len(word) < MINIMUM_SUBSTRING_LENGTH:
        return match_prefix(word)
    return kits.c.search_text.like(f"%{word}%")
