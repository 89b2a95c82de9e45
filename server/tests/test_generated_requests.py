"""Sends generated and malformed requests to every route of openapi.json. None may answer 5xx."""

import json
import os
from pathlib import Path
from urllib.parse import quote, urlencode

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.populated_practice import populate_practice
from tests.schema_strategies import SchemaStrategies, corrupt_value
from tests.transcription_support import create_recorded_consultation

DOCUMENT = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())
ROUTES = [(method, path) for path, item in DOCUMENT["paths"].items() for method in item]
EXAMPLE_COUNT = int(os.environ.get("HYPOTHESIS_EXAMPLE_COUNT", "40"))
PATIENT_PATH_PREFIXES = ("/companion", "/activity", "/invites/redeem")
JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
UNPARSABLE_BODIES = [b"", b"{", b"\xff\xfe\x00", b"[" * 5000, b"9" * 5000, b"--boundary\r\n\r\n"]


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def encode_multipart(fields, schema):
    parts = []
    for name, values in fields.items():
        is_file = '"binary"' in json.dumps(schema["properties"].get(name))
        suffix = '; filename="upload.csv"' if is_file else ""
        header = f'--boundary\r\nContent-Disposition: form-data; name="{name}"{suffix}\r\n\r\n'
        for value in values if isinstance(values, list) else [values]:
            parts.append(encode_text(f"{header}{value}\r\n"))
    return b"".join([*parts, b"--boundary--\r\n"])


def encode_body(value, media_type, schema):
    if media_type == JSON_TYPE or not isinstance(value, dict):
        return json.dumps(value).encode()
    if media_type == MULTIPART_TYPE:
        return encode_multipart(value, schema)
    return urlencode({encode_text(name): encode_text(text) for name, text in value.items()})


def describe_body(operation):
    """Return the media type and the schema of the body; a route without one gets a JSON null."""
    content = operation.get("requestBody", {}).get("content", {JSON_TYPE: {}})
    media_type, description = next(iter(content.items()))
    schema = description.get("schema", {})
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return MULTIPART_TYPE if media_type.startswith("multipart") else media_type, schema


def generate_requests(strategies, path, operation):
    media_type, body_schema = describe_body(operation)
    parameters = [item for item in operation.get("parameters", []) if item["in"] != "header"]
    values = st.fixed_dictionaries(
        {
            **{
                item["name"]: strategies.generate_value(item["schema"], item["name"])
                for item in parameters
            },
            "body": strategies.generate_value(body_schema),
        }
    )

    def build_request(request_values, unparsable_body):
        texts = {
            item["name"]: quote(encode_text(request_values[item["name"]]), safe="")
            for item in parameters
            if item["in"] == "path" or request_values[item["name"]] is not None
        }
        query = "&".join(f"{name}={text}" for name, text in texts.items())
        body = encode_body(request_values["body"], media_type, body_schema)
        return {
            "url": f"{path.format(**texts)}?{query}",
            "content": body if unparsable_body is None else unparsable_body,
            "headers": {"Content-Type": media_type},
        }

    corrupted_values = corrupt_value(values).filter(
        lambda value: isinstance(value, dict) and "body" in value
    )
    return {
        "generated": st.builds(build_request, values, st.none()),
        "malformed": st.builds(build_request, corrupted_values, st.none()),
        "unparsable": st.builds(build_request, values, st.sampled_from(UNPARSABLE_BODIES)),
    }


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_no_request_causes_a_server_fault(app, method, path):
    practice = populate_practice(app)
    is_patient_route = path.startswith(PATIENT_PATH_PREFIXES)
    client = practice.patient_account if is_patient_route else practice.nutritionist
    known_ids_by_name = {
        "id": practice.record_ids.get(path.split("/")[1], client.account["user"]["id"]),
        "patientId": practice.patient_id,
        "patient_id": practice.patient_id,
        "appointmentId": practice.record_ids["appointments"],
    }
    if path.endswith("/audio"):
        known_ids_by_name["id"] = create_recorded_consultation(client)["id"]
    strategies = SchemaStrategies(DOCUMENT, known_ids_by_name)
    requests = generate_requests(strategies, path, DOCUMENT["paths"][path][method])
    example_counts = {"generated": EXAMPLE_COUNT // 2, "malformed": EXAMPLE_COUNT, "unparsable": 6}

    def check_response(request):
        response = client.request(method, **request)
        assert response.status_code < 500, response.text

    for kind, strategy in requests.items():
        configure = hypothesis.settings(
            max_examples=example_counts[kind],
            derandomize=True,
            deadline=None,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=list(hypothesis.HealthCheck),
        )
        configure(hypothesis.given(strategy)(check_response))()
