"""Jobs run step by step in the test process. test_transcription_worker.py uses real workers."""

from datetime import timedelta
from unittest.mock import Mock

import pytest
import redis
import time_machine
from sqlalchemy import func, select

from alecrim.columns import get_current_time
from alecrim.jobs import TRANSCRIPTION_QUEUE
from alecrim.transcription.cleanup import remove_obsolete_audio
from alecrim.transcription.dispatch import recover_jobs
from alecrim.transcription.leases import MAXIMUM_ATTEMPT_COUNT, claim_next_step, renew_lease
from alecrim.transcription.models import TranscriptionJob, TranscriptionStep
from alecrim.transcription.tasks import run_next_step, run_transcribe_step
from tests.builders import create_id
from tests.fake_transcriber import CHUNK_COUNT, SAMPLE_CHUNKS, SAMPLE_SUMMARIES, FakeTranscriber
from tests.transcription_support import (
    fetch_consultation,
    list_audio_files,
    run_all_steps,
    set_fake_mode,
    start_transcription,
    upload_audio,
)

SAMPLE_TRANSCRIPT = "\n".join(SAMPLE_CHUNKS["en"])


@pytest.fixture
def transcriber(settings):
    return FakeTranscriber(settings.audio_directory)


@pytest.fixture
def consultation(nutritionist):
    return start_transcription(nutritionist)


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time()) as traveller:
        yield traveller


def claim_step(services):
    with services.database.begin_write() as session:
        return claim_next_step(session, services.settings)


def expire_leases(clock, settings):
    clock.shift(timedelta(seconds=settings.transcription_lease_seconds))


def count_job_rows(services):
    with services.database.begin_read() as session:
        models = (TranscriptionJob, TranscriptionStep)
        return sum(session.scalar(select(func.count()).select_from(model)) for model in models)


def edit_consultation(client, consultation, **values):
    body = {**consultation, **values, "baseValues": consultation}
    assert client.put(f"/consultations/{consultation['id']}", json=body).status_code == 200


@pytest.mark.parametrize("language", ["en", "pt-BR"])
def test_job_stores_the_transcript_and_summary(nutritionist, services, transcriber, language):
    consultation = start_transcription(nutritionist, language=language)
    run_all_steps(services, transcriber)
    result = fetch_consultation(nutritionist, consultation)
    assert result["status"] == "ready"
    assert result["transcript"] == "\n".join(SAMPLE_CHUNKS[language])
    assert result["summary"] == SAMPLE_SUMMARIES[language]


def test_completed_job_leaves_no_audio_or_row(nutritionist, consultation, services, transcriber):
    run_all_steps(services, transcriber)
    assert fetch_consultation(nutritionist, consultation)["audioDeleted"] is True
    assert list_audio_files(services.settings) == []
    assert count_job_rows(services) == 0


def test_result_reaches_the_change_feed(nutritionist, consultation, services, transcriber):
    cursor = nutritionist.get("/sync/changes").json()["cursor"]
    run_all_steps(services, transcriber)
    assert "sample transcript" in nutritionist.get("/sync/changes", params={"cursor": cursor}).text


def test_progress_rises_with_each_step(nutritionist, consultation, services, transcriber):
    percentages = []
    while run_next_step(services, transcriber):
        percentages.append(fetch_consultation(nutritionist, consultation)["progressPct"])
    assert percentages == [5, 28, 52, 76, 100]


def test_chunks_finished_out_of_order_are_joined_in_order(
    nutritionist, consultation, services, transcriber
):
    run_next_step(services, transcriber)
    for claim in reversed([claim_step(services) for _ in range(CHUNK_COUNT)]):
        run_transcribe_step(services, transcriber, claim)
    run_all_steps(services, transcriber)
    assert fetch_consultation(nutritionist, consultation)["transcript"] == SAMPLE_TRANSCRIPT


def test_new_job_does_not_wait_for_a_running_one(nutritionist, consultation, services, transcriber):
    run_next_step(services, transcriber)
    start_transcription(nutritionist)
    assert claim_step(services).kind == "split"


def test_engine_failure_keeps_the_audio(nutritionist, consultation, services, transcriber):
    set_fake_mode(services.settings, nutritionist, "fail")
    run_all_steps(services, transcriber)
    result = fetch_consultation(nutritionist, consultation)
    assert (result["status"], result["failureCause"]) == ("failed", "engine_error")
    assert result["audioDeleted"] is False
    assert len(list_audio_files(services.settings)) == 1


