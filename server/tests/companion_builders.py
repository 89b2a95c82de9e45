"""Invites, linked patient accounts and activity for the API tests."""

from contextlib import contextmanager
from datetime import UTC, datetime

from tests.builders import create_patient, sign_up


def create_invite(nutritionist, patient_id):
    response = nutritionist.post("/invites", json={"patientId": patient_id})
    assert response.status_code == 201, response.text
    return response.json()


def sign_up_patient(nutritionist, **patient_fields):
    """Return the client of an account linked to a new patient, whose id is client.patient_id."""
    patient_id = create_patient(nutritionist, **patient_fields)["id"]
    code = create_invite(nutritionist, patient_id)["code"]
    client = sign_up(nutritionist.app, role="patient", inviteCode=code)
    client.patient_id = patient_id
    return client


def build_reading(**overrides):
    synced_at = datetime.now(UTC).isoformat()
    return {"activeKcal": 450, "source": "HealthKit", "syncedAt": synced_at, **overrides}


@contextmanager
def subscribe_to_changes(client):
    """Open the WebSocket and consume the message that confirms the subscription."""
    with client.websocket_connect("/sync/live") as socket:
        socket.send_json({"accessToken": client.account["accessToken"]})
        assert socket.receive_json() == {"type": "changed"}
        yield socket
