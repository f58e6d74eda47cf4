"""Finds the catalog's words that a misspelled search word may stand for."""

from rapidfuzz.distance import OSA
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.tables import search_words

MINIMUM_WORD_LENGTH = 4
LONG_WORD_LENGTH = 7
CANDIDATE_COUNT = 30
CORRECTION_COUNT = 3


def is_correctable(word: str) -> bool:
    """Exclude short words and model numbers, where one changed character means another kit."""
    return len(word) >= MINIMUM_WORD_LENGTH and word.isalpha()


async def find_corrections(connection: AsyncConnection, word: str) -> list[str]:
    """Return the known words within one or two edits of `word`, closest first."""
    if not is_correctable(word):
        return []
    candidates = await connection.scalars(
        select(search_words.c.word)
        .where(search_words.c.word.bool_op("%")(word))
        .order_by(func.similarity(search_words.c.word, word).desc(), search_words.c.word)
        .limit(CANDIDATE_COUNT)
    )
    maximum_distance = 2 if len(word) >= LONG_WORD_LENGTH else 1
    distances = {candidate: OSA.distance(word, candidate) for candidate in candidates}
    corrections = [known for known, distance in distances.items() if distance <= maximum_distance]
    return sorted(corrections, key=distances.__getitem__)[:CORRECTION_COUNT]
