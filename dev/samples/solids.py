"""Convex solids, and their projection as a shaded line drawing."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from statistics import fmean
from typing import Literal, NamedTuple

from .canvas import INK, PAPER, Box, Canvas, Point, mix_colours

Vector = tuple[float, float, float]
Profile = tuple[Point, ...]

LIGHT_DIRECTION: Vector = (-0.45, -0.75, 0.48)
# Adjacent faces whose normals have a larger dot product form one curved surface, with no edge.
SMOOTH_THRESHOLD = 0.94


@dataclass(frozen=True)
class Solid:
    """`profile`, extruded along `axis`. The z axis points up; x and y point towards the camera."""

    profile: Profile
    centre: Vector
    size: Vector
    axis: Literal["x", "y", "z"] = "z"
    taper: float = 1  # Scale of the profile at the positive end of `axis`.
    colour: str | None = None  # Overrides the colour of the shape.


# Solids in drawing order, from back to front.
Shape = tuple[Solid, ...]


class Camera(NamedTuple):
    yaw_degrees: float
    pitch_degrees: float
    is_mirrored: bool = False


class _Projection(NamedTuple):
    faces: list[tuple[list[Point], float]]  # Each visible polygon, with its brightness.
    edges: list[tuple[Point, Point]]


def _create_ring(solid: Solid, offset: float, scale: float) -> list[Vector]:
    (x, y, z), (width, depth, height) = solid.centre, solid.size
    ring = []
    for u, v in solid.profile:
        dx, dy, dz = {
            "x": (offset, u * scale, v * scale),
            "y": (u * scale, offset, v * scale),
            "z": (u * scale, v * scale, offset),
        }[solid.axis]
        ring.append((x + dx * width / 2, y + dy * depth / 2, z + dz * height / 2))
    return ring


def _rotate_point(point: Vector, camera: Camera) -> Vector:
    """Convert to camera space: x right, y down, z towards the camera."""
    x, y, z = point
    yaw, pitch = math.radians(camera.yaw_degrees), math.radians(camera.pitch_degrees)
    right = x * math.cos(yaw) - y * math.sin(yaw)
    forward = x * math.sin(yaw) + y * math.cos(yaw)
    return (
        -right if camera.is_mirrored else right,
        forward * math.sin(pitch) - z * math.cos(pitch),
        forward * math.cos(pitch) + z * math.sin(pitch),
    )


def _compute_dot_product(first: Sequence[float], second: Sequence[float]) -> float:
    return sum(a * b for a, b in zip(first, second, strict=True))


def _compute_normal(face: list[Vector], interior_point: Sequence[float]) -> list[float]:
    u, v, inward = (
        [end - start for start, end in zip(face[0], point, strict=True)]
        for point in (face[1], face[2], interior_point)
    )
    normal = [u[1] * v[2] - u[2] * v[1], u[2] * v[0] - u[0] * v[2], u[0] * v[1] - u[1] * v[0]]
    divisor = -math.copysign(math.hypot(*normal), _compute_dot_product(normal, inward))
    return [component / divisor for component in normal]


@cache
def _project_solid(solid: Solid, camera: Camera) -> _Projection:
    start, end = (
        [_rotate_point(point, camera) for point in _create_ring(solid, offset, scale)]
        for offset, scale in ((-1, 1), (1, solid.taper))
    )
    interior_point = [fmean(values) for values in zip(*start, *end, strict=True)]
    sides = [[start[i - 1], start[i], end[i], end[i - 1]] for i in range(len(start))]

    projection = _Projection([], [])
    normals_by_edge: dict[tuple[Point, Point], list[list[float]]] = defaultdict(list)
    for face in (start, end, *sides):
        normal = _compute_normal(face, interior_point)
        if normal[2] > 0:
            polygon = [(x, y) for x, y, _ in face]
            projection.faces.append((polygon, _compute_dot_product(normal, LIGHT_DIRECTION)))
            for a, b in pairwise([*polygon, polygon[0]]):
                normals_by_edge[min(a, b), max(a, b)].append(normal)
    for edge, normals in normals_by_edge.items():
        is_silhouette = len(normals) == 1
        if is_silhouette or _compute_dot_product(*normals) < SMOOTH_THRESHOLD:
            projection.edges.append(edge)
    return projection


def _shade_colour(colour: str, brightness: float) -> str:
    if brightness > 0.5:
        return mix_colours(colour, PAPER, (brightness - 0.5) * 0.9)
    return mix_colours(colour, "#1E293B", (0.5 - brightness) * 0.3)


def draw_shape(canvas: Canvas, shape: Shape, colour: str, box: Box, camera: Camera) -> None:
    """Draw `shape` centred in `box`, as large as fits."""
    projections = [_project_solid(solid, camera) for solid in shape]
    points = [point for projection in projections for edge in projection.edges for point in edge]
    xs, ys = zip(*points, strict=True)
    scale = min(box.width / (max(xs) - min(xs)), box.height / (max(ys) - min(ys)))
    origin_x = box.x - scale * (max(xs) + min(xs)) / 2
    origin_y = box.y - scale * (max(ys) + min(ys)) / 2
    line_width = min(1 + box.height / 100, 3.5)

    def transform_point(point: Point) -> Point:
        return origin_x + point[0] * scale, origin_y + point[1] * scale

    for solid, projection in zip(shape, projections, strict=True):
        for polygon, brightness in projection.faces:
            fill = _shade_colour(solid.colour or colour, brightness)
            canvas.draw_polygon([transform_point(point) for point in polygon], fill)
        for start, end in projection.edges:
            canvas.draw_line(transform_point(start), transform_point(end), INK, line_width)
