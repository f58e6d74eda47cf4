"""Finds the catalog's words that a misspelled search word may stand for."""

from string import ascii_lowercase

from rapidfuzz.distance import OSA
from sqlalchemy import Select, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.tables import search_words

MINIMUM_WORD_LENGTH = 4
LONG_WORD_LENGTH = 7
MAXIMUM_WORD_LENGTH = 50
CANDIDATE_COUNT = 30
CORRECTION_COUNT = 5


def is_correctable(word: str) -> bool:
    """Exclude short words and model numbers, where one changed character means another kit."""
    return MINIMUM_WORD_LENGTH <= len(word) <= MAXIMUM_WORD_LENGTH and word.isalpha()


async def find_corrections(connection: AsyncConnection, word: str) -> list[str]:
    """Return the known words closest to an unknown `word`: one edit away, or two if it is long."""
    if not is_correctable(word):
        return []
    candidates = await connection.scalars(select_candidates(word))
    distances = {candidate: OSA.distance(word, candidate) for candidate in candidates}
    maximum_distance = 2 if len(word) >= LONG_WORD_LENGTH else 1
    best_distance = min([maximum_distance, *distances.values()])
    if best_distance == 0:
        return []
    corrections = [known for known, distance in distances.items() if distance == best_distance]
    return corrections[:CORRECTION_COUNT]


def select_candidates(word: str) -> Select[str]:
    known_word = search_words.c.word
    if word.isascii() and len(word) < LONG_WORD_LENGTH:
        # One typo can change most trigrams of a short word: "zkau" and "zaku" share one.
        is_candidate = known_word == any_(bindparam("edits", list_edits(word), ARRAY(Text)))
    else:
        is_candidate = known_word.bool_op("%")(word)
    return (
        select(known_word)
        .where(is_candidate)
        .order_by(func.similarity(known_word, word).desc(), known_word)
        .limit(CANDIDATE_COUNT)
    )


def list_edits(word: str) -> list[str]:
    """Return `word` and every string one deletion, swap, replacement or insertion away from it."""
    edits = set()
    for index in range(len(word) + 1):
        start, end = word[:index], word[index:]
        edits.add(start + end[1:])
        edits.add(start + end[1:2] + end[:1] + end[2:])
        edits.update(start + letter + end[1:] for letter in ascii_lowercase)
        edits.update(start + letter + end for letter in ascii_lowercase)
    return list(edits)
