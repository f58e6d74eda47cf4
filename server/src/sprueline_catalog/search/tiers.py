"""How closely search words match a kit's search text."""

from collections import defaultdict
from collections.abc import Iterable
from enum import IntEnum

from sqlalchemy import RowMapping

TRIGRAM_LENGTH = 3


class Tier(IntEnum):
    """From closest to loosest. A kit that matches at one tier matches at every later tier too."""

    WHOLE_WORD = 0
    PREFIX = 1
    SUBSTRING = 2


def build_fragment(word: str, tier: Tier) -> str:
    """Return what the search text must contain for `word` to match at `tier`."""
    if tier is Tier.WHOLE_WORD:
        return f" {word} "
    # One or two ASCII characters occur inside too many unrelated words to count as a match.
    if tier is Tier.PREFIX or (word.isascii() and len(word) < TRIGRAM_LENGTH):
        return f" {word}"
    return word


def group_by_tier(rows: Iterable[RowMapping], words: list[str]) -> dict[Tier, list[RowMapping]]:
    """Group the rows that match `words` by their closest tier, keeping their order."""
    fragments_by_tier = {tier: [build_fragment(word, tier) for word in words] for tier in Tier}
    rows_by_tier = defaultdict(list)
    for row in rows:
        search_text = row["search_text"]
        for tier, fragments in fragments_by_tier.items():
            if all(fragment in search_text for fragment in fragments):
                rows_by_tier[tier].append(row)
                break
    return rows_by_tier


def has_trigram(word: str) -> bool:
    """Return whether the trigram index can find `word` at the substring tier."""
    return word.isascii() or len(word) >= TRIGRAM_LENGTH
