import logging
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from app.core.errors import UnavailableError
from app.core.settings import Settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_S = 10
RETRY_AFTER_S = 30

logger = logging.getLogger(__name__)


class MailGateway(Protocol):
    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Raises UnavailableError if the mail server does not accept the message."""


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Loading the trust store takes tens of milliseconds, so it happens once.
        self._tls_context = ssl.create_default_context()

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        has_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        requires_starttls = settings.smtp_username is not None and not has_implicit_tls
        try:
            await aiosmtplib.send(
                build_message(settings.mail_sender, recipient, subject, body),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=has_implicit_tls,
                # None upgrades the connection only if the server offers STARTTLS.
                start_tls=True if requires_starttls else None,
                tls_context=self._tls_context,
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's message can quote the recipient.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise UnavailableError("mail_unavailable", "The message could not be sent", RETRY_AFTER_S) from None


def build_message(sender: str, recipient: str, subject: str, body: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    # A non-ASCII domain would need the optional SMTPUTF8 extension. A non-ASCII local part has no ASCII form.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.split("@")[-1])
    message.set_content(body, cte="quoted-printable")
    return message
