"""Output of a kit as a directory in the format of docs/kit-file.md."""

import json
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple, TypeVar

from .canvas import Box, Canvas
from .cover_drawing import create_cover
from .layout import PAGE_HEIGHT, PAGE_WIDTH, PANELS, create_page
from .model import Kit, Step
from .runner_drawing import draw_runner
from .step_drawing import draw_step

Item = TypeVar("Item")
Record = dict[str, object]

# Keeps the border of a panel out of its crop.
CROP_INSET = 8


class Page(NamedTuple):
    canvas: Canvas
    steps: Sequence[tuple[Box, Step]] = ()


def _paginate_items(items: Sequence[Item]) -> Iterator[list[tuple[Box, Item]]]:
    for start in range(0, len(items), len(PANELS)):
        yield list(zip(PANELS, items[start:], strict=False))


def _draw_pages(kit: Kit) -> Iterator[Page]:
    yield Page(create_cover(kit))
    runner_pages = list(_paginate_items(kit.runners))
    for page_number, runners in enumerate(runner_pages, start=2):
        canvas = create_page(kit.specification.name, "Runners", page_number)
        for panel, runner in runners:
            draw_runner(canvas, panel, runner, [p for p in kit.parts if p.runner == runner])
        yield Page(canvas)
    for page_number, steps in enumerate(_paginate_items(kit.steps), start=2 + len(runner_pages)):
        canvas = create_page(kit.specification.name, "Assembly", page_number)
        for panel, step in steps:
            draw_step(canvas, panel, step)
        yield Page(canvas, steps)


def _serialize_step(step: Step, page_id: str, panel: Box) -> Record:
    return {
        "id": f"step-{step.number}",
        "stepNo": step.number,
        "sectionId": step.section_name,
        "pageId": page_id,
        "crop": {
            "x": round((panel.left + CROP_INSET) / PAGE_WIDTH, 4),
            "y": round((panel.top + CROP_INSET) / PAGE_HEIGHT, 4),
            "w": round((panel.width - 2 * CROP_INSET) / PAGE_WIDTH, 4),
            "h": round((panel.height - 2 * CROP_INSET) / PAGE_HEIGHT, 4),
        },
        "partIds": [part.label for part in step.quantity_by_part],
    }


def _serialize_part_list(kit: Kit) -> Record:
    return {
        "runners": [
            {"id": runner.code, "code": runner.code, "colour": runner.colour}
            | ({"printedCode": runner.printed_code} if runner.printed_code else {})
            for runner in kit.runners
        ],
        "sections": [
            {"id": name, "name": name, "order": order}
            for order, name in enumerate(kit.specification.section_names, start=1)
        ],
        "parts": [
            {
                "id": part.label,
                "runnerId": part.runner.code,
                "number": part.number,
                "quantity": kit.count_pieces(part),
            }
            for part in kit.parts
        ],
        "sectionParts": [
            {"sectionId": step.section_name, "partId": part.label, "quantity": quantity}
            for step in kit.steps
            for part, quantity in step.quantity_by_part.items()
        ],
    }


def write_kit(kit: Kit, kit_directory: Path) -> None:
    (kit_directory / "pages").mkdir(parents=True, exist_ok=True)
    pages: list[Record] = []
    steps: list[Record] = []
    for page_number, page in enumerate(_draw_pages(kit), start=1):
        page_id, image_uri = f"page-{page_number}", f"pages/{page_number:03}.jpg"
        page.canvas.save(kit_directory / image_uri)
        pages.append({"id": page_id, "pageNo": page_number, "imageUri": image_uri})
        steps.extend(_serialize_step(step, page_id, panel) for panel, step in page.steps)

    specification = kit.specification
    document = {
        "formatVersion": 1,
        "catalogId": specification.catalog_id,
        "name": specification.name,
        "grade": specification.grade,
        **({"scale": specification.scale} if specification.scale else {}),
        "alternativeNames": specification.alternative_names,
        **_serialize_part_list(kit),
        "pages": pages,
        "steps": steps,
    }
    (kit_directory / "kit.json").write_text(json.dumps(document, ensure_ascii=False), "utf-8")
