"""A valid request for every operation. A new path argument needs an OwnedIds property, and a new body an entry."""

from dataclasses import dataclass
from functools import cached_property
from io import BytesIO
from uuid import uuid4

from flask import current_app

from cotalume.domain.clock import get_current_time
from cotalume.http import BLUEPRINTS
from cotalume.services.password_hashes import hash_password
from cotalume.services.tokens import decode_claims
from tests.factories.assemblies import AssemblyFactory
from tests.factories.bids import create_bid
from tests.factories.contracts import create_contract
from tests.factories.reservations import create_available_quotas, create_reservation
from tests.factories.sales import JPEG_CONTENT, create_document, create_required_documents, create_sale
from tests.factories.slips import create_balance_slip
from tests.factories.users import SellerFactory
from tests.support.client import create_session_tokens

ACCESS_BY_ENDPOINT = {
    endpoint: access for blueprint in BLUEPRINTS for endpoint, access in blueprint.access_by_endpoint.items()
}
PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)
CONTACT = {
    "email": "joana@example.com",
    "phone": "62988887777",
    "maritalStatus": "single",
    "address": {
        "cep": "80010000",
        "street": "Rua XV",
        "number": "10",
        "complement": "",
        "district": "Centro",
        "city": "Curitiba",
        "uf": "PR",
    },
}


class OwnedIds:
    """Creates, on first use, the rows of a user who has both profiles."""

    def __init__(self, user):
        self.user = user

    @cached_property
    def contract(self):
        return create_contract(member=self.user, seller=self.user)

    @cached_property
    def reservation(self):
        return create_reservation(self.user, create_available_quotas(1))

    @cached_property
    def tokens(self):
        return create_session_tokens(self.user)

    @cached_property
    def assembly_id(self):
        return AssemblyFactory(group=self.contract.quota.group).id

    @cached_property
    def bid_id(self):
        return create_bid(self.contract).id

    @cached_property
    def client_id(self):
        return self.contract.member_id

    @cached_property
    def document_id(self):
        return create_document(self.user).id

    @cached_property
    def group_id(self):
        return create_available_quotas(1)[0].group_id

    @cached_property
    def quota_id(self):
        return self.contract.quota_id

    @cached_property
    def reservation_id(self):
        return self.reservation.id

    @cached_property
    def sale_id(self):
        return create_sale(self.user).id

    @cached_property
    def session_id(self):
        return decode_claims(self.tokens.access_token, "access").session_id

    @cached_property
    def slip_id(self):
        return create_balance_slip(self.contract).id


INPUT_BUILDERS = {
    "bids.get_bid_offer": lambda ids: {"quotaId": ids.quota_id},
    "bids.submit_bid": lambda ids: {
        "quotaId": ids.quota_id,
        "assemblyId": ids.assembly_id,
        "percent": "25.00",
        "idempotencyKey": uuid4(),
    },
    "details.request_profile_change": lambda ids: {"payload": CONTACT, "password": PASSWORD},
    "documents.upload_document": lambda ids: {"id": ids.document_id, "kind": "id_front", "file": JPEG_CONTENT},
    "preferences.enable_digital_slip": lambda ids: {"slipEmail": "boletos@example.com"},
    "preferences.request_direct_debit": lambda ids: {
        "bankCode": "341",
        "branch": "0912",
        "account": "45871",
        "accountDigit": "3",
    },
    "reservations.reserve_quotas": lambda ids: {
        "id": ids.reservation_id,
        "groupId": ids.reservation.group_id,
        "quantity": 1,
    },
    "sales.submit_sale": lambda ids: {
        "id": uuid4(),
        "reservationId": ids.reservation_id,
        "quotaIds": list(ids.reservation.quota_ids),
        "documentIds": [document.id for document in create_required_documents(ids.user)],
        "client": {"name": "Joana Prado", "cpf": "39053344705", **CONTACT},
        "acceptedAt": get_current_time().isoformat(),
    },
    "sessions.refresh_session": lambda ids: {"refreshToken": ids.tokens.refresh_token},
    "sessions.request_code": lambda ids: {"identifier": ids.user.cpf},
    "sessions.sign_in": lambda ids: {"identifier": ids.user.cpf, "password": PASSWORD, "deviceName": "Moto G"},
    "sessions.sign_out": lambda ids: {"refreshToken": ids.tokens.refresh_token},
    "sessions.verify_code": lambda ids: {"identifier": ids.user.cpf, "code": "123456", "deviceName": "Moto G"},
    "slips.issue_slip": lambda ids: {
        "quotaId": ids.quota_id,
        "selection": {"type": "open"},
        "expectedAmount": 1_966_67,
        "idempotencyKey": uuid4(),
    },
    "slips.preview_slip": lambda ids: {"quotaId": ids.quota_id, "selection": {"type": "anticipation"}},
    "users.set_password": lambda ids: {"currentPassword": PASSWORD, "newPassword": "another long password"},
    "users.update_user": lambda ids: {"biometricEnabled": True},
}


@dataclass(frozen=True)
class ApiRequest:
    """values are the query of a GET request, the form of an upload, or else the JSON body."""

    method: str
    path: str
    values: dict

    def send(self, client):
        if self.method == "GET":
            return client.get(self.path, query_string=self.values, buffered=True)
        if "file" in self.values:
            form = {name: encode_form_value(value) for name, value in self.values.items()}
            return client.open(self.path, method=self.method, data=form, content_type="multipart/form-data")
        return client.open(self.path, method=self.method, json=self.values)


def encode_form_value(value):
    return (BytesIO(value), "photo.jpg") if isinstance(value, bytes) else str(value)


def build_request(endpoint, ids):
    [rule] = current_app.url_map.iter_rules(endpoint)
    [method] = rule.methods - {"HEAD", "OPTIONS"}
    _, path = rule.build({argument: getattr(ids, argument) for argument in rule.arguments})
    return ApiRequest(method, path, INPUT_BUILDERS[endpoint](ids) if endpoint in INPUT_BUILDERS else {})


def create_user_with_both_profiles():
    return SellerFactory(is_member=True, password_hash=PASSWORD_HASH)
