"""Request and response bodies of the ride and Fitness routes."""
