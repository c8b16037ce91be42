"""Tests of the production processes. They need PostgreSQL, its client tools, Redis and git."""
