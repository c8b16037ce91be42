"""The terms, the privacy policy and account deletion on the web."""
