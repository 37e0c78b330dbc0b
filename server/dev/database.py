"""Creates the databases of development, tests and benchmarks."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from leadout.core.database import create_database_engine
from leadout.core.services import Services

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def add_database_suffix(database_url: str, suffix: str) -> str:
    """Return the address of a sibling database on the same server."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str, *, should_reset: bool = False) -> None:
    """Create the database if it is absent, and migrate it. should_reset drops it first."""
    url = make_url(database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    engine = create_database_engine(maintenance_url)
    name = engine.dialect.identifier_preparer.quote(url.database)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        if should_reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    engine.dispose()
    command.upgrade(create_alembic_config(database_url), "head")


def delete_redis_keys(services: Services) -> None:
    """Delete the keys under the prefix of services, and no others."""
    for key in services.redis.scan_iter(f"{services.settings.redis_key_prefix}*", count=10_000):
        services.redis.delete(key)
