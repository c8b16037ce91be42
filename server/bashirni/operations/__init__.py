"""Health checks, metrics, and the pruning of rows that no domain reads again."""
