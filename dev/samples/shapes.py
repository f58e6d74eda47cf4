"""The shapes of parts, grouped by their position in an assembly step."""

import math

from .solids import Profile, Shape, Solid, Vector

SQUARE: Profile = ((-1, -1), (1, -1), (1, 1), (-1, 1))
BEVELLED: Profile = (
    *((-0.6, -1), (0.6, -1), (1, -0.6), (1, 0.6)),
    *((0.6, 1), (-0.6, 1), (-1, 0.6), (-1, -0.6)),
)
CIRCLE: Profile = tuple(
    (math.cos(i * math.tau / 20), math.sin(i * math.tau / 20)) for i in range(20)
)
SHIELD: Profile = ((0, -1), (1, -0.35), (1, 0.75), (0.6, 1), (-0.6, 1), (-1, 0.75), (-1, -0.35))
WEDGE: Profile = ((-1, -1), (1, -1), (1, -0.4), (0, 1), (-1, 1))
FIN: Profile = ((1, -1), (0.3, 0.2), (-1, 1), (-0.5, -1))

RECESS = "#1F2937"
DECAL_DEPTH = 0.01


def _create_socket(centre: Vector, diameter: float = 0.6) -> Solid:
    return Solid(CIRCLE, centre, (diameter, diameter, DECAL_DEPTH), colour=RECESS)


def _create_side_socket(centre: Vector, diameter: float = 0.5) -> Solid:
    return Solid(CIRCLE, centre, (DECAL_DEPTH, diameter, diameter), "x", colour=RECESS)


def _create_peg(centre: Vector) -> Solid:
    return Solid(CIRCLE, centre, (0.5, 0.5, 0.6))


def create_vents(centre: Vector, width: float) -> Shape:
    x, y, z = centre
    size = (width, DECAL_DEPTH, 0.08)
    return tuple(Solid(SQUARE, (x, y, z + dz), size, "y", colour=RECESS) for dz in (-0.28, 0, 0.28))


CORE_SHAPES: tuple[Shape, ...] = (
    (
        Solid(BEVELLED, (0, 0, 0), (2, 2, 2.4)),
        _create_socket((0, 0, 1.2)),
        _create_side_socket((1, 0, 0)),
        *create_vents((0, 1, -0.3), 0.7),
    ),
    (
        Solid(BEVELLED, (0, 0, 0), (1.4, 1.4, 2.4), taper=1.45),
        Solid(CIRCLE, (0, 0, 1.3), (1.2, 1.2, 0.2)),
        _create_socket((0, 0, 1.4)),
    ),
    (
        Solid(SQUARE, (0, 0, -1), (0.9, 0.9, 1.4)),
        Solid(CIRCLE, (0, 0, 0.3), (1.5, 2, 2), "x"),
        Solid(CIRCLE, (0.85, 0, 0.3), (0.2, 1.2, 1.2), "x"),
        _create_side_socket((0.95, 0, 0.3)),
        _create_peg((0, 0, 1.55)),
    ),
    (
        Solid(SHIELD, (0, 0, 0), (2.4, 1.5, 2.4), "y"),
        _create_socket((0, 0, 1.2)),
        _create_side_socket((1.2, 0, 0.25)),
        Solid(SHIELD, (0, 0.9, 0.1), (1.5, 0.3, 1.5), "y", taper=0.7),
    ),
    (
        Solid(CIRCLE, (0, 0, -0.9), (2, 2, 0.5)),
        Solid(CIRCLE, (0, 0, 0), (1.4, 1.4, 1.3)),
        Solid(CIRCLE, (0, 0, 0.9), (1.8, 1.8, 0.5), taper=0.8),
        _create_socket((0, 0, 1.15)),
    ),
)

