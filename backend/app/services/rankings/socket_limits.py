"""Bounds the ranking sockets of one worker. A client that is refused polls instead."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager

MAX_SOCKET_COUNT = 2000
# Spectators at a venue share its Wi-Fi address.
MAX_SOCKET_COUNT_PER_ADDRESS = 250


class SocketCounter:
    def __init__(self) -> None:
        self._counts_by_address: Counter[str] = Counter()

    def has_capacity(self, ip_address: str) -> bool:
        counts = self._counts_by_address
        return counts[ip_address] < MAX_SOCKET_COUNT_PER_ADDRESS and counts.total() < MAX_SOCKET_COUNT

    @contextmanager
    def count_socket(self, ip_address: str) -> Iterator[None]:
        self._counts_by_address[ip_address] += 1
        try:
            yield
        finally:
            self._counts_by_address[ip_address] -= 1
            if self._counts_by_address[ip_address] == 0:
                del self._counts_by_address[ip_address]
