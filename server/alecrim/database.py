"""SQLite connections and transactions."""

import sqlite3
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, create_engine, event
from sqlalchemy.orm import Session

from alecrim.auth.models import User
from alecrim.compaction import Compactor
from alecrim.records.models import RecordModel
from alecrim.settings import Settings
from alecrim.write_queue import WriteQueue

BUSY_TIMEOUT_MILLISECONDS = 8000


def configure_connection(connection: sqlite3.Connection, _connection_record: object) -> None:
    # The driver must not begin transactions; begin_read and begin_write choose their mode.
    connection.isolation_level = None
    connection.execute(f"PRAGMA busy_timeout={BUSY_TIMEOUT_MILLISECONDS}")
    connection.execute("PRAGMA journal_mode=WAL")
    connection.execute("PRAGMA synchronous=FULL")
    connection.execute("PRAGMA foreign_keys=ON")
    connection.execute("PRAGMA secure_delete=ON")


def create_sqlite_engine(url: str, pool_size: int) -> Engine:
    engine = create_engine(
        url, pool_size=pool_size, max_overflow=-1, pool_use_lifo=True, hide_parameters=True
    )
    event.listen(engine, "connect", configure_connection)
    return engine


def run_after_commit(session: Session, callback: Callable[[], None]) -> None:
    """Run callback once the write transaction of session has committed."""
    session.info["commit_callbacks"].append(callback)


def notify_after_commit(session: Session, user_id: str) -> None:
    """Announce a change to the devices of user_id once the transaction has committed."""
    session.info["notified_user_ids"].add(user_id)


class WriteSession(Session):
    has_deleted_user_data = False


@event.listens_for(WriteSession, "persistent_to_deleted")
def record_deletion(session: WriteSession, row: object) -> None:
    if isinstance(row, RecordModel | User):
        session.has_deleted_user_data = True


class Database:
    """Opens transactions. A route commits before it responds, in a `with` block or write_queue.

    A FastAPI dependency cannot own the transaction: it would hold the write lock while it waits
    for a pool thread, and every pool thread could be waiting for that lock.
    """

    def __init__(self, settings: Settings, publish_change: Callable[[str], None]) -> None:
        self.read_engine = create_sqlite_engine(settings.database_url, pool_size=20)
        # SQLite drops a connection's page cache whenever another connection writes.
        self._write_engine = create_sqlite_engine(settings.database_url, pool_size=1)
        self._settings = settings
        self._publish_change = publish_change
        # Threads queue on this lock instead of polling in SQLite's busy handler.
        self._write_lock = threading.Lock()
        self.write_queue = WriteQueue(self.begin_write)
        self.compactor = Compactor(self._write_engine.url.database or "", self._write_lock)

    def close(self) -> None:
        self.write_queue.close()
        self.read_engine.dispose()
        self._write_engine.dispose()

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        with Session(self.read_engine) as session:
            session.connection().exec_driver_sql("BEGIN")
            yield session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        session = WriteSession(self._write_engine, expire_on_commit=False)
        session.info.update(settings=self._settings, commit_callbacks=[], notified_user_ids=set())
        with self._write_lock, session, session.begin():
            session.connection().exec_driver_sql("BEGIN IMMEDIATE")
            yield session
        for callback in session.info["commit_callbacks"]:
            callback()
        for user_id in session.info["notified_user_ids"]:
            self._publish_change(user_id)
        if session.has_deleted_user_data:
            self.compactor.erase_deleted_text()
