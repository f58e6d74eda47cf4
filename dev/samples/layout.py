"""The page grid that runners and steps share."""

from .canvas import ACCENT, BORDER, MUTED, PAPER, TITLE_FONT, Box, Canvas

PAGE_WIDTH = 1660
PAGE_HEIGHT = 2560
MARGIN = 60
HEADER_HEIGHT = 150
PANEL_SIZE = 760
PANEL_GAP = 20
PANELS = tuple(
    Box(
        MARGIN + PANEL_SIZE / 2 + column * (PANEL_SIZE + PANEL_GAP),
        HEADER_HEIGHT + PANEL_SIZE / 2 + row * (PANEL_SIZE + PANEL_GAP),
        PANEL_SIZE,
        PANEL_SIZE,
    )
    for row in range(3)
    for column in range(2)
)


def draw_double_rule(canvas: Canvas, y: float) -> None:
    canvas.draw_line((MARGIN, y), (PAGE_WIDTH - MARGIN, y), ACCENT, 7)
    canvas.draw_line((MARGIN, y + 14), (PAGE_WIDTH - MARGIN, y + 14), ACCENT, 2)


def create_page(kit_name: str, heading: str, page_number: int) -> Canvas:
    canvas = Canvas(PAGE_WIDTH, PAGE_HEIGHT)
    canvas.draw_text((MARGIN, 66), heading, 44, font=TITLE_FONT, anchor="lm")
    canvas.draw_text((PAGE_WIDTH - MARGIN, 66), kit_name, 32, colour=MUTED, anchor="rm")
    draw_double_rule(canvas, 110)
    canvas.draw_text((PAGE_WIDTH / 2, PAGE_HEIGHT - 46), str(page_number), 30, colour=MUTED)
    return canvas


def draw_panel(canvas: Canvas, panel: Box, badge: str, title: str) -> None:
    canvas.draw_box(panel, 20, PAPER, BORDER, 2)
    badge_box = Box(panel.left + 62, panel.top + 48, 84, 56)
    canvas.draw_box(badge_box, 12, ACCENT)
    canvas.draw_text((badge_box.x, badge_box.y), badge, 32, font=TITLE_FONT, colour=PAPER)
    canvas.draw_text((badge_box.right + 16, badge_box.y), title, 28, colour=MUTED, anchor="lm")
