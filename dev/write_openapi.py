"""Writes api/openapi.json from the server's routes."""

import json
from pathlib import Path

from cotalume.app import create_app
from cotalume.http.openapi import get_openapi_document

OUTPUT_PATH = Path(__file__).parents[1] / "api" / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(get_openapi_document(create_app()), indent=2) + "\n")
