"""Roster import: file, table, member records, planned changes."""
