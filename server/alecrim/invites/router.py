from fastapi import APIRouter

from alecrim.auth.dependencies import Nutritionist, PatientUser
from alecrim.invites import service
from alecrim.invites.schemas import Invite, InviteRequest, RedeemRequest
from alecrim.patients.models import PatientModel
from alecrim.rate_limits.service import ClientAddress, limit_failures
from alecrim.records.service import get_owned_record
from alecrim.schemas import RecordId
from alecrim.services import AppServices

router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
def create_invite(body: InviteRequest, user: Nutritionist, services: AppServices) -> Invite:
    with services.database.begin_write() as session:
        patient = get_owned_record(session, PatientModel, user.user_id, body.patient_id)
        return service.create_invite(session, patient)


@router.post("/invites/redeem", status_code=204)
def redeem_invite(
    body: RedeemRequest, user: PatientUser, services: AppServices, address: ClientAddress
) -> None:
    with (
        limit_failures(services, service.REDEEM_LIMIT_PER_ADDRESS, address),
        limit_failures(services, service.REDEEM_LIMIT_PER_USER, user.user_id),
        services.database.begin_write() as session,
    ):
        service.redeem_invite(session, user.user_id, body.code)


@router.delete("/patients/{id}/link", status_code=204)
def unlink_account(id: RecordId, user: Nutritionist, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.unlink_account(session, get_owned_record(session, PatientModel, user.user_id, id))
