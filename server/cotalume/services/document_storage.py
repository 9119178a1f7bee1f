"""Document files in DOCUMENTS_DIRECTORY."""

import errno
import logging
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from tempfile import mkstemp

from cotalume.config import get_settings
from cotalume.domain.documents import EXTENSIONS_BY_MIME, DocumentStorageFullError

DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT)
PARTIAL_SUFFIX = ".part"
MARKER_SUFFIX = ".unconfirmed"

logger = logging.getLogger(__name__)


@contextmanager
def translate_disk_full_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno not in DISK_FULL_ERRNOS:
            raise
        logger.error("storing a document failed: %s", error)
        raise DocumentStorageFullError from error


def generate_storage_key(mime: str) -> str:
    """The first byte names a subdirectory, which keeps each directory small."""
    return f"{secrets.token_hex(1)}/{secrets.token_hex(16)}{EXTENSIONS_BY_MIME[mime]}"


def get_document_path(storage_key: str) -> Path:
    return get_settings().documents_directory.absolute() / storage_key


def get_marker_path(storage_key: str) -> Path:
    return get_document_path(storage_key + MARKER_SUFFIX)


def write_document_file(storage_key: str, content: bytes) -> None:
    """Write a temporary file and rename it, so that storage_key never names a partial file.

    A marker stays beside the file until delete_marker, so that the cleanup finds a file whose row was never committed.
    """
    path = get_document_path(storage_key)
    with translate_disk_full_error():
        path.parent.mkdir(parents=True, exist_ok=True)
        descriptor, temporary_name = mkstemp(suffix=PARTIAL_SUFFIX, dir=path.parent)
        try:
            with os.fdopen(descriptor, "wb") as file:
                file.write(content)
                file.flush()
                os.fsync(descriptor)
            get_marker_path(storage_key).touch()
            Path(temporary_name).replace(path)
        finally:
            Path(temporary_name).unlink(missing_ok=True)


def delete_marker(storage_key: str) -> None:
    get_marker_path(storage_key).unlink(missing_ok=True)


def list_stale_files(suffix: str, cutoff: datetime) -> list[Path]:
    paths = []
    for path in get_settings().documents_directory.glob(f"*/*{suffix}"):
        # An upload in progress can remove the file after it is listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime <= cutoff.timestamp():
                paths.append(path)
    return paths


def delete_partial_files(cutoff: datetime) -> None:
    for path in list_stale_files(PARTIAL_SUFFIX, cutoff):
        path.unlink(missing_ok=True)


def list_marked_storage_keys(cutoff: datetime) -> list[str]:
    return [f"{path.parent.name}/{path.stem}" for path in list_stale_files(MARKER_SUFFIX, cutoff)]
