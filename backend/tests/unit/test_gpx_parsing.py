import pytest

from app.services.courses.gpx_import import import_gpx
from app.services.courses.gpx_parsing import InvalidGpxError, parse_gpx
from app.timing.course import measure_course
from dev.synthetic_tracks import build_gpx, build_polyline, build_straight_course

TRACK = '<trk><name>Côte</name><trkseg><trkpt lat="45" lon="7"/><trkpt lat="45.01" lon="7"/></trkseg></trk>'
ROUTE = '<rte><rtept lat="46" lon="8"/><rtept lat="46.01" lon="8"/></rte>'
EXPECTED_POINTS = [(45, 7), (45.01, 7)]


def build_document(body=TRACK, encoding="UTF-8"):
    return f'<?xml version="1.0" encoding="{encoding}"?>\n<gpx xmlns="http://www.topografix.com/GPX/1/1">\n{body}</gpx>'


def get_refusal(data):
    with pytest.raises(InvalidGpxError) as error_info:
        parse_gpx(data)
    return error_info.value.cause, error_info.value.value, error_info.value.limit


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(build_document().encode(), id="UTF-8"),
        pytest.param(build_document().encode("utf-8-sig"), id="BOM"),
        pytest.param(build_document(encoding="UTF-16").encode("utf-16"), id="UTF-16"),
        pytest.param(build_document(encoding="UTF-16").encode("utf-16-be"), id="UTF-16 without BOM"),
        pytest.param(build_document(encoding="ISO-8859-1").encode("latin-1"), id="ISO-8859-1"),
        pytest.param(build_document(TRACK.replace("Côte", "皇居"), "Shift_JIS").encode("shift_jis"), id="Shift_JIS"),
        pytest.param(build_document().encode("cp1252"), id="windows-1252 declared as UTF-8"),
        pytest.param(build_document().encode("utf-16"), id="UTF-16 declared as UTF-8"),
        pytest.param(build_document().replace("\n", "\r\n").encode(), id="CRLF"),
        pytest.param(f"\n\n  {build_document()}".encode("utf-8-sig"), id="leading blank lines"),
    ],
)
def test_encoding_and_whitespace_do_not_change_course(data):
    assert parse_gpx(data) == EXPECTED_POINTS


def test_namespace_prefix_does_not_change_course():
    track = TRACK.replace("trk", "g:trk")

    assert parse_gpx(f'<g:gpx xmlns:g="http://www.topografix.com/GPX/1/0">{track}</g:gpx>'.encode()) == EXPECTED_POINTS


def test_malformed_time_and_elevation_do_not_change_course():
    track = TRACK.replace("/>", "><ele>12,5</ele><time>noon</time></trkpt>")

    assert parse_gpx(build_document(track).encode()) == EXPECTED_POINTS


def test_route_is_course_when_file_has_no_track():
    assert parse_gpx(build_document(ROUTE).encode()) == [(46, 8), (46.01, 8)]


def test_track_takes_precedence_over_route():
    assert parse_gpx(build_document(ROUTE + TRACK).encode()) == EXPECTED_POINTS


def test_route_is_course_when_track_has_one_point():
    track = '<trk><trkseg><trkpt lat="45" lon="7"/></trkseg></trk>'

    assert parse_gpx(build_document(ROUTE + track).encode()) == [(46, 8), (46.01, 8)]


def test_garmin_route_includes_its_extension_points():
    extension = '<extensions><x:rpt xmlns:x="urn:garmin" lat="46.005" lon="8.01"/></extensions>'
    route = ROUTE.replace("/>", f">{extension}</rtept>", 1)

    assert parse_gpx(build_document(route).encode()) == [(46, 8), (46.005, 8.01), (46.01, 8)]


def test_decimal_comma_does_not_change_course():
    assert parse_gpx(build_document(TRACK.replace("45.01", "45,01")).encode()) == EXPECTED_POINTS


def test_tracks_within_500_m_are_joined():
    second_track = TRACK.replace('"45"', '"45.014"')

    assert parse_gpx(build_document(TRACK + second_track).encode()) == [*EXPECTED_POINTS, (45.014, 7), (45.01, 7)]


def test_tracks_over_500_m_apart_are_refused():
    assert get_refusal(build_document(TRACK + TRACK).encode()) == ("disconnected", 1112, 500)


@pytest.mark.parametrize("data", [b"", b"lat,lon\n45,7", b"\x89PNG\r\n\x1a\n\0\0", build_document().encode()[:-10]])
def test_malformed_xml_is_refused(data):
    assert get_refusal(data) == ("not_xml", None, None)


def test_other_xml_format_is_refused():
    assert get_refusal(f"<kml>{TRACK}</kml>".encode()) == ("not_gpx", None, None)


def test_deeply_nested_xml_is_refused():
    assert get_refusal(b"<gpx>" + b"<a>" * 100) == ("not_gpx", None, None)


def test_dtd_is_refused():
    assert get_refusal(f'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>{TRACK}</gpx>'.encode()) == ("has_dtd", None, None)


@pytest.mark.parametrize("point_count", [0, 1])
def test_fewer_than_two_points_are_refused(point_count):
    assert get_refusal(build_gpx(build_straight_course(500)[:point_count])) == ("too_few_points", point_count, 2)


@pytest.mark.parametrize(
    "attributes",
    ['lat="NaN" lon="7"', 'lat="45" lon="inf"', 'lat="91" lon="7"', 'lat="45" lon="-181"', 'lat="45 N" lon="7"', ""],
)
def test_invalid_coordinate_is_refused_with_point_number(attributes):
    track = TRACK.replace('lat="45.01" lon="7"', attributes)

    assert get_refusal(build_document(track).encode()) == ("invalid_coordinate", 2, None)


def test_course_under_100_m_is_refused():
    assert get_refusal(build_gpx(build_straight_course(99))) == ("too_short", 99, 100)


def test_course_over_250_km_is_refused():
    assert get_refusal(build_gpx(build_straight_course(250_001))) == ("too_long", 250_001, 250_000)


def test_file_over_20_mb_is_refused():
    assert get_refusal(b" " * 20_971_521) == ("too_large", 20_971_521, 20_971_520)


def test_dense_course_is_downsampled_and_keeps_its_length():
    points = parse_gpx(build_gpx(build_polyline((0, north_m) for north_m in range(30_001))))

    assert len(points) == 15_001
    assert measure_course(points).distance_m == pytest.approx(30_000)


async def test_import_returns_course_from_subprocess():
    course = await import_gpx(build_document().encode())

    assert (course.points, course.outline) == (EXPECTED_POINTS, EXPECTED_POINTS)


async def test_import_raises_refusal_from_subprocess():
    with pytest.raises(InvalidGpxError, match="course length is 50 m") as error_info:
        await import_gpx(build_gpx(build_straight_course(50)))

    assert (error_info.value.cause, error_info.value.value) == ("too_short", 50)


async def test_import_is_refused_after_timeout():
    with pytest.raises(InvalidGpxError, match="timeout"):
        await import_gpx(build_document().encode(), timeout_s=0)
