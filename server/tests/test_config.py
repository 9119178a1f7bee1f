import pytest

from cotalume.config import InvalidSettingsError, load_settings


def test_missing_secret_key_is_named(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(InvalidSettingsError, match="SECRET_KEY: Field required"):
        load_settings()


def test_alphanumeric_cnpj_is_accepted(settings):
    assert settings.administrator_cnpj == "12ABC34501DE35"
