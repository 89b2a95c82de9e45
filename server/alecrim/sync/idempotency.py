from sqlalchemy import insert
from sqlalchemy.orm import Session

from alecrim.sync.models import IdempotencyKey

INSERT_KEY = insert(IdempotencyKey).prefix_with("OR IGNORE")


def claim_idempotency_key(session: Session, user_id: str, key: str | None) -> bool:
    """Record key in this transaction. Return False if a committed write already used it."""
    if key is None:
        return True
    return session.connection().execute(INSERT_KEY, {"user_id": user_id, "key": key}).rowcount == 1
