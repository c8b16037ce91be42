"""Ads: their lifecycle, visibility, lists, views and contacts."""
