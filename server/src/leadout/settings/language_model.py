from pydantic import BaseModel


class LanguageModelSettings(BaseModel):
    """Settings of the optional self-hosted language model."""
