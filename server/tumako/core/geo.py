"""Distances on the ground."""

import math
from collections.abc import Callable, Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, func
from sqlalchemy.orm import Bundle

EARTH_RADIUS_METERS = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
GRID_CELL_METERS = 500
GRID_CELL_DEGREES = GRID_CELL_METERS / METERS_PER_DEGREE


class Point(NamedTuple):
    lat: float
    lng: float


class PointBundle(Bundle[Point | None]):
    """Selects a latitude and a longitude column as one `Point`, or None if either is null."""

    def create_row_processor(
        self, query: object, procs: Sequence[Callable[..., Any]], labels: Sequence[str]
    ) -> Callable[..., Point | None]:
        get_lat, get_lng = procs

        def build_point(row: object) -> Point | None:
            lat, lng = get_lat(row), get_lng(row)
            return None if lat is None or lng is None else Point(lat, lng)

        return build_point


class BoundingBox(NamedTuple):
    south: float
    north: float
    west: float
    east: float


def calculate_distance_meters(start: Point, end: Point) -> float:
    """Return the haversine distance."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lat_term = math.sin((end_lat - start_lat) / 2) ** 2
    lng_term = math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + math.cos(start_lat) * math.cos(end_lat) * lng_term
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(min(haversine, 1)))


def calculate_bounding_box(center: Point, radius_meters: float) -> BoundingBox:
    lat_delta = radius_meters / METERS_PER_DEGREE
    lng_delta = lat_delta / math.cos(math.radians(center.lat))
    return BoundingBox(
        center.lat - lat_delta,
        center.lat + lat_delta,
        center.lng - lng_delta,
        center.lng + lng_delta,
    )


def build_bounding_box_filter(
    lat_column: SQLColumnExpression[float | None],
    lng_column: SQLColumnExpression[float | None],
    center: Point,
    radius_meters: int,
) -> ColumnElement[bool]:
    """Match the square around a circle, which a btree on (lat, lng) can serve."""
    box = calculate_bounding_box(center, radius_meters)
    return and_(lat_column.between(box.south, box.north), lng_column.between(box.west, box.east))


def build_distance_expression(
    lat_column: SQLColumnExpression[float | None],
    lng_column: SQLColumnExpression[float | None],
    center: Point,
) -> ColumnElement[float]:
    """Return the distance in metres, from a SQL function that the first migration creates."""
    return func.distance_meters(lat_column, lng_column, center.lat, center.lng, type_=Double)


def snap_to_grid(point: Point) -> Point:
    """Return the centre of the 500 m cell that holds `point`, which hides the exact position."""
    return Point(
        round(point.lat / GRID_CELL_DEGREES) * GRID_CELL_DEGREES,
        round(point.lng / GRID_CELL_DEGREES) * GRID_CELL_DEGREES,
    )


def build_grid_expression(column: SQLColumnExpression[float | None]) -> ColumnElement[float | None]:
    """Return one coordinate of `snap_to_grid`, in SQL."""
    return func.round(column / GRID_CELL_DEGREES, type_=Double) * GRID_CELL_DEGREES
