import os
import subprocess
import sys
import threading
import zipfile
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient

from alecrim.backup import BackupError, create_backup, restore_backup
from alecrim.main import create_app
from tests.builders import build_appointment, create_patient, create_record


@pytest.fixture
def backup_path(tmp_path):
    return tmp_path / "backup.zip"


def list_patient_names(client):
    return {patient["name"] for patient in client.get("/patients").json()["items"]}


def write_audio(settings, relative_path):
    path = settings.audio_directory / relative_path
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"audio")
    return path


def run_backup_command(settings, *arguments):
    values = {**settings.model_dump(exclude_none=True), "secret_key": "s" * 32}
    names = [name for name, field in type(settings).model_fields.items() if field.is_required()]
    environment = {**os.environ, **{f"ALECRIM_{name.upper()}": str(values[name]) for name in names}}
    command = [sys.executable, "-m", "alecrim.backup", *map(str, arguments)]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_the_commands_return_a_running_server_to_the_backup(settings, nutritionist, backup_path):
    create_patient(nutritionist, name="Before")
    assert run_backup_command(settings, "create", backup_path).returncode == 0
    create_patient(nutritionist, name="After")

    assert run_backup_command(settings, "restore", backup_path).returncode == 0

    assert list_patient_names(nutritionist) == {"Before"}


def test_the_command_reports_a_missing_backup_without_a_traceback(settings, backup_path):
    result = run_backup_command(settings, "restore", backup_path)

    assert result.returncode == 1
    assert result.stderr.startswith("Cannot restore the backup:")


def test_each_restore_starts_a_new_epoch(settings, nutritionist, backup_path):
    create_backup(settings, backup_path)
    epochs = {nutritionist.get("/sync/changes").json()["epoch"]}

    for _ in range(2):
        restore_backup(settings, backup_path)
        epochs.add(nutritionist.get("/sync/changes").json()["epoch"])

    assert len(epochs) == 3


def test_the_feed_reports_when_the_restored_backup_began(settings, nutritionist, backup_path):
    with time_machine.travel(datetime(2027, 1, 4, 3, 0, tzinfo=UTC), tick=False):
        create_backup(settings, backup_path)

    restore_backup(settings, backup_path)

    assert nutritionist.get("/sync/changes").json()["backupTakenAt"] == "2027-01-04T03:00:00.000Z"


def test_restore_replaces_the_audio(settings, backup_path):
    archived_path = write_audio(settings, "owner/patient/first/0")
    create_backup(settings, backup_path)
    archived_path.unlink()
    later_path = write_audio(settings, "owner/patient/second/0")

    restore_backup(settings, backup_path)

    assert archived_path.read_bytes() == b"audio"
    assert not later_path.exists()


def test_a_backup_restores_on_an_empty_host(settings, nutritionist, backup_path, tmp_path):
    create_patient(nutritionist, name="Before")
    create_backup(settings, backup_path)
    empty_host = settings.model_copy(update={"database_url": f"sqlite:///{tmp_path}/new/a.db"})

    restore_backup(empty_host, backup_path)

    client = TestClient(create_app(empty_host), headers=nutritionist.headers)
    assert list_patient_names(client) == {"Before"}


def test_a_backup_under_write_load_holds_whole_transactions(settings, nutritionist, backup_path):
    has_written, should_stop = threading.Event(), threading.Event()

    def write_records():
        day = 0
        while not should_stop.is_set():
            day += 1
            patient = create_patient(nutritionist)
            start = datetime.fromtimestamp(day * 86_400, UTC).isoformat()
            create_record(
                nutritionist, "appointments", build_appointment(patient["id"], start=start)
            )
            has_written.set()

    with ThreadPoolExecutor() as executor:
        writer = executor.submit(write_records)
        assert has_written.wait(timeout=30)
        create_backup(settings, backup_path)
        should_stop.set()
        writer.result()
    restore_backup(settings, backup_path)

    page = nutritionist.get("/sync/changes").json()
    assert page["records"]["appointments"]
    assert sum(map(len, page["records"].values())) == page["cursor"]


def truncate_archive(path):
    path.write_bytes(path.read_bytes()[:-200])


def flip_archive_byte(path):
    content = bytearray(path.read_bytes())
    content[len(content) // 2] ^= 0xFF
    path.write_bytes(content)


def rewrite_archive(path, replacements):
    with zipfile.ZipFile(path) as archive:
        members = {name: archive.read(name) for name in archive.namelist()} | replacements
    with zipfile.ZipFile(path, "w") as archive:
        for name, content in members.items():
            if content is not None:
                archive.writestr(name, content)


@pytest.mark.parametrize(
    "damage_archive",
    [
        truncate_archive,
        flip_archive_byte,
        pytest.param(lambda path: path.write_bytes(b""), id="empty"),
        pytest.param(lambda path: rewrite_archive(path, {"audio/a/0": None}), id="missing_audio"),
        pytest.param(lambda path: rewrite_archive(path, {"alecrim.db": b"x" * 999}), id="database"),
    ],
)
def test_a_damaged_backup_changes_nothing(settings, nutritionist, backup_path, damage_archive):
    write_audio(settings, "a/0")
    create_backup(settings, backup_path)
    create_patient(nutritionist, name="After")
    later_path = write_audio(settings, "b/0")
    damage_archive(backup_path)

    with pytest.raises(BackupError, match="is damaged"):
        restore_backup(settings, backup_path)

    assert list_patient_names(nutritionist) == {"After"}
    assert later_path.exists()


def test_create_does_not_overwrite_a_file(settings, backup_path):
    backup_path.write_text("earlier backup")

    with pytest.raises(BackupError, match="already exists"):
        create_backup(settings, backup_path)

    assert backup_path.read_text() == "earlier backup"


def test_only_the_owner_can_read_a_backup(settings, backup_path):
    create_backup(settings, backup_path)

    assert backup_path.stat().st_mode & 0o777 == 0o600
