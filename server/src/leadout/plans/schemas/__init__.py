"""Request and response bodies of the plan routes."""
