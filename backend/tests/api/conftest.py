import pytest

from app.services import passwords


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_rounds(monkeypatch):
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)
