"""Imports published food tables from REFERENCE_DATA_DIRECTORY."""

import json
import os
from pathlib import Path

import pytest

DIRECTORY = Path(os.environ["REFERENCE_DATA_DIRECTORY"]) / "food-import"
FILES = json.loads((DIRECTORY / "expected_values.json").read_text(encoding="utf-8"))["files"]
TACO_FILES = [file for file in FILES if file["file"].startswith("taco")]
API_FIELDS = {
    "kcal": "kcal100",
    "protein_g": "protein100",
    "carbohydrate_g": "carb100",
    "fat_g": "fat100",
}


def get_file_name(file):
    return file["file"]


def import_file(client, file):
    content = (DIRECTORY / file["file"]).read_bytes()
    response = client.post("/foods/import", files={"file": ("table", content)})
    assert response.status_code == 200, response.text
    return response.json()


def list_foods_by_name(client):
    foods, parameters = {}, {"limit": 200}
    while True:
        page = client.get("/foods", params=parameters).json()
        foods.update({food["name"]: food for food in page["items"]})
        if page["nextCursor"] is None:
            return foods
        parameters["cursor"] = page["nextCursor"]


@pytest.mark.parametrize("file", FILES, ids=get_file_name)
def test_imported_values_match_the_table(nutritionist, file):
    import_file(nutritionist, file)

    foods = list_foods_by_name(nutritionist)
    for row in file["rows"]:
        expected = {field: row["expected_per_100_g"][key] for key, field in API_FIELDS.items()}
        actual = {field: foods.get(row["name"], {}).get(field) for field in expected}
        assert actual == pytest.approx(expected, abs=0.01), row["name"]


@pytest.mark.parametrize("file", FILES, ids=get_file_name)
def test_every_food_is_imported_or_listed(nutritionist, file):
    result = import_file(nutritionist, file)

    assert result["newCount"] + len(result["skippedRows"]) == file["food_count"]


@pytest.mark.parametrize("file", TACO_FILES, ids=get_file_name)
def test_taco_skips_only_its_four_foods_without_energy(nutritionist, file):
    result = import_file(nutritionist, file)

    assert result["newCount"] == 593
    assert [row["reason"] for row in result["skippedRows"]] == ["missingEnergy"] * 4
