"""Single-use codes with which a device joins a group."""
