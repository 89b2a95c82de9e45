from datetime import timedelta

from fastapi import APIRouter

from alecrim.auth.passwords import hash_password, verify_password
from alecrim.auth.schemas import (
    RefreshRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    TokenPair,
)
from alecrim.auth.service import create_user, find_user_by_email, sign_in_user
from alecrim.auth.tokens import decode_token, refresh_device_session, revoke_device_session
from alecrim.errors import UnauthorizedError
from alecrim.invites.service import REDEEM_LIMIT_PER_ADDRESS, redeem_invite
from alecrim.rate_limits.service import ClientAddress, RateLimit, limit_failures
from alecrim.services import AppServices

router = APIRouter(prefix="/auth", tags=["auth"])

SIGN_IN_LIMIT_PER_EMAIL = RateLimit("sign_in_per_email", 10, timedelta(minutes=15))
SIGN_IN_LIMIT_PER_ADDRESS = RateLimit("sign_in_per_address", 100, timedelta(minutes=15))


@router.post("/signup", status_code=201)
def sign_up(body: SignUpRequest, services: AppServices, address: ClientAddress) -> SignInResponse:
    """A patient needs a valid `inviteCode`. A refused sign-up leaves the code unused."""
    password_hash = hash_password(services.settings, body.password)
    if body.role == "patient":
        with (
            limit_failures(services, REDEEM_LIMIT_PER_ADDRESS, address),
            services.database.begin_write() as session,
        ):
            user = create_user(session, body, password_hash)
            redeem_invite(session, user.id, body.invite_code or "")
            return sign_in_user(session, services.settings, user)
    with services.database.begin_write() as session:
        user = create_user(session, body, password_hash)
        return sign_in_user(session, services.settings, user)


@router.post("/login")
def sign_in(body: SignInRequest, services: AppServices, address: ClientAddress) -> SignInResponse:
    with (
        limit_failures(services, SIGN_IN_LIMIT_PER_ADDRESS, address),
        limit_failures(services, SIGN_IN_LIMIT_PER_EMAIL, body.email),
    ):
        with services.database.begin_read() as session:
            user = find_user_by_email(session, body.email)
        password_hash = user.password_hash if user else None
        is_verified = verify_password(services.settings, body.password, password_hash)
        with services.database.begin_write() as session:
            # The password can change, or the account be deleted, while the hash is verified.
            user = find_user_by_email(session, body.email)
            if not is_verified or user is None or user.password_hash != password_hash:
                raise UnauthorizedError("Wrong email or password", code="invalid_credentials")
            return sign_in_user(session, services.settings, user)


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, services: AppServices) -> TokenPair:
    with services.database.begin_write() as session:
        return refresh_device_session(session, services.settings, body.refresh_token)


@router.post("/logout", status_code=204)
def sign_out(body: RefreshRequest, services: AppServices) -> None:
    principal = decode_token(services.settings, body.refresh_token, "refresh")
    with services.database.begin_write() as session:
        revoke_device_session(session, principal.device_session_id)
