"""Ownership, merge, revision and tombstone mechanics of every synced record."""

from datetime import datetime
from functools import cache

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from alecrim.columns import get_current_time
from alecrim.database import notify_after_commit
from alecrim.errors import GoneError, InvalidInputError, NotFoundError
from alecrim.patients.models import PatientModel
from alecrim.records.merge import select_changed_values
from alecrim.records.models import PatientRecordModel, RecordModel
from alecrim.records.resource import FieldValues, ModelT, Resource
from alecrim.schemas import ApiModel
from alecrim.sync.revisions import has_tombstone, record_change


def set_saved_at(session: Session, saved_at: datetime | None) -> None:
    """Record when the user saved this write, which is earlier than now for an offline edit."""
    session.info["saved_at"] = saved_at


def get_saved_at(session: Session) -> datetime | None:
    saved_at: datetime | None = session.info.get("saved_at")
    return saved_at


@cache
def build_id_query(model: type[ModelT]) -> Select[ModelT]:
    """Every write runs this query. Session.get would build and hash its own on each call."""
    return select(model).where(model.id == bindparam("id"))


def get_owned_record(
    session: Session, model: type[ModelT], owner_id: str, record_id: str
) -> ModelT:
    """Raise GoneError for a deleted record, and NotFoundError for a missing or foreign one."""
    record = session.get(model, record_id)
    if record is not None and record.owner_id == owner_id:
        return record
    if has_tombstone(session, owner_id, record_id):
        raise GoneError(f"Record {record_id} of {model.__tablename__} was deleted")
    raise NotFoundError(f"Record {record_id} of {model.__tablename__} does not exist")


def check_patient_reference(
    session: Session, source: PatientRecordModel, model: type[PatientRecordModel], target_id: str
) -> None:
    """Require that target_id names a record of the same patient as source, or a deleted one."""
    try:
        target = get_owned_record(session, model, source.owner_id, target_id)
    except GoneError:
        return
    if target.patient_id != source.patient_id:
        raise InvalidInputError(f"Record {target_id} belongs to another patientId")


def list_records(
    session: Session,
    model: type[ModelT],
    owner_id: str,
    *,
    patient_id: str | None,
    cursor: str,
    limit: int,
) -> list[ModelT]:
    query = select(model).where(model.owner_id == owner_id, model.id > cursor)
    if patient_id is not None and issubclass(model, PatientRecordModel):
        query = query.filter_by(patient_id=patient_id)
    return list(session.scalars(query.order_by(model.id).limit(limit)))


def announce_change(
    session: Session, resource: Resource[ModelT], record: RecordModel, *, is_deleted: bool
) -> None:
    patient_id = record.patient_id if isinstance(record, PatientRecordModel) else None
    record_change(session, record.owner_id, resource.name, record.id, patient_id, is_deleted)
    notify_after_commit(session, record.owner_id)
    if resource.is_shared_with_patient:
        linked_user_id = session.get_one(PatientModel, patient_id or record.id).linked_user_id
        if linked_user_id is not None:
            notify_after_commit(session, linked_user_id)


def publish_record(session: Session, resource: Resource[ModelT], record: ModelT) -> None:
    """Flush a new or modified record and put it in the change feed."""
    record.updated_at = get_current_time()
    session.add(record)
    session.flush()
    announce_change(session, resource, record, is_deleted=False)


def save_with_rules(
    session: Session, resource: Resource[ModelT], record: ModelT, previous: FieldValues | None
) -> None:
    if resource.apply_rules is not None:
        with session.no_autoflush:
            resource.apply_rules(session, record, previous)
    publish_record(session, resource, record)
    if resource.after_save is not None:
        resource.after_save(session, record, previous)


def create_record(
    session: Session, resource: Resource[ModelT], owner_id: str, record_id: str, values: ApiModel
) -> ModelT:
    if has_tombstone(session, owner_id, record_id):
        raise GoneError(f"Record {record_id} of {resource.name} was deleted")
    fields = values.model_dump(include=set(resource.values_schema.model_fields))
    record = resource.model(
        id=record_id, owner_id=owner_id, created_at=get_current_time(), **fields
    )
    if isinstance(record, PatientRecordModel):
        get_owned_record(session, PatientModel, owner_id, record.patient_id)
    save_with_rules(session, resource, record, None)
    return record


def put_record(
    session: Session,
    resource: Resource[ModelT],
    owner_id: str,
    record_id: str,
    values: ApiModel,
    base_values: ApiModel | None = None,
) -> ModelT:
    """Create the record, or merge into it the fields of values that differ from base_values."""
    record: ModelT | None = session.scalar(build_id_query(resource.model), {"id": record_id})
    if record is None:
        return create_record(session, resource, owner_id, record_id, values)
    if record.owner_id != owner_id:
        raise NotFoundError(f"Record {record_id} of {resource.name} does not exist")

    previous = resource.values_schema.model_validate(record).model_dump()
    changed = select_changed_values(
        stored=previous,
        submitted=values.model_dump(include=set(previous)),
        base=base_values.model_dump() if base_values else None,
    )
    if "patient_id" in changed:
        raise InvalidInputError("patientId cannot change", fields={"patientId": "immutable"})
    if changed:
        for name, value in changed.items():
            setattr(record, name, value)
        save_with_rules(session, resource, record, previous)
    return record


def delete_record(session: Session, resource: Resource[ModelT], record: ModelT) -> None:
    if resource.before_delete is not None:
        resource.before_delete(session, record)
    announce_change(session, resource, record, is_deleted=True)
    session.delete(record)
    session.flush()
