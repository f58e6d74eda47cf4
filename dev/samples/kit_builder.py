"""Expansion of a specification into runners, parts and steps."""

from itertools import count, cycle
from random import Random

from .model import Kit, KitSpecification, Part, Runner, Step, StepParts
from .shapes import SHAPES_BY_SLOT
from .specifications import FIXED_STEPS

RUNNER_CODES = (
    *("A", "B", "C1", "C2", *"DEFGHIJKLMN"),
    *("P1", "P2", *"QRSTUV", "W1", "W2", *"XYZ", "XA", "XB", "XC", "XD"),
)
POLYCAP_RUNNER = Runner("PC1", "Dark grey", "PC-002")
EFFECT_RUNNER = Runner("SB", "Clear", "SB-13")
# Inclusive bounds on the number of steps in a section.
STEP_COUNT_BY_GRADE = {
    "SD": (2, 2),
    "Other": (2, 3),
    "HG": (3, 4),
    "RG": (4, 5),
    "MG": (4, 7),
    "PG": (5, 7),
}
RUNNERS_PER_SECTION = 4
# Repeated values weight the random choice.
PARTS_PER_STEP = (3, 4, 4, 4, 5, 5)
QUANTITIES = (*[1] * 14, *[2] * 5, 4)
SHARED_PART_PROBABILITY = 0.3


def _create_runners(specification: KitSpecification) -> list[Runner]:
    special_runners = [POLYCAP_RUNNER]
    if specification.grade in {"RG", "MG", "PG"}:
        special_runners.append(EFFECT_RUNNER)
    palette = specification.palette
    colours = cycle([*palette, "Grey", palette.armour, "Dark grey"])
    codes = RUNNER_CODES[: specification.runner_count - len(special_runners)]
    return [Runner(code, next(colours)) for code in codes] + special_runners


class KitBuilder:
    def __init__(self, specification: KitSpecification) -> None:
        self._specification = specification
        self._random = Random(specification.catalog_id)
        self._parts_by_runner: dict[Runner, list[Part]] = {
            runner: [] for runner in _create_runners(specification)
        }
        self._steps_by_section: dict[str, list[StepParts]] = {}

    def build(self) -> Kit:
        steps: list[Step] = []
        for name in self._specification.section_names:
            self._steps_by_section[name] = self._create_section(name)
            for step_parts in self._steps_by_section[name]:
                steps.append(Step(len(steps) + 1, name, step_parts))
        for parts in self._parts_by_runner.values():
            self._number_parts(parts)
        all_parts = [part for parts in self._parts_by_runner.values() for part in parts]
        return Kit(self._specification, list(self._parts_by_runner), all_parts, steps)

    def _create_section(self, name: str) -> list[StepParts]:
        if fixed_steps := FIXED_STEPS.get((self._specification.catalog_id, name)):
            return [self._create_fixed_step(entries) for entries in fixed_steps]
        if right_steps := self._steps_by_section.get(name.replace("Left", "Right")):
            return [self._mirror_step(step) for step in right_steps]
        least_used = sorted(self._parts_by_runner.items(), key=lambda item: len(item[1]))
        runners = [runner for runner, _ in least_used[:RUNNERS_PER_SECTION]]
        step_count = self._random.randint(*STEP_COUNT_BY_GRADE[self._specification.grade])
        return [self._create_random_step(runners) for _ in range(step_count)]

    def _create_random_step(self, runners: list[Runner]) -> StepParts:
        step: StepParts = {}
        for shapes in SHAPES_BY_SLOT[: self._random.choice(PARTS_PER_STEP)]:
            part = Part(self._random.choice(runners), self._random.choice(shapes))
            step[self._add_part(part)] = self._random.choice(QUANTITIES)
        return step

    def _create_fixed_step(self, entries: tuple[tuple[str, int, int], ...]) -> StepParts:
        runner_by_code = {runner.code: runner for runner in self._parts_by_runner}
        step: StepParts = {}
        for shapes, (code, number, quantity) in zip(SHAPES_BY_SLOT, entries, strict=False):
            runner = runner_by_code[code]
            part = next((p for p in self._parts_by_runner[runner] if p.number == number), None)
            shape = shapes[len(entries) % 2]
            step[part or self._add_part(Part(runner, shape, number))] = quantity
        return step

    def _mirror_step(self, step: StepParts) -> StepParts:
        return {self._mirror_part(part): quantity for part, quantity in step.items()}

    def _mirror_part(self, part: Part) -> Part:
        if self._random.random() < SHARED_PART_PROBABILITY:
            return part
        return self._add_part(Part(part.runner, part.shape))

    def _add_part(self, part: Part) -> Part:
        self._parts_by_runner[part.runner].append(part)
        return part

    def _number_parts(self, parts: list[Part]) -> None:
        """Give the unnumbered parts the lowest free numbers in random order, and sort `parts`."""
        fixed_numbers = {part.number for part in parts}
        free_numbers = (number for number in count(1) if number not in fixed_numbers)
        self._random.shuffle(parts)
        for part in parts:
            part.number = part.number or next(free_numbers)
        parts.sort(key=lambda part: part.number)
