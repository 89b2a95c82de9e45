import asyncio

import httpx
import pytest

from alecrim.body_limits import MAXIMUM_ANONYMOUS_BODY_BYTES, MAXIMUM_BODY_BYTES
from tests.builders import (
    build_consultation,
    build_meal,
    build_meal_item,
    build_patient,
    build_plan,
    create_id,
    create_patient,
)

CHUNK_BYTES = 8192
UPLOAD_PATHS = ["/consultations/any-id/audio", "/foods/import"]


def send_endless_body(app, method, path, headers=None):
    """Return the response and the number of bytes that the server read before it."""
    byte_count = 0

    async def generate_chunks():
        nonlocal byte_count
        while byte_count < 2 * MAXIMUM_BODY_BYTES:
            byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    async def send_request():
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            return await client.request(method, path, content=generate_chunks(), headers=headers)

    return asyncio.run(send_request()), byte_count


def test_a_declared_size_over_the_limit_is_refused_unread(app, nutritionist):
    headers = {**nutritionist.headers, "Content-Length": str(MAXIMUM_BODY_BYTES + 1)}

    response, byte_count = send_endless_body(app, "PUT", f"/patients/{create_id()}", headers)

    assert (response.status_code, response.json()["code"], byte_count) == (413, "too_large", 0)


def test_a_chunked_body_is_refused_at_the_limit(app, nutritionist):
    path = f"/foods/{create_id()}"

    response, byte_count = send_endless_body(app, "PUT", path, nutritionist.headers)

    assert response.status_code == 413
    assert byte_count == MAXIMUM_BODY_BYTES + CHUNK_BYTES


def test_sign_in_accepts_only_a_small_body(app):
    response, byte_count = send_endless_body(app, "POST", "/auth/login")

    assert response.status_code == 413
    assert byte_count == MAXIMUM_ANONYMOUS_BODY_BYTES + CHUNK_BYTES


@pytest.mark.parametrize("path", [*UPLOAD_PATHS, "/account/password"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer expired"}])
def test_a_large_body_without_a_valid_token_is_refused_as_unauthorized(app, path, headers):
    response, byte_count = send_endless_body(app, "POST", path, headers)

    assert response.status_code == 401
    assert byte_count == MAXIMUM_ANONYMOUS_BODY_BYTES + CHUNK_BYTES


def test_the_longest_transcript_can_be_edited(nutritionist):
    values = build_consultation(create_patient(nutritionist)["id"], transcript="語" * 300_000)

    response = nutritionist.put(
        f"/consultations/{create_id()}", json={**values, "baseValues": values}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("meal_count", "item_count", "status_code"), [(20, 60, 200), (21, 1, 422), (1, 61, 422)]
)
def test_a_plan_holds_20_meals_of_60_items(nutritionist, meal_count, item_count, status_code):
    meals = [
        build_meal(items=[build_meal_item() for _ in range(item_count)]) for _ in range(meal_count)
    ]
    body = build_plan(create_patient(nutritionist)["id"], meals=meals)

    assert nutritionist.put(f"/plans/{create_id()}", json=body).status_code == status_code


def test_text_over_its_limit_is_refused_by_field(nutritionist):
    response = nutritionist.put(f"/patients/{create_id()}", json=build_patient(notes="a" * 20_001))

    assert list(response.json()["fields"]) == ["notes"]


def test_a_page_over_200_records_is_refused(nutritionist):
    assert nutritionist.get("/patients", params={"limit": 201}).status_code == 422
