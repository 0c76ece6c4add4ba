import pytest
from sqlalchemy import text

from houselights.core.deadlock_retry import MAX_ATTEMPT_COUNT
from houselights.moderation import proposal_service

RAISE_DEADLOCK = text("DO $$ BEGIN RAISE deadlock_detected; END $$")


@pytest.fixture
def fail_proposals(monkeypatch):
    """Abort the first `failure_count` proposals after their writes. Return the attempts."""

    def fail(failure_count):
        attempts = []
        propose_event = proposal_service.propose_event

        async def propose_and_fail(db_session, *arguments):
            attempts.append(await propose_event(db_session, *arguments))
            if len(attempts) <= failure_count:
                await db_session.execute(RAISE_DEADLOCK)
            return attempts[-1]

        monkeypatch.setattr(proposal_service, "propose_event", propose_and_fail)
        return attempts

    return fail


def test_deadlocked_request_is_repeated_and_written_once(member, propose_event, fail_proposals):
    fail_proposals(failure_count=1)

    response = propose_event(member)

    assert response.status_code == 201
    assert len(member.client.get("/me/proposals").json()["items"]) == 1


def test_persistent_deadlock_answers_503(member, propose_event, fail_proposals):
    attempts = fail_proposals(failure_count=100)

    response = propose_event(member)

    assert (response.status_code, len(attempts)) == (503, MAX_ATTEMPT_COUNT)
