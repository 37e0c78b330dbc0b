"""Models of a rider, derived from their best efforts."""
