"""The messages of a ranking socket. docs/ranking.md describes the protocol."""

from collections.abc import AsyncIterator
from functools import lru_cache

from app.schemas.ranking import RankingQuery
from app.services.rankings.ranking_access import load_public_ranking
from app.services.rankings.ranking_cache import RankingCache
from app.services.rankings.ranking_encoder import MAX_CACHED_VIEW_COUNT, View, encode_page, join_fields
from app.services.rankings.ranking_pages import Page

HEARTBEAT_INTERVAL_S = 10


async def stream_view_messages(cache: RankingCache, slug: str, query: RankingQuery) -> AsyncIterator[str]:
    """Yield the whole RankingView, then its changes after each rebuild. "{}" is a heartbeat.

    Nothing is queued: a consumer that was slow gets the newest snapshot next.
    """
    encoder = await load_public_ranking(cache, slug)
    race_id = encoder.snapshot.race.id
    view = encoder.get_view(query)
    yield view.encode_json()
    while True:
        await cache.wait_for_change(encoder, HEARTBEAT_INTERVAL_S)
        encoder = await cache.get_encoder(race_id)
        sent_view, view = view, encoder.get_view(query)
        yield _encode_changes(sent_view, view)


def _encode_changes(sent_view: View, view: View) -> str:
    changed_fields = {}
    if view.summary_json != sent_view.summary_json:
        changed_fields["summary"] = view.summary_json
    if page_json := _encode_page_changes(sent_view.page, view.page):
        changed_fields["page"] = page_json
    if view.pinned_row_json != sent_view.pinned_row_json:
        changed_fields["pinnedRow"] = view.pinned_row_json
    return join_fields(changed_fields)


@lru_cache(MAX_CACHED_VIEW_COUNT)
def _encode_page_changes(sent_page: Page, page: Page) -> str | None:
    """Replace each row that the client already has by its bib. Sockets that follow the same page share the result."""
    if page.header_fields == sent_page.header_fields and page.rows == sent_page.rows:
        return None
    sent_rows = {row["bib"]: row for row in sent_page.rows}
    return encode_page(page, [row["bib"] if row == sent_rows.get(row["bib"]) else row for row in page.rows])
