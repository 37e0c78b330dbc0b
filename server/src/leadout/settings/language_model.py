from pydantic import BaseModel, Field, SecretStr

from leadout.settings.fields import BaseUrl


class LanguageModelSettings(BaseModel):
    """url is the base of an OpenAI-compatible API, such as http://host:8080/v1."""

    url: BaseUrl | None = None
    name: str = "default"
    api_key: SecretStr | None = None
    timeout_s: float = Field(default=10, gt=0, le=60)
    # Per API process. Each holds one of the process's 40 threads, and no database connection.
    max_concurrent_replies: int = Field(default=4, ge=1, le=8)
