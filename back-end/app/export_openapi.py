"""Writes openapi.json. Run it with `python -m app.export_openapi`."""

import json
from pathlib import Path

from app.api import build_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document_text = json.dumps(build_openapi_document(), indent=2)
    OPENAPI_PATH.write_text(f"{document_text}\n", encoding="utf-8", newline="\n")
