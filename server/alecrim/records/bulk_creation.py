"""Creates many records with three statements, where create_record takes four for each."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import insert, update
from sqlalchemy.orm import Session

from alecrim.auth.models import User
from alecrim.columns import get_current_time
from alecrim.database import notify_after_commit
from alecrim.records.resource import ModelT, Resource
from alecrim.schemas import ApiModel
from alecrim.sync.models import Change


def create_records(
    session: Session, resource: Resource[ModelT], owner_id: str, values: Sequence[ApiModel]
) -> None:
    """Give each record a new id. The resource must have no rules and belong to no patient."""
    if not values:
        return
    now = get_current_time()
    metadata = {"owner_id": owner_id, "created_at": now, "updated_at": now}
    records = [{**item.model_dump(), **metadata, "id": str(uuid4())} for item in values]
    session.execute(insert(resource.model), records)

    last_revision = session.scalars(
        update(User)
        .where(User.id == owner_id)
        .values(revision=User.revision + len(records))
        .returning(User.revision)
    ).one()
    change = {"owner_id": owner_id, "resource": resource.name, "is_deleted": False}
    changes = [
        {**change, "record_id": record["id"], "revision": revision}
        for revision, record in enumerate(records, start=last_revision - len(records) + 1)
    ]
    session.execute(insert(Change), changes)
    notify_after_commit(session, owner_id)
