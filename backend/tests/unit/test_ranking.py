from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.models.race import Category, Race, RaceStatus
from app.models.registration import RegistrationStatus
from app.models.user import Sex
from app.services.rankings.athlete_search import SearchIndex
from app.services.rankings.checkpoint_ranking import CheckpointRanking
from app.services.rankings.ranking import Athlete, rank_athletes
from app.services.rankings.ranking_cache_entry import calculate_rebuild_interval
from app.services.rankings.ranking_snapshot import build_snapshot
from app.services.results.derivation import Result


def build_athlete(bib, passage_times_s, status=RegistrationStatus.STARTED, is_under_review=False, category_id=None):
    race_time_s = passage_times_s[-1] if status is RegistrationStatus.FINISHED else None
    result = Result(status, race_time_s, is_under_review)
    return Athlete(UUID(int=bib), bib, f"Runner {bib}", Sex.FEMALE, category_id, result, passage_times_s, None)


def build_finisher(bib, race_time_s, **fields):
    return build_athlete(bib, [0, race_time_s], RegistrationStatus.FINISHED, **fields)


def list_bibs(ranking):
    return [athlete.bib for athlete in ranking.athletes]


def list_positions(ranking):
    return [ranking.find_position(athlete) for athlete in ranking.athletes]


def test_equal_times_share_a_position_and_the_next_is_skipped():
    athletes = [build_finisher(4, 1320), build_finisher(3, 1260), build_finisher(2, 1260), build_finisher(1, 1200)]

    assert list_positions(rank_athletes(athletes)) == [1, 2, 2, 4]


def test_athletes_who_share_a_position_are_listed_by_bib():
    assert list_bibs(rank_athletes([build_finisher(9, 1260), build_finisher(2, 1260)])) == [2, 9]


def test_athletes_on_the_course_are_ordered_by_last_checkpoint_then_time():
    athletes = [build_athlete(1, [0, 200]), build_athlete(2, [0, 300, 620]), build_athlete(3, [0, None, 610])]

    assert list_bibs(rank_athletes([*athletes, build_athlete(4, [])])) == [3, 2, 1, 4]


def test_only_the_first_two_sections_have_positions():
    ranking = rank_athletes(
        [
            build_athlete(1, [], RegistrationStatus.REGISTERED),
            build_athlete(2, [], RegistrationStatus.DQ),
            build_athlete(3, [0, 200], RegistrationStatus.DNF),
            build_finisher(4, 600, is_under_review=True),
            build_athlete(5, [0, 300]),
            build_finisher(6, 1500),
        ]
    )

    assert list_bibs(ranking) == [6, 5, 4, 3, 2, 1]
    assert list_positions(ranking) == [1, 2, None, None, None, None]


def test_category_position_counts_only_the_category():
    category_id = uuid4()
    athletes = [
        build_finisher(1, 1200),
        build_finisher(2, 1300, category_id=category_id),
        build_finisher(3, 1400, category_id=category_id),
    ]
    ranking = rank_athletes(athletes)

    assert [ranking.find_category_position(athlete) for athlete in athletes] == [None, 1, 2]


def test_gap_is_measured_at_the_athletes_last_checkpoint():
    leader, follower = build_athlete(1, [0, 240, 480]), build_athlete(2, [0, 300])

    assert CheckpointRanking(rank_athletes([leader, follower])).calculate_gap_s(follower) == 60


def test_result_under_review_sets_no_best_time():
    flagged, winner = build_finisher(1, 400, is_under_review=True), build_finisher(2, 1200)

    assert CheckpointRanking(rank_athletes([flagged, winner])).calculate_gap_s(winner) == 0


def test_overtaking_changes_both_positions():
    athletes = [build_athlete(1, [0, 310, 590]), build_athlete(2, [0, 300, 600])]
    checkpoint_ranking = CheckpointRanking(rank_athletes(athletes))

    assert [checkpoint_ranking.calculate_position_change(athlete) for athlete in athletes] == [1, -1]


def test_checkpoint_missed_by_the_leader_changes_no_position():
    athletes = [build_athlete(1, [0, None, 500]), build_athlete(2, [0, 300, 600])]
    checkpoint_ranking = CheckpointRanking(rank_athletes(athletes))

    assert [checkpoint_ranking.calculate_position_change(athlete) for athlete in athletes] == [0, 0]


PASSAGE_TIMES_S = st.lists(st.integers(0, 5), max_size=3).map(sorted)


