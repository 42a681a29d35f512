"""Distances and positions on a spherical Earth."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple, Protocol

EARTH_RADIUS_M = 6_371_000
METERS_PER_DEGREE = radians(EARTH_RADIUS_M)


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


class Coordinate(NamedTuple):
    lat: float
    lon: float


class PlanePoint(NamedTuple):
    east_m: float
    north_m: float


def calculate_distance_m(start: Position, end: Position) -> float:
    """Return the haversine distance between start and end."""
    start_lat, end_lat = radians(start.lat), radians(end.lat)
    lat_sine = sin((end_lat - start_lat) * 0.5)
    lon_sine = sin(radians(end.lon - start.lon) * 0.5)
    haversine = lat_sine * lat_sine + cos(start_lat) * cos(end_lat) * lon_sine * lon_sine
    return 2 * EARTH_RADIUS_M * asin(sqrt(haversine) if haversine < 1 else 1)


def wrap_longitude(degrees: float) -> float:
    return (degrees + 180) % 360 - 180 if abs(degrees) > 180 else degrees


def interpolate_position(start: Position, end: Position, fraction: float) -> Coordinate:
    lon = start.lon + wrap_longitude(end.lon - start.lon) * fraction
    return Coordinate(start.lat + (end.lat - start.lat) * fraction, wrap_longitude(lon))


def project_to_plane(origin: Position, position: Position) -> PlanePoint:
    """Return the equirectangular offset of position from origin."""
    east_m = wrap_longitude(position.lon - origin.lon) * METERS_PER_DEGREE * cos(radians(origin.lat))
    return PlanePoint(east_m, (position.lat - origin.lat) * METERS_PER_DEGREE)
