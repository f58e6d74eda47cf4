"""The cover of a manual, with the assembled robot."""

from dataclasses import replace

from .canvas import MUTED, PAPER, TITLE_FONT, Box, Canvas, mix_colours
from .layout import MARGIN, PAGE_HEIGHT, PAGE_WIDTH, draw_double_rule
from .model import HEX_BY_COLOUR, Kit, KitSpecification, Palette
from .shapes import BEVELLED, CIRCLE, FIN, RECESS, SHIELD, SQUARE, WEDGE, create_vents
from .solids import Camera, Shape, Solid, draw_shape

CAMERA = Camera(yaw_degrees=24, pitch_degrees=12)
JOINT = HEX_BY_COLOUR["Dark grey"]
NECK_HEIGHT = 12.6
HEAD_SCALE_BY_GRADE = {"SD": 2.1}


def _create_leg(x: float, palette: Palette) -> Shape:
    return (
        Solid(WEDGE, (x, 0.5, 0.5), (1.7, 3.4, 1), "x", colour=palette.accent),
        Solid(CIRCLE, (x, -0.2, 1.3), (1.2, 1.1, 1.1), "x", colour=JOINT),
        Solid(BEVELLED, (x, 0, 3.2), (2.1, 2.2, 3.2), taper=0.72),
        Solid(CIRCLE, (x, 0, 5.2), (1.4, 1.2, 1.2), "x", colour=JOINT),
        Solid(BEVELLED, (x * 0.9, 0, 6.8), (1.35, 1.5, 2.4), taper=1.2),
        Solid(SHIELD, (x, 1.05, 4.8), (1.2, 0.5, 1.9), "y", 0.7, palette.body),
    )


def _create_arm(x: float, palette: Palette) -> Shape:
    return (
        Solid(BEVELLED, (x * 1.1, 0.2, 6.6), (1, 1.1, 1), colour=JOINT),
        Solid(BEVELLED, (x * 1.1, 0.1, 8.1), (1.2, 1.3, 2.1), taper=1.2),
        Solid(CIRCLE, (x * 1.05, 0, 9.5), (1.1, 1, 1), "x", colour=JOINT),
        Solid(BEVELLED, (x, 0, 10.5), (1.1, 1.2, 1.4)),
        Solid(BEVELLED, (x, 0, 11.9), (2.2, 2, 1.8), "y"),
        Solid(BEVELLED, (x, 1.1, 11.9), (1.4, 0.2, 1), "y", 0.8, palette.accent),
    )


def _create_torso(palette: Palette) -> Shape:
    return (
        Solid(BEVELLED, (0, 0, 8.2), (3.9, 2.5, 1.6), taper=0.75),
        Solid(SHIELD, (0, 1.3, 8), (0.9, 0.6, 1.7), "y", 0.7, palette.trim),
        Solid(BEVELLED, (0, 0, 9.55), (2.2, 1.6, 1.1), taper=1.15, colour=palette.accent),
        Solid(SHIELD, (0, 0, 11.2), (4.2, 2.4, 2.8), "y", colour=palette.body),
        *create_vents((-1.3, 1.2, 11.6), 0.8),
        Solid(SHIELD, (0, 1.4, 11.2), (1.3, 0.4, 1.9), "y", 0.65, palette.trim),
        *create_vents((1.4, 1.2, 11.6), 0.8),
    )


def _create_head(palette: Palette, scale: float) -> Shape:
    solids = (
        Solid(CIRCLE, (0, 0, 0.15), (0.9, 0.9, 0.3), colour=JOINT),
        Solid(BEVELLED, (0, 0, 0.9), (1.7, 1.7, 1.2)),
        Solid(BEVELLED, (0, 0, 1.7), (1.7, 1.7, 0.4), taper=0.6),
        Solid(SQUARE, (0, 0.87, 1.1), (1.25, 0.05, 0.4), "y", colour=RECESS),
        Solid(SQUARE, (0, 0.9, 1.1), (0.95, 0.05, 0.18), "y", colour="#5EEAD4"),
        Solid(SHIELD, (0, 0.95, 0.55), (0.6, 0.2, 0.55), "y", 0.7, palette.body),
        Solid(CIRCLE, (0.95, 0, 0.95), (0.2, 0.8, 0.8), "x", colour=palette.accent),
        Solid(FIN, (0, 0.1, 2.3), (0.22, 1.6, 1.2), "x", colour=palette.trim),
    )
    return tuple(_mount_on_neck(solid, scale) for solid in solids)


