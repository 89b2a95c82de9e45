from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alecrim.auth.schemas import Language
from alecrim.columns import Base
from alecrim.consultations.models import ConsultationModel

StepKind = Literal["split", "transcribe", "summarize"]


class TranscriptionJob(Base):
    """The latest upload of a consultation. A failed job keeps this row and has no steps."""

    __tablename__ = "transcription_jobs"

    id: Mapped[str] = mapped_column(primary_key=True)
    consultation_id: Mapped[str] = mapped_column(
        ForeignKey(ConsultationModel.id, ondelete="CASCADE"), unique=True
    )
    language: Mapped[Language] = mapped_column(String)
    created_at: Mapped[datetime]

    consultation: Mapped[ConsultationModel] = relationship()


class TranscriptionStep(Base):
    """One unit of work: a job has one split step, one step per chunk, then one summarize step."""

    __tablename__ = "transcription_steps"

    job_id: Mapped[str] = mapped_column(
        ForeignKey(TranscriptionJob.id, ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[StepKind] = mapped_column(String)
    # Relative to the job directory. None for a transcribe step that marks unreadable audio.
    chunk_path: Mapped[str | None]
    text: Mapped[str] = mapped_column(default="")
    is_done: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[datetime | None]
    # The worker that runs the step renews this. Once it has passed, another worker can claim it.
    lease_expires_at: Mapped[datetime | None]

    job: Mapped[TranscriptionJob] = relationship()
