"""Sign-in, profile, thresholds and weekly availability."""
