"""Rate limits, counted in the database so that they hold while Redis is down."""

import hmac
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete, func, select

from alecrim.columns import get_current_time
from alecrim.errors import RateLimitedError
from alecrim.rate_limits.models import RateLimitAttempt
from alecrim.services import Services


@dataclass(frozen=True)
class RateLimit:
    name: str
    attempt_count: int
    window: timedelta


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


def record_attempt(services: Services, limit: RateLimit, subject: str) -> int:
    """Count one attempt of subject in its own transaction and return the attempt's id."""
    secret = services.settings.secret_key.get_secret_value().encode()
    key_hash = hmac.new(secret, f"{limit.name}:{subject}".encode(), "sha256").hexdigest()
    now = get_current_time()
    with services.database.begin_write() as session:
        session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= now))
        count_query = select(func.count()).where(RateLimitAttempt.key_hash == key_hash)
        if session.scalars(count_query).one() >= limit.attempt_count:
            raise RateLimitedError(f"{limit.name} allows {limit.attempt_count} per {limit.window}")
        attempt = RateLimitAttempt(key_hash=key_hash, expires_at=now + limit.window)
        session.add(attempt)
    return attempt.id


@contextmanager
def limit_failures(services: Services, limit: RateLimit, subject: str) -> Iterator[None]:
    """Count the block as an attempt unless it succeeds. Enter it outside any transaction."""
    attempt_id = record_attempt(services, limit, subject)
    yield
    with services.database.begin_write() as session:
        session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id == attempt_id))
