"""Pure training logic: no database, HTTP or clock."""
