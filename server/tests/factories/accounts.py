from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient

from dev.fake_email import parse_code_email
from houselights.accounts import service, sessions
from houselights.accounts.models import Role


@dataclass(frozen=True)
class SignedInMember:
    id: UUID
    email: str
    display_name: str
    token: str
    client: TestClient


@pytest.fixture
def create_member(call_service, create_client, settings, clock):
    def create(display_name="Robin", role=Role.MEMBER):
        email = f"{uuid4().hex}@example.com"
        user = call_service(
            service.create_user, email, clock.now(), display_name=display_name, role=role
        )
        token = call_service(sessions.create_session, settings, user.id, clock.now())
        return SignedInMember(user.id, email, display_name, token, create_client(token))

    return create


@pytest.fixture
def member(create_member):
    return create_member()


@pytest.fixture
def other_member(create_member):
    return create_member("Sasha")


@pytest.fixture
def moderator(create_member):
    return create_member("Morgan", Role.MODERATOR)


@pytest.fixture
def member_client(member):
    return member.client


@pytest.fixture
def moderator_client(moderator):
    return moderator.client


@pytest.fixture
def request_code(guest_client, sent_emails):
    """`request_code(email)` asks for a magic link and returns the e-mailed code."""

    def request(email):
        guest_client.post("/auth/magic", json={"email": email}).raise_for_status()
        return parse_code_email(sent_emails[-1]).code

    return request
