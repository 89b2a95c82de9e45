"""Every test here runs with Redis up and with Redis down."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from alecrim.main import create_app
from alecrim.rate_limits.models import RateLimitAttempt
from tests.builders import PASSWORD, build_sign_up, create_id, create_patient


@pytest.fixture(params=["redis_up", "redis_down"])
def settings(request, settings, closed_port):
    if request.param == "redis_up":
        return settings
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}/0"})


@pytest.fixture
def email(nutritionist):
    return nutritionist.account["user"]["email"]


def sign_in(client, email, password="wrong password"):
    return client.post("/auth/login", json={"email": email, "password": password}).status_code


def test_ten_failed_sign_ins_block_the_account(anonymous, email):
    assert [sign_in(anonymous, email) for _ in range(10)] == [401] * 10

    assert sign_in(anonymous, email.upper(), PASSWORD) == 429


def test_a_blocked_account_does_not_block_another(anonymous, email):
    for _ in range(11):
        sign_in(anonymous, "someone.else@example.com")

    assert sign_in(anonymous, email, PASSWORD) == 200


def test_successful_sign_ins_are_not_counted(anonymous, email):
    assert {sign_in(anonymous, email, PASSWORD) for _ in range(12)} == {200}


def test_concurrent_sign_ins_do_not_exceed_the_limit(anonymous, email):
    with ThreadPoolExecutor(8) as executor:
        status_codes = list(executor.map(lambda _: sign_in(anonymous, email), range(20)))

    assert sorted(status_codes) == [401] * 10 + [429] * 10


def test_a_block_survives_a_restart(settings, anonymous, email):
    for _ in range(10):
        sign_in(anonymous, email)

    assert sign_in(TestClient(create_app(settings)), email, PASSWORD) == 429


def test_one_client_address_gets_a_hundred_failed_sign_ins(anonymous):
    status_codes = [sign_in(anonymous, f"{create_id()}@example.com") for _ in range(101)]

    assert status_codes == [401] * 100 + [429]


def test_an_email_gets_five_reset_requests(anonymous, email):
    responses = [anonymous.post("/auth/reset", json={"email": email}) for _ in range(6)]

    assert [response.status_code == 429 for response in responses] == [False] * 5 + [True]


def test_repeated_wrong_invite_codes_block_the_right_one(anonymous, nutritionist):
    patient_id = create_patient(nutritionist)["id"]
    code = nutritionist.post("/invites", json={"patientId": patient_id}).json()["code"]
    for _ in range(30):
        anonymous.post("/auth/signup", json=build_sign_up(role="patient", inviteCode="000000"))

    response = anonymous.post("/auth/signup", json=build_sign_up(role="patient", inviteCode=code))

    assert response.status_code == 429


def test_attempts_are_stored_without_the_email(services, anonymous, email):
    sign_in(anonymous, email)

    with services.database.begin_read() as session:
        key_hashes = session.scalars(select(RateLimitAttempt.key_hash)).all()
    assert [len(bytes.fromhex(key_hash)) for key_hash in key_hashes] == [32, 32]


def test_the_health_endpoint_answers(anonymous):
    assert anonymous.get("/health").json() == {"status": "ok"}
