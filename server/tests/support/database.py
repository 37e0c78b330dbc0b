from sqlalchemy import select

from leadout.core.database import Base


def list_populated_tables(services):
    with services.engine.connect() as connection:
        return [
            name
            for name, table in Base.metadata.tables.items()
            if connection.execute(select(table).limit(1)).first()
        ]
