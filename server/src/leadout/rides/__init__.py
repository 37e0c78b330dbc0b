"""Rides: their recordings, Load, personal bests and Fitness."""
