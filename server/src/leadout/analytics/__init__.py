"""Trends, power analytics and route strategy."""
