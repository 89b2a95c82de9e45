"""Walks every route with a patient's token. A new route must be added to one of the sets below."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from tests.builders import (
    PASSWORD,
    PATIENT_RECORD_BUILDERS,
    PRACTICE_RECORD_BUILDERS,
    RECORD_PATHS,
    build_appointment,
    build_plan,
    create_id,
    create_record,
)
from tests.companion_builders import build_reading, sign_up_patient, subscribe_to_changes

MARKER = "PRIVATE-MARKER"
MARKER_AMOUNT = 987654.32

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/logout",
    "POST /auth/reset",
    "GET /auth/reset/page",
    "POST /auth/reset/page",
    "GET /auth/reset/font",
}
# Each maps to the status that a linked patient's valid request gets.
PATIENT_ROUTES = {
    "GET /companion/snapshot": 200,
    "DELETE /companion/link": 204,
    "PUT /activity/{date}": 200,
    "POST /invites/redeem": 409,
    "POST /account/password": 204,
    "POST /account/deletion": 204,
}
NUTRITIONIST_ROUTES = {
    "GET /sync/changes",
    "POST /invites",
    "DELETE /patients/{id}/link",
    "POST /foods/import",
    "POST /foods/import/preview",
    "POST /consultations/{id}/audio",
    *(f"GET /{path}" for path in ["profiles", *RECORD_PATHS]),
    *(f"GET /{path}/{{id}}" for path in ["profiles", *RECORD_PATHS]),
    *(f"PUT /{path}/{{id}}" for path in ["profiles", *RECORD_PATHS]),
    *(f"DELETE /{path}/{{id}}" for path in RECORD_PATHS if path != "plans"),
}

PRIVATE_FIELDS = {
    "foods": {"name": MARKER},
    "plan-templates": {"name": MARKER, "instructions": MARKER},
    # A superseded version; the fixture then adds the active one.
    "plans": {"name": MARKER, "instructions": MARKER},
    "assessments": {"notes": MARKER},
    "appointments": {"price": MARKER_AMOUNT},
    "payments": {"amount": MARKER_AMOUNT},
    "consultations": {"transcript": MARKER, "summary": MARKER},
}


def get_future_instant(day_count):
    return (datetime.now(UTC) + timedelta(days=day_count)).isoformat()


def list_routes(description):
    paths = description["paths"].items()
    return {f"{method.upper()} {path}" for path, methods in paths for method in methods}


def assert_no_marker(text):
    assert MARKER not in text
    assert str(MARKER_AMOUNT) not in text


@pytest.fixture
def account(nutritionist):
    return sign_up_patient(nutritionist, notes=MARKER)


@pytest.fixture
def record_ids(nutritionist, account):
    """Plant a marker in every private field, and return one record id per URL path."""
    profile = nutritionist.account["user"]
    settings = {"pixKey": MARKER, "pixCity": MARKER, "defaultPrice": MARKER_AMOUNT}
    assert nutritionist.put(f"/profiles/{profile['id']}", json=profile | settings).is_success

    ids = {"profiles": profile["id"], "patients": account.patient_id}
    for path, fields in PRIVATE_FIELDS.items():
        if path in PATIENT_RECORD_BUILDERS:
            body = PATIENT_RECORD_BUILDERS[path](account.patient_id, **fields)
        else:
            body = PRACTICE_RECORD_BUILDERS[path](**fields)
        if path == "appointments":
            body["start"] = get_future_instant(1)
        ids[path] = create_record(nutritionist, path, body)["id"]
    create_record(nutritionist, "plans", build_plan(account.patient_id))

    other_account = sign_up_patient(nutritionist, name=MARKER)
    create_record(nutritionist, "plans", build_plan(other_account.patient_id, name=MARKER))
    other_appointment = build_appointment(other_account.patient_id, start=get_future_instant(2))
    create_record(nutritionist, "appointments", other_appointment)
    return ids


def send_request(account, route, record_ids):
    method, template = route.split()
    record_id = record_ids.get(template.split("/")[1], create_id())
    bodies = {
        "PUT /activity/{date}": build_reading(),
        "POST /invites/redeem": {"code": "000000"},
        "POST /account/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /account/deletion": {"password": PASSWORD},
        "POST /auth/login": {"email": account.account["user"]["email"], "password": PASSWORD},
        "POST /auth/refresh": {"refreshToken": account.account["refreshToken"]},
    }
    url = template.format(id=record_id, date=datetime.now(UTC).date())
    return account.request(method, url, json=bodies.get(route, {}))


def test_every_route_is_classified(app):
    assert list_routes(app.openapi()) == {*PUBLIC_ROUTES, *PATIENT_ROUTES, *NUTRITIONIST_ROUTES}


def test_the_openapi_file_lists_the_served_routes(app):
    description = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())
    assert list_routes(description) == list_routes(app.openapi())


def test_every_kind_of_record_has_a_marker(nutritionist, record_ids):
    for path, record_id in record_ids.items():
        text = nutritionist.get(f"/{path}/{record_id}").text
        assert MARKER in text or str(MARKER_AMOUNT) in text, path


def test_every_nutritionist_route_refuses_a_patient(account, record_ids):
    for route in NUTRITIONIST_ROUTES:
        response = send_request(account, route, record_ids)
        assert response.status_code == 403, route
        assert_no_marker(response.text)


def test_no_public_route_returns_a_marker(account, record_ids):
    for route in PUBLIC_ROUTES:
        assert_no_marker(send_request(account, route, record_ids).text)


@pytest.mark.parametrize(("route", "expected_status"), PATIENT_ROUTES.items())
def test_a_patient_route_answers_without_a_marker(account, record_ids, route, expected_status):
    response = send_request(account, route, record_ids)
    assert response.status_code == expected_status
    assert_no_marker(response.text)


def test_the_snapshot_has_no_appointment_of_another_patient(account, record_ids):
    appointments = account.get("/companion/snapshot").json()["appointments"]
    assert [appointment["id"] for appointment in appointments] == [record_ids["appointments"]]


def test_a_websocket_message_carries_no_record(nutritionist, account):
    patient_url = f"/patients/{account.patient_id}"
    patient = nutritionist.get(patient_url).json()
    with subscribe_to_changes(account) as socket:
        nutritionist.put(patient_url, json=patient | {"notes": f"{MARKER} edited"})
        assert socket.receive_json() == {"type": "changed"}
