"""The real mail gateway against an SMTP server that each test starts on loopback."""

import asyncio
import email
import email.policy
import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from app.core.errors import UnavailableError
from app.gateways import mail
from app.gateways.mail import SmtpMailGateway
from dev.settings import create_dev_settings

HOST = "127.0.0.1"
CREDENTIALS = {"smtp_username": "chipless", "smtp_password": SecretStr("smtp-secret")}


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.logins = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd finds hooks by this name
        self.envelopes.append(envelope)
        return self.reply

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """The server's TLS context, with a self-signed certificate that SSL_CERT_FILE makes the client trust."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=test")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False)
        .sign(key, SHA256())
    )
    path = tmp_path / "server.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM) + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(path)
    return context


@pytest.fixture
async def start_server(handler):
    """Return the port of a new server. It offers AUTH without TLS too, so only the client can prevent that."""
    servers = []

    async def start_server(starttls_context=None, implicit_tls_context=None):
        def create_protocol():
            options = {"authenticator": handler.record_login, "auth_require_tls": False}
            return SMTP(handler, hostname="test", tls_context=starttls_context, **options)

        server = await asyncio.get_running_loop().create_server(create_protocol, HOST, 0, ssl=implicit_tls_context)
        servers.append(server)
        return server.sockets[0].getsockname()[1]

    yield start_server
    for server in servers:
        server.close()


async def send_message(port, recipient="ada@example.com", **fields):
    settings = create_dev_settings("unused").model_copy(update={"smtp_host": HOST, "smtp_port": port} | fields)
    await SmtpMailGateway(settings).send_message(recipient, "123456 is your code", "Don’t share it.\n")


async def test_message_arrives_with_its_headers_and_text(start_server, handler):
    await send_message(await start_server())

    (envelope,) = handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("no-reply@example.com", ["ada@example.com"])
    assert (message["Subject"], message.get_content()) == ("123456 is your code", "Don’t share it.\r\n")


async def test_internationalized_domain_needs_no_smtputf8_extension(start_server, handler):
    await send_message(await start_server(), recipient="ada@bücher.example.com")

    assert handler.envelopes[0].rcpt_tos == ["ada@xn--bcher-kva.example.com"]


async def test_credentials_are_sent_after_starttls(start_server, handler, tls_context):
    await send_message(await start_server(starttls_context=tls_context), **CREDENTIALS)

    assert handler.logins == [(b"chipless", b"smtp-secret")]


async def test_credentials_are_sent_over_implicit_tls(start_server, handler, tls_context, monkeypatch):
    port = await start_server(implicit_tls_context=tls_context)
    monkeypatch.setattr(mail, "IMPLICIT_TLS_PORT", port)

    await send_message(port, **CREDENTIALS)

    assert handler.logins == [(b"chipless", b"smtp-secret")]


async def test_credentials_are_not_sent_without_tls(start_server, handler):
    port = await start_server()

    with pytest.raises(UnavailableError):
        await send_message(port, **CREDENTIALS)

    assert handler.logins == []


async def test_credentials_are_not_sent_to_an_untrusted_certificate(start_server, handler, tls_context, monkeypatch):
    port = await start_server(starttls_context=tls_context)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(UnavailableError):
        await send_message(port, **CREDENTIALS)

    assert handler.logins == []


async def test_refusal_is_logged_without_the_address(start_server, handler, caplog):
    port = await start_server()
    handler.reply = "550 No mailbox ada@example.com"

    with pytest.raises(UnavailableError):
        await send_message(port)

    assert caplog.messages == ["SMTP delivery failed: SMTPDataError"]
