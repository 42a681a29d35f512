"""Fixtures that insert rows. Keyword arguments override model fields."""

import itertools
from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from app.models.race import Category, CategorySex, Checkpoint, Course, Race, RaceMode
from app.models.registration import Registration
from app.models.run import Run, RunKind, RunSource, RunState
from app.models.user import Sex, User
from app.services.accounts.sessions import create_session
from app.services.join_codes import generate_join_code

WINDOW_START = datetime(2026, 10, 10, 8, 0, tzinfo=UTC)
WINDOW_END = datetime(2026, 10, 10, 10, 0, tzinfo=UTC)
METERS_PER_DEGREE_OF_LATITUDE = 111_194.9266


def locate_on_course(distance_m):
    """Return [lat, lon] on the course of create_race, which leads due north."""
    return [52 + distance_m / METERS_PER_DEGREE_OF_LATITUDE, 5.0]


def build_checkpoint(order):
    lat, lon = locate_on_course(order * 1000)
    return Checkpoint(order=order, distance_from_start_m=order * 1000, lat=lat, lon=lon, radius_m=30)


def build_categories():
    return [
        Category(order=0, name="F 18–29", sex=CategorySex.FEMALE, min_age=18, max_age=29),
        Category(order=1, name="F 30–44", sex=CategorySex.FEMALE, min_age=30, max_age=44),
        Category(order=2, name="M 18–29", sex=CategorySex.MALE, min_age=18, max_age=29),
        Category(order=3, name="M 30–44", sex=CategorySex.MALE, min_age=30, max_age=44),
    ]


@pytest.fixture
def insert_row(context):
    async def insert_row(row):
        async with context.session_factory.begin() as db:
            db.add(row)
        return row

    return insert_row


@pytest.fixture
def create_user(context, clock):
    """The user has given consent, and carries `auth_headers` for requests."""
    numbers = itertools.count(1)

    async def create_user(**fields):
        number = next(numbers)
        defaults = {
            "display_name": f"Runner {number}",
            "email": f"runner{number}@example.com",
            "consent_at": clock.now - timedelta(days=365),
            "created_at": clock.now - timedelta(days=365),
        }
        user = User(**defaults | fields)
        async with context.session_factory.begin() as db:
            db.add(user)
            await db.flush()
            session = await create_session(db, user, context.settings, clock.now)
        user.auth_headers = {"Authorization": f"Bearer {session.token}"}
        return user

    return create_user


@pytest.fixture
def create_race(insert_row, create_user):
    """A published live 5 km race with 6 checkpoints and an open window. It carries its `organizer`."""

    async def create_race(organizer=None, **fields):
        organizer = organizer or await create_user()
        points = [locate_on_course(0), locate_on_course(5000)]
        defaults = {
            "organizer_id": organizer.id,
            "name": "Canal 5K",
            "date": date(2026, 10, 10),
            "time_zone": "UTC",
            "window_start": WINDOW_START,
            "window_end": WINDOW_END,
            "mode": RaceMode.LIVE,
            "course_distance_m": 5000,
            "public_slug": f"canal-5k-{uuid4().hex[:8]}",
            "join_code": generate_join_code(),
            "published_at": WINDOW_START - timedelta(days=30),
            "course": Course(file_name="canal.gpx", point_count=2, points=points, outline=points),
            "checkpoints": [build_checkpoint(order) for order in range(6)],
            "categories": build_categories(),
        }
        race = await insert_row(Race(**defaults | fields))
        race.organizer = organizer
        return race

    return create_race


@pytest.fixture
def create_run(insert_row):
    """A finished free run of 5 km in 25 minutes, without a track."""

    async def create_run(user, started_at=WINDOW_START, moving_time_s=1500, **fields):
        defaults = {
            "id": uuid4(),
            "kind": RunKind.FREE,
            "source": RunSource.PHONE,
            "state": RunState.FINISHED,
            "ended_at": started_at + timedelta(seconds=moving_time_s),
            "utc_offset_minutes": 0,
            "distance_m": 5000,
        }
        run = Run(user_id=user.id, started_at=started_at, moving_time_s=moving_time_s, **defaults | fields)
        return await insert_row(run)

    return create_run


@pytest.fixture
def create_registration(context, clock, create_user, create_run):
    """Take the next bib, in the race's first category. The registration carries its `user`.

    `passage_times_s` attaches a recording run, which has finished if it lists every checkpoint.
    `run_fields` overrides that run's fields.
    """

    async def create_registration(race, user=None, passage_times_s=None, run_fields=None, **fields):
        user = user or await create_user()
        defaults = {
            "birth_date": date(2000, 1, 1),
            "sex": Sex.FEMALE,
            "category_id": race.categories[0].id if race.categories else None,
            "created_at": clock.now,
        }
        if passage_times_s is not None:
            run_defaults = {
                "kind": RunKind.RACE,
                "race_id": race.id,
                "state": RunState.RECORDING,
                "ended_at": None,
                "passage_times_s": passage_times_s,
                "race_time_s": passage_times_s[-1] if len(passage_times_s) == len(race.checkpoints) else None,
            }
            defaults["run_id"] = (await create_run(user, **run_defaults | (run_fields or {}))).id
        async with context.session_factory.begin() as db:
            stored_race = await db.get_one(Race, race.id)
            registration = Registration(race_id=race.id, user_id=user.id, bib=stored_race.next_bib, **defaults | fields)
            stored_race.next_bib += 1
            db.add(registration)
        registration.user = user
        return registration

    return create_registration
