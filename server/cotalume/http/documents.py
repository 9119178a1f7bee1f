"""Routes for a sale's documents."""

from uuid import UUID

from flask import Request, Response, send_file
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from cotalume.database.documents import Document
from cotalume.domain.documents import (
    MAX_DOCUMENT_BYTES,
    DocumentIdReusedError,
    DocumentNotFoundError,
    DocumentStorageFullError,
    DocumentTooLargeError,
    DocumentUpload,
    UnsupportedDocumentTypeError,
)
from cotalume.http.authentication import get_current_user_id
from cotalume.http.files import BINARY_SCHEMA
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.documents import DocumentSchema, DocumentUploadSchema
from cotalume.services import documents
from cotalume.services.document_storage import get_document_path, translate_disk_full_error

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class UploadParser(FlaskParser):
    """Loads the fields and the file of a multipart body into one schema, with a body limit that fits a document."""

    def load_files(self, req: Request, schema: Schema) -> dict[str, object]:
        req.max_content_length = MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES
        try:
            # Werkzeug spools a large file to the temporary directory.
            with translate_disk_full_error():
                return {**req.form.to_dict(), **req.files.to_dict()}
        except RequestEntityTooLarge as error:
            raise DocumentTooLargeError(max_size_bytes=MAX_DOCUMENT_BYTES) from error


blueprint = Blueprint("documents")
blueprint.ARGUMENTS_PARSER = UploadParser()


@blueprint.post(
    "/documents",
    access=Access.SELLER,
    errors=[DocumentIdReusedError, DocumentTooLargeError, UnsupportedDocumentTypeError, DocumentStorageFullError],
)
@blueprint.arguments(DocumentUploadSchema, location="files")
@blueprint.response(201, DocumentSchema)
def upload_document(upload: DocumentUpload) -> Document:
    """Upload a JPEG, PNG or PDF of up to 10 MB before its sale. Repeating id returns the same document."""
    return documents.upload_document(get_current_user_id(), upload)


@blueprint.get("/documents/<uuid:document_id>", access=Access.SELLER, errors=[DocumentNotFoundError])
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def download_document(document_id: UUID) -> Response:
    """Download a document that the seller uploaded. Its Content-Type is the document's mime."""
    document = documents.get_document(get_current_user_id(), document_id)
    path = get_document_path(document.storage_key)
    return send_file(path, document.mime, as_attachment=True, download_name=document.filename, conditional=False)
