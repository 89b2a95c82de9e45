import asyncio

import httpx
import pytest

from alecrim.consultations import upload
from alecrim.jobs import JobQueue
from tests.builders import build_consultation, create_id, create_patient, create_record
from tests.fake_transcriber import FakeTranscriber
from tests.transcription_support import (
    create_recorded_consultation,
    fetch_consultation,
    list_audio_files,
    run_all_steps,
    set_fake_mode,
    start_transcription,
    upload_audio,
)

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
LANGUAGE_PART = b'--b\r\nContent-Disposition: form-data; name="language"\r\n\r\nen\r\n'
SEGMENT_HEADER = b'--b\r\nContent-Disposition: form-data; name="segments"\r\n\r\n'
CLOSING_BOUNDARY = b"\r\n--b--\r\n"


@pytest.fixture
def consultation(nutritionist):
    return create_recorded_consultation(nutritionist)


@pytest.fixture
def transcriber(settings):
    return FakeTranscriber(settings.audio_directory)


def post_stream(client, consultation, blocks, headers=None):
    """Unlike TestClient, this takes a block from blocks only when the server reads one."""

    async def generate_body():
        for block in blocks:
            yield block

    async def send_request():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(client.app)) as sender:
            return await sender.post(
                f"http://testserver/consultations/{consultation['id']}/audio",
                content=generate_body(),
                headers={**client.headers, **MULTIPART_HEADERS, **(headers or {})},
            )

    return asyncio.run(send_request())


def generate_interrupted_body(interrupt):
    yield LANGUAGE_PART
    interrupt()
    yield SEGMENT_HEADER + b"slow" + CLOSING_BOUNDARY


def read_stored_audio(settings):
    return [path.read_bytes() for path in list_audio_files(settings)]


def test_upload_starts_transcribing(nutritionist, consultation):
    assert upload_audio(nutritionist, consultation).json()["status"] == "transcribing"


def test_segments_are_stored_in_order(nutritionist, consultation, settings):
    segments = [f"segment {index}".encode() for index in range(12)]
    upload_audio(nutritionist, consultation, segments)
    assert read_stored_audio(settings) == segments


def test_body_can_be_split_at_any_byte(nutritionist, consultation, settings):
    body = LANGUAGE_PART + SEGMENT_HEADER + b"a\r\n--c" + CLOSING_BOUNDARY
    post_stream(nutritionist, consultation, [bytes([byte]) for byte in body])
    assert read_stored_audio(settings) == [b"a\r\n--c"]


def test_language_can_follow_the_segments(nutritionist, consultation):
    blocks = [SEGMENT_HEADER, b"audio\r\n", LANGUAGE_PART, b"--b--\r\n"]
    assert post_stream(nutritionist, consultation, blocks).status_code == 200


def test_file_name_does_not_affect_the_stored_path(nutritionist, consultation, settings):
    nutritionist.post(
        f"/consultations/{consultation['id']}/audio",
        data={"language": "en"},
        files={"segments": ("../../notes.txt", b"audio")},
    )
    [path] = list_audio_files(settings)
    *record_ids, _job_id, file_name = path.relative_to(settings.audio_directory).parts
    owner_id = nutritionist.account["user"]["id"]
    assert record_ids == [owner_id, consultation["patientId"], consultation["id"]]
    assert file_name == "segment-0000"


def test_anonymous_upload_is_refused(anonymous, consultation):
    assert upload_audio(anonymous, consultation).status_code == 401


def test_upload_to_another_practice_is_refused_before_the_body_is_read(
    other_nutritionist, consultation
):
    blocks = iter([LANGUAGE_PART])
    assert post_stream(other_nutritionist, consultation, blocks).status_code == 404
    assert list(blocks) == [LANGUAGE_PART]


def test_upload_to_an_unsynced_consultation_is_not_found(nutritionist):
    assert upload_audio(nutritionist, {"id": create_id()}).status_code == 404


def test_oversized_content_length_is_refused_before_the_body_is_read(
    nutritionist, consultation, settings
):
    blocks = iter([LANGUAGE_PART])
    headers = {"Content-Length": str(settings.maximum_audio_upload_bytes + 1)}
    assert post_stream(nutritionist, consultation, blocks, headers).status_code == 413
    assert list(blocks) == [LANGUAGE_PART]


