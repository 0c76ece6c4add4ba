from concurrent.futures import ThreadPoolExecutor
from unittest.mock import AsyncMock
from urllib.parse import parse_qs, urlsplit

import pytest
from sqlalchemy import select

from dev.fake_email import parse_code_email
from houselights.accounts import service
from houselights.accounts.models import SignInCode
from houselights.adapters.email import EmailDeliveryError

EMAIL = "robin+gigs@example.com"


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_link_holds_the_address_and_the_code(request_code, sent_emails):
    code = request_code(EMAIL)

    link = urlsplit(parse_code_email(sent_emails[0]).link)

    assert (link.path, parse_qs(link.query)) == ("/sign-in", {"email": [EMAIL], "code": [code]})


def test_first_code_creates_an_account_that_still_needs_the_name_step(guest_client, request_code):
    user = verify_code(guest_client, request_code(EMAIL)).json()["user"]

    assert (user["email"], user["role"], user["acceptsRules"]) == (EMAIL, "member", False)


def test_token_from_a_code_authenticates(guest_client, request_code, create_client):
    token = verify_code(guest_client, request_code(EMAIL)).json()["token"]

    assert create_client(token).get("/me").json()["email"] == EMAIL


def test_address_is_trimmed_and_case_insensitive(guest_client, request_code, member):
    code = request_code(f"  {member.email.upper()} ")

    assert verify_code(guest_client, code, member.email).json()["user"]["id"] == str(member.id)


def test_typed_code_ignores_case_spaces_and_hyphens(guest_client, request_code):
    code = request_code(EMAIL).lower()

    assert verify_code(guest_client, f" {code[:4]} - {code[4:]} ").status_code == 200


def test_response_does_not_reveal_whether_an_address_is_registered(guest_client, member):
    responses = [
        guest_client.post("/auth/magic", json={"email": email}) for email in (member.email, EMAIL)
    ]

    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


def test_opening_the_link_does_not_consume_the_code(guest_client, request_code, sent_emails):
    code = request_code(EMAIL)
    link = parse_code_email(sent_emails[0]).link

    page_statuses = [guest_client.get(link).status_code for _ in range(2)]

    assert page_statuses == [200, 200]
    assert verify_code(guest_client, code).status_code == 200


def test_code_works_once(guest_client, request_code):
    code = request_code(EMAIL)
    verify_code(guest_client, code)

    assert verify_code(guest_client, code).json()["code"] == "invalid_code"


def test_only_one_of_concurrent_verifications_succeeds(guest_client, request_code):
    code = request_code(EMAIL)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: verify_code(guest_client, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("age_s", "expected_status"), [(899, 200), (900, 422)])
def test_code_expires_after_15_minutes(guest_client, request_code, clock, age_s, expected_status):
    code = request_code(EMAIL)

    clock.advance(seconds=age_s)

    assert verify_code(guest_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(guest_client, request_code, failure_count, expected_status):
    code = request_code(EMAIL)

    for _ in range(failure_count):
        verify_code(guest_client, "00000000")

    assert verify_code(guest_client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(guest_client, request_code):
    first_code = request_code(EMAIL)
    request_code(EMAIL)

    assert verify_code(guest_client, first_code).status_code == 422


def test_code_is_valid_only_for_its_address(guest_client, request_code, member):
    request_code(member.email)

    assert verify_code(guest_client, request_code(EMAIL), member.email).status_code == 422


def test_code_is_stored_hashed(request_code, execute_sql):
    code = request_code(EMAIL)

    assert code not in str(execute_sql(select(SignInCode.__table__)).one())


def test_sixth_code_in_15_minutes_is_rate_limited(guest_client, request_code):
    for _ in range(5):
        request_code(EMAIL)

    response = guest_client.post("/auth/magic", json={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_rate_limit_ends_with_its_window(guest_client, request_code, clock):
    for _ in range(5):
        request_code(EMAIL)

    clock.advance(minutes=15)

    assert guest_client.post("/auth/magic", json={"email": EMAIL}).status_code == 202


def test_many_addresses_can_share_one_ip_address(request_code, sent_emails):
    for index in range(30):
        request_code(f"fan{index}@example.com")

    assert len(sent_emails) == 30


@pytest.mark.parametrize(
    "email", ["", "robin", "a@b", "a@example.com\r\nBcc: b@example.com", "a\0@example.com"]
)
def test_invalid_address_is_refused(guest_client, email):
    response = guest_client.post("/auth/magic", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_mail_server_outage_is_reported(guest_client, context, monkeypatch):
    monkeypatch.setattr(
        context.adapters.email_sender, "send_message", AsyncMock(side_effect=EmailDeliveryError)
    )

    response = guest_client.post("/auth/magic", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_suspended_member_cannot_sign_in(guest_client, request_code, member, call_service, clock):
    call_service(service.suspend_user, member.id, clock.now())

    response = verify_code(guest_client, request_code(member.email), member.email)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


def test_link_page_opens_the_app(guest_client):
    response = guest_client.get("/sign-in", params={"email": "a@example.com", "code": "ABCD2345"})

    assert 'href="houselights://sign-in?email=a%40example.com&amp;code=ABCD2345"' in response.text


def test_link_page_shows_markup_as_text(guest_client):
    response = guest_client.get("/sign-in", params={"email": "<b>x</b>", "code": "ABCD2345"})

    assert "&lt;b&gt;x&lt;/b&gt;" in response.text


def test_truncated_link_explains_the_next_step(guest_client):
    assert "This link is incomplete" in guest_client.get("/sign-in?email=a@example.com").text
