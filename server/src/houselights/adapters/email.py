from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

SMTP_TIMEOUT_S = 10
LOCAL_HOSTS = ("localhost", "127.0.0.1", "[::1]")


class EmailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class EmailSender(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpEmailSender:
    """`smtps://` connects over TLS. `smtp://` upgrades with STARTTLS when the server offers it.

    Credentials never travel unencrypted to another host.
    """

    def __init__(self, smtp_url: AnyUrl) -> None:
        self._smtp_url = smtp_url

    async def send_message(self, message: EmailMessage) -> None:
        url = self._smtp_url
        needs_start_tls = url.scheme == "smtp" and url.password and url.host not in LOCAL_HOSTS
        try:
            await aiosmtplib.send(
                message,
                hostname=url.host,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=url.scheme == "smtps",
                start_tls=True if needs_start_tls else None,
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient, which must stay out of the logs.
            raise EmailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
