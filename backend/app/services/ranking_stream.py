"""The messages of a ranking socket. docs/ranking.md describes the protocol."""

from collections.abc import AsyncIterator
from functools import lru_cache

from pydantic_core import from_json, to_json

from app.schemas.ranking import RankingQuery
from app.services.ranking_access import load_public_ranking
from app.services.ranking_cache import RankingCache
from app.services.ranking_encoder import MAX_CACHED_VIEW_COUNT, ViewFields, join_fields

HEARTBEAT_INTERVAL_S = 10


async def stream_view_messages(cache: RankingCache, slug: str, query: RankingQuery) -> AsyncIterator[str]:
    """Yield the whole RankingView, then its changes after each rebuild. "{}" is a heartbeat.

    Nothing is queued: a consumer that was slow gets the newest snapshot next.
    """
    encoder = await load_public_ranking(cache, slug)
    race_id = encoder.snapshot.race.id
    fields = encoder.encode_view_fields(query)
    yield join_fields(fields)
    while True:
        await cache.wait_for_change(encoder, HEARTBEAT_INTERVAL_S)
        encoder = await cache.get_encoder(race_id)
        sent_fields, fields = fields, encoder.encode_view_fields(query)
        yield _encode_changes(sent_fields, fields)


def _encode_changes(sent_fields: ViewFields, fields: ViewFields) -> str:
    changed_fields = {name: json_text for name, json_text in fields.items() if json_text != sent_fields[name]}
    if "page" in changed_fields:
        changed_fields["page"] = _replace_unchanged_rows(sent_fields["page"], fields["page"])
    return join_fields(changed_fields)


@lru_cache(MAX_CACHED_VIEW_COUNT)
def _replace_unchanged_rows(sent_page_text: str, page_text: str) -> str:
    """Replace each row that the client already has by its bib. Sockets that follow the same page share the result."""
    sent_rows = {row["bib"]: row for row in from_json(sent_page_text)["rows"]}
    page = from_json(page_text)
    page["rows"] = [row["bib"] if row == sent_rows.get(row["bib"]) else row for row in page["rows"]]
    return to_json(page).decode()
