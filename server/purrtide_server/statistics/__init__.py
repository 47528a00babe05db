"""Anonymous usage statistics, stored as daily totals."""
