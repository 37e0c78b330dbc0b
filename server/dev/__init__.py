"""Development entry points and stand-ins. The release does not use this package."""
