"""Reduces kit names and search text to comparable words."""

import re
import unicodedata
from collections.abc import Iterable

# A PostgreSQL B-tree entry holds about 2,700 bytes, with the kit's other columns.
INDEXED_BYTE_COUNT = 2_000

GREEK_LETTERS = "αβγδεζηθικλμνξοπρστυφχψω"
GREEK_LETTER_NAMES = (
    "alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu "
    "nu xi omicron pi rho sigma tau upsilon phi chi psi omega"
)
SYMBOL_NAMES = dict(zip(GREEK_LETTERS, GREEK_LETTER_NAMES.split(), strict=True)) | {
    "∀": "turn-a",
    "∞": "infinite",
}
HIRAGANA_TO_KATAKANA = {
    code: code + ord("ァ") - ord("ぁ") for code in range(ord("ぁ"), ord("ゖ") + 1)
}
COMBINING_ACCENTS = range(0x0300, 0x0370)
APOSTROPHES = "'’‘ʼ`"
CHARACTER_FOLDING = str.maketrans(
    {ord(symbol): f"-{name}-" for symbol, name in SYMBOL_NAMES.items()}
    | {code: chr(katakana_code) for code, katakana_code in HIRAGANA_TO_KATAKANA.items()}
    | dict.fromkeys([*COMBINING_ACCENTS, *map(ord, APOSTROPHES)], "")
)

ROMAN_NUMERALS = {"ii": "2", "iii": "3", "iv": "4", "vii": "7", "viii": "8", "ix": "9"}
# These also occur as letters or prefixes, so a name is indexed under both readings.
AMBIGUOUS_ROMAN_NUMERALS = {"i": "1", "v": "5", "vi": "6", "x": "10"}

# Without its numerator, the scale 1/144 does not match a search for "1" or "I".
SCALE_NUMERATOR = re.compile(r"\b1[/:](?=\d)")
# The position before the numeral of "mkii" or "zakuiii", but not inside "viii".
ATTACHED_NUMERAL = re.compile(r"(?<=[a-z][a-hj-uw-z])(?=iii?\b)")
# Three or more of one letter, as in "Zooooom", are reduced to two. "III" is excluded.
REPEATED_LETTER = re.compile(r"([a-hj-z])\1{2,}")
# Japanese has no spaces, so a change between ASCII and another script also ends a word.
WORD = re.compile(r"[a-z0-9]+|[^\W_a-z0-9]+")


def fold_text(text: str) -> str:
    """Remove differences of case, width, accents and kana, and spell out symbols."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return unicodedata.normalize("NFC", decomposed.translate(CHARACTER_FOLDING))


def split_words(text: str) -> list[str]:
    """Return the words of `text`. They never contain punctuation, so no LIKE wildcard either."""
    folded = SCALE_NUMERATOR.sub("", fold_text(text))
    folded = REPEATED_LETTER.sub(r"\1\1", folded)
    words = WORD.findall(ATTACHED_NUMERAL.sub("-", folded))
    return [ROMAN_NUMERALS.get(word, word) for word in words]


def list_name_words(name: str) -> list[str]:
    """Return every word that `name` is found by.

    "RX-78-2" gives rx, 78, 2 and rx782. The whole name without spaces is one more word, which lets
    "wingzero" match "Wing Zero".
    """
    words = split_words(name)
    numerals = [AMBIGUOUS_ROMAN_NUMERALS[w] for w in words if w in AMBIGUOUS_ROMAN_NUMERALS]
    compounds = [join_words(compound) for compound in name.split() if not compound.isalnum()]
    return [*words, *numerals, *compounds, "".join(words)]


def build_search_text(names: Iterable[str]) -> str:
    """Return the distinct words of `names`, each with a space on both sides."""
    words = [word for name in names for word in list_name_words(name)]
    return f" {truncate_for_index(' '.join(dict.fromkeys(filter(None, words))))} "


def join_words(name: str) -> str:
    return "".join(split_words(name))


def build_sort_name(name: str) -> str:
    return truncate_for_index(" ".join(WORD.findall(fold_text(name))))


def truncate_for_index(text: str) -> str:
    return text.encode()[:INDEXED_BYTE_COUNT].decode(errors="ignore")