def test_oversized_chunked_body_is_refused_at_the_limit(nutritionist, consultation, settings):
    settings.maximum_audio_upload_bytes = 1000
    blocks = iter([LANGUAGE_PART, SEGMENT_HEADER, bytes(1000), CLOSING_BOUNDARY])
    assert post_stream(nutritionist, consultation, blocks).status_code == 413
    assert list(blocks) == [CLOSING_BOUNDARY]


def test_large_recording_is_accepted(nutritionist, consultation):
    assert upload_audio(nutritionist, consultation, [bytes(40_000_000)]).status_code == 200


def test_too_many_segments_are_refused(nutritionist, consultation, monkeypatch):
    monkeypatch.setattr(upload, "MAXIMUM_SEGMENT_COUNT", 2)
    assert upload_audio(nutritionist, consultation, [b"audio"] * 3).status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"not multipart", id="malformed"),
        pytest.param(LANGUAGE_PART + SEGMENT_HEADER + b"audio", id="no closing boundary"),
        pytest.param(LANGUAGE_PART + b"--b--\r\n", id="no segments"),
        pytest.param(SEGMENT_HEADER + b"audio" + CLOSING_BOUNDARY, id="no language"),
        pytest.param(
            LANGUAGE_PART.replace(b"\nen", b"\nfr") + SEGMENT_HEADER + CLOSING_BOUNDARY,
            id="unknown language",
        ),
        pytest.param(
            LANGUAGE_PART + SEGMENT_HEADER.replace(b"segments", b"file") + CLOSING_BOUNDARY,
            id="unknown part",
        ),
    ],
)
def test_invalid_body_is_refused_and_changes_nothing(nutritionist, consultation, settings, body):
    assert post_stream(nutritionist, consultation, [body]).status_code == 422
    assert fetch_consultation(nutritionist, consultation) == consultation
    assert list_audio_files(settings) == []


def test_json_body_is_refused(nutritionist, consultation):
    response = nutritionist.post(f"/consultations/{consultation['id']}/audio", json={})
    assert response.status_code == 422


def test_upload_while_transcribing_changes_nothing(nutritionist, settings):
    consultation = start_transcription(nutritionist, [b"first"])
    assert upload_audio(nutritionist, consultation, [b"second"]).json() == consultation
    assert read_stored_audio(settings) == [b"first"]


def test_upload_when_ready_changes_nothing(nutritionist, services, transcriber, settings):
    consultation = start_transcription(nutritionist)
    run_all_steps(services, transcriber)
    expected = fetch_consultation(nutritionist, consultation)
    assert upload_audio(nutritionist, consultation).json() == expected
    assert list_audio_files(settings) == []


def test_consultation_without_consent_stores_no_audio(nutritionist, settings):
    body = build_consultation(create_patient(nutritionist)["id"])
    upload_audio(nutritionist, create_record(nutritionist, "consultations", body))
    assert list_audio_files(settings) == []


def test_retry_replaces_the_audio_of_the_failed_job(nutritionist, services, transcriber, settings):
    set_fake_mode(settings, nutritionist, "fail")
    consultation = start_transcription(nutritionist, [b"first", b"first"])
    run_all_steps(services, transcriber)
    upload_audio(nutritionist, consultation, [b"second"])
    assert read_stored_audio(settings) == [b"second"]


def test_first_of_two_concurrent_uploads_to_finish_is_kept(nutritionist, consultation, settings):
    blocks = generate_interrupted_body(lambda: upload_audio(nutritionist, consultation, [b"fast"]))
    assert post_stream(nutritionist, consultation, blocks).json()["status"] == "transcribing"
    assert read_stored_audio(settings) == [b"fast"]


def test_patient_deleted_during_the_upload_leaves_no_file(nutritionist, consultation, settings):
    patient_path = f"/patients/{consultation['patientId']}"
    blocks = generate_interrupted_body(lambda: nutritionist.delete(patient_path))
    assert post_stream(nutritionist, consultation, blocks).status_code in (404, 410)
    assert list_audio_files(settings) == []


def test_unreachable_queue_fails_the_job_and_keeps_the_audio(
    nutritionist, consultation, services, settings, closed_port
):
    services.jobs.celery_app = JobQueue(f"redis://127.0.0.1:{closed_port}").celery_app
    result = upload_audio(nutritionist, consultation, [b"audio"]).json()
    assert (result["status"], result["failureCause"]) == ("failed", "queue_unavailable")
    assert read_stored_audio(settings) == [b"audio"]
