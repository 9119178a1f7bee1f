"""File responses."""

from flask import Response

PDF_MEDIA_TYPE = "application/pdf"
BINARY_SCHEMA = {"type": "string", "format": "binary"}


def build_pdf_response(content: bytes) -> Response:
    return Response(content, mimetype=PDF_MEDIA_TYPE)
