import random
import threading

import pytest
import redis
from sqlalchemy import select

from alecrim import compaction
from alecrim.backup import get_database_path, open_database
from alecrim.columns import Base
from alecrim.patients.models import PatientModel
from alecrim.sync.notifications import get_channel_name
from tests.builders import PASSWORD, build_patient, create_id, create_patient, sign_up
from tests.populated_practice import populate_practice
from tests.transcription_support import list_audio_files

MARKER = "Quitéria Zaffarano"
# Every other table must have a row that names the practice, so a new table fails the first test.
TABLES_WITHOUT_OWNER = {"database_state", "deleted_users", "rate_limit_attempts"}


@pytest.fixture
def practice(app):
    return populate_practice(app, MARKER)


def get_user_id(client):
    return client.account["user"]["id"]


def delete_account(client):
    assert client.post("/account/deletion", json={"password": PASSWORD}).status_code == 204


def delete_patient(practice):
    assert practice.nutritionist.delete(f"/patients/{practice.patient_id}").status_code == 204


def delete_practice(practice):
    delete_account(practice.nutritionist)


def find_rows(services, *texts):
    """Return, by table name, the rows in which any column contains one of texts."""
    with services.database.begin_read() as session:
        rows_by_table = {
            name: [
                row._asdict()
                for row in session.execute(select(table))
                if any(text in str(value) for text in texts for value in row)
            ]
            for name, table in Base.metadata.tables.items()
        }
    return {name: rows for name, rows in rows_by_table.items() if rows}


def read_database_files(settings):
    path = get_database_path(settings)
    return b"".join(file.read_bytes() for file in path.parent.glob(f"{path.name}*"))


def test_the_populated_practice_has_a_row_in_every_owned_table(services, practice):
    user_id = get_user_id(practice.nutritionist)

    table_names = set(find_rows(services, user_id, *practice.patient_row_ids))

    assert table_names == set(Base.metadata.tables) - TABLES_WITHOUT_OWNER


def test_a_deleted_patient_leaves_only_a_tombstone(services, practice):
    delete_patient(practice)

    rows = find_rows(services, MARKER, *practice.patient_row_ids)

    assert list(rows) == ["changes"]
    assert [(row["resource"], row["is_deleted"]) for row in rows["changes"]] == [("patients", True)]


def test_a_deleted_practice_leaves_only_a_tombstone(services, practice):
    user = practice.nutritionist.account["user"]

    delete_practice(practice)

    rows = find_rows(services, user["id"], user["email"], MARKER, *practice.patient_row_ids)
    assert rows == {"deleted_users": [{"id": user["id"]}]}


def test_a_deleted_patient_account_leaves_only_a_tombstone(services, practice):
    user = practice.patient_account.account["user"]

    delete_account(practice.patient_account)

    assert find_rows(services, user["id"], user["email"]) == {"deleted_users": [{"id": user["id"]}]}


def test_deleting_a_practice_leaves_other_practices_unchanged(app, services, practice):
    other_id = get_user_id(populate_practice(app).nutritionist)
    expected_rows = find_rows(services, other_id)

    delete_practice(practice)

    assert find_rows(services, other_id) == expected_rows


def test_the_email_of_a_deleted_account_can_sign_up_again(app, practice):
    delete_practice(practice)

    client = sign_up(app, email=practice.nutritionist.account["user"]["email"])

    assert client.get("/patients").json()["items"] == []


def test_the_feed_reports_that_a_patient_deleted_their_account(practice):
    cursor = practice.nutritionist.get("/sync/changes").json()["cursor"]

    delete_account(practice.patient_account)

    page = practice.nutritionist.get("/sync/changes", params={"cursor": cursor}).json()
    assert [patient["linkedUserId"] for patient in page["records"]["patients"]] == [None]
    assert [tombstone["resource"] for tombstone in page["tombstones"]] == ["activityDays"]


@pytest.mark.parametrize("delete_data", [delete_patient, delete_practice])
class TestEitherDeletion:
    def test_removes_the_audio(self, settings, practice, delete_data):
        assert list_audio_files(settings)

        delete_data(practice)

        assert not list_audio_files(settings)

    def test_removes_the_text_from_the_database_and_its_wal(self, settings, practice, delete_data):
        assert MARKER.encode() in read_database_files(settings)

        delete_data(practice)

        assert MARKER.encode() not in read_database_files(settings)

    def test_notifies_the_linked_account(self, settings, practice, delete_data):
        with redis.Redis.from_url(settings.redis_url).pubsub() as subscription:
            subscription.subscribe(get_channel_name(get_user_id(practice.patient_account)))
            assert subscription.get_message(timeout=10)["type"] == "subscribe"

            delete_data(practice)

            assert subscription.get_message(timeout=10)["type"] == "message"


@pytest.fixture
def timers(monkeypatch):
    """The scheduled compactions, which run only when the test calls their function."""
    started_timers = []

    class RecordedTimer(threading.Timer):
        def start(self):
            started_timers.append(self)

    monkeypatch.setattr(compaction, "Timer", RecordedTimer)
    return started_timers


def test_compaction_removes_the_fragments_of_moved_rows(timers, settings, services, nutritionist):
    generator = random.Random(1)
    patient_ids = [create_id() for _ in range(120)]
    for patient_id in patient_ids * 2:
        body = build_patient(notes=f"<{patient_id}>" * generator.randint(1, 25))
        nutritionist.put(f"/patients/{patient_id}", json=body)
    deleted_ids = generator.sample(patient_ids, 60)
    for patient_id in deleted_ids:
        with services.database.begin_write() as session:
            session.delete(session.get_one(PatientModel, patient_id))

    timers[0].function()

    content = read_database_files(settings)
    assert [name for name in deleted_ids if f"<{name}>".encode() in content] == []


def test_several_deletions_share_one_compaction(timers, nutritionist):
    for _ in range(3):
        nutritionist.delete(f"/patients/{create_patient(nutritionist)['id']}")

    assert len(timers) == 1


def test_text_that_a_reader_kept_in_the_wal_is_removed_later(timers, settings, practice):
    with open_database(get_database_path(settings)) as reader:
        reader.execute("BEGIN")
        reader.execute("SELECT name FROM patients").fetchall()
        delete_patient(practice)
        timers.pop().function()

    timers.pop().function()

    assert MARKER.encode() not in read_database_files(settings)
