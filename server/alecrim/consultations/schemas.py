from typing import Annotated, Literal

from pydantic import Field

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, Instant, LongText, RecordId, constrain_text

MAXIMUM_TRANSCRIPT_LENGTH = 300_000

ConsultationStatus = Literal["recording", "uploading", "transcribing", "ready", "failed"]
FailureCause = Literal[
    "no_engine", "queue_unavailable", "unreadable_audio", "no_speech", "timeout", "engine_error"
]


class ConsultationValues(ApiModel):
    patient_id: RecordId
    appointment_id: RecordId | None = None
    started_at: Instant
    # None for a typed consultation, which has no recording.
    consented_at: Instant | None = None
    duration_sec: Annotated[int, Field(ge=0, le=5400)] = 0
    transcript: Annotated[str, constrain_text(MAXIMUM_TRANSCRIPT_LENGTH)] = ""
    summary: LongText = ""


class Consultation(ConsultationValues, RecordMetadata):
    status: ConsultationStatus
    progress_pct: int
    failure_cause: FailureCause | None
    audio_deleted: bool
