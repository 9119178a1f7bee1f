"""Rules for accrediting sellers."""

from cotalume.domain.errors import ConflictError

MAX_SELLER_CODE_LENGTH = 20


class DuplicateSellerCodeError(ConflictError):
    code = "duplicate_seller_code"
    message_template = "seller_code={seller_code} already exists"


class AlreadySellerError(ConflictError):
    code = "already_seller"
    message_template = "the user with the given cpf already has seller_code={seller_code}"
