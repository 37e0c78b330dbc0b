"""Conversations that the Coach starts."""
