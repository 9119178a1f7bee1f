from dataclasses import replace
from uuid import uuid4

from cotalume.domain.clock import get_current_time
from cotalume.domain.documents import DocumentKind, DocumentUpload
from cotalume.domain.sales import SaleClient, SaleSubmission
from cotalume.domain.users import MaritalStatus
from cotalume.services.documents import upload_document
from cotalume.services.sales import submit_sale
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.factories.users import ADDRESS

JPEG_CONTENT = b"\xff\xd8\xff\xe0 image data"
CLIENT = SaleClient(
    name="Joana Prado",
    cpf="39053344705",
    email="joana@example.com",
    phone="62988887777",
    marital_status=MaritalStatus.SINGLE,
    address=replace(ADDRESS, street="Estrada do Buriti"),
)


def create_document(seller, kind=DocumentKind.ID_FRONT):
    return upload_document(seller.id, DocumentUpload(uuid4(), kind, "photo.jpg", JPEG_CONTENT))


def create_required_documents(seller):
    return [create_document(seller, kind) for kind in (DocumentKind.ID_FRONT, DocumentKind.ADDRESS_PROOF)]


def sell_quotas(seller, reservation, quotas, **client_attributes):
    submission = SaleSubmission(
        id=uuid4(),
        reservation_id=reservation.id,
        quota_ids={quota.id for quota in quotas},
        document_ids={document.id for document in create_required_documents(seller)},
        client=replace(CLIENT, **client_attributes),
        accepted_at=get_current_time(),
    )
    return submit_sale(seller.id, submission)


def create_sale(seller, quotas=None, **client_attributes):
    """By default a submitted sale of one quota, whose e-mail is still queued."""
    quotas = quotas or create_available_quotas(1)
    return sell_quotas(seller, create_reservation(seller, quotas), quotas, **client_attributes)
