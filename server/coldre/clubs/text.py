"""Normalized forms of text, for storing, searching, sorting and matching."""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\u200b\u200e\u200f\ufeff]")
_NON_ALPHANUMERIC = re.compile(r"[\W_]")


def normalize_multiline(text: str | None) -> str:
    """Return typed or pasted `text` in NFC, with plain apostrophes and no invisible characters."""
    visible_text = _INVISIBLE_CHARACTERS.sub("", text or "").replace("\u2019", "'")
    return unicodedata.normalize("NFC", visible_text).strip()


def normalize_single_line(text: str | None) -> str:
    return " ".join(normalize_multiline(text).split())


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    return _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).casefold()


def normalize_serial(serial: str) -> str:
    """Return the key under which "ab-012" and "AB 012" are the same serial."""
    return _NON_ALPHANUMERIC.sub("", fold_text(serial))
