"""Writes the production routes' OpenAPI document to backend/openapi.json."""

import json
from pathlib import Path

from app.application import create_app
from dev.database import DEFAULT_DATABASE_URL
from dev.fake_gateways import create_fake_gateways
from dev.settings import create_dev_settings

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    settings = create_dev_settings(DEFAULT_DATABASE_URL)
    document = create_app(settings, create_fake_gateways(settings)).openapi()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
