from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from alecrim.columns import get_current_time
from tests.builders import PASSWORD

NEW_PASSWORD = "a brand new password"
PASSWORD_ROUTES = {
    "/account/password": lambda password: {
        "currentPassword": password,
        "newPassword": NEW_PASSWORD,
    },
    "/account/deletion": lambda password: {"password": password},
}
each_password_route = pytest.mark.parametrize("path", PASSWORD_ROUTES)


def submit_password(client, path, password=PASSWORD):
    return client.post(path, json=PASSWORD_ROUTES[path](password))


def sign_in(client, password=PASSWORD):
    body = {"email": client.account["user"]["email"], "password": password}
    return TestClient(client.app).post("/auth/login", json=body)


def test_a_changed_password_replaces_the_old_one(nutritionist):
    assert submit_password(nutritionist, "/account/password").status_code == 204

    assert sign_in(nutritionist).status_code == 401
    assert sign_in(nutritionist, NEW_PASSWORD).status_code == 200


def test_changing_the_password_keeps_this_device_signed_in(nutritionist):
    submit_password(nutritionist, "/account/password")

    assert nutritionist.get("/patients").status_code == 200


def test_changing_the_password_signs_out_other_devices(nutritionist, anonymous):
    tokens = sign_in(nutritionist).json()

    submit_password(nutritionist, "/account/password")

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert anonymous.get("/patients", headers=headers).status_code == 401
    assert anonymous.post("/auth/refresh", json=tokens).status_code == 401


@pytest.mark.parametrize("new_password", ["short", "é" * 37])
def test_a_new_password_outside_the_limits_is_refused(nutritionist, new_password):
    body = {"currentPassword": PASSWORD, "newPassword": new_password}

    response = nutritionist.post("/account/password", json=body)

    assert response.status_code == 422
    assert "newPassword" in response.json()["fields"]


@each_password_route
def test_a_wrong_password_changes_nothing(nutritionist, path):
    response = submit_password(nutritionist, path, "wrong password")

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")
    assert sign_in(nutritionist).status_code == 200


@each_password_route
def test_five_wrong_passwords_block_the_right_one(nutritionist, path):
    for _ in range(5):
        submit_password(nutritionist, path, "wrong password")

    assert submit_password(nutritionist, path).status_code == 429


def test_the_block_ends_after_fifteen_minutes(nutritionist):
    with time_machine.travel(get_current_time() - timedelta(minutes=15)):
        for _ in range(5):
            submit_password(nutritionist, "/account/deletion", "wrong password")

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        assert submit_password(nutritionist, "/account/deletion").status_code == 204


@each_password_route
def test_the_routes_require_a_token(anonymous, path):
    assert submit_password(anonymous, path).status_code == 401


def test_the_tokens_of_a_deleted_account_report_the_deletion(nutritionist, anonymous):
    submit_password(nutritionist, "/account/deletion")

    assert nutritionist.get("/patients").json()["code"] == "account_deleted"
    refresh = anonymous.post("/auth/refresh", json=nutritionist.account)
    assert refresh.json()["code"] == "account_deleted"
