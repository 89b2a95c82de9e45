"""Prints the OpenAPI document: `python -m alecrim.openapi > openapi.json`."""

import json

from alecrim.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
