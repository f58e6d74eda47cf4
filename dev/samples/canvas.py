"""Anti-aliased drawing in page pixels."""

import math
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageColor, ImageDraw, ImageFont

Point = tuple[float, float]

FONT_DIRECTORY = Path(__file__).parents[2] / "src" / "assets" / "fonts"
BODY_FONT = "Inter-SemiBold"
TITLE_FONT = "Inter-ExtraBold"
LABEL_FONT = "JetBrainsMono-Bold"

INK = "#111827"
MUTED = "#55637A"
BORDER = "#CBD3DE"
PAPER = "#FFFFFF"
ACCENT = "#B20000"

# Pillow does not anti-alias shapes, so a page is drawn larger and then reduced.
SUPERSAMPLING = 2


class Box(NamedTuple):
    """A rectangle given by its centre and size."""

    x: float
    y: float
    width: float
    height: float

    @property
    def left(self) -> float:
        return self.x - self.width / 2

    @property
    def top(self) -> float:
        return self.y - self.height / 2

    @property
    def right(self) -> float:
        return self.x + self.width / 2

    @property
    def bottom(self) -> float:
        return self.y + self.height / 2


@cache
def mix_colours(first: str, second: str, ratio: float) -> str:
    """Interpolate from `first` at `ratio` 0 to `second` at `ratio` 1."""
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(start + (end - start) * ratio):02x}" for start, end in channels)


@cache
def _load_font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"{name}.ttf", size * SUPERSAMPLING)


def _scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * SUPERSAMPLING, y * SUPERSAMPLING) for x, y in points]


class Canvas:
    def __init__(self, width: int, height: int) -> None:
        self._image = Image.new("RGB", (width * SUPERSAMPLING, height * SUPERSAMPLING), PAPER)
        self._draw = ImageDraw.Draw(self._image)

    def draw_polygon(self, points: Sequence[Point], colour: str) -> None:
        self._draw.polygon(_scale_points(points), colour)

    def draw_line(self, start: Point, end: Point, colour: str, width: float) -> None:
        points = _scale_points([start, end])
        scaled_width = round(width * SUPERSAMPLING)
        self._draw.line(points, colour, scaled_width)
        for point in points:
            self._draw.circle(point, (scaled_width - 1) / 2, colour)

    def draw_arrow(self, start: Point, end: Point) -> None:
        angle = math.atan2(start[1] - end[1], start[0] - end[0])
        left, middle, right = (
            (end[0] + length * math.cos(angle + offset), end[1] + length * math.sin(angle + offset))
            for length, offset in ((26, -0.5), (18, 0), (26, 0.5))
        )
        self.draw_line(start, middle, ACCENT, 6)
        self.draw_polygon([end, left, right], ACCENT)

    def draw_box(
        self, box: Box, radius: int, fill: str, outline: str | None = None, width: int = 3
    ) -> None:
        corners = _scale_points([(box.left, box.top), (box.right, box.bottom)])
        self._draw.rounded_rectangle(
            corners, radius * SUPERSAMPLING, fill, outline, width * SUPERSAMPLING
        )

    def draw_text(
        self,
        position: Point,
        text: str,
        size: int,
        *,
        font: str = BODY_FONT,
        colour: str = INK,
        anchor: str = "mm",
    ) -> None:
        [scaled_position] = _scale_points([position])
        self._draw.text(scaled_position, text, colour, _load_font(font, size), anchor)

    def save(self, path: Path) -> None:
        self._image.reduce(SUPERSAMPLING).save(path, quality=82, optimize=True)
