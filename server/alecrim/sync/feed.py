"""The read side of the change feed."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.columns import get_current_time
from alecrim.resources import RESOURCES_BY_NAME
from alecrim.sync.models import Change, DatabaseState
from alecrim.sync.schemas import ChangedRecords, ChangePage, Tombstone

# About 1 MB of JSON, a sixth of that compressed. The phone rewrites each partition that a page
# touches, so fewer pages are faster, but each must arrive within the app's 10 s timeout.
MAXIMUM_PAGE_WEIGHT = 6000


def get_database_state(session: Session) -> DatabaseState:
    return session.scalars(select(DatabaseState)).one()


def select_page_changes(session: Session, owner_id: str, cursor: int) -> tuple[list[Change], bool]:
    """Return the changes after cursor that fit one page, and whether more follow."""
    query = (
        select(Change)
        .where(Change.owner_id == owner_id, Change.revision > cursor)
        .order_by(Change.revision)
        .execution_options(yield_per=100)
    )
    changes: list[Change] = []
    page_weight = 0
    with session.scalars(query) as candidates:
        for change in candidates:
            page_weight += RESOURCES_BY_NAME[change.resource].feed_weight
            if page_weight > MAXIMUM_PAGE_WEIGHT:
                return changes, True
            changes.append(change)
    return changes, False


def load_changed_records(session: Session, changes: Sequence[Change]) -> ChangedRecords:
    records: dict[str, Sequence[object]] = {}
    for name, resource in RESOURCES_BY_NAME.items():
        ids = [
            change.record_id
            for change in changes
            if change.resource == name and not change.is_deleted
        ]
        query = select(resource.model).where(resource.model.id.in_(ids)) if ids else None
        records[name] = [] if query is None else session.scalars(query).all()
    return ChangedRecords.model_validate(records)


def read_change_page(session: Session, owner_id: str, cursor: int) -> ChangePage:
    server_time = get_current_time()
    changes, has_more = select_page_changes(session, owner_id, cursor)
    state = get_database_state(session)
    return ChangePage(
        epoch=state.epoch,
        backup_taken_at=state.backup_taken_at,
        server_time=server_time,
        cursor=changes[-1].revision if changes else cursor,
        has_more=has_more,
        records=load_changed_records(session, changes),
        tombstones=[
            Tombstone(resource=change.resource, id=change.record_id, patient_id=change.patient_id)
            for change in changes
            if change.is_deleted
        ],
    )
