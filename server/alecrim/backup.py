"""Backup commands: `python -m alecrim.backup create PATH` and `... restore PATH`.

A backup is a ZIP archive of the database, the stored audio and a manifest. Both commands are safe
while the API and the worker run.
"""

import argparse
import os
import shutil
import sqlite3
import sys
import zipfile
import zlib
from contextlib import ExitStack, closing, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO, Literal
from uuid import uuid4

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import NullPool, create_engine, make_url, update

from alecrim.columns import get_current_time
from alecrim.settings import Settings
from alecrim.sync.models import DatabaseState

DATABASE_MEMBER = "alecrim.db"
MANIFEST_MEMBER = "manifest.json"
AUDIO_MEMBER_DIRECTORY = "audio"
LOCK_TIMEOUT_SECONDS = 60
# zipfile reports a damaged header as one of these; a ValidationError is a ValueError.
ARCHIVE_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, KeyError, ValueError, RuntimeError)


class BackupError(Exception):
    pass


class Manifest(BaseModel):
    format_version: Literal[1] = 1
    taken_at: AwareDatetime
    audio_paths: list[str]


def get_database_path(settings: Settings) -> Path:
    return Path(make_url(settings.database_url).database or "")


def open_database(path: Path) -> closing[sqlite3.Connection]:
    return closing(sqlite3.connect(path, timeout=LOCK_TIMEOUT_SECONDS, isolation_level=None))


def list_relative_paths(directory: Path) -> list[str]:
    """Unlike Path.rglob, os.walk skips a directory that is deleted during the walk."""
    return [
        Path(parent, name).relative_to(directory).as_posix()
        for parent, _, names in os.walk(directory)
        for name in names
    ]


def take_snapshot(settings: Settings, copy_path: Path, files: ExitStack) -> dict[str, BinaryIO]:
    """Copy the database to copy_path and return the audio of the same instant, as open files.

    Audio is deleted only after a commit. The write lock is therefore held while the files are
    opened and the read transaction begins, and released before anything is copied.
    """
    database_path = get_database_path(settings)
    audio_files: dict[str, BinaryIO] = {}
    with open_database(database_path) as reader, open_database(copy_path) as copy:
        with open_database(database_path) as lock_holder:
            lock_holder.execute("BEGIN IMMEDIATE")
            reader.execute("BEGIN")
            reader.execute("SELECT epoch FROM database_state").fetchall()
            for path in list_relative_paths(settings.audio_directory):
                with suppress(FileNotFoundError):
                    audio_path = settings.audio_directory / path
                    audio_files[path] = files.enter_context(audio_path.open("rb"))
        reader.backup(copy)
        # Drops the fragments of deleted rows that await the server's next compaction.
        copy.execute("VACUUM")
    return audio_files


def create_backup(settings: Settings, backup_path: Path) -> Manifest:
    """Write a new archive. backup_path appears only once the archive is complete."""
    if backup_path.exists():
        raise BackupError(f"{backup_path} already exists")
    if not get_database_path(settings).is_file():
        raise BackupError(f"The database {get_database_path(settings)} does not exist")
    taken_at = get_current_time()
    with TemporaryDirectory(dir=backup_path.parent) as directory_name, ExitStack() as files:
        copy_path = Path(directory_name, DATABASE_MEMBER)
        archive_path = Path(directory_name, "backup.zip")
        audio_files = take_snapshot(settings, copy_path, files)
        check_database_integrity(copy_path)
        manifest = Manifest(taken_at=taken_at, audio_paths=list(audio_files))
        with archive_path.open("wb") as output:
            with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
                archive.writestr(MANIFEST_MEMBER, manifest.model_dump_json())
                archive.write(copy_path, DATABASE_MEMBER)
                for path, audio_file in audio_files.items():
                    member_name = f"{AUDIO_MEMBER_DIRECTORY}/{path}"
                    with archive.open(member_name, "w", force_zip64=True) as member:
                        shutil.copyfileobj(audio_file, member)
            output.flush()
            os.fsync(output.fileno())
        archive_path.chmod(0o600)
        archive_path.rename(backup_path)
    return manifest


def check_database_integrity(path: Path) -> None:
    with open_database(path) as connection:
        (result,) = connection.execute("PRAGMA integrity_check(1)").fetchone()
    if result != "ok":
        raise sqlite3.DatabaseError(f"integrity_check failed: {result}")


def extract_backup(backup_path: Path, output_directory: Path) -> Manifest:
    """Extract every member that the manifest lists, which verifies each member's checksum."""
    try:
        with zipfile.ZipFile(backup_path) as archive:
            manifest = Manifest.model_validate_json(archive.read(MANIFEST_MEMBER))
            audio_members = [f"{AUDIO_MEMBER_DIRECTORY}/{path}" for path in manifest.audio_paths]
            archive.extractall(output_directory, [DATABASE_MEMBER, *audio_members])
        check_database_integrity(output_directory / DATABASE_MEMBER)
    except (*ARCHIVE_ERRORS, sqlite3.DatabaseError) as error:
        raise BackupError(f"{backup_path} is damaged; nothing was changed: {error}") from error
    return manifest


def start_new_epoch(database_path: Path, manifest: Manifest) -> None:
    engine = create_engine(f"sqlite:///{database_path}", poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(
            update(DatabaseState).values(epoch=str(uuid4()), backup_taken_at=manifest.taken_at)
        )


def replace_database(source_path: Path, database_path: Path) -> None:
    """Overwrite database_path in one transaction, which its open connections see at once."""
    with open_database(source_path) as source, open_database(database_path) as target:
        source.backup(target)
        target.execute("PRAGMA wal_checkpoint(TRUNCATE)")


def restore_backup(settings: Settings, backup_path: Path) -> Manifest:
    """Replace the database and the audio. Nothing changes until the archive is verified."""
    database_path = get_database_path(settings)
    database_path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=database_path.parent) as directory_name:
        staging_directory = Path(directory_name)
        manifest = extract_backup(backup_path, staging_directory)
        start_new_epoch(staging_directory / DATABASE_MEMBER, manifest)
        stale_paths = set(list_relative_paths(settings.audio_directory)) - set(manifest.audio_paths)
        if manifest.audio_paths:
            staged_audio = staging_directory / AUDIO_MEMBER_DIRECTORY
            shutil.copytree(staged_audio, settings.audio_directory, dirs_exist_ok=True)
        replace_database(staging_directory / DATABASE_MEMBER, database_path)
    for path in stale_paths:
        (settings.audio_directory / path).unlink(missing_ok=True)
    return manifest


def run_command() -> None:
    commands = {"create": create_backup, "restore": restore_backup}
    parser = argparse.ArgumentParser(prog="python -m alecrim.backup")
    parser.add_argument("command", choices=commands)
    parser.add_argument("path", type=Path, help="the backup archive")
    arguments = parser.parse_args()
    try:
        manifest = commands[arguments.command](Settings(), arguments.path)
    except (BackupError, OSError, sqlite3.Error) as error:
        sys.exit(f"Cannot {arguments.command} the backup: {error}")
    print(
        f"{arguments.command.capitalize()}d {arguments.path}: database of "
        f"{manifest.taken_at:%Y-%m-%d %H:%M:%S} UTC, {len(manifest.audio_paths)} audio files"
    )


if __name__ == "__main__":
    run_command()
