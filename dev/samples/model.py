"""The records of a sample kit."""

import re
import unicodedata
from dataclasses import dataclass
from typing import NamedTuple

from .solids import Shape

# The keys are the app's named runner colours.
HEX_BY_COLOUR = {
    "White": "#F4F6F9",
    "Light grey": "#CBD2DC",
    "Grey": "#8E99A8",
    "Dark grey": "#566274",
    "Black": "#3A4150",
    "Red": "#DC2626",
    "Orange": "#F97316",
    "Yellow": "#FACC15",
    "Green": "#4D9A48",
    "Teal": "#14A0A0",
    "Blue": "#2F6BE8",
    "Navy": "#2B4590",
    "Purple": "#8250DF",
    "Pink": "#F48FB8",
    "Brown": "#8F5B34",
    "Tan": "#D8BC8C",
    "Gold": "#D6A62E",
    "Silver": "#B8C0CA",
    "Clear": "#D5F0FA",
}


class Palette(NamedTuple):
    armour: str
    body: str
    accent: str
    trim: str


@dataclass(frozen=True)
class KitSpecification:
    name: str
    grade: str
    scale: str | None
    palette: Palette
    runner_count: int
    section_names: tuple[str, ...]
    alternative_names: tuple[str, ...] = ()

    @property
    def catalog_id(self) -> str:
        ascii_name = unicodedata.normalize("NFKD", self.name).encode("ascii", "ignore").decode()
        return re.sub(r"[^a-z0-9]+", "-", f"{self.grade} {ascii_name}".lower())


@dataclass(frozen=True)
class Runner:
    code: str
    colour: str
    printed_code: str | None = None


@dataclass(eq=False)
class Part:
    runner: Runner
    shape: Shape
    number: int = 0  # 0 until the runner's parts are numbered.

    @property
    def label(self) -> str:
        return f"{self.runner.code}-{self.number}"


# The quantity of each part of a step, in slot order.
StepParts = dict[Part, int]


@dataclass(frozen=True)
class Step:
    number: int
    section_name: str
    quantity_by_part: StepParts


@dataclass(frozen=True)
class Kit:
    specification: KitSpecification
    runners: list[Runner]
    parts: list[Part]
    steps: list[Step]

    def count_pieces(self, part: Part) -> int:
        return sum(step.quantity_by_part.get(part, 0) for step in self.steps)
