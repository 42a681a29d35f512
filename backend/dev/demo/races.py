"""Demo races that are upcoming, closed, virtual or a draft."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from app.models.race import RaceMode
from app.schemas.race import AthleteDetails, RaceDetail
from app.schemas.race_editing import CourseLaps, RaceBasics
from app.timing.geo import Coordinate
from dev.demo.api import DemoApi, DemoUser
from dev.demo.runs import plan_run, upload_due_points
from dev.demo.users import DemoUsers
from dev.synthetic_tracks import build_gpx, build_street_loop

CYCLIST_PACE_FACTOR = 0.38


@dataclass(frozen=True)
class RacePlan:
    name: str
    path: list[Coordinate]
    window_start: datetime
    window_duration: timedelta = timedelta(minutes=30)
    mode: RaceMode = RaceMode.LIVE
    lap_count: int = 1


async def create_draft(api: DemoApi, organizer: DemoUser, plan: RacePlan) -> RaceDetail:
    window_end = plan.window_start + plan.window_duration
    basics = RaceBasics(
        name=plan.name,
        mode=plan.mode,
        date=plan.window_start.date(),
        start_time=f"{plan.window_start:%H:%M}",
        end_date=window_end.date(),
        end_time=f"{window_end:%H:%M}",
        time_zone=str(plan.window_start.tzinfo),
    )
    race = RaceDetail.model_validate(await api.send_request(organizer, "POST", "/races", basics))
    await api.send_request(organizer, "POST", f"/races/{race.id}/gpx", gpx=build_gpx(plan.path))
    if plan.lap_count > 1:
        await api.send_request(organizer, "PUT", f"/races/{race.id}/laps", CourseLaps(lap_count=plan.lap_count))
    return race


async def create_race(api: DemoApi, organizer: DemoUser, plan: RacePlan, athletes: list[DemoUser]) -> RaceDetail:
    race = await create_draft(api, organizer, plan)
    await api.send_request(organizer, "POST", f"/races/{race.id}/publish")
    for athlete in athletes:
        details = AthleteDetails(birth_date=athlete.birth_date, sex=athlete.sex)
        await api.send_request(athlete, "POST", f"/races/{race.id}/register", details)
    return race


async def seed_upcoming_races(api: DemoApi, users: DemoUsers, midnight: datetime) -> None:
    fun_run = RacePlan(
        "St. Anne’s Park Run", build_street_loop(1670, seed=4), midnight + timedelta(days=8, hours=9), lap_count=3
    )
    await create_race(api, users.organizer, fun_run, users.athletes[:26])
    half_marathon = RacePlan(
        "Three Bridges Half", build_street_loop(21_100, seed=9), midnight + timedelta(days=15, hours=8)
    )
    await create_race(api, users.organizer, half_marathon, users.athletes[20:])
    draft = RacePlan("Mill Road Company 8K", build_street_loop(8005, seed=6), midnight + timedelta(days=40, hours=18))
    await create_draft(api, users.organizer, draft)


async def seed_closed_race(api: DemoApi, users: DemoUsers, midnight: datetime) -> None:
    """Besides finishers, it has one athlete under review, one dnf and one who did not start."""
    plan = RacePlan("Orchard Lane 6K", build_street_loop(6005, seed=2), midnight + timedelta(days=-5, hours=9))
    api.clock.fixed_time = plan.window_start - timedelta(days=7)
    race = await create_race(api, users.organizer, plan, [*users.athletes, users.runner])

    api.clock.fixed_time = plan.window_start + timedelta(hours=2)
    _non_starter, non_finisher, cyclist, *finishers = sorted(users.athletes, key=lambda user: -user.pace_s_per_km)
    runs = [plan_run(user, plan.path, plan.window_start, race.id) for user in [*finishers, users.runner]]
    runs.append(plan_run(non_finisher, plan.path[: len(plan.path) // 2], plan.window_start, race.id))
    runs.append(plan_run(cyclist, plan.path, plan.window_start, race.id, CYCLIST_PACE_FACTOR))
    for run in runs:
        await upload_due_points(api, run)
    api.clock.fixed_time = None


async def seed_virtual_race(api: DemoApi, users: DemoUsers, midnight: datetime) -> None:
    window_start = midnight - timedelta(days=3)
    path = build_street_loop(10_005, seed=5)
    plan = RacePlan("Anywhere 10K", path, window_start, timedelta(days=14, minutes=-1), RaceMode.VIRTUAL)
    race = await create_race(api, users.organizer, plan, [*users.athletes[:14], users.runner])
    for index, athlete in enumerate(users.athletes[:9]):
        started_at = window_start + timedelta(hours=7 * (index + 1))
        await upload_due_points(
            api, plan_run(athlete, build_street_loop(10_200, seed=index), started_at, race.id, 1.05)
        )
