"""Change announcements over Redis publish/subscribe. They carry no data."""

import threading
from collections.abc import AsyncIterator

import redis
import redis.asyncio
import structlog
from redis.backoff import NoBackoff
from redis.retry import Retry

REDIS_TIMEOUT_SECONDS = 0.5
PUBLISH_DELAY_SECONDS = 0.05

logger = structlog.get_logger()


def get_channel_name(user_id: str) -> str:
    return f"alecrim:changes:{user_id}"


class ChangePublisher:
    """Publishes from a timer thread: no write waits for Redis, and a burst is announced once."""

    def __init__(self, redis_url: str) -> None:
        self._client = redis.Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), 1),
        )
        self._pending_user_ids: set[str] = set()
        self._pending_lock = threading.Lock()

    def publish_change(self, user_id: str) -> None:
        with self._pending_lock:
            if not self._pending_user_ids:
                threading.Timer(PUBLISH_DELAY_SECONDS, self._publish_pending_changes).start()
            self._pending_user_ids.add(user_id)

    def _publish_pending_changes(self) -> None:
        """A failure is only logged: the writes have committed, and devices also poll."""
        with self._pending_lock:
            user_ids, self._pending_user_ids = self._pending_user_ids, set()
        pipeline = self._client.pipeline(transaction=False)
        for user_id in user_ids:
            pipeline.publish(get_channel_name(user_id), "")
        try:
            pipeline.execute()
        except redis.RedisError as error:
            logger.warning("change_notification_failed", error_type=type(error).__name__)


async def subscribe_to_changes(redis_url: str, user_id: str) -> AsyncIterator[None]:
    """Yield once when the subscription starts, then once per announcement."""
    async with (
        redis.asyncio.Redis.from_url(redis_url, socket_timeout=None) as client,
        client.pubsub() as subscription,
    ):
        await subscription.subscribe(get_channel_name(user_id))
        async for _message in subscription.listen():
            yield
