"""Request bodies and accounts for the API tests."""

from uuid import uuid4

from fastapi.testclient import TestClient

PASSWORD = "correct horse battery"


def create_id():
    return str(uuid4())


def build_sign_up(**overrides):
    return {
        "email": f"{create_id()}@example.com",
        "password": PASSWORD,
        "name": "Marina Costa",
        "role": "nutritionist",
        "timeZone": "America/Sao_Paulo",
        **overrides,
    }


def sign_up(app, **overrides):
    """Return a client that sends the new account's token. client.account is the response body."""
    client = TestClient(app)
    response = client.post("/auth/signup", json=build_sign_up(**overrides))
    assert response.status_code == 201, response.text
    client.account = response.json()
    client.headers["Authorization"] = f"Bearer {client.account['accessToken']}"
    return client


def create_record(client, path, body):
    response = client.put(f"/{path}/{create_id()}", json=body)
    assert response.status_code == 200, response.text
    return response.json()


def build_patient(**overrides):
    return {
        "name": "Ana Ribeiro",
        "birthDate": "1990-03-15",
        "sex": "F",
        "heightCm": 170,
        **overrides,
    }


def create_patient(client, **overrides):
    return create_record(client, "patients", build_patient(**overrides))


def build_food(**overrides):
    nutrients = {"kcal100": 130, "protein100": 2.7, "carb100": 28, "fat100": 0.3}
    return {"name": "Rice", **nutrients, **overrides}


def build_meal_item(**overrides):
    portion = {"foodId": create_id(), "foodName": "Rice", "grams": 150}
    return {**build_food(), "id": create_id(), **portion, **overrides}


def build_meal(**overrides):
    items = [build_meal_item()]
    return {"id": create_id(), "name": "Lunch", "time": "12:30", "items": items, **overrides}


def build_plan_template(**overrides):
    targets = {"kcalTarget": 1800, "activeKcalTarget": 500}
    return {"name": "Weight loss", **targets, "meals": [build_meal()], **overrides}


def build_plan(patient_id, **overrides):
    return {
        **build_plan_template(),
        "patientId": patient_id,
        "startDate": "2027-01-04",
        **overrides,
    }


def build_assessment(patient_id, **overrides):
    return {
        "patientId": patient_id,
        "date": "2027-01-04",
        "weightKg": 72,
        "heightCm": 170,
        **overrides,
    }


def build_appointment(patient_id, **overrides):
    slot = {"start": "2027-01-11T13:00:00Z", "durationMin": 60}
    return {"patientId": patient_id, **slot, "type": "return", "price": 200, **overrides}


def build_payment(patient_id, **overrides):
    return {"patientId": patient_id, "amount": 200, "dueDate": "2027-01-11", **overrides}


def build_consultation(patient_id, **overrides):
    return {"patientId": patient_id, "startedAt": "2027-01-11T13:00:00Z", **overrides}


PRACTICE_RECORD_BUILDERS = {
    "patients": build_patient,
    "foods": build_food,
    "plan-templates": build_plan_template,
}
PATIENT_RECORD_BUILDERS = {
    "plans": build_plan,
    "assessments": build_assessment,
    "appointments": build_appointment,
    "payments": build_payment,
    "consultations": build_consultation,
}
RECORD_PATHS = [*PRACTICE_RECORD_BUILDERS, *PATIENT_RECORD_BUILDERS]


def build_record(client, path, **overrides):
    """Return a valid body for path, creating its patient when it needs one."""
    if path in PATIENT_RECORD_BUILDERS:
        return PATIENT_RECORD_BUILDERS[path](create_patient(client)["id"], **overrides)
    return PRACTICE_RECORD_BUILDERS[path](**overrides)
