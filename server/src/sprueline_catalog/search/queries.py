"""Catalog search.

A kit matches when its names contain every search word. Matches are ranked by tier, and within a
tier the shortest name is the closest. That order is an index, so PostgreSQL stops early on common
words and uses the trigram index on rare ones. Spelling is corrected only when nothing matches.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, RowMapping, or_, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.schemas import Grade, KitSummary
from sprueline_catalog.search.spelling import find_corrections
from sprueline_catalog.search.tiers import Tier, build_fragment, find_closest_tier, has_trigram
from sprueline_catalog.search.words import split_words
from sprueline_catalog.tables import kits

SELECT_SUMMARIES = select(
    kits.c.catalog_id, kits.c.name, kits.c.grade, kits.c.scale, kits.c.section_count
)
SELECT_BY_NAME = SELECT_SUMMARIES.order_by(kits.c.sort_name, kits.c.catalog_id)
SELECT_BY_LENGTH = SELECT_SUMMARIES.add_columns(kits.c.search_text).order_by(
    kits.c.name_length, kits.c.catalog_id
)


async def search_kits(
    connection: AsyncConnection, text: str, grade: Grade | None, limit: int, offset: int
) -> list[KitSummary]:
    """Return a page of the kits that match `text`, or of all kits by name when it is blank."""
    grade_filter = true() if grade is None else kits.c.grade == grade.value
    rows: Sequence[RowMapping] = []
    if not text.strip():
        statement = SELECT_BY_NAME.where(grade_filter).limit(limit).offset(offset)
        rows = (await connection.execute(statement)).mappings().all()
    elif words := sorted(set(split_words(text))):
        search = WordSearch(connection, words, grade_filter, row_count=offset + limit)
        rows = (await search.find_matches() or await search.find_corrected_matches())[offset:]
    return [KitSummary.model_validate(dict(row)) for row in rows]


@dataclass(frozen=True)
class WordSearch:
    """Finds the first `row_count` kits for `words`, in rank order."""

    connection: AsyncConnection
    words: list[str]
    grade_filter: ColumnElement[bool]
    row_count: int

    async def find_matches(self) -> list[RowMapping]:
        # A lone two-character Japanese word needs a scan, unless closer matches fill the page.
        if not any(map(has_trigram, self.words)):
            rows = await self.find_ranked_rows(Tier.PREFIX)
            if len(rows) == self.row_count:
                return rows
        return await self.find_ranked_rows(Tier.SUBSTRING)

    async def find_ranked_rows(self, tier: Tier) -> list[RowMapping]:
        """Return the best matches at `tier` or closer."""
        rows = await self.fetch_shortest([match_word(word, tier) for word in self.words])
        loosest_tier = max(map(self.get_tier, rows), default=Tier.WHOLE_WORD)
        if len(rows) == self.row_count and loosest_tier is not Tier.WHOLE_WORD:
            # The limit may have cut off closer matches that have longer names.
            closer_rows = await self.find_ranked_rows(Tier(loosest_tier - 1))
            rows = closer_rows + [row for row in rows if self.get_tier(row) is loosest_tier]
        return sorted(rows, key=self.get_tier)[: self.row_count]

    async def find_corrected_matches(self) -> list[RowMapping]:
        corrections = {word: await find_corrections(self.connection, word) for word in self.words}
        if not any(corrections.values()):
            return []
        conditions = [
            or_(
                match_word(word, Tier.SUBSTRING),
                *(match_word(known_word, Tier.WHOLE_WORD) for known_word in known_words),
            )
            for word, known_words in corrections.items()
        ]
        return await self.fetch_shortest(conditions)

    async def fetch_shortest(self, conditions: list[ColumnElement[bool]]) -> list[RowMapping]:
        statement = SELECT_BY_LENGTH.where(self.grade_filter, *conditions).limit(self.row_count)
        return list((await self.connection.execute(statement)).mappings())

    def get_tier(self, row: RowMapping) -> Tier:
        return find_closest_tier(row["search_text"], self.words)


def match_word(word: str, tier: Tier) -> ColumnElement[bool]:
    return kits.c.search_text.like(f"%{build_fragment(word, tier)}%")
