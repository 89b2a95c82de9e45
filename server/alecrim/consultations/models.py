from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from alecrim.records.models import PatientRecordModel


class ConsultationModel(PatientRecordModel):
    __tablename__ = "consultations"

    # Not a foreign key: a consultation outlives its appointment.
    appointment_id: Mapped[str | None]
    started_at: Mapped[datetime]
    consented_at: Mapped[datetime | None]
    duration_sec: Mapped[int]
    transcript: Mapped[str]
    summary: Mapped[str]
    status: Mapped[str]
    progress_pct: Mapped[int] = mapped_column(default=0)
    failure_cause: Mapped[str | None]
    audio_deleted: Mapped[bool] = mapped_column(default=False)
