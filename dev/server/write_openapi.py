"""Writes the API's OpenAPI document to the path given as the only argument."""

import json
import secrets
import sys
from pathlib import Path

from yelpaze.app import create_app
from yelpaze.config import Settings

if __name__ == "__main__":
    # Building the document opens no connection and signs no token.
    settings = Settings(database_url="postgresql://", signing_key=secrets.token_hex())
    document = create_app(settings, push_gateway=None).spec
    content = json.dumps(document, indent=2, ensure_ascii=False)
    Path(sys.argv[1]).write_text(f"{content}\n", encoding="utf-8")
