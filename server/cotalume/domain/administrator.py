"""The consórcio administrator that operates this server."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Administrator:
    name: str
    cnpj: str
    address: str
    phone: str
    email: str
    privacy_policy_url: str
