from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from pydantic import ValidationError

from alecrim.settings import Settings
from tests.builders import PASSWORD, build_patient, build_sign_up, create_patient


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


def travel_forward(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_sign_up_returns_the_user(anonymous):
    response = anonymous.post("/auth/signup", json=build_sign_up(currency="EUR"))
    expected = {"name": "Marina Costa", "role": "nutritionist", "currency": "EUR"}
    assert expected.items() <= response.json()["user"].items()


def test_email_ignores_case_and_surrounding_spaces(anonymous):
    anonymous.post("/auth/signup", json=build_sign_up(email="Marina@Example.com"))
    assert sign_in(anonymous, "  MARINA@example.COM ").status_code == 200


def test_second_sign_up_with_one_email_is_refused(anonymous):
    anonymous.post("/auth/signup", json=build_sign_up(email="marina@example.com"))
    response = anonymous.post("/auth/signup", json=build_sign_up(email="MARINA@example.com"))
    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "short"),
        ("password", "é" * 37),
        ("email", "marina"),
        ("name", " "),
        ("timeZone", "Mars/Base"),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous, field, value):
    response = anonymous.post("/auth/signup", json=build_sign_up(**{field: value}))
    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_wrong_password_and_unknown_email_get_the_same_answer(anonymous, nutritionist):
    wrong_password = sign_in(anonymous, nutritionist.account["user"]["email"], "wrong password")
    unknown_email = sign_in(anonymous, "nobody@example.com")
    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_request_without_a_token_is_refused(anonymous):
    assert anonymous.get("/patients").status_code == 401


def test_access_token_expires(nutritionist):
    with travel_forward(minutes=16):
        assert nutritionist.get("/patients").status_code == 401


def test_access_token_expires_after_it_was_accepted(nutritionist):
    nutritionist.get("/patients").raise_for_status()
    with travel_forward(minutes=16):
        assert nutritionist.get("/patients").status_code == 401


def test_refresh_gives_a_working_access_token(anonymous, nutritionist):
    with travel_forward(days=30):
        token = refresh(anonymous, nutritionist.account["refreshToken"]).json()["accessToken"]
        response = anonymous.get("/patients", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 200


def test_unused_refresh_token_expires(anonymous, nutritionist):
    with travel_forward(days=91):
        assert refresh(anonymous, nutritionist.account["refreshToken"]).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous, nutritionist):
    headers = {"Authorization": f"Bearer {nutritionist.account['refreshToken']}"}
    assert anonymous.get("/patients", headers=headers).status_code == 401


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_a_signed_out_token_cannot_write(anonymous, nutritionist, method):
    path = f"/patients/{create_patient(nutritionist)['id']}"
    anonymous.post("/auth/logout", json={"refreshToken": nutritionist.account["refreshToken"]})

    response = nutritionist.request(method, path, json=build_patient(name="Changed"))

    assert response.status_code == 401


def test_sign_out_revokes_both_tokens(anonymous, nutritionist):
    refresh_token = nutritionist.account["refreshToken"]
    anonymous.post("/auth/logout", json={"refreshToken": refresh_token})
    assert refresh(anonymous, refresh_token).status_code == 401
    assert nutritionist.get("/patients").status_code == 401


def test_short_secret_key_stops_start_up(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**{**dict(settings), "secret_key": "short"})
