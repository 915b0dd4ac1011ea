"""Writes openapi.json: `python -m app.export_openapi`."""

import json
from pathlib import Path

from app.api import build_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(build_openapi_document(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
