import os
from datetime import timedelta

import pytest
from sqlalchemy import delete

from houselights.media import service
from houselights.media.jobs import delete_orphaned_files
from houselights.media.models import MediaItem
from tests.factories.media_items import share_photo, upload_photo


@pytest.fixture
def run_orphan_job(context, run_async, clock, list_stored_files):
    def run(file_age):
        modified_at = (clock.now() - file_age).timestamp()
        for path in list_stored_files():
            os.utime(path, (modified_at, modified_at))
        run_async(delete_orphaned_files, context)

    return run


def test_job_deletes_only_the_files_without_a_row(
    member_client, execute_sql, run_orphan_job, list_stored_files
):
    upload_photo(member_client)
    referenced_files = list_stored_files()
    execute_sql(delete(MediaItem).filter_by(id=upload_photo(member_client)["id"]))

    run_orphan_job(file_age=timedelta(days=2))

    assert list_stored_files() == referenced_files


def test_job_keeps_the_recent_files_of_an_upload_in_progress(
    member_client, execute_sql, run_orphan_job, list_stored_files
):
    upload_photo(member_client)
    execute_sql(delete(MediaItem))

    run_orphan_job(file_age=timedelta(hours=1))

    assert len(list_stored_files()) == 3


def test_job_keeps_files_that_the_server_did_not_write(settings, run_orphan_job, list_stored_files):
    path = settings.media_directory / "media" / "notes.txt"
    path.parent.mkdir()
    path.write_text("An operator's file")

    run_orphan_job(file_age=timedelta(days=2))

    assert list_stored_files() == [path]


def test_purge_deletes_only_the_members_files(
    member, other_member, live_concert, context, call_service, list_stored_files
):
    upload_photo(other_member.client)
    other_members_files = list_stored_files()
    share_photo(member.client, live_concert)

    call_service(service.purge_user_items, context.adapters.storage, member.id)

    assert list_stored_files() == other_members_files
