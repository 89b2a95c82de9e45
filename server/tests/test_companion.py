from datetime import UTC, datetime, timedelta

import pytest

from tests.builders import build_appointment, build_plan, create_record
from tests.companion_builders import build_reading, sign_up_patient, subscribe_to_changes


@pytest.fixture
def account(nutritionist):
    return sign_up_patient(nutritionist)


@pytest.fixture
def create_plan(nutritionist, account):
    return lambda **fields: create_record(
        nutritionist, "plans", build_plan(account.patient_id, **fields)
    )


def get_date(day_offset):
    return (datetime.now(UTC) + timedelta(days=day_offset)).date().isoformat()


def get_snapshot(account):
    return account.get("/companion/snapshot").json()


def get_day(account, day_offset):
    return next(day for day in get_snapshot(account)["days"] if day["date"] == get_date(day_offset))


def test_a_patient_without_a_plan_has_no_target(account):
    assert get_snapshot(account)["plan"] is None
    assert get_day(account, -1)["activeKcalTarget"] == 0


def test_the_snapshot_holds_the_active_plan(account, create_plan):
    create_plan(name="First")
    active_plan = create_plan(name="Second")
    plan = get_snapshot(account)["plan"]
    assert (plan["name"], plan["meals"]) == ("Second", active_plan["meals"])


def test_a_day_uses_the_highest_version_started_by_then(account, create_plan):
    create_plan(activeKcalTarget=500, startDate=get_date(-10))
    create_plan(activeKcalTarget=550, startDate=get_date(-2))
    create_plan(activeKcalTarget=600, startDate=get_date(-3))
    targets = [get_day(account, offset)["activeKcalTarget"] for offset in (-4, -3, -2)]
    assert targets == [500, 600, 600]


def test_a_day_before_every_start_date_uses_version_1(account, create_plan):
    create_plan(activeKcalTarget=500, startDate=get_date(-2))
    create_plan(activeKcalTarget=600, startDate=get_date(-3))
    assert get_day(account, -5)["activeKcalTarget"] == 500


def test_a_day_without_a_reading_has_no_value(account):
    account.put(f"/activity/{get_date(-1)}", json=build_reading(activeKcal=450))
    assert [get_day(account, offset)["activeKcal"] for offset in (-2, -1)] == [None, 450]


def test_appointments_are_the_scheduled_ones_that_have_not_ended(nutritionist, account):
    def create_appointment(hour_offset, status="scheduled"):
        start = (datetime.now(UTC) + timedelta(hours=hour_offset)).isoformat()
        body = build_appointment(account.patient_id, start=start, status=status)
        return create_record(nutritionist, "appointments", body)["id"]

    later_id = create_appointment(48)
    ongoing_id = create_appointment(-0.5)
    create_appointment(-3)
    create_appointment(24, "cancelled")
    appointments = get_snapshot(account)["appointments"]
    assert [appointment["id"] for appointment in appointments] == [ongoing_id, later_id]


def test_a_new_plan_version_is_announced_to_the_patient(account, create_plan):
    with subscribe_to_changes(account) as socket:
        create_plan()
        assert socket.receive_json() == {"type": "changed"}


def test_deleting_the_patient_unlinks_the_account(nutritionist, account):
    nutritionist.delete(f"/patients/{account.patient_id}")
    assert get_snapshot(account)["code"] == "not_linked"


def test_leaving_twice_succeeds(account):
    assert [account.delete("/companion/link").status_code for _ in range(2)] == [204, 204]


def test_a_nutritionist_has_no_snapshot(nutritionist):
    assert nutritionist.get("/companion/snapshot").status_code == 403
