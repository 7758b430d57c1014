"""Shapes the OpenAPI file from which the app's API types are generated."""

from typing import Any

from apiflask import APIFlask, Schema
from apispec import APISpec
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
        SPEC_PROCESSOR_PASS_OBJECT=True,
    )

    @app.spec_processor
    def complete_spec(spec: Any) -> dict[str, Any]:
        add_socket_events(spec)
        document: dict[str, Any] = spec.to_dict()
        view_names = {
            endpoint.replace(".", "_"): view.__name__
            for endpoint, view in app.view_functions.items()
        }
        for operations in document["paths"].values():
            for method, operation in operations.items():
                endpoint = operation["operationId"].removeprefix(f"{method}_")
                operation["operationId"] = to_camel(view_names[endpoint])
                operation["responses"]["default"] = ERROR_RESPONSE
        return document


def add_socket_events(spec: APISpec) -> None:
    event_fields: dict[str, fields.Field[Any]] = {
        name: fields.Nested(schema, required=True) for name, schema in EVENT_SCHEMAS.items()
    }
    spec.components.schema("SocketEvents", schema=Schema.from_dict(event_fields))
