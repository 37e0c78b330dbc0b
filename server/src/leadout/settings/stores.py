from pydantic import BaseModel


class StoreSettings(BaseModel):
    """Settings of the App Store and Google Play."""
