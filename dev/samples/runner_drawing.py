"""A runner with its numbered parts."""

import math

from .canvas import INK, LABEL_FONT, PAPER, Box, Canvas, mix_colours
from .layout import draw_panel
from .model import HEX_BY_COLOUR, Part, Runner
from .solids import draw_shape
from .step_drawing import ISOMETRIC


def _draw_cell(canvas: Canvas, cell: Box, part: Part, frame_colour: str) -> None:
    part_box = Box(cell.x + 6, cell.y + 8, cell.width * 0.62, cell.height * 0.62)
    canvas.draw_line((part_box.x, cell.top), (part_box.x, cell.bottom), frame_colour, 4)
    draw_shape(canvas, part.shape, HEX_BY_COLOUR[part.runner.colour], part_box, ISOMETRIC)
    number_position = (cell.left + 9, cell.top + 7)
    canvas.draw_text(number_position, str(part.number), 22, font=LABEL_FONT, anchor="la")


def draw_runner(canvas: Canvas, panel: Box, runner: Runner, parts: list[Part]) -> None:
    title = f"{runner.colour} · {runner.printed_code}" if runner.printed_code else runner.colour
    draw_panel(canvas, panel, runner.code, title)

    frame = Box(panel.x, panel.y + 34, panel.width - 60, panel.height - 128)
    frame_colour = mix_colours(HEX_BY_COLOUR[runner.colour], INK, 0.2)
    outer_frame = frame._replace(width=frame.width + 12, height=frame.height + 12)
    canvas.draw_box(outer_frame, 20, PAPER, frame_colour, 10)

    column_count = math.ceil(math.sqrt(len(parts)))
    row_count = math.ceil(len(parts) / column_count)
    width, height = frame.width / column_count, frame.height / row_count
    for column in range(1, column_count):
        x = frame.left + column * width
        canvas.draw_line((x, frame.top), (x, frame.bottom), frame_colour, 7)
    for row in range(1, row_count):
        y = frame.top + row * height
        canvas.draw_line((frame.left, y), (frame.right, y), frame_colour, 7)
    for index, part in enumerate(parts):
        row, column = divmod(index, column_count)
        x, y = frame.left + (column + 0.5) * width, frame.top + (row + 0.5) * height
        _draw_cell(canvas, Box(x, y, width, height), part, frame_colour)
