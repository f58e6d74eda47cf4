"""Finds what a search word that matches nothing may stand for."""

from string import ascii_lowercase

from rapidfuzz.distance import OSA
from sqlalchemy import Select, Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from sprueline_catalog.search.tiers import Tier, build_fragment
from sprueline_catalog.tables import search_words

MINIMUM_WORD_LENGTH = 4
LONG_WORD_LENGTH = 7
MAXIMUM_WORD_LENGTH = 50
CANDIDATE_COUNT = 30
CORRECTION_COUNT = 5
MINIMUM_SPLIT_LENGTH = 2
# From five characters, one side of every split has a trigram for the index to find.
SPLIT_WORD_LENGTHS = range(5, 17)


def is_correctable(word: str) -> bool:
    """Exclude short words and model numbers, where one changed character means another kit."""
    return MINIMUM_WORD_LENGTH <= len(word) <= MAXIMUM_WORD_LENGTH and word.isalpha()


async def find_corrections(connection: AsyncConnection, word: str) -> list[str]:
    """Return the LIKE fragments that may match in place of `word`."""
    known_words = await find_similar_words(connection, word)
    return [build_fragment(known, Tier.WHOLE_WORD) for known in known_words] + list_splits(word)


def list_splits(word: str) -> list[str]:
    """Japanese has no spaces, so `word` may be two words that a name has other text between."""
    if word.isascii() or len(word) not in SPLIT_WORD_LENGTHS:
        return []
    indexes = range(MINIMUM_SPLIT_LENGTH, len(word) - MINIMUM_SPLIT_LENGTH + 1)
    return [f"{word[:index]}%{word[index:]}" for index in indexes]


async def find_similar_words(connection: AsyncConnection, word: str) -> list[str]:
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
        # Given the array itself, the planner would scan the table instead of using its index.
        edits = select(func.unnest(literal(list_edits(word), ARRAY(Text))))
        is_candidate = known_word == any_(func.array(edits.scalar_subquery()))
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
