"""Reports from users, and the operator's commands."""
