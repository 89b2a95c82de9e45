"""The write side of the change feed."""

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.sqlite import insert
from sqlalchemy.orm import Session

from alecrim.auth.models import User
from alecrim.sync.models import Change

# Every write runs these statements, so they are built once.
TAKE_NEXT_REVISION = (
    update(User)
    .where(User.id == bindparam("owner_id"))
    .values(revision=User.revision + 1)
    .returning(User.revision)
)
UPSERT_CHANGE = insert(Change).prefix_with("OR REPLACE")
SELECT_TOMBSTONE = select(Change.revision).where(
    Change.owner_id == bindparam("owner_id"),
    Change.record_id == bindparam("record_id"),
    Change.is_deleted,
)


def record_change(
    session: Session,
    owner_id: str,
    resource_name: str,
    record_id: str,
    patient_id: str | None,
    is_deleted: bool,
) -> None:
    connection = session.connection()
    revision = connection.scalar(TAKE_NEXT_REVISION, {"owner_id": owner_id})
    connection.execute(
        UPSERT_CHANGE,
        {
            "owner_id": owner_id,
            "record_id": record_id,
            "resource": resource_name,
            "patient_id": patient_id,
            "revision": revision,
            "is_deleted": is_deleted,
        },
    )


def has_tombstone(session: Session, owner_id: str, record_id: str) -> bool:
    parameters = {"owner_id": owner_id, "record_id": record_id}
    return session.connection().scalar(SELECT_TOMBSTONE, parameters) is not None
