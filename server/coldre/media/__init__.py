"""Attachment files in S3-compatible storage."""
