"""Normalizes the text that users type, for storage and for search."""

import re
import unicodedata

# Zero-width spaces, and the direction controls that reorder neighboring text. Emoji and Persian need the joiners.
REMOVED_FORMAT_PATTERN = re.compile(r"[\u200b\u2060\ufeff\u202a-\u202e\u2066-\u2069]")
# Punctuation that a search ignores, then the letters that Unicode does not decompose.
FOLDING_TABLE = str.maketrans(
    {"'": "", "’": "", ".": "", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "\u0131": "i"}
)


def normalize_text(text: str) -> str:
    """Make pasted text equal typed text. Text without a visible character becomes empty."""
    words = unicodedata.normalize("NFC", REMOVED_FORMAT_PATTERN.sub("", text)).split()
    return " ".join(word for word in words if any(unicodedata.category(character) != "Cf" for character in word))


def fold_text(text: str) -> str:
    """Remove case, accents, apostrophes and periods, so that "jose" finds "José"."""
    folded = unicodedata.normalize("NFKD", text).casefold().translate(FOLDING_TABLE)
    if folded.isascii():
        return folded
    return "".join(character for character in folded if not unicodedata.combining(character))
