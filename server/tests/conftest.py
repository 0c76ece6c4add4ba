"""One application and one database per test process. Each test starts with empty tables."""

import asyncio
import pkgutil
import shutil
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev import databases
from dev.fake_email import FakeEmailSender
from dev.fake_spotify import FakeSpotify
from houselights.accounts.passwords import password_context
from houselights.adapters.storage import create_storage
from houselights.application import create_application
from houselights.context import Adapters
from houselights.core.models import Base
from houselights.core.settings import Settings
from tests import factories
from tests.fake_clock import START_TIME, FakeClock

# The lowest bcrypt cost keeps the tests that set a password fast.
password_context.update(bcrypt__rounds=4)

# Fixtures defined in tests/factories are available to every test.
pytest_plugins = [
    module.name for module in pkgutil.iter_modules(factories.__path__, "tests.factories.")
]


@pytest.fixture(scope="session")
def database_url():
    url = databases.replace_database_name(
        databases.get_dev_database_url(), f"houselights_test_{uuid4().hex}"
    )
    try:
        asyncio.run(databases.prepare_database(url))
        yield url
    finally:
        asyncio.run(databases.drop_database(url))


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="a-secret-key-that-is-only-for-tests",
        public_url="http://testserver",
        smtp_url="smtp://localhost",
        email_from="Houselights <hello@houselights.example>",
        media_directory=tmp_path_factory.mktemp("media"),
        s3_bucket=None,
        spotify_client_id="test-client-id",
        scheduler_enabled=False,
    )


@pytest.fixture(scope="session")
def lifespan_client(settings):
    """Runs the application's lifespan and owns the event loop that every other client shares."""
    adapters = Adapters(
        clock=FakeClock(),
        email_sender=FakeEmailSender(),
        storage=create_storage(settings),
        spotify=None,
    )
    with TestClient(create_application(settings, adapters)) as client:
        yield client


async def delete_all_rows(database):
    # One statement defers the foreign key checks to its end, and is much faster than TRUNCATE.
    deletes = [
        f'delete_{name} AS (DELETE FROM "{name}")'
        for name, table in Base.metadata.tables.items()
        if not table.info.get("is_reference_data")
    ]
    async with database.transaction() as db_session:
        await db_session.execute(text(f"WITH {', '.join(deletes)} SELECT 1"))


@pytest.fixture
def fake_spotify():
    return FakeSpotify()


@pytest.fixture
def context(lifespan_client, fake_spotify):
    """The application's context, with the database, the media directory and the fakes reset."""
    context = lifespan_client.app.state.context
    lifespan_client.portal.call(delete_all_rows, context.database)
    shutil.rmtree(context.settings.media_directory)
    context.settings.media_directory.mkdir()
    context.adapters.clock.set_time(START_TIME)
    context.adapters.email_sender.messages.clear()
    context.adapters.spotify = fake_spotify.create_client()
    context.adapters.storage = create_storage(context.settings)
    return context


@pytest.fixture
def clock(context):
    return context.adapters.clock


@pytest.fixture
def sent_emails(context):
    return context.adapters.email_sender.messages


@pytest.fixture
def run_async(context, lifespan_client):
    """`run_async(function, *args)` awaits `function(*args)` on the application's event loop."""

    def run(function, *args, **kwargs):
        return lifespan_client.portal.call(lambda: function(*args, **kwargs))

    return run


@pytest.fixture
def call_service(context, run_async):
    """`call_service(function, *args)` awaits `function(db_session, *args)` and commits."""

    async def call_in_transaction(function, *args, **kwargs):
        async with context.database.transaction() as db_session:
            return await function(db_session, *args, **kwargs)

    return lambda function, *args, **kwargs: run_async(
        call_in_transaction, function, *args, **kwargs
    )


@pytest.fixture
def execute_sql(call_service):
    """`execute_sql(statement)` commits a SQLAlchemy statement and returns its buffered result."""
    return lambda statement: call_service(lambda db_session: db_session.execute(statement))


@pytest.fixture
def create_client(context, lifespan_client):
    def create(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else None
        client = TestClient(lifespan_client.app, headers=headers)
        # Pooled connections belong to one event loop.
        client.portal = lifespan_client.portal
        client.app_state.update(lifespan_client.app_state)
        return client

    return create


@pytest.fixture
def guest_client(create_client):
    return create_client()
