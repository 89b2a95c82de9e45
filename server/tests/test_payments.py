from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest

from alecrim.payments.service import get_automatic_payment_id
from tests.builders import (
    build_appointment,
    build_payment,
    create_id,
    create_patient,
    create_record,
)


@pytest.fixture
def set_current_time(monkeypatch):
    def set_time(instant):
        for module in ("alecrim.payments.models", "alecrim.profiles.service"):
            monkeypatch.setattr(
                f"{module}.get_current_time", lambda: datetime.fromisoformat(instant)
            )

    return set_time


@pytest.fixture
def patient_id(nutritionist):
    return create_patient(nutritionist)["id"]


@pytest.fixture
def appointment(nutritionist, patient_id):
    """Priced 200, at 22:00 on 11 January in the practice time zone, which is 12 January in UTC."""
    body = build_appointment(patient_id, start="2027-01-11T22:00:00-03:00", price=200)
    return create_record(nutritionist, "appointments", body)


def set_status(client, appointment, status, **changes):
    body = {**appointment, "status": status, **changes}
    assert client.put(f"/appointments/{appointment['id']}", json=body).status_code == 200


def list_payments(client):
    return client.get("/payments").json()["items"]


def send_expected_payment(client, appointment):
    """Send the mutation that the app enqueues after its first attendance of appointment."""
    values = build_payment(appointment["patientId"], appointmentId=appointment["id"])
    payment_id = get_automatic_payment_id(appointment["id"], 1)
    return client.put(f"/payments/{payment_id}", json={**values, "baseValues": values})


def test_attendance_creates_a_pending_payment(nutritionist, appointment):
    set_status(nutritionist, appointment, "attended")
    [payment] = list_payments(nutritionist)
    assert (payment["amount"], payment["status"], payment["method"]) == (200, "pending", None)
    assert payment["appointmentId"] == appointment["id"]


def test_appointment_created_as_attended_is_billed(nutritionist, patient_id):
    create_record(nutritionist, "appointments", build_appointment(patient_id, status="attended"))
    assert len(list_payments(nutritionist)) == 1


@pytest.mark.parametrize(
    ("marked_at", "expected_due_date"),
    [("2027-01-05T12:00:00-03:00", "2027-01-11"), ("2027-01-20T23:30:00-03:00", "2027-01-20")],
)
def test_automatic_payment_is_due_on_the_later_day(
    nutritionist, appointment, set_current_time, marked_at, expected_due_date
):
    set_current_time(marked_at)
    set_status(nutritionist, appointment, "attended")
    assert list_payments(nutritionist)[0]["dueDate"] == expected_due_date


@pytest.mark.parametrize(
    ("saved_at", "expected_due_date"),
    [("2027-01-13T22:00:00-03:00", "2027-01-13"), ("2030-01-01T12:00:00Z", "2027-01-20")],
)
def test_attendance_that_syncs_later_is_due_on_the_day_it_was_marked(
    nutritionist, appointment, set_current_time, saved_at, expected_due_date
):
    set_current_time("2027-01-20T12:00:00Z")
    set_status(nutritionist, appointment, "attended", savedAt=saved_at)
    assert list_payments(nutritionist)[0]["dueDate"] == expected_due_date


def test_free_appointment_is_not_billed(nutritionist, appointment):
    set_status(nutritionist, appointment, "attended", price=0)
    assert list_payments(nutritionist) == []


def test_appointment_with_a_linked_payment_is_not_billed(nutritionist, patient_id, appointment):
    body = build_payment(patient_id, appointmentId=appointment["id"], amount=150)
    create_record(nutritionist, "payments", body)
    set_status(nutritionist, appointment, "attended")
    assert [payment["amount"] for payment in list_payments(nutritionist)] == [150]


def test_concurrent_attendance_yields_one_payment(nutritionist, appointment):
    with ThreadPoolExecutor(10) as pool:
        list(pool.map(lambda _: set_status(nutritionist, appointment, "attended"), range(10)))
    assert len(list_payments(nutritionist)) == 1


def test_attending_again_keeps_the_existing_payment(nutritionist, appointment):
    for status in ("attended", "scheduled", "attended"):
        set_status(nutritionist, appointment, status)
    assert len(list_payments(nutritionist)) == 1


def test_attending_again_after_deletion_uses_a_new_id(nutritionist, appointment):
    set_status(nutritionist, appointment, "attended")
    set_status(nutritionist, appointment, "scheduled")
    nutritionist.delete(f"/payments/{get_automatic_payment_id(appointment['id'], 1)}")
    set_status(nutritionist, appointment, "attended")
    [payment] = list_payments(nutritionist)
    assert payment["id"] == get_automatic_payment_id(appointment["id"], 2)


def test_editing_an_attended_appointment_does_not_bill_again(nutritionist, appointment):
    set_status(nutritionist, appointment, "attended")
    nutritionist.delete(f"/payments/{get_automatic_payment_id(appointment['id'], 1)}")
    set_status(nutritionist, appointment, "attended", type="online")
    assert list_payments(nutritionist) == []


def test_automatic_payment_id_matches_the_app():
    appointment_id = "123e4567-e12b-12d1-a456-426655440000"
    assert get_automatic_payment_id(appointment_id, 1) == "a08259e8-23a2-5a01-9fa5-ce3d2ac4c06d"


def test_expected_payment_leaves_the_created_one_unchanged(nutritionist, appointment):
    set_status(nutritionist, appointment, "attended", price=250)
    send_expected_payment(nutritionist, appointment)
    assert [payment["amount"] for payment in list_payments(nutritionist)] == [250]


def test_expected_payment_is_discarded_beside_a_linked_one(nutritionist, patient_id, appointment):
    body = build_payment(patient_id, appointmentId=appointment["id"])
    linked_payment = create_record(nutritionist, "payments", body)
    set_status(nutritionist, appointment, "attended")
    assert send_expected_payment(nutritionist, appointment).status_code == 200
    assert [payment["id"] for payment in list_payments(nutritionist)] == [linked_payment["id"]]


def test_appointment_can_have_several_manual_payments(nutritionist, patient_id, appointment):
    body = build_payment(patient_id, appointmentId=appointment["id"], amount=100)
    create_record(nutritionist, "payments", body)
    create_record(nutritionist, "payments", body)
    assert len(list_payments(nutritionist)) == 2


@pytest.mark.parametrize(
    ("read_at", "expected_status"),
    [("2027-01-11T23:59:00-03:00", "pending"), ("2027-01-12T00:00:00-03:00", "overdue")],
)
def test_status_follows_the_practice_date(
    nutritionist, patient_id, set_current_time, read_at, expected_status
):
    create_record(nutritionist, "payments", build_payment(patient_id, dueDate="2027-01-11"))
    set_current_time(read_at)
    assert list_payments(nutritionist)[0]["status"] == expected_status


def test_payment_with_a_paid_date_is_paid(nutritionist, patient_id):
    body = build_payment(patient_id, dueDate="2020-01-01", paidDate="2020-02-01")
    assert create_record(nutritionist, "payments", body)["status"] == "paid"


def test_marking_paid_requires_a_paid_date(nutritionist, patient_id):
    body = build_payment(patient_id, status="paid")
    assert nutritionist.put(f"/payments/{create_id()}", json=body).status_code == 422


def test_linking_an_appointment_of_another_patient_is_refused(nutritionist, appointment):
    body = build_payment(create_patient(nutritionist)["id"], appointmentId=appointment["id"])
    assert nutritionist.put(f"/payments/{create_id()}", json=body).status_code == 422
