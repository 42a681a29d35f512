"""Runs an application factory under uvicorn, with the options that a race in progress needs."""

import gc
import resource
import sys

import uvicorn

# Longer than the 10 s upload interval, so that a phone keeps its connection.
KEEP_ALIVE_TIMEOUT_S = 75
SHUTDOWN_TIMEOUT_S = 5
# Ranking sockets only push, so a client has nothing large to send.
MAX_SOCKET_MESSAGE_BYTES = 1024
OPEN_FILE_LIMIT = 65_536
# With the default thresholds, collections dominate upload latency.
GC_THRESHOLDS = (50_000, 20, 100)
# While a thread computes, the event loop waits this long for the GIL after each system call. The default is 5 ms.
THREAD_SWITCH_INTERVAL_S = 0.0005


def run_server(factory_path: str, host: str, port: int, worker_count: int = 1) -> None:
    """factory_path has the form "module:function". Each worker process imports it and calls it."""
    raise_open_file_limit()
    uvicorn.run(
        factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        # Per-socket compression would compress each broadcast once for every spectator.
        ws_per_message_deflate=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Request lines hold join codes and search text. uvicorn logs those of sockets at level INFO.
        access_log=False,
        log_level="warning",
        # uvicorn's own handlers would bypass the formatter of the root logger.
        log_config=None,
    )


def raise_open_file_limit() -> None:
    """Every phone and spectator holds a socket, and the usual soft limit is 1,024. Child processes inherit it."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    allowed_limit = OPEN_FILE_LIMIT if hard_limit == resource.RLIM_INFINITY else min(OPEN_FILE_LIMIT, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, allowed_limit), hard_limit))


def tune_interpreter() -> None:
    """Call once per worker after imports."""
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_S)
