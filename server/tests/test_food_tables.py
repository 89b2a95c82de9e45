"""Header detection and row parsing, without HTTP."""

import pytest

from alecrim.foods.food_rows import parse_rows
from alecrim.foods.table_loading import select_table

HEADER = "Name;Energy (kcal);Protein (g);Carbohydrate (g);Fat (g)"
RICE_ROW = "Rice;130;2,7;28;0,3"
RICE = ("Rice", 130, 2.7, 28, 0.3)


def parse_lines(*lines, encoding="utf-8"):
    return parse_rows(*select_table("\r\n".join(lines).encode(encoding)))


def read_foods(*lines, encoding="utf-8"):
    return [
        (food.name, food.kcal100, food.protein100, food.carb100, food.fat100)
        for food in parse_lines(*lines, encoding=encoding).foods
    ]


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_the_delimiter_is_detected_despite_commas_in_names_and_numbers(delimiter):
    lines = [line.replace(";", delimiter) for line in (HEADER, "Rice, white, raw;130;2,7;28;0,3")]

    assert read_foods(*lines) == [("Rice, white, raw", *RICE[1:])]


@pytest.mark.parametrize(
    "encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252", "mac_roman", "cp850"]
)
def test_accents_survive_the_encoding(encoding):
    names = ["Feijão", "Maçã", "Pão francês", "Açúcar"]
    lines = ["Descrição;Energia;Proteína;Carboidrato;Lipídeos"]
    lines += [f"{name};130;2,7;28;0,3" for name in names]

    assert [food[0] for food in read_foods(*lines, encoding=encoding)] == names


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Grão-de-bico, cru", "cp1252"),
        ("Açúcar, refinado", "cp1252"),
        ("Vehnämylly", "cp1252"),
        ("Smørrebrød", "cp1252"),
        ("Kellogg\u2019s", "cp1252"),
        ("Brócolis", "mac_roman"),
        ("Proteína de soja", "mac_roman"),
        ("Almôndega", "cp850"),
        ("Filé de frango", "cp850"),
    ],
)
def test_a_file_with_one_accented_name_is_decoded(name, encoding):
    assert read_foods(HEADER, f"{name};130;2,7;28;0,3", encoding=encoding)[0][0] == name


@pytest.mark.parametrize(
    "header_lines",
    [
        [HEADER.upper()],
        ["name;kcal100;protein100;carb100;fat100"],
        ["Shrt_Desc;Energ_Kcal;Protein_(g);Carbohydrt_(g);Lipid_Tot_(g)"],
        ["Alimento;Valor energético;PTN;CHO;LIP"],
        ["Energy, protein and fat of our foods", "", HEADER],
        ["Exported;11 January", HEADER],
        [";;;Carbo-;", "Alimento;Energia;Proteína;idrato;Gordura", ";(kcal);(g);(g);(g)"],
    ],
)
def test_the_header_is_found(header_lines):
    assert read_foods(*header_lines, RICE_ROW) == [RICE]


def test_total_fat_is_preferred_to_saturated_fat():
    header = "Name;Calories from fat;Calories;Saturated fat;Total fat;Protein;Carbs"

    assert read_foods(header, "Rice;3;130;0,1;0,3;2,7;28") == [RICE]


def test_the_name_column_is_preferred_to_a_category():
    header = "Food group;Food;kcal;Protein;Carbs;Fat"

    assert read_foods(header, f"Cereals;{RICE_ROW}") == [RICE]


def test_kcal_is_preferred_to_kilojoules():
    header = "Name;Energy (kJ);Energy (kcal);Protein;Carbs;Fat"

    assert read_foods(header, "Rice;540;130;2,7;28;0,3") == [RICE]


@pytest.mark.parametrize("energy_label", ["Energy (kJ)", "Energy"])
def test_kilojoules_are_converted(energy_label):
    header = f"Name;{energy_label};Protein;Carbs;Fat"

    assert read_foods(header, "Rice;543,92;2,7;28;0,3") == [RICE]


@pytest.mark.parametrize("energy", ["1.404", "1,404", "1 404", "1.404,0", "1,404.0", "1404 kJ"])
def test_a_thousands_separator_is_not_read_as_a_decimal(energy):
    [food] = read_foods("Name;kJ;Protein;Carbs;Fat", f"Flakes;{energy};11,1;58,8;3,4")

    assert food[1] == 335.56


def test_three_decimals_are_not_read_as_thousands():
    assert read_foods(HEADER, "Tea;1,404;0;0,3;0") == [("Tea", 1.4, 0, 0.3, 0)]


@pytest.mark.parametrize(
    "lines",
    [
        ["Name;Serving (g);kcal;Protein;Carbs;Fat", "Rice;50;65;1,35;14;0,15"],
        ["Nome;Porção;kcal;Proteína;Carboidrato;Gordura", "Rice;2 colheres (50 g);65;1,35;14;0,15"],
        ["Name;kcal per 50 g;Protein;Carbs;Fat", "Rice;65;1,35;14;0,15"],
        ["Valores por porção de 50 g", HEADER, "Rice;65;1,35;14;0,15"],
        ["Name;Serving (g);kcal/100g;Protein;Carbs;Fat", "Rice;50;130;2,7;28;0,3"],
    ],
)
def test_values_are_scaled_to_100_grams(lines):
    assert read_foods(*lines) == [RICE]


def test_a_serving_of_unknown_weight_is_left_to_the_user():
    _, mapping = select_table(f"Name;kcal per serving;Protein;Carbs;Fat\n{RICE_ROW}".encode())

    assert not mapping.is_complete


@pytest.mark.parametrize("cell", ["Tr", "NA", "n/a", "<0.1", "-0,03", ""])
def test_a_trace_or_absent_macro_is_zero(cell):
    assert read_foods(HEADER, f"Rice;130;2,7;28;{cell}") == [(*RICE[:4], 0)]


def test_foods_with_a_blank_macro_are_counted():
    assert parse_lines(HEADER, RICE_ROW, "Rum;216;;;").blank_macro_count == 1


def test_a_food_to_which_no_value_applies_has_zero_energy():
    assert read_foods(HEADER, "Salt;NA;NA;NA;NA") == [("Salt", 0, 0, 0, 0)]


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        ("Milk;;3;5;3", "missingEnergy"),
        ("Milk;*;*;*;*", "missingEnergy"),
        ("Milk;;;;", "missingEnergy"),
        ("Milk;NA;3;5;3", "missingEnergy"),
        (";61;3;5;3", "missingName"),
        ("M" * 201 + ";61;3;5;3", "nameTooLong"),
        ("Milk;61;about 3;5;3", "invalidNumber"),
        ("Milk;NaN;3;5;3", "invalidNumber"),
        ("Milk;61;300;5;3", "outOfRange"),
        ("Milk;61;-3;5;3", "outOfRange"),
        ("Milk;2;61;3;5;3", "extraCells"),
        ("RICE;128;2,5;28;0,2", "duplicate"),
        ("Total;130;2,7;28;0,3", "totalRow"),
    ],
)
def test_an_unusable_row_is_skipped_with_its_reason(line, reason):
    skipped_rows = parse_lines(HEADER, RICE_ROW, line).skipped_rows

    assert [(row.row_number, row.reason) for row in skipped_rows] == [(3, reason)]


def test_repeated_headers_and_footnotes_are_not_listed_as_skipped():
    lines = [HEADER, RICE_ROW, HEADER, "Egg;143;13;1;10", "", "Source: our laboratory"]

    assert parse_lines(*lines).skipped_rows == []
