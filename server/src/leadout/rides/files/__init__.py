"""Readers of FIT, TCX, GPX and zip files. They use no database."""
