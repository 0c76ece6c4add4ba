import re
from email.message import EmailMessage
from typing import cast
from urllib.parse import parse_qs, urlsplit

from houselights.core.schemas import Schema


class FakeEmailSender:
    """Keeps messages in memory, oldest first."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)


class InboxMessage(Schema):
    to: str
    subject: str
    text: str
    link: str
    code: str


def parse_code_email(message: EmailMessage) -> InboxMessage:
    text = cast(EmailMessage, message.get_body(["plain"])).get_content()
    [link] = re.findall(r"https?://\S+", text)
    [code] = parse_qs(urlsplit(link).query)["code"]
    return InboxMessage(
        to=message["To"], subject=message["Subject"], text=text, link=link, code=code
    )
