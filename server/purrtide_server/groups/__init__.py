"""Sync groups. A group is the set of devices that share one cloud copy."""
