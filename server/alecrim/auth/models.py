from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alecrim.columns import Base, get_current_time


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True)
    role: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # The revision of the last change in this user's practice.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedUser(Base):
    """Id-only tombstone. It tells a deleted account from one that a restored backup lacks."""

    __tablename__ = "deleted_users"

    id: Mapped[str] = mapped_column(primary_key=True)


class DeviceSession(Base):
    """One sign-in. Deleting the row revokes its refresh token and its access tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str]
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
