"""Removes deleted text from the database file and its write-ahead log (WAL).

secure_delete zeroes a deleted row, but two kinds of copies outlive it: earlier frames in the WAL,
and fragments left on a page when the row moved to another. A checkpoint removes the first kind at
once. Only VACUUM removes the second; it blocks writers, so one run serves many deletions.
"""

import sqlite3
from contextlib import closing
from threading import Lock, Timer

import structlog

COMPACTION_DELAY_SECONDS = 15 * 60
# A checkpoint waits for readers, and writers wait for it.
LOCK_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


class Compactor:
    def __init__(self, database_path: str, write_lock: Lock) -> None:
        self._database_path = database_path
        self._write_lock = write_lock
        # Held from the scheduling of a compaction until it starts.
        self._schedule_lock = Lock()

    def erase_deleted_text(self) -> None:
        self._truncate_wal(after_vacuum=False)
        self.schedule_compaction()

    def schedule_compaction(self) -> None:
        if self._schedule_lock.acquire(blocking=False):
            timer = Timer(COMPACTION_DELAY_SECONDS, self._run_compaction)
            timer.daemon = True
            timer.start()

    def _run_compaction(self) -> None:
        self._schedule_lock.release()
        if self._truncate_wal(after_vacuum=True):
            logger.info("database_compacted")
        else:
            self.schedule_compaction()

    def _truncate_wal(self, *, after_vacuum: bool) -> bool:
        """Return False if another connection, such as a backup's, or an error prevented it."""
        try:
            with (
                self._write_lock,
                closing(sqlite3.connect(self._database_path, LOCK_TIMEOUT_SECONDS)) as connection,
            ):
                if after_vacuum:
                    connection.execute("VACUUM")
                is_busy, _, _ = connection.execute("PRAGMA wal_checkpoint(TRUNCATE)").fetchone()
        except sqlite3.OperationalError as error:
            logger.warning("compaction_failed", error_name=error.sqlite_errorname)
            return False
        return not is_busy
