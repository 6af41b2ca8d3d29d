"""Completes the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from yelpaze.api.errors import ErrorResponse

SCHEMA_PATH = "#/components/schemas/"
# APIFlask names a nested schema after each parent, as in StoryPage.StoryCard.
PARENT_PREFIX_PATTERN = re.compile(rf'(?:(?<=")|(?<={SCHEMA_PATH}))[A-Z]\w+\.(?=[A-Z]\w+")')
ERROR_SCHEMA_REFERENCE = {"$ref": f"{SCHEMA_PATH}ErrorResponse"}


def complete_openapi_document(generated: dict[str, Any] | str) -> dict[str, Any]:
    """Name each schema once, and declare the errors that do not depend on the view."""
    document: dict[str, Any] = json.loads(PARENT_PREFIX_PATTERN.sub("", json.dumps(generated)))
    schemas = document["components"]["schemas"]
    del schemas["HTTPError"], schemas["ValidationError"]
    error_schema = ErrorResponse.model_json_schema(ref_template=f"{SCHEMA_PATH}{{model}}")
    schemas.update(error_schema.pop("$defs"), ErrorResponse=error_schema)
    for operations in document["paths"].values():
        for operation in operations.values():
            _declare_uuid_parameters(operation)
            _complete_operation(operation)
    return document


def _declare_uuid_parameters(operation: dict[str, Any]) -> None:
    """APIFlask describes the parameter of `<uuid:story_id>` as any string."""
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"]["format"] = "uuid"


def _complete_operation(operation: dict[str, Any]) -> None:
    responses = operation["responses"]
    responses["503"] = {"description": "The database is unavailable"}
    if "security" in operation:
        responses["403"] = {"description": "The role is insufficient or the editor is disabled"}
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        responses["413"] = {"description": "The request body is too large"}
    for status, response in responses.items():
        if int(status) >= 400:
            response["content"] = {"application/json": {"schema": ERROR_SCHEMA_REFERENCE}}
