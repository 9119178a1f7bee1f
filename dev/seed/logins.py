"""The test logins. logins.json is shared with the end-to-end tests."""

from pathlib import Path

from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from cotalume.database.users import User
from cotalume.services.password_hashes import hash_password
from cotalume.services.users import get_user_by_cpf
from dev.seed.builders import create_member


class Login(BaseModel, alias_generator=to_camel):
    name: str
    cpf: str
    email: str
    is_member: bool
    seller_code: str | None
    has_password: bool = True
    description: str


class Credentials(BaseModel):
    password: str
    logins: dict[str, Login]


CREDENTIALS = Credentials.model_validate_json((Path(__file__).parent / "logins.json").read_bytes())


def seed_logins() -> None:
    password_hash = hash_password(CREDENTIALS.password)
    for login in CREDENTIALS.logins.values():
        user = create_member(login.name, login.cpf, login.email)
        user.is_member = login.is_member
        user.seller_code = login.seller_code
        user.password_hash = password_hash if login.has_password else None


def get_login_user(key: str) -> User:
    return get_user_by_cpf(CREDENTIALS.logins[key].cpf)
