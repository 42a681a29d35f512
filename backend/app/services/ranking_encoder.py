"""Encodes each distinct view of a snapshot once, however many clients read it."""

import gzip
import hashlib
from collections.abc import Callable
from functools import cached_property, lru_cache, partial

from app.schemas.base import Schema
from app.schemas.ranking import RankingQuery
from app.services.ranking_snapshot import RankingSnapshot
from app.services.ranking_views import (
    build_athlete_splits,
    build_page,
    build_pinned_row,
    build_public_race,
    build_summary,
)

MAX_CACHED_VIEW_COUNT = 256
GZIP_LEVEL = 5
ETAG_SIZE_BYTES = 12

# The JSON text of each field of a RankingView, by its JSON name.
ViewFields = dict[str, str]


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
        self._encode_page = _memoize_json(partial(build_page, snapshot))
        self._encode_pinned_row = _memoize_json(partial(build_pinned_row, snapshot))
        self._encode_splits = _memoize_json(partial(build_athlete_splits, snapshot))
        self._encode_race = _memoize_json(partial(build_public_race, snapshot))
        self._get_body = lru_cache(MAX_CACHED_VIEW_COUNT)(EncodedBody)

    def encode_view_fields(self, query: RankingQuery) -> ViewFields:
        """Fields are encoded separately, so that views with different pinned bibs share a page."""
        return {
            "summary": self._encode_summary(),
            "page": self._encode_page(query.category_id, query.search, query.offset, query.limit),
            "pinnedRow": self._encode_pinned_row(query.category_id, query.pinned_bib),
        }

    def encode_view(self, query: RankingQuery) -> EncodedBody:
        return self._get_body(join_fields(self.encode_view_fields(query)))

    def encode_splits(self, bib: int) -> EncodedBody:
        return self._get_body(self._encode_splits(bib))

    def encode_race(self) -> EncodedBody:
        return self._get_body(self._encode_race())


def join_fields(fields: ViewFields) -> str:
    return "{" + ",".join(f'"{name}":{json_text}' for name, json_text in fields.items()) + "}"


def _memoize_json(build_schema: Callable[..., Schema | None]) -> Callable[..., str]:
    @lru_cache(MAX_CACHED_VIEW_COUNT)
    def encode_schema(*arguments: object) -> str:
        schema = build_schema(*arguments)
        return "null" if schema is None else schema.model_dump_json()

    return encode_schema
