"""Turns a rider's words into requests. No database, HTTP or clock."""
