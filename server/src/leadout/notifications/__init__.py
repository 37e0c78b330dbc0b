"""Live updates to the rider's open apps."""
