from typing import get_args
from uuid import uuid4

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from alecrim.auth.dependencies import Nutritionist
from alecrim.auth.schemas import Language
from alecrim.consultations.audio_store import get_consultation_directory
from alecrim.consultations.models import ConsultationModel
from alecrim.consultations.schemas import Consultation
from alecrim.consultations.upload import store_upload
from alecrim.records.service import get_owned_record
from alecrim.schemas import RecordId
from alecrim.services import AppServices, Services
from alecrim.transcription.cleanup import remove_unreferenced_upload
from alecrim.transcription.dispatch import submit_job
from alecrim.transcription.service import is_accepting_audio

router = APIRouter(prefix="/consultations", tags=["consultations"])

AUDIO_UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["language", "segments"],
    "properties": {
        "language": {"type": "string", "enum": list(get_args(Language))},
        "segments": {"type": "array", "items": {"type": "string", "format": "binary"}},
    },
}


def load_consultation(services: Services, owner_id: str, consultation_id: str) -> ConsultationModel:
    with services.database.begin_read() as session:
        return get_owned_record(session, ConsultationModel, owner_id, consultation_id)


@router.post(
    "/{id}/audio",
    response_model=Consultation,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": AUDIO_UPLOAD_SCHEMA}},
        }
    },
)
async def upload_audio(
    id: RecordId, request: Request, user: Nutritionist, services: AppServices
) -> object:
    """Store the segments and start transcribing. Changes nothing while transcribing or ready."""
    consultation = await run_in_threadpool(load_consultation, services, user.user_id, id)
    if not is_accepting_audio(consultation):
        return consultation

    job_id = str(uuid4())
    job_directory = get_consultation_directory(services.settings, consultation) / job_id
    try:
        language = await store_upload(
            request, job_directory, services.settings.maximum_audio_upload_bytes
        )
        await run_in_threadpool(submit_job, services, user.user_id, id, job_id, language)
    except FileNotFoundError:
        # The consultation was deleted, or a concurrent upload was transcribed, in the meantime.
        if is_accepting_audio(
            await run_in_threadpool(load_consultation, services, user.user_id, id)
        ):
            raise
    finally:
        await run_in_threadpool(remove_unreferenced_upload, services, job_directory)
    return await run_in_threadpool(load_consultation, services, user.user_id, id)
