"""Celery worker entry point: `python -m alecrim.worker`."""

from alecrim.auth.tasks import register_auth_tasks
from alecrim.services import create_services
from alecrim.settings import Settings


def run_worker(settings: Settings) -> None:
    services = create_services(settings)
    register_auth_tasks(services)
    services.jobs.celery_app.Worker(concurrency=2, loglevel="INFO", quiet=True).start()


if __name__ == "__main__":
    run_worker(Settings())
