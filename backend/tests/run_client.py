"""Sends one run through the API, along the course of the create_race fixture."""

from datetime import timedelta
from uuid import uuid4

from app.services.runs.track_storage import load_batches, unpack_points
from tests.factories import WINDOW_START, locate_on_course

# At this speed a point falls every 4 m, so a checkpoint's 30 m radius is entered 28 m and 7 s before its center.
SPEED_MPS = 4
FINISH_PASSAGE_TIMES_S = [0, 243, 493, 743, 993, 1243]


def convert_offset(offset_s, started_at=WINDOW_START):
    return round((started_at.timestamp() + offset_s) * 1000)


def build_points(end_m, *, start_m=0, start_s=0, speed_mps=SPEED_MPS, started_at=WINDOW_START, **fields):
    """Return one point per second from start_m to end_m, both included."""
    points = []
    for index in range(round((end_m - start_m) / speed_mps) + 1):
        lat, lon = locate_on_course(start_m + index * speed_mps)
        time_ms = convert_offset(start_s + index, started_at)
        points.append({"t": time_ms, "lat": lat, "lon": lon, "accuracyM": 5} | fields)
    return points


def build_pause(start_s, end_s):
    return {"startMs": convert_offset(start_s), "endMs": None if end_s is None else convert_offset(end_s)}


def get_error(response):
    return response.status_code, response.json().get("code")


async def load_points(db, run_id):
    return unpack_points(await load_batches(db, run_id))


class RunClient:
    def __init__(self, client, user, race=None, started_at=WINDOW_START):
        self.id = str(uuid4())
        self.client = client
        self.user = user
        self.race = race
        self.started_at = started_at

    async def send_request(self, method, path, body=None):
        return await self.client.request(method, path, json=body, headers=self.user.auth_headers)

    async def create_run(self, **fields):
        body = {"id": self.id, "kind": "free", "startedAt": self.started_at.isoformat(), "utcOffsetMinutes": 0}
        if self.race:
            body |= {"kind": "race", "raceId": str(self.race.id)}
        return await self.send_request("POST", "/runs", body | fields)

    async def upload_points(self, points, first_point_index=0, pauses=()):
        body = {"firstPointIndex": first_point_index, "points": points, "pauseIntervals": pauses}
        return await self.send_request("POST", f"/runs/{self.id}/points", body)

    async def upload_track(self, distance_m, **fields):
        """Upload every point from the start to distance_m, and return the last response."""
        points = build_points(distance_m, started_at=self.started_at, **fields)
        for index in range(0, len(points), 1000):
            response = await self.upload_points(points[index : index + 1000], index)
            response.raise_for_status()
        return response

    async def finish_run(self, point_count, elapsed_s, pauses=()):
        ended_at = self.started_at + timedelta(seconds=elapsed_s)
        body = {"endedAt": ended_at.isoformat(), "pointCount": point_count, "pauseIntervals": pauses}
        return await self.send_request("POST", f"/runs/{self.id}/finish", body)

    async def complete_run(self, distance_m, **fields):
        """Upload the track up to distance_m, and end the run at its last point."""
        point_count = (await self.upload_track(distance_m, **fields)).json()["nextPointIndex"]
        return (await self.finish_run(point_count, elapsed_s=point_count - 1)).raise_for_status()

    async def submit_run(self, race, **fields):
        return await self.send_request("POST", f"/runs/{self.id}/submit", {"raceId": str(race.id)} | fields)

    async def discard_run(self):
        return await self.send_request("DELETE", f"/runs/{self.id}")

    async def get_detail(self):
        return (await self.send_request("GET", f"/runs/{self.id}")).json()
