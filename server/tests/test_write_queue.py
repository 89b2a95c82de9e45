import asyncio
import threading

import pytest
from sqlalchemy import select

from alecrim.auth.models import DeletedUser
from alecrim.database import run_after_commit
from alecrim.errors import ConflictError


@pytest.fixture
def run_as_one_batch(services):
    """Queue the writes while an earlier one holds the thread. Return their results or errors."""
    write_queue = services.database.write_queue
    has_started, may_finish = threading.Event(), threading.Event()

    def hold_thread(_session):
        has_started.set()
        may_finish.wait()

    async def release_thread():
        may_finish.set()

    async def run_writes(writes):
        holder = asyncio.create_task(write_queue.run_write(hold_thread))
        await asyncio.to_thread(has_started.wait)
        calls = [write_queue.run_write(write) for write in writes]
        outcomes = await asyncio.gather(*calls, release_thread(), holder, return_exceptions=True)
        return outcomes[: len(writes)]

    return lambda *writes: asyncio.run(run_writes(writes))


def build_insert(row_id, error=None):
    def insert_row(session):
        session.add(DeletedUser(id=row_id))
        session.flush()
        if error:
            raise error
        return row_id

    return insert_row


def list_stored_ids(services):
    with services.database.begin_read() as session:
        return sorted(session.scalars(select(DeletedUser.id)))


def test_waiting_writes_share_a_transaction(run_as_one_batch):
    def get_transaction(session):
        return session.get_transaction()

    first, second = run_as_one_batch(get_transaction, get_transaction)

    assert first is second


def test_each_write_receives_its_own_outcome(run_as_one_batch):
    error = ConflictError("Refused")

    outcomes = run_as_one_batch(build_insert("a"), build_insert("b", error), build_insert("c"))

    assert outcomes == ["a", error, "c"]


def test_only_the_refused_write_of_a_batch_is_rolled_back(run_as_one_batch, services):
    refused_insert = build_insert("b", ConflictError("Refused"))

    run_as_one_batch(build_insert("a"), refused_insert, build_insert("c"))

    assert list_stored_ids(services) == ["a", "c"]


def test_a_commit_callback_runs_once_when_its_batch_is_repeated(run_as_one_batch):
    calls = []

    run_as_one_batch(
        lambda session: run_after_commit(session, lambda: calls.append("called")),
        build_insert("a", ConflictError("Refused")),
    )

    assert calls == ["called"]


def test_a_committed_batch_is_not_repeated_when_a_callback_fails(run_as_one_batch):
    calls = []

    def remove_file():
        raise OSError("Read-only file system")

    run_as_one_batch(calls.append, lambda session: run_after_commit(session, remove_file))

    assert len(calls) == 1
