import pytest

from app.services.accounts import passwords


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_rounds(monkeypatch):
    monkeypatch.setattr(passwords, "CRYPT_CONTEXT", passwords.CRYPT_CONTEXT.copy(bcrypt_sha256__rounds=4))
