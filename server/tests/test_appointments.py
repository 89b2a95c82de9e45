from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.builders import build_appointment, create_id, create_patient, create_record

TEN_O_CLOCK = "2027-01-11T10:00:00-03:00"


@pytest.fixture
def patient_id(nutritionist):
    return create_patient(nutritionist)["id"]


@pytest.fixture
def booked(nutritionist, patient_id):
    """An appointment from 10:00 to 11:00."""
    body = build_appointment(patient_id, start=TEN_O_CLOCK, durationMin=60)
    return create_record(nutritionist, "appointments", body)


def book_appointment(client, patient_id, **overrides):
    body = build_appointment(patient_id, **overrides)
    return client.put(f"/appointments/{create_id()}", json=body)


def update_appointment(client, appointment, **changes):
    return client.put(f"/appointments/{appointment['id']}", json={**appointment, **changes})


@pytest.mark.usefixtures("booked")
@pytest.mark.parametrize(
    ("time", "duration_min"), [("10:30", 60), ("09:30", 31), ("10:15", 15), ("09:00", 180)]
)
def test_overlapping_booking_is_refused(nutritionist, patient_id, time, duration_min):
    start = f"2027-01-11T{time}:00-03:00"
    response = book_appointment(nutritionist, patient_id, start=start, durationMin=duration_min)
    assert response.status_code == 409
    assert response.json()["code"] == "slot_taken"
    assert response.json()["message"] == "Time slot taken"


@pytest.mark.usefixtures("booked")
@pytest.mark.parametrize("time", ["09:00", "11:00"])
def test_adjacent_booking_is_accepted(nutritionist, patient_id, time):
    start = f"2027-01-11T{time}:00-03:00"
    assert book_appointment(nutritionist, patient_id, start=start).status_code == 200


def test_overlap_is_found_across_midnight(nutritionist, patient_id):
    book_appointment(nutritionist, patient_id, start="2027-01-31T18:00:00Z", durationMin=720)
    response = book_appointment(nutritionist, patient_id, start="2027-02-01T05:59:00Z")
    assert response.status_code == 409


@pytest.mark.parametrize("status", ["cancelled", "noShow"])
def test_inactive_appointment_frees_its_slot(nutritionist, patient_id, booked, status):
    update_appointment(nutritionist, booked, status=status)
    assert book_appointment(nutritionist, patient_id, start=TEN_O_CLOCK).status_code == 200


@pytest.mark.parametrize("status", ["scheduled", "attended"])
def test_reinstating_checks_the_slot_again(nutritionist, patient_id, booked, status):
    update_appointment(nutritionist, booked, status="cancelled")
    book_appointment(nutritionist, patient_id, start=TEN_O_CLOCK)
    assert update_appointment(nutritionist, booked, status=status).status_code == 409


def test_appointment_can_move_within_its_own_slot(nutritionist, booked):
    response = update_appointment(nutritionist, booked, start="2027-01-11T10:30:00-03:00")
    assert response.json()["start"] == "2027-01-11T13:30:00.000Z"


@pytest.mark.usefixtures("booked")
def test_another_nutritionist_can_book_the_same_time(other_nutritionist):
    patient_id = create_patient(other_nutritionist)["id"]
    assert book_appointment(other_nutritionist, patient_id, start=TEN_O_CLOCK).status_code == 200


def test_twenty_concurrent_bookings_yield_one_appointment(nutritionist, patient_id):
    with ThreadPoolExecutor(20) as pool:
        responses = list(pool.map(lambda _: book_appointment(nutritionist, patient_id), range(20)))
    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert len(nutritionist.get("/appointments").json()["items"]) == 1
