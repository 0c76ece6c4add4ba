import pytest
from sqlalchemy import Text, cast, select

from houselights.accounts.models import User
from houselights.core.models import Base
from houselights.profile.deletion import PURGE_DELAY
from houselights.profile.jobs import purge_deleted_accounts
from tests.factories.media_items import share_photo, upload_photo

DISPLAY_NAME = "Quillon Vesper"
PRIVATE_TEXT = "Aunt Zelda's barn"


@pytest.fixture
def member(create_member):
    return create_member(DISPLAY_NAME)


@pytest.fixture
def member_activity(
    member,
    other_member,
    live_concert,
    artist,
    create_private_event,
    import_rows,
    link_spotify,
    propose_event,
    report_media,
    moderate,
):
    """Gives the member rows in every domain."""
    client = member.client
    shared_item = share_photo(client, live_concert)
    moderate("reports", report_media(shared_item["id"]), "uphold").raise_for_status()
    other_item = share_photo(other_member.client, live_concert)
    private_event = create_private_event(venueName=PRIVATE_TEXT)
    import_rows(f"2019-03-04,Juno Park,Lido,Berlin,{PRIVATE_TEXT}")
    responses = [
        client.patch(f"/media/{upload_photo(client)['id']}", json={"eventId": private_event["id"]}),
        client.delete(f"/media/{upload_photo(client)['id']}"),
        client.post(f"/media/{other_item['id']}/report", json={"reason": "Spam"}),
        client.put(f"/events/{live_concert.id}/save"),
        client.put(f"/events/{live_concert.id}/note", json={"text": PRIVATE_TEXT}),
        client.put(f"/artists/{artist.id}/follow"),
        client.put(f"/media/excluded-venues/{live_concert.venue_id}"),
        client.put(f"/me/blocks/{other_member.id}"),
        client.post("/auth/magic", json={"email": member.email}),
        other_member.client.put(f"/me/blocks/{member.id}"),
        link_spotify(member),
        propose_event(member),
    ]
    for response in responses:
        response.raise_for_status()


@pytest.fixture
def delete_and_purge(member, clock, context, run_async):
    def run(after=PURGE_DELAY):
        member.client.delete("/me").raise_for_status()
        clock.set_time(clock.now() + after)
        run_async(purge_deleted_accounts, context)

    return run


@pytest.fixture
def find_tables_containing(execute_sql):
    def find(*values):
        return {
            table.name
            for table in Base.metadata.sorted_tables
            for row_text in execute_sql(select(cast(table.table_valued(), Text))).scalars()
            if any(str(value) in row_text for value in values)
        }

    return find


@pytest.mark.usefixtures("member_activity")
def test_no_row_refers_to_a_purged_member(member, delete_and_purge, find_tables_containing):
    personal_values = (member.id, member.email, DISPLAY_NAME, PRIVATE_TEXT)
    assert {"media_item", "venue", "audit_entry"} <= find_tables_containing(*personal_values)

    delete_and_purge()

    assert find_tables_containing(*personal_values) == set()


def test_purge_deletes_only_the_members_files(
    member_client, other_member, delete_and_purge, list_stored_files
):
    upload_photo(other_member.client)
    other_members_files = list_stored_files()
    upload_photo(member_client)

    delete_and_purge()

    assert list_stored_files() == other_members_files


def test_proposal_stays_without_its_proposer(member, propose_event, delete_and_purge, list_queue):
    propose_event(member)

    delete_and_purge()

    assert [event["proposer"] for event in list_queue("events")] == [None]


@pytest.mark.usefixtures("member_activity")
def test_purge_keeps_other_members_points(other_member, delete_and_purge):
    delete_and_purge()

    assert other_member.client.get("/me").json()["points"] == 12


@pytest.mark.usefixtures("member_activity")
def test_deletion_drops_the_address_and_spotify_tokens_before_the_purge(
    member, find_tables_containing
):
    member.client.delete("/me")

    assert find_tables_containing(member.email, DISPLAY_NAME) == set()
    assert "spotify_link" not in find_tables_containing(member.id)


def test_purge_waits_for_requests_in_flight(member, delete_and_purge, find_tables_containing):
    delete_and_purge(after=PURGE_DELAY / 2)

    assert find_tables_containing(member.id) == {"user_account"}


def test_every_reference_to_a_member_cascades_or_is_a_known_anonymous_record():
    retained_columns = {
        str(foreign_key.parent)
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__) and foreign_key.ondelete != "CASCADE"
    }

    assert retained_columns == {
        "audit_entry.member_id",
        "audit_entry.moderator_id",
        "event.created_by",
        "report.reporter_id",
    }
