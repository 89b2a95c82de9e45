from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alecrim.auth.models import User
from alecrim.columns import Base


class Change(Base):
    """The latest change of one record. With is_deleted, the row is the record's tombstone."""

    __tablename__ = "changes"
    __table_args__ = (UniqueConstraint("owner_id", "revision"),)

    owner_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    resource: Mapped[str] = mapped_column(primary_key=True)
    # A patient's tombstone stands for every dependent record, so their rows are deleted.
    patient_id: Mapped[str | None] = mapped_column(
        ForeignKey("patients.id", ondelete="CASCADE"), index=True
    )
    revision: Mapped[int]
    is_deleted: Mapped[bool]


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)


class DatabaseState(Base):
    """A single row. Restoring a backup sets a new epoch and the time of that backup."""

    __tablename__ = "database_state"

    epoch: Mapped[str] = mapped_column(primary_key=True)
    backup_taken_at: Mapped[datetime | None]
