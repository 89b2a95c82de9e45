import pytest

from tests.builders import (
    build_assessment,
    build_food,
    build_patient,
    build_record,
    create_id,
    create_patient,
    create_record,
)


def update_patient(client, original, headers=None, **changes):
    body = {**original, **changes, "baseValues": original}
    return client.put(f"/patients/{original['id']}", json=body, headers=headers)


def test_only_fields_that_differ_from_base_values_are_applied(nutritionist):
    patient = create_patient(nutritionist)
    update_patient(nutritionist, patient, goal="Run")
    merged = update_patient(nutritionist, patient, phone="123").json()
    assert (merged["goal"], merged["phone"]) == ("Run", "123")


def test_different_edits_of_one_field_conflict(nutritionist):
    patient = create_patient(nutritionist)
    update_patient(nutritionist, patient, heightCm=171)
    response = update_patient(nutritionist, patient, heightCm=172)
    assert (response.status_code, list(response.json()["fields"])) == (409, ["heightCm"])


def test_equal_edits_of_one_field_do_not_conflict(nutritionist):
    patient = create_patient(nutritionist)
    update_patient(nutritionist, patient, goal="Run")
    assert update_patient(nutritionist, patient, goal="Run").status_code == 200


def test_repeated_idempotency_key_changes_nothing(nutritionist):
    patient = create_patient(nutritionist)
    headers = {"Idempotency-Key": create_id()}
    edited = update_patient(nutritionist, patient, headers, goal="Run").json()
    update_patient(nutritionist, edited, goal="")
    assert update_patient(nutritionist, patient, headers, goal="Run").json()["goal"] == ""


def test_refused_write_does_not_use_its_idempotency_key(nutritionist):
    patient = create_patient(nutritionist)
    headers = {"Idempotency-Key": create_id()}
    update_patient(nutritionist, patient, headers, birthDate="2199-01-01")
    assert update_patient(nutritionist, patient, headers, goal="Run").json()["goal"] == "Run"


def test_put_to_a_deleted_id_answers_410(nutritionist):
    patient = create_patient(nutritionist)
    nutritionist.delete(f"/patients/{patient['id']}")
    assert update_patient(nutritionist, patient, goal="Run").status_code == 410


def test_record_of_a_deleted_patient_answers_410(nutritionist):
    patient = create_patient(nutritionist)
    nutritionist.delete(f"/patients/{patient['id']}")
    response = nutritionist.put(f"/assessments/{create_id()}", json=build_assessment(patient["id"]))
    assert response.status_code == 410


def test_record_cannot_move_to_another_patient(nutritionist):
    body = build_assessment(create_patient(nutritionist)["id"])
    assessment = create_record(nutritionist, "assessments", body)
    body["patientId"] = create_patient(nutritionist)["id"]
    assert nutritionist.put(f"/assessments/{assessment['id']}", json=body).status_code == 422


def test_transcript_sent_to_a_recording_consultation_makes_it_ready(nutritionist):
    body = build_record(nutritionist, "consultations", consentedAt="2027-01-11T13:00:00Z")
    consultation = create_record(nutritionist, "consultations", body)
    response = nutritionist.put(
        f"/consultations/{consultation['id']}", json={**body, "transcript": "Hello"}
    )
    assert response.json()["status"] == "ready"


def test_derived_fields_cannot_be_written(nutritionist):
    assert create_patient(nutritionist, inviteCode="AAAAAA")["inviteCode"] is None


def test_list_pages_cover_every_record_once(nutritionist):
    expected_ids = sorted(
        create_record(nutritionist, "foods", build_food())["id"] for _ in range(3)
    )
    first_page = nutritionist.get("/foods?limit=2").json()
    last_page = nutritionist.get(f"/foods?limit=2&cursor={first_page['nextCursor']}").json()
    assert [food["id"] for food in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("heightCm", 39.9),
        ("heightCm", 250.1),
        ("birthDate", "2199-01-01"),
        ("birthDate", "1990-02-30"),
        ("name", " "),
        ("name", "A\x00"),
        ("notes", "x" * 20_001),
        ("sex", "X"),
    ],
    ids=lambda value: repr(value)[:12],
)
def test_invalid_patient_field_is_named(nutritionist, field, value):
    response = nutritionist.put(f"/patients/{create_id()}", json=build_patient(**{field: value}))
    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize("height_cm", [40, 250])
def test_height_limits_are_inclusive(nutritionist, height_cm):
    assert create_patient(nutritionist, heightCm=height_cm)["heightCm"] == height_cm
