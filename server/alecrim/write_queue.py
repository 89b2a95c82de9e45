"""Group commit: the writes that wait for the database share its next transaction."""

import asyncio
from collections import deque
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Any, TypeVar

from sqlalchemy.orm import Session

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class QueuedWrite:
    write: Callable[[Session], Any]
    future: Future[Any]


class WriteQueue:
    """Runs writes in order on one thread, so a backlog takes no pool thread from the readers."""

    def __init__(self, begin_write: Callable[[], AbstractContextManager[Session]]) -> None:
        self._begin_write = begin_write
        self._pending_writes: deque[QueuedWrite] = deque()
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="writer")

    async def run_write(self, write: Callable[[Session], ResultT]) -> ResultT:
        """Return the result of write once it has committed.

        write runs a second time if its batch is rolled back, so it must change only the session.
        """
        future: Future[ResultT] = Future()
        # A running future cannot be cancelled, so the writer thread can always resolve it.
        future.set_running_or_notify_cancel()
        self._pending_writes.append(QueuedWrite(write, future))
        self._executor.submit(self._run_pending_writes)
        return await asyncio.wrap_future(future)

    def close(self) -> None:
        self._executor.shutdown()

    def _run_pending_writes(self) -> None:
        batch = [self._pending_writes.popleft() for _ in range(len(self._pending_writes))]
        if batch:
            self._run_batch(batch)

    def _run_batch(self, batch: list[QueuedWrite]) -> None:
        results = []
        try:
            with self._begin_write() as session:
                for queued in batch:
                    result = queued.write(session)
                    session.flush()
                    # The next write must not see rows that a cascade has since deleted.
                    session.expunge_all()
                    results.append(result)
        except Exception as error:
            has_failed_before_commit = len(results) < len(batch)
            for queued in batch:
                if has_failed_before_commit and len(batch) > 1:
                    self._run_batch([queued])
                else:
                    queued.future.set_exception(error)
        else:
            for queued, result in zip(batch, results, strict=True):
                queued.future.set_result(result)