TOP_SHAPES: tuple[Shape, ...] = (
    (
        _create_peg((0, 0, -1.3)),
        Solid(BEVELLED, (0, 0, 0), (1.8, 1.8, 1.1)),
        Solid(BEVELLED, (0, 0, 0.75), (1.8, 1.8, 0.4), taper=0.6),
        Solid(SQUARE, (0, 0.9, 0.1), (0.8, DECAL_DEPTH, 0.25), "y", colour=RECESS),
    ),
    (
        Solid(BEVELLED, (0, 0, 0), (1.4, 2.2, 0.4)),
        Solid(FIN, (0, 0, 0.9), (0.3, 1.8, 1.4), "x"),
    ),
    (
        Solid(CIRCLE, (0, 0, -0.7), (0.6, 0.6, 1.2)),
        Solid(CIRCLE, (0, 0, 0), (1.8, 1.8, 0.4)),
        Solid(CIRCLE, (0, 0, 0.45), (1.3, 1.3, 0.5), taper=0.6),
    ),
    (
        Solid(WEDGE, (0, 0, 0), (1.7, 2.2, 1.3), "x"),
        Solid(CIRCLE, (0.95, -0.35, -0.05), (0.2, 0.8, 0.8), "x"),
    ),
)

BASE_SHAPES: tuple[Shape, ...] = (
    (
        Solid(WEDGE, (0, 0, 0), (1.7, 3.4, 1), "x"),
        Solid(BEVELLED, (0, -0.85, 0.65), (1.3, 1.3, 0.3)),
        _create_socket((0, -0.85, 0.8)),
    ),
    (
        Solid(CIRCLE, (0, 0, 0), (2.4, 2.4, 1.2), taper=0.6),
        Solid(CIRCLE, (0, 0, 0.75), (1.1, 1.1, 0.3)),
        _create_peg((0, 0, 1.2)),
    ),
    (
        Solid(BEVELLED, (0, 0, 0), (2.6, 2.6, 0.4)),
        Solid(BEVELLED, (0, 0, 0.5), (2, 2, 0.6), taper=0.7),
        _create_peg((0, 0, 1.1)),
    ),
    (
        Solid(SQUARE, (0, 0, 0), (2.6, 1.6, 1.1)),
        _create_socket((-0.6, 0, 0.55)),
        _create_socket((0.6, 0, 0.55)),
        *create_vents((0, 0.8, 0), 1.6),
    ),
)

SIDE_SHAPES: tuple[Shape, ...] = (
    (
        Solid(SHIELD, (0, 0, 0), (0.3, 1.8, 2.8), "x"),
        Solid(SHIELD, (0.25, 0, 0.1), (0.2, 1.2, 1.9), "x", taper=0.7),
    ),
    (
        Solid(CIRCLE, (-0.7, 0, 0), (1.2, 0.6, 0.6), "x"),
        Solid(CIRCLE, (0, 0, 0), (0.4, 2, 2), "x"),
        Solid(CIRCLE, (0.3, 0, 0), (0.2, 1.3, 1.3), "x", taper=0.8),
    ),
    (
        Solid(BEVELLED, (0, 0, 0), (0.4, 1.6, 2.6), "x"),
        _create_side_socket((0.2, 0, 0.55)),
        _create_side_socket((0.2, 0, -0.55)),
    ),
    (
        Solid(CIRCLE, (-0.8, 0, 0), (0.8, 0.6, 0.6), "x"),
        Solid(CIRCLE, (0.2, 0, 0), (1.2, 1, 1), "x", taper=1.7),
        _create_side_socket((0.8, 0, 0), 1.25),
    ),
    (
        Solid(FIN, (0, 0, 0), (0.25, 2, 2.6), "x"),
        Solid(CIRCLE, (0.25, 0.1, -0.6), (0.25, 0.6, 0.6), "x"),
    ),
)

# Indexed like the parts of a step.
SHAPES_BY_SLOT = (CORE_SHAPES, TOP_SHAPES, BASE_SHAPES, SIDE_SHAPES, SIDE_SHAPES)
