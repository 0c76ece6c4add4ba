"""Routes for the preview's dev panel and the end-to-end tests. Only the dev server has them."""

from uuid import uuid4

from fastapi import APIRouter

from dev.fake_email import FakeEmailSender, InboxMessage, parse_code_email
from houselights.accounts import service as accounts_service
from houselights.accounts.models import Role
from houselights.accounts.passwords import hash_password
from houselights.accounts.schemas import DisplayName, SessionResponse
from houselights.accounts.sign_in import start_session
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.schemas import Schema

MEMBER_PASSWORD = "front-row-seat"

router = APIRouter(prefix="/dev", include_in_schema=False)


class MemberRequest(Schema):
    display_name: DisplayName = "Test Member"
    role: Role = Role.MEMBER


class MemberResponse(SessionResponse):
    email: str
    password: str


@router.get("/inbox")
async def list_inbox_messages(context: Context, to: str | None = None) -> list[InboxMessage]:
    """Newest first."""
    email_sender = context.adapters.email_sender
    assert isinstance(email_sender, FakeEmailSender)
    messages = [parse_code_email(message) for message in reversed(email_sender.messages)]
    return [message for message in messages if to in (None, message.to)]


@router.post("/members", status_code=201)
async def create_member(
    body: MemberRequest, context: Context, db_session: DatabaseSession, now: CurrentTime
) -> MemberResponse:
    email = f"member-{uuid4().hex[:12]}@example.com"
    password_hash = await hash_password(MEMBER_PASSWORD)
    user = await accounts_service.create_user(
        db_session, email, now, display_name=body.display_name, role=body.role
    )
    user.password_hash = password_hash
    session = await start_session(db_session, context, user)
    return MemberResponse(
        email=email, password=MEMBER_PASSWORD, token=session.token, user=session.user
    )
