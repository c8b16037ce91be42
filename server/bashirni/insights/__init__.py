"""Ad statistics, demand and price guidance."""
