from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.activity.models import ActivityDayModel
from alecrim.activity.service import ACTIVITY_DAYS
from alecrim.auth.models import DeletedUser, User
from alecrim.auth.tokens import Principal, check_device_session
from alecrim.consultations.audio_store import delete_audio_after_commit
from alecrim.database import notify_after_commit
from alecrim.invites.service import find_linked_patient, unlink_account
from alecrim.patients.models import PatientModel
from alecrim.records.service import delete_record


def get_signed_in_user(session: Session, principal: Principal) -> User:
    """Check the device session again: it can be revoked while a password is being hashed."""
    check_device_session(session.connection(), principal)
    return session.get_one(User, principal.user_id)


def withdraw_from_practice(session: Session, user: User) -> None:
    """Unlink a patient account and delete the watch data that it shared.

    The rest of the clinical record belongs to the nutritionist, and stays.
    """
    patient = find_linked_patient(session, user.id)
    if patient is None:
        return
    unlink_account(session, patient)
    for day in session.scalars(select(ActivityDayModel).filter_by(patient_id=patient.id)).all():
        delete_record(session, ACTIVITY_DAYS, day)


def notify_linked_patients(session: Session, user: User) -> None:
    query = select(PatientModel.linked_user_id).filter_by(owner_id=user.id)
    for linked_user_id in filter(None, session.scalars(query)):
        notify_after_commit(session, linked_user_id)


def delete_user(session: Session, user: User) -> None:
    """Delete user. The foreign keys cascade to every row that the user owns."""
    if user.role == "patient":
        withdraw_from_practice(session, user)
    else:
        notify_linked_patients(session, user)
    delete_audio_after_commit(session, user.id)
    notify_after_commit(session, user.id)
    session.add(DeletedUser(id=user.id))
    session.delete(user)
