"""Routes for the preview's dev panel and the end-to-end tests. Only the dev server has them."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.fake_email import FakeEmailSender, InboxMessage, parse_code_email
from dev.seed.logins import TEST_LOGINS, DemoLogin
from houselights.accounts import service as accounts_service
from houselights.accounts.models import Role
from houselights.accounts.passwords import hash_password
from houselights.accounts.schemas import DisplayName, SessionResponse
from houselights.accounts.sign_in import start_session
from houselights.cities.service import find_nearest_city
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.geo import Position
from houselights.core.schemas import Latitude, Longitude, Schema
from houselights.core.time_zones import find_time_zone
from houselights.events import artist_service, venue_service
from houselights.events import service as events_service
from houselights.events.models import EventStatus, EventType
from houselights.events.schedule import Schedule

MEMBER_PASSWORD = "front-row-seat"

router = APIRouter(prefix="/dev", include_in_schema=False)


class MemberRequest(Schema):
    display_name: DisplayName = "Test Member"
    role: Role = Role.MEMBER


class MemberResponse(SessionResponse):
    email: str
    password: str


class EventRequest(Schema):
    artists: list[str]
    title: str | None = None
    venue: str = "Test Hall"
    city: str | None = None
    lat: Latitude
    lng: Longitude
    type: EventType = EventType.CONCERT
    starts_in_minutes: int = -30
    duration_minutes: int = 180


class EventResponse(Schema):
    id: UUID
    artist_ids: list[UUID]
    venue_id: UUID


@router.get("/inbox")
async def list_inbox_messages(context: Context, to: str | None = None) -> list[InboxMessage]:
    """Newest first."""
    email_sender = context.adapters.email_sender
    assert isinstance(email_sender, FakeEmailSender)
    messages = [parse_code_email(message) for message in reversed(email_sender.messages)]
    return [message for message in messages if to in (None, message.to)]


@router.get("/logins")
async def list_logins() -> list[DemoLogin]:
    return TEST_LOGINS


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


@router.post("/events", status_code=201)
async def create_event(
    body: EventRequest, db_session: DatabaseSession, now: CurrentTime
) -> EventResponse:
    """Publish an event at a new venue. By default it is live."""
    position = Position(body.lat, body.lng)
    city = find_nearest_city(position)
    time_zone = find_time_zone(position)
    venue_draft = venue_service.VenueDraft(
        name=body.venue,
        city=body.city or city.name,
        region=city.region,
        country=city.country,
        lat=body.lat,
        lng=body.lng,
        time_zone=time_zone,
    )
    venue_id = await venue_service.create_venue(db_session, venue_draft)
    artist_ids_by_name = await artist_service.find_or_create_artists(db_session, body.artists)
    artist_ids = [artist_ids_by_name[name] for name in body.artists]
    starts_at = now + timedelta(minutes=body.starts_in_minutes)
    schedule = Schedule(starts_at, starts_at + timedelta(minutes=body.duration_minutes), time_zone)
    draft = events_service.EventDraft(
        body.title or body.artists[0], body.type, schedule, venue_id, artist_ids
    )
    event_id = await events_service.create_event(
        db_session, draft, status=EventStatus.PUBLISHED, now=now
    )
    return EventResponse(id=event_id, artist_ids=artist_ids, venue_id=venue_id)
