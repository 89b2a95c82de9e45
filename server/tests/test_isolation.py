"""No nutritionist can read, change, delete or reference another's records."""

import pytest

from alecrim.resources import WRITABLE_RESOURCES
from tests.builders import (
    PATIENT_RECORD_BUILDERS,
    RECORD_PATHS,
    build_appointment,
    build_food,
    build_meal,
    build_meal_item,
    build_record,
    create_id,
    create_patient,
    create_record,
)


def test_every_resource_is_covered():
    assert len([*RECORD_PATHS, "profiles"]) == len(WRITABLE_RESOURCES)


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
@pytest.mark.parametrize("path", [*RECORD_PATHS, "profiles"])
def test_foreign_record_is_out_of_reach(nutritionist, other_nutritionist, path, method):
    if path == "profiles":
        record_id, body = nutritionist.account["user"]["id"], other_nutritionist.account["user"]
    else:
        record_id = create_record(nutritionist, path, build_record(nutritionist, path))["id"]
        body = build_record(other_nutritionist, path)
    url = f"/{path}/{record_id}"
    before = nutritionist.get(url).json()

    response = other_nutritionist.request(method, url, json=body if method == "PUT" else None)

    is_undeletable = method == "DELETE" and path in ("plans", "profiles")
    assert response.status_code == (405 if is_undeletable else 404)
    assert nutritionist.get(url).json() == before


@pytest.mark.parametrize("path", RECORD_PATHS)
def test_foreign_record_is_in_no_list_or_feed(nutritionist, other_nutritionist, path):
    record = create_record(nutritionist, path, build_record(nutritionist, path))
    texts = [other_nutritionist.get(url).text for url in (f"/{path}", "/sync/changes")]
    assert record["id"] not in "".join(texts)


@pytest.mark.parametrize("path", PATIENT_RECORD_BUILDERS)
def test_foreign_patient_cannot_be_referenced(nutritionist, other_nutritionist, path):
    body = build_record(nutritionist, path)
    assert other_nutritionist.put(f"/{path}/{create_id()}", json=body).status_code == 404


@pytest.mark.parametrize("path", ["payments", "consultations"])
def test_foreign_appointment_cannot_be_referenced(nutritionist, other_nutritionist, path):
    appointment_body = build_appointment(create_patient(nutritionist)["id"])
    appointment = create_record(nutritionist, "appointments", appointment_body)
    body = build_record(other_nutritionist, path, appointmentId=appointment["id"])
    assert other_nutritionist.put(f"/{path}/{create_id()}", json=body).status_code == 404


@pytest.mark.parametrize("path", ["plans", "plan-templates"])
def test_foreign_food_cannot_be_referenced(nutritionist, other_nutritionist, path):
    food = create_record(nutritionist, "foods", build_food())
    meals = [build_meal(items=[build_meal_item(foodId=food["id"])])]
    body = build_record(other_nutritionist, path, meals=meals)
    assert other_nutritionist.put(f"/{path}/{create_id()}", json=body).status_code == 404


def test_replayed_idempotency_key_reveals_no_foreign_record(nutritionist, other_nutritionist):
    food = create_record(nutritionist, "foods", build_food())
    request = {"json": build_food(), "headers": {"Idempotency-Key": "key"}}
    other_nutritionist.put(f"/foods/{create_id()}", **request)
    assert other_nutritionist.put(f"/foods/{food['id']}", **request).text == ""
