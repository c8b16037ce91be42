"""The matching rule, and the search results that it gives."""
