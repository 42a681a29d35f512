"""The codes that lead to a race or a challenge."""

import secrets

JOIN_CODE_LENGTH = 6
# No 0, 1, I, L or O: they are confused when read from a poster.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def normalize_join_code(text: str) -> str:
    """Accept any case, and any spaces or punctuation between the characters."""
    return "".join(character for character in text.upper() if character.isalnum())
