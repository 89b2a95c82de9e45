"""Annotated dependencies that authenticate a request and check its role."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alecrim.auth.tokens import Principal, check_device_session, decode_token
from alecrim.errors import ForbiddenError, UnauthorizedError
from alecrim.services import Services

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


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
        if credentials is None:
            raise UnauthorizedError("The Authorization header has no bearer token")
        principal = authenticate_token(request.app.state.services, credentials.credentials)
        if principal.role not in self._roles:
            raise ForbiddenError(f"The route requires role {' or '.join(self._roles)}")
        return principal


Nutritionist = Annotated[Principal, Depends(Authenticator("nutritionist"))]
PatientUser = Annotated[Principal, Depends(Authenticator("patient"))]
SignedInUser = Annotated[Principal, Depends(Authenticator("nutritionist", "patient"))]
