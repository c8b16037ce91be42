"""Sign-in, sessions, profiles, blocks, bans and rate limits."""
