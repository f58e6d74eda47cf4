"""The name, grade and scale rules that kit files and kit lists share."""

import hashlib
import re
import unicodedata
from functools import cached_property
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from sprueline_catalog import limits
from sprueline_catalog.schemas import Grade, Record, Scale
from sprueline_catalog.search.words import build_sort_name

GRADE_SPELLINGS = {
    Grade.HG: ("hg", "high grade"),
    Grade.RG: ("rg", "real grade"),
    Grade.MG: ("mg", "master grade"),
    Grade.PG: ("pg", "perfect grade"),
    Grade.SD: ("sd", "super deformed"),
}
# Whitespace, separators, and a scale such as the one in "1/144 HG".
GRADE_IGNORED_CHARACTER = re.compile(r"[\s\d/:._-]")
SCALE_RATIO = re.compile(r"(\d+)\s*[/:⁄]\s*(\d+)")
NO_SCALE = re.compile(r"-*$|(no|non|none|nonscale|n/a)\b", re.IGNORECASE)
STRAIGHT_QUOTES = str.maketrans("‘’“”", "''\"\"")
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
SLUG_LENGTH = 60
DIGEST_LENGTH = 10


def parse_grade(value: object) -> Grade:
    """Match by prefix, which covers product lines such as HGUC and MGEX."""
    text = GRADE_IGNORED_CHARACTER.sub("", unicodedata.normalize("NFKC", str(value)).lower())
    for grade, spellings in GRADE_SPELLINGS.items():
        if any(text.startswith(spelling.replace(" ", "")) for spelling in spellings):
            return grade
    return Grade.OTHER


def parse_scale(value: object) -> object:
    if not isinstance(value, str):
        return value
    scale = unicodedata.normalize("NFKC", value).strip()
    if NO_SCALE.match(scale):
        return None
    return SCALE_RATIO.sub(r"\1/\2", scale)


def clean_text(text: str) -> str:
    """Collapse whitespace, and refuse control characters: PostgreSQL cannot store NUL."""
    cleaned = unicodedata.normalize("NFC", " ".join(text.split()))
    if CONTROL_CHARACTER.search(cleaned) or (text and not cleaned):
        raise ValueError("Text should not contain control characters")
    return cleaned


CleanText = AfterValidator(clean_text)
AlternativeName = Annotated[str, Field(max_length=limits.SOURCE_NAME_LENGTH), CleanText]


class KitIdentity(Record):
    """`name` is at its full length here, so that search and `derived_id` use all of it."""

    name: Annotated[str, Field(min_length=1, max_length=limits.SOURCE_NAME_LENGTH), CleanText]
    grade: Annotated[Grade, BeforeValidator(parse_grade)] = Grade.OTHER
    scale: Annotated[Annotated[Scale, CleanText] | None, BeforeValidator(parse_scale)] = None
    alternative_names: list[AlternativeName] = Field([], max_length=limits.ALTERNATIVE_NAME_COUNT)

    @property
    def display_name(self) -> str:
        if len(self.name) <= limits.KIT_NAME_LENGTH:
            return self.name
        return self.name[: limits.KIT_NAME_LENGTH - 1].rstrip() + "…"

    @cached_property
    def derived_id(self) -> str:
        """A catalogId that depends only on the name, grade and scale."""
        name = unicodedata.normalize("NFKC", self.name).casefold().translate(STRAIGHT_QUOTES)
        digest = hashlib.sha256(f"{name}\n{self.grade}\n{self.scale or ''}".encode()).hexdigest()
        slug = "-".join(re.findall(r"[a-z0-9]+", build_sort_name(name)))[:SLUG_LENGTH]
        return f"{slug.rstrip('-') or 'kit'}-{digest[:DIGEST_LENGTH]}"

    def list_warnings(self) -> list[str]:
        if self.display_name == self.name:
            return []
        return [f'name shortened to {limits.KIT_NAME_LENGTH} characters: "{self.display_name}"']
