"""Anonymous installs: registration, tokens, authentication and unlinking."""
