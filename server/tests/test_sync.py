import pytest
from starlette.websockets import WebSocketDisconnect

from alecrim.main import create_app
from alecrim.sync import feed
from tests.builders import build_assessment, create_patient, create_record, sign_up


def pull_changes(client, cursor=0):
    return client.get(f"/sync/changes?cursor={cursor}").json()


def test_feed_returns_only_changes_after_the_cursor(nutritionist):
    create_patient(nutritionist, name="Earlier")
    cursor = pull_changes(nutritionist)["cursor"]
    later = create_patient(nutritionist, name="Later")
    assert pull_changes(nutritionist, cursor)["records"]["patients"] == [later]


def test_unchanged_put_takes_no_revision(nutritionist):
    patient = create_patient(nutritionist)
    cursor = pull_changes(nutritionist)["cursor"]
    nutritionist.put(f"/patients/{patient['id']}", json=patient)
    assert pull_changes(nutritionist, cursor)["cursor"] == cursor


def test_feed_is_paged(nutritionist, monkeypatch):
    monkeypatch.setattr(feed, "MAXIMUM_PAGE_WEIGHT", 6)
    patients = [create_patient(nutritionist) for _ in range(2)]
    first_page = pull_changes(nutritionist)
    last_page = pull_changes(nutritionist, first_page["cursor"])
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert first_page["records"]["patients"] + last_page["records"]["patients"] == patients


def test_deleted_patient_leaves_one_id_only_tombstone(nutritionist):
    patient_id = create_patient(nutritionist)["id"]
    create_record(nutritionist, "assessments", build_assessment(patient_id))
    nutritionist.delete(f"/patients/{patient_id}")
    page = pull_changes(nutritionist)
    assert page["tombstones"] == [{"resource": "patients", "id": patient_id, "patientId": None}]
    assert page["records"]["assessments"] == []


def test_websocket_announces_a_write(nutritionist):
    with nutritionist.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"accessToken": nutritionist.account["accessToken"]})
        websocket.receive_json()
        create_patient(nutritionist)
        assert websocket.receive_json() == {"type": "changed"}


@pytest.mark.parametrize("message", ['{"accessToken": "wrong"}', "not json"])
def test_websocket_closes_without_a_valid_token(anonymous, message):
    with anonymous.websocket_connect("/sync/live") as websocket:
        websocket.send_text(message)
        with pytest.raises(WebSocketDisconnect) as closure:
            websocket.receive_json()
    assert closure.value.code == 1008


def test_writes_and_pulls_work_while_redis_is_down(settings, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}/0"
    client = sign_up(create_app(settings.model_copy(update={"redis_url": redis_url})))
    patient = create_patient(client)
    assert pull_changes(client)["records"]["patients"] == [patient]
