"""Salted password hashes. Hashing is slow, so call these outside a write transaction."""

import bcrypt

from alecrim.settings import Settings


def hash_password(settings: Settings, password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(settings.password_hash_rounds)).decode()


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Take the same time when password_hash is None, so that timing reveals no account."""
    if password_hash is None:
        hash_password(settings, password)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
