"""An assembly step as an exploded isometric view."""

from typing import NamedTuple

from .canvas import INK, LABEL_FONT, PAPER, Box, Canvas, Point
from .layout import draw_panel
from .model import HEX_BY_COLOUR, Step
from .solids import Camera, draw_shape

ISOMETRIC = Camera(yaw_degrees=45, pitch_degrees=30)
CALLOUT_FONT_SIZE = 30
CALLOUT_CHARACTER_WIDTH = 18


class Slot(NamedTuple):
    """Where a part is drawn, relative to the centre of the panel."""

    box: Box
    callout: Point
    arrow: tuple[Point, Point] | None = None
    is_mirrored: bool = False


# In the order of `SHAPES_BY_SLOT`: core, top, base, right side, left side.
SLOTS = (
    Slot(Box(0, 18, 190, 210), callout=(-245, -85)),
    Slot(Box(0, -226, 170, 140), callout=(230, -235), arrow=((0, -146), (0, -95))),
    Slot(Box(0, 275, 210, 160), callout=(240, 315), arrow=((0, 186), (0, 132))),
    Slot(Box(265, 135, 150, 180), callout=(255, -35), arrow=((175, 98), (108, 64))),
    Slot(Box(-265, 135, 150, 180), (-250, 300), ((-175, 98), (-108, 64)), is_mirrored=True),
)


def _draw_callout(canvas: Canvas, position: Point, text: str) -> None:
    pill = Box(*position, len(text) * CALLOUT_CHARACTER_WIDTH + 48, 56)
    canvas.draw_box(pill, 27, PAPER, INK)
    canvas.draw_text(position, text, CALLOUT_FONT_SIZE, font=LABEL_FONT)


def draw_step(canvas: Canvas, panel: Box, step: Step) -> None:
    is_mirrored = step.section_name.startswith("Left")

    def transform_point(point: Point) -> Point:
        return panel.x + (-point[0] if is_mirrored else point[0]), panel.y + point[1]

    draw_panel(canvas, panel, str(step.number), step.section_name)
    for slot, (part, quantity) in zip(SLOTS, step.quantity_by_part.items(), strict=False):
        centre = transform_point((slot.box.x, slot.box.y))
        callout = transform_point(slot.callout)
        # The part and the callout cover the ends of the leader line.
        canvas.draw_line(callout, centre, INK, 2)
        draw_shape(
            canvas,
            part.shape,
            HEX_BY_COLOUR[part.runner.colour],
            Box(*centre, slot.box.width, slot.box.height),
            ISOMETRIC._replace(is_mirrored=is_mirrored != slot.is_mirrored),
        )
        suffix = f" ×{quantity}" if quantity > 1 else ""
        _draw_callout(canvas, callout, part.label + suffix)
        if slot.arrow:
            canvas.draw_arrow(*map(transform_point, slot.arrow))
