"""Public web pages of ads, and the app-link files."""
