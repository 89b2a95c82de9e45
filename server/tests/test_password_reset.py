import re
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from alecrim.auth import tasks

NEW_PASSWORD = "a new long password"


@pytest.fixture
def sent_texts(monkeypatch):
    texts = []
    monkeypatch.setattr(tasks, "send_mail", lambda *arguments: texts.append(arguments[-1]))
    return texts


@pytest.fixture
def reset_link(services, nutritionist, sent_texts):
    tasks.send_reset_mail(services, nutritionist.account["user"]["email"], "en")
    return re.search(r"http\S+", sent_texts[0]).group()


def test_request_has_the_same_answer_for_an_unknown_address(anonymous, nutritionist):
    emails = [nutritionist.account["user"]["email"], "nobody@example.com"]
    responses = [anonymous.post("/auth/reset", json={"email": email}) for email in emails]
    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_unknown_address_gets_no_mail(services, sent_texts):
    tasks.send_reset_mail(services, "nobody@example.com", "en")
    assert sent_texts == []


def test_link_sets_the_password(anonymous, nutritionist, reset_link):
    anonymous.post(reset_link, data={"password": NEW_PASSWORD})
    credentials = {"email": nutritionist.account["user"]["email"], "password": NEW_PASSWORD}
    assert anonymous.post("/auth/login", json=credentials).status_code == 200


def test_link_works_once(anonymous, reset_link):
    anonymous.post(reset_link, data={"password": NEW_PASSWORD})
    assert anonymous.post(reset_link, data={"password": NEW_PASSWORD}).status_code == 410


def test_opening_the_page_does_not_use_the_link(anonymous, reset_link):
    assert [anonymous.get(reset_link).status_code for _ in range(2)] == [200, 200]


def test_link_expires_after_one_hour(anonymous, reset_link):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=61)):
        assert "This link has expired" in anonymous.get(reset_link).text


@pytest.mark.parametrize(("password", "message"), [("short", "at least 8"), ("é" * 37, "too long")])
def test_page_explains_a_refused_password(anonymous, reset_link, password, message):
    response = anonymous.post(reset_link, data={"password": password})
    assert response.status_code == 422
    assert message in response.text


def test_reset_revokes_refresh_tokens(anonymous, nutritionist, reset_link):
    anonymous.post(reset_link, data={"password": NEW_PASSWORD})
    body = {"refreshToken": nutritionist.account["refreshToken"]}
    assert anonymous.post("/auth/refresh", json=body).status_code == 401
