"""Generated valid and invalid requests: none gives a 5xx or a response outside the schema."""

import os

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from houselights.application import create_api
from houselights.events.models import EventStatus
from tests.factories.media_items import share_photo

SEED = 1
EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "5"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture
def stored_ids(request, operation, member, live_concert, artist, venue):
    """IDs of existing rows by parameter name, because a generated ID only reaches the 404."""
    get_fixture = request.getfixturevalue
    ids = {
        "event_id": live_concert.id,
        "target_event_id": live_concert.id,
        "artist_id": artist.id,
        "venue_id": venue.id,
        "user_id": member.id,
    }
    if "{media_id}" in operation.path or "{report_id}" in operation.path:
        ids["media_id"] = share_photo(member.client, live_concert)["id"]
        ids["report_id"] = get_fixture("report_media")(ids["media_id"])
    if operation.path.startswith("/private-events/"):
        ids["event_id"] = get_fixture("create_private_event")()["id"]
    if operation.path.endswith(("/approve", "/reject", "/merge")):
        ids["event_id"] = get_fixture("create_event")(status=EventStatus.PENDING).id
    return {name: str(value) for name, value in ids.items()}


def insert_stored_ids(case, stored_ids):
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            for name in values:
                values[name] = stored_ids.get(to_snake(name), values[name])


def send_case(client, case):
    """Send through the test client, whose event loop owns the database connections."""
    arguments = case.as_transport_kwargs(base_url=str(client.base_url))
    # The client's own token replaces the generated one.
    arguments["headers"].pop("Authorization", None)
    request = requests.Request(**arguments).prepare()
    return client.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_the_schema(operation, member_client, moderator_client, stored_ids):
    cases = strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode)

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=cases, uses_stored_ids=strategies.booleans())
    def check_case(case, uses_stored_ids):
        if uses_stored_ids:
            insert_stored_ids(case, stored_ids)
        for client in (member_client, moderator_client):
            case.validate_response(send_case(client, case), checks=CHECKS)

    check_case()
