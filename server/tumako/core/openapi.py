"""Shapes the OpenAPI file from which the app's API types are generated."""

import json
from typing import Any

from apiflask import APIFlask, Schema
from apispec import APISpec, BasePlugin
from flask import current_app
from marshmallow import fields
from pydantic.alias_generators import to_camel

from tumako.core.events import EVENT_SCHEMAS

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
        "details": {"type": "object", "additionalProperties": True},
    },
}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/HTTPError"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_404_RESPONSE=False,
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        HTTP_ERROR_SCHEMA=ERROR_SCHEMA,
        OPENAPI_VERSION="3.1.0",
    )
    app.spec_plugins.append(AppClientPlugin())
    app.schema_name_resolver = get_component_name
    app.spec_processor(merge_duplicate_components)


def get_component_name(schema: Any) -> str:
    schema_class = schema if isinstance(schema, type) else type(schema)
    return schema_class.__name__.removesuffix("Schema")


def merge_duplicate_components(document: Any) -> Any:
    """APIFlask registers a schema that is both nested and a body twice, as `Name` and `Name1`."""
    schemas = document["components"]["schemas"]
    names = [name for name in schemas if schemas.get(f"{name}1") == schemas[name]]
    for name in names:
        del schemas[f"{name}1"]
    text = json.dumps(document, sort_keys=True)
    for name in names:
        text = text.replace(f'/schemas/{name}1"', f'/schemas/{name}"')
    return json.loads(text)


class AppClientPlugin(BasePlugin):
    """Adds the socket payloads, names each operation after its view, and documents errors."""

    def init_spec(self, spec: APISpec) -> None:
        event_fields: dict[str, fields.Field[Any]] = {
            name: fields.Nested(schema, required=True)
            for name, schema in sorted(EVENT_SCHEMAS.items())
        }
        spec.components.schema("SocketEvents", schema=Schema.from_dict(event_fields))

    def operation_helper(
        self, path: str | None = None, operations: dict[str, Any] | None = None, **kwargs: Any
    ) -> None:
        view_names = {
            endpoint.replace(".", "_"): view.__name__
            for endpoint, view in current_app.view_functions.items()
        }
        for method, operation in (operations or {}).items():
            endpoint = operation["operationId"].removeprefix(f"{method}_")
            operation["operationId"] = to_camel(view_names[endpoint])
            operation["responses"]["default"] = ERROR_RESPONSE
