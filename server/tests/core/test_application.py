from unittest.mock import ANY
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from dev.databases import replace_database_name
from houselights.application import MAX_JSON_BODY_BYTES, create_application

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_answers_ok(guest_client):
    assert guest_client.get("/health").json() == {"status": "ok"}


def test_ready_answers_ok_while_the_database_is_reachable(guest_client):
    assert guest_client.get("/ready").status_code == 200


def test_member_data_is_not_stored_in_http_caches(member_client):
    assert member_client.get("/me").headers["Cache-Control"] == "no-store"


def test_unknown_path_answers_with_an_error_code(guest_client):
    response = guest_client.get("/missing")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_wrong_method_answers_with_an_error_code(guest_client):
    response = guest_client.delete("/health")

    assert (response.status_code, response.json()["code"]) == (405, "invalid_request")


def test_validation_error_names_the_field(guest_client):
    assert guest_client.post("/auth/magic", json={}).json() == {
        "code": "invalid_request",
        "message": "email: Field required",
    }


@pytest.mark.parametrize(
    "body", [b'{"email', b"\xff\xfe", b'{"email": "\\ud800"}', b"[" * 100_000, b""]
)
def test_malformed_json_is_refused(guest_client, body):
    response = guest_client.post("/auth/magic", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("value", ["NaN", "Infinity", "91"])
def test_invalid_latitude_is_refused(member_client, value):
    body = f'{{"homeCity": {{"name": "Berlin", "lat": {value}, "lng": 0}}}}'

    assert member_client.patch("/me", content=body, headers=JSON_HEADERS).status_code == 422


@pytest.mark.parametrize("wrap_body", [bytes, lambda body: iter([body])], ids=["sized", "chunked"])
def test_oversized_json_is_refused(guest_client, wrap_body):
    body = wrap_body(b" " * (MAX_JSON_BODY_BYTES + 1))

    response = guest_client.post("/auth/magic", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


@pytest.fixture
def client_without_database(settings, context):
    database_url = replace_database_name(settings.database_url, "houselights_missing_database")
    broken_settings = settings.model_copy(update={"database_url": database_url})
    return TestClient(create_application(broken_settings, context.adapters))


def test_health_needs_no_database(client_without_database):
    assert client_without_database.get("/health").status_code == 200


def test_ready_reports_an_unreachable_database(client_without_database):
    response = client_without_database.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_request_log_holds_the_route_template_and_no_parameters(member_client):
    with capture_logs() as log_entries:
        member_client.delete(f"/me/blocks/{uuid4()}", params={"code": "ABCD2345", "lat": 52.5})

    assert log_entries == [
        {
            "event": "request",
            "log_level": "info",
            "method": "DELETE",
            "route": "/me/blocks/{user_id}",
            "status": 204,
            "duration_ms": ANY,
        }
    ]
