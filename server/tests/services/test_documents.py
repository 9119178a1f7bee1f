from cotalume.database.documents import Document
from cotalume.domain.documents import UNATTACHED_DOCUMENT_LIFETIME, DocumentUpload
from cotalume.domain.reservations import RESERVATION_LIFETIME
from cotalume.services.document_storage import get_document_path
from cotalume.services.documents import delete_unattached_documents, upload_document
from tests.factories.sales import JPEG_CONTENT, create_document, create_sale
from tests.support.database import list_rows


def test_cleanup_deletes_an_old_unattached_upload_and_its_file(seller, clock):
    path = get_document_path(create_document(seller).storage_key)
    clock.shift(UNATTACHED_DOCUMENT_LIFETIME)

    delete_unattached_documents()

    assert (list_rows(Document), path.exists()) == ([], False)


def test_cleanup_keeps_an_upload_for_the_lifetime_of_a_reservation(seller, clock):
    document = create_document(seller)
    clock.shift(RESERVATION_LIFETIME)

    delete_unattached_documents()

    assert list_rows(Document) == [document]


def test_cleanup_keeps_the_documents_of_a_sale(seller, clock):
    create_sale(seller)
    clock.shift(UNATTACHED_DOCUMENT_LIFETIME)

    delete_unattached_documents()

    assert len(list_rows(Document)) == 2


def test_repeated_upload_postpones_the_cleanup(seller, clock):
    document = create_document(seller)
    clock.shift(UNATTACHED_DOCUMENT_LIFETIME)
    upload_document(seller.id, DocumentUpload(document.id, document.kind, document.filename, JPEG_CONTENT))

    delete_unattached_documents()

    assert list_rows(Document) == [document]
