"""Verifies the Stripe-Signature header of a webhook request."""

import hmac
import re
from datetime import datetime

from app.gateways.payment import InvalidWebhookError

SIGNATURE_TOLERANCE_S = 300
TIMESTAMP_PATTERN = re.compile(r"[0-9]{1,12}")


def compute_signature(body: bytes, timestamp_s: int, secret: str) -> str:
    return hmac.new(secret.encode(), f"{timestamp_s}.".encode() + body, "sha256").hexdigest()


def verify_signature(body: bytes, header: str, secret: str, now: datetime) -> None:
    """The header holds one `v1` value per active secret, so any match is accepted."""
    timestamps = _find_values(header, "t")
    if not timestamps or not TIMESTAMP_PATTERN.fullmatch(timestamps[0]):
        raise InvalidWebhookError("Stripe-Signature has no valid `t` field")
    timestamp_s = int(timestamps[0])

    expected_signature = compute_signature(body, timestamp_s, secret).encode()
    if not any(hmac.compare_digest(expected_signature, value.encode()) for value in _find_values(header, "v1")):
        raise InvalidWebhookError("Stripe-Signature has no `v1` field that matches the body")
    if abs(now.timestamp() - timestamp_s) > SIGNATURE_TOLERANCE_S:
        raise InvalidWebhookError(f"t={timestamp_s} is more than {SIGNATURE_TOLERANCE_S} s from server time")


def _find_values(header: str, field_name: str) -> list[str]:
    prefix = f"{field_name}="
    return [field.removeprefix(prefix) for field in header.split(",") if field.startswith(prefix)]
