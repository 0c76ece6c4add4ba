import json
import re

import pytest
from sqlalchemy import insert

from houselights.accounts import service as accounts_service
from houselights.application import create_api
from houselights.events.models import EventStatus
from houselights.moderation.models import DuplicateSuggestion
from houselights.notifications.models import NotificationKind
from tests.api.authorization_table import ALLOWED, CASES, Policy
from tests.factories.media_items import build_unique_photo, share_photo, upload_photo

ROUTES_BY_OPERATION_ID = {
    operation["operationId"]: (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}


@pytest.fixture
def clients(guest_client, member, other_member, moderator, create_member, call_service, clock):
    suspended_member = create_member()
    call_service(accounts_service.suspend_user, suspended_member.id, clock.now())
    return Policy(
        guest=guest_client,
        suspended_member=suspended_member.client,
        other_member=other_member.client,
        moderator=moderator.client,
        member=member.client,
    )


@pytest.fixture
def event_id(live_concert):
    return live_concert.id


@pytest.fixture
def artist_id(artist, live_concert):
    return artist.id


@pytest.fixture
def venue_id(live_concert):
    return live_concert.venue_id


@pytest.fixture
def private_event_id(create_private_event):
    return create_private_event()["id"]


@pytest.fixture
def pending_event_id(create_event, member):
    return create_event(status=EventStatus.PENDING, created_by=member.id).id


@pytest.fixture
def cancelled_event_id(upcoming_concert, set_event_status):
    set_event_status(upcoming_concert, EventStatus.CANCELLED)
    return upcoming_concert.id


@pytest.fixture
def user_id(create_member):
    return create_member().id


@pytest.fixture
def checked_in_user_id(member, live_concert, create_checkin):
    create_checkin(member, live_concert)
    return member.id


@pytest.fixture
def media_id(member_client, live_concert):
    return upload_photo(member_client, live_concert)["id"]


@pytest.fixture
def shared_media_id(member_client, live_concert):
    return share_photo(member_client, live_concert)["id"]


@pytest.fixture
def report_id(report_media, shared_media_id):
    return report_media(shared_media_id)


@pytest.fixture
def suggestion_id(live_concert, past_concert, execute_sql, clock):
    first_event_id, second_event_id = sorted([live_concert.id, past_concert.id])
    statement = insert(DuplicateSuggestion).values(
        first_event_id=first_event_id, second_event_id=second_event_id, created_at=clock.now()
    )
    return execute_sql(statement.returning(DuplicateSuggestion.id)).scalar_one()


@pytest.fixture
def import_id(import_rows):
    return import_rows("2019-03-04,Juno Park,Lido,Berlin,")


@pytest.fixture
def notification_kind():
    return next(iter(NotificationKind))


@pytest.fixture
def history_file():
    return b"date,artists\n2019-03-04,Juno Park\n"


@pytest.fixture
def photo_file():
    return build_unique_photo()


def build_request(case, get_fixture):
    method, path_template = ROUTES_BY_OPERATION_ID[case.operation_id]
    url = re.sub(r"{(\w+)}", lambda match: case.path.get(match[1], f"${match[1]}"), path_template)
    template = json.dumps({"method": method, "url": url, "params": case.query, "json": case.body})
    arguments = json.loads(re.sub(r"\$(\w+)", lambda match: str(get_fixture(match[1])), template))
    if case.file_fixture:
        arguments["files"] = {"file": ("upload", get_fixture(case.file_fixture))}
    return arguments


def classify_response(response, case):
    if response.is_success or response.json()["code"] == case.allowed_error:
        return ALLOWED
    return response.status_code


def test_table_lists_every_route():
    assert {case.operation_id for case in CASES} == set(ROUTES_BY_OPERATION_ID)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case.operation_id)
def test_route_admits_only_the_listed_callers(case, clients, request):
    arguments = build_request(case, request.getfixturevalue)

    outcomes = Policy(*(classify_response(client.request(**arguments), case) for client in clients))

    assert outcomes == case.policy
