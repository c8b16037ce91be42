"""Settings, database, HTTP and task plumbing that knows nothing about the domains."""
