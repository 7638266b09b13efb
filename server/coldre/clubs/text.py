"""Normalized forms of text, for searching, sorting and matching."""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_NON_ALPHANUMERIC = re.compile(r"[\W_]")


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    return _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).casefold()


def normalize_serial(serial: str) -> str:
    """Return the key under which "ab-012" and "AB 012" are the same serial."""
    return _NON_ALPHANUMERIC.sub("", fold_text(serial))
