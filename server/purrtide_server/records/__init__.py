"""Push and pull of the synced records."""