@settings(deadline=None, derandomize=True)
@given(stored_times_s=st.lists(PASSAGE_TIMES_S, max_size=8), new_times_s=PASSAGE_TIMES_S, bib=st.integers(0, 9))
def test_position_of_a_newer_result_equals_its_position_after_the_rebuild(stored_times_s, new_times_s, bib):
    athletes = [build_athlete(index, times_s) for index, times_s in enumerate(stored_times_s)]
    snapshot = build_snapshot(Race(), RaceStatus.RUNNING, athletes)
    athlete = build_athlete(bib, new_times_s)

    position = snapshot.find_position(athlete.registration_id, athlete.result, new_times_s)

    assert position == snapshot.replace_athletes([athlete.registration_id], [athlete]).ranking.find_position(athlete)


CATEGORY_IDS = [UUID(int=1), UUID(int=2)]
ATHLETES = st.lists(
    st.builds(build_athlete, st.integers(1, 6), PASSAGE_TIMES_S, category_id=st.sampled_from(CATEGORY_IDS)),
    unique_by=lambda athlete: athlete.bib,
    max_size=5,
)


@settings(deadline=None, derandomize=True)
@given(stored_athletes=ATHLETES, changed_athletes=ATHLETES)
def test_incremental_rebuild_equals_a_full_rebuild(stored_athletes, changed_athletes):
    snapshot = build_snapshot(Race(), RaceStatus.RUNNING, stored_athletes)
    snapshot.ranking.filter_by_category(CATEGORY_IDS[0])
    expected = rank_athletes({athlete.bib: athlete for athlete in stored_athletes + changed_athletes}.values())

    changed_ids = [athlete.registration_id for athlete in changed_athletes]
    ranking = snapshot.replace_athletes(changed_ids, changed_athletes).ranking

    assert ranking.athletes == expected.athletes
    assert ranking.filter_by_category(CATEGORY_IDS[0]).athletes == expected.filter_by_category(CATEGORY_IDS[0]).athletes


TIMED_ATHLETES = st.lists(
    st.builds(
        build_athlete,
        st.integers(1, 6),
        st.lists(st.none() | st.integers(0, 5), max_size=4),
        st.sampled_from([RegistrationStatus.STARTED, RegistrationStatus.DNF]),
        category_id=st.sampled_from(CATEGORY_IDS),
    ),
    unique_by=lambda athlete: athlete.bib,
    max_size=5,
)


def list_checkpoint_figures(checkpoint_ranking, ranking):
    return [
        (checkpoint_ranking.calculate_gap_s(athlete), checkpoint_ranking.calculate_position_change(athlete))
        for athlete in ranking.athletes
    ]


@settings(deadline=None, derandomize=True)
@given(stored_athletes=TIMED_ATHLETES, changed_athletes=TIMED_ATHLETES)
@pytest.mark.parametrize("category_id", [None, CATEGORY_IDS[0]])
def test_incremental_checkpoint_figures_equal_those_of_a_full_rebuild(category_id, stored_athletes, changed_athletes):
    race = Race(categories=[Category(id=CATEGORY_IDS[0], name="Open")])
    snapshot = build_snapshot(race, RaceStatus.RUNNING, stored_athletes)
    list_checkpoint_figures(snapshot.get_checkpoint_ranking(category_id), snapshot.get_ranking(category_id))

    snapshot = snapshot.replace_athletes([athlete.registration_id for athlete in changed_athletes], changed_athletes)

    ranking = snapshot.get_ranking(category_id)
    expected = list_checkpoint_figures(CheckpointRanking(ranking), ranking)
    assert list_checkpoint_figures(snapshot.get_checkpoint_ranking(category_id), ranking) == expected


@pytest.mark.parametrize(
    ("search", "expected_bibs"),
    [("jose", [7]), ("ÁLV jos", [7]), ("o'neil", [27]), ("27", [27]), ("#007", [7]), ("2", []), ("e", [7, 27])],
)
def test_search_matches_parts_of_a_name_or_a_whole_bib(search, expected_bibs):
    assert SearchIndex({7: "José Álvarez", 27: "Nora O’Neil"}).find_bibs(search) == expected_bibs


@pytest.mark.parametrize(
    ("name", "search"),
    [("Søren Holm", "soren"), ("Łukasz Wrona", "lukasz"), ("Nora O’Neil", "oneil"), ("J.P. Ames", "jp")],
)
def test_search_matches_a_name_typed_on_an_english_keyboard(name, search):
    assert SearchIndex({7: name, 8: "Ada Brandt"}).find_bibs(search) == [7]


@pytest.mark.parametrize(("athlete_count", "expected_s"), [(200, 0), (1000, 0.5), (2500, 1.25), (10_000, 1.25)])
def test_rebuild_interval_grows_with_the_race_up_to_a_limit(athlete_count, expected_s):
    assert calculate_rebuild_interval(athlete_count) == timedelta(seconds=expected_s)
