"""Rules for the documents that a seller captures during a sale."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from pathlib import PurePath
from uuid import UUID

import filetype

from cotalume.domain.errors import ApplicationError, ConflictError, InvalidInputError, NotFoundError

MAX_DOCUMENT_BYTES = 10 * 1024 * 1024
MAX_SALE_DOCUMENT_COUNT = 10
MAX_FILENAME_LENGTH = 100
EXTENSIONS_BY_MIME = {"image/jpeg": ".jpg", "image/png": ".png", "application/pdf": ".pdf"}
# Longer than a reservation, so an upload is never deleted while its sale can still be accepted.
UNATTACHED_DOCUMENT_LIFETIME = timedelta(days=7)
INTERRUPTED_UPLOAD_LIFETIME = timedelta(hours=1)


class DocumentKind(StrEnum):
    ID_FRONT = auto()
    ID_BACK = auto()
    ADDRESS_PROOF = auto()
    OTHER = auto()


REQUIRED_DOCUMENT_KINDS = {DocumentKind.ID_FRONT, DocumentKind.ADDRESS_PROOF}


class DocumentNotFoundError(NotFoundError):
    code = "document_not_found"
    message_template = "document_id={document_id} was not found"


class DocumentIdReusedError(ConflictError):
    code = "document_id_reused"
    message_template = "document_id={document_id} was used for a different document"


class DocumentTooLargeError(ApplicationError):
    code = "document_too_large"
    status_code = 413
    message_template = "file exceeds max_size_bytes={max_size_bytes}"


class UnsupportedDocumentTypeError(ApplicationError):
    code = "unsupported_document_type"
    status_code = 415
    message_template = "the content of file is not JPEG, PNG or PDF"


class DocumentStorageFullError(ApplicationError):
    code = "document_storage_full"
    status_code = 507
    message_template = "the server has no disk space left for documents"


class DocumentsUnavailableError(InvalidInputError):
    code = "documents_unavailable"
    message_template = "document_ids={document_ids} are not uploaded or belong to another sale"


class RequiredDocumentsMissingError(InvalidInputError):
    code = "required_documents_missing"
    message_template = "the sale has no document of kinds={kinds}"


@dataclass(frozen=True)
class DocumentUpload:
    id: UUID
    kind: DocumentKind
    filename: str
    content: bytes


def validate_document_size(content: bytes) -> None:
    if len(content) > MAX_DOCUMENT_BYTES:
        raise DocumentTooLargeError(max_size_bytes=MAX_DOCUMENT_BYTES)


def detect_mime(content: bytes) -> str:
    mime: str | None = filetype.guess_mime(content)
    if mime not in EXTENSIONS_BY_MIME:
        raise UnsupportedDocumentTypeError
    return mime


def build_display_filename(upload: DocumentUpload, mime: str) -> str:
    """Return the upload's filename with the extension of its content."""
    extension = EXTENSIONS_BY_MIME[mime]
    stem = PurePath(upload.filename).stem or upload.kind
    return stem[: MAX_FILENAME_LENGTH - len(extension)] + extension


def validate_required_kinds(kinds: Iterable[DocumentKind]) -> None:
    if missing_kinds := REQUIRED_DOCUMENT_KINDS.difference(kinds):
        raise RequiredDocumentsMissingError(kinds=sorted(map(str, missing_kinds)))
