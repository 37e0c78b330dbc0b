"""Demo riders, built through the real services and dated relative to today."""
