"""Invites, and the link between a patient record and a patient account."""

import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.columns import get_current_time
from alecrim.database import notify_after_commit
from alecrim.errors import ConflictError, InvalidInputError, NotFoundError
from alecrim.invites.schemas import Invite
from alecrim.patients.models import PatientModel
from alecrim.patients.service import PATIENTS
from alecrim.rate_limits.service import RateLimit
from alecrim.records.service import publish_record

# Omits 0, O, 1, I and L, and the letters that resemble 8, 5, V and 2.
CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(hours=72)

REDEEM_LIMIT_PER_ADDRESS = RateLimit("redeem_per_address", 20, timedelta(minutes=15))
REDEEM_LIMIT_PER_USER = RateLimit("redeem_per_user", 10, timedelta(minutes=15))


def find_invited_patient(session: Session, code: str) -> PatientModel | None:
    return session.scalar(select(PatientModel).where(PatientModel.invite_code == code))


def find_linked_patient(session: Session, user_id: str) -> PatientModel | None:
    return session.scalar(select(PatientModel).where(PatientModel.linked_user_id == user_id))


def get_linked_patient(session: Session, user_id: str) -> PatientModel:
    patient = find_linked_patient(session, user_id)
    if patient is None:
        raise NotFoundError(f"User {user_id} is not linked to a patient", code="not_linked")
    return patient


def generate_unused_code(session: Session) -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if find_invited_patient(session, code) is None:
            return code


def create_invite(session: Session, patient: PatientModel) -> Invite:
    """Replace the patient's invite, which revokes the previous code."""
    if patient.linked_user_id is not None:
        raise ConflictError(f"Patient {patient.id} has a linked account", code="already_linked")
    invite = Invite(
        code=generate_unused_code(session), expires_at=get_current_time() + INVITE_LIFETIME
    )
    patient.invite_code = invite.code
    patient.invite_expires_at = invite.expires_at
    publish_record(session, PATIENTS, patient)
    return invite


def redeem_invite(session: Session, user_id: str, typed_code: str) -> None:
    """Link user_id to the invited patient. typed_code may have any case and spaces."""
    if find_linked_patient(session, user_id) is not None:
        raise ConflictError(f"User {user_id} is linked to a patient", code="already_linked")
    patient = find_invited_patient(session, "".join(typed_code.split()).upper())
    if (
        patient is None
        or patient.invite_expires_at is None
        or patient.invite_expires_at <= get_current_time()
    ):
        raise InvalidInputError("Invite invalid or expired", code="invite_invalid")
    patient.linked_user_id = user_id
    patient.invite_code = None
    patient.invite_expires_at = None
    publish_record(session, PATIENTS, patient)


def unlink_account(session: Session, patient: PatientModel) -> None:
    """Remove the patient's linked account, if any. Activity already shared is kept."""
    if patient.linked_user_id is None:
        return
    notify_after_commit(session, patient.linked_user_id)
    patient.linked_user_id = None
    publish_record(session, PATIENTS, patient)
