"""HTTP clients of the platforms. They know nothing of the database."""
