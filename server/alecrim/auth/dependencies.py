"""Annotated dependencies that authenticate a request and check its role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alecrim.auth.tokens import Principal, check_device_session, decode_token
from alecrim.errors import ForbiddenError, UnauthorizedError
from alecrim.services import AppServices, Services

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_token(services: Services, access_token: str) -> Principal:
    principal = decode_token(services.settings, access_token, "access")
    with services.database.begin_read() as session:
        check_device_session(session, principal)
    return principal


def authenticate_request(services: AppServices, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return authenticate_token(services, credentials.credentials)


SignedInUser = Annotated[Principal, Depends(authenticate_request)]


async def require_nutritionist(principal: SignedInUser) -> Principal:
    if principal.role != "nutritionist":
        raise ForbiddenError("The route requires role nutritionist")
    return principal


async def require_patient(principal: SignedInUser) -> Principal:
    if principal.role != "patient":
        raise ForbiddenError("The route requires role patient")
    return principal


Nutritionist = Annotated[Principal, Depends(require_nutritionist)]
PatientUser = Annotated[Principal, Depends(require_patient)]
