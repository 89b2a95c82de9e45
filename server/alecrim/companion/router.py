from fastapi import APIRouter

from alecrim.auth.dependencies import PatientUser
from alecrim.companion.schemas import CompanionSnapshot
from alecrim.companion.service import build_snapshot
from alecrim.invites.service import find_linked_patient, get_linked_patient, unlink_account
from alecrim.services import AppServices

router = APIRouter(prefix="/companion", tags=["companion"])


@router.get("/snapshot")
def get_snapshot(user: PatientUser, services: AppServices) -> CompanionSnapshot:
    """Answers 404 with code `not_linked` when the account belongs to no practice."""
    with services.database.begin_read() as session:
        return build_snapshot(session, get_linked_patient(session, user.user_id))


@router.delete("/link", status_code=204)
def leave_practice(user: PatientUser, services: AppServices) -> None:
    with services.database.begin_write() as session:
        patient = find_linked_patient(session, user.user_id)
        if patient is not None:
            unlink_account(session, patient)
