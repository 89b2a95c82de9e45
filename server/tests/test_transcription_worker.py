"""The worker as a separate process, with real Redis and the fake transcriber."""

import base64
import re

import pytest
import redis
from sqlalchemy import func, select

from alecrim.auth.models import PasswordReset
from alecrim.transcription.models import TranscriptionStep
from tests.fake_transcriber import CHUNK_COUNT, SAMPLE_CHUNKS
from tests.transcription_support import (
    fetch_consultation,
    get_worker_log_path,
    set_fake_mode,
    start_transcription,
    start_worker,
    wait_for_result,
    wait_until,
)


@pytest.fixture(autouse=True)
def broker(settings):
    settings.transcription_lease_seconds = 4
    with redis.Redis.from_url(settings.redis_url) as client:
        client.flushdb()
        yield client


def is_last_chunk_running(services):
    """Whether the last chunk is claimed and every other step is done."""
    query = select(TranscriptionStep.index, TranscriptionStep.attempt_count > 0).where(
        ~TranscriptionStep.is_done
    )
    with services.database.begin_read() as session:
        return session.execute(query).all() == [(CHUNK_COUNT, True)]


def start_stalled_transcription(client, services):
    set_fake_mode(services.settings, client, "stall")
    consultation = start_transcription(client)
    wait_until(lambda: is_last_chunk_running(services))
    return consultation


def read_worker_log(settings):
    return get_worker_log_path(settings).read_text()


def test_development_worker_announces_the_fake(settings):
    with start_worker(settings):
        assert wait_until(lambda: "sample transcript" in read_worker_log(settings))


def test_production_worker_without_an_engine_fails_the_job(settings, nutritionist):
    with start_worker(settings, "alecrim.worker"):
        result = wait_for_result(nutritionist, start_transcription(nutritionist))
    assert (result["status"], result["failureCause"]) == ("failed", "no_engine")


@pytest.mark.parametrize("is_redis_flushed", [False, True])
def test_job_resumes_after_sigkill(settings, services, nutritionist, broker, is_redis_flushed):
    with start_worker(settings):
        consultation = start_stalled_transcription(nutritionist, services)
    if is_redis_flushed:
        broker.flushdb()
    set_fake_mode(settings, nutritionist, "")
    with start_worker(settings):
        result = wait_for_result(nutritionist, consultation)
    assert result["transcript"] == "\n".join(SAMPLE_CHUNKS["en"])


def test_stalled_job_times_out(settings, nutritionist):
    set_fake_mode(settings, nutritionist, "stall")
    with start_worker(settings, transcription_step_timeout_seconds=2):
        result = wait_for_result(nutritionist, start_transcription(nutritionist))
    assert (result["status"], result["failureCause"]) == ("failed", "timeout")


def test_running_step_renews_its_lease(settings, services, nutritionist):
    def get_latest_lease_expiry():
        with services.database.begin_read() as session:
            return session.scalar(select(func.max(TranscriptionStep.lease_expires_at)))

    with start_worker(settings, transcription_concurrency=1):
        start_stalled_transcription(nutritionist, services)
        first_expiry = get_latest_lease_expiry()
        assert wait_until(lambda: get_latest_lease_expiry() > first_expiry)


def test_reset_mail_does_not_wait_for_a_transcription(settings, services, nutritionist):
    def count_reset_tokens():
        with services.database.begin_read() as session:
            return session.scalar(select(func.count()).select_from(PasswordReset))

    with start_worker(settings, transcription_concurrency=1):
        consultation = start_stalled_transcription(nutritionist, services)
        nutritionist.post("/auth/reset", json={"email": nutritionist.account["user"]["email"]})
        wait_until(count_reset_tokens)
        assert fetch_consultation(nutritionist, consultation)["status"] == "transcribing"


def test_transcript_is_in_neither_redis_traffic_nor_the_log(settings, nutritionist, broker):
    with broker.monitor() as monitor:
        with start_worker(settings):
            result = wait_for_result(nutritionist, start_transcription(nutritionist))
        broker.echo("end")
        commands = list(iter(lambda: monitor.next_command()["command"], "ECHO end"))
    traffic = "\n".join(commands)
    bodies = [base64.b64decode(body).decode() for body in re.findall(r'"body": "(.+?)"', traffic)]
    assert bodies
    assert "heartburn" in result["transcript"]
    assert "heartburn" not in "\n".join([traffic, *bodies, read_worker_log(settings)])


def test_sigterm_stops_the_worker_cleanly(settings, nutritionist):
    with start_worker(settings) as process:
        wait_for_result(nutritionist, start_transcription(nutritionist))
        process.terminate()
        assert process.wait(timeout=60) == 0
