"""Generates a season: selects workouts, lays out and sizes each week, and solves tapers."""
