"""Runs migrations on the caller's database_url attribute, else on DATABASE_URL."""

import os

from alembic import context

from leadout.core.database import Base, create_database_engine
from leadout.core.discovery import import_modules

import_modules("*/models.py")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
