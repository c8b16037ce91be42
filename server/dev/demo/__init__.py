"""Demo data for the development server."""

from dev.demo.seed import seed_demo_data

__all__ = ["seed_demo_data"]
