import pytest
from sqlalchemy import select

from houselights.accounts.models import User
from houselights.events.models import Event
from houselights.scoring.models import FanScore


@pytest.fixture
def get_points(execute_sql):
    return lambda member: execute_sql(select(User.points).filter_by(id=member.id)).scalar_one()


@pytest.fixture
def get_fan_scores(execute_sql):
    """Return the member's points by artist ID."""

    def get(member):
        statement = select(FanScore.artist_id, FanScore.points).filter_by(user_id=member.id)
        return dict(execute_sql(statement).all())

    return get


@pytest.fixture
def get_event_counts(execute_sql):
    """Return the stored (checkin_count, media_count)."""

    def get(event):
        statement = select(Event.checkin_count, Event.media_count).filter_by(id=event.id)
        return tuple(execute_sql(statement).one())

    return get
