from datetime import timedelta

import pytest

from dev.fake_spotify import create_code_challenge
from houselights.spotify.jobs import sync_due_spotify_links

CODE_VERIFIER = "v" * 43
REDIRECT_URI = "houselights://spotify-callback"


@pytest.fixture
def link_spotify(fake_spotify):
    """`link_spotify(member)` authorizes at the fake and posts the code. Returns the response."""

    def link(member, **overrides):
        code = fake_spotify.issue_code(create_code_challenge(CODE_VERIFIER), REDIRECT_URI)
        body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
        return member.client.post("/spotify/link", json=body | overrides)

    return link


@pytest.fixture
def run_spotify_job(context, clock, run_async):
    """Advance the clock by `after`, 24 hours by default, and run the sync job."""

    def run(after=timedelta(hours=24)):
        clock.set_time(clock.now() + after)
        run_async(sync_due_spotify_links, context)

    return run
