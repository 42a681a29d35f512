import pytest

from app.timing.checkpoints import generate_checkpoint_distances_m, generate_checkpoints
from app.timing.course import find_position, is_loop, measure_course, repeat_laps
from app.timing.geo import Coordinate, calculate_distance_m
from app.timing.outline import simplify_outline
from dev.synthetic_tracks import DEFAULT_ORIGIN, build_polyline, build_straight_course, build_street_loop


@pytest.mark.parametrize(
    ("course_distance_m", "expected"),
    [
        (800, [0, 800]),
        (2150, [0, 1000, 2150]),
        (2151, [0, 1000, 2000, 2151]),
        (5000, [0, 1000, 2000, 3000, 4000, 5000]),
        (5020, [0, 1000, 2000, 3000, 4000, 5020]),
    ],
)
def test_checkpoints_omit_km_mark_within_150_m_of_finish(course_distance_m, expected):
    assert generate_checkpoint_distances_m(course_distance_m) == expected


def test_checkpoints_are_interpolated_between_sparse_points():
    checkpoints = generate_checkpoints(measure_course(build_straight_course(2500)))

    distances_m = [calculate_distance_m(DEFAULT_ORIGIN, checkpoint) for checkpoint in checkpoints]
    assert distances_m == pytest.approx([0, 1000, 2000, 2500])


def test_position_is_interpolated_across_antimeridian():
    course = measure_course([Coordinate(0, 179.99), Coordinate(0, -179.97)])

    assert find_position(course, course.distance_m / 2) == pytest.approx((0, -179.99))


def test_laps_multiply_course_distance():
    assert measure_course(repeat_laps(build_street_loop(1000), 3)).distance_m == pytest.approx(3000, abs=1)


@pytest.mark.parametrize(("opening_m", "expected"), [(99, True), (101, False)])
def test_loop_ends_within_100_m_of_its_start(opening_m, expected):
    assert is_loop(build_polyline([(0, 0), (500, 0), (0, opening_m)])) is expected


def test_outline_keeps_turn_of_straight_out_and_back():
    points = build_polyline((0, north_m) for north_m in [*range(0, 500, 10), *range(500, 190, -10)])

    assert simplify_outline(points) == build_polyline([(0, 0), (0, 500), (0, 200)])


def test_outline_of_long_zigzag_is_bounded_and_keeps_both_ends():
    points = build_polyline((index % 2 * 50, index) for index in range(4000))

    outline = simplify_outline(points, max_point_count=100)

    assert len(outline) <= 100
    assert (outline[0], outline[-1]) == (points[0], points[-1])
