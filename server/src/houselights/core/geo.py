"""Great-circle geometry on a sphere, as pure functions and as SQL expressions."""

import math
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, func, or_, type_coerce

EARTH_RADIUS_M = 6_371_008.8

SqlCoordinate = SQLColumnExpression[Any] | float


class Position(NamedTuple):
    lat: float
    lng: float


@dataclass(frozen=True)
class BoundingBox:
    """`min_lng` is greater than `max_lng` when the box crosses the antimeridian."""

    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


def calculate_distance_m(origin: Position, destination: Position) -> float:
    lat_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(1.0, lat_term + lng_scale * lng_term)))


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def calculate_bounding_box(center: Position, radius_m: float) -> BoundingBox:
    """Return the smallest box that holds every position within `radius_m` of `center`."""
    angular_radius = radius_m / EARTH_RADIUS_M
    min_lat = center.lat - math.degrees(angular_radius)
    max_lat = center.lat + math.degrees(angular_radius)
    if min_lat <= -90 or max_lat >= 90:
        return BoundingBox(max(min_lat, -90), min(max_lat, 90), -180, 180)
    lng_ratio = math.sin(angular_radius) / math.cos(math.radians(center.lat))
    lng_delta = math.degrees(math.asin(min(1.0, lng_ratio)))
    return BoundingBox(
        min_lat,
        max_lat,
        wrap_longitude(center.lng - lng_delta),
        wrap_longitude(center.lng + lng_delta),
    )


def build_distance_expression(
    origin_lat: SqlCoordinate,
    origin_lng: SqlCoordinate,
    destination_lat: SqlCoordinate,
    destination_lng: SqlCoordinate,
) -> ColumnElement[float]:
    """The SQL form of `calculate_distance_m`. Each argument is a column or a number."""
    lat_delta = type_coerce(destination_lat, Double) - type_coerce(origin_lat, Double)
    lng_delta = type_coerce(destination_lng, Double) - type_coerce(origin_lng, Double)
    lat_term = func.power(func.sind(lat_delta * 0.5), 2)
    lng_term = func.power(func.sind(lng_delta * 0.5), 2)
    lng_scale = func.cosd(origin_lat) * func.cosd(destination_lat)
    haversine = func.least(1.0, lat_term + lng_scale * lng_term)
    return func.asin(func.sqrt(haversine), type_=Double) * (2 * EARTH_RADIUS_M)


def build_bounding_box_filter(
    lat_column: SQLColumnExpression[Any], lng_column: SQLColumnExpression[Any], box: BoundingBox
) -> ColumnElement[bool]:
    """A condition that a btree index on (lat, lng) can answer."""
    combine_bounds = and_ if box.min_lng <= box.max_lng else or_
    return and_(
        lat_column.between(box.min_lat, box.max_lat),
        combine_bounds(lng_column >= box.min_lng, lng_column <= box.max_lng),
    )
