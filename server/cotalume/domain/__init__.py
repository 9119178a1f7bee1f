"""Business rules as pure functions and values."""
