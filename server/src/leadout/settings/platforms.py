from pydantic import BaseModel


class PlatformSettings(BaseModel):
    """Settings of the ride and device platforms."""
