"""Development settings: local addresses, fixed secrets and generous rate limits."""

import os

from pydantic import SecretStr
from sqlalchemy import make_url

from dev.platforms.settings import build_platform_settings
from dev.stores.settings import build_store_settings
from leadout.settings import RateLimitSettings, Settings, SmtpSettings

HOST = "127.0.0.1"
API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "5173"))
STAND_IN_PORT = API_PORT + 100
SMTP_PORT = API_PORT + 101
STAND_IN_URL = f"http://{HOST}:{STAND_IN_PORT}"
PLATFORMS_URL = f"{STAND_IN_URL}/platforms"
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/leadout")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def create_dev_settings(database_url: str = DATABASE_URL) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        # Development, tests and benchmarks share one Redis, each under its database's name.
        redis_key_prefix=f"{make_url(database_url).database}:",
        public_url=f"http://{HOST}:{API_PORT}",
        cors_origins=[f"http://{host}:{PREVIEW_PORT}" for host in (HOST, "localhost")],
        signing_secret=SecretStr("development-only-signing-secret-0000"),
        encryption_secret=SecretStr("development-only-encryption-secret-0"),
        smtp=SmtpSettings(
            host=HOST, port=SMTP_PORT, security="none", sender="Leadout <hello@leadout.example>"
        ),
        platforms=build_platform_settings(PLATFORMS_URL),
        stores=build_store_settings(f"{STAND_IN_URL}/stores"),
        rate_limits=RateLimitSettings(
            sign_in_requests_per_address_per_hour=1_000_000,
            requests_per_rider_per_minute=1_000_000,
        ),
    )
