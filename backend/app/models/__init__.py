"""Importing this package registers every table on Base.metadata."""

from app.models import challenge, payment, race, registration, run, user

__all__ = ["challenge", "payment", "race", "registration", "run", "user"]
