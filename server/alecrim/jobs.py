"""The Celery application, shared by the API, which enqueues jobs, and the worker."""

from collections.abc import Iterator
from contextlib import contextmanager

from celery import Celery
from kombu import Connection
from kombu.exceptions import OperationalError
from redis import RedisError

from alecrim.errors import UnavailableError

DEFAULT_QUEUE = "default"
TRANSCRIPTION_QUEUE = "transcription"


class JobQueue:
    def __init__(self, redis_url: str) -> None:
        self.celery_app = Celery("alecrim", broker=redis_url, set_as_current=False)
        self.celery_app.conf.update(
            task_default_queue=DEFAULT_QUEUE,
            task_routes={"transcription.*": {"queue": TRANSCRIPTION_QUEUE}},
            task_ignore_result=True,
            task_acks_late=True,
            task_publish_retry=False,
            worker_prefetch_multiplier=1,
            worker_enable_remote_control=False,
            broker_connection_retry_on_startup=True,
            broker_connection_max_retries=None,
            broker_transport_options={"socket_connect_timeout": 2, "socket_timeout": 5},
        )

    def enqueue_job(self, task_name: str, *arguments: str | int) -> None:
        """Send a task to the broker, or raise UnavailableError at once when Redis is down."""
        with self._connect_to_broker() as connection:
            # argsrepr keeps the arguments out of the worker's log.
            self.celery_app.send_task(task_name, args=arguments, argsrepr="", connection=connection)

    def count_queued_jobs(self, queue_name: str) -> int:
        with self._connect_to_broker() as connection:
            return int(connection.default_channel.queue_declare(queue_name).message_count)

    @contextmanager
    def _connect_to_broker(self) -> Iterator[Connection]:
        try:
            with self.celery_app.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
                yield connection
        except (OperationalError, RedisError) as error:
            raise UnavailableError("The job broker is unreachable") from error
