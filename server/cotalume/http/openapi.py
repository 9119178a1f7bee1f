"""The OpenAPI document from which the app's client is generated."""

from collections.abc import Sequence

from flask import Flask
from flask_smorest import Api
from marshmallow import Schema, fields, validate

from cotalume.http.errors import HTTP_ERROR_CODES
from cotalume.http.routing import Blueprint


def build_error_schema(blueprints: Sequence[Blueprint]) -> type[Schema]:
    """List every code, so that the app's type check fails when one has no translation."""
    codes = set(HTTP_ERROR_CODES.values()).union(*(blueprint.error_codes for blueprint in blueprints))

    class ErrorSchema(Schema):
        code = fields.String(required=True, validate=validate.OneOf(sorted(codes)))
        message = fields.String(required=True)
        details = fields.Dict(keys=fields.String(), required=True)

    return ErrorSchema


def register_blueprints(app: Flask, blueprints: Sequence[Blueprint]) -> None:
    app.config.update(API_TITLE="Cotalume API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api()
    api.ERROR_SCHEMA = build_error_schema(blueprints)  # type: ignore[assignment]  # any schema class is accepted
    api.init_app(app)
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"})
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    app.extensions["openapi"] = api.spec


def get_openapi_document(app: Flask) -> dict[str, object]:
    document: dict[str, object] = app.extensions["openapi"].to_dict()
    return document
