from typing import Generic, TypeVar

from alecrim.schemas import ApiModel, Instant

SchemaT = TypeVar("SchemaT", bound=ApiModel)


class RecordMetadata(ApiModel):
    id: str
    created_at: Instant
    updated_at: Instant


class Page(ApiModel, Generic[SchemaT]):
    items: list[SchemaT]
    next_cursor: str | None
