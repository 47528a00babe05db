"""The sync and statistics server of the Purrtide app."""
