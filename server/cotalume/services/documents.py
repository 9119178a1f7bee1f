"""Uploading, attaching and cleaning up a sale's documents."""

from collections.abc import Set
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from cotalume.database.base import db
from cotalume.database.documents import Document
from cotalume.domain.clock import get_current_time
from cotalume.domain.documents import (
    INTERRUPTED_UPLOAD_LIFETIME,
    UNATTACHED_DOCUMENT_LIFETIME,
    DocumentIdReusedError,
    DocumentNotFoundError,
    DocumentsUnavailableError,
    DocumentUpload,
    build_display_filename,
    detect_mime,
    validate_document_size,
)
from cotalume.services.document_storage import (
    delete_marker,
    delete_partial_files,
    generate_storage_key,
    get_document_path,
    list_marked_storage_keys,
    write_document_file,
)


def upload_document(seller_id: UUID, upload: DocumentUpload) -> Document:
    """A repeated upload keeps its row and storage key, and postpones the cleanup."""
    validate_document_size(upload.content)
    mime = detect_mime(upload.content)
    digest = sha256(upload.content).hexdigest()
    statement = insert(Document).values(
        id=upload.id,
        seller_id=seller_id,
        kind=upload.kind,
        filename=build_display_filename(upload, mime),
        mime=mime,
        size_bytes=len(upload.content),
        sha256=digest,
        storage_key=generate_storage_key(mime),
        uploaded_at=get_current_time(),
    )
    db.session.execute(statement.on_duplicate_key_update(uploaded_at=statement.inserted.uploaded_at))

    document = db.session.get_one(Document, upload.id, populate_existing=True)
    if (document.seller_id, document.kind, document.sha256) != (seller_id, upload.kind, digest):
        raise DocumentIdReusedError(document_id=upload.id)
    write_document_file(document.storage_key, upload.content)
    db.session.commit()
    delete_marker(document.storage_key)
    return document


def get_document(seller_id: UUID, document_id: UUID) -> Document:
    document = db.session.scalar(select(Document).where(Document.id == document_id, Document.seller_id == seller_id))
    if document is None:
        raise DocumentNotFoundError(document_id=document_id)
    return document


def lock_unattached_documents(seller_id: UUID, document_ids: Set[UUID]) -> list[Document]:
    query = select(Document).where(Document.id.in_(document_ids)).order_by(Document.id).with_for_update()
    documents = [
        document
        for document in db.session.scalars(query.execution_options(populate_existing=True))
        if document.seller_id == seller_id and document.sale_id is None
    ]
    if missing_ids := document_ids - {document.id for document in documents}:
        raise DocumentsUnavailableError(document_ids=sorted(map(str, missing_ids)))
    return documents


def lock_next_expired_upload() -> Document | None:
    """SKIP LOCKED omits a document that is being attached or uploaded again."""
    return db.session.scalar(
        select(Document)
        .where(Document.sale_id.is_(None), Document.uploaded_at <= get_current_time() - UNATTACHED_DOCUMENT_LIFETIME)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def delete_interrupted_uploads() -> None:
    """Only marked files are candidates, so running against an empty or outdated database deletes no document."""
    cutoff = get_current_time() - INTERRUPTED_UPLOAD_LIFETIME
    delete_partial_files(cutoff)
    for storage_key in list_marked_storage_keys(cutoff):
        if db.session.scalar(select(Document.id).where(Document.storage_key == storage_key)) is None:
            get_document_path(storage_key).unlink(missing_ok=True)
        delete_marker(storage_key)


def delete_unattached_documents() -> None:
    while document := lock_next_expired_upload():
        get_document_path(document.storage_key).unlink(missing_ok=True)
        db.session.delete(document)
        db.session.commit()
    delete_interrupted_uploads()
