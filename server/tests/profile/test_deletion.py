import pytest

from dev.fake_email import parse_code_email
from houselights.accounts import service as accounts_service
from tests.factories.media_items import share_photo


@pytest.fixture
def shared_item(member_client, live_concert, refresh_event_counts):
    item = share_photo(member_client, live_concert)
    refresh_event_counts()
    return item


def test_deletion_revokes_the_session(member_client):
    member_client.delete("/me")

    assert member_client.get("/me").status_code == 401


def test_shared_media_disappears_at_once(member_client, guest_client, live_concert, shared_item):
    member_client.delete("/me")

    assert guest_client.get(f"/events/{live_concert.id}/media").json()["items"] == []
    assert guest_client.get(shared_item["url"]).status_code == 404


def test_moderator_loses_access_to_the_media_at_once(member_client, moderator_client, shared_item):
    member_client.delete("/me")

    assert moderator_client.get(shared_item["url"]).status_code == 404


@pytest.mark.usefixtures("shared_item")
def test_event_loses_the_cover_at_once(member_client, guest_client, live_concert):
    member_client.delete("/me")

    assert guest_client.get(f"/events/{live_concert.id}").json()["cover"] is None


@pytest.mark.usefixtures("shared_item")
def test_member_leaves_the_fan_ranking_at_once(member_client, guest_client, artist):
    member_client.delete("/me")

    assert (
        guest_client.get("/leaderboards/fans", params={"artistId": str(artist.id)}).json()["items"]
        == []
    )


@pytest.mark.usefixtures("shared_item")
def test_event_counts_drop_with_their_next_refresh(
    member_client, guest_client, live_concert, refresh_event_counts
):
    member_client.delete("/me")
    refresh_event_counts()

    event = guest_client.get(f"/events/{live_concert.id}").json()
    assert (event["checkinCount"], event["mediaCount"]) == (0, 0)


@pytest.mark.usefixtures("shared_item")
def test_address_starts_a_new_empty_account(member, guest_client, request_code):
    member.client.delete("/me")

    body = {"email": member.email, "code": request_code(member.email)}
    user = guest_client.post("/auth/verify", json=body).json()["user"]

    assert (user["id"] != str(member.id), user["points"]) == (True, 0)


@pytest.fixture
def delete_on_web_page(guest_client, sent_emails):
    def submit_forms(email, code=None):
        guest_client.post("/delete-account", data={"email": email})
        code = code or parse_code_email(sent_emails[-1]).code
        return guest_client.post("/delete-account", data={"email": email, "code": code})

    return submit_forms


def test_web_page_deletes_the_account(delete_on_web_page, member):
    response = delete_on_web_page(member.email)

    assert "Your account is deleted" in response.text
    assert member.client.get("/me").status_code == 401


def test_web_page_keeps_the_account_on_a_wrong_code(delete_on_web_page, member):
    response = delete_on_web_page(member.email, code="00000000")

    assert "That code is wrong or has expired" in response.text
    assert member.client.get("/me").status_code == 200


def test_web_page_deletes_a_suspended_account(delete_on_web_page, member, call_service, clock):
    call_service(accounts_service.suspend_user, member.id, clock.now())

    delete_on_web_page(member.email)

    assert call_service(accounts_service.find_user_by_email, member.email) is None


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(364, 403), (365, 200)])
def test_suspension_outlasts_the_deletion_by_a_year(
    delete_on_web_page,
    member,
    call_service,
    clock,
    guest_client,
    request_code,
    elapsed_days,
    expected_status,
):
    call_service(accounts_service.suspend_user, member.id, clock.now())
    delete_on_web_page(member.email)
    clock.advance(days=elapsed_days)

    body = {"email": member.email, "code": request_code(member.email)}

    assert guest_client.post("/auth/verify", json=body).status_code == expected_status


def test_web_page_shows_an_invalid_address_as_text(guest_client):
    response = guest_client.post("/delete-account", data={"email": '"><b>x</b>'})

    assert (response.status_code, "<b>x</b>" in response.text) == (422, False)
