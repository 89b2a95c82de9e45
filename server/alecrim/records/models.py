"""Abstract bases of the synced tables."""

from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alecrim.auth.models import User
from alecrim.columns import Base


class RecordModel(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-2)
    owner_id: Mapped[str] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True, sort_order=-2
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class PatientRecordModel(RecordModel):
    """A record that belongs to one patient and is deleted with that patient."""

    __abstract__ = True

    patient_id: Mapped[str] = mapped_column(
        ForeignKey("patients.id", ondelete="CASCADE"), index=True, sort_order=-1
    )
