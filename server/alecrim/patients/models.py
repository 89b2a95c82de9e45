from datetime import date, datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alecrim.auth.models import User
from alecrim.records.models import RecordModel


class PatientModel(RecordModel):
    __tablename__ = "patients"

    name: Mapped[str]
    birth_date: Mapped[date]
    sex: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    height_cm: Mapped[float]
    goal: Mapped[str]
    allergies: Mapped[str]
    notes: Mapped[str]
    archived: Mapped[bool]
    linked_user_id: Mapped[str | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), unique=True
    )
    # The patient's one unused invite. Redeeming it clears both columns.
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
