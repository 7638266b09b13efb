"""Sign-in by emailed code, sessions and account deletion."""
