"""`python -m dev.export_openapi`: writes openapi.json. It needs no database."""

import json

from bashirni.core.openapi import build_openapi_document
from dev.app import create_app
from dev.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    document = build_openapi_document(create_app())
    text = json.dumps(document, indent=2, ensure_ascii=False, sort_keys=True)
    OPENAPI_PATH.write_text(text + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
