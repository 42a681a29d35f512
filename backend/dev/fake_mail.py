"""Keeps outgoing mail in memory and serves it to the dev panel."""

from fastapi import APIRouter

from app.schemas.base import Schema


class MailMessage(Schema):
    recipient: str
    subject: str
    body: str


class FakeMailGateway:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append(MailMessage(recipient=recipient, subject=subject, body=body))


def create_mail_router(gateway: FakeMailGateway) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/mail")
    async def list_messages() -> list[MailMessage]:
        """Return the messages, newest first."""
        return gateway.messages[::-1]

    return router
