from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.auth.models import User
from alecrim.auth.schemas import Account, SignInResponse, SignUpRequest
from alecrim.auth.tokens import create_device_session
from alecrim.errors import ConflictError
from alecrim.profiles.models import ProfileModel
from alecrim.profiles.schemas import ProfileValues
from alecrim.profiles.service import PROFILES
from alecrim.records.service import create_record
from alecrim.settings import Settings


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(session: Session, request: SignUpRequest, password_hash: str) -> User:
    if find_user_by_email(session, request.email) is not None:
        raise ConflictError("An account with this email exists", code="email_taken")
    user = User(
        id=str(uuid4()), role=request.role, email=request.email, password_hash=password_hash
    )
    session.add(user)
    session.flush()
    values = ProfileValues(
        name=request.name, time_zone=request.time_zone, currency=request.currency
    )
    create_record(session, PROFILES, user.id, user.id, values)
    return user


def sign_in_user(session: Session, settings: Settings, user: User) -> SignInResponse:
    profile = ProfileValues.model_validate(session.get_one(ProfileModel, user.id))
    account = Account(
        id=user.id, role=user.role, email=user.email, created_at=user.created_at, **dict(profile)
    )
    return SignInResponse(user=account, **dict(create_device_session(session, settings, user)))
