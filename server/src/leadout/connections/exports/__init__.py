"""Workout encoders, one module per format."""
