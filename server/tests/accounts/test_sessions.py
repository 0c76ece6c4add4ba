import pytest
from pydantic import SecretStr
from sqlalchemy import select

from houselights.accounts import jobs, service, sessions
from houselights.accounts.models import SignInCode, UserSession


@pytest.fixture
def second_device_client(member, call_service, settings, clock, create_client):
    return create_client(call_service(sessions.create_session, settings, member.id, clock.now()))


def test_sign_out_revokes_the_token(member_client):
    member_client.delete("/auth/session")

    assert member_client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(member_client, second_device_client):
    member_client.delete("/auth/session")

    assert second_device_client.get("/me").status_code == 200


def test_sign_out_everywhere_revokes_other_devices(member_client, second_device_client):
    member_client.delete("/auth/sessions")

    assert second_device_client.get("/me").status_code == 401


def test_suspension_takes_effect_at_once(member, call_service, clock):
    call_service(service.suspend_user, member.id, clock.now())

    assert member.client.get("/me").status_code == 401


def test_session_expires(member_client, clock):
    clock.set_time(clock.now() + sessions.SESSION_LIFETIME)

    assert member_client.get("/me").status_code == 401


def test_malformed_token_is_unauthorized(create_client):
    assert create_client("not-a-token").get("/me").json()["code"] == "unauthorized"


def test_token_signed_with_another_key_is_unauthorized(
    member, settings, call_service, clock, create_client
):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})

    token = call_service(sessions.create_session, other_settings, member.id, clock.now())

    assert create_client(token).get("/me").status_code == 401


def test_cleanup_job_deletes_only_expired_rows(
    member, request_code, clock, run_async, context, execute_sql
):
    request_code(member.email)
    clock.advance(hours=1)

    run_async(jobs.delete_expired_credentials, context)

    assert execute_sql(select(SignInCode.email)).all() == []
    assert execute_sql(select(UserSession.user_id)).scalars().all() == [member.id]
