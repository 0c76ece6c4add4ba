"""The real SMTP adapter against an in-process aiosmtpd server."""

import asyncio
from email import message_from_bytes, policy
from email.message import EmailMessage
from unittest.mock import AsyncMock

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import AnyUrl

from dev.fake_email import parse_code_email
from houselights.adapters.email import SmtpEmailSender

EMAIL = "robin@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_handler(context, run_async, monkeypatch):
    handler = RecordingHandler()

    async def start_server():
        loop = asyncio.get_running_loop()
        return await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0)

    server = run_async(start_server)
    _, port = server.sockets[0].getsockname()
    monkeypatch.setattr(
        context.adapters, "email_sender", SmtpEmailSender(AnyUrl(f"smtp://127.0.0.1:{port}"))
    )
    yield handler
    run_async(server.close)


def test_code_delivered_over_smtp_signs_in(guest_client, smtp_handler):
    guest_client.post("/auth/magic", json={"email": EMAIL})
    code = parse_code_email(smtp_handler.messages[0]).code

    assert guest_client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_refusal_by_the_mail_server_is_reported(guest_client, smtp_handler):
    smtp_handler.reply = "451 Try again later"

    assert (
        guest_client.post("/auth/magic", json={"email": EMAIL}).json()["code"]
        == "email_unavailable"
    )


def test_password_for_a_remote_host_requires_tls(monkeypatch):
    send = AsyncMock()
    monkeypatch.setattr("aiosmtplib.send", send)
    sender = SmtpEmailSender(AnyUrl("smtp://robin:p%40ss@mail.example.com:587"))

    asyncio.run(sender.send_message(EmailMessage()))

    arguments = send.await_args.kwargs
    assert (arguments["password"], arguments["start_tls"]) == ("p@ss", True)
