from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from alecrim.invites.service import REDEEM_LIMIT_PER_ADDRESS, REDEEM_LIMIT_PER_USER
from tests.builders import build_sign_up, create_patient
from tests.companion_builders import create_invite, sign_up_patient, subscribe_to_changes

UNKNOWN_CODE = "000000"


@pytest.fixture
def patient_id(nutritionist):
    return create_patient(nutritionist)["id"]


@pytest.fixture
def code(nutritionist, patient_id):
    return create_invite(nutritionist, patient_id)["code"]


@pytest.fixture
def unlinked_account(other_nutritionist):
    account = sign_up_patient(other_nutritionist)
    account.delete("/companion/link")
    return account


def sign_up_with_code(anonymous, code, **overrides):
    body = build_sign_up(role="patient", inviteCode=code, **overrides)
    return anonymous.post("/auth/signup", json=body)


def get_linked_user_id(nutritionist, patient_id):
    return nutritionist.get(f"/patients/{patient_id}").json()["linkedUserId"]


def test_codes_have_six_characters_and_no_look_alikes(nutritionist, patient_id):
    codes = [create_invite(nutritionist, patient_id)["code"] for _ in range(30)]
    assert {len(code) for code in codes} == {6}
    assert not set("".join(codes)) & set("0O1ILBSUZ")


def test_the_change_feed_carries_the_invite(nutritionist, patient_id):
    invite = create_invite(nutritionist, patient_id)
    [patient] = nutritionist.get("/sync/changes").json()["records"]["patients"]
    assert {"code": patient["inviteCode"], "expiresAt": patient["inviteExpiresAt"]} == invite


def test_sign_up_with_a_code_links_the_account(anonymous, nutritionist, patient_id, code):
    user = sign_up_with_code(anonymous, code).json()["user"]
    assert get_linked_user_id(nutritionist, patient_id) == user["id"]


def test_entry_ignores_case_and_spaces(anonymous, code):
    assert sign_up_with_code(anonymous, f" {code[:3]} {code[3:]} ".lower()).status_code == 201


def test_a_used_code_is_refused(anonymous, code):
    sign_up_with_code(anonymous, code)
    response = sign_up_with_code(anonymous, code)
    assert response.status_code == 422
    assert response.json() == {"code": "invite_invalid", "message": "Invite invalid or expired"}


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(hours=71, minutes=59), 201), (timedelta(hours=72), 422)],
)
def test_a_code_is_valid_for_72_hours(anonymous, code, age, expected_status):
    with time_machine.travel(datetime.now(UTC) + age):
        assert sign_up_with_code(anonymous, code).status_code == expected_status


def test_a_new_code_revokes_the_previous_one(anonymous, nutritionist, patient_id, code):
    create_invite(nutritionist, patient_id)
    assert sign_up_with_code(anonymous, code).json()["code"] == "invite_invalid"


@pytest.mark.parametrize("missing_code", [None, "", "  "])
def test_patient_sign_up_needs_a_code(anonymous, patient_id, missing_code):
    assert sign_up_with_code(anonymous, missing_code).json()["code"] == "invite_invalid"


def test_a_failed_sign_up_does_not_use_the_code(anonymous, nutritionist, code):
    taken_email = nutritionist.account["user"]["email"]
    assert sign_up_with_code(anonymous, code, email=taken_email).status_code == 409
    assert sign_up_with_code(anonymous, code).status_code == 201


def test_a_refused_code_creates_no_account(anonymous, code):
    sign_up_with_code(anonymous, UNKNOWN_CODE, email="ana@example.com")
    assert sign_up_with_code(anonymous, code, email="ana@example.com").status_code == 201


def test_concurrent_uses_of_one_code_link_one_account(anonymous, nutritionist, patient_id, code):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(sign_up_with_code, [anonymous] * 4, [code] * 4))
    accepted, *refused = sorted(responses, key=lambda response: response.status_code)
    assert [response.status_code for response in refused] == [422, 422, 422]
    assert get_linked_user_id(nutritionist, patient_id) == accepted.json()["user"]["id"]


def test_wrong_codes_at_sign_up_are_rate_limited(anonymous, code):
    for _ in range(REDEEM_LIMIT_PER_ADDRESS.attempt_count):
        assert sign_up_with_code(anonymous, UNKNOWN_CODE).status_code == 422
    assert sign_up_with_code(anonymous, code).status_code == 429


def test_wrong_codes_from_an_account_are_rate_limited(unlinked_account, code):
    for _ in range(REDEEM_LIMIT_PER_USER.attempt_count):
        unlinked_account.post("/invites/redeem", json={"code": UNKNOWN_CODE})
    assert unlinked_account.post("/invites/redeem", json={"code": code}).status_code == 429


def test_an_unlinked_account_redeems_a_code(unlinked_account, patient_id, code):
    assert unlinked_account.post("/invites/redeem", json={"code": code}).status_code == 204
    assert unlinked_account.get("/companion/snapshot").json()["patient"]["id"] == patient_id


def test_a_linked_account_cannot_redeem_a_code(nutritionist, code):
    response = sign_up_patient(nutritionist).post("/invites/redeem", json={"code": code})
    assert (response.status_code, response.json()["code"]) == (409, "already_linked")


def test_a_nutritionist_cannot_redeem_a_code(other_nutritionist, code):
    assert other_nutritionist.post("/invites/redeem", json={"code": code}).status_code == 403


def test_a_linked_patient_gets_no_invite(nutritionist):
    account = sign_up_patient(nutritionist)
    response = nutritionist.post("/invites", json={"patientId": account.patient_id})
    assert (response.status_code, response.json()["code"]) == (409, "already_linked")


def test_another_nutritionist_cannot_invite_the_patient(other_nutritionist, patient_id):
    assert other_nutritionist.post("/invites", json={"patientId": patient_id}).status_code == 404


def test_another_nutritionist_cannot_unlink_the_account(nutritionist, other_nutritionist):
    account = sign_up_patient(nutritionist)
    assert other_nutritionist.delete(f"/patients/{account.patient_id}/link").status_code == 404


def test_unlinking_ends_the_accounts_access(nutritionist):
    account = sign_up_patient(nutritionist)
    nutritionist.delete(f"/patients/{account.patient_id}/link")
    assert account.get("/companion/snapshot").json()["code"] == "not_linked"


def test_unlinking_is_announced_to_the_account(nutritionist):
    account = sign_up_patient(nutritionist)
    with subscribe_to_changes(account) as socket:
        nutritionist.delete(f"/patients/{account.patient_id}/link")
        assert socket.receive_json() == {"type": "changed"}


def test_leaving_reaches_the_change_feed(nutritionist):
    account = sign_up_patient(nutritionist)
    cursor = nutritionist.get("/sync/changes").json()["cursor"]
    account.delete("/companion/link")
    changes = nutritionist.get("/sync/changes", params={"cursor": cursor}).json()
    assert [patient["linkedUserId"] for patient in changes["records"]["patients"]] == [None]
