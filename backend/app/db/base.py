import enum
from datetime import datetime
from typing import Any

from sqlalchemy import DateTime, Double, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

JsonObject = dict[str, Any]

CONSTRAINT_NAMES = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            JsonObject: JSONB(none_as_null=True),
            # Text columns, so that a new member needs no migration.
            enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )
