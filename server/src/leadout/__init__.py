"""Leadout API and background worker."""
