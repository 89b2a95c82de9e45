import pytest

from tests.builders import (
    build_food,
    build_meal,
    build_meal_item,
    build_plan,
    build_plan_template,
    create_id,
    create_patient,
    create_record,
)


@pytest.fixture
def patient_id(nutritionist):
    return create_patient(nutritionist)["id"]


@pytest.fixture
def plan(nutritionist, patient_id):
    return create_record(nutritionist, "plans", build_plan(patient_id))


def put_plan(client, patient_id, **overrides):
    return client.put(f"/plans/{create_id()}", json=build_plan(patient_id, **overrides))


def build_meals_with_item(**overrides):
    return [build_meal(items=[build_meal_item(**overrides)])]


def list_versions(client):
    plans = client.get("/plans").json()["items"]
    return sorted((plan["version"], plan["isActive"]) for plan in plans)


def test_first_plan_is_active_version_one(plan):
    assert (plan["version"], plan["isActive"]) == (1, True)


def test_new_version_deactivates_the_previous_one(nutritionist, patient_id, plan):
    put_plan(nutritionist, patient_id)
    assert list_versions(nutritionist) == [(1, False), (2, True)]


def test_versions_are_numbered_per_patient(nutritionist, plan):
    put_plan(nutritionist, create_patient(nutritionist)["id"])
    assert list_versions(nutritionist) == [(1, True), (1, True)]


def test_versions_are_numbered_in_arrival_order(nutritionist, patient_id):
    put_plan(nutritionist, patient_id, version=7)
    put_plan(nutritionist, patient_id, version=7, isActive=False)
    assert list_versions(nutritionist) == [(1, False), (2, True)]


def test_repeated_put_creates_no_version(nutritionist, plan):
    assert nutritionist.put(f"/plans/{plan['id']}", json=plan).status_code == 200
    assert list_versions(nutritionist) == [(1, True)]


def test_saved_plan_is_immutable(nutritionist, plan):
    response = nutritionist.put(f"/plans/{plan['id']}", json={**plan, "kcalTarget": 2000})
    assert (response.status_code, response.json()["code"]) == (409, "plan_immutable")
    assert nutritionist.get(f"/plans/{plan['id']}").json() == plan


def test_saved_plan_cannot_be_deleted(nutritionist, plan):
    assert nutritionist.delete(f"/plans/{plan['id']}").status_code == 405


def test_editing_a_food_keeps_the_snapshot(nutritionist, patient_id):
    food = create_record(nutritionist, "foods", build_food(kcal100=130))
    plan = put_plan(nutritionist, patient_id, meals=build_meals_with_item(foodId=food["id"])).json()
    nutritionist.put(f"/foods/{food['id']}", json=build_food(kcal100=200)).raise_for_status()
    meals = nutritionist.get(f"/plans/{plan['id']}").json()["meals"]
    assert meals[0]["items"][0]["kcal100"] == 130


def test_plan_may_hold_a_deleted_food(nutritionist, patient_id):
    food = create_record(nutritionist, "foods", build_food())
    nutritionist.delete(f"/foods/{food['id']}").raise_for_status()
    meals = build_meals_with_item(foodId=food["id"])
    assert put_plan(nutritionist, patient_id, meals=meals).status_code == 200


def test_substitution_cannot_name_a_foreign_food(nutritionist, other_nutritionist, patient_id):
    food = create_record(other_nutritionist, "foods", build_food())
    meals = build_meals_with_item(substitutions=[build_meal_item(foodId=food["id"])])
    assert put_plan(nutritionist, patient_id, meals=meals).status_code == 404


def list_boundaries(field, minimum, maximum, step=1):
    accepted = [(field, value, 200) for value in (minimum, maximum)]
    refused = [(field, value, 422) for value in (minimum - step, maximum + step)]
    return accepted + refused


@pytest.mark.parametrize(
    ("field", "value", "expected_status"),
    [
        *list_boundaries("kcalTarget", 800, 6000),
        *list_boundaries("activeKcalTarget", 0, 3000),
        ("kcalTarget", 1800.5, 422),
        ("name", " ", 422),
        ("name", "x" * 201, 422),
        ("startDate", "2027-02-30", 422),
        pytest.param("instructions", "x" * 20_001, 422, id="instructions"),
    ],
)
def test_plan_field_range(nutritionist, patient_id, field, value, expected_status):
    assert put_plan(nutritionist, patient_id, **{field: value}).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value", "expected_status"),
    [
        ("time", "00:00", 200),
        ("time", "23:59", 200),
        ("time", "24:00", 422),
        ("time", "7:30", 422),
        ("name", "", 422),
        pytest.param("instructions", "x" * 2001, 422, id="instructions"),
    ],
)
def test_meal_field_range(nutritionist, patient_id, field, value, expected_status):
    meals = [build_meal(**{field: value})]
    assert put_plan(nutritionist, patient_id, meals=meals).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value", "expected_status"),
    [
        *list_boundaries("grams", 1, 2000, step=0.1),
        *list_boundaries("kcal100", 0, 950),
        *list_boundaries("protein100", 0, 100),
        *list_boundaries("carb100", 0, 100),
        *list_boundaries("fat100", 0, 100),
        ("measure", {"name": "slice", "grams": 0}, 422),
        ("substitutions", [build_meal_item(grams=2001)], 422),
    ],
)
def test_item_field_range(nutritionist, patient_id, field, value, expected_status):
    meals = build_meals_with_item(**{field: value})
    assert put_plan(nutritionist, patient_id, meals=meals).status_code == expected_status


@pytest.mark.parametrize(
    ("macro_targets", "expected_status"),
    [
        ({"unit": "percent", "protein": 20.1, "carb": 49.7, "fat": 30.2}, 200),
        ({"unit": "percent", "protein": 30, "carb": 50, "fat": 21}, 422),
        ({"unit": "percent", "protein": -1}, 422),
        ({"unit": "gramsPerKg", "protein": 1.6}, 200),
        ({"unit": "gramsPerKg", "protein": 101}, 422),
        ({"unit": "grams", "protein": 90}, 422),
    ],
)
def test_macro_target_range(nutritionist, patient_id, macro_targets, expected_status):
    response = put_plan(nutritionist, patient_id, macroTargets=macro_targets)
    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("meal_count", "item_count", "substitution_count", "expected_status"),
    [(20, 1, 0, 200), (21, 1, 0, 422), (1, 60, 10, 200), (1, 61, 0, 422), (1, 1, 11, 422)],
)
def test_list_length_limit(
    nutritionist, patient_id, meal_count, item_count, substitution_count, expected_status
):
    substitutions = [build_meal_item()] * substitution_count
    meals = [
        build_meal(items=[build_meal_item(substitutions=substitutions) for _ in range(item_count)])
        for _ in range(meal_count)
    ]
    assert put_plan(nutritionist, patient_id, meals=meals).status_code == expected_status


def test_refused_plan_keeps_the_active_version(nutritionist, patient_id, plan):
    put_plan(nutritionist, patient_id, kcalTarget=799)
    assert list_versions(nutritionist) == [(1, True)]


def test_template_can_be_deleted(nutritionist):
    template = create_record(nutritionist, "plan-templates", build_plan_template())
    nutritionist.delete(f"/plan-templates/{template['id']}").raise_for_status()
    assert nutritionist.get("/plan-templates").json()["items"] == []
