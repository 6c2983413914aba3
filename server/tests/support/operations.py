"""Lists the server's operations from its OpenAPI document, and builds requests from schemas."""

import json
from dataclasses import dataclass
from urllib.parse import quote

from fastapi import FastAPI
from fastapi.routing import APIRoute, iter_route_contexts

from vanward.app import create_api

JSON_MEDIA_TYPE = "application/json"
# Optional fields without which a valid request would be refused early.
ALWAYS_SENT_NAMES = {"allowConflict", "allowDuplicate", "email"}
ROUTES = list(iter_route_contexts(create_api().routes))


def build_complete_document():
    """Return the OpenAPI document, including the routes that have include_in_schema=False."""
    api = FastAPI(separate_input_output_schemas=False)
    for route in ROUTES:
        if isinstance(route.original_route, APIRoute):
            api.add_api_route(
                route.path,
                route.endpoint,
                methods=route.methods,
                dependencies=route.dependencies,
                tags=route.tags,
                response_model=None,
            )
    return api.openapi()


DOCUMENT = build_complete_document()


def resolve_schema(schema):
    """Follow a reference, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def list_fields(schema, location=()):
    """Yield the location and schema of each scalar, such as ("body", "address", "lat")."""
    schema = resolve_schema(schema)
    if "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from list_fields(property_schema, (*location, name))
    elif "items" in schema:
        yield from list_fields(schema["items"], location)
    else:
        yield location, schema


def build_value(schema, sample_values, overrides, location=()):
    """Build a value with the required properties of `schema` and those in `overrides`."""
    schema = resolve_schema(schema)
    if "properties" in schema:
        depth = len(location)
        overridden_names = {path[depth] for path in overrides if path[:depth] == location}
        names = {*overridden_names, *schema.get("required", ()), *ALWAYS_SENT_NAMES}
        return {
            name: build_value(property_schema, sample_values, overrides, (*location, name))
            for name, property_schema in schema["properties"].items()
            if name in names
        }
    if "items" in schema:
        return [build_value(schema["items"], sample_values, overrides, location)]
    if location in overrides:
        return overrides[location]
    return schema["enum"][0] if "enum" in schema else get_sample_value(sample_values, location)


def get_sample_value(sample_values, location):
    for key in (".".join(location[-2:]), location[-1]):
        if key in sample_values:
            return sample_values[key]
    raise KeyError(f"create_sample_values() has no value for {location}")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    tag: str
    media_type: str | None
    # An object with the properties "path", "query", "header" and, optionally, "body".
    schema: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_request(self, sample_values, overrides=None):
        return build_value(self.schema, sample_values, overrides or {})

    def send_request(self, client, request):
        segments = {name: quote(str(value), safe="") for name, value in request["path"].items()}
        headers = {name: quote(str(value)) for name, value in request["header"].items()}
        body = request.get("body")
        if self.media_type == JSON_MEDIA_TYPE:
            headers["Content-Type"] = JSON_MEDIA_TYPE
            content = {"content": json.dumps(body)}
        elif isinstance(body, dict):
            fields = {name: value for name, value in body.items() if name != "file"}
            content = {"data": fields, "files": {"file": body["file"]} if "file" in body else None}
        else:
            content = {"content": body}
        return client.request(
            self.method,
            self.path.format(**segments),
            params=request["query"],
            headers=headers,
            follow_redirects=False,
            **content,
        )


def read_operation(method, path, definition):
    parts = {part: {"properties": {}, "required": []} for part in ("path", "query", "header")}
    for parameter in definition.get("parameters", ()):
        part = parts[parameter["in"]]
        part["properties"][parameter["name"]] = parameter["schema"]
        if parameter.get("required"):
            part["required"].append(parameter["name"])
    content = definition.get("requestBody", {}).get("content", {})
    media_type = next(iter(content), None)
    if media_type:
        parts["body"] = content[media_type]["schema"]
    schema = {"properties": parts, "required": list(parts)}
    return Operation(
        method.upper(), path, definition.get("tags", ["untagged"])[0], media_type, schema
    )


# Deletions come last, so that the other operations find their rows.
OPERATIONS = sorted(
    (
        read_operation(method, path, definition)
        for path, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
    ),
    key=lambda operation: operation.method == "DELETE" or operation.path.endswith("/cancel"),
)
