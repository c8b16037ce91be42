"""The ads that a user has saved."""
