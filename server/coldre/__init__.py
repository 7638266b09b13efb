"""Coldre's API and club console."""
