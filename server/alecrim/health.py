"""Liveness endpoint, also used by the app to detect a connection."""

from fastapi import APIRouter

from alecrim.schemas import ApiModel
from alecrim.services import AppServices
from alecrim.sync.feed import get_database_state

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
def get_health(services: AppServices) -> Health:
    with services.database.begin_read() as session:
        get_database_state(session)
    return Health(status="ok")
