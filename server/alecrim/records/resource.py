"""The description of one kind of synced record."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy.orm import Session

from alecrim.records.models import RecordModel
from alecrim.schemas import ApiModel

ModelT = TypeVar("ModelT", bound=RecordModel)
FieldValues = dict[str, Any]


@dataclass(frozen=True)
class Resource(Generic[ModelT]):
    """The record mechanics are in records/service.py; a feature adds only its own rules here."""

    # The camelCase name in the change feed. The URL path is its kebab-case form.
    name: str
    model: type[ModelT]
    # The fields that a client writes, and those plus the fields that the server derives.
    values_schema: type[ApiModel]
    record_schema: type[ApiModel]
    # Runs on the record with its new values, before it is flushed. The third argument holds the
    # previous values, or None for a new record. Raise an ApiError to refuse the write.
    apply_rules: Callable[[Session, ModelT, FieldValues | None], None] | None = None
    # Runs once the record is flushed, with the same arguments, to write related records.
    after_save: Callable[[Session, ModelT, FieldValues | None], None] | None = None
    before_delete: Callable[[Session, ModelT], None] | None = None
    is_deletable: bool = True
    # Whether a change is announced to the linked patient account.
    is_shared_with_patient: bool = False
    # The share of a feed page that one record takes; larger documents make shorter pages.
    feed_weight: int = 3
