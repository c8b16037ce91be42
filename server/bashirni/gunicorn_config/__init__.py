"""Modules for `gunicorn --config python:MODULE`. A command-line option overrides its setting."""
