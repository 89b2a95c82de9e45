import pytest

from tests.builders import build_assessment, build_patient, create_id, create_patient, create_record

MEASURE_RANGES = {
    "weightKg": (2, 400),
    "heightCm": (40, 250),
    "waistCm": (5, 300),
    "hipCm": (5, 300),
    "armCm": (5, 300),
    "thighCm": (5, 300),
    "calfCm": (5, 300),
    "bodyFatPct": (2, 70),
    "leanMassKg": (1, 400),
}
VALUES_AT_LIMITS = [(field, limit) for field, limits in MEASURE_RANGES.items() for limit in limits]
VALUES_BEYOND_LIMITS = [
    (field, value)
    for field, (minimum, maximum) in MEASURE_RANGES.items()
    for value in (minimum - 0.1, maximum + 0.1)
]
SKINFOLD_SITES = [
    "chestMm",
    "midaxillaryMm",
    "tricepsMm",
    "bicepsMm",
    "subscapularMm",
    "abdomenMm",
    "suprailiacMm",
    "thighMm",
]


@pytest.fixture
def patient_id(nutritionist):
    return create_patient(nutritionist)["id"]


@pytest.fixture
def put_assessment(nutritionist, patient_id):
    def put_assessment(**overrides):
        body = build_assessment(patient_id, **overrides)
        return nutritionist.put(f"/assessments/{create_id()}", json=body)

    return put_assessment


def build_skinfolds(**overrides):
    return {"protocol": "jacksonPollock7", "coefficientSex": "F", **overrides}


def list_invalid_fields(response):
    assert response.status_code == 422, response.text
    return list(response.json()["fields"])


@pytest.mark.parametrize(("field", "value"), VALUES_AT_LIMITS)
def test_measure_at_its_limit_is_stored(put_assessment, field, value):
    response = put_assessment(**{"weightKg": 400, field: value})
    assert response.json()[field] == value


@pytest.mark.parametrize(("field", "value"), VALUES_BEYOND_LIMITS)
def test_measure_beyond_its_limit_is_refused(put_assessment, field, value):
    assert list_invalid_fields(put_assessment(**{field: value})) == [field]


@pytest.mark.parametrize("field", ["date", "weightKg", "heightCm"])
def test_required_field_cannot_be_null(put_assessment, field):
    assert list_invalid_fields(put_assessment(**{field: None})) == [field]


def test_impossible_date_is_refused(put_assessment):
    assert list_invalid_fields(put_assessment(date="2027-02-30")) == ["date"]


def test_notes_over_the_length_limit_are_refused(put_assessment):
    assert list_invalid_fields(put_assessment(notes="a" * 20_001)) == ["notes"]


def test_lean_mass_above_the_weight_is_refused(put_assessment):
    assert list_invalid_fields(put_assessment(weightKg=72, leanMassKg=72.1)) == ["leanMassKg"]


def test_weight_cannot_be_edited_to_below_the_lean_mass(nutritionist, put_assessment):
    assessment = put_assessment(weightKg=72, leanMassKg=55).json()
    response = nutritionist.put(
        f"/assessments/{assessment['id']}", json={**assessment, "weightKg": 50}
    )
    assert list_invalid_fields(response) == ["leanMassKg"]


@pytest.mark.parametrize("site", SKINFOLD_SITES)
@pytest.mark.parametrize("value", [1, 100])
def test_skinfold_at_its_limit_is_stored(put_assessment, site, value):
    response = put_assessment(skinfolds=build_skinfolds(**{site: value}))
    assert response.json()["skinfolds"][site] == value


@pytest.mark.parametrize("site", SKINFOLD_SITES)
@pytest.mark.parametrize("value", [0.9, 100.1])
def test_skinfold_beyond_its_limit_is_refused(put_assessment, site, value):
    response = put_assessment(skinfolds=build_skinfolds(**{site: value}))
    assert list_invalid_fields(response) == [f"skinfolds.{site}"]


@pytest.mark.parametrize(("field", "value"), [("protocol", "guedes"), ("coefficientSex", "other")])
def test_skinfolds_without_a_published_equation_are_refused(put_assessment, field, value):
    response = put_assessment(skinfolds=build_skinfolds(**{field: value}))
    assert list_invalid_fields(response) == [f"skinfolds.{field}"]


def test_assessment_keeps_its_height_when_the_patient_grows(nutritionist, patient_id):
    assessment = create_record(
        nutritionist, "assessments", build_assessment(patient_id, weightKg=30, heightCm=130)
    )
    nutritionist.put(f"/patients/{patient_id}", json=build_patient(heightCm=140)).raise_for_status()
    assert nutritionist.get(f"/assessments/{assessment['id']}").json()["heightCm"] == 130
