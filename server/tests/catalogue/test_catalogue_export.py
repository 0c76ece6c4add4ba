import json
from datetime import timedelta

import pytest

from houselights.catalogue.export import build_catalogue_files
from tests.factories.catalogue import commit_history, list_entries, read_history_file

FILE_NAMES = ["catalogue.csv", "catalogue.json"]


@pytest.fixture
def export_files(call_service):
    return lambda member: call_service(build_catalogue_files, member.id)


@pytest.fixture
def varied_catalogue(member_client, create_private_event, create_event):
    commit_history(member_client, read_history_file("concert_archives.csv"))
    commit_history(
        member_client, "date,end date,band,city\n2018-02-03 23:00,2018-02-04 03:00,U2,Tokyo"
    )
    event = create_private_event(
        artistNames=["=1+1", "A / B", "Rain, Steam; Speed", '"Weird" Al'],
        venueName="-M-",
        location="Nowhere Farm, Alentejo, Portugal",
    )
    member_client.put(f"/events/{event['id']}/note", json={"text": "- loud\n- wet"})
    create_private_event(date="2017-01-01", endDate="2017-01-02", location="Nowhere Farm, CA")
    create_private_event(
        date="2016-01-01", type="festival", title="Harbour Days", location=", Japan"
    )
    for _ in range(2):
        create_private_event(date="2015-01-01")
    member_client.put(f"/events/{create_event(starts_in=timedelta(days=-3)).id}/attendance")


def read_events_without_ids(files):
    return [event | {"houselightsId": None} for event in json.loads(files["catalogue.json"])]


@pytest.mark.parametrize("file_name", FILE_NAMES)
@pytest.mark.usefixtures("varied_catalogue")
def test_export_imports_without_loss(member, other_member, export_files, file_name):
    files = export_files(member)

    commit_history(other_member.client, files[file_name])

    assert read_events_without_ids(export_files(other_member)) == read_events_without_ids(files)


@pytest.mark.parametrize("file_name", FILE_NAMES)
@pytest.mark.usefixtures("varied_catalogue")
def test_own_export_adds_nothing(member, export_files, file_name):
    response = commit_history(member.client, export_files(member)[file_name])

    assert response.json() == {"id": None, "addedEventCount": 0}


def test_checkin_imports_as_self_reported(
    member, other_member, past_concert, create_checkin, export_files
):
    create_checkin(member, past_concert)

    commit_history(other_member.client, export_files(member)["catalogue.csv"])

    [entry] = list_entries(other_member.client)
    assert (entry["event"]["id"], entry["isVerified"]) == (str(past_concert.id), False)


def test_formula_is_exported_as_text(member, create_private_event, export_files):
    create_private_event(artistNames=["=1+1"])

    assert b",'=1+1,concert,'=1+1," in export_files(member)["catalogue.csv"]
