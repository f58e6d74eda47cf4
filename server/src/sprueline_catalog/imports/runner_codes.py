"""Shortens the codes printed on runners to the four characters that a part label shows."""

import re
import unicodedata
from collections import Counter
from itertools import count

from sprueline_catalog.limits import RUNNER_CODE_LENGTH

DASH = re.compile(r"[‐-―−]")


def normalize_code(code: str) -> str:
    """Remove differences of case, character width, dashes and whitespace."""
    return " ".join(DASH.sub("-", unicodedata.normalize("NFKC", code)).upper().split())


def shorten_code(printed_code: str) -> str:
    code = re.sub(r"[\s-]", "", printed_code)
    if len(code) <= RUNNER_CODE_LENGTH:
        return code
    leading_letters = re.match(r"[A-Z]+", printed_code)
    return (leading_letters[0] if leading_letters else code)[:RUNNER_CODE_LENGTH]


def assign_short_codes(codes: list[str]) -> list[str]:
    """Return a unique short code for each of the distinct, normalized `codes`.

    A code that is already short stays as it is. Others that would collide are numbered.
    """
    short_codes = [shorten_code(code) for code in codes]
    occurrences = Counter(short_codes)
    used_codes = set(short_codes)
    for index, (code, short_code) in enumerate(zip(codes, short_codes, strict=True)):
        if code != short_code and occurrences[short_code] > 1:
            short_codes[index] = number_code(short_code, used_codes)
            used_codes.add(short_codes[index])
    return short_codes


def number_code(code: str, used_codes: set[str]) -> str:
    suffixes = map(str, count(1))
    candidates = (code[: RUNNER_CODE_LENGTH - len(suffix)] + suffix for suffix in suffixes)
    return next(candidate for candidate in candidates if candidate not in used_codes)
