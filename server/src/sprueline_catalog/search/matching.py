"""Finds the kits whose names contain every search word.

Matches are ranked by tier, and within a tier the shortest name is the closest. That order is an
index, so PostgreSQL stops early on common words and uses the trigram index on rare ones.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, RowMapping, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.search.tiers import Tier, build_fragment, group_by_tier, has_trigram
from sprueline_catalog.tables import SUMMARY_COLUMNS, kits

SELECT_BY_LENGTH = select(*SUMMARY_COLUMNS, kits.c.search_text).order_by(
    kits.c.name_length, kits.c.catalog_id
)

Corrections = Mapping[str, list[str]]
"""The LIKE fragments that may match in place of each search word."""


@dataclass(frozen=True)
class WordSearch:
    """Finds the first `row_count` kits for `words`, in rank order."""

    connection: AsyncConnection
    words: list[str]
    grade_filter: ColumnElement[bool]
    row_count: int

    async def find_exact_matches(self) -> Sequence[RowMapping]:
        # A lone two-character Japanese word needs a scan, unless closer matches fill the page.
        if not any(map(has_trigram, self.words)):
            rows = await self.find_ranked_rows(Tier.PREFIX)
            if len(rows) == self.row_count:
                return rows
        return await self.find_ranked_rows(Tier.SUBSTRING)

    async def find_corrected_matches(self, corrections: Corrections) -> Sequence[RowMapping]:
        if not any(corrections[word] for word in self.words):
            return []
        return await self.fetch_shortest(
            [[build_fragment(word, Tier.SUBSTRING), *corrections[word]] for word in self.words]
        )

    async def find_ranked_rows(self, tier: Tier) -> list[RowMapping]:
        """Return the best matches at `tier` or closer."""
        rows = await self.fetch_shortest([[build_fragment(word, tier)] for word in self.words])
        rows_by_tier = group_by_tier(rows, self.words)
        loosest_tier = max(rows_by_tier, default=Tier.WHOLE_WORD)
        if len(rows) < self.row_count or loosest_tier is Tier.WHOLE_WORD:
            return [row for key in sorted(rows_by_tier) for row in rows_by_tier[key]]
        # The limit may have cut off closer matches that have longer names.
        closer_rows = await self.find_ranked_rows(Tier(loosest_tier - 1))
        return (closer_rows + rows_by_tier[loosest_tier])[: self.row_count]

    async def fetch_shortest(self, fragment_groups: list[list[str]]) -> Sequence[RowMapping]:
        """Return the shortest names that contain at least one fragment of every group."""
        conditions = [
            or_(*(kits.c.search_text.like(f"%{fragment}%") for fragment in fragments))
            for fragments in fragment_groups
        ]
        statement = SELECT_BY_LENGTH.where(self.grade_filter, *conditions).limit(self.row_count)
        return (await self.connection.execute(statement)).mappings().all()
