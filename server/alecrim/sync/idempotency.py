from sqlalchemy.orm import Session

from alecrim.sync.models import IdempotencyKey


def claim_idempotency_key(session: Session, user_id: str, key: str | None) -> bool:
    """Record key in this transaction. Return False if a committed write already used it."""
    if key is None:
        return True
    if session.get(IdempotencyKey, (user_id, key)) is not None:
        return False
    session.add(IdempotencyKey(user_id=user_id, key=key))
    return True
