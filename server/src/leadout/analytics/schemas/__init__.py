"""Response bodies of the analytics routes."""
