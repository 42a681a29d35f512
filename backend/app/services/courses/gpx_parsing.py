"""Reads course points from the bytes of a GPX file."""

from enum import StrEnum
from itertools import chain, pairwise
from json import detect_encoding
from math import ceil, nan

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import DefusedXMLParser, ParseError

from app.timing.course import (
    MAX_COURSE_DISTANCE_M,
    MAX_COURSE_POINT_COUNT,
    MIN_COURSE_DISTANCE_M,
    downsample_points,
    measure_course,
)
from app.timing.geo import Coordinate, calculate_distance_m

MAX_GPX_SIZE_BYTES = 20 * 1024 * 1024
MAX_SEGMENT_GAP_M = 500
MIN_POINT_COUNT = 2
# The parser's memory grows with the depth.
MAX_ELEMENT_DEPTH = 100
# A Garmin route has an rtept only at each via point, and the road in between as rpt extension elements.
ROUTE_POINT_TAGS = ("rtept", "rpt")


class GpxErrorCause(StrEnum):
    TOO_LARGE = "too_large"
    NOT_XML = "not_xml"
    NOT_GPX = "not_gpx"
    HAS_DTD = "has_dtd"
    INVALID_COORDINATE = "invalid_coordinate"
    TOO_FEW_POINTS = "too_few_points"
    DISCONNECTED = "disconnected"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TIMEOUT = "timeout"


class InvalidGpxError(Exception):
    """value is the offending figure and limit the bound that it breaks, where the cause has them.

    Their unit is bytes for too_large, points for too_few_points, seconds for timeout, and meters for disconnected,
    too_short and too_long. For invalid_coordinate, value is the point's number, counted from 1.
    """

    def __init__(self, cause: GpxErrorCause, message: str, value: int | None = None, limit: int | None = None) -> None:
        super().__init__(message)
        self.cause = cause
        self.message = message
        self.value = value
        self.limit = limit


class _PointCollector:
    """An XML parser target that keeps only coordinates, so that no element tree is built."""

    def __init__(self) -> None:
        self.track_segments: list[list[Coordinate]] = [[]]
        self.routes: list[list[Coordinate]] = [[]]
        self._depth = 0

    def start(self, tag: str, attributes: dict[str, str]) -> None:
        local_name = tag.rpartition("}")[2]
        if self._depth == 0 and local_name != "gpx":
            raise InvalidGpxError(GpxErrorCause.NOT_GPX, f"root element is <{local_name[:40]}>, expected <gpx>")
        self._depth += 1
        if self._depth > MAX_ELEMENT_DEPTH:
            raise InvalidGpxError(GpxErrorCause.NOT_GPX, f"elements are nested more than {MAX_ELEMENT_DEPTH} deep")
        if local_name == "trkpt":
            self.track_segments[-1].append(_read_coordinate(attributes))
        elif local_name in ROUTE_POINT_TAGS:
            self.routes[-1].append(_read_coordinate(attributes))
        elif local_name in ("trk", "trkseg"):
            self.track_segments.append([])
        elif local_name == "rte":
            self.routes.append([])

    def end(self, tag: str) -> None:
        self._depth -= 1


def validate_gpx_size(size_bytes: int) -> None:
    if size_bytes > MAX_GPX_SIZE_BYTES:
        message = f"file size is {size_bytes} bytes, maximum is {MAX_GPX_SIZE_BYTES} (20 MB)"
        raise InvalidGpxError(GpxErrorCause.TOO_LARGE, message, size_bytes, MAX_GPX_SIZE_BYTES)


def parse_gpx(data: bytes) -> list[Coordinate]:
    """Return the file's track points, or its route points if it has no track. Raises InvalidGpxError."""
    validate_gpx_size(len(data))
    segments = _read_segments(data)
    points = list(chain.from_iterable(segments))
    _validate_points(points)
    _validate_gaps(segments)
    _validate_distance(points)
    if len(points) > MAX_COURSE_POINT_COUNT:
        points = downsample_points(points, MAX_COURSE_POINT_COUNT)
        _validate_distance(points)
    return points


def _read_segments(data: bytes) -> list[list[Coordinate]]:
    # Editors re-encode a file without updating its XML declaration, so the declaration is ignored. Tags and
    # coordinates are ASCII: only the code unit width matters, and undecodable bytes belong to names and notes.
    text = data.decode(detect_encoding(data), errors="replace").lstrip()
    if not text:
        raise InvalidGpxError(GpxErrorCause.NOT_XML, "file is empty")
    collector = _PointCollector()
    parser = DefusedXMLParser(target=collector, forbid_dtd=True)
    try:
        parser.feed(text)
        parser.close()
    except DefusedXmlException as error:
        raise InvalidGpxError(GpxErrorCause.HAS_DTD, "file has a DTD, which is not allowed") from error
    except ParseError as error:
        raise InvalidGpxError(GpxErrorCause.NOT_XML, f"file is not well-formed XML: {error}") from error
    track_point_count = sum(len(segment) for segment in collector.track_segments)
    has_route = any(collector.routes)
    segments = collector.track_segments if track_point_count >= MIN_POINT_COUNT or not has_route else collector.routes
    return [segment for segment in segments if segment]


def _read_coordinate(attributes: dict[str, str]) -> Coordinate:
    """Return NaN for a missing or malformed value, which _validate_points reports if the course uses the point."""
    try:
        # Some exporters write the decimal comma of their locale.
        return Coordinate(float(attributes["lat"].replace(",", ".")), float(attributes["lon"].replace(",", ".")))
    except (KeyError, ValueError):
        return Coordinate(nan, nan)


def _validate_points(points: list[Coordinate]) -> None:
    for number, point in enumerate(points, start=1):
        if not (-90 <= point.lat <= 90 and -180 <= point.lon <= 180):
            message = f"point {number} needs a decimal lat from -90 to 90 and a decimal lon from -180 to 180"
            raise InvalidGpxError(GpxErrorCause.INVALID_COORDINATE, message, number)
    if len(points) < MIN_POINT_COUNT:
        message = f"track or route point count is {len(points)}, minimum is {MIN_POINT_COUNT}"
        raise InvalidGpxError(GpxErrorCause.TOO_FEW_POINTS, message, len(points), MIN_POINT_COUNT)


def _validate_gaps(segments: list[list[Coordinate]]) -> None:
    gaps_m = (calculate_distance_m(previous[-1], following[0]) for previous, following in pairwise(segments))
    gap_m = ceil(max(gaps_m, default=0))
    if gap_m > MAX_SEGMENT_GAP_M:
        message = f"consecutive tracks or segments are {gap_m} m apart, maximum is {MAX_SEGMENT_GAP_M} m"
        raise InvalidGpxError(GpxErrorCause.DISCONNECTED, message, gap_m, MAX_SEGMENT_GAP_M)


def _validate_distance(points: list[Coordinate]) -> None:
    rounded_m = round(measure_course(points).distance_m)
    if rounded_m < MIN_COURSE_DISTANCE_M:
        message = f"course length is {rounded_m} m, minimum is {MIN_COURSE_DISTANCE_M} m"
        raise InvalidGpxError(GpxErrorCause.TOO_SHORT, message, rounded_m, MIN_COURSE_DISTANCE_M)
    if rounded_m > MAX_COURSE_DISTANCE_M:
        message = f"course length is {rounded_m} m, maximum is {MAX_COURSE_DISTANCE_M} m"
        raise InvalidGpxError(GpxErrorCause.TOO_LONG, message, rounded_m, MAX_COURSE_DISTANCE_M)
