"""The rules that span several records of a kit file."""

from collections.abc import Container, Hashable, Iterable

from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.imports.kit_json import KitJson

# Fractions such as 2/3 + 1/3 can add up to slightly more than 1 once rounded.
CROP_TOLERANCE = 1e-6


def check_kit_rules(kit: KitJson) -> None:
    check_uniqueness(kit)
    check_references(kit)
    check_steps(kit)


def check_uniqueness(kit: KitJson) -> None:
    require_unique("runners", "id", (runner.id for runner in kit.runners))
    require_unique("sections", "id", (section.id for section in kit.sections))
    require_unique("parts", "id", (part.id for part in kit.parts))
    require_unique("pages", "id", (page.id for page in kit.pages))
    require_unique("steps", "id", (step.id for step in kit.steps))
    require_unique("runners", "code", (runner.code for runner in kit.runners))
    require_unique("parts", "runnerId and number", ((p.runner_id, p.number) for p in kit.parts))
    require_unique(
        "sectionParts",
        "sectionId and partId",
        ((link.section_id, link.part_id) for link in kit.section_parts),
    )


def check_references(kit: KitJson) -> None:
    runner_ids = {runner.id for runner in kit.runners}
    section_ids = {section.id for section in kit.sections}
    part_ids = {part.id for part in kit.parts}
    page_ids = {page.id for page in kit.pages}
    links = kit.section_parts
    require_known("parts", "runnerId", (part.runner_id for part in kit.parts), runner_ids)
    require_known("sectionParts", "sectionId", (link.section_id for link in links), section_ids)
    require_known("sectionParts", "partId", (link.part_id for link in links), part_ids)
    require_known("steps", "sectionId", (step.section_id for step in kit.steps), section_ids)
    require_known("steps", "pageId", (step.page_id for step in kit.steps), page_ids)


def check_steps(kit: KitJson) -> None:
    links = {(link.section_id, link.part_id) for link in kit.section_parts}
    for index, step in enumerate(kit.steps):
        if max(step.crop.x + step.crop.w, step.crop.y + step.crop.h) > 1 + CROP_TOLERANCE:
            raise InvalidInputError(f"steps[{index}]: crop extends beyond the page")
        for part_id in step.part_ids:
            if (step.section_id, part_id) not in links:
                raise InvalidInputError(
                    f"steps[{index}]: part {part_id!r} is not in section {step.section_id!r}"
                )


def require_unique(list_name: str, field_name: str, values: Iterable[Hashable]) -> None:
    first_indexes: dict[Hashable, int] = {}
    for index, value in enumerate(values):
        first_index = first_indexes.setdefault(value, index)
        if first_index != index:
            raise InvalidInputError(
                f"{list_name}[{index}]: {field_name} {value!r} "
                f"already used by {list_name}[{first_index}]"
            )


def require_known(
    list_name: str, field_name: str, values: Iterable[str], known_ids: Container[str]
) -> None:
    for index, value in enumerate(values):
        if value not in known_ids:
            raise InvalidInputError(f"{list_name}[{index}]: {field_name} {value!r} does not exist")
