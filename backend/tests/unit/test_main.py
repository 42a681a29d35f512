import pytest

from app.main import load_settings

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/chipless",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://chipless.example/",
    "SMTP_HOST": "localhost",
    "MAIL_SENDER": "no-reply@chipless.example",
    "STRIPE_SECRET_KEY": "sk_test_key",
    "STRIPE_WEBHOOK_SECRET": "whsec_secret",
    "RACE_PRICE_MINOR_UNITS": "2900",
    "RACE_PRICE_CURRENCY": "USD",
}


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "STRIPE_SECRET_KEY", "STRIPE_WEBHOOK_SECRET"])
def test_production_refuses_to_start_without_a_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_production_refuses_a_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()


def test_public_url_loses_its_trailing_slash():
    assert load_settings().public_url == "https://chipless.example"
