import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from leadout.core.database import Base
from leadout.core.discovery import import_modules


@pytest.fixture
def metadata():
    import_modules("*/models.py")
    return Base.metadata


def test_migrations_match_the_models(services, metadata):
    with services.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_every_user_id_cascades_from_the_account(metadata):
    table_names = [
        name
        for name, table in metadata.tables.items()
        if "user_id" in table.c
        and not any(key.ondelete == "CASCADE" for key in table.c.user_id.foreign_keys)
    ]

    assert table_names == []
