import os
from unittest.mock import patch

import pytest

from cotalume.database.base import db
from cotalume.domain.clock import get_current_time
from cotalume.domain.documents import INTERRUPTED_UPLOAD_LIFETIME
from cotalume.services import documents
from cotalume.services.documents import delete_unattached_documents
from tests.factories.sales import create_document


@pytest.fixture
def directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "documents_directory", tmp_path)
    return tmp_path


def interrupt_upload(seller, target, function_name):
    with patch.object(target, function_name, side_effect=SystemExit), pytest.raises(SystemExit):
        create_document(seller)
    db.session.rollback()


def set_file_ages(directory, age):
    timestamp = (get_current_time() - age).timestamp()
    for path in directory.glob("*/*"):
        os.utime(path, (timestamp, timestamp))


def list_suffixes(directory):
    return sorted(path.suffix for path in directory.glob("*/*"))


def test_cleanup_deletes_a_file_whose_row_was_not_committed(seller, directory):
    interrupt_upload(seller, db.session, "commit")
    set_file_ages(directory, INTERRUPTED_UPLOAD_LIFETIME)

    delete_unattached_documents()

    assert list_suffixes(directory) == []


def test_cleanup_deletes_a_partial_file(seller, directory):
    # A killed process runs no finally block.
    with patch("pathlib.Path.unlink"):
        interrupt_upload(seller, os, "fsync")
    set_file_ages(directory, INTERRUPTED_UPLOAD_LIFETIME)

    delete_unattached_documents()

    assert list_suffixes(directory) == []


def test_cleanup_keeps_a_file_whose_row_was_committed(seller, directory):
    interrupt_upload(seller, documents, "delete_marker")
    set_file_ages(directory, INTERRUPTED_UPLOAD_LIFETIME)

    delete_unattached_documents()

    assert list_suffixes(directory) == [".jpg"]


def test_cleanup_keeps_an_upload_that_may_be_in_progress(seller, directory):
    interrupt_upload(seller, db.session, "commit")
    set_file_ages(directory, INTERRUPTED_UPLOAD_LIFETIME / 2)

    delete_unattached_documents()

    assert list_suffixes(directory) == [".jpg", ".unconfirmed"]


def test_cleanup_keeps_a_completed_upload_that_the_database_lacks(seller, directory):
    db.session.delete(create_document(seller))
    db.session.commit()
    set_file_ages(directory, INTERRUPTED_UPLOAD_LIFETIME)

    delete_unattached_documents()

    assert list_suffixes(directory) == [".jpg"]
