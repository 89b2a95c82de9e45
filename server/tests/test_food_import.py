import io
import zipfile

import openpyxl
import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from alecrim.foods import table_loading
from alecrim.foods.food_rows import parse_rows
from alecrim.foods.import_schemas import MAXIMUM_FILE_BYTES, MAXIMUM_ROW_COUNT
from alecrim.foods.spreadsheets import MAXIMUM_EXPANDED_BYTES, XLS_SIGNATURE, SpreadsheetError
from tests.builders import build_food, create_record

HEADER = ["Name", "kcal", "Protein", "Carbs", "Fat"]
RICE = ["Rice", 130, 2.7, 28, 0.3]
EGG = ["Egg", 143, 12.6, 0.7, 9.5]
MAPPING = {
    "nameColumn": 0,
    "energyColumn": 1,
    "energyUnit": "kcal",
    "proteinColumn": 2,
    "carbColumn": 3,
    "fatColumn": 4,
    "servingGrams": 100,
}


def build_csv(*rows, encoding="utf-8"):
    return "\n".join(",".join(map(str, row)) for row in rows).encode(encoding)


def build_xlsx(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_zip(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return output.getvalue()


def upload_file(client, content, path="/foods/import", **mapping):
    return client.post(path, params=mapping, files={"file": ("table", content)})


def preview_file(client, content):
    return upload_file(client, content, "/foods/import/preview").json()


def list_foods(client):
    return sorted(client.get("/foods").json()["items"], key=lambda food: food["name"])


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_the_preview_proposes_the_columns(nutritionist):
    preview = preview_file(nutritionist, build_csv(HEADER, RICE))

    assert preview["mapping"] == {**MAPPING, "servingColumn": None, "encoding": None}


def test_the_preview_stores_nothing(nutritionist):
    assert preview_file(nutritionist, build_csv(HEADER, RICE))["newCount"] == 1
    assert list_foods(nutritionist) == []


def test_imported_foods_reach_the_change_feed(nutritionist):
    upload_file(nutritionist, build_csv(HEADER, RICE, EGG))

    foods = nutritionist.get("/sync/changes").json()["records"]["foods"]
    assert {food["name"]: food["kcal100"] for food in foods} == {"Rice": 130, "Egg": 143}


def test_a_write_after_an_import_follows_it_in_the_change_feed(nutritionist):
    upload_file(nutritionist, build_csv(HEADER, RICE, EGG))
    cursor = nutritionist.get("/sync/changes").json()["cursor"]

    create_record(nutritionist, "foods", build_food(name="Oats"))

    page = nutritionist.get("/sync/changes", params={"cursor": cursor}).json()
    assert [food["name"] for food in page["records"]["foods"]] == ["Oats"]


def test_the_preview_names_the_encoding_of_a_file_that_is_not_unicode(nutritionist):
    content = build_csv(HEADER, ["Feijão", *RICE[1:]], encoding="mac_roman")

    assert preview_file(nutritionist, content)["mapping"]["encoding"] == "mac_roman"


def test_a_requested_encoding_replaces_the_guess(nutritionist):
    # This á is a valid no-break space on Windows.
    content = build_csv(HEADER, ["Chá mate", *RICE[1:]], encoding="cp850")

    upload_file(nutritionist, content, **MAPPING, encoding="cp850")

    assert [food["name"] for food in list_foods(nutritionist)] == ["Chá mate"]


def test_importing_twice_duplicates_nothing(nutritionist):
    upload_file(nutritionist, build_csv(HEADER, RICE, EGG))
    result = upload_file(nutritionist, build_csv(HEADER, RICE, EGG)).json()

    assert (result["newCount"], result["existingCount"]) == (0, 2)
    assert len(list_foods(nutritionist)) == 2


def test_an_existing_food_keeps_its_values(nutritionist):
    create_record(nutritionist, "foods", build_food(name="RICE", kcal100=111))

    upload_file(nutritionist, build_csv(HEADER, RICE))

    assert [food["kcal100"] for food in list_foods(nutritionist)] == [111]


def test_another_practice_does_not_count_as_a_duplicate(nutritionist, other_nutritionist):
    upload_file(other_nutritionist, build_csv(HEADER, RICE))

    assert upload_file(nutritionist, build_csv(HEADER, RICE)).json()["newCount"] == 1


def test_the_sheet_with_the_food_table_is_chosen(nutritionist):
    content = build_xlsx([["Edition", 4, 2011]], [HEADER, RICE])

    upload_file(nutritionist, content)

    assert [food["protein100"] for food in list_foods(nutritionist)] == [2.7]


def test_a_file_without_a_header_needs_a_mapping(nutritionist):
    assert get_refusal(upload_file(nutritionist, build_csv(RICE))) == (422, "incomplete_mapping")


def test_a_requested_mapping_replaces_detection(nutritionist):
    upload_file(nutritionist, build_csv(RICE), **{**MAPPING, "servingGrams": 200})

    assert [food["kcal100"] for food in list_foods(nutritionist)] == [65]


def test_one_column_cannot_hold_two_values(nutritionist):
    response = upload_file(nutritionist, build_csv(HEADER, RICE), **{**MAPPING, "fatColumn": 2})

    assert get_refusal(response) == (422, "incomplete_mapping")


@pytest.mark.parametrize("path", ["/foods/import", "/foods/import/preview"])
def test_an_upload_needs_a_token(anonymous, path):
    assert upload_file(anonymous, build_csv(HEADER, RICE), path).status_code == 401


def test_a_file_over_the_size_limit_is_refused(nutritionist):
    response = upload_file(nutritionist, b"x" * (MAXIMUM_FILE_BYTES + 1))

    assert get_refusal(response) == (413, "too_large")


def test_a_body_of_undeclared_length_is_refused_at_the_size_limit(nutritionist):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    chunks = iter([part_header, b"x" * (2 * MAXIMUM_FILE_BYTES)])
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = nutritionist.post("/foods/import", content=chunks, headers=headers)

    assert get_refusal(response) == (413, "too_large")


def test_a_table_at_the_row_limit_is_accepted(nutritionist):
    content = build_csv(HEADER, *[RICE] * MAXIMUM_ROW_COUNT)

    assert preview_file(nutritionist, content)["rowCount"] == MAXIMUM_ROW_COUNT


def test_a_table_over_the_row_limit_is_refused(nutritionist):
    response = upload_file(nutritionist, build_csv(HEADER, *[RICE] * (MAXIMUM_ROW_COUNT + 1)))

    assert get_refusal(response) == (413, "too_many_rows")


def test_a_workbook_that_expands_over_the_limit_is_refused(nutritionist):
    response = upload_file(nutritionist, build_zip(b" " * (MAXIMUM_EXPANDED_BYTES + 1)))

    assert get_refusal(response) == (413, "workbook_too_large")


def test_parsing_stops_at_the_timeout(nutritionist, monkeypatch):
    monkeypatch.setattr(table_loading, "PARSE_TIMEOUT_SECONDS", 0)

    response = upload_file(nutritionist, build_csv(HEADER, *[RICE] * MAXIMUM_ROW_COUNT))

    assert get_refusal(response) == (413, "workbook_too_large")


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"", "no_table", id="empty"),
        pytest.param(build_csv(HEADER), "no_table", id="header only"),
        pytest.param(build_xlsx([HEADER, RICE])[:-100], "unreadable_file", id="truncated xlsx"),
        pytest.param(build_zip(b"text"), "unreadable_file", id="other archive"),
        pytest.param(XLS_SIGNATURE + bytes(600), "unreadable_file", id="damaged xls"),
        pytest.param(b"\x89PNG" + bytes(range(256)), "unreadable_file", id="image"),
        pytest.param(b'"' + b"x" * 200_000, "unreadable_file", id="unclosed quote"),
    ],
)
def test_a_malformed_file_is_refused_with_its_cause(nutritionist, content, code):
    assert get_refusal(upload_file(nutritionist, content)) == (422, code)


@pytest.mark.parametrize(
    "content_type", ["text/csv", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_a_malformed_body_is_refused(nutritionist, content_type):
    headers = {"Content-Type": content_type}

    assert nutritionist.post("/foods/import", content=b"x", headers=headers).status_code == 422


CELLS = st.one_of(
    st.sampled_from([*HEADER, "Serving", "kJ", "Tr", "*", "", "0", "1.404", "1e99", "9" * 400]),
    st.text(max_size=6),
    st.floats(),
)


@seed(1)
@settings(max_examples=200, deadline=None, database=None)
@given(st.lists(st.lists(CELLS, max_size=7), max_size=6), st.booleans())
def test_arbitrary_cells_give_a_result_or_a_known_refusal(rows, has_header):
    content = build_csv(*([[*HEADER, "Serving"]] if has_header else []), *rows)
    try:
        table, mapping = table_loading.select_table(content)
    except SpreadsheetError:
        return

    parsed = parse_rows(table, mapping)

    assert len(parsed.foods) + len(parsed.skipped_rows) <= len(table.body_rows)
