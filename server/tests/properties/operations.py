"""Describes and calls every HTTP route, including those left out of the published OpenAPI file."""

import json
from copy import copy
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute

from dayleaf.app import ROUTERS

JSON_TYPE = "application/json"
# Larger enumerations, such as topics and languages, select no code path.
MAX_VARIED_ENUM_SIZE = 3


@dataclass(frozen=True)
class Field:
    location: str
    schema: dict
    is_required: bool


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    media_type: str | None
    fields: dict[str, Field]

    def list_variants(self):
        """Return overrides for each branch, such as each `store` that can verify a `proof`."""
        return [{}] + [
            {name: member}
            for name, field in self.fields.items()
            if len(members := field.schema.get("enum", [])) <= MAX_VARIED_ENUM_SIZE
            for member in members[1:]
        ]

    def build_request(self, client, values, headers):
        """Encode `values` without the client's own checks, which would stop hostile ones."""
        by_location = {"path": {}, "query": {}, "body": {}}
        for name, value in values.items():
            by_location[self.fields[name].location][name] = value
        # An encoded dot keeps the client from resolving ".." as a path segment.
        segments = {
            name: quote(encode_text(value), safe="").replace(".", "%2E")
            for name, value in by_location["path"].items()
        }
        url = f"{self.path.format_map(segments)}?{encode_form(by_location['query'])}"
        if self.media_type is None:
            return client.build_request(self.method, url, headers=headers)
        encode_body = json.dumps if self.media_type == JSON_TYPE else encode_form
        return client.build_request(
            self.method,
            url,
            headers=headers | {"Content-Type": self.media_type},
            content=encode_body(by_location["body"]),
        )


def encode_text(value):
    text = value if isinstance(value, str) else json.dumps(value)
    return text.encode(errors="surrogatepass")


def encode_form(values):
    return urlencode({name: encode_text(value) for name, value in values.items()})


def resolve_schema(document, schema):
    """Follow a reference, and take the non-null member of a nullable type."""
    if "$ref" in schema:
        return document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return resolve_schema(document, schema["anyOf"][0])
    if "items" in schema:
        return schema | {"items": resolve_schema(document, schema["items"])}
    return schema


def describe_operation(document, path, method, description):
    fields = {
        item["name"]: Field(item["in"], resolve_schema(document, item["schema"]), item["required"])
        for item in description.get("parameters", [])
    }
    content = description.get("requestBody", {}).get("content", {})
    media_type = next(iter(content), None)
    if media_type:
        body = resolve_schema(document, content[media_type]["schema"])
        for name, schema in body["properties"].items():
            is_required = name in body.get("required", [])
            fields[name] = Field("body", resolve_schema(document, schema), is_required)
    return Operation(description["operationId"], method.upper(), path, media_type, fields)


def list_operations():
    routes = [
        copy(route) for router in ROUTERS for route in router.routes if isinstance(route, APIRoute)
    ]
    for route in routes:
        route.include_in_schema = True
        route.methods = route.methods - {"HEAD"}
        route.operation_id = route.name
    document = get_openapi(title="Every route", version="1", routes=routes)
    return [
        describe_operation(document, path, method, description)
        for path, descriptions in document["paths"].items()
        for method, description in descriptions.items()
    ]


OPERATIONS = list_operations()