def _mount_on_neck(solid: Solid, scale: float) -> Solid:
    x, y, z = (value * scale for value in solid.centre)
    width, depth, height = (value * scale for value in solid.size)
    return replace(solid, centre=(x, y, z + NECK_HEIGHT), size=(width, depth, height))


def _create_wings(palette: Palette) -> Shape:
    opposite_fin = tuple((-u, v) for u, v in FIN)
    return (
        Solid(FIN, (-2.8, -1.6, 13.2), (2.8, 0.3, 4), "y", colour=palette.body),
        Solid(opposite_fin, (2.8, -1.6, 13.2), (2.8, 0.3, 4), "y", colour=palette.body),
    )


def _create_shield(palette: Palette) -> Shape:
    return (
        Solid(SHIELD, (4.3, 0.3, 7.6), (0.3, 3, 5.6), "x", colour=palette.body),
        Solid(SHIELD, (4.55, 0.3, 7.7), (0.2, 1.8, 3.8), "x", 0.7, palette.trim),
    )


def _create_polearm(palette: Palette) -> Shape:
    return (
        Solid(CIRCLE, (-3.5, 1.3, 7), (0.3, 0.3, 13), colour=JOINT),
        Solid(BEVELLED, (-3.5, 1.3, 14.7), (0.9, 0.5, 2.4), taper=0.05, colour=palette.trim),
    )


def _create_robot(specification: KitSpecification, palette: Palette) -> Shape:
    sections = set(specification.section_names)
    return (
        *(_create_wings(palette) if sections & {"Backpack", "Left Wing"} else ()),
        *_create_arm(-3.1, palette),
        *_create_leg(-1.35, palette),
        *_create_leg(1.35, palette),
        *_create_torso(palette),
        *_create_arm(3.1, palette),
        *(_create_shield(palette) if sections & {"Shield", "Tower Shield", "Buckler"} else ()),
        *(_create_polearm(palette) if sections & {"Lance", "Halberd", "Harpoon"} else ()),
        *_create_head(palette, HEAD_SCALE_BY_GRADE.get(specification.grade, 1)),
    )


def create_cover(kit: Kit) -> Canvas:
    specification = kit.specification
    palette = Palette(*(HEX_BY_COLOUR[colour] for colour in specification.palette))
    canvas = Canvas(PAGE_WIDTH, PAGE_HEIGHT)

    edition = " · ".join(filter(None, [specification.grade, specification.scale]))
    canvas.draw_text((MARGIN, 120), edition, 64, font=TITLE_FONT, colour=MUTED, anchor="lm")
    canvas.draw_text((MARGIN, 250), specification.name, 140, font=TITLE_FONT, anchor="lm")
    draw_double_rule(canvas, 370)

    backdrop = Box(PAGE_WIDTH / 2, 1390, PAGE_WIDTH - 2 * MARGIN, 1900)
    canvas.draw_box(backdrop, 40, mix_colours(palette.body, PAPER, 0.86))
    disc = backdrop._replace(width=1360, height=1360)
    canvas.draw_box(disc, 680, mix_colours(palette.body, PAPER, 0.7))
    robot = _create_robot(specification, palette)
    draw_shape(canvas, robot, palette.armour, backdrop._replace(height=1700), CAMERA)

    piece_count = sum(sum(step.quantity_by_part.values()) for step in kit.steps)
    summary = f"{len(kit.runners)} runners · {piece_count} pieces · {len(kit.steps)} steps"
    canvas.draw_text((MARGIN, 2440), "Assembly manual", 56, font=TITLE_FONT, anchor="lm")
    canvas.draw_text((PAGE_WIDTH - MARGIN, 2440), summary, 42, colour=MUTED, anchor="rm")
    return canvas
