"""The monthly voice call."""
