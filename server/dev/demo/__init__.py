"""Demo data for the development server."""

from flask import Flask


def seed_demo_data(app: Flask) -> None:
    """Fill a database that has no users."""
