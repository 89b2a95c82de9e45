"""Change announcements over Redis publish/subscribe. They carry no data."""

from collections.abc import AsyncIterator

import redis
import redis.asyncio
import structlog
from redis.backoff import NoBackoff
from redis.retry import Retry

REDIS_TIMEOUT_SECONDS = 0.5

logger = structlog.get_logger()


def get_channel_name(user_id: str) -> str:
    return f"alecrim:changes:{user_id}"


class ChangePublisher:
    def __init__(self, redis_url: str) -> None:
        self._client = redis.Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), 1),
        )

    def publish_change(self, user_id: str) -> None:
        """A failure is only logged: the write has committed, and devices also poll."""
        try:
            self._client.publish(get_channel_name(user_id), "")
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
