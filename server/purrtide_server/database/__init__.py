"""The PostgreSQL engine, per-request transactions and database preparation."""
