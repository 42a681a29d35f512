"""Finds athletes by name or bib."""

from collections.abc import Iterable
from functools import cached_property

from app.core.text import fold_text
from app.services.rankings.ranking import Athlete

MAX_CACHED_SEARCH_COUNT = 1024


def map_names_by_bib(athletes: Iterable[Athlete]) -> dict[int, str]:
    return {athlete.bib: athlete.name for athlete in athletes}


class SearchIndex:
    """A passage changes no name, so consecutive snapshots share one index and its cached matches."""

    def __init__(self, names_by_bib: dict[int, str]) -> None:
        self._names_by_bib = names_by_bib
        self._bibs_by_search: dict[str, list[int]] = {}

    @cached_property
    def _folded_names_by_bib(self) -> dict[int, str]:
        return {bib: fold_text(name) for bib, name in self._names_by_bib.items()}

    def find_bibs(self, search: str) -> list[int]:
        """Every word of `search` must be part of the name or equal the bib."""
        if search not in self._bibs_by_search:
            if len(self._bibs_by_search) >= MAX_CACHED_SEARCH_COUNT:
                self._bibs_by_search.clear()
            self._bibs_by_search[search] = self._match_bibs(search)
        return self._bibs_by_search[search]

    def _match_bibs(self, search: str) -> list[int]:
        matches = self._folded_names_by_bib
        for term in set(fold_text(search).split()):
            digits = term.removeprefix("#")
            searched_bib = int(digits) if digits.isdecimal() else None
            matches = {bib: name for bib, name in matches.items() if term in name or bib == searched_bib}
        return list(matches)
