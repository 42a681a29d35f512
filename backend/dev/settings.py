from pydantic import SecretStr

from app.core.settings import Settings


def create_dev_settings(database_url: str, public_url: str = "http://localhost:8000") -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key=SecretStr("development-only-key-for-signing-tokens"),
        smtp_host="localhost",
        mail_sender="Chipless <no-reply@example.com>",
        stripe_secret_key=SecretStr("sk_test_development"),
        stripe_webhook_secret=SecretStr("whsec_development"),
        race_price_minor_units=2900,
        race_price_currency="USD",
    )
