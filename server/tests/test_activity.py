from datetime import UTC, datetime, timedelta

import pytest

from tests.companion_builders import build_reading, sign_up_patient

MORNING = "2026-03-10T09:00:00Z"
EVENING = "2026-03-10T21:00:00Z"


@pytest.fixture
def account(nutritionist):
    return sign_up_patient(nutritionist)


def put_reading(account, date="2026-03-10", **overrides):
    return account.put(f"/activity/{date}", json=build_reading(**{"syncedAt": EVENING} | overrides))


def list_activity(nutritionist):
    days = nutritionist.get("/sync/changes").json()["records"]["activityDays"]
    return [(day["date"], day["activeKcal"]) for day in days]


def test_a_reading_reaches_the_nutritionist(nutritionist, account):
    assert put_reading(account, activeKcal=450).status_code == 200
    assert list_activity(nutritionist) == [("2026-03-10", 450)]


def test_a_later_reading_replaces_the_day(nutritionist, account):
    put_reading(account, activeKcal=120, syncedAt=MORNING)
    put_reading(account, activeKcal=520, syncedAt=EVENING)
    assert list_activity(nutritionist) == [("2026-03-10", 520)]


def test_an_earlier_reading_that_arrives_last_is_ignored(nutritionist, account):
    put_reading(account, activeKcal=520, syncedAt=EVENING)
    assert put_reading(account, activeKcal=120, syncedAt=MORNING).status_code == 200
    assert list_activity(nutritionist) == [("2026-03-10", 520)]


def test_a_repeated_reading_takes_no_revision(nutritionist, account):
    put_reading(account)
    cursor = nutritionist.get("/sync/changes").json()["cursor"]
    put_reading(account)
    assert nutritionist.get("/sync/changes").json()["cursor"] == cursor


def test_the_date_does_not_pass_through_a_time_zone(nutritionist, account):
    put_reading(account, "2026-03-10", activeKcal=120, syncedAt="2026-03-10T22:30:00-03:00")
    assert list_activity(nutritionist) == [("2026-03-10", 120)]


@pytest.mark.parametrize("active_kcal", [-1, 15_001, "NaN", None])
def test_a_negative_or_absurd_value_is_refused(account, active_kcal):
    assert "activeKcal" in put_reading(account, activeKcal=active_kcal).json()["fields"]


@pytest.mark.parametrize(
    ("date", "synced_at", "expected_status"),
    [
        ("2026-03-21", "2026-03-21T00:30:00+14:00", 200),
        ("2026-03-07", "2026-03-20T23:30:00-11:00", 200),
        ("2026-03-06", "2026-03-20T12:00:00Z", 422),
        ("2026-03-21", "2026-03-20T09:00:00Z", 422),
        ("2026-02-30", "2026-03-01T09:00:00Z", 422),
    ],
)
def test_the_date_must_be_among_the_14_before_synced_at(account, date, synced_at, expected_status):
    assert put_reading(account, date, syncedAt=synced_at).status_code == expected_status


def test_a_synced_at_in_the_future_is_refused(account):
    future = datetime.now(UTC) + timedelta(days=2)
    response = put_reading(account, future.date(), syncedAt=future.isoformat())
    assert response.json()["fields"] == {"syncedAt": "future"}


def test_an_unlinked_account_cannot_write(account):
    account.delete("/companion/link")
    assert put_reading(account).json()["code"] == "not_linked"


def test_a_nutritionist_cannot_write(nutritionist):
    assert put_reading(nutritionist).status_code == 403


def test_shared_days_stay_after_leaving(nutritionist, account):
    put_reading(account, activeKcal=450)
    account.delete("/companion/link")
    assert list_activity(nutritionist) == [("2026-03-10", 450)]
