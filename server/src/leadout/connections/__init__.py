"""Connections to Strava, Garmin Connect and Wahoo, and exports for riders who use none."""