def test_retry_transcribes_after_a_failure(nutritionist, consultation, services, transcriber):
    set_fake_mode(services.settings, nutritionist, "fail")
    run_all_steps(services, transcriber)
    set_fake_mode(services.settings, nutritionist, "")
    upload_audio(nutritionist, consultation)
    run_all_steps(services, transcriber)
    result = fetch_consultation(nutritionist, consultation)
    assert (result["status"], result["failureCause"]) == ("ready", None)


def test_unexpected_exception_fails_the_job(nutritionist, consultation, services, transcriber):
    transcriber.summarize_transcript = Mock(side_effect=ValueError)
    run_all_steps(services, transcriber)
    assert fetch_consultation(nutritionist, consultation)["failureCause"] == "engine_error"


@pytest.mark.parametrize("field_name", ["transcript", "summary"])
def test_job_keeps_an_edited_field(nutritionist, consultation, services, transcriber, field_name):
    run_next_step(services, transcriber)
    edit_consultation(nutritionist, consultation, **{field_name: "Typed text"})
    run_all_steps(services, transcriber)
    assert fetch_consultation(nutritionist, consultation)[field_name] == "Typed text"


@pytest.mark.parametrize(("path", "id_field"), [("consultations", "id"), ("patients", "patientId")])
def test_deletion_during_a_step_leaves_no_row_or_file(
    nutritionist, consultation, services, transcriber, path, id_field
):
    def delete_then_write_chunk(_segment_paths, output_directory):
        nutritionist.delete(f"/{path}/{consultation[id_field]}")
        output_directory.mkdir(parents=True)
        (output_directory / "0").write_bytes(b"chunk")
        return [output_directory / "0"]

    transcriber.split_audio = delete_then_write_chunk
    run_all_steps(services, transcriber)
    assert count_job_rows(services) == 0
    assert list(services.settings.audio_directory.iterdir()) == []


def test_leased_step_is_not_claimed_twice(consultation, services):
    claim_step(services)
    assert claim_step(services) is None


def test_step_is_resumed_after_its_lease_expires(
    nutritionist, consultation, services, transcriber, clock
):
    claim_step(services)
    expire_leases(clock, services.settings)
    run_all_steps(services, transcriber)
    assert fetch_consultation(nutritionist, consultation)["transcript"] == SAMPLE_TRANSCRIPT


def test_result_of_a_lost_lease_is_discarded(
    nutritionist, consultation, services, transcriber, clock
):
    run_next_step(services, transcriber)
    lost_claim = claim_step(services)
    expire_leases(clock, services.settings)
    run_next_step(services, transcriber)
    late_transcriber = FakeTranscriber(services.settings.audio_directory)
    late_transcriber.transcribe_chunk = lambda *_: "Late result"
    run_transcribe_step(services, late_transcriber, lost_claim)
    run_all_steps(services, transcriber)
    assert fetch_consultation(nutritionist, consultation)["transcript"] == SAMPLE_TRANSCRIPT


def test_step_that_keeps_killing_its_worker_fails(nutritionist, consultation, services, clock):
    for _ in range(MAXIMUM_ATTEMPT_COUNT):
        claim_step(services)
        expire_leases(clock, services.settings)
    recover_jobs(services)
    assert fetch_consultation(nutritionist, consultation)["failureCause"] == "engine_error"


def test_step_that_outlives_the_timeout_fails(nutritionist, consultation, services, clock):
    claim = claim_step(services)
    clock.shift(timedelta(seconds=services.settings.transcription_step_timeout_seconds + 1))
    renew_lease(services, claim)
    recover_jobs(services)
    assert fetch_consultation(nutritionist, consultation)["failureCause"] == "timeout"


def test_worker_downtime_is_not_a_timeout(nutritionist, consultation, services, clock):
    claim_step(services)
    clock.shift(timedelta(seconds=services.settings.transcription_step_timeout_seconds + 1))
    recover_jobs(services)
    assert fetch_consultation(nutritionist, consultation)["status"] == "transcribing"


def test_recovery_replaces_a_lost_message_once(consultation, services, redis_url):
    redis.Redis.from_url(redis_url).flushdb()
    recover_jobs(services)
    recover_jobs(services)
    assert services.jobs.count_queued_jobs(TRANSCRIPTION_QUEUE) == 1


def test_cleanup_removes_only_the_audio_of_missing_consultations(consultation, services):
    expected_paths = list_audio_files(services.settings)
    orphan_directory = services.settings.audio_directory / create_id() / create_id() / create_id()
    orphan_directory.mkdir(parents=True)
    (orphan_directory / "segment-0000").write_bytes(b"audio")
    remove_obsolete_audio(services)
    assert list_audio_files(services.settings) == expected_paths
