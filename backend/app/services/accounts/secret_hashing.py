"""Hashing and encryption keyed by SECRET_KEY, so that a copy of the database alone reveals nothing."""

import base64
import hmac

from cryptography.fernet import Fernet

from app.core.settings import Settings


def calculate_keyed_hash(settings: Settings, namespace: str, value: str) -> str:
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"{namespace}:{value}".encode(), "sha256").hex()


def create_token_cipher(settings: Settings) -> Fernet:
    key = bytes.fromhex(calculate_keyed_hash(settings, "encryption_key", "refresh_token"))
    return Fernet(base64.urlsafe_b64encode(key))
