"""How closely search words match a kit's search text."""

from enum import IntEnum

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


def find_closest_tier(search_text: str, words: list[str]) -> Tier:
    for tier in (Tier.WHOLE_WORD, Tier.PREFIX):
        if all(build_fragment(word, tier) in search_text for word in words):
            return tier
    return Tier.SUBSTRING


def has_trigram(word: str) -> bool:
    """Return whether the trigram index can find `word` at the substring tier."""
    return word.isascii() or len(word) >= TRIGRAM_LENGTH
