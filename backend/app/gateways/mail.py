from typing import Protocol


class MailGateway(Protocol):
    async def send_message(self, recipient: str, subject: str, body: str) -> None: ...
