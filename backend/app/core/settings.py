"""Server settings, read from environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    database_pool_timeout_s: float = Field(default=5, gt=0)


class Settings(DatabaseSettings):
    """A field without a default is required: the server does not start without it."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    # The output of `npm run build:web`.
    public_page_directory: Path = Path(__file__).parents[3] / "web" / "dist"

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    stripe_secret_key: SecretStr = Field(min_length=1)
    stripe_webhook_secret: SecretStr = Field(min_length=1)
    race_price_minor_units: int = Field(gt=0)
    race_price_currency: str = Field(pattern=r"^[A-Za-z]{3}$")

    apple_bundle_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    google_client_id: str | None = None

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
