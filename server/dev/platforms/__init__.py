"""Local servers that speak the protocols of Strava, Garmin Connect and Wahoo."""
