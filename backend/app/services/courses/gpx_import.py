"""Imports a GPX file in a subprocess, because parsing 20 MB would block the event loop for seconds."""

import asyncio
import json
import sys
from asyncio.subprocess import PIPE
from dataclasses import dataclass
from pathlib import Path

from app.services.courses.gpx_parsing import GpxErrorCause, InvalidGpxError, validate_gpx_size
from app.timing.geo import Coordinate

IMPORT_TIMEOUT_S = 60
WORKER_MODULE = "app.services.courses.gpx_worker"
BACKEND_DIRECTORY = Path(__file__).parents[3]

# One file at a time bounds the CPU and memory that imports take from a race in progress.
_import_lock = asyncio.Lock()


@dataclass(frozen=True, slots=True)
class ImportedCourse:
    points: list[Coordinate]
    outline: list[Coordinate]


async def import_gpx(data: bytes, timeout_s: int = IMPORT_TIMEOUT_S) -> ImportedCourse:
    """Return the course in data. Raises InvalidGpxError."""
    validate_gpx_size(len(data))
    async with _import_lock:
        output = json.loads(await _run_worker(data, timeout_s))
    if "cause" in output:
        raise InvalidGpxError(GpxErrorCause(output["cause"]), output["message"], output["value"], output["limit"])
    return ImportedCourse(
        points=[Coordinate(lat, lon) for lat, lon in output["points"]],
        outline=[Coordinate(lat, lon) for lat, lon in output["outline"]],
    )


async def _run_worker(data: bytes, timeout_s: int) -> bytes:
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", WORKER_MODULE, stdin=PIPE, stdout=PIPE, cwd=BACKEND_DIRECTORY
    )
    try:
        output, _ = await asyncio.wait_for(process.communicate(data), timeout_s)
    except TimeoutError as error:
        message = f"parsing exceeded the timeout of {timeout_s} s"
        raise InvalidGpxError(GpxErrorCause.TIMEOUT, message, limit=timeout_s) from error
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    if process.returncode != 0:
        raise RuntimeError(f"{WORKER_MODULE} exited with status {process.returncode}")
    return output
