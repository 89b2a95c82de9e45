"""Annotated dependencies that authenticate a request and check its role."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from alecrim.auth.tokens import Principal, check_device_session, decode_token
from alecrim.errors import ForbiddenError, UnauthorizedError
from alecrim.services import Services
from alecrim.write_queue import ResultT, WriteQueue

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_access_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return credentials.credentials


def check_role(principal: Principal, *roles: str) -> None:
    if principal.role not in roles:
        raise ForbiddenError(f"The route requires role {' or '.join(roles)}")


def authenticate_token(services: Services, access_token: str) -> Principal:
    """Safe on the event loop: it reads one row by primary key, and WAL readers never wait."""
    principal = decode_token(services.settings, access_token, "access")
    with services.database.read_engine.connect() as connection:
        check_device_session(connection, principal)
    return principal


class Authenticator:
    def __init__(self, *roles: str) -> None:
        self._roles = roles

    async def __call__(self, request: Request, credentials: BearerCredentials) -> Principal:
        principal = authenticate_token(request.app.state.services, get_access_token(credentials))
        check_role(principal, *self._roles)
        return principal


@dataclass(frozen=True)
class AuthenticatedWriter:
    """Checks the device session in the write's own transaction, which saves a connection."""

    _write_queue: WriteQueue
    _principal: Principal

    async def run_write(self, write: Callable[[Session, str], ResultT]) -> ResultT:
        """Call write with the session and the user id, or raise UnauthorizedError."""

        def run_authenticated(session: Session) -> ResultT:
            check_device_session(session.connection(), self._principal)
            return write(session, self._principal.user_id)

        return await self._write_queue.run_write(run_authenticated)


async def create_writer(request: Request, credentials: BearerCredentials) -> AuthenticatedWriter:
    services: Services = request.app.state.services
    principal = decode_token(services.settings, get_access_token(credentials), "access")
    check_role(principal, "nutritionist")
    return AuthenticatedWriter(services.database.write_queue, principal)


Nutritionist = Annotated[Principal, Depends(Authenticator("nutritionist"))]
NutritionistWriter = Annotated[AuthenticatedWriter, Depends(create_writer)]
PatientUser = Annotated[Principal, Depends(Authenticator("patient"))]
SignedInUser = Annotated[Principal, Depends(Authenticator("nutritionist", "patient"))]
