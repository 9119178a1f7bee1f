"""Typed settings, read from environment variables of the same names."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from stdnum.br import cnpj

from cotalume.domain.administrator import Administrator
from cotalume.domain.contacts import parse_email
from cotalume.domain.errors import ApplicationError
from cotalume.domain.slips import Beneficiary

EmailAddress = Annotated[str, AfterValidator(parse_email)]
CheckDigit = Annotated[str, Field(pattern=r"^[0-9X]$")]


class InvalidSettingsError(ApplicationError):
    code = "invalid_settings"
    status_code = 500
    message_template = "missing or invalid settings:\n{problems}"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^mysql\+pymysql://.+/.+")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    documents_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailAddress

    administrator_name: str
    administrator_cnpj: Annotated[str, AfterValidator(cnpj.validate)]
    administrator_address: str
    administrator_phone: str
    administrator_email: EmailAddress
    privacy_policy_url: str = Field(pattern=r"^https://")

    bank_branch: str = Field(pattern=r"^[0-9]{4}$")
    bank_branch_digit: CheckDigit
    bank_account: str = Field(pattern=r"^[0-9]{1,12}$")
    bank_account_digit: CheckDigit
    bank_agreement: str = Field(pattern=r"^[0-9]{7}$")
    bank_wallet: str = Field(pattern=r"^[0-9]{2}$")
    bank_wallet_variation: str = Field(pattern=r"^[0-9]{3}$")

    @property
    def redis_key_prefix(self) -> str:
        """The database's name, so that installations with different databases can share one Redis."""
        return f"{make_url(self.database_url).database}:"

    @property
    def administrator(self) -> Administrator:
        return Administrator(
            name=self.administrator_name,
            cnpj=self.administrator_cnpj,
            address=self.administrator_address,
            phone=self.administrator_phone,
            email=self.administrator_email,
            privacy_policy_url=self.privacy_policy_url,
        )

    @property
    def beneficiary(self) -> Beneficiary:
        return Beneficiary(
            name=self.administrator_name,
            cnpj=self.administrator_cnpj,
            address=self.administrator_address,
            branch=self.bank_branch,
            branch_digit=self.bank_branch_digit,
            account=self.bank_account,
            account_digit=self.bank_account_digit,
            agreement=self.bank_agreement,
            wallet=self.bank_wallet,
            wallet_variation=self.bank_wallet_variation,
        )


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise InvalidSettingsError(problems="\n".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
