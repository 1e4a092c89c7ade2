"""Writes server/openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from tiptoe.app import create_api
from tiptoe.openapi import build_openapi_document

OUTPUT_PATH = Path(__file__).parents[2] / "openapi.json"


def main() -> None:
    document = build_openapi_document(create_api())
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
