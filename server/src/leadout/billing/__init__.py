"""Tier limits and store subscriptions."""
