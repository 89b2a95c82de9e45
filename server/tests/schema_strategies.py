"""Hypothesis strategies for the JSON schemas of the OpenAPI document."""

from datetime import UTC

from hypothesis import strategies as st

from alecrim.schemas import TEXT_WITHOUT_NUL_PATTERN, UUID_PATTERN

MALFORMED_VALUES = [
    *(float("nan"), float("inf"), -1e308, 5e-324, 10**400, 2**63, -1, 0, True, None, [], {}),
    *("", " ", "\x00", "a\x00b", "\ud800", "a\udfffb" * 4, "x" * 5000, "NaN", "1e999999", "../.."),
    *("2027-02-30", "0000-00-00", "0001-01-01", "9999-12-31", "2027-01-11T25:61:00Z"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2199-12-31T23:59:59.999Z"),
    *({"\ud800": "\ud800"}, [[None]]),
]
# Valid values that the schemas do not describe.
VALUES_BY_NAME = {"timeZone": ["UTC", "Pacific/Kiritimati"], "email": ["ana@example.com"]}


class SchemaStrategies:
    def __init__(self, document, known_ids_by_name):
        """known_ids_by_name maps a field such as patientId to the id of an existing record."""
        self.schemas = document["components"]["schemas"]
        self.known_ids_by_name = known_ids_by_name

    def generate_value(self, schema, name=""):
        """Values that mostly satisfy schema, so that requests get past validation."""
        if "$ref" in schema:
            return self.generate_value(self.schemas[schema["$ref"].split("/")[-1]], name)
        if "anyOf" in schema:
            return st.one_of([self.generate_value(option, name) for option in schema["anyOf"]])
        if "enum" in schema:
            return st.sampled_from(schema["enum"])
        if "const" in schema:
            return st.just(schema["const"])
        minimum, maximum = schema.get("minimum", 0), schema.get("maximum", 10**6)
        match schema.get("type"):
            case "object":
                return self.generate_object(schema)
            case "array":
                size = schema.get("minItems", 0)
                items = self.generate_value(schema["items"], name)
                return st.lists(items, min_size=size, max_size=size + 2)
            case "string":
                return self.generate_string(schema, name)
            case "integer":
                return st.integers(int(minimum), int(maximum))
            case "number":
                return st.floats(minimum, maximum).map(lambda number: round(number, 2))
            case "boolean":
                return st.booleans()
        return st.none()

    def generate_object(self, schema):
        required_names = schema.get("required", [])
        fields = {
            name: self.generate_value(field_schema, name)
            for name, field_schema in schema.get("properties", {}).items()
        }
        return st.fixed_dictionaries(
            {name: fields[name] for name in required_names},
            optional={name: field for name, field in fields.items() if name not in required_names},
        )

    def generate_string(self, schema, name):
        pattern = schema.get("pattern", TEXT_WITHOUT_NUL_PATTERN)
        if name in VALUES_BY_NAME:
            return st.sampled_from(VALUES_BY_NAME[name])
        if pattern == UUID_PATTERN:
            known_ids = [self.known_ids_by_name[name]] if name in self.known_ids_by_name else []
            return st.one_of(*map(st.just, known_ids), st.uuids().map(str))
        if schema.get("format") == "date":
            return st.dates().map(lambda day: f"{1900 + day.year % 300}{day:-%m-%d}")
        if schema.get("format") == "date-time":
            return st.datetimes(timezones=st.just(UTC)).map(
                lambda time: f"{1970 + time.year % 230}{time:-%m-%dT%H:%M:%SZ}"
            )
        if pattern != TEXT_WITHOUT_NUL_PATTERN:
            return st.from_regex(pattern, fullmatch=True)
        return st.text(min_size=schema.get("minLength", 0), max_size=40)


def list_value_paths(value, path=()):
    """Return the key path of value and of everything nested in it."""
    children = {}
    if isinstance(value, dict | list):
        children = value if isinstance(value, dict) else dict(enumerate(value))
    nested = [list_value_paths(child, (*path, key)) for key, child in children.items()]
    return [path, *(child_path for child_paths in nested for child_path in child_paths)]


def replace_value(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_value(value[path[0]], path[1:], replacement)
    return copy


@st.composite
def corrupt_value(draw, strategy):
    """A value of strategy in which one part, or the whole, is malformed."""
    value = draw(strategy)
    path = draw(st.sampled_from(list_value_paths(value)[::-1]))
    return replace_value(value, path, draw(st.sampled_from(MALFORMED_VALUES)))
