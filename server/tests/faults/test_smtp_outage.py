"""The real SMTP adapter against a loopback port that refuses connections."""

import socket
from contextlib import contextmanager

import pytest
from pydantic import AnyUrl

from houselights.accounts.codes import CODES_PER_EMAIL_LIMIT
from houselights.adapters.email import SmtpEmailSender

EMAIL = "robin@example.com"


@pytest.fixture
def stop_smtp(context, monkeypatch):
    @contextmanager
    def stop():
        # A bound socket that does not listen refuses every connection.
        with socket.socket() as closed_socket, monkeypatch.context() as patch:
            closed_socket.bind(("127.0.0.1", 0))
            _, port = closed_socket.getsockname()
            sender = SmtpEmailSender(AnyUrl(f"smtp://127.0.0.1:{port}"))
            patch.setattr(context.adapters, "email_sender", sender)
            yield

    return stop


def post_magic_link(client):
    return client.post("/auth/magic", json={"email": EMAIL})


def post_code(client, code):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code})


def test_outage_gives_a_retryable_error(guest_client, stop_smtp):
    with stop_smtp():
        response = post_magic_link(guest_client)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_delivered_code_survives_a_failed_delivery(guest_client, request_code, stop_smtp):
    code = request_code(EMAIL)

    with stop_smtp():
        post_magic_link(guest_client)

    assert post_code(guest_client, code).status_code == 200


def test_retries_during_the_outage_do_not_block_a_later_sign_in(
    guest_client, request_code, stop_smtp
):
    with stop_smtp():
        for _ in range(2 * CODES_PER_EMAIL_LIMIT.max_hits):
            post_magic_link(guest_client)

    assert post_code(guest_client, request_code(EMAIL)).status_code == 200
