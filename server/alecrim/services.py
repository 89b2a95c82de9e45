"""The connections of one process, built from its settings. Nothing connects until first use."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from alecrim.database import Database
from alecrim.jobs import JobQueue
from alecrim.settings import Settings
from alecrim.sync.notifications import ChangePublisher


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    jobs: JobQueue


def create_services(settings: Settings) -> Services:
    publisher = ChangePublisher(settings.redis_url)
    return Services(
        settings=settings,
        database=Database(settings, publisher.publish_change),
        jobs=JobQueue(settings.redis_url),
    )


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]
