from alembic import command

from houselights.accounts import service
from houselights.migrations.runner import create_alembic_config, migrate_database


def test_migrations_match_the_models(call_service):
    def check_schema(sync_session):
        command.check(create_alembic_config(sync_session.connection()))

    # `check` raises with the differences that it finds.
    assert call_service(lambda db_session: db_session.run_sync(check_schema)) is None


def test_migrating_again_keeps_the_data(context, run_async, member, call_service):
    run_async(migrate_database, context.database)

    assert call_service(service.find_user_by_email, member.email).id == member.id
