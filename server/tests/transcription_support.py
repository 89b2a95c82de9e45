"""Helpers shared by the transcription tests and the benchmark."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

from alecrim.transcription.tasks import run_next_step
from tests.builders import build_consultation, create_patient, create_record
from tests.fake_transcriber import get_control_path

SERVER_DIRECTORY = Path(__file__).parent.parent


def create_recorded_consultation(client):
    body = build_consultation(create_patient(client)["id"], consentedAt="2027-01-11T13:00:00Z")
    return create_record(client, "consultations", body)


def upload_audio(client, consultation, segments=(b"audio",), language="en"):
    return client.post(
        f"/consultations/{consultation['id']}/audio",
        data={"language": language},
        files=[("segments", ("recording.m4a", segment)) for segment in segments],
    )


def start_transcription(client, segments=(b"audio",), language="en"):
    response = upload_audio(client, create_recorded_consultation(client), segments, language)
    assert response.status_code == 200, response.text
    return response.json()


def fetch_consultation(client, consultation):
    return client.get(f"/consultations/{consultation['id']}").json()


def list_audio_files(settings):
    return sorted(path for path in settings.audio_directory.rglob("*") if path.is_file())


def run_all_steps(services, transcriber):
    while run_next_step(services, transcriber):
        pass


def set_fake_mode(settings, client, mode):
    path = get_control_path(settings.audio_directory, client.account["user"]["id"])
    path.parent.mkdir(exist_ok=True)
    path.write_text(mode)


def wait_until(get_value, timeout_seconds=120, interval_seconds=0.1):
    """Poll get_value until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} seconds")
        time.sleep(interval_seconds)
    return value


def wait_for_result(client, consultation, timeout_seconds=120, interval_seconds=0.1):
    wait_until(
        lambda: fetch_consultation(client, consultation)["status"] != "transcribing",
        timeout_seconds,
        interval_seconds,
    )
    return fetch_consultation(client, consultation)


@contextmanager
def start_worker(settings, module_name="dev.worker", **overrides):
    """Run a worker in its own process group, which gets SIGKILL when the block exits."""
    values = {
        **settings.model_dump(exclude_none=True),
        "secret_key": settings.secret_key.get_secret_value(),
        **overrides,
    }
    environment = {name: value for name, value in os.environ.items() if "ALECRIM_" not in name}
    environment.update({f"ALECRIM_{name.upper()}": str(value) for name, value in values.items()})
    with (
        get_worker_log_path(settings).open("a") as log_file,
        subprocess.Popen(
            [sys.executable, "-u", "-m", module_name],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        ) as process,
    ):
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def get_worker_log_path(settings):
    return settings.audio_directory.parent / "worker.log"
