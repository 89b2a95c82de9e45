import io
import json
import logging
from contextlib import redirect_stderr

import pytest
import structlog

from alecrim.logs import configure_logging
from tests.builders import PASSWORD, create_patient, sign_up

SECRET = "Quitéria has diabetes"


@pytest.fixture
def read_logs(monkeypatch):
    """Configure logging as the server does, and return a reader of the log entries."""
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    # The test client logs its own requests.
    monkeypatch.setattr(logging.getLogger("httpx"), "disabled", True)
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging()
    yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]
    structlog.reset_defaults()


def test_a_request_is_logged_under_the_id_in_its_response(read_logs, nutritionist):
    patient = create_patient(nutritionist)

    response = nutritionist.get(f"/patients/{patient['id']}")

    entry = read_logs()[-1]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/patients/{id}", 200)


def test_request_logs_hold_nothing_that_the_client_sent(read_logs, app):
    client = sign_up(app)
    create_patient(client, notes=SECRET)
    client.get("/auth/reset/page", params={"token": "reset-token"})
    client.get(f"/{SECRET}")

    entries = read_logs()

    text = json.dumps(entries, ensure_ascii=False)
    account = client.account
    secrets = [SECRET, PASSWORD, "reset-token", account["accessToken"], account["user"]["email"]]
    assert len(entries) == 4
    assert [secret for secret in secrets if secret in text] == []


@pytest.fixture
def failing_client(app, anonymous):
    @app.get("/fault")
    def raise_fault():
        raise ValueError(SECRET)

    return anonymous


def test_a_fault_is_logged_with_its_stack_and_without_its_message(read_logs, failing_client):
    response = failing_client.get("/fault")

    entry = read_logs()[0]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert entry["error_type"] == "ValueError"
    assert entry["stack"][-1].endswith("raise_fault")
    assert "diabetes" not in json.dumps(entry)


def test_a_fault_answers_500_without_detail(failing_client):
    response = failing_client.get("/fault")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error"}


def test_a_query_string_is_removed_from_a_uvicorn_message(read_logs):
    logging.getLogger("uvicorn.error").info('"WebSocket %s" [accepted]', "/sync/live?token=abc")

    assert read_logs()[0]["event"] == '"WebSocket /sync/live" [accepted]'


def test_exception_arguments_are_removed_from_a_celery_message(read_logs):
    logging.getLogger("celery.app.trace").error("Task raised: %r", ValueError(SECRET))

    assert read_logs()[0]["event"] == "Task raised: ValueError"


def test_records_are_not_cacheable(nutritionist):
    assert nutritionist.get("/patients").headers["Cache-Control"] == "no-store"
