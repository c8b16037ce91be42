"""Protocols of the external services, and their production adapters."""
