"""Catalog search.

It tries the words as typed, then with their spelling corrected, then without generic words, then
with any one word omitted. Each step runs only if the one before it found nothing.
"""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import RowMapping, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.schemas import Grade, KitSummary
from sprueline_catalog.search.matching import Corrections, WordSearch
from sprueline_catalog.search.spelling import find_corrections
from sprueline_catalog.search.words import split_words
from sprueline_catalog.tables import SUMMARY_COLUMNS, kits

SELECT_BY_NAME = select(*SUMMARY_COLUMNS).order_by(kits.c.sort_name, kits.c.catalog_id)

# These describe any kit, yet few names contain them, so they would rank as distinctive words.
GENERIC_WORDS = frozenset(
    split_words("bandai gunpla kit kits model plastic バンダイ ガンプラ キット プラモ プラモデル")
)
# Each word that may be omitted costs a search of its own.
PARTIAL_SEARCH_WORD_COUNT = 10
# The same for every page of results, so that the pages agree on one order.
PARTIAL_SEARCH_ROW_COUNT = 100
# In UTF-8: three Latin letters or one Japanese character. Less, such as "mg", identifies no kit.
MINIMUM_SUBSET_BYTE_COUNT = 3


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
        rows = (await find_matches(search))[offset : offset + limit]
    return [KitSummary.model_validate(row) for row in rows]


async def find_matches(search: WordSearch) -> Sequence[RowMapping]:
    if rows := await search.find_exact_matches():
        return rows
    corrections = {word: await find_corrections(search.connection, word) for word in search.words}
    if rows := await search.find_corrected_matches(corrections):
        return rows
    specific_words = [word for word in search.words if word not in GENERIC_WORDS]
    if specific_words and specific_words != search.words:
        return await find_matches(replace(search, words=specific_words))
    return await find_partial_matches(search, corrections)


async def find_partial_matches(search: WordSearch, corrections: Corrections) -> list[RowMapping]:
    """Return the kits that lack one of the words.

    A subset with fewer matches is more selective, so its matches come first. No kit is repeated:
    one that matched two subsets would have matched all the words.
    """
    results = []
    for words in list_subsets(search.words):
        subset_search = replace(search, words=words, row_count=PARTIAL_SEARCH_ROW_COUNT)
        rows = await subset_search.find_exact_matches()
        results.append(rows or await subset_search.find_corrected_matches(corrections))
    return [row for rows in sorted(results, key=len) for row in rows]


def list_subsets(words: list[str]) -> list[list[str]]:
    """Return `words` without each word in turn, where the rest can still identify a kit."""
    if len(words) > PARTIAL_SEARCH_WORD_COUNT:
        return []
    subsets = [[word for word in words if word != omitted_word] for omitted_word in words]
    return [
        subset for subset in subsets if len("".join(subset).encode()) >= MINIMUM_SUBSET_BYTE_COUNT
    ]
