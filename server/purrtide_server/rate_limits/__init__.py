"""Per-address rate limits for the endpoints that take no token."""
