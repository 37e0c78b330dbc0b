"""Operator settings, read from the environment. SMTP__HOST sets the nested smtp.host."""

from typing import Literal

from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from leadout.settings.fields import BaseUrl
from leadout.settings.language_model import LanguageModelSettings
from leadout.settings.platforms import PlatformSettings
from leadout.settings.stores import StoreSettings


class SmtpSettings(BaseModel):
    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None


class RateLimitSettings(BaseModel):
    sign_in_requests_per_address_per_hour: int = 60
    requests_per_rider_per_minute: int = 600


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1, le=30)
    redis_url: str
    redis_key_prefix: str = "leadout:"
    public_url: BaseUrl
    cors_origins: list[str] = []
    signing_secret: SecretStr = Field(min_length=32)
    encryption_secret: SecretStr = Field(min_length=32)
    smtp: SmtpSettings
    rate_limits: RateLimitSettings = RateLimitSettings()
    platforms: PlatformSettings = PlatformSettings()
    stores: StoreSettings = StoreSettings()
    language_model: LanguageModelSettings = LanguageModelSettings()
