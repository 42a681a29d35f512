"""Encodes each distinct view of a snapshot once, however many clients read it."""

import gzip
import hashlib
from collections.abc import Callable, Sequence
from functools import cached_property, lru_cache, partial
from typing import NamedTuple

from pydantic_core import to_json

from app.db.base import JsonObject
from app.schemas.ranking import RankingQuery
from app.services.rankings.ranking_pages import Page, build_page, build_pinned_row
from app.services.rankings.ranking_snapshot import RankingSnapshot
from app.services.rankings.ranking_views import build_athlete_splits, build_public_race, build_summary

MAX_CACHED_VIEW_COUNT = 256
GZIP_LEVEL = 5
ETAG_SIZE_BYTES = 12


class View(NamedTuple):
    """The fields of a RankingView, cached separately so that views with different pinned bibs share a page."""

    summary_json: str
    page: Page
    pinned_row_json: str

    def encode_json(self) -> str:
        page_json = encode_page(self.page, self.page.rows)
        return join_fields({"summary": self.summary_json, "page": page_json, "pinnedRow": self.pinned_row_json})


class EncodedBody:
    def __init__(self, json_text: str) -> None:
        self.json_bytes = json_text.encode()
        # A content hash is the same on every worker. It is weak, because it also stands for gzip_bytes.
        self.etag = f'W/"{hashlib.blake2b(self.json_bytes, digest_size=ETAG_SIZE_BYTES).hexdigest()}"'

    @cached_property
    def gzip_bytes(self) -> bytes:
        return gzip.compress(self.json_bytes, GZIP_LEVEL)


class RankingEncoder:
    def __init__(self, snapshot: RankingSnapshot) -> None:
        self.snapshot = snapshot
        # No cache refers back to the encoder, so a replaced snapshot is freed without the garbage collector.
        self._encode_summary = _memoize_json(partial(build_summary, snapshot))
        self._get_page = lru_cache(MAX_CACHED_VIEW_COUNT)(partial(build_page, snapshot))
        self._encode_pinned_row = _memoize_json(partial(build_pinned_row, snapshot))
        self._encode_splits = _memoize_json(partial(build_athlete_splits, snapshot))
        self._encode_race = _memoize_json(partial(build_public_race, snapshot))
        self._get_body = lru_cache(MAX_CACHED_VIEW_COUNT)(EncodedBody)

    def get_view(self, query: RankingQuery) -> View:
        return View(
            summary_json=self._encode_summary(),
            page=self._get_page(query.category_id, query.search, query.offset, query.limit),
            pinned_row_json=self._encode_pinned_row(query.category_id, query.pinned_bib),
        )

    def encode_view(self, query: RankingQuery) -> EncodedBody:
        return self._get_body(self.get_view(query).encode_json())

    def encode_splits(self, bib: int) -> EncodedBody:
        return self._get_body(self._encode_splits(bib))

    def encode_race(self) -> EncodedBody:
        return self._get_body(self._encode_race())


def encode_page(page: Page, rows: Sequence[JsonObject | int]) -> str:
    return to_json({**page.header_fields, "rows": rows}).decode()


def join_fields(fields: dict[str, str]) -> str:
    """Return a JSON object. The values of `fields` are JSON text."""
    return "{" + ",".join(f'"{name}":{json_text}' for name, json_text in fields.items()) + "}"


def _memoize_json(build_value: Callable[..., object]) -> Callable[..., str]:
    @lru_cache(MAX_CACHED_VIEW_COUNT)
    def encode_value(*arguments: object) -> str:
        return to_json(build_value(*arguments)).decode()

    return encode_value
