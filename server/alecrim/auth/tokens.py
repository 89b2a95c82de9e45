"""Access and refresh tokens, and the device sessions that they name."""

import hashlib
import hmac
import math
import time
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Literal
from uuid import uuid4

import jwt
from sqlalchemy import Connection, bindparam, delete, exists, select
from sqlalchemy.orm import Session

from alecrim.auth.models import DeletedUser, DeviceSession, User
from alecrim.auth.schemas import TokenPair
from alecrim.columns import get_current_time
from alecrim.errors import UnauthorizedError
from alecrim.settings import Settings

SIGNING_ALGORITHM = "HS256"
SESSION_IDLE_LIFETIME = timedelta(days=90)
VERIFIED_TOKEN_CACHE_SIZE = 4096

TokenKind = Literal["access", "refresh"]

# Every request runs this statement, so it is built once.
SELECT_REFRESH_TOKEN_HASH = select(DeviceSession.refresh_token_hash).where(
    DeviceSession.id == bindparam("id"), DeviceSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Principal:
    user_id: str
    role: str
    device_session_id: str


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def encode_token(settings: Settings, principal: Principal, kind: TokenKind) -> str:
    claims: dict[str, object] = {
        "sub": principal.user_id,
        "role": principal.role,
        "sid": principal.device_session_id,
        "aud": kind,
    }
    # A refresh token expires with its DeviceSession row, which each refresh extends.
    if kind == "access":
        lifetime = timedelta(seconds=settings.access_token_lifetime_seconds)
        claims["exp"] = get_current_time() + lifetime
    return jwt.encode(claims, settings.secret_key.get_secret_value(), SIGNING_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret_key: str, token: str, kind: TokenKind) -> tuple[Principal, float]:
    """Return the principal and the expiry timestamp. A token that fails is never cached."""
    try:
        claims = jwt.decode(token, secret_key, [SIGNING_ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is invalid or expired") from error
    return Principal(claims["sub"], claims["role"], claims["sid"]), claims.get("exp", math.inf)


def decode_token(settings: Settings, token: str, kind: TokenKind) -> Principal:
    principal, expiry_timestamp = verify_token(settings.secret_key.get_secret_value(), token, kind)
    if expiry_timestamp <= time.time():
        raise UnauthorizedError(f"The {kind} token is expired")
    return principal


def check_device_session(connection: Connection, principal: Principal) -> str:
    """Return the refresh token hash of a live device session, or raise UnauthorizedError."""
    parameters = {"id": principal.device_session_id, "now": get_current_time()}
    refresh_token_hash = connection.scalar(SELECT_REFRESH_TOKEN_HASH, parameters)
    if refresh_token_hash is not None:
        return refresh_token_hash
    if connection.scalar(select(exists().where(DeletedUser.id == principal.user_id))):
        raise UnauthorizedError("The account was deleted", code="account_deleted")
    raise UnauthorizedError("The device session was revoked or has expired")


def create_device_session(session: Session, settings: Settings, user: User) -> TokenPair:
    principal = Principal(user.id, user.role, str(uuid4()))
    refresh_token = encode_token(settings, principal, "refresh")
    session.add(
        DeviceSession(
            id=principal.device_session_id,
            user_id=user.id,
            refresh_token_hash=hash_token(refresh_token),
            expires_at=get_current_time() + SESSION_IDLE_LIFETIME,
        )
    )
    access_token = encode_token(settings, principal, "access")
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def refresh_device_session(session: Session, settings: Settings, refresh_token: str) -> TokenPair:
    """Issue an access token.

    The refresh token is not rotated: a lost response or a restored backup would otherwise leave
    the phone with a token that the server no longer knows.
    """
    principal = decode_token(settings, refresh_token, "refresh")
    stored_hash = check_device_session(session.connection(), principal)
    if not hmac.compare_digest(stored_hash, hash_token(refresh_token)):
        raise UnauthorizedError("The refresh token does not match its device session")
    device_session = session.get_one(DeviceSession, principal.device_session_id)
    device_session.expires_at = get_current_time() + SESSION_IDLE_LIFETIME
    access_token = encode_token(settings, principal, "access")
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def revoke_device_session(session: Session, device_session_id: str) -> None:
    session.execute(delete(DeviceSession).where(DeviceSession.id == device_session_id))
