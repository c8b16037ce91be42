"""Demo data for the development server."""
