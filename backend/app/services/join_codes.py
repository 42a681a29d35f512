"""The codes that lead to a race or a challenge."""

import secrets
import unicodedata
from typing import Protocol

JOIN_CODE_LENGTH = 6
# No 0, 1, I, L or O: they are confused when read from a poster.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


class GuessQuota(Protocol):
    """Limits the codes that one caller may try without a match."""

    def is_exhausted(self) -> bool: ...

    def raise_if_exhausted(self) -> None: ...

    def record_hit(self) -> None: ...


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def normalize_join_code(text: str) -> str:
    """Accept any case or character width, and any spaces or punctuation between the characters."""
    return "".join(character for character in unicodedata.normalize("NFKC", text).upper() if character.isalnum())


def parse_join_code(text: str) -> str | None:
    """Return the normalized code, or None if generate_join_code cannot have produced it."""
    code = normalize_join_code(text)
    is_valid = len(code) == JOIN_CODE_LENGTH and all(character in JOIN_CODE_ALPHABET for character in code)
    return code if is_valid else None
