"""Detects warning symptoms. No clinician has reviewed the phrases, rules or examples."""
