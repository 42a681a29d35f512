"""Finds athletes by name or bib."""

import unicodedata
from functools import lru_cache, partial

MAX_CACHED_SEARCH_COUNT = 1024


def fold_text(text: str) -> str:
    """Remove case and accents, so that "jose" finds "José". Phones type a curly apostrophe."""
    characters = unicodedata.normalize("NFKD", text.casefold().replace("’", "'"))
    return "".join(character for character in characters if not unicodedata.combining(character))


def _match_bibs(folded_names_by_bib: dict[int, str], search: str) -> list[int]:
    bibs = list(folded_names_by_bib)
    for term in set(fold_text(search).split()):
        bib_text = term.lstrip("#0")
        bibs = [bib for bib in bibs if term in folded_names_by_bib[bib] or str(bib) == bib_text]
    return bibs


class SearchIndex:
    """Every word of a search must be part of the name or equal the bib.

    A passage changes no name, so snapshots share one index and its cached matches.
    """

    def __init__(self, names_by_bib: dict[int, str]) -> None:
        self.names_by_bib = names_by_bib
        folded_names_by_bib = {bib: fold_text(name) for bib, name in names_by_bib.items()}
        self.find_bibs = lru_cache(MAX_CACHED_SEARCH_COUNT)(partial(_match_bibs, folded_names_by_bib))
