"""Single-use password reset tokens."""

import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from alecrim.auth.models import DeviceSession, PasswordReset, User
from alecrim.auth.tokens import hash_token
from alecrim.columns import get_current_time

RESET_LIFETIME = timedelta(hours=1)


def create_reset_token(session: Session, user: User) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + RESET_LIFETIME
    session.add(PasswordReset(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at))
    return token


def find_reset_user(session: Session, token: str) -> User | None:
    reset = session.get(PasswordReset, hash_token(token))
    if reset is None or reset.expires_at <= get_current_time():
        return None
    return session.get_one(User, reset.user_id)


def replace_password(
    session: Session, user: User, password_hash: str, kept_device_session_id: str | None = None
) -> None:
    """Store password_hash, and revoke the user's reset links and other device sessions."""
    user.password_hash = password_hash
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    session.execute(
        delete(DeviceSession).where(
            DeviceSession.user_id == user.id, DeviceSession.id != kept_device_session_id
        )
    )
