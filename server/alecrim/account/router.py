"""Changes to the signed-in account. Each asks for the current password."""

from datetime import timedelta

from fastapi import APIRouter

from alecrim.account.schemas import AccountDeletionRequest, PasswordChangeRequest
from alecrim.account.service import delete_user, get_signed_in_user
from alecrim.auth.dependencies import SignedInUser
from alecrim.auth.passwords import hash_password, verify_password
from alecrim.auth.reset_service import replace_password
from alecrim.auth.tokens import Principal
from alecrim.errors import ForbiddenError
from alecrim.rate_limits.service import RateLimit, limit_failures
from alecrim.services import AppServices, Services

router = APIRouter(prefix="/account", tags=["account"])

PASSWORD_CHECK_LIMIT = RateLimit("password_check_per_user", 5, timedelta(minutes=15))


def require_password(services: Services, principal: Principal, password: str) -> None:
    """A wrong password is 403, because the app answers 401 by refreshing its token."""
    with limit_failures(services, PASSWORD_CHECK_LIMIT, principal.user_id):
        with services.database.begin_read() as session:
            password_hash = get_signed_in_user(session, principal).password_hash
        if not verify_password(services.settings, password, password_hash):
            raise ForbiddenError("The password is wrong", code="wrong_password")


@router.post("/password", status_code=204)
def change_password(
    body: PasswordChangeRequest, principal: SignedInUser, services: AppServices
) -> None:
    """Signs out every other device."""
    require_password(services, principal, body.current_password)
    password_hash = hash_password(services.settings, body.new_password)
    with services.database.begin_write() as session:
        user = get_signed_in_user(session, principal)
        replace_password(session, user, password_hash, principal.device_session_id)


@router.post("/deletion", status_code=204)
def delete_account(
    body: AccountDeletionRequest, principal: SignedInUser, services: AppServices
) -> None:
    """Deletes the account and everything it owns. Its tokens then answer `account_deleted`."""
    require_password(services, principal, body.password)
    with services.database.begin_write() as session:
        delete_user(session, get_signed_in_user(session, principal))
