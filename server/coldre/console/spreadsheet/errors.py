"""Failures of an import. Their messages are translated and shown to staff."""

from dataclasses import dataclass


class SpreadsheetError(ValueError):
    """The file as a whole cannot be imported."""


class CellError(ValueError):
    """One cell holds an invalid value."""


@dataclass(frozen=True, slots=True)
class RowError:
    row_number: int
    field: str | None
    value: object
    message: str
