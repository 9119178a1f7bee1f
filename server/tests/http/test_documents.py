import errno
import os
from functools import partial
from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from cotalume.database.documents import Document
from cotalume.domain.documents import MAX_DOCUMENT_BYTES
from tests.factories.sales import JPEG_CONTENT, create_document
from tests.factories.users import SellerFactory
from tests.support.database import list_rows, run_concurrently

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def documents_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "documents_directory", tmp_path)
    return tmp_path


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def upload_file(client, content=JPEG_CONTENT, filename="photo.jpg", **fields):
    file = FileStorage(BytesIO(content), filename, content_type="image/jpeg")
    boundary, body = encode_multipart({"id": uuid4(), "kind": "id_front", "file": file, **fields})
    return client.post("/documents", data=body, content_type=f"multipart/form-data; boundary={boundary}")


@pytest.mark.parametrize(
    ("content", "expected_mime", "expected_filename"),
    [
        (JPEG_CONTENT, "image/jpeg", "photo.jpg"),
        (b"\x89PNG\r\n\x1a\n image data", "image/png", "photo.png"),
        (b"%PDF-1.7 document data", "application/pdf", "photo.pdf"),
    ],
)
def test_type_comes_from_the_content(seller_client, content, expected_mime, expected_filename):
    body = upload_file(seller_client, content).json

    assert (body["mime"], body["filename"]) == (expected_mime, expected_filename)


@pytest.mark.parametrize("content", [b"", b"plain text", b"GIF89a image data"])
def test_other_content_returns_415(seller_client, content):
    response = upload_file(seller_client, content)

    assert (response.status_code, response.json["code"]) == (415, "unsupported_document_type")


def test_file_of_exactly_10_mb_is_accepted(seller_client):
    response = upload_file(seller_client, JPEG_CONTENT.ljust(MAX_DOCUMENT_BYTES))

    assert (response.status_code, response.json["sizeBytes"]) == (201, 10_485_760)


@pytest.mark.parametrize("size_bytes", [MAX_DOCUMENT_BYTES + 1, 2 * MAX_DOCUMENT_BYTES])
def test_file_over_10_mb_returns_413(seller_client, size_bytes):
    response = upload_file(seller_client, JPEG_CONTENT.ljust(size_bytes))

    assert (response.status_code, response.json["code"]) == (413, "document_too_large")


@pytest.mark.parametrize("field", ["id", "kind", "file"])
def test_invalid_field_returns_422(seller_client, field):
    response = upload_file(seller_client, **{field: "text"})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("filename", "expected_filename"),
    [("../../conta de água.jpeg", "conta_de_agua.jpg"), ("...", "id_front.jpg"), ("a" * 300, "a" * 96 + ".jpg")],
)
def test_display_filename_is_sanitized(seller_client, filename, expected_filename):
    assert upload_file(seller_client, filename=filename).json["filename"] == expected_filename


def test_storage_key_takes_nothing_from_the_request(seller_client, documents_directory):
    body = upload_file(seller_client).json

    [path] = list_files(documents_directory)
    assert path.stem not in ("photo", body["id"], body["id"].replace("-", ""))


def test_concurrent_retries_store_one_document(seller_client, documents_directory):
    responses = run_concurrently([partial(upload_file, seller_client, id=uuid4())] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert (len(list_rows(Document)), len(list_files(documents_directory))) == (1, 1)


@pytest.mark.parametrize("difference", [{"content": JPEG_CONTENT + b"more"}, {"kind": "other"}])
def test_id_reused_for_another_document_returns_409(seller, seller_client, difference):
    response = upload_file(seller_client, id=create_document(seller).id, **difference)

    assert (response.status_code, response.json["code"]) == (409, "document_id_reused")


def test_id_of_another_sellers_document_returns_409(seller_client):
    response = upload_file(seller_client, id=create_document(SellerFactory()).id)

    assert (response.status_code, response.json["code"]) == (409, "document_id_reused")


def test_full_disk_returns_507(seller_client, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=DISK_FULL_ERROR))

    response = upload_file(seller_client)

    assert (response.status_code, response.json["code"]) == (507, "document_storage_full")


def test_full_disk_leaves_no_row_and_no_partial_file(seller_client, documents_directory, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=DISK_FULL_ERROR))

    upload_file(seller_client)

    assert (list_rows(Document), list_files(documents_directory)) == ([], [])


def test_seller_downloads_the_uploaded_content(seller_client):
    document_id = upload_file(seller_client).json["id"]

    response = seller_client.get(f"/documents/{document_id}", buffered=True)

    assert (response.mimetype, response.data) == ("image/jpeg", JPEG_CONTENT)


def test_document_of_another_seller_returns_404(seller_client):
    response = seller_client.get(f"/documents/{create_document(SellerFactory()).id}")

    assert (response.status_code, response.json["code"]) == (404, "document_not_found")
