"""The Celery application, shared by the API, which enqueues jobs, and the worker."""

from celery import Celery
from kombu.exceptions import OperationalError

from alecrim.errors import UnavailableError


class JobQueue:
    def __init__(self, redis_url: str) -> None:
        self.celery_app = Celery("alecrim", broker=redis_url, set_as_current=False)
        self.celery_app.conf.update(
            task_ignore_result=True,
            task_acks_late=True,
            task_publish_retry=False,
            worker_prefetch_multiplier=1,
            broker_connection_retry_on_startup=True,
            broker_connection_max_retries=None,
            broker_transport_options={"socket_connect_timeout": 2},
        )

    def enqueue_job(self, task_name: str, *arguments: str | int) -> None:
        """Send a task to the broker, or raise UnavailableError at once when Redis is down."""
        try:
            with self.celery_app.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
                # argsrepr keeps the arguments out of the worker's log.
                self.celery_app.send_task(
                    task_name, args=arguments, argsrepr="", connection=connection
                )
        except OperationalError as error:
            raise UnavailableError(f"Cannot enqueue {task_name}: broker unreachable") from error
