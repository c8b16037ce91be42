"""Saved searches and their criteria."""
