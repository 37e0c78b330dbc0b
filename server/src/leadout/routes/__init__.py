"""HTTP handlers. The application mounts the router of every module in this package."""
