"""JSON encoding and decoding through orjson."""

import orjson
from flask import Request
from flask.json.provider import JSONProvider
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser


class OrjsonProvider(JSONProvider):
    def dumps(self, obj: object, **kwargs: object) -> str:
        # Decimals in error details become strings.
        return orjson.dumps(obj, default=str, option=orjson.OPT_NON_STR_KEYS).decode()

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return orjson.loads(s)


class OrjsonParser(FlaskParser):
    """webargs decodes with the standard library, which accepts lone surrogates and overflows on deep nesting."""

    def load_json(self, req: Request, schema: Schema) -> object:
        return req.get_json() if req.is_json and req.get_data() else missing
