"""The declarative base, shared columns and the engine."""

import enum
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

CONNECT_TIMEOUT_S = 3


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB,
            list[dict[str, Any]]: JSONB,
            # Stored as text, so that a new member needs no migration.
            enum.Enum: Enum(
                enum.Enum, native_enum=False, length=32, values_callable=list_enum_values
            ),
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )


class UuidPrimaryKey:
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class UserOwned:
    """Marks a table as a rider's data, which is exported and deleted with the account.

    The table declares its own key or index that starts with user_id.
    """

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1)


def remove_error_detail(context: ExceptionContext) -> None:
    """Keep only the first line of PostgreSQL's message. The others quote the failing row."""
    if context.sqlalchemy_exception is not None:
        for error in (context.original_exception, context.sqlalchemy_exception):
            error.args = (str(error).partition("\n")[0],)


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Keeps riders' data out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": "-c timezone=UTC"},
    )
    event.listen(engine, "handle_error", remove_error_detail)
    return engine
